import * as ProgressPrimitive from '@rn-primitives/progress';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { tones, type Tone } from './tones';

interface ProgressProps {
  /** Spoken. */
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
  className?: string;
}

export function Progress({ label, value, max = 1, tone = 'primary', className }: ProgressProps) {
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <ProgressPrimitive.Root
      aria-label={label}
      value={percent}
      className={cn('h-2 overflow-hidden rounded-full bg-border', className)}
    >
      <View
        className={cn('h-full rounded-full', tones[tone].solid)}
        style={{ width: `${percent}%` }}
      />
    </ProgressPrimitive.Root>
  );
}
