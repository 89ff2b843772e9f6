import { dayOfLocalDate, shiftDay } from '@toeboard/domain';
import { Popover } from 'radix-ui';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../lib/format';
import { i18n } from '../lib/i18n';
import { Button } from './button';
import { Field } from './field';
import { chipFor, useSettledText } from './filters';
import { Input } from './inputs';

interface Days {
  from?: string;
  to?: string;
}

const RECENT_DAYS = [1, 7, 30];

const recent = (count: number): Days => ({
  from: shiftDay(dayOfLocalDate(new Date()), 1 - count),
  to: undefined,
});

/** Empty when neither end is set. */
export function formatDays({ from, to }: Days) {
  if (!from && !to) return '';
  const span = from ? (to ? 'between' : 'since') : 'until';
  return i18n.t(`common.days.${span}`, { from: from && formatDay(from), to: to && formatDay(to) });
}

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
      <Popover.Content
        aria-label={t('common.date')}
        align="start"
        sideOffset={4}
        collisionPadding={8}
        className="z-20 space-y-4 rounded-xl border bg-card p-4 shadow-lg"
      >
        <div className="flex gap-2">
          {RECENT_DAYS.map((count) => (
            <Popover.Close key={count} asChild>
              <Button className="flex-1" onClick={() => onChange(recent(count))}>
                {t('common.days.recent', { count })}
              </Button>
            </Popover.Close>
          ))}
        </div>
        <div className="grid grid-cols-2 gap-2">
          {(['from', 'to'] as const).map((end) => (
            <Field key={end} label={t(`common.days.${end}`)}>
              {(ties) => <Input type="date" {...ties} {...boxes[end]} />}
            </Field>
          ))}
        </div>
      </Popover.Content>
    </Popover.Root>
  );
}
