import type { JournalAction } from '@toeboard/domain/admin';
import { bulkUpdate, insertByColumn, statement, type Db } from '../database/statements';
import { sha256 } from '../hashing';

/** A point in one of an organisation's journals. */
export interface Place {
  number: number;
  position: number;
  hash: string;
}

/** The number of the journal that holds an organisation's own set-up. */
const ORGANISATION_JOURNAL = 0;

/** Ids and hashes only, so that the chain still verifies after a person is anonymised. */
export interface Change {
  actorId: string | null;
  action: JournalAction;
  subjectId: string;
  contentHash: string;
}

interface JournalRow extends Place {
  id: string;
  org_id: string;
  last_reference: number;
  voucher_key: string;
}

export interface EntryRow {
  journal_id: string;
  position: number;
  org_id: string;
  actor_id: string | null;
  action: string;
  subject_id: string;
  at: string;
  content_hash: string;
  hash: string;
}

/** What a journal's first entry is chained to. */
export const genesisHash = (journalId: string) => sha256(journalId);

export function entryHash(previousHash: string, entry: Omit<EntryRow, 'hash'>) {
  const { position, actor_id, action, subject_id, at, content_hash } = entry;
  return sha256(
    [previousHash, position, actor_id, action, subject_id, at, content_hash].join('\n'),
  );
}

/** A journal that this transaction has locked. `saveJournals` stores what was appended. */
export class Journal {
  readonly entries: EntryRow[] = [];

  constructor(
    readonly head: JournalRow,
    private readonly at: string,
  ) {}

  append({ actorId, action, subjectId, contentHash }: Change): Place {
    const { head, at } = this;
    const entry = {
      journal_id: head.id,
      position: head.position + 1,
      org_id: head.org_id,
      actor_id: actorId,
      action,
      subject_id: subjectId,
      at,
      content_hash: contentHash,
    };
    head.position = entry.position;
    head.hash = entryHash(head.hash, entry);
    this.entries.push(Object.assign(entry, { hash: head.hash }));
    return { number: head.number, position: head.position, hash: head.hash };
  }

  /** Records and defects share these numbers, and only a restore skips any. */
  takeReference(reference = this.head.last_reference + 1): number {
    this.head.last_reference = Math.max(this.head.last_reference, reference);
    return reference;
  }
}

export type Journals = ReadonlyMap<string, Journal>;

const lock = statement<JournalRow>(`
  select id, org_id, number, position, hash, last_reference, voucher_key from journals
  where id = any ($1) and array_position($2, org_id) is not null
  order by id for no key update`);

/** Must be a transaction's first statement. Journals of other organisations are left out. */
export async function lockJournals(
  db: Db,
  ids: readonly string[],
  orgIds: readonly string[],
  nowMs: number,
): Promise<Journals> {
  const rows = await lock(db, [...new Set(ids)], [...new Set(orgIds)]);
  const at = new Date(nowMs).toISOString();
  return new Map(rows.map((row) => [row.id, new Journal(row, at)]));
}

/** Something moved to another project between being looked up and being locked. Try again. */
export class LockMissed extends Error {}

export function lockedJournal(journals: Journals, id: string): Journal {
  const journal = journals.get(id);
  if (!journal) throw new LockMissed(`Journal ${id} is not locked`);
  return journal;
}

const insertEntries = insertByColumn<EntryRow>('journal_entries', {
  journal_id: 'uuid',
  position: 'integer',
  org_id: 'uuid',
  actor_id: 'uuid',
  action: 'text',
  subject_id: 'uuid',
  at: 'timestamptz',
  content_hash: 'text',
  hash: 'text',
});
const updateHeads = bulkUpdate<JournalRow>('journals', ['position', 'hash', 'last_reference']);

export function saveJournals(db: Db, journals: Journals) {
  const changed = [...journals.values()].filter(({ entries }) => entries.length > 0);
  const entries = changed.flatMap((journal) => journal.entries);
  const heads = changed.map((journal) => journal.head);
  return Promise.all([insertEntries(db, entries), updateHeads(db, heads)]);
}

const insertJournal = statement(`
  insert into journals (id, org_id, number, hash)
  select $1, $2, coalesce(max(number) + 1, ${ORGANISATION_JOURNAL}), $3
  from journals where org_id = $2`);

/** For a project, the organisation's journal must be locked. */
export const openJournal = (db: Db, id: string, orgId: string) =>
  insertJournal(db, id, orgId, genesisHash(id));
