import { dayOfLocalDate, shiftDay, type DaySpan } from '@toeboard/domain';
import { Popover } from 'radix-ui';
import { useTranslation } from 'react-i18next';
import { formatDays } from '../lib/format';
import { Button } from './button';
import { Field } from './field';
import { chipFor, useSettledText } from './filters';
import { Input } from './inputs';

type Days = Partial<DaySpan>;

const RECENT_DAYS = [1, 7, 30];

const recent = (count: number): Days => ({
  from: shiftDay(dayOfLocalDate(new Date()), 1 - count),
  to: undefined,
});

export function DaysFilter({
  value: { from, to },
  onChange,
}: {
  value: Days;
  onChange: (days: Days) => void;
}) {
  const { t } = useTranslation();
  const boxes = {
    from: useSettledText(from, (day) => onChange({ from: day })),
    to: useSettledText(to, (day) => onChange({ to: day })),
  };
  const chosen = formatDays({ from, to });
  return (
    <Popover.Root>
      <Popover.Trigger asChild>{chipFor(t('common.date'), chosen)}</Popover.Trigger>
      <Popover.Portal>
        <Popover.Content
          aria-label={t('common.date')}
          align="start"
          sideOffset={4}
          collisionPadding={8}
          className="z-20 max-h-[var(--radix-popover-content-available-height)] max-w-[var(--radix-popover-content-available-width)] space-y-4 overflow-y-auto rounded-xl border bg-card p-4 shadow-lg"
        >
          <div className="flex flex-wrap gap-2">
            {RECENT_DAYS.map((count) => (
              <Popover.Close key={count} asChild>
                <Button className="grow" onClick={() => onChange(recent(count))}>
                  {t('common.days.recent', { count })}
                </Button>
              </Popover.Close>
            ))}
          </div>
          <div className="flex flex-wrap gap-2 *:grow">
            {(['from', 'to'] as const).map((end) => (
              <Field key={end} label={t(`common.days.${end}`)}>
                {(ties) => <Input type="date" {...ties} {...boxes[end]} />}
              </Field>
            ))}
          </div>
        </Popover.Content>
      </Popover.Portal>
    </Popover.Root>
  );
}
