import { isOverdue } from '@toeboard/domain';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Summary } from '~/models/cache';
import { ScorePill } from '../form/pills';
import { SeverityPill, statusLooks, StatusPill } from '../pills';
import { Pill } from '../ui/pill';
import { Excerpt } from '../ui/text';
import { DeliveryNotices, DeliveryPills } from './delivery';
import { headingOf } from './words';

interface SummaryProps {
  row: Summary;
  today: string;
}

export function SummaryPills({ row, today, children }: PropsWithChildren<SummaryProps>) {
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
      {children}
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

/** The top of a record's or a defect's own screen. */
export function SummaryHeading({ row, today }: SummaryProps) {
  return (
    <>
      <View className="gap-2">
        <Excerpt variant="heading" size={24} numberOfLines={row.kind === 'daywork' ? 3 : undefined}>
          {headingOf(row)}
        </Excerpt>
        <SummaryPills row={row} today={today}>
          {row.score !== undefined && <ScorePill percent={row.score} />}
        </SummaryPills>
      </View>
      <DeliveryNotices of={row} />
    </>
  );
}
