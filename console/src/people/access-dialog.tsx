import { mdiAccountCheckOutline, mdiAccountOffOutline } from '@mdi/js';
import type { Person } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Notice } from '../ui/notice';

/** `active` is what the account becomes. */
export function AccessDialog({
  person: { id, name, admin },
  active,
}: {
  person: Person;
  active: boolean;
}) {
  const { t } = useTranslation();
  const words = `people.${active ? 'enable' : 'disable'}` as const;
  return (
    <ConfirmDialog
      icon={active ? mdiAccountCheckOutline : mdiAccountOffOutline}
      tone={active ? 'primary' : 'destructive'}
      title={t(`${words}.title`, { name })}
      description={t(`${words}.message`)}
      confirmLabel={t(`${words}.confirm`)}
      action={() => call('updatePerson', { params: { id }, body: { active } })}
      done={t(`${words}.done`, { name })}
    >
      {admin && !active && <Notice tone="warning">{t('people.keysEnd')}</Notice>}
    </ConfirmDialog>
  );
}
