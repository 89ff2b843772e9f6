import {
  dayInZone,
  shiftDate,
  shiftDurationMs,
  shiftFlags,
  type ShiftFlag,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatDistance,
  formatDuration,
  formatNearDay,
  formatTime,
  joinDetails,
} from '~/lib/format';
import { useProject } from '~/providers/workspace';
import { SyncPill } from '../pills';
import { DeliveryNotices } from '../records/delivery';
import type { IconName } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { useSiteOf } from './use-site-of';
import { punchesOf, type OwnShift } from './weeks';

const flagIcons: Record<ShiftFlag, IconName> = {
  overlap: 'logout',
  unmatchedOut: 'login',
  long: 'timer-alert-outline',
  outsideFence: 'map-marker-alert-outline',
  noLocation: 'map-marker-off-outline',
  wrongClock: 'clock-alert-outline',
  clocksChanged: 'sun-clock-outline',
};

export function ShiftRow({ shift, nowMs }: { shift: OwnShift; nowMs: number }) {
  const { t } = useTranslation();
  const elsewhere = useProject().id !== shift.first.projectId;
  const { name, timeZone } = useSiteOf()(shift);
  const punches = punchesOf(shift);
  const flags = shiftFlags(shift, timeZone, nowMs);
  const unsent = punches.find(({ syncState }) => syncState !== 'synced');
  const durationMs = shiftDurationMs(shift);
  const running = !shift.out && !shift.overlap;
  const distance = formatDistance(Math.max(...punches.map(({ distanceM }) => distanceM ?? 0)));
  const [from, to] = [shift.in, shift.out].map((punch) =>
    punch ? formatTime(punch.at, timeZone) : t(running ? 'clock.shift.now' : 'clock.shift.unknown'),
  );

  return (
    <View testID="shift" className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">
            {formatNearDay(shiftDate(shift, timeZone), dayInZone(nowMs, timeZone))}
          </Text>
          <Text variant="detail">
            {joinDetails(t('clock.shift.span', { from, to }), elsewhere && name)}
          </Text>
        </View>
        {durationMs === null ? (
          <Text variant="strong" tone={running ? 'success' : 'neutral'}>
            {t(running ? 'clock.shift.running' : 'clock.shift.uncounted')}
          </Text>
        ) : (
          <Text variant="label" tone="primary">
            {formatDuration(durationMs)}
          </Text>
        )}
      </View>
      {(flags.length > 0 || unsent) && (
        <View className="flex-row flex-wrap gap-1.5">
          {flags.map((flag) => (
            <Pill
              key={flag}
              icon={flagIcons[flag]}
              tone={flag === 'clocksChanged' ? 'neutral' : 'warning'}
              label={t(`clock.flag.${flag}`, { distance })}
            />
          ))}
          {unsent && <SyncPill state={unsent.syncState} />}
        </View>
      )}
      {unsent && <DeliveryNotices of={unsent} />}
    </View>
  );
}
