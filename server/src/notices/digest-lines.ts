import {
  defectStatusSchema,
  hasException,
  mayView,
  needsFixing,
  reviewRefusal,
  seesCrewClockEvents,
  shiftDay,
  visibleRecordKinds,
} from '@toeboard/domain';
import { MOST_COUNTED, type QueryValues } from '@toeboard/domain/admin';
import sql from 'sql-template-tag';
import type { Db } from '../database/statements';
import type { Words } from '../locales/words';
import { readReadiness } from '../readiness/site';
import { backlogs, countListings } from '../reports/counts';
import { crossCheck } from '../reports/cross-checks';
import type { Link } from './letter';
import type { Reader } from './reader';

type Plural<Key> = Key extends `${infer Name}_other` ? Name : never;

/** Something that needs a supervisor, with the console's list of it. */
interface Item {
  count: number;
  line: Plural<keyof Words['plain']['mail']['digest']['line']>;
  path: string;
  query: QueryValues;
}

type Section = (db: Db, reader: Reader) => Promise<Item[]>;

const defects: Section = async (db, { site, access }) => {
  if (!mayView(access, 'defect')) return [];
  const [critical = 0, overdue = 0, resolved = 0] = await countListings(db, site, [
    backlogs.open('critical'),
    backlogs.overdue(site.today),
    backlogs.resolved(),
  ]);
  return [
    {
      count: critical,
      line: 'critical',
      path: 'defects',
      query: { severity: 'critical', status: defectStatusSchema.options.filter(needsFixing) },
    },
    {
      count: overdue,
      line: 'overdue',
      path: 'defects',
      query: { overdue: true },
    },
    {
      count: access.grants.includes('closeDefect') ? resolved : 0,
      line: 'resolved',
      path: 'defects',
      query: { status: 'resolved' },
    },
  ];
};

const readiness: Section = async (db, { site }) => {
  const { doNotUse, overdue, due } = (await readReadiness(db, site)).counts;
  const list = { path: 'readiness', query: {} };
  return [
    { ...list, count: doNotUse, line: 'doNotUse' },
    {
      ...list,
      count: overdue,
      line: 'checksOverdue',
    },
    {
      ...list,
      count: due,
      line: 'checksDue',
    },
  ];
};

const records: Section = async (db, { site, access }) => {
  const [kinds, yesterday] = [visibleRecordKinds(access), shiftDay(site.today, -1)];
  const [failed = 0, ...waiting] = await countListings(db, site, [
    sql`type = 'record' and date = ${yesterday} and failed_items > 0 and kind = any (${kinds})`,
    ...kinds.filter((kind) => !reviewRefusal(access, kind)).map(backlogs.awaitingReview),
  ]);
  return [
    {
      count: failed,
      line: 'failed',
      path: 'records',
      query: { failed: true, from: yesterday, to: yesterday },
    },
    {
      count: waiting.reduce((sum, count) => sum + count, 0),
      line: 'submitted',
      path: 'records',
      query: { status: 'submitted' },
    },
  ];
};

const hoursAndChecks: Section = async (db, { site, access }) => {
  const yesterday = shiftDay(site.today, -1);
  const { findings, crew } = await crossCheck(db, site, { from: yesterday, to: yesterday });
  const shifts = seesCrewClockEvents(access) ? crew.flatMap((person) => person.shifts) : [];
  return [
    {
      count: shifts.filter((shift) => shift.date === yesterday && hasException(shift)).length,
      line: 'exceptions',
      path: 'timesheets',
      query: { week: yesterday, exceptions: true },
    },
    {
      count: findings.length,
      line: 'crossChecks',
      path: 'checks',
      query: { to: yesterday },
    },
  ];
};

const sections = [defects, readiness, records, hoursAndChecks];

/** Most pressing first. It is empty when nothing needs this supervisor. */
export async function digestLines(db: Db, reader: Reader): Promise<Link[]> {
  const { words } = reader;
  const items = (await Promise.all(sections.map((read) => read(db, reader)))).flat();
  return items
    .filter(({ count }) => count > 0)
    .map(({ count, line, path, query }) => ({
      label: words.t(`mail.digest.line.${line}`, {
        count,
        total: words.count(count) + (count >= MOST_COUNTED ? '+' : ''),
      }),
      href: reader.consoleLink(path, { projectId: reader.site.id, ...query }),
    }));
}
