import { captureRefusal, receiptOf, viewRefusal, type UploadReply } from '@toeboard/domain';
import type { Author } from '../auth/callers';
import type { Db } from '../database/statements';
import { newKey } from '../files/file-store';
import { commitFile } from '../files/put-hashed';
import { accountRefusal } from '../handover/admission';
import { lockingTransaction } from '../journal/held-locks';
import { lockedJournal, lockJournals, saveJournals } from '../journal/journal';
import { findStanding } from '../projects/sql';
import { Refusal } from '../refusal';
import type { FileBackend } from '../services';
import { predecessor } from '../writes/references';
import type { ReceivedMedia } from './receive';
import { mediaChanges, selectMedia, selectOwner, selectTakenWrite } from './sql';
import { resendOwner, undeclaredFile } from './undeclared';

interface Upload {
  author: Author;
  id: string;
  ownerId: string;
  file: ReceivedMedia;
}

const findOwner = async (db: Db, { ownerId, id }: Upload) =>
  predecessor((await selectOwner(db, ownerId, id))[0]);

async function attachLocked(
  db: Db,
  upload: Upload,
  projectId: string,
  nowMs: number,
): Promise<UploadReply> {
  const { author, id, file } = upload;
  const { user } = author;
  const [journals, standing, owner, [named]] = await Promise.all([
    lockJournals(db, [projectId], [user.orgId], nowMs),
    findStanding(db, user.id, projectId),
    findOwner(db, upload),
    selectMedia(db, id),
  ]);
  // A named file completes a write that was allowed, so a later change of role does not strand it.
  const rule = named ? viewRefusal : captureRefusal;
  const refusal = accountRefusal(author, standing) ?? rule(standing?.access ?? null, owner.kind);
  if (refusal && (await selectTakenWrite(db, user.id, owner.id, id)).length === 0) {
    throw new Refusal(refusal);
  }

  const changes = mediaChanges();
  const row = named ?? changes.add(await undeclaredFile(db, author, owner, id, file));
  if (row[`${owner.type}_id`] !== owner.id) throw new Refusal('id_taken');
  if (row.author_id !== user.id) throw new Refusal('not_author');
  if (row.sha256 !== file.sha256) throw new Refusal('file_mismatch');
  if (!file.mime) throw new Refusal('unsupported_file');
  if (named?.remote_key && named.place) {
    return { remoteKey: named.remote_key, receipt: receiptOf(named.place) };
  }

  const place = lockedJournal(journals, projectId).append({
    actorId: user.id,
    action: refusal ? 'media.takenIn' : 'media.uploaded',
    subjectId: id,
    contentHash: file.sha256,
  });
  // An erased signature gets a key that names nothing, so its bytes are not kept.
  const remote_key = row.erased_by ? newKey() : file.remote_key;
  changes.change(row, { ...file, remote_key, position: place.position });
  await Promise.all([
    saveJournals(db, journals),
    changes.save(db),
    named ? null : resendOwner[owner.type](db, owner.id, place.position),
  ]);
  return { remoteKey: remote_key, receipt: receiptOf(place) };
}

/** Ties a received file to the write that names it. One that is refused or repeated is removed. */
export function attachMedia({ pool, time, files }: FileBackend, upload: Upload) {
  const { file } = upload;
  async function attach() {
    const { project_id: id } = await findOwner(pool, upload);
    return lockingTransaction(pool, [id], (db) => attachLocked(db, upload, id, time.now()));
  }
  return commitFile(files, file, attach, ({ remoteKey }) => remoteKey === file.remote_key);
}
