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
import { kindIcons, kindTone } from '../kind-icons';
import { Card } from '../ui/card';
import { IconBadge } from '../ui/icon';
import { Excerpt, Text } from '../ui/text';
import { useCramped } from '../ui/text-size';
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
  const cramped = useCramped();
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
        {!cramped && <IconBadge name={kindIcons[row.kind]} tone={kindTone(row.kind)} />}
        <View className="-mt-0.5 flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="detail" tone="primary" className="shrink font-medium">
              {joinDetails(referenceOf(row), asset?.tag)}
            </Text>
            {row.score !== undefined && row.status !== 'draft' && (
              <Text variant="detail" className="font-semibold">
                {t('forms.score', { percent: row.score })}
              </Text>
            )}
          </View>
          <Excerpt variant="label" numberOfLines={2}>
            {headingOf(row)}
          </Excerpt>
          {row.excerpt ? <Excerpt size={14}>{row.excerpt}</Excerpt> : null}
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
