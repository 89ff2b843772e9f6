import { defectStatusSchema, needsFixing } from '@toeboard/domain';
import sql, { raw } from 'sql-template-tag';
import { nameSql } from '../people/sql';

export type ListingType = 'record' | 'defect';

/** The domain's `needsFixing`, as SQL on a `status` column. */
export const NEEDS_FIXING = `status = any ('{${defectStatusSchema.options.filter(needsFixing).join()}}')`;

/** One value is compared plainly, since only then can an index give the rows of `listings l` in order. */
export function is(column: string, wanted: string | readonly string[] | undefined) {
  if (wanted === undefined) return null;
  const values = [wanted].flat();
  return sql`l.${raw(column)} = ${values.length === 1 ? values[0] : sql`any (${values})`}`;
}

export const namedAssetSql = (assetId: string) =>
  `(select json_build_object('id', id, 'tag', tag, 'name', name) from assets where id = ${assetId})`;

/** A search finds work by the present names of its people and its asset. */
export const namesSql = (row: string, assigneeId = 'null') => `concat_ws(' ',
  ${nameSql(`${row}.author_id`)}, ${nameSql(assigneeId)},
  (select tag || ' ' || name from assets where id = ${row}.asset_id))`;

export const hashSql = (text: string) => `hashtextextended(${text}, 0)`;

/** SQL for a `RecordRow` or a `DefectRow`, from `listings l`. A reply's schema drops the other's fields. */
export const LISTING_JSON = `json_build_object(
  'id', l.id, 'projectId', l.project_id, 'reference', l.reference, 'title', l.title,
  'excerpt', l.excerpt, 'date', l.date, 'at', iso_instant(l.at), 'status', l.status,
  'authorId', l.author_id, 'authorName', ${nameSql('l.author_id')},
  'asset', ${namedAssetSql('l.asset_id')}, 'takenIn', l.taken_in,
  'kind', l.kind, 'failedItems', l.failed_items, 'score', l.score,
  'severity', l.severity, 'dueDate', l.due_date,
  'assigneeId', l.assignee_id, 'assigneeName', ${nameSql('l.assignee_id')})`;
