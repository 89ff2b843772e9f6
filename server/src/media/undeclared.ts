import {
  fieldsOf,
  filesUsedBy,
  limits,
  type Media,
  type RecordContent,
  type Template,
} from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import { Refusal } from '../refusal';
import type { Upload } from './attach';
import { ownerColumns, type MediaRow, type Owner } from './sql';

const selectAnswers = statement<{
  content: RecordContent;
  template: Pick<Template, 'kind' | 'fields'> | null;
}>(`
  select r.content::json, (
    select json_build_object('kind', kind, 'fields', fields) from template_versions
    where id = r.template_id and version = r.template_version) as template
  from records r where r.id = $1`);

const countFiles = statement<{ count: number }>(`
  select count(*)::integer from media
  where (record_id = $1 or defect_id = $2) and kind = $3 and not declared`);

const LISTED_FILE_BYTES = 200;

const resendIn = (table: string) =>
  statement(
    `update ${table} set position = $2, bytes = bytes + ${LISTED_FILE_BYTES} where id = $1`,
  );

/** Takes the owner's id and a journal position, so that phones pull it again with its new file. */
export const resendOwner = { record: resendIn('records'), defect: resendIn('defects') };

async function kindOf(db: Db, owner: Owner, id: string): Promise<Media['kind']> {
  const [record] = owner.type === 'record' ? await selectAnswers(db, owner.id) : [];
  if (!record) return 'photo';
  const fields = fieldsOf(record.content.kind, record.template) ?? [];
  return filesUsedBy(record.content, fields).find((file) => file.id === id)?.kind ?? 'photo';
}

function limitOf(owner: Owner, kind: Media['kind']) {
  if (kind === 'signature') return limits.attendees + limits.templateFields;
  return owner.type === 'record' ? limits.recordPhotos : limits.defectPhotos;
}

/** A client that sends no list of its files may still upload them, until the record is approved. */
export async function undeclaredFile(
  db: Db,
  { author: { user }, id, file: { sha256 } }: Upload,
  owner: Owner,
): Promise<MediaRow> {
  const isAuthor = owner.author_id === user.id;
  if (!isAuthor && owner.type === 'record') throw new Refusal('not_author');
  // After a restore, the revision or defect event that names this file may be on its way again.
  if (owner.lists_media) throw new Refusal('predecessor_missing', 'No write names this file yet.');
  if (!isAuthor) throw new Refusal('not_author');
  if (owner.approved) throw new Refusal('record_approved', 'An approved record takes no new file.');

  const kind = await kindOf(db, owner, id);
  const columns = ownerColumns(owner.type, owner.id);
  const [held] = await countFiles(db, columns.record_id, columns.defect_id, kind);
  const limit = limitOf(owner, kind);
  if (held && held.count >= limit) {
    throw new Refusal('invalid', `A ${owner.type} can have at most ${limit} ${kind}s.`);
  }
  return {
    id,
    org_id: user.orgId,
    project_id: owner.project_id,
    ...columns,
    author_id: user.id,
    kind,
    sha256,
    declared: false,
    shared: true,
  };
}
