import { useId, useState, type ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { matches, toggled } from '../lib/lists';
import { Field, FieldError, type Labelled } from './field';
import { Input, RadioCards, Select, Textarea, Tick, type Option } from './inputs';

interface Bound<Values extends FieldValues> extends Labelled {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
}

type WithOptions<Values extends FieldValues> = Bound<Values> & { options: Option[] };

type TextFieldProps<Values extends FieldValues> = Bound<Values> &
  Pick<
    ComponentProps<'input'>,
    'type' | 'placeholder' | 'autoComplete' | 'autoFocus' | 'inputMode'
  > & {
    multiline?: boolean;
    /** Offered while typing. Anything else can be typed too. */
    suggestions?: string[];
  };

export const Suggestions = ({ id, values }: { id: string; values: string[] }) => (
  <datalist id={id}>
    {values.map((value) => (
      <option key={value} value={value} />
    ))}
  </datalist>
);

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  multiline,
  suggestions,
  ...input
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const listId = useId();
  const Box = multiline ? Textarea : Input;
  return (
    <Field label={label} hint={hint} className={className} error={fieldState.error?.message}>
      {(ties) => (
        <>
          <Box {...ties} {...field} {...input} list={suggestions && listId} />
          {suggestions && <Suggestions id={listId} values={suggestions} />}
        </>
      )}
    </Field>
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelled
}: WithOptions<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelled} error={fieldState.error?.message}>
      {(ties) => <Select {...ties} {...field} options={options} />}
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  ...labelled
}: Bound<Values>) {
  const { value, ...field } = useController({ control, name }).field;
  return <Tick {...labelled} {...field} checked={Boolean(value)} />;
}

export function RadioField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: WithOptions<Values>) {
  const { value, onChange } = useController({ control, name }).field;
  return <RadioCards label={label} options={options} value={value} onChange={onChange} />;
}

const MOST_WITHOUT_SEARCH = 6;
const MOST_SHOWN = 200;

/** Any number of the options. A long list gets a search box. */
export function ChecklistField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: WithOptions<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [search, setSearch] = useState('');
  const chosen: string[] = field.value;
  const found = options.filter((option) => matches(search, option.label, option.hint));
  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 font-semibold">{label}</legend>
      {options.length > MOST_WITHOUT_SEARCH && (
        <Input
          type="search"
          aria-label={t('common.search')}
          placeholder={t('common.search')}
          className="mb-2"
          value={search}
          onChange={({ target }) => setSearch(target.value)}
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        />
      )}
      <div className="max-h-60 divide-y overflow-y-auto rounded-xl border">
        {found.slice(0, MOST_SHOWN).map((option) => (
          <Tick
            {...option}
            key={option.value}
            className="px-3.5 py-1.5 hover:bg-primary-tint/60"
            checked={chosen.includes(option.value)}
            onChange={({ target }) => field.onChange(toggled(chosen, option.value, target.checked))}
          />
        ))}
        <p className="px-3.5 py-3 text-muted-foreground empty:hidden">
          {found.length === 0 && t('common.noMatch.title')}
          {found.length > MOST_SHOWN && t('common.searchForMore')}
        </p>
      </div>
      <FieldError message={fieldState.error?.message} />
    </fieldset>
  );
}
