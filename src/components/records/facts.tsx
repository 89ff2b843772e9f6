import {
  formatPosition,
  joinDetails,
  positionOf,
  readFence,
  type MaybePositioned,
} from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from '~/lib/cn';
import { formatDistance } from '~/lib/format';
import { useProject } from '~/providers/workspace';
import { nameAndTag, useAsset } from '../assets/use-assets';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import type { Tone } from '../ui/tones';

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string | null;
  tone?: Tone;
  onPress?: () => void;
}

/** A labelled value in a RowGroup. */
export function Fact({ icon, label, value, detail, tone, onPress }: FactProps) {
  const content = (
    <>
      <Icon name={icon} tone={tone ?? 'neutral'} />
      <View className="flex-1">
        <Text variant="detail">{label}</Text>
        <Text variant="strong" tone={tone}>
          {value}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" className={cn(ROW, 'active:bg-muted')} onPress={onPress}>
      {content}
      <Icon name="chevron-right" tone="neutral" className="-mr-1" />
    </Pressable>
  );
}

export function LocationFact({ where, note }: { where: MaybePositioned; note?: string | null }) {
  const { t } = useTranslation();
  const { place, distanceM } = readFence(useProject(), where);
  const position = positionOf(where);
  const placeName = t(`clock.place.${place}`, { distance: formatDistance(distanceM ?? 0) });
  return (
    <Fact
      icon={position || note ? 'map-marker-outline' : 'map-marker-off-outline'}
      label={t('records.detail.location')}
      value={note || placeName}
      detail={
        position
          ? joinDetails(note && placeName, formatPosition(position))
          : note && t('records.detail.noGps')
      }
    />
  );
}

/** It leads to every check and defect of the asset. */
export function AssetFact({ assetId, linked = true }: { assetId: string; linked?: boolean }) {
  const { t } = useTranslation();
  const asset = useAsset(useProject().id, assetId);
  return (
    <Fact
      icon="excavator"
      label={t('records.detail.asset')}
      value={asset ? nameAndTag(asset) : t('records.detail.assetElsewhere')}
      onPress={linked ? () => router.dismissTo(`/records?asset=${assetId}`) : undefined}
    />
  );
}

export function TakenInFact() {
  const { t } = useTranslation();
  return (
    <Fact
      icon="inbox-arrow-down-outline"
      tone="warning"
      label={t('records.takenInWhy')}
      value={t('records.takenIn')}
    />
  );
}
