import { joinDetails } from '@toeboard/domain';
import { mdiAlertCircleOutline, mdiCancel, mdiCheck, mdiLogout } from '@mdi/js';
import type { Device } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { sectionIcons } from '../shell/sections';
import { Ago } from '../ui/ago';
import { IconButton } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { Pill, Pills } from '../ui/pill';
import { ActionsCell, Cell, Row, Subject, Table } from '../ui/table';
import { SignOutDeviceDialog } from './sign-out-dialog';

export function SignInPill({ device: { userActive, signedIn } }: { device: Device }) {
  const { t } = useTranslation();
  const state = userActive ? (signedIn ? 'signedIn' : 'signedOut') : 'disabled';
  const icon = { signedIn: mdiCheck, signedOut: mdiLogout, disabled: mdiCancel }[state];
  return (
    <Pill icon={icon} tone={state === 'signedIn' ? 'success' : 'neutral'}>
      {t(`devices.state.${state}`)}
    </Pill>
  );
}

function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { userName, unsent, drafts, undecided } = device;
  const holds = joinDetails(
    unsent > 0 && t('devices.unsentCount', { count: unsent }),
    drafts > 0 && t('devices.draftCount', { count: drafts }),
  );
  return (
    <Row>
      <Cell>
        <Subject
          to={`/devices/${device.userId}/${device.id}`}
          picture={
            <IconBadge icon={sectionIcons.devices} tone={unsent > 0 ? 'accent' : 'primary'} />
          }
          title={userName}
          detail={device.name ?? t('devices.unnamed')}
        />
      </Cell>
      <Cell>
        <SignInPill device={device} />
      </Cell>
      <Cell>
        <Ago instant={device.lastSyncAt} />
      </Cell>
      <Cell>
        <Pills>
          {holds || <span className="text-muted-foreground">{t('devices.nothing')}</span>}
          {undecided > 0 && (
            <Pill icon={mdiAlertCircleOutline} tone="accent">
              {t('devices.item.stranded')}
            </Pill>
          )}
        </Pills>
      </Cell>
      <ActionsCell>
        {device.signedIn && device.userActive && (
          <IconButton
            icon={mdiLogout}
            label={t('devices.signOut.open', { name: userName })}
            onClick={() => openDialog(<SignOutDeviceDialog device={device} />)}
          />
        )}
      </ActionsCell>
    </Row>
  );
}

export function DevicesTable({ devices, flush }: { devices: Device[]; flush?: boolean }) {
  const { t } = useTranslation();
  return (
    <Table
      actions
      flush={flush}
      label={t('devices.title')}
      columns={[
        t('devices.phone'),
        t('common.statusLabel'),
        t('devices.lastSync'),
        t('devices.holds'),
      ]}
    >
      {devices.map((device) => (
        <DeviceRow key={device.userId + device.id} device={device} />
      ))}
    </Table>
  );
}
