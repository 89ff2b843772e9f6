import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { company, photo, serverForFile } from './support';

const server = await serverForFile();

async function raised() {
  const site = await company(server);
  const defect = site.defect({ assigneeId: site.wendy.id, dueDate: '2027-03-14' });
  await site.sam.write('defect', defect);
  const take = (who, action, more = {}) =>
    who.write('defectEvent', site.step(defect, action, more));
  return { ...site, defect, take };
}

test('a defect goes from open to closed, each step by the right person', async () => {
  const { wendy, sam, hire, defect, step, take } = await raised();
  const sue = await hire('Sue', 'supervisor');
  expect((await take(sam, 'start')).code).toBe('not_assignee');
  await wendy.writeAll('defectEvent', [
    step(defect, 'start'),
    step(defect, 'resolve', { note: 'Nailed' }),
  ]);
  expect((await take(wendy, 'close')).code).toBe('supervisor_only');
  expect((await take(sue, 'close')).code).toBe('grant_missing');
  expect(await take(sam, 'close')).toMatchObject({ status: 200, reference: 1 });
  expect(await sue.defect(defect.id)).toMatchObject({
    status: 'closed',
    createdByName: 'Sam',
    assigneeName: 'Wendy',
    dueDate: '2027-03-14',
    events: [
      { action: 'start' },
      { note: 'Nailed', actorName: 'Wendy', applied: true },
      { action: 'close' },
    ],
  });
});

test('a stale "resolved" cannot undo a reopen, but its note and photo are kept', async () => {
  const { wendy, sam, defect, step, take } = await raised();
  await take(wendy, 'start');
  await take(wendy, 'resolve');
  await take(sam, 'reopen');
  await take(wendy, 'start', { reopenCount: 1 });

  const file = await photo();
  const late = step(defect, 'resolve', { reopenCount: 0, note: 'Done', media: [file.media] });
  const stale = await wendy.write('defectEvent', late);
  expect(stale).toMatchObject({ code: 'defect_changed', missingMedia: [file.id] });
  expect(await wendy.write('defectEvent', late)).toEqual(stale);
  await wendy.upload(defect.id, file);

  const stored = await sam.defect(defect.id);
  expect(stored).toMatchObject({ status: 'inProgress', reopenCount: 1 });
  expect(stored.events.at(-1)).toMatchObject({ ...late, applied: false });
  expect((await sam.get(`/media/${file.id}`)).rawPayload).toEqual(file.content);
});

test('a step waits for its defect, and for a reopen that the server has not seen', async () => {
  const { wendy, sam, step, take } = await raised();
  expect((await wendy.write('defectEvent', step({ id: randomUUID() }, 'start'))).status).toBe(424);
  expect((await take(sam, 'start', { reopenCount: 1 })).status).toBe(424);
});

test('a step waits for the one that it follows, even from someone who is not yet the assignee', async () => {
  const { sam, defect, step } = await raised();
  const assign = step(defect, 'assign', { assigneeId: sam.id });
  const start = step(defect, 'start', { followsEventId: assign.id });
  const results = await sam.writeAll('defectEvent', [start, assign, start]);
  results.push(
    await sam.write('defectEvent', step(defect, 'resolve', { followsEventId: start.id })),
  );
  expect(results.map(({ status }) => status)).toEqual([424, 200, 200, 200]);
});

test('a replayed step gets its first answer after the defect is reassigned', async () => {
  const { wendy, sam, defect, step, take } = await raised();
  const start = step(defect, 'start');
  const first = await wendy.write('defectEvent', start);
  await take(sam, 'assign', { assigneeId: sam.id });
  expect(await wendy.write('defectEvent', start)).toEqual(first);
  expect((await take(wendy, 'resolve')).code).toBe('not_assignee');
});

test('assigning keeps what is left out, and clears what is null', async () => {
  const { wendy, sam, defect, take } = await raised();
  await take(sam, 'assign', { dueDate: null });
  expect(await sam.defect(defect.id)).toMatchObject({ assigneeId: wendy.id, dueDate: null });
});

test('a defect is accepted although its assignee has left, its asset has moved and its check is a draft', async () => {
  const { wendy, sam, by, defect, leave, addAsset, addProject } = await company(server);
  const asset = await addAsset();
  await server.setUp.moveAsset(by, asset.id, (await addProject()).id);
  await leave(wendy);
  const links = { assetId: asset.id, sourceRecordId: randomUUID() };
  const { id } = await sam.write('defect', defect({ assigneeId: wendy.id, ...links }));
  expect(await sam.defect(id)).toMatchObject({ assigneeId: null, ...links });
});

test('ids from another organisation are refused', async () => {
  const [{ sam, defect, step }, theirs] = [await company(server), await raised()];
  const theirRecord = await theirs.wendy.write('record', theirs.inspection());
  const results = await sam.writeAll('defect', [
    defect({ assigneeId: theirs.wendy.id }),
    defect({ assetId: (await theirs.addAsset()).id }),
    defect({ sourceRecordId: theirRecord.id }),
    defect(),
  ]);
  expect(results.map(({ code }) => code)).toEqual([
    'unknown_person',
    'unknown_asset',
    'invalid',
    undefined,
  ]);
  const assign = step(results[3], 'assign', { assigneeId: theirs.wendy.id });
  expect((await sam.write('defectEvent', assign)).code).toBe('unknown_person');
});
