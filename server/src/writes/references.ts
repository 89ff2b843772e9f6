import type { ErrorCode } from '@toeboard/domain';
import type { MaybeIds } from '../database/statements';
import { Refusal } from '../refusal';
import type { Item } from './subject';

/**
 * People and assets need only be the organisation's. They may have left the project while the
 * phone was offline, and that is no reason to refuse the work.
 */
export function checkInOrganisation(
  { author }: Item,
  ids: MaybeIds,
  known: ReadonlyMap<string, { org_id: string }>,
  otherwise: ErrorCode,
) {
  if (ids.some((id) => id && known.get(id)?.org_id !== author.user.orgId)) {
    throw new Refusal(otherwise);
  }
}

export function predecessor<Row>(row: Row | undefined): Row {
  if (!row) throw new Refusal('predecessor_missing');
  return row;
}
