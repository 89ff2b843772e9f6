import { zodResolver } from '@hookform/resolvers/zod';
import { organisationDetailsSchema, type OrganisationDetails } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { useSubmit } from '../lib/use-submit';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Form } from '../ui/field';
import { TextField } from '../ui/form-fields';
import { FailureNotice } from '../ui/notice';
import { toast } from '../ui/toast';

export function DetailsCard(values: OrganisationDetails) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(organisationDetailsSchema),
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { submit, busy, failure } = useSubmit({
    form,
    action: (body) => call('updateOrganisation', { body }),
    onDone({ name, address }) {
      form.reset({ name, address }, { keepDirtyValues: false, keepDirty: false });
      toast(t('common.saved'));
    },
  });
  return (
    <Card title={t('common.details')}>
      <Form className="space-y-4" onSubmit={submit}>
        <FailureNotice error={failure} />
        <TextField control={form.control} name="name" label={t('common.name')} />
        <TextField
          control={form.control}
          name="address"
          multiline
          label={t('organisation.address')}
        />
        <Button type="submit" variant="primary" busy={busy}>
          {t('common.save')}
        </Button>
      </Form>
    </Card>
  );
}
