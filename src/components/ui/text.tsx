import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentPropsWithRef } from 'react';
import { Text as NativeText } from 'react-native';
import { cn } from '~/lib/cn';
import { tones, type Tone } from './tones';

const textStyle = cva('text-foreground', {
  variants: {
    variant: {
      display: 'text-[28px] font-bold leading-9',
      heading: 'text-xl font-bold',
      title: 'text-lg font-semibold leading-6 text-primary',
      label: 'text-[17px] font-semibold leading-6',
      strong: 'text-base font-semibold',
      body: 'text-base',
      detail: 'text-sm text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
});

interface TextProps
  extends ComponentPropsWithRef<typeof NativeText>, VariantProps<typeof textStyle> {
  tone?: Tone;
}

export function Text({ variant, tone, className, ...props }: TextProps) {
  const isHeading = variant === 'display' || variant === 'heading' || variant === 'title';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      className={cn(textStyle({ variant }), tone && tones[tone].text, className)}
      {...props}
    />
  );
}
