import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dayInZone, shiftDay } from '@toeboard/domain';
import { expect, test } from 'vitest';
import { commandOf } from '../../src/operator/commands';
import { anonymiseWork } from '../../src/privacy/job';
import { verifyJournal } from '../../src/verify/journals';
import { pluck } from '../admin/support';
import { readCsv, readPack, readPdf, sha256 } from '../exports/reading';
import { download } from '../exports/support';
import { serverForFile, verdictOf } from '../support';
import { career, placesHolding } from './support';

const server = await serverForFile();
const site = await career(server);
const { ada, sam, wendy, zoe, projectId, records, own, others, details } = site;

const operate = (...args: string[]) => commandOf(args)(server.services);
const pack = async () => readPack(await download(ada, `/projects/${projectId}/audit-pack.zip`));

const [from, to] = [-2, 2].map((days) => shiftDay(dayInZone(Date.now(), 'UTC'), days));
const payroll = async () =>
  readCsv(await download(ada, `/projects/${projectId}/timesheets.csv?from=${from}&to=${to}`))
    .map((row) => [row['Shift ID'], row.In, row.Out, row.Minutes, row.Notes].join())
    .sort();

await ada.list('listRecords');
const before = {
  places: await placesHolding(server, details),
  pulls: [await sam.pull(), await wendy.pull()],
  payroll: await payroll(),
  anchor: (
    await server.pool.query(
      `select concat_ws(':', id, position, hash) from journals where id = $1`,
      [projectId],
    )
  ).rows[0].concat_ws,
};
const label = await site.anonymise(zoe, site.signings);

test('no table and no file holds their names, address, phone, positions or signatures', async () => {
  expect(before.places).toEqual(
    expect.arrayContaining([
      'defects',
      'devices',
      'listings',
      'records',
      'users',
      'writes',
      'file',
    ]),
  );
  expect(await placesHolding(server, details)).toEqual([]);
  expect(await ada.call('getPerson', { params: zoe })).toMatchObject({
    name: label,
    status: 'anonymised',
  });
});

test('the audit trail shows the act once, and repeating it rewrites nothing', async () => {
  const entries = async () => (await server.pool.query('select from redactions')).rowCount;
  const count = await entries();
  await ada.call('anonymisePerson', { params: zoe, body: { signings: site.signings } });
  await anonymiseWork(server.services, zoe);
  expect(await entries()).toBe(count);
  const trail = await ada.list('listAudit');
  expect(trail.filter(({ action }) => action.includes('anonymised'))).toMatchObject([
    { action: 'person.anonymised', actorName: 'Ada' },
  ]);
});

test('the answers, the hours and everyone else’s details stay', async () => {
  expect(await sam.record(records.check.id)).toMatchObject({
    status: 'approved',
    authorName: label,
    answers: { inspector: label, brakes: 'no', spot: { lat: 53, lng: -2 } },
  });
  expect(pluck((await sam.record(records.attended.id)).attendees, 'name')).toEqual([
    label,
    'Wendy',
  ]);
  expect((await sam.record(records.worked.id)).lines).toMatchObject([
    { operatives: `Wendy, ${label}`, qty: 7.5 },
  ]);
  expect(before.payroll).toHaveLength(3);
  expect(await payroll()).toEqual(before.payroll);
  for (const { id, content } of [others, site.photos].flatMap(Object.values))
    expect(await download(sam, `/media/${id}`)).toEqual(content);
  expect(verdictOf(await sam.get(`/media/${own.attended.id}`))).toBe('404 not_found');
});

test('one more pull leaves a phone with what a new phone gets', async () => {
  const lists = ['projects', 'assets', 'records', 'defects', 'clockEvents', 'shiftCorrections'];
  const cacheOf = (...pages) =>
    lists.map(
      (list) => new Map(pages.flatMap((page) => page[list]).map((each) => [each.id, each])),
    );
  for (const [index, person] of [sam, wendy].entries()) {
    const held = before.pulls[index];
    const fresh = cacheOf(await person.pull());
    expect(cacheOf(held)).not.toEqual(fresh);
    expect(cacheOf(held, ...(await person.pullPages({ since: held.cursor, limit: 3 })))).toEqual(
      fresh,
    );
  }
  expect((await sam.pull()).clockEvents).toHaveLength(2);
  expect((await sam.record(records.unlisted.id)).media).toMatchObject([{ erased: true }]);
});

test('a replayed write and a repeated upload bring nothing back', async () => {
  expect(
    await sam.writeAll('record', [records.attended, records.worked, records.unlisted]),
  ).toMatchObject(Array(3).fill({ status: 200, missingMedia: [] }));
  expect((await sam.upload(records.attended.id, own.attended)).statusCode).toBe(200);
  expect(await placesHolding(server, details)).toEqual([]);
});

test('the audit pack checks out by its own instructions, and says what was removed', async () => {
  const { files, manifest, trueManifest } = await pack();
  expect(manifest).toBe(trueManifest);
  const vouched = pluck(readCsv(files['journal.csv']), 'content_hash');
  const evidence = Object.keys(files).filter((path) => /\/(writes|files)\//.test(path));
  expect(evidence.length).toBeGreaterThan(15);
  expect(evidence.filter((path) => !vouched.includes(sha256(files[path])))).toEqual([]);
  expect(pluck(readCsv(files['missing-files.csv']), 'reason')).toEqual(
    Array(4).fill('Removed when its signer was anonymised'),
  );
  const { text, signatures } = await readPdf(
    await download(ada, `/records/${records.attended.id}/pdf`),
  );
  expect(text).toMatch(/Personal details removed.*Signature removed/i);
  expect(signatures).toBe(1);
});

test('the journal still verifies, and still holds an earlier anchor', async () => {
  expect(await operate('verify', '--anchor', before.anchor)).toContain(`as ${label}.`);
});

const ANONYMISED = `type = 'record' and body like '%anonymisedFrom%'`;

test.each([
  [
    `update writes set body = replace(body, '"no"', '"yes"') where ${ANONYMISED}`,
    /the write .* was changed/,
  ],
  [
    `update records set content = replace(content, '7.5', '9.5') where content like '%anonymisedFrom%'`,
    /the record .* was changed/,
  ],
  [`delete from redactions`, /the redaction .* is gone/],
  [
    `with revisions as (select position, body from writes where owner_id = '${records.attended.id}' and ${ANONYMISED}),
       swaps as (select a.position, b.position as other, b.body from revisions a, revisions b
         where a.position + b.position = (select min(position) + max(position) from revisions)),
       moved as (update redactions set original = -other from swaps where original = swaps.position)
     update writes w set body = swaps.body from swaps where w.position = swaps.position;
     update redactions set original = -original where original < 0`,
    /the write .* was changed/,
  ],
  [`update media set erased_by = 1 where id = '${others.client.id}'`, /no entry for 1 erasure/],
  [`update media set erased_by = null`, /the erasure .* is gone/],
])('tampering is still caught: %#', async (tampering, fault) => {
  const [db, faults] = [await server.pool.connect(), []];
  try {
    await db.query(`begin; set local session_replication_role = replica; ${tampering}`);
    await verifyJournal(db, projectId, (found) => faults.push(found));
  } finally {
    await db.query('rollback');
    db.release();
  }
  expect(faults.join('\n')).toMatch(fault);
});

test('a signature that comes back with the files’ backup is noticed, and after-restore removes it', async () => {
  const { rows } = await server.pool.query('select remote_key from media where id = $1', [
    own.form.id,
  ]);
  await writeFile(join(server.folder, rows[0].remote_key), own.form.content);
  await expect(operate('verify')).rejects.toThrow('was erased, and is back');
  await operate('after-restore');
  expect(await placesHolding(server, details)).toEqual([]);
});
