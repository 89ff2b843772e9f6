import { cva } from 'class-variance-authority';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const buttonStyle = cva('max-w-full flex-row items-center justify-center gap-2 active:opacity-70', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-muted',
      outline: 'border border-input bg-background',
      ghost: 'bg-transparent',
      destructive: 'bg-destructive',
      danger: 'bg-destructive-tint',
    },
    size: {
      regular: 'min-h-14 rounded-xl px-4 py-2',
      small: 'min-h-12 min-w-12 rounded-xl px-4 py-2',
      round: 'h-12 w-12 rounded-full',
    },
  },
});

const inks = {
  primary: 'text-primary-foreground',
  secondary: 'text-primary',
  outline: 'text-primary',
  ghost: 'text-primary',
  destructive: 'text-primary-foreground',
  danger: 'text-destructive',
};

export interface ButtonProps extends Omit<ComponentPropsWithRef<typeof Pressable>, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof inks;
  size?: 'regular' | 'small' | 'round';
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const ink = inks[variant];
  const iconSize = size === 'small' ? 20 : 24;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(buttonStyle({ variant, size }), disabled && 'opacity-40', className)}
      {...props}
    >
      {busy && <Spinner size={iconSize} className={ink} />}
      {icon && !busy && <Icon name={icon} size={iconSize} className={ink} />}
      {size !== 'round' && (
        <Text
          variant={size === 'small' ? 'strong' : 'label'}
          className={cn('shrink text-center', ink)}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

/** A round button. Its label is only spoken. */
export function IconButton(props: Omit<ButtonProps, 'size'> & { icon: IconName }) {
  return <Button variant="secondary" size="round" {...props} />;
}

/** Buttons side by side or, where their labels don't fit, one above the other. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

/** Widths within a ButtonRow. Each fills a line that it has to itself. */
export const widths = { half: 'min-w-[45%] grow', lesser: 'grow', greater: 'grow-[100]' };
