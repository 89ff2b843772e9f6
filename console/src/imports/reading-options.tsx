import { roleSchema } from '@toeboard/domain';
import type { ImportOptions, ImportReport, ImportSubject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { wordedOptions } from '../lib/i18n';
import { useProjectOptions } from '../projects/project-choices';
import { Choice, FileOptions } from './file-options';

interface ReadingOptionsProps {
  subject: ImportSubject;
  options: ImportOptions;
  report: ImportReport | undefined;
  onChange: (changes: ImportOptions) => void;
}

export function ReadingOptions({ subject, options, report, onChange }: ReadingOptionsProps) {
  const { t } = useTranslation();
  const projects = useProjectOptions();
  return (
    <FileOptions options={options} layout={report} onChange={onChange}>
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
          options={wordedOptions('terms.role', roleSchema.options)}
          onChange={(role) => onChange({ role: roleSchema.parse(role) })}
        />
      )}
    </FileOptions>
  );
}
