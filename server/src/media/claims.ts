import type { Db } from '../database/statements';
import { Refusal } from '../refusal';
import type { Admitted, Item, Verdict } from '../writes/subject';
import { findMedia, mediaChanges, ownerColumns, type MediaRow, type OwnerType } from './sql';

const SAME_FILE = ['record_id', 'defect_id', 'author_id', 'sha256'] as const;

const idsNamedBy = ({ body }: Item) => (body.media ?? []).map(({ id }) => id);

/** Reserves the ids of the files that writes name, so that only those bytes can fill them. */
export async function openClaims(db: Db, items: readonly Item[]) {
  const known = await findMedia(db, items.flatMap(idsNamedBy));
  const changes = mediaChanges();

  function isAnothers(row: MediaRow) {
    const earlier = known.get(row.id);
    return earlier !== undefined && SAME_FILE.some((column) => earlier[column] !== row[column]);
  }

  return {
    /** Claims all of a write's files, or refuses and claims none. */
    claim({ author, body, projectId }: Admitted, type: OwnerType, { ownerId, conflict }: Verdict) {
      // A late step's photos still show on the defect, but a losing copy is its author's alone.
      const shared = type === 'defect' || !conflict;
      const rows = (body.media ?? []).map(({ id, kind, sha256 }) => ({
        id,
        org_id: author.user.orgId,
        project_id: projectId,
        ...ownerColumns(type, ownerId),
        author_id: author.user.id,
        kind,
        sha256,
        declared: true,
        shared,
      }));
      if (rows.some(isAnothers)) {
        throw new Refusal('id_taken', 'A different file already has one of these files’ ids.');
      }
      for (const row of rows) {
        const earlier = known.get(row.id);
        if (!earlier) known.set(row.id, changes.add(row));
        else if (shared && !earlier.shared) changes.change(earlier, { shared });
      }
    },
    missing: (item: Item) =>
      idsNamedBy(item).filter((id) => !known.get(id)?.remote_key && !known.get(id)?.erased_by),
    save: changes.save,
  };
}
