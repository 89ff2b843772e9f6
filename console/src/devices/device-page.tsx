import { joinDetails } from '@toeboard/domain';
import { mdiAccountOutline, mdiLogout } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readOf } from '../api/queries';
import { formatAgo } from '../lib/format';
import { useIdParam } from '../lib/use-id-param';
import { Button, ButtonLink } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { SignInPill } from './devices-table';
import { HeldWork } from './held-work';
import { SignOutDeviceDialog } from './sign-out-dialog';

/** An admin often has the phone on the desk, and watches its work arrive. */
const WATCH_MS = 10_000;

export default function DevicePage() {
  const { t } = useTranslation();
  const params = { userId: useIdParam('userId'), id: useIdParam() };
  const query = useQuery({
    ...readOf('getDevice', { params }),
    refetchInterval: ({ state }) => Boolean(state.data?.unsent) && WATCH_MS,
  });
  return (
    <Loaded query={query}>
      {(device) => (
        <Page
          parent={{ to: '/devices', label: t('devices.title') }}
          title={t('devices.phoneOf', { name: device.userName })}
          pills={<SignInPill device={device} />}
          description={joinDetails(
            device.name ?? t('devices.unnamed'),
            device.lastSyncAt && t('devices.synced', { when: formatAgo(device.lastSyncAt) }),
          )}
          actions={
            <>
              <ButtonLink to={`/people/${device.userId}`} icon={mdiAccountOutline}>
                {t('devices.viewPerson')}
              </ButtonLink>
              {device.signedIn && device.userActive && (
                <Button
                  icon={mdiLogout}
                  onClick={() => openDialog(<SignOutDeviceDialog device={device} />)}
                >
                  {t('devices.signOut.confirm')}
                </Button>
              )}
            </>
          }
        >
          {device.undecided > 0 && (
            <Notice tone="accent" title={t('devices.undecided', { count: device.undecided })}>
              {t('devices.undecidedWhy', { name: device.userName })}
            </Notice>
          )}
          <HeldWork device={device} />
          {device.drafts > 0 && (
            <Notice tone="neutral">{t('devices.draftsNotice', { count: device.drafts })}</Notice>
          )}
        </Page>
      )}
    </Loaded>
  );
}
