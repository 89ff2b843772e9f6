import { mondayOf, shiftDay } from '@toeboard/domain';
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
import { isRefused, totalOf, weeksOf, type OwnShift } from './weeks';

export function WeekShifts({ shifts, nowMs }: { shifts: OwnShift[]; nowMs: number }) {
  const { t } = useTranslation();
  const today = useToday();
  const siteOf = useSiteOf();
  const weeks = useMemo(
    () => weeksOf(shifts, today, (shift) => siteOf(shift).timeZone),
    [shifts, today, siteOf],
  );
  const [chosen, setChosen] = useState<string>();
  const thisMonday = mondayOf(today);
  const monday = chosen ?? thisMonday;
  const earlier = [...weeks.keys()].findLast((each) => each < monday);
  const later = [...weeks.keys()].find((each) => each > monday);
  const week = weeks.get(monday) ?? [];
  const refused = week.filter(isRefused);
  const total = totalOf(week);
  const rowOf = (shift: OwnShift) => <ShiftRow key={shift.first.id} shift={shift} nowMs={nowMs} />;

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
          detail={t('clock.week.finishedShifts', { count: total.count })}
          trailing={
            <Text tone="primary" className="text-xl font-bold">
              {formatDuration(total.durationMs)}
            </Text>
          }
          className="bg-primary-tint"
        />
        {week.filter((shift) => !isRefused(shift)).map(rowOf)}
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
