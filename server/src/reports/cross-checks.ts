import { assetTypeKey, dayInZone, daysIn, shiftDay, type DaySpan } from '@toeboard/domain';
import { findingsOn, type CheckedRecord, type RegisteredPlant } from '@toeboard/domain/admin';
import { statement, type Db } from '../database/statements';
import { readWorkedShifts } from '../timesheets/read';
import type { Site } from './site';

const selectRecords = statement<CheckedRecord>(`
  select l.id, l.reference, l.title, l.kind, l.status, to_json(l.date) as date,
    l.author_id as "authorId", r.content -> 'lines' as lines, r.content -> 'attendees' as attendees,
    exists (select from template_versions
      where id = r.template_id and version = r.template_version and induction) as induction
  from listings l, lateral (
    select content::json, template_id, template_version from records where id = l.id offset 0) r
  where l.project_id = $1 and l.kind in ('daywork', 'briefing') and l.date between $2 and $3
  order by l.reference`);

const selectPlant = statement<Omit<RegisteredPlant, 'checkable'> & { type: string }>(`
  select a.id, a.tag, a.name, a.type,
    to_json(array (select id from asset_aliases where asset_id = a.id)) as aliases, (
      select coalesce(json_agg(json_build_object('date', date, 'submittedAt', iso_instant(c.at))), '[]')
      from (select * from listings where asset_id = a.id and date between $2 and $3 offset 0) own
      join asset_checks c on c.record_id = own.id and c.asset_id = a.id) as checks
  from assets a
  where a.org_id = $4 and (
    a.id = any (array (select asset_id from asset_ids where id = any ($5)))
    or a.tag = any ($6) and a.project_id = $1)
  order by a.tag`);

const selectCheckedTypes = statement<{ asset_type: string }>(
  `select asset_type from template_versions where org_id = $1 and kind = 'assetCheck' and published`,
);

const selectFirstClocking = statement<{ dated_at: Date }>(
  'select dated_at from clock_events where project_id = $1 order by dated_at limit 1',
);

/** The findings, newest day first, and the shifts behind them. The listings must be up to date. */
export async function crossCheck(db: Db, site: Site, span: DaySpan) {
  // A night shift reaches into the days on either side.
  const wider = { from: shiftDay(span.from, -1), to: shiftDay(span.to, 1) };
  const within = [site.id, wider.from, wider.to];
  const [crew, records, types, [first]] = await Promise.all([
    readWorkedShifts(db, site, wider),
    selectRecords(db, ...within),
    selectCheckedTypes(db, site.orgId),
    selectFirstClocking(db, site.id),
  ]);
  const charged = records
    .flatMap(({ lines }) => lines ?? [])
    .filter(({ type }) => type === 'plant');
  const assets = await selectPlant(
    db,
    ...within,
    site.orgId,
    charged.flatMap(({ assetId }) => assetId ?? []),
    charged.map(({ label }) => label),
  );
  const checkable = new Set(types.map(({ asset_type }) => assetTypeKey(asset_type)));
  const plant = assets.map((each) => ({
    ...each,
    checkable: checkable.has(assetTypeKey(each.type)),
  }));
  const clockingSince = first ? dayInZone(first.dated_at, site.timeZone) : null;
  const siteDays = { ...site, clockingSince, crew, records, plant };
  const findings = daysIn(span)
    .reverse()
    .flatMap((day) => findingsOn(siteDays, day));
  return { findings, crew };
}
