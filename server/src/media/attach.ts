import { captureRefusal, receiptOf, viewRefusal, type UploadReply } from '@toeboard/domain';
import type { Author } from '../auth/callers';
import type { Db } from '../database/statements';
import type { CommitAfter } from '../database/transactions';
import { newKey } from '../files/file-store';
import { commitFile } from '../files/put-hashed';
import { accountRefusal } from '../handover/admission';
import { tryLocking } from '../journal/held-locks';
import { lockedJournal, lockJournals, saveJournals } from '../journal/journal';
import { sharingCommits } from '../journal/shared-commits';
import { findStandings } from '../projects/sql';
import { Refusal } from '../refusal';
import type { FileBackend } from '../services';
import { predecessor } from '../writes/references';
import { journalsOf, standingsNeeded } from '../writes/subject';
import type { ReceivedMedia } from './receive';
import { findMedia, findOwners, insertMedia, mediaChanges, selectTakenWrite } from './sql';
import { resendOwner, undeclaredFile } from './undeclared';

export interface Upload {
  author: Author;
  id: string;
  ownerId: string;
  file: ReceivedMedia;
}

type Answer = UploadReply | { error: unknown };

const UPLOADS_PER_COMMIT = 50;

function refused(error: unknown): Answer {
  if (error instanceof Refusal) return { error };
  throw error;
}

async function attachAll(
  db: Db,
  uploads: Upload[],
  projectIds: (string | undefined)[],
  nowMs: number,
  commitAfter: CommitAfter,
) {
  const orgIds = uploads.map(({ author }) => author.user.orgId);
  const ids = uploads.map(({ id }) => id);
  // These run in order, so everything is read under the locks.
  const [journals, standingOf, ownerOf, known] = await Promise.all([
    lockJournals(db, journalsOf({ projectIds }), orgIds, nowMs),
    findStandings(db, standingsNeeded(uploads, projectIds)),
    findOwners(db, uploads),
    findMedia(db, ids),
  ]);
  const changes = mediaChanges();

  async function attach(upload: Upload, projectId: string | undefined): Promise<UploadReply> {
    const { author, id, file } = upload;
    const { user } = author;
    const standing = standingOf(user.id, predecessor(projectId));
    const owner = predecessor(ownerOf(upload));
    if (owner.project_id !== projectId) throw new Refusal('predecessor_missing');
    const named = known.get(id);
    // A named file completes a write that was allowed, so a later change of role does not strand it.
    const rule = named ? viewRefusal : captureRefusal;
    const refusal = accountRefusal(author, standing) ?? rule(standing?.access ?? null, owner.kind);
    if (refusal && (await selectTakenWrite(db, user.id, owner.id, id)).length === 0) {
      throw new Refusal(refusal);
    }

    const row = named ?? (await undeclaredFile(db, upload, owner));
    if (row[`${owner.type}_id`] !== owner.id) throw new Refusal('id_taken');
    if (row.author_id !== user.id) throw new Refusal('not_author');
    if (row.sha256 !== file.sha256) throw new Refusal('file_mismatch');
    if (!file.mime) throw new Refusal('unsupported_file');
    if (row.remote_key && row.place) {
      return { remoteKey: row.remote_key, receipt: receiptOf(row.place) };
    }

    const place = lockedJournal(journals, projectId).append({
      actorId: user.id,
      action: refusal ? 'media.takenIn' : 'media.uploaded',
      subjectId: id,
      contentHash: file.sha256,
    });
    if (!named) {
      // Stored at once, so that the next upload counts it against the owner's limit.
      await Promise.all([
        insertMedia(db, [row]),
        resendOwner[owner.type](db, owner.id, place.position),
      ]);
      known.set(id, row);
    }
    // An erased signature gets a key that names nothing, so its bytes are not kept.
    const remote_key = row.erased_by ? newKey() : file.remote_key;
    changes.change(row, { ...file, remote_key, place, position: place.position });
    return { remoteKey: remote_key, receipt: receiptOf(place) };
  }

  const answers: Answer[] = [];
  for (const [index, upload] of uploads.entries()) {
    answers.push(await attach(upload, projectIds[index]).catch(refused));
  }
  await commitAfter(Promise.all([saveJournals(db, journals), changes.save(db)]));
  return answers;
}

/** Ties received files to the writes that name them. One that is refused or repeated is removed. */
export function createAttacher({ pool, time, files }: FileBackend) {
  async function locate(uploads: Upload[]) {
    const ownerOf = await findOwners(pool, uploads);
    return { projectIds: uploads.map((upload) => ownerOf(upload)?.project_id) };
  }

  const commit = sharingCommits<Upload, Answer>(pool, {
    journalIds: (uploads) => locate(uploads).then(journalsOf),
    shareOf: (uploads) => uploads.length / UPLOADS_PER_COMMIT,
    async commit(uploads) {
      const located = await locate(uploads);
      return tryLocking(pool, journalsOf(located), (db, commitAfter) =>
        attachAll(db, uploads, located.projectIds, time.now(), commitAfter),
      );
    },
    failed: (_upload, error) => ({ error }),
  });

  return (upload: Upload) => {
    const { file } = upload;
    async function attach() {
      const [answer] = (await commit([upload])) as [Answer];
      if ('error' in answer) throw answer.error;
      return answer;
    }
    return commitFile(files, file, attach, ({ remoteKey }) => remoteKey === file.remote_key);
  };
}
