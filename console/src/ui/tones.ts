export const tones = {
  neutral: 'border-border bg-muted text-muted-foreground',
  primary: 'border-primary/15 bg-primary-tint text-primary',
  accent: 'border-accent/40 bg-accent-tint text-accent-strong',
  success: 'border-success/20 bg-success-tint text-success',
  warning: 'border-warning/20 bg-warning-tint text-warning',
  destructive: 'border-destructive/25 bg-destructive-tint text-destructive',
};

export type Tone = keyof typeof tones;

export interface Look {
  icon: string;
  tone: Tone;
}
