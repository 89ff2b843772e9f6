import type { Passage, Tone } from './sheet';

export const colours = { text: '#0f172a', rule: '#dbe2ec', accent: '#ec7414' };

export const tones: Record<Tone, { ink: string; tint: string }> = {
  neutral: { ink: '#475569', tint: '#f1f5f9' },
  primary: { ink: '#00227c', tint: '#eff6ff' },
  accent: { ink: '#8a3608', tint: '#fff7ed' },
  success: { ink: '#166534', tint: '#ecfdf3' },
  warning: { ink: '#713f12', tint: '#fef9c3' },
  destructive: { ink: '#b91c1c', tint: '#fef2f2' },
};

interface TypeStyle {
  size: number;
  bold: boolean;
  tone?: Tone;
}

export const typeStyles: Record<NonNullable<Passage['style']>, TypeStyle> = {
  title: { size: 19, bold: true, tone: 'primary' },
  heading: { size: 12, bold: true, tone: 'primary' },
  strong: { size: 9.5, bold: true },
  body: { size: 9.5, bold: false },
  label: { size: 8, bold: true, tone: 'neutral' },
  detail: { size: 8, bold: false, tone: 'neutral' },
};

/** A4, in points. */
export const page = { left: 44, width: 507, top: 44, bottom: 780, footer: 794 };
