import { randomUUID } from 'node:crypto';
import { freeze, recordCopySchema, recordWriteSchema } from '@toeboard/domain';
import { describe, expect, test } from 'vitest';
import { days } from '../src/durations';
import { company, photo, serverForFile, verdictOf } from './support';

const server = await serverForFile();
const revisionOf = (record) => freeze(recordWriteSchema.parse(record)).hash;
const lostNotes = ({ conflicts }) => (conflicts ?? []).map(({ content }) => content.answers.notes);

test('a record is returned, mended and approved, and keeps its history', async () => {
  const { wendy, sam, inspection, edit, review } = await company(server);
  const record = inspection();
  const first = await wendy.write('record', record);
  await sam.write('review', review(first, 'returned', 'Say more'));
  expect(await wendy.record(record.id)).toMatchObject({
    status: 'returned',
    reviewerId: sam.id,
    reviewComment: 'Say more',
  });

  const mended = await wendy.write('record', edit(record, first.revision, 'More'));
  expect(await sam.record(record.id)).toMatchObject({ status: 'submitted', reviewComment: null });
  await sam.write('review', review(mended));

  const stored = await wendy.record(record.id);
  expect(stored).toMatchObject({
    status: 'approved',
    reference: 1,
    revision: mended.revision,
    authorName: 'Wendy',
    conflicts: null,
  });
  expect(
    stored.history.map(({ action, actorName, comment }) => [action, actorName, comment]),
  ).toEqual([
    ['submitted', 'Wendy', null],
    ['returned', 'Sam', 'Say more'],
    ['submitted', 'Wendy', null],
    ['approved', 'Sam', null],
  ]);
  const earlier = await sam.get(`/records/${record.id}/revisions/${first.revision}`);
  expect(recordCopySchema.parse(earlier.json()).content).toEqual(record);
});

test('a client that knows nothing of revisions mends a returned record by sending it again', async () => {
  const { wendy, sam, inspection, edit, review } = await company(server);
  const record = inspection({}, { media: undefined });
  await sam.write('review', review(await wendy.write('record', record), 'returned', 'Again'));
  await wendy.write('record', edit(record, undefined, 'Mended'));
  expect(await wendy.record(record.id)).toMatchObject({ status: 'submitted', conflicts: null });
});

test('promise 6: approved content never changes, and every losing copy can still be viewed', async () => {
  const { wendy, sam, inspection, withPhotos, review } = await company(server);
  const record = inspection();
  const first = await wendy.write('record', record);
  await sam.write('review', review(first));

  const file = await photo();
  const late = withPhotos([file], { id: record.id, baseRevision: first.revision });
  const lost = await wendy.write('record', late);
  expect(lost).toMatchObject({ code: 'record_approved', reference: 1, missingMedia: [file.id] });
  await wendy.upload(record.id, file);
  expect(await wendy.write('record', late)).toEqual({ ...lost, missingMedia: [] });

  expect(await wendy.record(record.id)).toMatchObject({
    status: 'approved',
    revision: first.revision,
    media: [],
    conflicts: [{ content: late }],
  });
  expect((await sam.record(record.id)).conflicts).toBeNull();
  for (const url of [`/records/${record.id}/revisions/${lost.revision}`, `/media/${file.id}`]) {
    expect((await wendy.get(url)).statusCode).toBe(200);
    expect(verdictOf(await sam.get(url))).toBe('403 not_author');
  }
});

describe('edits from two phones', () => {
  async function submitted() {
    const site = await company(server);
    const record = site.inspection({}, { updatedAt: site.ago(50) });
    const first = await site.wendy.write('record', record);
    const editAt = (minutesAgo, notes) =>
      site.edit(record, first.revision, notes, site.ago(minutesAgo));
    return { ...site, record, first, editAt };
  }

  test.each([
    ['in order', ['older', 'newer'], [200, 200]],
    ['late', ['newer', 'older'], [200, 409]],
  ])('the newer wins when they arrive %s', async (_name, order, statuses) => {
    const { wendy, record, editAt } = await submitted();
    for (const [index, notes] of order.entries()) {
      const { status } = await wendy.write('record', editAt(notes === 'older' ? 20 : 10, notes));
      expect(status).toBe(statuses[index]);
    }
    const stored = await wendy.record(record.id);
    expect([stored.answers.notes, lostNotes(stored)]).toEqual(['newer', ['older']]);
  });

  test('interleaved chains end on the newest edit and keep each loser', async () => {
    const { wendy, record, editAt, edit, ago } = await submitted();
    const [a1, b1] = [editAt(40, 'a1'), editAt(30, 'b1')];
    const [a2, b2] = [
      edit(record, revisionOf(a1), 'a2', ago(10)),
      edit(record, revisionOf(b1), 'b2', ago(20)),
    ];
    await wendy.writeAll('record', [a1, b1, a2, b2]);
    const stored = await wendy.record(record.id);
    expect([stored.answers.notes, lostNotes(stored)]).toEqual(['a2', ['a1', 'b1', 'b2']]);
  });

  test('a review counts as a change, so a copy made before a Return loses to it', async () => {
    const { wendy, sam, record, first, edit, ago, review } = await submitted();
    await sam.write('review', review(first, 'returned', 'Redo'));
    const copy = edit(record, null, 'Unaware', ago(5));
    expect((await wendy.write('record', copy)).code).toBe('record_changed');
    expect((await wendy.record(record.id)).status).toBe('returned');
  });

  test('a clock that runs a year fast does not make an older edit win', async () => {
    const { wendy, editAt, ago } = await submitted();
    const year = days(365) / 60_000;
    await wendy.write('record', editAt(10, 'newer'), ago());
    const fast = await wendy.write('record', editAt(20 - year, 'older'), ago(-year));
    expect(fast.code).toBe('record_changed');
  });

  test.each(['1970-01-01T00:05:00Z', '2099-01-01T00:00:00Z'])(
    'a resubmission lands from a phone set to %s',
    async (phoneTime) => {
      const { wendy, sam, record, first, edit, review, ago } = await submitted();
      await sam.write('review', review(first, 'returned', 'Redo'));
      const { cursor } = await sam.pull();
      const before = ago();
      await wendy.write('record', edit(record, first.revision, 'Mended', phoneTime), phoneTime);
      const [stored] = (await sam.pull({ since: cursor })).records;
      expect(stored.status).toBe('submitted');
      expect(stored.submittedAt >= before && stored.submittedAt <= ago()).toBe(true);
    },
  );
});

test('an edit that overtakes its record waits, and a list may hold both', async () => {
  const { wendy, inspection, edit } = await company(server);
  const record = inspection();
  const second = edit(record, revisionOf(record), 'Second');
  const results = await wendy.writeAll('record', [second, record, second]);
  expect(results.map(({ status }) => status)).toEqual([424, 200, 200]);
  expect(await wendy.record(record.id)).toMatchObject({
    answers: { notes: 'Second' },
    conflicts: null,
  });
});

test('a record keeps its project, kind and template version, and a diary its date', async () => {
  const { sam, inspection, diary, addProject, join } = await company(server);
  const elsewhere = (await addProject()).id;
  await join(sam, elsewhere);
  const [record, day] = [inspection(), diary()];
  await sam.writeAll('record', [record, day]);
  const results = await sam.writeAll('record', [
    { ...record, projectId: elsewhere },
    diary({ id: record.id }),
    { ...record, templateVersion: 2 },
    { ...day, date: '2027-03-15' },
  ]);
  expect(results.map(({ message }) => message)).toEqual(
    ['project', 'kind', 'template', 'date'].map((what) => `This record’s ${what} cannot change.`),
  );
});

describe('reviews', () => {
  test('a review waits for its record and its revision', async () => {
    const { wendy, sam, inspection, edit, review } = await company(server);
    const record = inspection();
    const second = edit(record, revisionOf(record), 'Second');
    const approval = review({ id: record.id, revision: revisionOf(second) });
    for (const next of [record, second]) {
      expect((await sam.write('review', approval)).code).toBe('predecessor_missing');
      await wendy.write('record', next);
    }
    expect((await sam.write('review', approval)).status).toBe(200);
  });

  test('a review of a superseded revision is stale, and stays so on replay', async () => {
    const { wendy, sam, inspection, edit, review } = await company(server);
    const record = inspection();
    const approval = review(await wendy.write('record', record));
    await wendy.write('record', edit(record, approval.revision, 'Changed'));
    const stale = await sam.write('review', approval);
    expect(stale).toMatchObject({ code: 'review_stale', receipt: expect.any(String) });
    expect(await sam.write('review', approval)).toEqual(stale);
    expect((await sam.record(record.id)).history.map(({ action }) => action)).toEqual([
      'submitted',
      'submitted',
    ]);
  });

  test('of two supervisors who review at once, exactly one counts', async () => {
    const { wendy, sam, hire, inspection, review } = await company(server);
    const sue = await hire('Sue', 'supervisor', ['approve']);
    const first = await wendy.write('record', inspection());
    const [sams, sues] = await Promise.all([
      sam.write('review', review(first)),
      sue.write('review', review(first, 'returned', 'No')),
    ]);
    expect([sams.status, sues.status].sort()).toEqual([200, 409]);
    expect((await wendy.record(first.id)).status).toBe(sams.code ? 'returned' : 'approved');
  });
});

describe('diaries', () => {
  test('a second diary for a day becomes a revision, and its id an alias for all later calls', async () => {
    const { sam, diary, edit, review, ago } = await company(server);
    const file = await photo();
    const first = diary({ updatedAt: ago(30) });
    const second = diary({ answers: { ...first.answers, photos: [file.id] }, media: [file.media] });
    await sam.write('record', first);
    const merged = await sam.write('record', second);
    expect(merged).toMatchObject({ id: second.id, status: 200, reference: 1 });
    expect((await sam.upload(second.id, file)).statusCode).toBe(200);
    const edited = await sam.write('record', edit(second, merged.revision, 'Edited'));
    await sam.write('review', review(edited));
    expect((await sam.get(`/records/${second.id}/revisions/${edited.revision}`)).statusCode).toBe(
      200,
    );
    expect((await sam.pull()).records).toMatchObject([
      {
        id: first.id,
        aliases: [second.id],
        status: 'approved',
        answers: { notes: 'Edited' },
        conflicts: [{ content: first }],
      },
    ]);
  });

  test('there is one for each date and author, however they arrive', async () => {
    const { sam, hire, diary } = await company(server);
    const sue = await hire('Sue', 'supervisor');
    await Promise.all([
      sam.writeAll('record', [diary(), diary(), diary({ date: '2027-03-15' })]),
      sam.write('record', diary()),
      sue.write('record', diary()),
    ]);
    const { records } = await sam.pull();
    expect(
      records.map((each) => `${each.authorName} ${each.date} ${each.aliases?.length ?? 0}`).sort(),
    ).toEqual(['Sam 2027-03-14 2', 'Sam 2027-03-15 0', 'Sue 2027-03-14 0']);
  });

  test('without a date, the day is the one at the site', async () => {
    const { sam, by, projectId, diary } = await company(server);
    await server.setUp.updateProject(by, projectId, { timeZone: 'Pacific/Kiritimati' });
    const undated = diary({ date: undefined, createdAt: '2026-03-13T11:00:00Z' });
    await sam.write('record', undated);
    await sam.write('record', { ...undated, id: randomUUID() });
    expect((await sam.pull()).records).toMatchObject([{ date: '2026-03-14' }]);
  });
});
