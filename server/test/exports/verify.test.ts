import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { seedDemo } from '../../../dev/demo';
import { entryHash, genesisHash } from '../../src/journal/journal';
import { anchorOf, readEntries, readHead } from '../../src/journal/read';
import { updateListings } from '../../src/listings/follow';
import { commandOf } from '../../src/operator/commands';
import { verifyJournal } from '../../src/verify/journals';
import { company, serverForFile } from '../support';

const server = await serverForFile();
await seedDemo(server.services);
const { pool } = server;
const [site] = (await pool.query(`select id, org_id from projects where code = 'HL-214'`)).rows;

await updateListings(pool, site.org_id);

const verify = (...args: string[]) => commandOf(['verify', ...args])(server.services);

// Someone with the database's own password can turn its guards off.
const UNGUARDED = 'begin; set local session_replication_role = replica';

async function faultsAfter(tampering: string, journalId = site.id) {
  const [db, faults] = [await pool.connect(), []];
  try {
    await db.query(UNGUARDED);
    expect((await db.query(tampering)).rowCount).toBeGreaterThan(0);
    await verifyJournal(db, journalId, (fault) => faults.push(fault));
    return faults.join('\n');
  } finally {
    await db.query('rollback');
    db.release();
  }
}

const changed = (noun: string) => new RegExp(`the ${noun} of entry \\d+ .* was changed`);

test('untouched data verifies, with its conflicts, returns and reopenings', async () => {
  expect(await verify()).toMatch(
    /Entries: \d{3,}\. Files: \d{2,}\.\nThe stored work and files agree/,
  );
});

test.each([
  [`update writes set body = replace(body, '"no"', '"yes"')`, changed('write')],
  [`update writes set body = 'not JSON' where type = 'review'`, changed('review')],
  [`update writes set conflict = null where conflict is not null`, changed('write')],
  [`delete from writes where type = 'review'`, /the write of entry \d+ .* is gone/],
  [`update records set content = replace(content, '"no"', '"yes"')`, changed('record')],
  [`update records set status = 'approved' where status = 'returned'`, changed('record')],
  [`update records set date = date - 400`, changed('record')],
  [
    `update records set author_id = reviewer_id where kind = 'inspection' and status = 'approved'`,
    changed('record'),
  ],
  [`delete from records where status = 'returned'`, /the record of entry \d+ .* is gone/],
  [
    `insert into defects select copy.* from defects d, json_populate_record(d, json_build_object(
       'id', gen_random_uuid(), 'reference', d.reference + 9000, 'position', d.position + 9000)) copy`,
    /the journal has no entry for \d+ defects/,
  ],
  [`delete from listings where severity = 'critical'`, changed('defect')],
  [`update reviews set comment = 'Fine'`, changed('review')],
  [`update defects set severity = 'low'`, changed('defect')],
  [`update defects set status = 'closed'`, changed('defect')],
  [`update defects set due_date = '2040-01-01'`, changed('defect')],
  [`update defect_events set applied = false`, changed('defect step')],
  [`update clock_events set at = at - interval '1 hour'`, changed('clock event')],
  [`update media set sha256 = repeat('0', 64)`, changed('upload')],
  [`update document_revisions set sha256 = repeat('0', 64)`, changed('document revision')],
  [
    `update journal_entries set at = at - interval '1 day' where position = 20`,
    /^entry 20 breaks the chain$/,
  ],
  [`delete from journal_entries where position = 20`, /entry 20 is gone/],
  [`delete from journal_entries where position > 20`, /does not end where it should/],
])('%s is caught', async (tampering, fault) => {
  expect(await faultsAfter(tampering)).toMatch(fault);
});

test('a changed shift correction is caught', async () => {
  const { by, projectId, wendy, sam, ago } = await company(server);
  const times = { inAt: ago(120), outAt: ago(60) };
  const added = { id: randomUUID(), projectId, userId: wendy.id, shiftId: null, followsId: null };
  await server.setUp.correctShift(by, sam.id, { ...added, times, reason: 'Flat battery' });
  const rewording = `update shift_corrections set body = replace(body, 'Flat', 'Lost')`;
  expect(await faultsAfter(rewording, projectId)).toMatch(changed('shift correction'));
});

test('a reworded question is caught', async () => {
  const rewording = `update template_versions set fields = replace(fields::text, 'in place', 'missing')::json`;
  expect(await faultsAfter(rewording, site.org_id)).toMatch(changed('template version'));
});

test.each(['media', 'document_revisions'])(
  'a changed or lost file of %s is caught',
  async (table) => {
    const { rows } = await pool.query(
      `select remote_key from ${table} where remote_key is not null limit 2`,
    );
    const paths = rows.map((row) => join(server.folder, row.remote_key));
    const originals = await Promise.all(paths.map((path) => readFile(path)));
    await Promise.all([writeFile(paths[0], 'Another picture'), rm(paths[1])]);
    const outcome = await verify().catch(({ message }) => message);
    await Promise.all(paths.map((path, index) => writeFile(path, originals[index])));

    expect(outcome).toMatch(new RegExp(`${rows[0].remote_key} .* was changed`));
    expect(outcome).toMatch(new RegExp(`${rows[1].remote_key} .* cannot be read`));
    expect(outcome).toContain('Found 2 faults');
  },
);

test('a journal that is rebuilt whole passes alone, and is caught by an earlier anchor', async () => {
  const { projectId, wendy, punch } = await company(server);
  await wendy.write('clockEvent', punch());
  const head = await readHead(pool, projectId);
  const at = '2020-01-01T00:00:00.000Z';
  let hash = genesisHash(projectId);
  for (const entry of (await readEntries(pool, head).next()).value) {
    hash = entryHash(hash, { ...entry, at });
    await pool.query(`${UNGUARDED};
      update journal_entries set at = '${at}', hash = '${hash}' where hash = '${entry.hash}';
      update journals set hash = '${hash}' where id = '${projectId}'; commit`);
  }

  expect(await verify()).toContain('rebuilt whole would pass too');
  await expect(verify('--anchor', anchorOf(head))).rejects.toThrow(
    'no longer holds the anchor’s history',
  );
});
