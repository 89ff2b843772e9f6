import { mdiAlert, mdiPencil } from '@mdi/js';
import { daysIn, hasException, totalMinutes, type DaySpan } from '@toeboard/domain';
import type { TimesheetPerson, TimesheetShift } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { formatDayAs, formatMinutesBriefly } from '../lib/format';
import type { ListLink } from '../reports/list-links';
import { Avatar } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { Cell, Row, Subject, Table } from '../ui/table';
import { tones } from '../ui/tones';

const marks = {
  uncounted: { icon: mdiAlert, tone: 'destructive' },
  exception: { icon: mdiAlert, tone: 'warning' },
  corrected: { icon: mdiPencil, tone: 'primary' },
} as const;

function markOf(shifts: TimesheetShift[]): keyof typeof marks | null {
  if (shifts.some(({ state }) => state === 'unknown')) return 'uncounted';
  if (shifts.some(hasException)) return 'exception';
  return shifts.some(({ corrections }) => corrections.length > 0) ? 'corrected' : null;
}

function DayHours({ shifts }: { shifts: TimesheetShift[] }) {
  const { t } = useTranslation();
  if (shifts.length === 0) return <span className="text-muted-foreground">–</span>;
  const [mark, minutes] = [markOf(shifts), totalMinutes(shifts)];
  const running = minutes === 0 && shifts.some(({ state }) => state === 'running');
  const gap =
    minutes === 0 &&
    shifts.flatMap(({ notes }) => notes).find((note) => note === 'noOut' || note === 'noIn');
  return (
    <span
      className={cn(
        'inline-flex items-center gap-1 whitespace-nowrap',
        running && 'font-medium text-success',
        mark && [
          '-mr-[7px] rounded-md border px-1.5 py-0.5 font-semibold',
          tones[marks[mark].tone],
        ],
      )}
    >
      {mark && <Icon icon={marks[mark].icon} className="size-3.5" />}
      {gap
        ? t(`terms.shiftNote.${gap}`)
        : running
          ? t('terms.shiftState.running')
          : formatMinutesBriefly(minutes)}
      {mark && <span className="sr-only">{t(`timesheets.mark.${mark}`)}</span>}
    </span>
  );
}

const FIGURE = 'text-right tabular-nums';

interface WeekGridProps {
  week: DaySpan;
  people: TimesheetPerson[];
  list: ListLink;
}

export function WeekGrid({ week, people, list }: WeekGridProps) {
  const { t } = useTranslation();
  const days = daysIn(week);
  const everyone = people.flatMap(({ shifts }) => shifts);
  const on = (day: string, shifts: TimesheetShift[]) => shifts.filter(({ date }) => date === day);
  const totalOf = (shifts: TimesheetShift[]) =>
    shifts.some(({ state }) => state === 'counted')
      ? formatMinutesBriefly(totalMinutes(shifts))
      : '–';
  const figureColumns = [...days.map((day) => formatDayAs('weekday', day)), t('timesheets.total')];
  return (
    <Table
      label={t('timesheets.byPerson')}
      columns={[
        t('timesheets.person'),
        ...figureColumns.map((title) => (
          <span key={title} className="block min-w-14 text-right">
            {title}
          </span>
        )),
      ]}
    >
      {people.map(({ id, name, shifts }) => (
        <Row key={id}>
          <Cell>
            <Subject
              picture={<Avatar name={name} />}
              title={name}
              to={list('timesheets', { week: week.from, userId: id })}
            />
          </Cell>
          {days.map((day) => (
            <Cell key={day} className={FIGURE}>
              <DayHours shifts={on(day, shifts)} />
            </Cell>
          ))}
          <Cell className={cn(FIGURE, 'font-bold text-primary')}>{totalOf(shifts)}</Cell>
        </Row>
      ))}
      <Row className="bg-primary-tint font-semibold text-primary">
        <Cell>{t('timesheets.everyone')}</Cell>
        {days.map((day) => (
          <Cell key={day} className={FIGURE}>
            {totalOf(on(day, everyone))}
          </Cell>
        ))}
        <Cell className={cn(FIGURE, 'font-bold')}>{totalOf(everyone)}</Cell>
      </Row>
    </Table>
  );
}
