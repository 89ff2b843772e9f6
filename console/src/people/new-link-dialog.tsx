import { mdiEmailOutline, mdiLockReset } from '@mdi/js';
import type { Delivery, Person } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { FormDialog } from '../ui/form-dialog';
import { Notice } from '../ui/notice';
import { announceLink } from './link-dialog';
import { DeliveryField } from './person-fields';

const looks = {
  resendLink: { icon: mdiEmailOutline, tone: 'primary' },
  resetPassword: { icon: mdiLockReset, tone: 'warning' },
} as const;

export function NewLinkDialog({
  person: { id, name, admin, status },
  action,
}: {
  person: Person;
  action: keyof typeof looks;
}) {
  const { t } = useTranslation();
  const form = useForm<{ delivery: Delivery }>({ defaultValues: { delivery: 'mail' } });
  return (
    <FormDialog
      form={form}
      wide
      {...looks[action]}
      title={t(`people.${action}.title`, { name })}
      description={t(`people.${action}.message`)}
      submitLabel={t(`people.${action}.open`)}
      action={(body) => call(action, { params: { id }, body })}
      onDone={announceLink}
    >
      {admin && status !== 'invited' && <Notice tone="warning">{t('people.keysEnd')}</Notice>}
      <DeliveryField />
    </FormDialog>
  );
}
