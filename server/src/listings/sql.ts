import { defectStatusSchema, needsFixing } from '@toeboard/domain';
import { nameSql } from '../people/sql';

export type ListingType = 'record' | 'defect';

/** The domain's `needsFixing`, as SQL on a `status` column. */
export const NEEDS_FIXING = `status = any ('{${defectStatusSchema.options.filter(needsFixing).join()}}')`;

export const namedAssetSql = (assetId: string) =>
  `(select json_build_object('id', id, 'tag', tag, 'name', name) from assets where id = ${assetId})`;

/** SQL for a `RecordRow` or a `DefectRow`, from `listings l`. A reply's schema drops the other's fields. */
export const LISTING_JSON = `json_build_object(
  'id', l.id, 'projectId', l.project_id, 'reference', l.reference, 'title', l.title,
  'excerpt', l.excerpt, 'date', l.date, 'at', iso_instant(l.at), 'status', l.status,
  'authorId', l.author_id, 'authorName', ${nameSql('l.author_id')},
  'asset', ${namedAssetSql('l.asset_id')}, 'takenIn', l.taken_in,
  'kind', l.kind, 'failedItems', l.failed_items, 'score', l.score,
  'severity', l.severity, 'dueDate', l.due_date,
  'assigneeId', l.assignee_id, 'assigneeName', ${nameSql('l.assignee_id')})`;
