import { dayInZone, joinDetails, openShift } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatNearDay, formatTime } from '~/lib/format';
import { useShifts } from '~/lib/hooks/use-shifts';
import { useToday } from '~/lib/hooks/use-today';
import { useProject, useWorkspace } from '~/providers/workspace';
import { kindIcons } from '../kind-icons';
import { Tile } from '../ui/tile';

export function ClockTile() {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { id, timeZone } = useProject();
  const today = useToday();
  const { shifts, status } = useShifts();
  const clockedIn = status === 'ready' ? openShift(shifts)?.first : undefined;

  function detail() {
    if (!clockedIn) return t(status === 'ready' ? 'capture.clock.out' : 'capture.clock.unknown');
    const day = dayInZone(clockedIn.at, timeZone);
    const time = formatTime(clockedIn.at, timeZone);
    return joinDetails(
      day === today
        ? t('capture.clock.in', { time })
        : t('capture.clock.inEarlier', { day: formatNearDay(day, today), time }),
      clockedIn.projectId !== id && cache.projectOf(clockedIn.projectId)?.name,
    );
  }

  return (
    <Tile
      icon={clockedIn ? 'clock-check-outline' : kindIcons.clock}
      tone={clockedIn ? 'success' : 'primary'}
      title={t('terms.kind.clock')}
      detail={detail()}
      onPress={() => router.navigate('/clock')}
    />
  );
}
