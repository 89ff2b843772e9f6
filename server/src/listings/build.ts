import {
  chosenIn,
  dayInZone,
  excerptOf,
  failedFields,
  fieldsOf,
  gistOf,
  type DefectWrite,
  type Field,
  type RecordWrite,
} from '@toeboard/domain';
import { bulk, lookup, type Db } from '../database/statements';
import { nameSql } from '../people/sql';
import type { TemplateFinder, TemplateOf } from '../templates/cache';
import type { ListingType } from './sql';
import { kindNames, toVector } from './words';

/** A listing's own columns come along under their names. */
interface Source<Content> {
  org_id: string;
  at: Date;
  content: Content;
  /** What a search should find that the content does not hold. */
  names: string;
}

const sources = <Row extends object>(table: string, columns: string) =>
  lookup<{ id: string }, Row>(
    'id uuid',
    `select e.id, e.org_id, e.project_id, e.reference, e.status, e.author_id, e.asset_id,
       e.taken_in, e.content::json, ${columns},
       concat_ws(' ', e.reference, ${nameSql('e.author_id')},
         (select tag || ' ' || name from assets where id = e.asset_id)) as names
     from ${table} e where e.id = wanted.id`,
  );

const selectRecords = sources<Source<RecordWrite>>(
  'records',
  'e.kind, e.template_id, to_json(e.date) as date, e.submitted_at as at',
);

type DefectSource = Source<DefectWrite> & { time_zone: string; assignee_name: string | null };

const selectDefects = sources<DefectSource>(
  'defects',
  `e.severity, e.assignee_id, ${nameSql('e.assignee_id')} as assignee_name,
   to_json(e.due_date) as due_date,
   (select time_zone from projects where id = e.project_id),
   (select acted_at from writes where owner_id = e.id and type = 'defect') as at`,
);

const CHANGEABLE =
  'status date at asset_id taken_in title excerpt words failed_items failed_keys score assignee_id due_date';

const upsertListings = bulk(
  'listings',
  `insert into listings select * from given on conflict (id, type) do update
   set ${CHANGEABLE.split(' ')
     .map((name) => `${name} = excluded.${name}`)
     .join()}`,
);

const isWorded = ({ type }: Field) => type === 'text' || type === 'choice';

function recordListing(
  { content, names, ...columns }: Source<RecordWrite>,
  templateOf: TemplateOf,
) {
  const { kind, answers, attendees, lines } = content;
  const template = templateOf(columns.org_id, content);
  const { title, excerpt, failedItems, score } = gistOf(content, template);
  const fields = fieldsOf(kind, template) ?? [];
  const failed_keys = failedFields(fields, answers).map(({ key }) => key);
  const words = toVector([
    names,
    ...kindNames(kind),
    title,
    ...(attendees ?? []).flatMap(({ name, company }) => [name, company]),
    ...(lines ?? []).flatMap(({ label, operatives }) => [label, operatives]),
    ...fields.filter(isWorded).flatMap(({ key }) => chosenIn(answers[key])),
    ...Object.values(content.remarks ?? {}).map(({ note }) => note),
  ]);
  return {
    ...columns,
    type: 'record',
    title,
    excerpt,
    failed_items: failedItems,
    failed_keys,
    score,
    words,
  };
}

const defectListing = ({ content, names, time_zone, assignee_name, ...columns }: DefectSource) => ({
  ...columns,
  type: 'defect',
  kind: 'defect',
  date: dayInZone(columns.at, time_zone),
  title: content.title,
  excerpt: excerptOf([content.locationNote]),
  source_record_id: content.sourceRecordId,
  words: toVector([names, assignee_name, content.title, content.locationNote, content.description]),
});

async function build(db: Db, type: ListingType, keys: { id: string }[], templates: TemplateFinder) {
  if (type === 'defect') return (await selectDefects(db, keys)).map(defectListing);
  const records = await selectRecords(db, keys);
  const templateOf = await templates(
    db,
    records.map(({ content }) => content),
  );
  return records.map((record) => recordListing(record, templateOf));
}

const BATCH = 200;

/** Lists these records or defects as they are now. */
export async function relist(db: Db, type: ListingType, ids: string[], templates: TemplateFinder) {
  for (let start = 0; start < ids.length; start += BATCH) {
    const keys = ids.slice(start, start + BATCH).map((id) => ({ id }));
    await upsertListings(db, await build(db, type, keys, templates));
  }
}
