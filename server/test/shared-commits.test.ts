import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createAttacher, receiveMedia } from '../src';
import { batched } from '../src/database/batched';
import { insertByColumn, statement } from '../src/database/statements';
import { transaction } from '../src/database/transactions';
import { sharingCommits } from '../src/journal/shared-commits';
import { Refusal } from '../src/refusal';
import { company, photo, serverForFile, storedFileCount } from './support';

const server = await serverForFile();
const { services, pool } = server;

test('a slow batch holds up no later one, and nobody joins a batch that has started', async () => {
  const batches: number[][] = [];
  let finishFirst;
  const double = batched(
    () => 0.1,
    async (inputs: number[]) => {
      if (batches.push(inputs) === 1) await new Promise((resolve) => (finishFirst = resolve));
      return inputs.map((input) => input * 2);
    },
  );
  const first = Promise.all([1, 2].map(double));
  await expect.poll(() => finishFirst).toBeDefined();
  expect(await Promise.all([3, 4].map(double))).toEqual([6, 8]);
  finishFirst();
  expect(await first).toEqual([2, 4]);
  expect(batches).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('uploads that share a commit each get the answer that they would get alone', async () => {
  const [ours, theirs] = [await company(server), await company(server)];
  const [first, second, other] = [await photo(), await photo(), await photo()];
  const own = await ours.wendy.write('record', ours.withPhotos([first, second]));
  const foreign = await theirs.wendy.write('record', theirs.withPhotos([other]));
  const uploadOf = async (user, ownerId, { id, content }) => ({
    author: { user, handingOver: false },
    id,
    ownerId,
    file: await receiveMedia(services.files, [content]),
  });
  const uploads = await Promise.all([
    uploadOf(ours.wendy, own.id, first),
    uploadOf(ours.wendy, own.id, first),
    uploadOf(theirs.wendy, own.id, second),
    uploadOf(ours.sam, own.id, second),
    uploadOf(ours.wendy, own.id, { ...second, content: other.content }),
    uploadOf(ours.wendy, second.id, second),
    uploadOf(theirs.wendy, foreign.id, other),
  ]);

  const attach = createAttacher(services);
  const answers = await Promise.all(uploads.map((each) => attach(each).catch(({ code }) => code)));
  const stored = (index: number) => ({
    remoteKey: uploads[index].file.remote_key,
    receipt: expect.any(String),
  });
  expect(answers).toEqual([
    stored(0),
    answers[0],
    'not_member',
    'not_author',
    'file_mismatch',
    'predecessor_missing',
    stored(6),
  ]);
  expect(await storedFileCount(server)).toBe(2);
  const commits = 'select distinct xmin::text from media where remote_key is not null';
  expect((await pool.query(commits)).rows).toHaveLength(1);
});

// An upload that is refused has its file removed, so a stored one must never hear a refusal.
test.each(['first', 'last'])(
  'when a commit is halved and its %s half fails, the half that was stored is told so',
  async (failing) => {
    const share = sharingCommits<string, string>(pool, {
      journalIds: async () => [],
      shareOf: () => 0.1,
      async commit(items) {
        if (items.length > 1) await pool.query('select 1 / 0');
        if (items.includes(failing)) throw new Refusal('unavailable');
        return items;
      },
      failed: () => 'failed',
    });
    const halves = ['first', 'last'];
    const answers = await Promise.all(
      halves.map((half) => share([half]).catch(({ code }) => code)),
    );
    expect(answers).toEqual(halves.map((half) => (half === failing ? 'unavailable' : [half])));
  },
);

test('text that looks like the separators of a statement or a page comes back as it was sent', async () => {
  const { wendy, inspection } = await company(server);
  const texts = ['one\ntwo\r\n', '\\n\\', '}\u0001{', '"},{"', 'NULL', 'día 🦺\u2028'];
  await wendy.writeAll(
    'record',
    texts.map((notes) => inspection({ notes })),
  );
  expect((await wendy.pull()).records.map(({ answers }) => answers.notes)).toEqual(texts);
});

test('rows that go by column keep their nulls, and a stray line break stores none of them', async () => {
  await pool.query('create table planted (id integer primary key, note text)');
  const insert = insertByColumn('planted', { id: 'integer', note: 'text' });
  const rows = [null, null, 'kept', null].map((note, id) => ({ id, note }));
  await insert(pool, rows.slice(0, 1));
  await insert(pool, rows.slice(1));
  await expect(insert(pool, [{ id: 9, note: 'a\nb' }])).rejects.toThrow('not-null');
  expect((await pool.query('table planted order by id')).rows).toEqual(rows);
});

test.each([
  ['in PostgreSQL', (db) => db.query('select 1 / 0'), 'division by zero'],
  ['before it is sent', async () => new Date(NaN).toISOString(), 'Invalid time'],
])('a commit that does not wait stores nothing if a statement fails %s', async (_, fail, why) => {
  const attempt = transaction(pool, (db, commitAfter) =>
    commitAfter(Promise.all([db.query('create table half_done ()'), fail(db)])),
  );
  await expect(attempt).rejects.toThrow(why);
  await expect(pool.query('table half_done')).rejects.toThrow('does not exist');
});

test('a statement that starts after its commit has gone is refused, since it holds no lock', async () => {
  const [wait, late] = ['select pg_advisory_xact_lock(1)', 'create table late ()'].map(statement);
  const holder = await pool.connect();
  await holder.query('select pg_advisory_lock(1)');
  const attempt = transaction(pool, async (db, commitAfter) => {
    const committed = commitAfter(wait(db).then(() => late(db)));
    await nextTurn();
    holder.release(true);
    return committed;
  });
  await expect(attempt).rejects.toThrow('after its commit');
  await expect(pool.query('table late')).rejects.toThrow('does not exist');
});
