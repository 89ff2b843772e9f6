import { roleSchema } from '@toeboard/domain';
import {
  encodingSchema,
  importOptionsSchema,
  type ImportOptions,
  type ImportReport,
  type ImportSubject,
} from '@toeboard/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectOptions } from '../projects/project-choices';
import { Field } from '../ui/field';
import { useSettledText } from '../ui/filters';
import { Input, Select, type Option } from '../ui/inputs';

interface ChoiceProps {
  label: string;
  value: string;
  options: Option[];
  onChange: (value: string) => void;
}

function Choice({ label, onChange, ...select }: ChoiceProps) {
  return (
    <Field label={label}>
      {(ties) => <Select {...ties} {...select} onChange={({ target }) => onChange(target.value)} />}
    </Field>
  );
}

interface ReadingOptionsProps {
  subject: ImportSubject;
  options: ImportOptions;
  report: ImportReport | undefined;
  onChange: (changes: ImportOptions) => void;
}

const SUGGEST_AGAIN = { headerRow: undefined, columns: undefined };

export function ReadingOptions({ subject, options, report, onChange }: ReadingOptionsProps) {
  const { t } = useTranslation();
  const projects = useProjectOptions();
  // An empty sheet gives no report, and there must still be a way back to the others.
  const [sheets, setSheets] = useState<string[]>([]);
  if (report && report.sheets.length !== sheets.length) setSheets(report.sheets);
  const headerRow = useSettledText(String(options.headerRow ?? report?.headerRow ?? ''), (typed) =>
    onChange({
      ...SUGGEST_AGAIN,
      ...importOptionsSchema.safeParse({ headerRow: typed || undefined }).data,
    }),
  );
  return (
    <div className="grid gap-4 sm:grid-cols-2 lg:auto-cols-fr lg:grid-flow-col lg:grid-cols-none">
      {sheets.length > 0 ? (
        <Choice
          label={t('imports.sheet')}
          value={options.sheet ?? report?.sheet ?? ''}
          options={sheets.map((value) => ({ value, label: value }))}
          onChange={(sheet) => onChange({ ...SUGGEST_AGAIN, sheet })}
        />
      ) : (
        <Choice
          label={t('imports.encoding')}
          value={options.encoding ?? 'utf-8'}
          options={encodingSchema.options.map((value) => ({
            value,
            label: t(`imports.encodings.${value}`),
          }))}
          onChange={(encoding) =>
            onChange({ ...SUGGEST_AGAIN, encoding: encodingSchema.parse(encoding) })
          }
        />
      )}
      <Field label={t('imports.headerRow')}>
        {(ties) => <Input {...ties} type="number" min={0} {...headerRow} />}
      </Field>
      <Choice
        label={t('imports.defaultProject')}
        value={options.projectId ?? ''}
        options={[{ value: '', label: t('common.none') }, ...projects]}
        onChange={(projectId) => onChange({ projectId })}
      />
      {subject === 'people' && (
        <Choice
          label={t('imports.defaultRole')}
          value={options.role ?? 'worker'}
          options={roleSchema.options.map((value) => ({ value, label: t(`common.role.${value}`) }))}
          onChange={(role) => onChange({ role: roleSchema.parse(role) })}
        />
      )}
    </div>
  );
}
