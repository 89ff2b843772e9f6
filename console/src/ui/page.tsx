import { mdiChevronLeft } from '@mdi/js';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { withLastFilters } from '../lib/use-filters';
import { Icon } from './icon';
import { FailureNotice } from './notice';

interface PageProps {
  title: string;
  description?: ReactNode;
  /** The list that this page belongs to. */
  parent?: { to: string; label: string };
  pills?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function WindowTitle({ title }: { title: string }) {
  const { t } = useTranslation();
  return <title>{t('common.windowTitle', { title })}</title>;
}

/** Whether a page's heading stands above. */
export const UnderHeading = createContext(false);

export function Page({ title, description, parent, pills, actions, children }: PageProps) {
  return (
    <div className="flex flex-col gap-5 print:block">
      <WindowTitle title={title} />
      <header className="flex flex-wrap items-end justify-between gap-x-6 gap-y-3">
        <div className="min-w-0 flex-1 basis-72">
          {parent && (
            <Link
              to={withLastFilters(parent.to)}
              className="-ml-1 -mt-3 flex min-h-control w-fit items-center rounded-lg pr-2 font-medium text-muted-foreground hover:text-primary print:hidden"
            >
              <Icon icon={mdiChevronLeft} />
              {parent.label}
            </Link>
          )}
          <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
            <h1 className="mr-1 min-w-0 text-xl font-bold tracking-tight text-primary sm:text-2xl">
              {title}
            </h1>
            {pills}
          </div>
          {description && <p className="mt-1 text-muted-foreground">{description}</p>}
        </div>
        {actions && (
          <div className="flex min-w-0 flex-wrap items-center gap-2 print:hidden">{actions}</div>
        )}
      </header>
      <UnderHeading value>{children}</UnderHeading>
    </div>
  );
}

interface PageFootProps {
  summary: string;
  error?: unknown;
  children: ReactNode;
}

/** A long page's main action, which stays in view. */
export function PageFoot({ summary, error, children }: PageFootProps) {
  return (
    <div className="bottom-0 z-10 space-y-3 border-t bg-background py-4 sm:sticky">
      <FailureNotice error={error} />
      <div className="flex flex-wrap items-center justify-end gap-x-6 gap-y-2">
        <p aria-live="polite" className="mr-auto text-muted-foreground">
          {summary}
        </p>
        {children}
      </div>
    </div>
  );
}

/** The subject on the left, and what is known about it on the right. */
export function Columns({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 lg:grid-cols-[minmax(0,1fr)_24em]">
      <div className="space-y-5">{children}</div>
      <div className="space-y-5">{aside}</div>
    </div>
  );
}
