import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { localDateOfDay, shiftDay, type DaySpan } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../ui/button';

interface WeekStepperProps {
  span: DaySpan;
  today: string;
  /** Gets the last day of the chosen seven, or nothing once they reach today. */
  onChange: (day: string | undefined) => void;
}

export function WeekStepper({ span: { from, to }, today, onChange }: WeekStepperProps) {
  const { t, i18n } = useTranslation();
  const days = new Intl.DateTimeFormat(i18n.language, { dateStyle: 'medium' });
  function step(count: number) {
    const day = shiftDay(to, count);
    onChange(day < today ? day : undefined);
  }
  return (
    <div className="flex items-center gap-1">
      <div className="flex items-center rounded-lg ring-1 ring-inset ring-input/60">
        <IconButton
          icon={mdiChevronLeft}
          label={t('timesheets.earlier')}
          onClick={() => step(-7)}
        />
        <span aria-live="polite" className="min-w-48 text-center font-semibold">
          {days.formatRange(localDateOfDay(from), localDateOfDay(to))}
        </span>
        <IconButton
          icon={mdiChevronRight}
          label={t('timesheets.later')}
          disabled={to >= today}
          onClick={() => step(7)}
        />
      </div>
      {to < today && (
        <Button variant="ghost" className="px-3" onClick={() => onChange(undefined)}>
          {t('timesheets.latest')}
        </Button>
      )}
    </div>
  );
}
