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
import type { TemplateFinder, TemplateOf } from '../templates/cache';
import { hashSql, namesSql, type ListingType } from './sql';
import { kindNames, toVector } from './words';

/** A listing's own columns come along under their names. */
interface Source<Content> {
  org_id: string;
  reference: number;
  at: string;
  content: Content;
  /** What a search should find that the content does not hold. */
  names: string;
}

const sources = <Row extends object>(table: string, columns: string, assigneeId?: string) =>
  lookup<{ id: string }, Row>(
    'id uuid',
    `select e.id, e.org_id, e.project_id, e.reference, e.status, e.author_id, e.asset_id,
       e.taken_in, e.content::json, ${columns}, names, ${hashSql('names')} as names_hash
     from ${table} e, lateral (select ${namesSql('e', assigneeId)} as names offset 0) named
     where e.id = wanted.id`,
  );

const selectRecords = sources<Source<RecordWrite>>(
  'records',
  'e.kind, e.template_id, to_json(e.date) as date, iso_instant(e.submitted_at) as at',
);

type DefectSource = Source<DefectWrite> & { time_zone: string };

const selectDefects = sources<DefectSource>(
  'defects',
  `e.severity, e.assignee_id, to_json(e.due_date) as due_date,
   (select time_zone from projects where id = e.project_id),
   (select iso_instant(acted_at) from writes where owner_id = e.id and type = 'defect') as at`,
  'e.assignee_id',
);

const CHANGEABLE = `status date at asset_id taken_in title excerpt words names_hash failed_items
  failed_keys score assignee_id due_date`.split(/\s+/);

const upsertListings = bulk(
  'listings',
  `insert into listings select * from given on conflict (id, type) do update
   set ${CHANGEABLE.map((name) => `${name} = excluded.${name}`).join()}`,
);

const isWorded = ({ type }: Field) => type === 'text' || type === 'choice';

function recordListing(source: Source<RecordWrite>, templateOf: TemplateOf) {
  const { content, names } = source;
  const { kind, answers, attendees, lines } = content;
  const template = templateOf(source.org_id, content);
  const { title, excerpt, failedItems, score } = gistOf(content, template);
  const fields = fieldsOf(kind, template) ?? [];
  const failed_keys = failedFields(fields, answers).map(({ key }) => key);
  const words = toVector([
    source.reference,
    names,
    ...kindNames(kind),
    title,
    ...(attendees ?? []).flatMap(({ name, company }) => [name, company]),
    ...(lines ?? []).flatMap(({ label, operatives }) => [label, operatives]),
    ...fields.filter(isWorded).flatMap(({ key }) => chosenIn(answers[key])),
    ...Object.values(content.remarks ?? {}).map(({ note }) => note),
  ]);
  // Copying each row would be slow.
  return Object.assign<object, object>(source, {
    content: undefined,
    type: 'record',
    title,
    excerpt,
    failed_items: failedItems,
    failed_keys,
    score,
    words,
  });
}

const defectListing = ({ content, names, time_zone, ...columns }: DefectSource) => ({
  ...columns,
  type: 'defect',
  kind: 'defect',
  date: dayInZone(columns.at, time_zone),
  title: content.title,
  excerpt: excerptOf([content.locationNote]),
  source_record_id: content.sourceRecordId,
  words: toVector([
    columns.reference,
    names,
    content.title,
    content.locationNote,
    content.description,
  ]),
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
