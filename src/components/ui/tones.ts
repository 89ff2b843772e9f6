/** Each meaning as a dark tone on its tint, which stays readable in glare. */
export const tones = {
  neutral: {
    text: 'text-muted-foreground',
    tint: 'bg-muted',
    solid: 'bg-muted-foreground',
    edge: 'border-border',
  },
  primary: {
    text: 'text-primary',
    tint: 'bg-primary-tint',
    solid: 'bg-primary',
    edge: 'border-primary/15',
  },
  accent: {
    text: 'text-accent-strong',
    tint: 'bg-accent-tint',
    solid: 'bg-accent-strong',
    edge: 'border-accent/40',
  },
  success: {
    text: 'text-success',
    tint: 'bg-success-tint',
    solid: 'bg-success',
    edge: 'border-success/20',
  },
  warning: {
    text: 'text-warning',
    tint: 'bg-warning-tint',
    solid: 'bg-warning',
    edge: 'border-warning/20',
  },
  destructive: {
    text: 'text-destructive',
    tint: 'bg-destructive-tint',
    solid: 'bg-destructive',
    edge: 'border-destructive/25',
  },
} as const;

export type Tone = keyof typeof tones;
