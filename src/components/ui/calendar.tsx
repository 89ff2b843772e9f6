import { dayOfLocalDate, localDateOfDay, shiftDay } from '@toeboard/domain';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from '~/lib/cn';
import { dateStyle } from '~/lib/date-styles';
import { formatDay } from '~/lib/format';
import { IconButton } from './button';
import { Text } from './text';
import { useCramped } from './text-size';

// Every month gets the most that one can span, so that the arrows stay under the thumb.
const WEEKS = 6;
// A day has a seventh of the screen, however large the text.
const CELL_SCALE = 1.5;

const turns = {
  previousYear: { icon: 'chevron-double-left', months: -12 },
  previousMonth: { icon: 'chevron-left', months: -1 },
  nextMonth: { icon: 'chevron-right', months: 1 },
  nextYear: { icon: 'chevron-double-right', months: 12 },
} as const;

interface CalendarProps {
  value: string | null | undefined;
  today: string;
  allows: (day: string) => boolean;
  onChange: (day: string) => void;
}

/** Pickers built on Day.js's time zones parse a date format that Hermes cannot read. */
export function Calendar({ value, today, allows, onChange }: CalendarProps) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => startOfMonth(localDateOfDay(value || today)));
  const first = dayOfLocalDate(month);
  const corner = dayOfLocalDate(startOfWeek(month, { locale: dateStyle().locale }));
  const daysOfWeek = (week: number) =>
    Array.from({ length: 7 }, (_, day) => shiftDay(corner, week * 7 + day));
  const cramped = useCramped(340);

  const arrow = (turn: keyof typeof turns) => (
    <IconButton
      icon={turns[turn].icon}
      label={t(`common.calendar.${turn}`)}
      onPress={() => setMonth((shown) => addMonths(shown, turns[turn].months))}
    />
  );

  function renderDay(day: string) {
    if (day.slice(0, 7) !== first.slice(0, 7)) return <View key={day} className="flex-1" />;
    return (
      <Pressable
        key={day}
        role="radio"
        aria-label={formatDay(day)}
        aria-checked={day === value}
        disabled={!allows(day)}
        onPress={() => onChange(day)}
        className={cn(
          'flex-1 items-center justify-center rounded-xl active:opacity-70',
          day === today && 'bg-primary-tint',
          day === value && 'bg-primary',
          !allows(day) && 'opacity-30',
        )}
      >
        <Text
          size={17}
          maxScale={CELL_SCALE}
          className={cn(
            day === today && 'font-bold text-primary',
            day === value && 'font-bold text-primary-foreground',
          )}
        >
          {Number(day.slice(8))}
        </Text>
      </Pressable>
    );
  }

  const title = (
    <Text variant="title" aria-live="polite" className="text-center">
      {formatDay(first, cramped ? 'month' : 'shortMonth')}
    </Text>
  );
  return (
    <View className="w-full max-w-[364px] self-center">
      {cramped && title}
      <View className="mb-2 flex-row items-center gap-1 px-2">
        {arrow('previousYear')}
        {arrow('previousMonth')}
        <View className="flex-1">{!cramped && title}</View>
        {arrow('nextMonth')}
        {arrow('nextYear')}
      </View>
      <View aria-hidden className="flex-row pb-1">
        {daysOfWeek(0).map((day) => (
          <Text key={day} variant="detail" maxScale={CELL_SCALE} className="flex-1 text-center">
            {formatDay(day, 'weekday')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatDay(first, 'month')}>
        {Array.from({ length: WEEKS }, (_, week) => (
          <View key={week} className="min-h-12 flex-row">
            {daysOfWeek(week).map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}
