import type { JournalAction } from '@toeboard/domain/admin';
import pg from 'pg';
import type { Db } from '../database/statements';
import { freezeNatively } from '../hashing';
import { Refusal } from '../refusal';
import type { Backend } from '../services';
import { lockingTransaction } from './held-locks';
import { lockedJournal, lockJournals, saveJournals } from './journal';

/** Who changes an organisation's set-up. Checking that they may is the caller's job. */
export interface Actor {
  orgId: string;
  /** Null for the server's operator. */
  id: string | null;
}

/** Appends an entry to a locked journal, and returns its position. */
export type Log = (
  journalId: string,
  action: JournalAction,
  subjectId: string,
  content: object,
) => number;

export interface SetUpScope {
  db: Db;
  log: Log;
  at: Date;
}

const refusalOfConstraint: Record<string, ConstructorParameters<typeof Refusal>> = {
  users_email_unique: ['email_taken'],
  projects_code_unique: ['code_taken'],
  assets_tag_unique: ['tag_taken'],
  documents_name_unique: ['name_taken'],
  members_person_known: ['not_found'],
  handover_person_known: ['not_found'],
};

/** Runs `work` with the journals of the organisation and of these, its projects, locked. */
export async function changeSetUp<Result>(
  { pool, time }: Backend,
  by: Actor,
  projectIds: readonly string[],
  work: (scope: SetUpScope) => Promise<Result>,
): Promise<Result> {
  const ids = [by.orgId, ...projectIds];
  try {
    return await lockingTransaction(pool, ids, async (db) => {
      const journals = await lockJournals(db, ids, [by.orgId], time.now());
      if (projectIds.some((id) => id === by.orgId || !journals.has(id))) {
        throw new Refusal('not_found');
      }
      const log: Log = (journalId, action, subjectId, content) =>
        lockedJournal(journals, journalId).append({
          actorId: by.id,
          action,
          subjectId,
          contentHash: freezeNatively(content).hash,
        }).position;
      const result = await work({ db, log, at: new Date(time.now()) });
      await saveJournals(db, journals);
      return result;
    });
  } catch (error) {
    const known = error instanceof pg.DatabaseError && refusalOfConstraint[error.constraint ?? ''];
    throw known ? new Refusal(...known) : error;
  }
}
