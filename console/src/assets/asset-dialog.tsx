import { zodResolver } from '@hookform/resolvers/zod';
import { daySchema, type Asset } from '@toeboard/domain';
import { newAssetSchema } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call } from '../api/client';
import { useProjectOptions } from '../projects/project-choices';
import { sectionIcons } from '../shell/sections';
import { FormDialog } from '../ui/form-dialog';
import { SelectField, TextField } from '../ui/form-fields';
import { toast } from '../ui/toast';
import { useAssetTypeNames } from './use-asset-types';

const typedSchema = newAssetSchema.extend({
  certificateExpiresOn: z
    .string()
    .transform((day) => day || null)
    .pipe(daySchema.nullable()),
});

/** Edits an asset or, without one, adds it. `projectId` is the project to suggest. */
export function AssetDialog({ asset, projectId }: { asset?: Asset; projectId?: string }) {
  const { t } = useTranslation();
  const projects = useProjectOptions();
  const types = useAssetTypeNames();
  const suggested = projects.find(({ value }) => value === projectId) ?? projects[0];
  const form = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: {
      ...(asset ?? { name: '', tag: '', type: '', projectId: suggested?.value ?? '' }),
      certificateExpiresOn: asset?.certificateExpiresOn ?? '',
    },
  });
  const { control } = form;
  return (
    <FormDialog
      form={form}
      icon={sectionIcons.assets}
      title={asset ? t('common.editName', { name: asset.name }) : t('assets.add')}
      description={t(asset ? 'assets.form.editLead' : 'assets.form.addLead')}
      submitLabel={t(asset ? 'common.save' : 'assets.add')}
      action={(body) =>
        asset ? call('updateAsset', { params: { id: asset.id }, body }) : call('addAsset', { body })
      }
      onDone={() => toast(t(asset ? 'common.saved' : 'assets.form.added'))}
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField
        control={control}
        name="tag"
        label={t('assets.tag')}
        hint={t('assets.form.tagHint')}
      />
      <TextField
        control={control}
        name="type"
        label={t('common.type')}
        hint={t('assets.form.typeHint')}
        suggestions={types}
      />
      <TextField
        control={control}
        name="certificateExpiresOn"
        type="date"
        label={t('readiness.certificate')}
        hint={t('readiness.certificateHint')}
      />
      {!asset && (
        <SelectField
          control={control}
          name="projectId"
          label={t('common.project')}
          options={projects}
        />
      )}
    </FormDialog>
  );
}
