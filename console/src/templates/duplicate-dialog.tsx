import { zodResolver } from '@hookform/resolvers/zod';
import { mdiContentCopy } from '@mdi/js';
import { endpoints, type TemplateSummary } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { call } from '../api/client';
import { FormDialog } from '../ui/form-dialog';
import { TextField } from '../ui/form-fields';

export function DuplicateDialog({ template: { id, title } }: { template: TemplateSummary }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(endpoints.duplicateTemplate.body),
    defaultValues: { title: t('templates.duplicate.copyOf', { title }) },
  });
  return (
    <FormDialog
      form={form}
      icon={mdiContentCopy}
      title={t('templates.duplicate.title', { title })}
      description={t('templates.duplicate.lead')}
      submitLabel={t('templates.duplicate.confirm')}
      action={(body) => call('duplicateTemplate', { params: { id }, body })}
      onDone={(copy) => void navigate(`/templates/${copy.id}`)}
    >
      <TextField control={form.control} name="title" label={t('templates.titleLabel')} />
    </FormDialog>
  );
}
