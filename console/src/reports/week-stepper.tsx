import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { shiftDay, type DaySpan } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { formatDays } from '../lib/format';
import { Button, IconButton } from '../ui/button';

interface WeekStepperProps {
  span: DaySpan;
  today: string;
  /** Gets the last day of the chosen seven, or nothing once they reach today. */
  onChange: (day: string | undefined) => void;
}

export function WeekStepper({ span: { from, to }, today, onChange }: WeekStepperProps) {
  const { t } = useTranslation();
  function step(count: number) {
    const day = shiftDay(to, count);
    onChange(day < today ? day : undefined);
  }
  return (
    <div className="flex flex-wrap items-center gap-1">
      <div className="flex items-center rounded-lg ring-1 ring-inset ring-input/60">
        <IconButton
          icon={mdiChevronLeft}
          label={t('timesheets.earlier')}
          onClick={() => step(-7)}
        />
        <span aria-live="polite" className="px-1 text-center sm:min-w-48 font-semibold">
          {formatDays({ from, to })}
        </span>
        <IconButton
          icon={mdiChevronRight}
          label={t('timesheets.later')}
          aria-disabled={to >= today}
          className="aria-disabled:pointer-events-none aria-disabled:text-border"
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
