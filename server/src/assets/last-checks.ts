import type { Db } from '../database/statements';
import { lockedJournal, type Journals } from '../journal/journal';
import type { Admitted } from '../writes/subject';
import { updateLastChecks, type AssetRow } from './sql';

/** Moves assets' `lastCheckAt` on, in the journal of whichever project has each of them now. */
export function lastChecks() {
  const checked = new Set<AssetRow>();
  return {
    note(asset: AssetRow, { author, frozen, actedAt }: Admitted, journals: Journals) {
      if (asset.last_check_at && asset.last_check_at >= actedAt) return;
      asset.last_check_at = actedAt;
      asset.position = lockedJournal(journals, asset.project_id).append({
        actorId: author.user.id,
        action: 'asset.checked',
        subjectId: asset.id,
        contentHash: frozen.hash,
      }).position;
      checked.add(asset);
    },
    save: (db: Db) => updateLastChecks(db, [...checked]),
  };
}
