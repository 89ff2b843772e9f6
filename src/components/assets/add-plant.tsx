import { zodResolver } from '@hookform/resolvers/zod';
import {
  assetNamingSchema,
  assetTypeKey,
  limits,
  startableTemplates,
  type Asset,
  type Template,
} from '@toeboard/domain';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { wordsForError } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useProject, useWorkspace } from '~/providers/workspace';
import { ExactField } from '../auth/form-field';
import { Button } from '../ui/button';
import { RadioGroup } from '../ui/choice';
import { Field } from '../ui/field';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';

const OTHER = '';

function checkedTypes(templates: readonly Template[]) {
  const types = startableTemplates(templates, ['assetCheck']).flatMap(
    ({ assetType }) => assetType ?? [],
  );
  return [...new Map(types.map((type) => [assetTypeKey(type), type])).values()];
}

interface AddPlantProps {
  open: boolean;
  tag: string;
  templates: readonly Template[];
  onAdded: (asset: Asset) => void;
  onClose: () => void;
}

/** Key it by its tag. It keeps what was typed while it is closed. */
export function AddPlant({ open, tag, templates, onAdded, onClose }: AddPlantProps) {
  const { t } = useTranslation();
  const { plant } = useWorkspace();
  const project = useProject();
  const [unlisted, setUnlisted] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(assetNamingSchema),
    defaultValues: { tag, name: '', type: '' },
  });
  const add = useAction(
    handleSubmit(async (naming) => onAdded(await plant.add(project.id, naming))),
    (error) => setError('root', { message: wordsForError(error) }),
  );
  const failure = formState.errors.root?.message;
  const options = [
    ...checkedTypes(templates).map((value) => ({ value, label: value })),
    { value: OTHER, label: t('readiness.add.other') },
  ];
  const typed = { control, autoCapitalize: 'sentences', maxLength: limits.nameCharacters } as const;

  return (
    <Sheet
      open={open}
      title={t('readiness.add.title', { tag })}
      className="gap-5"
      onClose={onClose}
      footer={
        <>
          {failure ? <Notice tone="destructive" message={failure} /> : null}
          <Button
            label={t(unlisted ? 'readiness.add.confirmUnlisted' : 'readiness.add.confirm')}
            busy={add.busy}
            onPress={() => add.run()}
          />
        </>
      }
    >
      <ExactField
        {...typed}
        name="name"
        label={t('readiness.add.name')}
        hint={t('readiness.add.nameHint')}
        error={t('readiness.add.nameInvalid')}
      />
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <Field
            label={t('readiness.add.type')}
            hint={t('readiness.add.typeHint')}
            error={fieldState.invalid && !unlisted ? t('readiness.add.typeInvalid') : null}
          >
            <RadioGroup
              label={t('readiness.add.type')}
              options={options}
              value={unlisted ? OTHER : field.value || null}
              invalid={fieldState.invalid && !unlisted}
              onChange={(type) => {
                setUnlisted(type === OTHER);
                field.onChange(type);
              }}
            />
          </Field>
        )}
      />
      {unlisted && (
        <ExactField
          {...typed}
          autoFocus
          name="type"
          label={t('readiness.add.otherType')}
          error={t('readiness.add.otherInvalid')}
        />
      )}
    </Sheet>
  );
}
