import type { ComponentPropsWithRef } from 'react';
import { Text as NativeText } from 'react-native';
import { cn } from '~/lib/cn';
import { useTextSize, type TextSize } from './text-size';
import { tones, type Tone } from './tones';

const variants = {
  display: { size: 28, look: 'font-bold' },
  heading: { size: 20, look: 'font-bold' },
  title: { size: 18, look: 'font-semibold text-primary' },
  label: { size: 17, look: 'font-semibold' },
  strong: { size: 16, look: 'font-semibold' },
  body: { size: 16, look: '' },
  detail: { size: 14, look: 'text-muted-foreground' },
} as const;

interface TextProps extends Omit<
  ComponentPropsWithRef<typeof NativeText>,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
> {
  variant?: keyof typeof variants;
  /** Takes the place of the variant's. */
  size?: TextSize;
  /** Takes the place of any MaxScale around it. */
  maxScale?: number;
  tone?: Tone;
}

export function Text({ variant = 'body', size, maxScale, tone, className, ...props }: TextProps) {
  const isHeading = variant === 'display' || variant === 'heading' || variant === 'title';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      className={cn('text-foreground', variants[variant].look, tone && tones[tone].text, className)}
      {...useTextSize(size ?? variants[variant].size, maxScale)}
      {...props}
    />
  );
}

/** The start of something that can be read in full one tap away. No other text is cut short. */
export function Excerpt(props: TextProps) {
  return <Text testID="excerpt" numberOfLines={1} {...props} />;
}
