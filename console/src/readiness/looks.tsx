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

export const reasonName = ({ code, day }: Reason) =>
  i18n.t(`readiness.reason.${code}`, { day: formatDay(day) });

export const validityWords = (validDays: number | null | undefined) =>
  validDays ? i18n.t('readiness.every', { count: validDays }) : i18n.t('readiness.noSchedule');

export function ReadinessPill({ status }: { status: AssetStatus }) {
  const { t } = useTranslation();
  return <Pill {...readinessLooks[status]}>{t(`readiness.status.${status}`)}</Pill>;
}

export function DuePill({ dueness: { state, daysLate, dueOn } }: { dueness: Dueness }) {
  const { t } = useTranslation();
  return (
    <Pill {...readinessLooks[state]}>
      {t(`readiness.dueness.${state}`, { count: daysLate, day: formatDay(dueOn) })}
    </Pill>
  );
}
