import { missingFrom, type RollCall } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { formatAgo, formatTime } from '~/lib/format';
import { useNow } from '~/lib/hooks/use-now';
import { useProject } from '~/providers/workspace';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { BAR_SCALE, MaxScale } from '../ui/text-size';
import { tones } from '../ui/tones';

export function Tally({ call }: { call: RollCall }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const now = useNow();
  const [count, total] = [missingFrom(call).length, call.people.length];
  const standing = count > 0 ? 'missing' : total > 0 ? 'allHere' : 'nobody';
  const tone = ({ missing: 'destructive', allHere: 'success', nobody: 'neutral' } as const)[
    standing
  ];
  const tally = t('rollCall.tally', { here: total - count, total });
  return (
    <MaxScale value={BAR_SCALE}>
      <View
        role="status"
        aria-live="polite"
        className={cn('mx-5 mt-1 gap-2 rounded-2xl border p-4', tones[tone].tint, tones[tone].edge)}
      >
        <View>
          <Text variant="display" tone={tone}>
            {t(`rollCall.${standing}`, { count })}
          </Text>
          <Text className="font-medium">{total > 0 ? tally : t('rollCall.nobodyMessage')}</Text>
        </View>
        {total > 0 && <Progress label={tally} value={total - count} max={total} tone="success" />}
        <Text variant="detail">
          {call.asOf
            ? t('rollCall.asOf', {
                time: formatTime(call.asOf, timeZone),
                ago: formatAgo(call.asOf, now),
              })
            : t('rollCall.neverSynced')}
        </Text>
      </View>
    </MaxScale>
  );
}
