import {
  mdiCalendarAlert,
  mdiCalendarCheckOutline,
  mdiCalendarToday,
  mdiCheckCircle,
  mdiCheckDecagramOutline,
  mdiClipboardClockOutline,
  mdiMinusCircle,
} from '@mdi/js';
import type { AssetStatus, Dueness, DueState, Reason } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../lib/format';
import { i18n } from '../lib/i18n';
import { Pill } from '../ui/pill';
import type { Look } from '../ui/tones';

export const readinessLooks: Record<AssetStatus | DueState | 'returned', Look> = {
  ready: { icon: mdiCheckCircle, tone: 'success' },
  checkDue: { icon: mdiClipboardClockOutline, tone: 'warning' },
  doNotUse: { icon: mdiMinusCircle, tone: 'destructive' },
  overdue: { icon: mdiCalendarAlert, tone: 'destructive' },
  due: { icon: mdiCalendarToday, tone: 'warning' },
  inDate: { icon: mdiCalendarCheckOutline, tone: 'neutral' },
  returned: { icon: mdiCheckDecagramOutline, tone: 'primary' },
};

/** With its day, where the console has room for one. */
export const reasonName = ({ code, day }: Reason) =>
  i18n.t(`readiness.reason.${code}`, {
    day: formatDay(day),
    defaultValue: i18n.t(`terms.reason.${code}`),
  });

export const validityWords = (validDays: number | null | undefined) =>
  validDays ? i18n.t('terms.every', { count: validDays }) : i18n.t('readiness.noSchedule');

export function ReadinessPill({ status }: { status: AssetStatus }) {
  const { t } = useTranslation();
  return <Pill {...readinessLooks[status]}>{t(`terms.assetStatus.${status}`)}</Pill>;
}

export function DuePill({ dueness: { state, daysLate, dueOn } }: { dueness: Dueness }) {
  const { t } = useTranslation();
  return (
    <Pill {...readinessLooks[state]}>
      {state === 'overdue'
        ? t('terms.daysOverdue', { count: daysLate })
        : t(`readiness.dueness.${state}`, { day: formatDay(dueOn) })}
    </Pill>
  );
}
