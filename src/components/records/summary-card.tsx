import { dayInZone, joinDetails, needsFixing } from '@toeboard/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNearDay } from '~/lib/format';
import { detailPath, draftPath } from '~/lib/navigation';
import type { Summary } from '~/models/cache';
import { useProject, useWorkspace } from '~/providers/workspace';
import { useAsset } from '../assets/use-assets';
import { kindIcons } from '../kind-icons';
import { Card } from '../ui/card';
import { IconBadge } from '../ui/icon';
import { Text } from '../ui/text';
import { SummaryPills } from './summary-pills';
import { formatNearTime, headingOf, referenceOf } from './words';

/** A record or a defect in a list. A draft opens its form. */
export const SummaryCard = memo(function SummaryCard({
  row,
  today,
}: {
  row: Summary;
  today: string;
}) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const { id: projectId, timeZone } = useProject();
  const asset = useAsset(projectId, row.assetId);
  const when =
    dayInZone(row.at, timeZone) === row.date
      ? formatNearTime(row.at, timeZone, today)
      : formatNearDay(row.date, today);

  function open() {
    const draft = row.status === 'draft' && outbox.items().get(row.id)?.draft;
    router.navigate(draft ? draftPath(draft) : detailPath(row));
  }

  return (
    <Card testID="summary-card" className="gap-2.5" onPress={open}>
      <View className="flex-row gap-3">
        <IconBadge name={kindIcons[row.kind]} tone={row.kind === 'defect' ? 'accent' : 'primary'} />
        <View className="-mt-0.5 flex-1">
          <View className="flex-row gap-2">
            <Text variant="detail" tone="primary" numberOfLines={1} className="flex-1 font-medium">
              {joinDetails(referenceOf(row), asset?.tag)}
            </Text>
            {row.score !== undefined && row.status !== 'draft' && (
              <Text variant="detail" className="font-semibold">
                {t('forms.score', { percent: row.score })}
              </Text>
            )}
          </View>
          <Text variant="label" numberOfLines={2}>
            {headingOf(row)}
          </Text>
          {row.excerpt ? (
            <Text numberOfLines={1} className="text-sm">
              {row.excerpt}
            </Text>
          ) : null}
          <Text variant="detail">{joinDetails(row.authorName, when)}</Text>
          {needsFixing(row.status) && (
            <Text variant="detail">
              {row.assigneeName
                ? t('defects.assignedTo', { name: row.assigneeName })
                : t('defects.unassigned')}
            </Text>
          )}
        </View>
      </View>
      <SummaryPills row={row} today={today} />
    </Card>
  );
});
