import {
  dayInZone,
  assetTypeKey,
  registerDays,
  shiftDay,
  viewRefusal,
  type Access,
  type Asset,
  type DaySpan,
} from '@toeboard/domain';
import {
  lastDays,
  REGISTER_DAYS,
  type CheckRegister,
  type RegisterEntry,
  type RegisterQuery,
} from '@toeboard/domain/admin';
import { readAsset } from '../assets/register';
import type { Caller } from '../auth/callers';
import { statement, type Db } from '../database/statements';
import { nameSql } from '../people/sql';
import { found } from '../refusal';
import { openSite, type Site } from '../reports/site';
import type { Backend } from '../services';

interface Spell {
  from: string;
  until: string | null;
}

interface Past {
  since: string;
  earlierCheck: string | null;
  stoppages: Spell[];
  retirements: Spell[];
  validities: { from: string; validDays: number | null }[];
}

const selectPast = statement<Past>(`
  select iso_instant(least(
      a.placed_at,
      (select min(at) from asset_checks where asset_id = a.id),
      (select min(at) from journal_entries where subject_id = a.id and changes_set_up(action)))) as since,
    (select iso_instant(max(at)) from asset_checks where asset_id = a.id and at < $2) as "earlierCheck",
    to_json(array (
      select json_build_object('from', iso_instant(f.at), 'until', (
        select iso_instant(min(at)) from clearances
        where asset_id = a.id and record_id = f.record_id and field_key = f.field_key))
      from check_failures f where f.asset_id = a.id and f.critical)) as stoppages,
    to_json(array (
      select json_build_object('from', iso_instant(at), 'until', iso_instant(until)) from (
        select action, at, lead(at) over (partition by journal_id order by position) as until
        from journal_entries where subject_id = a.id and changes_set_up(action)
          and action in ('asset.retired', 'asset.restored')) turns
      where action = 'asset.retired')) as retirements,
    to_json(array (
      select json_build_object('from', iso_instant(set_at), 'validDays', valid_days)
      from schedule_settings where org_id = a.org_id and asset_type = $3
      order by position)) as validities
  from assets a where a.id = $1`);

const selectEntries = statement<{ entry: RegisterEntry }>(`
  select c.at, json_build_object(
      'type', 'check', 'id', r.id, 'projectId', r.project_id, 'at', iso_instant(c.at),
      'byName', ${nameSql('r.author_id')}, 'reference', r.reference,
      'title', (
        select title from template_versions where id = r.template_id and version = r.template_version),
      'failed', array (
        select json_build_object('fieldKey', field_key, 'label', label, 'critical', critical)
        from check_failures where asset_id = $1 and record_id = r.id
        order by critical desc, field_key)) as entry
  from asset_checks c, lateral (select * from records where id = c.record_id offset 0) r
  where c.asset_id = $1 and c.at >= $2 and c.at < $3
  union all
  select w.acted_at, json_build_object(
      'type', 'return', 'id', s.id, 'projectId', s.project_id, 'at', iso_instant(w.acted_at),
      'byName', ${nameSql('w.author_id')}, 'note', w.body::json -> 'note',
      'cleared', array (
        select distinct label from clearances join check_failures using (asset_id, record_id, field_key)
        where return_id = s.id order by label))
  from service_returns s, lateral (
    select * from writes where project_id = s.project_id and position = s.position offset 0) w
  where s.asset_id = $1 and w.acted_at >= $2 and w.acted_at < $3
  order by at desc`);

function registerSpan(query: RegisterQuery, today: string): DaySpan {
  const to = query.to && query.to < today ? query.to : today;
  const earliest = lastDays(REGISTER_DAYS.most, to).from;
  const { from = lastDays(REGISTER_DAYS.usual, to).from } = query;
  return { from: from < earliest ? earliest : from > to ? to : from, to };
}

/** An asset's checks and returns to service on any project, and the cover of each day since it came. */
export async function readRegister(db: Db, site: Site, asset: Asset, span: DaySpan) {
  const dayOf = (instant: string) => dayInZone(instant, site.timeZone);
  const daysOf = ({ from, until }: Spell) => ({ from: dayOf(from), until: until && dayOf(until) });
  // Wide enough for any time zone. The days are then told apart on the site's clock.
  const [after, before] = [new Date(shiftDay(span.from, -1)), new Date(shiftDay(span.to, 2))];
  const [pasts, rows] = await Promise.all([
    selectPast(db, asset.id, after, assetTypeKey(asset.type)),
    selectEntries(db, asset.id, after, before),
  ]);
  const { since, earlierCheck, stoppages, retirements, validities } = found(pasts[0]);
  const entries = rows.map(({ entry }) => entry);
  const checkTimes = entries.flatMap(({ type, at }) => (type === 'check' ? at : []));
  const from = dayOf(since) > span.from ? dayOf(since) : span.from;
  const past = {
    checkDays: checkTimes.concat(earlierCheck ?? []).map(dayOf),
    stoppages: stoppages.map(daysOf),
    retirements: retirements.map(daysOf),
    validities: validities.map((validity) => ({ ...validity, from: dayOf(validity.from) })),
  };
  return {
    days: registerDays(past, { ...span, from }, site.today),
    entries: entries.filter(({ at }) => dayOf(at) >= span.from && dayOf(at) <= span.to),
  };
}

export const plantRefusal = (access: Access | null) => viewRefusal(access, 'assetCheck');

/** For those who may see the project that has the asset now. */
export async function openRegister(
  backend: Backend,
  caller: Caller,
  id: string,
  query: RegisterQuery,
): Promise<CheckRegister> {
  const asset = await readAsset(backend, caller.user.orgId, id);
  const site = await openSite(backend, caller, asset.projectId, plantRefusal);
  const span = registerSpan(query, site.today);
  return {
    asset,
    today: site.today,
    ...span,
    ...(await readRegister(backend.pool, site, asset, span)),
  };
}
