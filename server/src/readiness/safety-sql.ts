import { isSerious, limits, severitySchema } from '@toeboard/domain';
import { NEEDS_FIXING } from '../listings/sql';
import { nameSql } from '../people/sql';

// All of this sees a row of `assets` as `e`.

const CLEARANCES_SENT = 50;

const actSql = (at: string, userId: string) =>
  `'at', iso_instant(${at}), 'byName', ${nameSql(userId)}`;

const listSql = (fields: string, rows: string, most: number = limits.listItems) =>
  `to_json(array (select json_build_object(${fields}) ${rows} limit ${most}))`;

const checkSql = (at: string) =>
  `'recordId', r.id, 'templateId', r.template_id, ${actSql(at, 'r.author_id')}`;

const recordOf = (row: string) =>
  `lateral (select id, template_id, author_id from records where id = ${row}.record_id offset 0) r`;

const STANDING_FAILURES = `
  from check_failures f
  where f.asset_id = e.id
    and not exists (
      select from clearances
      where asset_id = e.id and record_id = f.record_id and field_key = f.field_key offset 0)
    and (f.critical or not exists (
      select from asset_checks where asset_id = e.id and template_id = f.template_id
        and at > coalesce(
          (select at from asset_checks where record_id = f.record_id and asset_id = e.id), f.at)))`;

const STOPPING_DEFECTS = `
  from defects d, lateral (
    select acted_at from writes where owner_id = d.id and type = 'defect' limit 1) w
  where d.asset_id = e.id and ${NEEDS_FIXING}
    and d.severity = any ('{${severitySchema.options.filter(isSerious).join()}}')`;

/** The domain's `Safety`. Critical failures come first, so that a list cut short still has one. */
export const SAFETY_JSON = `json_build_object(
  'lastCheck', (
    select json_build_object(${checkSql('c.at')})
    from (select * from asset_checks where asset_id = e.id order by at desc, record_id limit 1) c,
      ${recordOf('c')}),
  'failures', ${listSql(
    `${checkSql('f.at')}, 'fieldKey', f.field_key, 'label', f.label, 'critical', f.critical`,
    `from (select * ${STANDING_FAILURES} offset 0) f, ${recordOf('f')}
     order by f.critical desc, f.at, f.record_id, f.field_key`,
  )},
  'cleared', ${listSql(
    `'recordId', record_id, 'fieldKey', field_key`,
    'from clearances where asset_id = e.id order by at desc, record_id, field_key',
    CLEARANCES_SENT,
  )},
  'defects', ${listSql(
    `'id', d.id, 'projectId', d.project_id, 'title', d.content::json -> 'title',
     'severity', d.severity, ${actSql('w.acted_at', 'd.author_id')}`,
    `${STOPPING_DEFECTS} order by w.acted_at, d.id`,
  )},
  'lastReturn', (
    select json_build_object(
      'id', s.id, 'note', w.body::json -> 'note', ${actSql('w.acted_at', 'w.author_id')})
    from service_returns s, lateral (
      select * from writes where project_id = s.project_id and position = s.position offset 0) w
    where s.asset_id = e.id order by w.acted_at desc, s.id limit 1))`;

export const SAFETY_BYTES = `600 + 400 * (
  (select count(*) ${STANDING_FAILURES}) + (select count(*) ${STOPPING_DEFECTS}))::integer`;
