import type { JournalAction } from '@toeboard/domain/admin';
import type { Db, MaybeIds } from '../database/statements';
import { lockedJournal, type Journals } from '../journal/journal';
import type { Admitted } from '../writes/subject';
import { findAssets, updateAssets, type AssetRow } from './sql';

/** The projects that have these assets now, which a write that changes them must lock too. */
export const projectsHolding = async (db: Db, assetIds: MaybeIds) =>
  [...(await findAssets(db, assetIds)).values()].map((asset) => asset.project_id);

/** Has phones pull an asset again, through the journal of whichever project has it now. */
export function assetChanges() {
  const changed = new Set<AssetRow>();
  return {
    note(asset: AssetRow, action: JournalAction, { author, frozen }: Admitted, journals: Journals) {
      asset.position = lockedJournal(journals, asset.project_id).append({
        actorId: author.user.id,
        action,
        subjectId: asset.id,
        contentHash: frozen.hash,
      }).position;
      changed.add(asset);
    },
    save: (db: Db) => updateAssets(db, [...changed]),
  };
}
