import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';
import { cn } from '../lib/cn';
import { Icon, Spinner } from './icon';

const buttonStyle = cva(
  'inline-flex min-h-control min-w-control max-w-full shrink-0 items-center justify-center gap-2 rounded-lg px-4 py-1 text-center font-semibold transition-colors active:opacity-80 disabled:pointer-events-none disabled:opacity-40',
  {
    variants: {
      variant: {
        primary: 'bg-primary text-primary-foreground hover:bg-primary/90',
        outline: 'border border-input/60 bg-card text-primary hover:bg-primary-tint',
        ghost: 'text-primary hover:bg-primary/10',
        destructive: 'bg-destructive text-primary-foreground hover:bg-destructive/90',
      },
    },
    defaultVariants: { variant: 'outline' },
  },
);

type Styled = VariantProps<typeof buttonStyle> & { icon?: string };

export interface ButtonProps extends ComponentProps<'button'>, Styled {
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  variant,
  icon,
  busy,
  className,
  children,
  onClick,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-disabled={busy || undefined}
      className={cn(buttonStyle({ variant }), busy && 'cursor-wait', className)}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {busy ? <Spinner /> : icon && <Icon icon={icon} className="size-[18px]" />}
      {children}
    </button>
  );
}

export function IconButton({ label, className, ...props }: ButtonProps & { label: string }) {
  return (
    <Button
      variant="ghost"
      aria-label={label}
      title={label}
      className={cn('w-control px-0 text-muted-foreground [&>svg]:size-[1.3em]', className)}
      {...props}
    />
  );
}

export function ButtonLink({ variant, icon, className, children, ...props }: LinkProps & Styled) {
  return (
    <Link className={cn(buttonStyle({ variant }), className)} {...props}>
      {icon && <Icon icon={icon} className="size-[18px]" />}
      {children}
    </Link>
  );
}

export function TextLink({ className, ...props }: LinkProps) {
  return (
    <Link
      className={cn(
        'rounded-sm font-medium text-primary underline decoration-primary/30 underline-offset-2 hover:decoration-primary',
        className,
      )}
      {...props}
    />
  );
}
