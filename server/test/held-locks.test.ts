import { expect, onTestFinished, test, vi } from 'vitest';
import { statement } from '../src/database/statements';
import { transaction } from '../src/database/transactions';
import { company, photo, serverForFile, storedFileCount, times, verdictOf } from './support';

const server = await serverForFile();
const { pool, setUp } = server;

/** Locks a project's journal, as a hung process would, and gives a function that lets go. */
async function hold(projectId: string) {
  const holder = await pool.connect();
  onTestFinished(() => holder.release(true));
  await holder.query(`begin; select from journals where id = '${projectId}' for no key update`);
  return () => holder.query('rollback');
}

async function someoneWaits() {
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await pool.query(waiting)).rowCount === 0);
}

test('one project’s held lock stalls no other project, and its own work follows once it is free', async () => {
  const { by, projectId, wendy, sam, ...site } = await company(server);
  const elsewhere = { projectId: (await site.addProject()).id };
  await site.join(wendy, elsewhere.projectId);
  const [free, ...files] = await Promise.all(times(12, () => photo()));
  const record = await wendy.write('record', site.withPhotos(files));

  const letGo = await hold(projectId);
  const answered = vi.fn();
  // Many more than the server has connections or shared commits.
  const stuck = [
    setUp.updatePerson(by, sam.id, { name: 'Samuel' }).then(() => ({ statusCode: 200 })),
    sam.post('/reviews', site.review(record)),
    ...files.map((file) => wendy.upload(record.id, file)),
  ];
  for (let round = 0; round < 4; round++) {
    stuck.push(
      wendy.post('/records', site.inspection()),
      wendy.post('/clock-events', site.punch()),
    );
    for (const reply of stuck) void reply.then(answered, answered);
    const results = await Promise.all([
      wendy.write('record', site.inspection({}, elsewhere)),
      wendy.write('clockEvent', site.punch('in', elsewhere)),
    ]);
    expect(results.map(({ status }) => status)).toEqual([200, 200]);
  }
  const { id } = await wendy.write('record', site.withPhotos([free], elsewhere));
  expect((await wendy.upload(id, free)).statusCode).toBe(200);
  expect((await wendy.pull()).records).toHaveLength(6);
  expect(answered).not.toHaveBeenCalled();

  await letGo();
  expect((await Promise.all(stuck)).map((reply) => reply.statusCode)).toEqual(stuck.map(() => 200));
  expect((await wendy.pull()).records).toHaveLength(10);
});

test('work that waits too long for a lock is told to try again, and leaves no file', async () => {
  const { projectId, wendy, withPhotos } = await company(server);
  const file = await photo();
  const { id } = await wendy.write('record', withPhotos([file]));
  const filesBefore = await storedFileCount(server);

  const letGo = await hold(projectId);
  const verdict = wendy.upload(id, file).then(verdictOf);
  await someoneWaits();
  const now = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 15_000);
  expect(await verdict.finally(() => now.mockRestore())).toBe('503 unavailable');
  expect(await storedFileCount(server)).toBe(filesBefore);

  await letGo();
  expect((await wendy.upload(id, file)).statusCode).toBe(200);
});

const divide = statement('select 1 / $1::integer');

test('a transaction in which a failure was passed over is not taken for committed', async () => {
  const careless = transaction(pool, (db) => divide(db, 0).catch(() => 'saved'));
  await expect(careless).rejects.toThrow('rolled back');
});

test('of the queries that fail together, the one at fault is the one reported', async () => {
  const buried = (promise) => times(20, () => null).reduce((inner) => inner.then(), promise);
  for (let round = 0; round < 20; round++) {
    const both = transaction(pool, (db) => Promise.all([buried(divide(db, 0)), divide(db, 1)]));
    await expect(both).rejects.toThrow('division by zero');
  }
});
