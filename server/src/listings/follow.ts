import type { JournalAction } from '@toeboard/domain/admin';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Pool } from 'pg';
import { statement } from '../database/statements';
import { transaction } from '../database/transactions';
import { createTemplateFinder } from '../templates/cache';
import { relist } from './build';
import { hashSql, namesSql, type ListingType } from './sql';

const ENTRIES_PER_COMMIT = 2_000;

/** The entries of a journal that come after one position, up to another. */
interface Stretch {
  journal_id: string;
  after: number;
  through: number;
}

const UNREAD = `from journals j left join listing_marks m on m.journal_id = j.id
  where j.position > coalesce(m.position, 0)`;

const selectUnread = statement<Stretch>(`
  select j.id as journal_id, coalesce(m.position, 0) as after, j.position as through
  ${UNREAD} and j.org_id = $1`);
const selectBehind = statement<{ org_id: string }>(`select distinct org_id ${UNREAD}`);

// A commit that a crash loses takes its marks with it, so it need not wait for the disk.
const lockListings = statement(`
  select pg_advisory_xact_lock(hashtextextended($1, 0)), set_config('synchronous_commit', 'off', true)`);

// A name can change in the same step as the account's state.
const RENAMING: JournalAction[] = [
  'person.updated',
  'person.disabled',
  'person.enabled',
  'person.anonymised',
];

const renamedSql = (actions: JournalAction[], named: string) => `
  select type, id from listings l
  where e.action = any ('{${actions.join()}}') and (${named})
    and names_hash <> ${hashSql(namesSql('l', 'l.assignee_id'))}`;

// Another process may have taken in some of these meanwhile.
const takeStretches = statement<{ type: ListingType; ids: string[] }>(`
  with stretches as (
    select journal_id, coalesce(m.position, 0) as after, through
    from json_to_recordset($1) as given (journal_id uuid, through integer)
    left join listing_marks m using (journal_id)),
  marked as (
    insert into listing_marks select journal_id, through from stretches where through > after
    on conflict (journal_id) do update set position = excluded.position)
  select touched.type, json_agg(distinct touched.id) as ids
  from stretches s, lateral (
    select action, subject_id from journal_entries
    where journal_id = s.journal_id and position > s.after and position <= s.through offset 0) e,
  lateral (
    select 'record' as type, e.subject_id as id where split_part(e.action, '.', 1) in ('record', 'review')
    union all select 'defect', e.subject_id where split_part(e.action, '.', 1) in ('defect', 'defectEvent')
    union all ${renamedSql(['asset.updated'], 'asset_id = e.subject_id')}
    union all ${renamedSql(RENAMING, 'author_id = e.subject_id or assignee_id = e.subject_id')}
    offset 0) touched
  group by touched.type`);

/** Short stretches share a commit, and a long one takes several. */
function* inCommits(unread: Stretch[]) {
  let [commit, room]: [Stretch[], number] = [[], ENTRIES_PER_COMMIT];
  for (const stretch of unread) {
    for (let { after } = stretch; after < stretch.through;) {
      const through = Math.min(stretch.through, after + room);
      commit.push({ ...stretch, after, through });
      room -= through - after;
      after = through;
      if (room > 0) continue;
      yield commit;
      [commit, room] = [[], ENTRIES_PER_COMMIT];
    }
  }
  if (commit.length > 0) yield commit;
}

const templates = createTemplateFinder();

async function catchUp(pool: Pool, orgId: string, stop?: AbortSignal) {
  for (const stretches of inCommits(await selectUnread(pool, orgId))) {
    if (stop?.aborted) return;
    await transaction(pool, async (db) => {
      const [, touched] = await Promise.all([
        lockListings(db, orgId),
        takeStretches(db, JSON.stringify(stretches)),
      ]);
      for (const { type, ids } of touched) await relist(db, type, ids, templates);
    });
  }
}

// Callers wait their turn here, where they hold no connection that a phone could use.
const turns = new Map<string, LimitFunction>();

/** Afterwards, the listings hold everything that was committed before this call. */
export function updateListings(pool: Pool, orgId: string, stop?: AbortSignal) {
  const inTurn = turns.get(orgId) ?? pLimit(1);
  turns.set(orgId, inTurn);
  return inTurn(() => catchUp(pool, orgId, stop));
}

/** Run every minute, so that a list never has much to catch up on. */
export async function updateAllListings(pool: Pool, stop: AbortSignal) {
  for (const { org_id } of await selectBehind(pool)) await updateListings(pool, org_id, stop);
}
