import { randomUUID } from 'node:crypto';
import { freeze, limits, recordWriteSchema } from '@toeboard/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { company, idsOf, serverForFile, times, verdictOf } from './support';

const server = await serverForFile({ settings: { logLevel: 'silent' } });
const codesOf = (results) => results.map(({ code }) => code ?? 'ok');

describe('promise 3: any request can be repeated, even concurrently, with one effect', () => {
  test('every kind of write', async () => {
    const { sam, projectId, ...make } = await company(server);
    async function repeat(type, body) {
      const staggered = times(12, async (index) => {
        await new Promise((resolve) => setTimeout(resolve, index));
        return sam.write(type, body);
      });
      const [first, ...rest] = [
        ...(await Promise.all(staggered)),
        ...(await sam.writeAll(type, [body, body])),
      ];
      expect(first.status).toBe(200);
      expect(rest).toEqual(rest.map(() => first));
      return first;
    }
    await repeat('review', make.review(await repeat('record', make.inspection())));
    await repeat(
      'defectEvent',
      make.step(await repeat('defect', make.defect()), 'comment', { note: 'Seen' }),
    );
    await repeat('clockEvent', make.punch());
    const stored = await server.pool.query('select from writes where project_id = $1', [projectId]);
    expect(stored.rowCount).toBe(5);
  });

  test('a late retry cannot undo a Return', async () => {
    const { wendy, sam, inspection, review } = await company(server);
    const record = inspection();
    const first = await wendy.write('record', record);
    await sam.write('review', review(first, 'returned', 'Add the depth'));
    const reordered = Object.fromEntries(
      Object.entries({ ...record, syncState: 'pending' }).reverse(),
    );
    expect(await wendy.write('record', reordered)).toEqual(first);
    expect((await wendy.record(record.id)).status).toBe('returned');
  });
});

test('promise 7: no work is sent under another user’s name', async () => {
  const { wendy, sam, inspection, defect, punch, edit } = await company(server);
  const record = inspection({}, { authorId: sam.id });
  const { revision } = await wendy.write('record', record);
  await wendy.write('defect', defect({ createdBy: sam.id }));
  await wendy.write('clockEvent', punch('in', { userId: sam.id }));
  const { records, defects, clockEvents } = await sam.pull();
  expect([records[0].authorId, defects[0].createdBy, clockEvents[0].userId]).toEqual(
    times(3, () => wendy.id),
  );
  const sams = await sam.writeAll('record', [record, edit(record, revision, 'Mine now')]);
  expect(codesOf(sams)).toEqual(['not_author', 'not_author']);
});

test('a revision is the hash that the phone works out offline', async () => {
  const { wendy, inspection } = await company(server);
  const record = inspection({ notes: 'Zażółć, عربي, 🚧' });
  const { revision } = await wendy.write('record', record);
  expect(revision).toBe(freeze(recordWriteSchema.parse(record)).hash);
});

test('a list is answered in order, and a bad item fails alone and takes no reference', async () => {
  const { wendy, inspection, defect } = await company(server);
  const list = [
    inspection(),
    inspection({ depth: 11 }),
    null,
    inspection({}, { projectId: randomUUID() }),
    inspection({}, { status: 'approved' }),
    inspection(),
  ];
  const results = await wendy.writeAll('record', list);
  expect(codesOf(results)).toEqual(['ok', 'invalid', 'invalid', 'not_member', 'invalid', 'ok']);
  expect(idsOf(results)).toEqual(list.map((item) => item?.id ?? null));
  expect(results[1].message).toBe('answers.depth: above max (10)');
  const next = await wendy.write('defect', defect());
  expect([results[0].reference, results[5].reference, next.reference]).toEqual([1, 2, 3]);
  expect(await wendy.writeAll('record', [])).toEqual([]);
});

test('an item that the database rejects holds up nobody who shared its commit', async () => {
  const { wendy, sam, inspection } = await company(server);
  const list = times(7, () => inspection());
  await server.pool.query(`alter table records add check (id <> '${list[4].id}')`);
  const [results, sams] = await Promise.all([
    wendy.writeAll('record', list),
    sam.write('record', inspection()),
  ]);
  expect(codesOf([...results, sams])).toEqual(
    times(8, (index) => (index === 4 ? 'internal' : 'ok')),
  );
  const references = (await sam.pull()).records.map(({ reference }) => reference);
  expect(references.sort()).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('an id is taken by its first write, even from another organisation at the same moment', async () => {
  const [ours, theirs] = [await company(server), await company(server)];
  const id = randomUUID();
  const raced = await Promise.all(
    [ours, theirs].map((each) => each.wendy.write('record', each.inspection({}, { id }))),
  );
  expect(codesOf(raced).sort()).toEqual(['id_taken', 'ok']);
  const punch = ours.punch();
  const punches = await ours.wendy.writeAll('clockEvent', [punch, { ...punch, type: 'out' }]);
  expect(codesOf(punches)).toEqual(['ok', 'id_taken']);
});

test('a refused write is judged afresh once access returns', async () => {
  const { wendy, inspection, leave, join } = await company(server);
  const record = inspection();
  await leave(wendy);
  expect((await wendy.write('record', record)).code).toBe('not_member');
  await join(wendy);
  expect(await wendy.write('record', record)).toMatchObject({ status: 200, reference: 1 });
});

test('limits are refused by name', async () => {
  const { wendy, inspection, punch } = await company(server);
  const longAnswers = (count) =>
    Object.fromEntries(times(count, (n) => [`q${n}`, 'x'.repeat(limits.textCharacters)]));
  expect((await wendy.write('record', inspection(longAnswers(30)))).code).toBe('record_too_large');
  expect(verdictOf(await wendy.post('/records', inspection(longAnswers(220))))).toBe(
    '413 request_too_large',
  );
  const tooMany = times(limits.listItems + 1, () => punch());
  expect(verdictOf(await wendy.post('/clock-events', tooMany))).toBe('413 list_too_long');
});

test('whatever can be typed or pasted syncs, and comes back the same', async () => {
  const { wendy, inspection } = await company(server);
  const typed = [
    ...fc
      .sample(fc.string({ unit: 'grapheme' }), { seed: 1, numRuns: 60 })
      .filter((text) => !text.includes('\0')),
    `'); drop table records; -- \\u0000 "}{" %s $1 \n\t\u2028`,
  ];
  await wendy.writeAll(
    'record',
    [...typed, 'a\0b\ud800'].map((notes) => inspection({ notes })),
  );
  const { records } = await wendy.pull();
  expect(records.map(({ answers }) => answers.notes)).toEqual([...typed, 'a\ufffdb\ufffd']);
});

test('no value in any field causes a server error, or a page that a phone cannot read', async () => {
  const { sam, ...make } = await company(server);
  const [record, defect] = [
    await sam.write('record', make.inspection()),
    await sam.write('defect', make.defect()),
  ];
  const position = { lat: 1, lng: 1, accuracyM: 1 };
  const valid = {
    record: () =>
      make.diary({ date: undefined, submittedAt: null, templateVersion: null, ...position }),
    review: () => ({ ...make.review(record), at: null }),
    defect: () => make.defect({ dueDate: null, assigneeId: null }),
    defectEvent: () => make.step(defect, 'assign', { dueDate: null, reopenCount: 0 }),
    clockEvent: () => make.punch('in', { sequence: 1, ...position }),
  };
  const odd = [
    ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 2, numRuns: 12 }),
    ...[
      '1000-01-01T00:00:00+23:59',
      '9998-12-31T23:59:59.999999-23:59',
      '0000-01-01',
      '9998-12-31',
    ],
    ...[randomUUID().toUpperCase(), '', 5e-324, 1e308, 2 ** 31, -1],
  ];
  for (const type of Object.keys(valid)) {
    for (const key of Object.keys(valid[type]())) {
      const results = await sam.writeAll(
        type,
        odd.map((value) => ({ ...valid[type](), [key]: value })),
      );
      expect(codesOf(results), `${type}.${key}`).not.toContain('internal');
    }
  }
  await sam.pullPages();
});
