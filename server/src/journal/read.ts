import { statement, type Db } from '../database/statements';
import { nameSql } from '../people/sql';
import { found } from '../refusal';
import type { EntryRow } from './journal';

export interface Head {
  id: string;
  position: number;
  hash: string;
}

/** Names a journal's whole history up to a point, for someone outside to keep. */
export const anchorOf = ({ id, position, hash }: Head) => `${id}:${position}:${hash}`;

const selectHead = statement<Head>('select id, position, hash from journals where id = $1');

export const readHead = async (db: Db, id: string) => found((await selectHead(db, id))[0]);

const PAGE_ENTRIES = 500;

const selectEntries = statement<EntryRow & { actor_name: string | null }>(`
  select e.journal_id, e.position, e.org_id, e.actor_id, e.action, e.subject_id, iso_instant(e.at) as at,
    e.content_hash, e.hash, ${nameSql('e.actor_id')} as actor_name
  from journal_entries e where e.journal_id = $1 and e.position > $2 and e.position <= $3
  order by e.position`);

export async function* readEntries(db: Db, head: Head) {
  for (let after = 0; after < head.position; after += PAGE_ENTRIES) {
    yield selectEntries(db, head.id, after, Math.min(after + PAGE_ENTRIES, head.position));
  }
}
