import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { cn } from '~/lib/cn';
import { formatDay } from '~/lib/format';
import { Button, ButtonRow, widths } from './button';
import { Calendar } from './calendar';
import { Icon } from './icon';
import { controlStyle } from './input';
import { Sheet } from './sheet';
import { Text } from './text';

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
  const allows = (day: string) => day >= (min ?? day) && day <= (max ?? day);
  const choose = (day: string) => {
    onClose();
    onChange(day);
  };
  const clear = () => {
    onClose();
    onClear?.();
  };
  const shortcuts = (
    <ButtonRow>
      {onClear && value ? (
        <Button
          variant="outline"
          label={t('common.clearDate')}
          className={widths.half}
          onPress={clear}
        />
      ) : null}
      <Button
        variant="secondary"
        label={t('common.today')}
        disabled={!allows(today)}
        className={widths.half}
        onPress={() => choose(today)}
      />
    </ButtonRow>
  );
  return (
    <Sheet open={open} title={label} onClose={onClose} footer={shortcuts} className="px-0 pb-2">
      <Calendar value={value} today={today} allows={allows} onChange={choose} />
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
