import { dayInZone, isException, joinDetails, type ShiftNote } from '@toeboard/domain';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDistance, formatDuration, formatNearDay } from '~/lib/format';
import { useProject } from '~/providers/workspace';
import { SyncPill } from '../pills';
import { DeliveryNotices } from '../records/delivery';
import type { IconName } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { CorrectionNote, formatSpan } from './correction-note';
import { useSiteOf } from './use-site-of';
import { punchesOf, type OwnWorkedShift } from './weeks';

const noteIcons: Record<ShiftNote, IconName> = {
  noOut: 'logout',
  noIn: 'login',
  overlap: 'layers-outline',
  long: 'timer-alert-outline',
  outsideFence: 'map-marker-alert-outline',
  noLocation: 'map-marker-off-outline',
  mockLocation: 'map-marker-question-outline',
  wrongClock: 'clock-alert-outline',
  lateEvent: 'sync-alert',
  clocksChanged: 'sun-clock-outline',
};

export function ShiftRow({ shift, nowMs }: { shift: OwnWorkedShift; nowMs: number }) {
  const { t } = useTranslation();
  const { state, notes } = shift;
  const elsewhere = useProject().id !== shift.projectId;
  const { name, timeZone } = useSiteOf()(shift);
  const punches = punchesOf(shift.clocked);
  const unsent = punches.find(({ syncState }) => syncState !== 'synced');
  const distance = formatDistance(Math.max(0, ...punches.map(({ distanceM }) => distanceM ?? 0)));
  const missing = state === 'running' ? t('clock.shift.now') : undefined;
  const span = state !== 'struckOut' && formatSpan([shift.inAt, shift.outAt], timeZone, missing);

  return (
    <View testID="shift" className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-1/2">
          <Text variant="label">{formatNearDay(shift.date, dayInZone(nowMs, timeZone))}</Text>
          {(span || elsewhere) && (
            <Text variant="detail">{joinDetails(span, elsewhere && name)}</Text>
          )}
        </View>
        {state !== 'counted' ? (
          <Text variant="strong" tone={state === 'running' ? 'success' : 'neutral'}>
            {t(state === 'running' ? 'terms.shiftState.running' : 'terms.shiftState.unknown')}
          </Text>
        ) : (
          <Text variant="label" tone="primary">
            {formatDuration(minutesToMilliseconds(shift.minutes))}
          </Text>
        )}
      </View>
      {(notes.length > 0 || unsent) && (
        <View className="flex-row flex-wrap gap-1.5">
          {notes.map((note) => (
            <Pill
              key={note}
              icon={noteIcons[note]}
              tone={isException(note) ? 'warning' : 'neutral'}
              label={t(`clock.flag.${note}`, { distance })}
            />
          ))}
          {unsent && <SyncPill state={unsent.syncState} />}
        </View>
      )}
      <CorrectionNote shift={shift} timeZone={timeZone} />
      {unsent && <DeliveryNotices of={unsent} />}
    </View>
  );
}
