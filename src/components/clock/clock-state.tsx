import { dayInZone, openShift, readFence, shiftDay } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { formatDistance, formatDuration, formatNearDay, formatTime } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { OwnPunch } from '~/services/clock';
import { SyncPill } from '../pills';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { tones } from '../ui/tones';
import { useSiteOf } from './use-site-of';
import type { OwnShift } from './weeks';

/** "07:30", "07:30 yesterday" or "07:30 on Mon 4 Jan". */
export function timeOfPunch({ at }: { at: string }, timeZone: string, nowMs: number) {
  const [day, today] = [dayInZone(at, timeZone), dayInZone(nowMs, timeZone)];
  const time = formatTime(at, timeZone);
  if (day === today) return time;
  if (day === shiftDay(today, -1)) return i18n.t('clock.state.yesterday', { time });
  return i18n.t('clock.state.earlierDay', { time, day: formatNearDay(day, today) });
}

function PlacePill({ punch }: { punch: OwnPunch }) {
  const { t } = useTranslation();
  const project = useWorkspace().cache.projectOf(punch.projectId);
  if (!project) return null;
  const { place, distanceM } = readFence(project, punch);
  const onSite = place === 'onSite';
  return (
    <Pill
      icon={onSite ? 'map-marker-check-outline' : 'map-marker-alert-outline'}
      tone={onSite ? 'success' : 'warning'}
      label={t(`clock.place.${place}`, { distance: formatDistance(distanceM ?? 0) })}
    />
  );
}

export function ClockState({ shifts, nowMs }: { shifts: OwnShift[]; nowMs: number }) {
  const { t } = useTranslation();
  const project = useProject();
  const siteOf = useSiteOf();
  const running = openShift(shifts);
  const last = shifts.at(-1);
  const lastAt = last?.correction ? last.correction.times?.outAt : (last?.out ?? last?.first)?.at;
  const state = running ? 'in' : 'out';
  const tone = running ? 'success' : 'primary';

  return (
    <Card
      testID="clock-state"
      className={cn('items-center gap-1 py-5', tones[tone].tint, tones[tone].edge)}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={running ? 'clock-check-outline' : 'clock-outline'} tone={tone} />
        <Text variant="label" tone={tone} className="shrink">
          {t(`clock.state.${state}`)}
        </Text>
      </View>
      <Text size={44} maxScale={1} className="text-center font-bold">
        {running
          ? formatDuration(nowMs - Date.parse(running.first.at))
          : formatTime(nowMs, project.timeZone)}
      </Text>
      <Text variant="strong" className="text-center">
        {running ? siteOf(running.first).name : project.name}
      </Text>
      {last && lastAt && (
        <Text tone="neutral" className="text-center">
          {t(running ? 'clock.state.since' : 'clock.state.lastOut', {
            when: timeOfPunch({ at: lastAt }, siteOf(last.first).timeZone, nowMs),
          })}
        </Text>
      )}
      {running && (
        <View className="mt-2 flex-row flex-wrap justify-center self-stretch gap-1.5">
          <PlacePill punch={running.first} />
          <SyncPill state={running.first.syncState} />
        </View>
      )}
    </Card>
  );
}
