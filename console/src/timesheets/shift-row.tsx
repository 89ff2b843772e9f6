import { mdiAlert, mdiPencil, mdiSunClockOutline } from '@mdi/js';
import {
  dayInZone,
  isClockWrong,
  isException,
  isSelfCorrection,
  joinDetails,
  type Correction,
} from '@toeboard/domain';
import type { TimesheetPerson, TimesheetShift, VisibleProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { formatDay, formatDayAs, formatInstant, formatMinutes, formatTime } from '../lib/format';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { Pill, Pills } from '../ui/pill';
import { ActionsCell, Cell, Detail, Row, Subject } from '../ui/table';
import { CorrectionDialog } from './correction-dialog';

interface EndProps {
  shift: TimesheetShift;
  end: 'in' | 'out';
  timeZone: string;
}

/** The time that counts, and under it whatever was odd about the event. */
function End({ shift, end, timeZone }: EndProps) {
  const { t } = useTranslation();
  const [at, clocked] =
    end === 'in' ? [shift.inAt, shift.clockedIn] : [shift.outAt, shift.clockedOut];
  const { outsideFence, distanceM, mocked, clockErrorMs = null } = clocked?.detail ?? {};
  const errorMs = clockErrorMs ?? 0;
  const details = [
    at && dayInZone(at, timeZone) !== shift.date && formatDay(dayInZone(at, timeZone)),
    at && !clocked && t('timesheets.end.notClocked'),
    clocked &&
      clocked.at !== at &&
      t('timesheets.end.clocked', { time: formatTime(clocked.at, timeZone) }),
    clocked && !clocked.detail && t('timesheets.end.elsewhere'),
    outsideFence && t('timesheets.end.away', { metres: Math.round(distanceM ?? 0) }),
    distanceM === null && t('terms.shiftNote.noLocation'),
    mocked && t('terms.shiftNote.mockLocation'),
    isClockWrong(errorMs) &&
      t(`timesheets.end.${errorMs > 0 ? 'fast' : 'slow'}`, {
        error: formatMinutes(Math.round(Math.abs(errorMs) / 60_000)),
      }),
  ].filter((detail) => typeof detail === 'string');
  return (
    <Cell className="whitespace-nowrap tabular-nums">
      {at ? formatTime(at, timeZone) : '–'}
      {details.map((detail) => (
        <Detail key={detail}>{detail}</Detail>
      ))}
    </Cell>
  );
}

function Corrections({ corrections, timeZone }: { corrections: Correction[]; timeZone: string }) {
  const { t } = useTranslation();
  const superseded = ({ times }: Correction) =>
    t('timesheets.superseded', {
      what: times
        ? `${formatTime(times.inAt, timeZone)} – ${formatTime(times.outAt, timeZone)}`
        : t('terms.shiftState.struckOut'),
    });
  return corrections.toReversed().map((correction, index) => (
    <p
      key={correction.id}
      className={cn(
        'mt-1.5 whitespace-pre-wrap [overflow-wrap:anywhere]',
        index > 0 && 'border-l-2 pl-2 text-detail text-muted-foreground',
      )}
    >
      {joinDetails(index > 0 && superseded(correction), correction.reason)}
      <Detail>
        {joinDetails(correction.authorName, formatInstant(correction.madeAt, timeZone))}
      </Detail>
    </p>
  ));
}

interface ShiftRowProps {
  project: VisibleProject;
  person: TimesheetPerson;
  shift: TimesheetShift;
  mayCorrect: boolean;
}

export function ShiftRow({ project, person, shift, mayCorrect }: ShiftRowProps) {
  const { t } = useTranslation();
  const { timeZone } = project;
  const { state, notes, corrections } = shift;
  const [day, latest] = [formatDayAs('medium', shift.date), corrections.at(-1)];
  const exceptionTone = state === 'unknown' ? 'destructive' : 'warning';
  return (
    <Row>
      <Cell className="xl:min-w-56">
        <Subject picture={<Avatar name={person.name} />} title={person.name} detail={day} />
      </Cell>
      <End shift={shift} end="in" timeZone={timeZone} />
      <End shift={shift} end="out" timeZone={timeZone} />
      <Cell
        className={cn(
          'whitespace-nowrap font-semibold tabular-nums',
          state === 'running'
            ? 'text-success'
            : state === 'counted'
              ? 'text-primary'
              : 'text-muted-foreground',
        )}
      >
        {state === 'counted' ? formatMinutes(shift.minutes) : t(`terms.shiftState.${state}`)}
      </Cell>
      <Cell className="w-1/3 min-w-52">
        <Pills>
          {notes.map((note) => (
            <Pill
              key={note}
              icon={isException(note) ? mdiAlert : mdiSunClockOutline}
              tone={isException(note) ? exceptionTone : 'neutral'}
            >
              {t(`terms.shiftNote.${note}`)}
            </Pill>
          ))}
          {latest && (
            <Pill icon={mdiPencil} tone={isSelfCorrection(latest) ? 'accent' : 'primary'}>
              {t(
                isSelfCorrection(latest) ? 'timesheets.selfCorrected' : 'timesheets.mark.corrected',
              )}
            </Pill>
          )}
        </Pills>
        <Corrections corrections={corrections} timeZone={timeZone} />
      </Cell>
      {mayCorrect && (
        <ActionsCell>
          <Button
            variant={state === 'unknown' ? 'outline' : 'ghost'}
            aria-label={t('timesheets.correctShift', { name: person.name, day })}
            onClick={() =>
              openDialog(
                <CorrectionDialog
                  project={project}
                  people={[person]}
                  shift={shift}
                  day={shift.date}
                />,
              )
            }
          >
            {t('timesheets.correct')}
          </Button>
        </ActionsCell>
      )}
    </Row>
  );
}
