import { severitySchema, startOfShift, type RecordKind } from '@toeboard/domain';
import {
  activityMondays,
  daysOfAges,
  defectAgeSchema,
  FAILURE_DAYS,
  FINDING_DAYS,
  lastDays,
  type Dashboard,
} from '@toeboard/domain/admin';
import sql, { type Sql } from 'sql-template-tag';
import { selectItems } from '../database/lists';
import type { Db } from '../database/statements';
import type { CrewMember } from '../timesheets/read';
import { backlogs, countListings } from './counts';
import { crossCheck } from './cross-checks';
import { questionSql } from './questions';
import type { Site } from './site';

const QUESTIONS_SHOWN = 5;

async function countEach<Cell>(db: Db, site: Site, cells: Cell[], where: (cell: Cell) => Sql) {
  const counts = await countListings(db, site, cells.map(where));
  return cells.map((cell, index) => ({ ...cell, count: counts[index] ?? 0 }));
}

async function readDefects(db: Db, site: Site): Promise<Dashboard['defects']> {
  if (!site.modules.includes('defects')) return null;
  const days = daysOfAges(site.today);
  const cells = severitySchema.options.flatMap((severity) =>
    defectAgeSchema.options.map((age) => ({ severity, age })),
  );
  const [open, [overdue = 0]] = await Promise.all([
    countEach(db, site, cells, ({ severity, age }) => backlogs.open(severity, days[age])),
    countListings(db, site, [backlogs.overdue(site.today)]),
  ]);
  return { open, overdue };
}

function readFailingQuestions(db: Db, site: Site, kinds: RecordKind[]) {
  const { from, to } = lastDays(FAILURE_DAYS, site.today);
  return selectItems<Dashboard['failingQuestions'][number]>(
    db,
    sql`
      with recent as materialized (
        select template_id, failed_keys, kind from listings
        where project_id = ${site.id} and type = 'record' and date between ${from} and ${to}),
      worst as (
        select template_id, key, count(*) from recent, unnest(failed_keys) key
        where kind = any (${kinds})
        group by 1, 2 order by 3 desc, 1, 2 limit ${QUESTIONS_SHOWN})
      select ${questionSql(site.orgId, sql`w.template_id`, sql`w.key`)} || jsonb_build_object(
          'templateId', w.template_id, 'key', w.key, 'count', w.count,
          'outOf', asked.count) as item
      from worst w, lateral (select count(*) from recent where template_id = w.template_id) asked
      order by w.count desc, asked.count, w.template_id, w.key`,
  );
}

function readActivity(db: Db, site: Site, kinds: RecordKind[]) {
  const inWeek = (type: string, counted: string[]) => sql`(
    select count(*) filter (where kind = any (${counted})) from listings
    where project_id = ${site.id} and type = ${type} and date between monday and monday + 6)`;
  const defects = site.modules.includes('defects') ? ['defect'] : [];
  return selectItems<Dashboard['activity'][number]>(
    db,
    sql`
      select json_build_object('monday', monday,
        'records', ${inWeek('record', kinds)}, 'defects', ${inWeek('defect', defects)}) as item
      from unnest(${activityMondays(site.today)}::date[]) monday order by monday`,
  );
}

const whoIsOnSite = (crew: CrewMember[]) =>
  crew.flatMap(({ id, name, shifts }) => {
    const running = shifts.find(({ state }) => state === 'running');
    return running ? { id, name, since: new Date(startOfShift(running)).toISOString() } : [];
  });

/** `kinds` are those that the reader's Records list shows. The listings must be up to date. */
export async function readDashboard(db: Db, site: Site, kinds: RecordKind[]): Promise<Dashboard> {
  const reviewed = kinds.map((kind) => ({ kind }));
  const [{ findings, crew }, awaitingReview, defects, failingQuestions, activity] =
    await Promise.all([
      crossCheck(db, site, lastDays(FINDING_DAYS, site.today)),
      countEach(db, site, reviewed, ({ kind }) => backlogs.awaitingReview(kind)),
      readDefects(db, site),
      readFailingQuestions(db, site, kinds),
      readActivity(db, site, kinds),
    ]);
  return {
    today: site.today,
    onSite: site.modules.includes('clock') ? whoIsOnSite(crew) : null,
    awaitingReview,
    defects,
    failingQuestions,
    activity,
    findings: findings.length,
  };
}
