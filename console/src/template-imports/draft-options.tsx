import { limits } from '@toeboard/domain';
import {
  importedKindSchema,
  UNNAMED_LANGUAGE,
  type TemplateImport,
  type TemplateImportOptions,
} from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Choice } from '../imports/file-options';
import { wordedOptions } from '../lib/i18n';
import { Field } from '../ui/field';
import { Input } from '../ui/inputs';

interface DraftOptionsProps {
  report: TemplateImport;
  options: TemplateImportOptions;
  onChange: (changes: TemplateImportOptions) => void;
  title: string;
  onTitle: (title: string) => void;
}

export function DraftOptions({ report, options, onChange, title, onTitle }: DraftOptionsProps) {
  const { t } = useTranslation();
  const { translation } = report;
  const kind = options.kind ?? report.kind;
  return (
    <div className="grid grid-cols-1 gap-4 lg:auto-cols-fr lg:grid-flow-col lg:grid-cols-[calc(50%-0.5rem)]">
      <Field label={t('templates.titleLabel')}>
        {(ties) => (
          <Input
            {...ties}
            maxLength={limits.nameCharacters}
            value={title}
            onChange={({ target }) => onTitle(target.value)}
          />
        )}
      </Field>
      <Choice
        label={t('common.type')}
        hint={t(`templateImports.kindHint.${kind}`)}
        value={kind}
        options={wordedOptions('terms.kind', importedKindSchema.options)}
        onChange={(chosen) => onChange({ kind: importedKindSchema.parse(chosen) })}
      />
      {translation && translation.languages.length > 1 && (
        <Choice
          label={t('templateImports.language')}
          value={options.language ?? translation.language}
          options={translation.languages.map((value) => ({
            value,
            label: value === UNNAMED_LANGUAGE ? t('templateImports.unnamedLanguage') : value,
          }))}
          onChange={(language) => onChange({ language })}
        />
      )}
    </div>
  );
}
