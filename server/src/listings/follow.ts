import pLimit, { type LimitFunction } from 'p-limit';
import type { Pool } from 'pg';
import { statement, type Db } from '../database/statements';
import { transaction } from '../database/transactions';
import { createTemplateFinder, type TemplateFinder } from '../templates/cache';
import { relist } from './build';
import type { ListingType } from './sql';

const ENTRIES_PER_COMMIT = 2_000;

interface Head {
  id: string;
  org_id: string;
  position: number;
}

const UNREAD = `from journals j
  where j.position > coalesce((select position from listing_marks where journal_id = j.id), 0)`;

const selectUnread = statement<Head>(`select id, org_id, position ${UNREAD} and j.org_id = $1`);
const selectBehind = statement<{ org_id: string }>(`select distinct org_id ${UNREAD}`);

const lockListings = statement('select pg_advisory_xact_lock(hashtextextended($1, 0))');

const selectMark = statement<{ position: number }>(
  'select position from listing_marks where journal_id = $1',
);

const moveMark = statement(`
  insert into listing_marks values ($1, $2) on conflict (journal_id) do update set position = $2`);

// A search finds work by the present names of its people and its asset.
const selectTouched = statement<{ type: ListingType; ids: string[] }>(`
  select touched.type, array_agg(distinct touched.id) as ids
  from journal_entries e, lateral (
    select 'record' as type, e.subject_id as id where e.action ~ '^(record|review)[.]'
    union all select 'defect', e.subject_id where e.action ~ '^(defect|defectEvent)[.]'
    union all select type, id from listings where e.action = 'asset.updated' and asset_id = e.subject_id
    union all select type, id from listings
      where e.action = 'person.updated' and (author_id = e.subject_id or assignee_id = e.subject_id)
    offset 0) touched
  where e.journal_id = $1 and e.position > $2 and e.position <= $3
  group by touched.type`);

/** Takes in the next stretch of a journal, and says whether it has reached the head. */
async function advance(db: Db, head: Head, templates: TemplateFinder) {
  await lockListings(db, head.org_id);
  const after = (await selectMark(db, head.id))[0]?.position ?? 0;
  const through = Math.min(after + ENTRIES_PER_COMMIT, head.position);
  if (through <= after) return true;
  for (const { type, ids } of await selectTouched(db, head.id, after, through)) {
    await relist(db, type, ids, templates);
  }
  await moveMark(db, head.id, through);
  return through === head.position;
}

async function catchUp(pool: Pool, orgId: string, stop?: AbortSignal) {
  const templates = createTemplateFinder();
  for (const head of await selectUnread(pool, orgId)) {
    let reached = false;
    while (!reached && !stop?.aborted) {
      reached = await transaction(pool, (db) => advance(db, head, templates));
    }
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
