import { dayOfLocalDate, localDateOfDay } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Calendar, { type DatePickerBaseProps } from 'react-native-ui-datepicker';
import { cn } from '~/lib/cn';
import { formatDay } from '~/lib/format';
import { Button } from './button';
import { Icon } from './icon';
import { controlStyle } from './input';
import { Sheet } from './sheet';
import { Text } from './text';

const MONDAY = 1;
const CELL = 'rounded-xl active:opacity-70';
const CELL_LABEL = 'text-[17px] text-foreground';
const CHOSEN_LABEL = 'font-bold text-primary-foreground';
const ARROW = 'h-12 w-12 items-center justify-center rounded-full bg-muted';
const SELECTOR = 'min-h-12 min-w-12 justify-center px-1';
const SELECTOR_LABEL = 'text-lg font-semibold text-primary';

const classNames: DatePickerBaseProps['classNames'] = {
  header: 'mb-1 px-1',
  button_prev: ARROW,
  button_next: ARROW,
  month_selector: SELECTOR,
  year_selector: SELECTOR,
  month_selector_label: SELECTOR_LABEL,
  year_selector_label: SELECTOR_LABEL,
  weekday_label: 'text-sm text-muted-foreground',
  day: CELL,
  month: CELL,
  year: CELL,
  day_label: CELL_LABEL,
  month_label: CELL_LABEL,
  year_label: CELL_LABEL,
  today: 'bg-primary-tint',
  today_label: 'font-bold text-primary',
  selected: 'bg-primary',
  selected_month: 'bg-primary',
  selected_year: 'bg-primary',
  selected_label: CHOSEN_LABEL,
  selected_month_label: CHOSEN_LABEL,
  selected_year_label: CHOSEN_LABEL,
  disabled: 'opacity-30',
};

const arrows = { IconPrev: <Icon name="chevron-left" />, IconNext: <Icon name="chevron-right" /> };

const localDate = (day: string | null | undefined) => (day ? localDateOfDay(day) : undefined);

/** Every day here is YYYY-MM-DD. */
interface DayChoice {
  label: string;
  value: string | null | undefined;
  /** Today at the site, from `useToday`. */
  today: string;
  min?: string;
  max?: string;
  onChange: (day: string) => void;
  /** Offers "Clear date". */
  onClear?: () => void;
}

export function DaySheet({
  open,
  onClose,
  label,
  value,
  today,
  min,
  max,
  onChange,
  onClear,
}: DayChoice & { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const choose = (day: string) => {
    onClose();
    onChange(day);
  };
  const clear = () => {
    onClose();
    onClear?.();
  };
  const shortcuts = (
    <View className="flex-row gap-3">
      {onClear && value ? (
        <Button
          variant="outline"
          label={t('common.clearDate')}
          className="flex-1"
          onPress={clear}
        />
      ) : null}
      <Button
        variant="secondary"
        label={t('common.today')}
        disabled={today < (min ?? today) || today > (max ?? today)}
        className="flex-1"
        onPress={() => choose(today)}
      />
    </View>
  );
  return (
    <Sheet open={open} title={label} onClose={onClose} footer={shortcuts} className="px-2.5 pb-2">
      <Calendar
        mode="single"
        date={localDate(value)}
        minDate={localDate(min)}
        maxDate={localDate(max)}
        firstDayOfWeek={MONDAY}
        containerHeight={324}
        classNames={classNames}
        components={arrows}
        onChange={({ date }) => choose(dayOfLocalDate(date as Date))}
      />
    </Sheet>
  );
}

/** Looks like an input, and opens the calendar. A Field around it shows the label. */
export function DayInput({ invalid, ...choice }: DayChoice & { invalid?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = choice.value ? formatDay(choice.value) : t('common.chooseDate');
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${choice.label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={cn(controlStyle(invalid), 'flex-row items-center gap-3 active:opacity-70')}
      >
        <Icon name="calendar-blank-outline" />
        <Text
          variant="label"
          tone={choice.value ? undefined : 'neutral'}
          className="flex-1 font-normal"
        >
          {shown}
        </Text>
        <Icon name="chevron-down" tone="neutral" />
      </Pressable>
      <DaySheet open={open} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}
