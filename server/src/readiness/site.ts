import {
  duenessOf,
  lastDayDone,
  moduleOfKind,
  mostPressingFirst,
  needsCheck,
  readinessOf,
  searchable,
  type Asset,
  type DueState,
} from '@toeboard/domain';
import type { JudgedAsset, PlantQuery, ScheduledWork, SiteReadiness } from '@toeboard/domain/admin';
import { assetFeed } from '../assets/sql';
import { statement, type Db } from '../database/statements';
import type { Site } from '../reports/site';
import { selectSchedules } from './schedules';

const ASSETS_PER_READ = 1_000;
// No record counts for a day after it was submitted, so the one that matters is among the newest.
const RECORDS_WEIGHED = 200;

const selectAssets = statement<{ asset: Asset }>(`
  select ${assetFeed.json} as asset from (
    select * from assets where org_id = $1 and project_id = $2 and tag > $3 and ($4 or retired_at is null)
    order by tag limit ${ASSETS_PER_READ}) e
  order by tag`);

const selectScheduled = statement<
  Omit<ScheduledWork, 'dueness'> & { validDays: number; records: { date: string; at: string }[] }
>(`
  select t.id as "templateId", t.kind, t.title, s.valid_days as "validDays", to_json(array (
      select json_build_object('date', date, 'at', iso_instant(submitted_at)) from records
      where project_id = s.project_id and template_id = t.id
      order by submitted_at desc limit ${RECORDS_WEIGHED})) as records
  from schedules s join template_versions t on t.id = s.template_id and t.published
  where s.org_id = $1 and s.project_id = $2 order by t.title`);

/** The most pressing first, and then by tag. */
export async function readPlant(db: Db, site: Site, { retiredToo = false } = {}) {
  if (!site.modules.includes('assets')) return [];
  const outlook = { ...site, schedules: await selectSchedules(db, site.orgId) };
  const plant: JudgedAsset[] = [];
  for (let more = true; more;) {
    const rows = await selectAssets(db, site.orgId, site.id, plant.at(-1)?.tag ?? '', retiredToo);
    for (const { asset } of rows) plant.push({ ...asset, readiness: readinessOf(asset, outlook) });
    more = rows.length === ASSETS_PER_READ;
  }
  return plant.sort((a, b) => mostPressingFirst(a.readiness, b.readiness));
}

/** Whatever fell due first comes first. */
export async function readScheduledWork(db: Db, site: Site): Promise<ScheduledWork[]> {
  return (await selectScheduled(db, site.orgId, site.id))
    .filter(({ kind }) => site.modules.includes(moduleOfKind[kind]))
    .map(({ records, validDays, ...work }) => ({
      ...work,
      dueness: duenessOf(lastDayDone(records, site.timeZone), validDays, site.today),
    }))
    .sort((a, b) => a.dueness.dueOn.localeCompare(b.dueness.dueOn));
}

export function filterPlant(plant: JudgedAsset[], { search = '', status }: PlantQuery) {
  const words = searchable(search).split(/\s+/).filter(Boolean);
  return plant.filter(
    ({ tag, name, type, readiness }) =>
      (!status || readiness.status === status) &&
      words.every((word) => searchable(`${tag} ${name} ${type}`).includes(word)),
  );
}

export async function readReadiness(db: Db, site: Site): Promise<Omit<SiteReadiness, 'matching'>> {
  const [plant, inspections] = await Promise.all([
    readPlant(db, site),
    readScheduledWork(db, site),
  ]);
  const judged = plant.map(({ readiness }) => readiness);
  const owed = [...judged.filter(needsCheck), ...inspections];
  const countOwed = (state: DueState) =>
    owed.filter(({ dueness }) => dueness?.state === state).length;
  const counts = {
    doNotUse: judged.filter(({ status }) => status === 'doNotUse').length,
    overdue: countOwed('overdue'),
    due: countOwed('due'),
    ready: judged.filter(({ status }) => status === 'ready').length,
  };
  return { today: site.today, counts, inspections, plant };
}
