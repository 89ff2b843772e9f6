import { isOverdue } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Summary } from '~/models/cache';
import { SeverityPill, statusLooks, StatusPill } from '../pills';
import { Pill } from '../ui/pill';
import { DeliveryPills } from './delivery';

export function SummaryPills({ row, today }: { row: Summary; today: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <StatusPill status={row.status} />
      {row.severity && <SeverityPill severity={row.severity} />}
      {isOverdue(row, today) && (
        <Pill icon="calendar-alert" tone="destructive" label={t('defects.overdue')} />
      )}
      {row.failedItems ? (
        <Pill
          icon="close-circle"
          tone="destructive"
          label={t('records.failedItems', { count: row.failedItems })}
        />
      ) : null}
      {row.hasDraft && row.status !== 'draft' && (
        <Pill
          {...statusLooks.draft}
          label={t(row.kind === 'defect' ? 'records.unfinishedNote' : 'records.unfinishedEdit')}
        />
      )}
      <DeliveryPills of={row} />
    </View>
  );
}
