import {
  encodingSchema,
  importOptionsSchema,
  type ImportOptions,
  type ImportReport,
} from '@toeboard/domain/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wordedOptions } from '../lib/i18n';
import { Field } from '../ui/field';
import { useSettledText } from '../ui/filters';
import { Input, Select, type Option } from '../ui/inputs';

interface ChoiceProps {
  label: string;
  hint?: string;
  value: string;
  options: Option[];
  onChange: (value: string) => void;
}

export function Choice({ label, hint, onChange, ...select }: ChoiceProps) {
  return (
    <Field label={label} hint={hint}>
      {(ties) => <Select {...ties} {...select} onChange={({ target }) => onChange(target.value)} />}
    </Field>
  );
}

type Reading = Pick<ImportOptions, 'sheet' | 'encoding' | 'headerRow'>;

interface FileOptionsProps {
  options: Reading;
  layout: Pick<ImportReport, 'sheets' | 'sheet' | 'headerRow'> | undefined;
  onChange: (changes: Reading & { columns: undefined }) => void;
  children?: ReactNode;
}

const SUGGEST_AGAIN = { headerRow: undefined, columns: undefined };

/** Where in a file its table is, and how its text is encoded. */
export function FileOptions({ options, layout, onChange, children }: FileOptionsProps) {
  const { t } = useTranslation();
  // An empty sheet gives no layout, and there must still be a way back to the others.
  const [sheets, setSheets] = useState<string[]>([]);
  if (layout && layout.sheets.length !== sheets.length) setSheets(layout.sheets);
  const headerRow = useSettledText(String(options.headerRow ?? layout?.headerRow ?? ''), (typed) =>
    onChange({
      ...SUGGEST_AGAIN,
      headerRow: importOptionsSchema.shape.headerRow.safeParse(typed || undefined).data,
    }),
  );
  return (
    <div className="grid grid-cols-1 items-end gap-4 sm:grid-cols-2 lg:auto-cols-fr lg:grid-flow-col lg:grid-cols-none">
      {sheets.length > 0 ? (
        <Choice
          label={t('imports.sheet')}
          value={options.sheet ?? layout?.sheet ?? ''}
          options={sheets.map((value) => ({ value, label: value }))}
          onChange={(sheet) => onChange({ ...SUGGEST_AGAIN, sheet })}
        />
      ) : (
        <Choice
          label={t('imports.encoding')}
          value={options.encoding ?? 'utf-8'}
          options={wordedOptions('imports.encodings', encodingSchema.options)}
          onChange={(encoding) =>
            onChange({ ...SUGGEST_AGAIN, encoding: encodingSchema.parse(encoding) })
          }
        />
      )}
      <Field label={t('imports.headerRow')}>
        {(ties) => <Input {...ties} type="number" min={0} {...headerRow} />}
      </Field>
      {children}
    </div>
  );
}
