import { statement, type Db } from '../database/statements';
import { entryHash, genesisHash, type EntryRow } from '../journal/journal';
import { readEntries, readHead } from '../journal/read';
import { derivedEvidence } from './derived';
import type { Evidence } from './evidence';
import { hashedEvidence } from './hashed';
import { safetyEvidence } from './safety';
import { counted } from './words';

const checks = [...hashedEvidence, ...derivedEvidence, ...safetyEvidence].map((evidence) => ({
  ...evidence,
  selectRows: statement<{ position: number; row: unknown }>(`
    select e.position, (select to_json(one) from (${evidence.row} limit 1) one) as row
    from journal_entries e where e.journal_id = $1 and e.position between $2 and $3 and ${evidence.when}`),
  count: statement<{ count: number }>(`select count(*)::integer from ${evidence.all}`),
}));

const selectLast = statement<{ position: number }>(
  'select coalesce(max(position), 0) as position from journal_entries where journal_id = $1',
);

function stillAgrees(evidence: Evidence, row: unknown, entry: EntryRow) {
  try {
    return evidence.agrees(row as never, entry);
  } catch {
    return false;
  }
}

/** Checks one journal's chain, and every row that it vouches for. Gives how many entries it has. */
export async function verifyJournal(db: Db, id: string, report: (fault: string) => void) {
  // Other zones write old instants with offsets that JavaScript cannot read.
  await db.query(`set local time zone 'UTC'`);
  const head = await readHead(db, id);
  const vouchedFor = new Map<string, number>();
  let previous = { position: 0, hash: genesisHash(id) };

  for await (const page of readEntries(db, head)) {
    for (const entry of page) {
      if (entry.position !== previous.position + 1)
        report(`entry ${previous.position + 1} is gone`);
      else if (entryHash(previous.hash, entry) !== entry.hash)
        report(`entry ${entry.position} breaks the chain`);
      previous = entry;
    }
    const entries = new Map(page.map((entry) => [entry.position, entry]));
    for (const check of checks) {
      for (const { position, row } of await check.selectRows(
        db,
        id,
        page[0]?.position,
        previous.position,
      )) {
        const entry = entries.get(position);
        if (row) vouchedFor.set(check.noun, (vouchedFor.get(check.noun) ?? 0) + 1);
        if (!entry || (row && stillAgrees(check, row, entry))) continue;
        report(
          `the ${check.noun} of entry ${position} (${entry.action} ${entry.subject_id}) ${row ? 'was changed' : 'is gone'}`,
        );
      }
    }
  }

  const [last] = await selectLast(db, id);
  if (previous.hash !== head.hash || last?.position !== head.position)
    report('the journal does not end where it should');
  for (const { noun, count } of checks) {
    const extra = ((await count(db, id))[0]?.count ?? 0) - (vouchedFor.get(noun) ?? 0);
    if (extra > 0) report(`the journal has no entry for ${counted(extra, noun)}`);
  }
  return head.position;
}
