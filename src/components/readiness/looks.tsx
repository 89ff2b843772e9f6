import type { AssetStatus, Dueness, DueState } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { formatNearDay } from '~/lib/format';
import { useToday } from '~/lib/hooks/use-today';
import { Pill, type PillLook } from '../ui/pill';

export const readinessLooks: Record<AssetStatus, PillLook> = {
  ready: { icon: 'check-circle', tone: 'success' },
  checkDue: { icon: 'clipboard-clock-outline', tone: 'warning' },
  doNotUse: { icon: 'minus-circle', tone: 'destructive' },
};

const dueLooks: Record<DueState, PillLook> = {
  overdue: { icon: 'calendar-alert', tone: 'destructive' },
  due: { icon: 'calendar-today', tone: 'warning' },
  inDate: { icon: 'calendar-check-outline', tone: 'neutral' },
};

export function ReadinessPill({ status }: { status: AssetStatus }) {
  const { t } = useTranslation();
  return <Pill {...readinessLooks[status]} label={t(`terms.assetStatus.${status}`)} />;
}

export function DuePill({ dueness: { state, daysLate, dueOn } }: { dueness: Dueness }) {
  const { t } = useTranslation();
  const day = formatNearDay(dueOn, useToday());
  const label =
    state === 'overdue'
      ? t('terms.daysOverdue', { count: daysLate })
      : t(`readiness.dueness.${state}`, { day });
  return <Pill {...dueLooks[state]} label={label} />;
}
