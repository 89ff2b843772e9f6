import {
  mdiAlertCircleOutline,
  mdiAlertOctagon,
  mdiAlertOctagonOutline,
  mdiAlertOutline,
  mdiArrowULeftTop,
  mdiBullhornOutline,
  mdiCheck,
  mdiCheckCircleOutline,
  mdiChevronDoubleUp,
  mdiChevronDown,
  mdiClipboardCheckOutline,
  mdiClipboardTextOutline,
  mdiClockOutline,
  mdiClose,
  mdiEqual,
  mdiExcavator,
  mdiGauge,
  mdiHammerWrench,
  mdiLockCheckOutline,
  mdiNotebookOutline,
  mdiProgressWrench,
  mdiSendOutline,
} from '@mdi/js';
import type { CaptureKind, DefectStatus, Severity, SiteRecord } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { Pill } from './pill';
import type { Look } from './tones';

type Status = SiteRecord['status'] | DefectStatus;

export const kindIcons: Record<CaptureKind, string> = {
  form: mdiClipboardTextOutline,
  inspection: mdiClipboardCheckOutline,
  briefing: mdiBullhornOutline,
  diary: mdiNotebookOutline,
  daywork: mdiHammerWrench,
  assetCheck: mdiExcavator,
  defect: mdiAlertOutline,
  clock: mdiClockOutline,
};

export const statusLooks: Record<Status, Look> = {
  submitted: { icon: mdiSendOutline, tone: 'primary' },
  approved: { icon: mdiCheckCircleOutline, tone: 'success' },
  returned: { icon: mdiArrowULeftTop, tone: 'warning' },
  open: { icon: mdiAlertCircleOutline, tone: 'accent' },
  inProgress: { icon: mdiProgressWrench, tone: 'primary' },
  resolved: { icon: mdiCheck, tone: 'success' },
  closed: { icon: mdiLockCheckOutline, tone: 'neutral' },
};

const severityLooks: Record<Severity, Look> = {
  low: { icon: mdiChevronDown, tone: 'neutral' },
  medium: { icon: mdiEqual, tone: 'warning' },
  high: { icon: mdiChevronDoubleUp, tone: 'accent' },
  critical: { icon: mdiAlertOctagon, tone: 'destructive' },
};

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Pill {...statusLooks[status]}>{t(`terms.status.${status}`)}</Pill>;
}

export function SeverityPill({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return <Pill {...severityLooks[severity]}>{t(`terms.severity.${severity}`)}</Pill>;
}

/** One failed answer or, with a count, how many a record has. */
export function FailedPill({ count }: { count?: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Pill icon={mdiClose} tone="destructive">
      {count ? t('common.failedCount', { count }) : t('common.failed')}
    </Pill>
  );
}

export function CriticalPill() {
  const { t } = useTranslation();
  return (
    <Pill icon={mdiAlertOctagonOutline} tone="warning">
      {t('records.criticalItem')}
    </Pill>
  );
}

export function ScorePill({ percent }: { percent?: number }) {
  const { t } = useTranslation();
  if (percent === undefined) return null;
  return (
    <Pill icon={mdiGauge} tone="neutral">
      {t('records.score', { percent })}
    </Pill>
  );
}
