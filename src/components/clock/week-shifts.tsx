import { mondayOf, shiftDay, totalMinutes, workedShifts, type Correction } from '@toeboard/domain';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, formatNearDay } from '~/lib/format';
import { useToday } from '~/lib/hooks/use-today';
import { IconButton } from '../ui/button';
import { RowGroup } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { ShiftRow } from './shift-row';
import { useSiteOf } from './use-site-of';
import { isRefused, weeksOf, type OwnShift, type OwnWorkedShift } from './weeks';

interface WeekShiftsProps {
  shifts: OwnShift[];
  corrections: readonly Correction[];
  nowMs: number;
}

export function WeekShifts({ shifts, corrections, nowMs }: WeekShiftsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const siteOf = useSiteOf();
  const minuteMs = nowMs - (nowMs % minutesToMilliseconds(1));
  const weeks = useMemo(() => {
    const zoneOf = (projectId: string) => siteOf({ projectId }).timeZone;
    const accepted = shifts.filter((shift) => !isRefused(shift));
    const worked = [
      ...workedShifts(accepted, corrections, zoneOf, minuteMs),
      ...workedShifts(shifts.filter(isRefused), [], zoneOf, minuteMs),
    ];
    return weeksOf(worked, today);
  }, [shifts, corrections, minuteMs, today, siteOf]);
  const [chosen, setChosen] = useState<string>();
  const thisMonday = mondayOf(today);
  const monday = chosen ?? thisMonday;
  const earlier = [...weeks.keys()].findLast((each) => each < monday);
  const later = [...weeks.keys()].find((each) => each > monday);
  const week = weeks.get(monday) ?? [];
  const refused = week.filter(({ clocked }) => isRefused(clocked));
  const accepted = week.filter(({ clocked }) => !isRefused(clocked));
  const count = accepted.filter(({ state }) => state === 'counted').length;
  const rowOf = (shift: OwnWorkedShift) => <ShiftRow key={shift.id} shift={shift} nowMs={nowMs} />;

  function title() {
    if (monday === thisMonday) return t('clock.week.this');
    if (monday === shiftDay(thisMonday, -7)) return t('clock.week.last');
    return t('clock.week.of', { day: formatNearDay(monday, today) });
  }

  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          {title()}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('clock.week.earlier')}
          disabled={!earlier}
          onPress={() => setChosen(earlier)}
        />
        <IconButton
          icon="chevron-right"
          label={t('clock.week.later')}
          disabled={!later}
          onPress={() => setChosen(later)}
        />
      </View>
      <RowGroup>
        <ListRow
          testID="week-total"
          title={t('clock.week.total')}
          detail={t('clock.week.finishedShifts', { count })}
          trailing={
            <Text tone="primary" size={20} className="font-bold">
              {formatDuration(minutesToMilliseconds(totalMinutes(accepted)))}
            </Text>
          }
          className="bg-primary-tint"
        />
        {accepted.map(rowOf)}
      </RowGroup>
      {refused.length > 0 && (
        <>
          <Text variant="title" tone="destructive" className="pt-2">
            {t('clock.week.refused')}
          </Text>
          <RowGroup>{refused.map(rowOf)}</RowGroup>
        </>
      )}
    </View>
  );
}
