import type { AssetStatus } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon } from '../ui/icon';
import { Excerpt, Text } from '../ui/text';
import { tones } from '../ui/tones';
import { readinessLooks } from './looks';
import { useKnowledge } from './use-knowledge';
import type { Plant } from './use-plant';

/** Do not use is the one status on a solid ground, as a prohibition sign is. */
function paintOf(status: AssetStatus) {
  const { icon, tone } = readinessLooks[status];
  const { text, tint, edge } = tones[tone];
  return status === 'doNotUse'
    ? { icon, ground: 'border-transparent bg-stop', ink: 'text-paper' }
    : { icon, ground: cn(tint, edge), ink: text };
}

/** The answer, large enough to read at arm's length. */
export function Verdict({ asset }: { asset: Plant }) {
  const { t } = useTranslation();
  const { status } = asset.readiness;
  const { icon, ground, ink } = paintOf(status);
  return (
    <View
      testID="verdict"
      role="status"
      aria-live="polite"
      className={cn('items-center gap-1 rounded-2xl border p-5', ground)}
    >
      <Icon name={icon} size={64} className={ink} />
      <Text variant="display" className={cn('text-center', ink)}>
        {t(`terms.assetStatus.${status}`)}
      </Text>
      <Text className={cn('text-center', ink)}>{t(`readiness.advice.${status}`)}</Text>
      <Text variant="detail" className={cn('mt-2 text-center font-semibold', ink)}>
        {useKnowledge(asset).words}
      </Text>
    </View>
  );
}

/** For the top of a check. Its height never changes, so no question moves under a thumb. */
export function VerdictBanner({ asset }: { asset: Plant }) {
  const { t } = useTranslation();
  const { status, reasons } = asset.readiness;
  const { icon, ground, ink } = paintOf(status);
  const [first, ...others] = reasons.map(({ code, label }) => {
    const reason = t(`terms.reason.${code}`);
    return label && reasons.length === 1 ? t('readiness.about', { reason, label }) : reason;
  });
  const summary = others.length > 0 ? t('readiness.more', { first, count: others.length }) : first;
  return (
    <Pressable
      testID="verdict"
      role="button"
      onPress={() => router.navigate(`/asset/${asset.id}?checking=1`)}
      className={cn('flex-row items-center gap-3 rounded-2xl border p-3 active:opacity-70', ground)}
    >
      <Icon name={icon} size={36} className={ink} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between">
          <Text variant="strong" size={20} className={cn('shrink font-bold', ink)}>
            {t(`terms.assetStatus.${status}`)}
          </Text>
          <Icon name="chevron-right" className={ink} />
        </View>
        <Excerpt className={cn('font-medium', ink)}>{summary ?? t('readiness.noFaults')}</Excerpt>
        <Excerpt variant="detail" className={ink}>
          {useKnowledge(asset).words}
        </Excerpt>
      </View>
    </Pressable>
  );
}
