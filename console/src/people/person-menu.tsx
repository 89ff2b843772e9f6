import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiEmailOutline,
  mdiLockReset,
  mdiPencilOutline,
} from '@mdi/js';
import { isAnonymous, type Person } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { openDialog } from '../ui/dialog-host';
import { ActionsMenu } from '../ui/menu';
import { AccessDialog } from './access-dialog';
import { EditPersonDialog } from './edit-person-dialog';
import { NewLinkDialog } from './new-link-dialog';

export function PersonMenu({ person }: { person: Person }) {
  const { t } = useTranslation();
  if (isAnonymous(person)) return null;
  const disabled = person.status === 'disabled';
  return (
    <ActionsMenu
      name={person.name}
      items={[
        {
          label: t('common.edit'),
          icon: mdiPencilOutline,
          run: () => openDialog(<EditPersonDialog person={person} />),
        },
        person.status === 'invited' && {
          label: t('people.resendLink.open'),
          icon: mdiEmailOutline,
          run: () => openDialog(<NewLinkDialog person={person} action="resendLink" />),
        },
        (person.status === 'active' || person.status === 'reset') && {
          label: t('people.resetPassword.open'),
          icon: mdiLockReset,
          run: () => openDialog(<NewLinkDialog person={person} action="resetPassword" />),
        },
        {
          label: t(`people.${disabled ? 'enable' : 'disable'}.confirm`),
          icon: disabled ? mdiAccountCheckOutline : mdiAccountOffOutline,
          destructive: !disabled,
          run: () => openDialog(<AccessDialog person={person} active={disabled} />),
        },
      ]}
    />
  );
}
