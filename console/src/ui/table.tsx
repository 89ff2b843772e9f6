import { mdiChevronRight } from '@mdi/js';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { cn } from '../lib/cn';
import { Icon } from './icon';
import { Scroller } from './scroller';

interface TableProps {
  label: string;
  columns: ReactNode[];
  /** Rows end in a cell of buttons. */
  actions?: boolean;
  /** It sits in a card, which draws the edge. */
  flush?: boolean;
  children: ReactNode;
}

const CELL = 'px-2 first:pl-5 last:pr-5 lg:px-3';

export function Table({ label, columns, actions, flush, children }: TableProps) {
  const { t } = useTranslation();
  return (
    <Scroller label={label} className={cn('bg-card', !flush && 'rounded-2xl border')}>
      <table aria-label={label} className="w-full text-left">
        <thead className="border-b bg-muted/50 text-detail text-muted-foreground">
          <tr>
            {columns.map((column, index) => (
              <th key={index} scope="col" className={cn(CELL, 'h-10 py-1.5 font-semibold')}>
                {column}
              </th>
            ))}
            {actions && (
              <th scope="col" className="w-0">
                <span className="sr-only">{t('common.actions')}</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody className="divide-y">{children}</tbody>
      </table>
    </Scroller>
  );
}

export const Row = ({ className, ...props }: ComponentProps<'tr'>) => (
  <tr
    className={cn('relative has-[[data-row-link]]:hover:bg-primary-tint/60', className)}
    {...props}
  />
);

export const Cell = ({ className, ...props }: ComponentProps<'td'>) => (
  <td className={cn(CELL, 'h-control max-w-72 py-2.5', className)} {...props} />
);

export const ActionsCell = ({ children }: { children: ReactNode }) => (
  <td className="whitespace-nowrap px-3">
    <div className="relative flex justify-end gap-1">{children}</div>
  </td>
);

interface SubjectProps {
  picture?: ReactNode;
  title: string;
  detail?: ReactNode;
  /** Where the whole row leads. */
  to?: string;
}

/** What a row is about. */
export function Subject({ picture, title, detail, to }: SubjectProps) {
  return (
    <div className="flex min-w-0 items-center gap-3 [td_&]:min-w-32 lg:[td_&]:min-w-44">
      {picture && <span className="hidden sm:block [td_&]:hidden lg:[td_&]:block">{picture}</span>}
      <div className="min-w-0 [overflow-wrap:anywhere]">
        {to ? (
          <Link
            data-row-link
            to={to}
            className="rounded-sm font-semibold after:absolute after:inset-0"
          >
            {title}
          </Link>
        ) : (
          <span className="font-semibold">{title}</span>
        )}
        {detail && <Detail>{detail}</Detail>}
      </div>
    </div>
  );
}

export const Detail = ({ children }: { children: ReactNode }) => (
  <span className="block text-detail font-normal text-muted-foreground">{children}</span>
);

/** A row of a card that leads somewhere. */
export const LinkRow = (subject: SubjectProps & { to: string }) => (
  <div className="relative flex min-h-control items-center justify-between gap-3 border-b px-5 py-2.5 last:border-0 hover:bg-primary-tint/60">
    <Subject {...subject} />
    <Icon icon={mdiChevronRight} className="text-muted-foreground" />
  </div>
);
