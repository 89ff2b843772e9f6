import { useId, type ReactNode } from 'react';
import { cn } from '../lib/cn';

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
      <div className="flex items-center justify-between gap-4 border-b px-5 py-3.5">
        <div className="min-w-0">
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

export const Facts = ({ children }: { children: ReactNode }) => (
  <dl className="space-y-3">{children}</dl>
);

/** Shows nothing when there is no value. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <div className="grid grid-cols-[6.5rem_minmax(0,1fr)] gap-3">
      <dt className="text-muted-foreground">{label}</dt>
      <dd className="font-medium">{children}</dd>
    </div>
  );
}
