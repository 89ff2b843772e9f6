import type { AuditTopic } from '@toeboard/domain/admin';
import { nameSql } from '../people/sql';

const subject = (type: string, name: string, from: string, reference = 'null') => `(
  select json_build_object('type', ${type}, 'id', s.id, 'name', ${name}, 'reference', ${reference})
  from ${from})`;

const named = (type: string, table: string, name = 's.name') =>
  subject(`'${type}'`, name, `${table} s where s.id = e.subject_id`);

const listed = (type: string, kind: string, id: string) =>
  subject(
    kind,
    `coalesce((select title from listings where id = s.id and type = '${type}'), '')`,
    `${type}s s where s.id = ${id}`,
    's.reference',
  );

const record = (id = 'e.subject_id') => listed('record', 's.kind', id);
const defect = (id = 'e.subject_id') => listed('defect', `'defect'`, id);

const ofEntry = (column: string, table: string) =>
  `(select ${column} from ${table} where project_id = e.journal_id and position = e.position)`;

const PERSON = named('person', 'users');
const ASSET = named('asset', 'assets', `s.name || ' (' || s.tag || ')'`);

const SETTING = `(
  select e.subject_id as id, * from schedule_settings
  where org_id = e.journal_id and position = e.position) s`;

const SCHEDULED = `coalesce(s.asset_type,
  (select title from template_versions where id = s.template_id order by version desc limit 1)
    || ' (' || (select name from projects where id = s.project_id) || ')')`;

const SUBJECTS: Record<AuditTopic, string> = {
  organisation: named('organisation', 'organisations'),
  person: PERSON,
  member: PERSON,
  handover: PERSON,
  shift: PERSON,
  project: named('project', 'projects'),
  template: subject(
    `'template'`,
    's.title',
    'template_versions s where s.id = e.subject_id order by s.version desc limit 1',
  ),
  asset: ASSET,
  siteAsset: ASSET,
  serviceReturn: ASSET,
  schedule: subject(`'schedule'`, SCHEDULED, SETTING),
  document: named('document', 'documents'),
  apiKey: named('apiKey', 'api_keys'),
  record: record(),
  review: record(),
  defect: defect(),
  defectEvent: defect(),
  clockEvent: named('clock', 'clock_events', `''`),
  media: `(
    select coalesce(${record('m.record_id')}, ${defect('m.defect_id')})
    from media m where m.id = e.subject_id)`,
};

const DETAILS: Partial<typeof SUBJECTS> = {
  review: ofEntry('decision', 'reviews'),
  defectEvent: ofEntry('action', 'defect_events'),
  clockEvent: ofEntry('type', 'clock_events'),
  media: ofEntry('kind', 'media'),
};

function byTopic(cases: Partial<typeof SUBJECTS>) {
  const whens = Object.entries(cases).map(([topic, value]) => `when '${topic}' then ${value}`);
  return `case split_part(e.action, '.', 1) ${whens.join(' ')} end`;
}

/** SQL for an `AuditEntry`, from `journal_entries e`, which holds only ids. */
export const ENTRY_JSON = `json_build_object(
  'projectId', nullif(e.journal_id, e.org_id), 'position', e.position, 'hash', e.hash,
  'at', iso_instant(e.at), 'action', e.action, 'detail', ${byTopic(DETAILS)},
  'actorId', e.actor_id, 'actorName', ${nameSql('e.actor_id')}, 'subject', ${byTopic(SUBJECTS)})`;
