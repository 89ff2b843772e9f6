import { mdiAlertCircle } from '@mdi/js';
import { useId, type ReactNode } from 'react';
import { cn } from '../lib/cn';
import { Icon } from './icon';

export interface Labelled {
  label: string;
  hint?: string;
  className?: string;
}

interface FieldProps extends Labelled {
  error?: string;
  /** Gets what ties a control to its label, hint and error. */
  children: (ties: {
    id: string;
    'aria-invalid': boolean;
    'aria-describedby': string;
  }) => ReactNode;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <p role="alert" className="mt-1.5 flex gap-1.5 font-medium text-destructive">
      <Icon icon={mdiAlertCircle} className="h-[1lh] w-4" />
      {message}
    </p>
  );
}

export function Field({ label, hint, error, className, children }: FieldProps) {
  const id = useId();
  return (
    <div className={cn('min-w-0', className)}>
      <label htmlFor={id} className="mb-1.5 block font-semibold">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-notes` })}
      <div id={`${id}-notes`}>
        <FieldError message={error} />
        {hint && <p className="mt-1.5 text-detail text-muted-foreground">{hint}</p>}
      </div>
    </div>
  );
}

interface FormProps {
  className?: string;
  onSubmit?: () => unknown;
  children: ReactNode;
}

export function Form({ onSubmit, ...props }: FormProps) {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit?.();
      }}
      {...props}
    />
  );
}
