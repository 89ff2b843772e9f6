import { limits, type TemplateKind } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useAssetTypeNames } from '../../assets/use-asset-types';
import { Field } from '../../ui/field';
import { Suggestions } from '../../ui/form-fields';
import { Input, Textarea, Tick } from '../../ui/inputs';
import type { Outline } from './editor';
import type { Faults } from './problems';

interface TemplateFieldsProps {
  kind: TemplateKind;
  outline: Outline;
  faults: Faults;
  onChange: (changes: Partial<Outline>) => void;
}

export function TemplateFields({ kind, outline, faults, onChange }: TemplateFieldsProps) {
  const { t } = useTranslation();
  const assetTypes = useAssetTypeNames();
  return (
    <>
      <div className="grid grid-cols-1 gap-4 sm:auto-cols-fr sm:grid-flow-col">
        <Field label={t('templates.titleLabel')} error={faults.title}>
          {(ties) => (
            <Input
              {...ties}
              maxLength={limits.nameCharacters}
              value={outline.title}
              onChange={({ target }) => onChange({ title: target.value })}
            />
          )}
        </Field>
        {kind === 'assetCheck' && (
          <Field
            label={t('builder.assetType')}
            hint={t('builder.assetTypeHint')}
            error={faults.assetType}
          >
            {(ties) => (
              <>
                <Input
                  {...ties}
                  list={`${ties.id}-types`}
                  maxLength={limits.nameCharacters}
                  value={outline.assetType ?? ''}
                  onChange={({ target }) => onChange({ assetType: target.value })}
                />
                <Suggestions id={`${ties.id}-types`} values={assetTypes} />
              </>
            )}
          </Field>
        )}
      </div>
      {kind === 'briefing' && (
        <Tick
          label={t('builder.induction')}
          hint={t('builder.inductionHint')}
          checked={outline.induction ?? false}
          onChange={({ target }) => onChange({ induction: target.checked })}
        />
      )}
      {kind === 'briefing' && (
        <Field
          label={t('builder.content')}
          hint={t('builder.contentHint', { limit: limits.textCharacters })}
          error={faults.content}
        >
          {(ties) => (
            <Textarea
              {...ties}
              rows={10}
              maxLength={limits.textCharacters}
              value={outline.content ?? ''}
              onChange={({ target }) => onChange({ content: target.value })}
            />
          )}
        </Field>
      )}
    </>
  );
}
