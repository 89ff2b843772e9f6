import { mdiLoading } from '@mdi/js';
import { cn } from '../lib/cn';
import { tones, type Tone } from './tones';

interface IconProps {
  /** A path from @mdi/js, the set that the phone app uses. */
  icon: string;
  className?: string;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ icon, className }: IconProps) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      fill="currentColor"
      className={cn('size-5 shrink-0', className)}
    >
      <path d={icon} />
    </svg>
  );
}

export function IconBadge({ icon, tone = 'primary', className }: IconProps & { tone?: Tone }) {
  return (
    <span
      className={cn('grid size-9 shrink-0 place-items-center rounded-lg', tones[tone], className)}
    >
      <Icon icon={icon} className="size-[55%]" />
    </span>
  );
}

export const Spinner = () => (
  <Icon icon={mdiLoading} className="size-[18px] motion-safe:animate-spin" />
);
