import type { ReactNode } from 'react';
import { IconBadge } from './icon';
import { Detail } from './table';
import type { Look } from './tones';

export const Timeline = ({ children }: { children: ReactNode }) => <ol>{children}</ol>;

interface MomentProps extends Look {
  title: ReactNode;
  when: string;
  children?: ReactNode;
}

export function Moment({ icon, tone, title, when, children }: MomentProps) {
  return (
    <li className="group flex gap-3">
      <div className="flex flex-col items-center">
        <IconBadge icon={icon} tone={tone} className="size-8 rounded-full border" />
        <div className="w-px flex-1 bg-border group-last:hidden" />
      </div>
      <div className="min-w-0 flex-1 space-y-2 pb-5 group-last:pb-0">
        <p className="font-semibold">
          {title}
          <Detail>{when}</Detail>
        </p>
        {children}
      </div>
    </li>
  );
}

export const Quote = ({ children }: { children: string | null | undefined }) =>
  children && <p className="whitespace-pre-wrap rounded-lg bg-muted px-3 py-2">{children}</p>;
