import { useId, type ReactNode } from 'react';
import type { LinkProps } from 'react-router';
import { cn } from '../lib/cn';
import { ButtonLink } from './button';

interface CardProps {
  title: string;
  description?: string;
  action?: ReactNode;
  /** The content runs to the card's edges, as a table or a list does. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({ title, description, action, flush, children }: CardProps) {
  const id = useId();
  return (
    <section aria-labelledby={id} className="min-w-0 overflow-hidden rounded-2xl border bg-card">
      <div className="flex flex-wrap items-center gap-x-4 gap-y-2 border-b px-5 py-3.5">
        <div className="min-w-0 flex-1 basis-40">
          <h2 id={id} className="text-base font-semibold text-primary">
            {title}
          </h2>
          {description && <p className="text-muted-foreground">{description}</p>}
        </div>
        {action}
      </div>
      <div className={cn(!flush && 'space-y-4 p-5')}>{children}</div>
    </section>
  );
}

/** A card's action, when it only leads elsewhere. */
export const CardLink = (props: LinkProps) => (
  <ButtonLink variant="ghost" className="-m-3 px-3" {...props} />
);

export const Facts = ({ children }: { children: ReactNode }) => (
  <dl className="space-y-3">{children}</dl>
);

/** Shows nothing when there is no value. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <div className="flex flex-wrap gap-x-3">
      <dt className="min-w-0 basis-28 text-muted-foreground">{label}</dt>
      <dd className="min-w-0 flex-1 basis-36 font-medium">{children}</dd>
    </div>
  );
}
