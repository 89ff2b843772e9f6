import { mdiLockOutline } from '@mdi/js';
import { audienceRefusal, type Audience } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { useSession } from '../auth/use-session';
import { ButtonLink } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function Restricted({ to }: { to: Audience }) {
  const { t } = useTranslation();
  if (!audienceRefusal(useSession().user, to)) return <Outlet />;
  return (
    <EmptyState
      icon={mdiLockOutline}
      title={t('shell.restricted.title')}
      message={t('shell.restricted.message')}
    >
      <ButtonLink to="/">{t('common.goHome')}</ButtonLink>
    </EmptyState>
  );
}
