import type { DefectStatus, RecordStatus, Severity } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '~/models/cache';
import { Pill, type PillLook } from './ui/pill';

export const statusLooks: Record<RecordStatus | DefectStatus, PillLook> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  submitted: { icon: 'send-outline', tone: 'primary' },
  approved: { icon: 'check-circle-outline', tone: 'success' },
  returned: { icon: 'arrow-u-left-top', tone: 'warning' },
  open: { icon: 'alert-circle-outline', tone: 'accent' },
  inProgress: { icon: 'progress-wrench', tone: 'primary' },
  resolved: { icon: 'check', tone: 'success' },
  closed: { icon: 'lock-check-outline', tone: 'neutral' },
};

export const syncLooks: Record<SyncState, PillLook> = {
  local: { icon: 'cellphone', tone: 'neutral' },
  pending: { icon: 'cloud-upload-outline', tone: 'accent' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  conflict: { icon: 'call-split', tone: 'warning' },
  refused: { icon: 'cancel', tone: 'destructive' },
};

export const severityLooks: Record<Severity, PillLook> = {
  low: { icon: 'chevron-down', tone: 'neutral' },
  medium: { icon: 'equal', tone: 'warning' },
  high: { icon: 'chevron-double-up', tone: 'accent' },
  critical: { icon: 'alert-octagon', tone: 'destructive' },
};

export function StatusPill({ status }: { status: RecordStatus | DefectStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`terms.status.${status}`)} {...statusLooks[status]} />;
}

export function SyncPill({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.syncState.${state}`)} {...syncLooks[state]} />;
}

export function SeverityPill({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return <Pill label={t(`terms.severity.${severity}`)} {...severityLooks[severity]} />;
}
