import {
  pairShifts,
  workedShifts,
  type ClockEvent,
  type Correction,
  type DaySpan,
  type WorkedShift,
} from '@toeboard/domain';
import { clockEventFeed } from '../clock/feed';
import { statement, type Db } from '../database/statements';
import { days } from '../durations';
import type { Site } from '../reports/site';
import { correctionFeed } from './feed';

// Room for any time zone, for a correction that moves a shift, and for a shift that overlaps it.
const MARGIN_MS = days(4);

interface Person {
  id: string;
  name: string;
  email: string;
  /** They are on the project now, and can sign in. */
  onRoster: boolean;
}

export type CrewMember = Person & { shifts: WorkedShift<ClockEvent>[] };

const WITHIN = 'dated_at >= $2 and dated_at < $3';

const selectPeople = statement<Person>(`
  select u.id, u.name, u.email,
    u.active and exists (select from members where user_id = u.id and project_id = $1) as "onRoster"
  from users u where u.id = any (array(
    select user_id from members where project_id = $1
    union select user_id from clock_events where project_id = $1 and ${WITHIN}
    union select user_id from shift_corrections where project_id = $1 and ${WITHIN}))
  order by searchable(u.name), u.id`);

const OWN_EVENTS = 'select * from clock_events where user_id = person.id';

// An event pairs only with its neighbour, so one more at each end gives what all of history would.
const selectHistories = statement<{ events: ClockEvent[]; corrections: Correction[] }>(`
  select coalesce(clocked.events, '[]') as events, (
      select coalesce(json_agg((${correctionFeed.json})::json), '[]') from shift_corrections e
      where e.shift_id = any (clocked.ids || array(
        select shift_id from shift_corrections where user_id = person.id and ${WITHIN}))
    ) as corrections
  from unnest($1::uuid[]) with ordinality person (id, turn), lateral (
    select array_agg(e.id) as ids,
      json_agg((${clockEventFeed.json})::json order by e.project_id, e.position) as events
    from ((${OWN_EVENTS} and dated_at < $2 order by dated_at desc, position desc limit 1)
      union all (${OWN_EVENTS} and ${WITHIN})
      union all (${OWN_EVENTS} and dated_at >= $3 order by dated_at, position limit 1)) e) clocked
  order by person.turn`);

const around = (fromMs: number, toMs: number) => [
  new Date(fromMs - MARGIN_MS),
  new Date(toMs + MARGIN_MS),
];

/** Each person's shifts around a time, on every project. Those elsewhere must not be shown. */
export async function readShiftsAround(
  db: Db,
  { timeZone, nowMs }: Pick<Site, 'timeZone' | 'nowMs'>,
  userIds: string[],
  fromMs: number,
  toMs = fromMs,
) {
  const histories = await selectHistories(db, userIds, ...around(fromMs, toMs));
  return histories.map(({ events, corrections }) =>
    workedShifts(pairShifts(events), corrections, () => timeZone, nowMs),
  );
}

/** The roster and anyone else who worked on these days, by name, with their shifts on this project. */
export async function readWorkedShifts(db: Db, site: Site, span: DaySpan): Promise<CrewMember[]> {
  const [fromMs, toMs] = [Date.parse(span.from), Date.parse(span.to) + days(1)];
  const people = await selectPeople(db, site.id, ...around(fromMs, toMs));
  const userIds = people.map(({ id }) => id);
  const everywhere = await readShiftsAround(db, site, userIds, fromMs, toMs);
  const belongs = ({ projectId, date }: WorkedShift) =>
    projectId === site.id && date >= span.from && date <= span.to;
  return people
    .map((person, index) => ({ ...person, shifts: everywhere[index]?.filter(belongs) ?? [] }))
    .filter(({ onRoster, shifts }) => onRoster || shifts.length > 0);
}

const firstSince = (table: string) =>
  `(select min(dated_at) from ${table} where project_id = $1 and dated_at >= $2)`;

const selectNextWork = statement<{ at: Date | null }>(
  `select least(${firstSince('clock_events')}, ${firstSince('shift_corrections')}) as at`,
);

/** No shift from this day on begins before the time that this gives. Null when there is none. */
export async function firstChanceOfWork(db: Db, site: Site, day: string) {
  const [next] = await selectNextWork(db, site.id, new Date(Date.parse(day) - MARGIN_MS));
  return next?.at ? next.at.getTime() - MARGIN_MS : null;
}
