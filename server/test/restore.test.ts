import { expect, test } from 'vitest';
import { company, idsOf, photo, serverForFile, times, verdictOf } from './support';

const server = await serverForFile();

/** Copies every table aside, and gives back a function that puts the copies back. */
async function backUp() {
  const { rows } = await server.pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const forEachTable = (sql) => rows.map(({ tablename }) => sql(tablename)).join(';');
  await server.pool.query(`drop schema if exists backup cascade; create schema backup;
    ${forEachTable((table) => `create table backup.${table} as table ${table}`)}`);
  return () =>
    server.pool.query(`set local session_replication_role = replica;
      ${forEachTable((table) => `delete from ${table}; insert into ${table} table backup.${table}`)}`);
}

test('promise 8: after a restore, a phone is told that history differs, and its resent work lands', async () => {
  const { wendy, sam, projectId, inspection, withPhotos } = await company(server);
  const kept = await wendy.write('record', inspection());
  const beforeBackup = (await wendy.pull()).cursor;
  const restore = await backUp();

  const file = await photo();
  const record = withPhotos([file]);
  const lost = await wendy.write('record', record);
  const upload = (await wendy.upload(record.id, file)).json();
  const verified = await wendy.pull({
    since: beforeBackup,
    receipts: [lost.receipt, upload.receipt].join(),
  });
  expect(verified.restored).toBe(false);
  await restore();

  // The journal is shorter than the phone's cursor, then just as long, then longer.
  for (const count of [0, 2, 3]) {
    await sam.writeAll(
      'record',
      times(count, () => inspection()),
    );
    const evidence = [
      { since: verified.cursor },
      { receipts: lost.receipt },
      { receipts: upload.receipt },
    ];
    for (const query of evidence) {
      const page = await wendy.pull({ since: beforeBackup, ...query });
      expect(page).toMatchObject({ restored: true, resetProjectIds: [projectId], templates: [{}] });
      expect(idsOf(page.records)).toContain(kept.id);
    }
  }
  expect((await wendy.pull({ since: beforeBackup, receipts: kept.receipt })).restored).toBe(false);

  const resent = await wendy.write('record', record);
  expect(resent).toMatchObject({ status: 200, revision: lost.revision, missingMedia: [file.id] });
  await wendy.upload(record.id, file);
  expect((await sam.get(`/media/${file.id}`)).rawPayload).toEqual(file.content);
});

test('a restore that lost a whole project is noticed', async () => {
  const { wendy, addProject, join } = await company(server);
  const restore = await backUp();
  await join(wendy, (await addProject()).id);
  const { cursor } = await wendy.pull();
  await restore();
  await join(wendy, (await addProject()).id);
  expect((await wendy.pull({ since: cursor })).restored).toBe(true);
});

test('a receipt still verifies after its author leaves the project, but a made-up one does not', async () => {
  const { wendy, inspection, leave } = await company(server);
  const { receipt } = await wendy.write('record', inspection());
  await leave(wendy);
  expect((await wendy.pull({ receipts: receipt })).restored).toBe(false);
  expect((await wendy.pull({ receipts: `${receipt},nonsense` })).restored).toBe(true);
  expect(verdictOf(await wendy.get(`/sync/pull?receipts=${times(51, () => receipt)}`))).toBe(
    '400 invalid',
  );
});
