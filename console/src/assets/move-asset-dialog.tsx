import { zodResolver } from '@hookform/resolvers/zod';
import { mdiTruckOutline } from '@mdi/js';
import type { Asset } from '@toeboard/domain';
import { endpoints } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { useSite } from '../auth/use-session';
import { useProjectOptions } from '../projects/project-choices';
import { FormDialog } from '../ui/form-dialog';
import { SelectField } from '../ui/form-fields';
import { toast } from '../ui/toast';

export function MoveAssetDialog({ asset: { id, name, projectId } }: { asset: Asset }) {
  const { t } = useTranslation();
  const from = useSite(projectId).name;
  const others = useProjectOptions().filter(({ value }) => value !== projectId);
  const form = useForm({
    resolver: zodResolver(endpoints.moveAsset.body),
    defaultValues: { projectId: '' },
  });
  return (
    <FormDialog
      form={form}
      icon={mdiTruckOutline}
      title={t('assets.move.title', { name })}
      description={t('assets.move.lead', { from })}
      submitLabel={t('assets.move.confirm')}
      action={(body) => call('moveAsset', { params: { id }, body })}
      onDone={() => toast(t('assets.move.done', { name }))}
    >
      <SelectField
        control={form.control}
        name="projectId"
        label={t('assets.move.to')}
        options={[
          { value: '', label: t(others.length > 0 ? 'projects.choose' : 'assets.move.nowhere') },
          ...others,
        ]}
      />
    </FormDialog>
  );
}
