import type { ReactNode } from 'react';
import { cn } from '../lib/cn';
import { Icon } from './icon';
import { tones, type Look } from './tones';

export function Pill({ icon, tone, children }: Look & { children: ReactNode }) {
  return (
    <span
      className={cn(
        'inline-flex items-center gap-1 rounded-[1em] border py-0.5 pl-1.5 pr-2.5 align-middle text-xs font-semibold leading-normal [td_&]:whitespace-nowrap',
        tones[tone],
      )}
    >
      <Icon icon={icon} className="size-[1.17em]" />
      {children}
    </span>
  );
}

export const Pills = ({ children }: { children: ReactNode }) => (
  <span className="flex flex-wrap items-center gap-1.5">{children}</span>
);
