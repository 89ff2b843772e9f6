import { zodResolver } from '@hookform/resolvers/zod';
import { templateKindSchema, type TemplateKind } from '@toeboard/domain';
import { newTemplateSchema } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { call } from '../api/client';
import { sectionIcons } from '../shell/sections';
import { FormDialog } from '../ui/form-dialog';
import { RadioField, TextField } from '../ui/form-fields';

export function NewTemplateDialog() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(newTemplateSchema),
    defaultValues: { title: '', kind: 'form' as TemplateKind },
  });
  return (
    <FormDialog
      form={form}
      wide
      icon={sectionIcons.templates}
      title={t('templates.add')}
      description={t('templates.create.lead')}
      submitLabel={t('templates.create.confirm')}
      action={(body) => call('createTemplate', { body })}
      onDone={({ id }) => void navigate(`/templates/${id}`)}
    >
      <TextField control={form.control} name="title" label={t('templates.titleLabel')} />
      <RadioField
        control={form.control}
        name="kind"
        label={t('common.type')}
        options={templateKindSchema.options.map((value) => ({
          value,
          label: t(`terms.kind.${value}`),
          hint: t(`templates.kindHint.${value}`),
        }))}
      />
    </FormDialog>
  );
}
