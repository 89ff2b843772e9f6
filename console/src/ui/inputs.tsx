import { mdiChevronDown } from '@mdi/js';
import { Switch as SwitchPrimitive } from 'radix-ui';
import { useId, type ComponentProps, type KeyboardEvent } from 'react';
import { cn } from '../lib/cn';
import { Icon } from './icon';

const CONTROL =
  'block min-h-control w-full rounded-lg border border-input bg-card px-3 placeholder:text-muted-foreground focus-visible:-outline-offset-1 disabled:bg-muted aria-[invalid=true]:border-destructive aria-[invalid=true]:outline-destructive';

export const Input = ({ className, ...props }: ComponentProps<'input'>) => (
  <input autoComplete="off" className={cn(CONTROL, className)} {...props} />
);

/** A key handler for a box in which Enter adds the next item. */
export const onEnter = (act: () => void) => (event: KeyboardEvent) => {
  if (event.key === 'Enter' && !event.nativeEvent.isComposing) act();
};

export const Textarea = ({ className, ...props }: ComponentProps<'textarea'>) => (
  <textarea rows={3} className={cn(CONTROL, 'py-2', className)} {...props} />
);

export interface Option {
  value: string;
  label: string;
  hint?: string;
}

export function Select({
  options,
  className,
  ...props
}: ComponentProps<'select'> & { options: Option[] }) {
  return (
    <div className={cn('relative max-w-full', className)}>
      <select className={cn(CONTROL, 'appearance-none truncate pr-9')} {...props}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <Icon
        icon={mdiChevronDown}
        className="pointer-events-none absolute inset-y-0 right-2.5 my-auto text-muted-foreground"
      />
    </div>
  );
}

interface TickProps extends ComponentProps<'input'> {
  type?: 'checkbox' | 'radio';
  label: string;
  hint?: string;
  /** The label is only spoken, as in a table whose column names it. */
  bare?: boolean;
}

export function Tick({
  type = 'checkbox',
  label,
  hint,
  bare,
  lang,
  className,
  ...props
}: TickProps) {
  const id = useId();
  return (
    <label
      lang={lang}
      className={cn(
        'relative z-[1] flex min-h-control min-w-control cursor-pointer items-center gap-3 has-[:disabled]:cursor-default',
        className,
      )}
    >
      <input
        type={type}
        aria-labelledby={id}
        aria-describedby={hint && `${id}-hint`}
        className="size-[18px] shrink-0 cursor-[inherit] accent-primary"
        {...props}
      />
      <span className={cn('min-w-0', bare && 'sr-only')}>
        <span id={id} className="block font-medium">
          {label}
        </span>
        {hint && (
          <span id={`${id}-hint`} className="block text-detail text-muted-foreground">
            {hint}
          </span>
        )}
      </span>
    </label>
  );
}

interface RadioCardsProps<Value> {
  label: string;
  /** The label is only spoken, as under a heading that says the same. */
  bare?: boolean;
  value: Value;
  options: (Option & { value: Value })[];
  onChange: (value: Value) => void;
}

export function RadioCards<Value extends string>({
  label,
  bare,
  value,
  options,
  onChange,
}: RadioCardsProps<Value>) {
  const name = useId();
  return (
    <fieldset className="min-w-0">
      <legend className={bare ? 'sr-only' : 'mb-1.5 font-semibold'}>{label}</legend>
      <div
        className={cn(
          'grid grid-cols-1 gap-2',
          options.length === 3 ? 'md:grid-cols-3' : 'sm:grid-cols-2',
        )}
      >
        {options.map((option) => (
          <Tick
            {...option}
            key={option.value}
            type="radio"
            name={name}
            checked={value === option.value}
            onChange={() => onChange(option.value)}
            className="rounded-xl border px-3.5 py-2.5 has-[:checked]:border-primary has-[:checked]:bg-primary-tint"
          />
        ))}
      </div>
    </fieldset>
  );
}

export const Switch = (props: SwitchPrimitive.SwitchProps) => (
  <SwitchPrimitive.Root
    className="relative h-6 w-11 shrink-0 rounded-full bg-input p-0.5 transition-colors after:absolute after:-inset-3 data-[state=checked]:bg-primary"
    {...props}
  >
    <SwitchPrimitive.Thumb className="block size-5 rounded-full bg-card transition-transform data-[state=checked]:translate-x-5" />
  </SwitchPrimitive.Root>
);
