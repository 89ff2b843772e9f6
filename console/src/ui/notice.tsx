import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { wordsForError } from '../api/failure';
import { cn } from '../lib/cn';
import { Icon } from './icon';
import { tones, type Tone } from './tones';

const icons: Partial<Record<Tone, string>> = {
  neutral: mdiInformationOutline,
  primary: mdiInformationOutline,
  success: mdiCheckCircleOutline,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone = 'primary', title, action, children }: NoticeProps) {
  return (
    <div
      role={tone === 'destructive' ? 'alert' : undefined}
      className={cn('flex flex-wrap items-center gap-3 rounded-xl border px-4 py-3', tones[tone])}
    >
      <div className="flex min-w-0 flex-1 basis-56 gap-2.5">
        <Icon icon={icons[tone] ?? mdiAlertCircleOutline} className="h-[1lh]" />
        <div className="min-w-0 space-y-1">
          {title && <p className="font-semibold">{title}</p>}
          {children && <div>{children}</div>}
        </div>
      </div>
      {action}
    </div>
  );
}

export const FailureNotice = ({ error }: { error: unknown }) =>
  error ? <Notice tone="destructive">{wordsForError(error)}</Notice> : null;
