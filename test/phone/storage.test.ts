import { describe, expect, test } from 'vitest';
import {
  answered,
  inspect,
  punch,
  raiseDefect,
  startInspection,
  submit,
  withPhotos,
} from '../support/capture';
import { codeOf } from '../support/code-of';
import { atEachWrite } from '../support/each-write';
import { DAY } from '../support/manual-clock';
import { openSite } from '../support/site';
import { platforms } from '../support/storage';

function noSpace(): never {
  throw new Error('No space left on device');
}

const savedDraft = (phone, draft) => phone.app.drafts.find('record', draft.subject.id)?.value;

describe.each(platforms)('with each write failing in turn on %s', (platform) => {
  test('an autosave says "not saved" and the old value survives', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const draft = await startInspection(phone, { notes: 'Old' });
      await phone.app.drafts.save(draft);
      phone.disk.plan(nth, noSpace);
      const code = await codeOf(phone.app.drafts.save(answered(draft, { notes: 'New' })));
      const failed = !phone.disk.cancelPlan();

      const expected = code ? ['not_saved', 'Old'] : [null, 'New'];
      expect([code, savedDraft(phone, draft).answers.notes]).toEqual(expected);
      await phone.launch();
      expect([code, savedDraft(phone, draft).answers.notes]).toEqual(expected);
      return failed;
    }));

  test('whatever signing out and in then shows survives a kill', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const draft = await startInspection(phone, { notes: 'Old' });
      await phone.app.drafts.save(draft);
      phone.disk.plan(nth, noSpace);
      await codeOf(phone.app.drafts.save(answered(draft, { notes: 'New' })));
      const failed = !phone.disk.cancelPlan();
      await phone.session.signOut();
      await phone.signIn(site.worker);
      const shown = savedDraft(phone, draft);
      await phone.launch();

      expect(savedDraft(phone, draft)).toEqual(shown);
      return failed;
    }));

  test('a first save that is tried again survives a kill', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const draft = await startInspection(phone, { notes: 'Kept' });
      phone.disk.plan(nth, noSpace);
      await codeOf(phone.app.drafts.save(draft));
      const failed = !phone.disk.cancelPlan();
      await phone.app.drafts.save(draft);
      phone.disk.files.clear();
      await phone.launch();

      expect(savedDraft(phone, draft).answers.notes).toBe('Kept');
      return failed;
    }));

  test('a photo is in the draft exactly when the app said so', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const draft = await withPhotos(phone, await startInspection(phone), 1);
      phone.disk.plan(nth, noSpace);
      const code = await codeOf(withPhotos(phone, draft, 1));
      const failed = !phone.disk.cancelPlan();
      await phone.launch();

      expect([code, savedDraft(phone, draft).media.length]).toEqual(
        code ? ['not_saved', 1] : [null, 2],
      );
      return failed;
    }));

  test('an asset that has left the project goes, from the screen and from storage', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const { projectId, admin } = site;
      const asset = await admin.addAsset({ projectId, tag: '1', name: 'Prop', type: 'Prop' });
      const phone = await site.phoneOf(site.worker, platform);
      const assets = () => phone.app.cache.project(projectId).assets.all();
      expect(await assets()).toHaveLength(1);
      await admin.moveAsset(asset.id, (await site.addProject('B')).id);
      phone.disk.plan(nth, noSpace);
      await phone.sync();
      const failed = !phone.disk.cancelPlan();
      await phone.sync();

      expect(await assets()).toEqual([]);
      await phone.launch();
      expect(await assets()).toEqual([]);
      return failed;
    }));

  test('a pull leaves its cursor, says so, and then mends itself', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const before = phone.app.cache.position.getState();
      const id = await inspect(await site.phoneOf(site.supervisor));
      await phone.settle();
      phone.disk.plan(nth, noSpace);
      await phone.sync();
      const failed = !phone.disk.cancelPlan();

      const moved = phone.app.cache.position.getState().cursor !== before.cursor;
      expect(phone.status.trouble).toBe(moved ? null : 'not_saved');
      await site.clock.advance(5000);
      await phone.setOnline(false);
      await phone.launch();
      expect(await phone.rows(site.projectId)).toMatchObject([{ id }]);
      return failed;
    }));
});

test('a full phone still opens, refuses to pretend, and carries on once there is room', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  const draft = await startInspection(phone);
  await phone.app.drafts.save(draft);
  phone.disk.freeBytes = 0;
  await phone.launch();

  expect(await codeOf(submit(phone, draft))).toBe('not_saved');
  expect(await codeOf(punch(phone, 'in'))).toBe('not_saved');
  expect(phone.counts).toMatchObject({ drafts: 1, pending: 0 });

  phone.disk.freeBytes = 1e9;
  await submit(phone, draft);
  await phone.settle();
  expect(site.tables.records.size).toBe(1);
});

test('an unreadable store is never taken for an empty one', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  await phone.setOnline(false);
  await inspect(phone, { photos: 1 });
  await phone.settle();
  phone.disk.unreadable = true;
  const { writes } = phone.disk.usage;
  await phone.launch();
  expect(phone.phase).toBe('unreadable');
  expect(phone.disk.usage.writes).toBe(writes);

  phone.disk.unreadable = false;
  await phone.session.start();
  expect(phone.counts.pending).toBe(1);
});

describe('when Android deletes its database', () => {
  test('drafts, queued work and photos come back from their files', async () => {
    const site = await openSite();
    const phone = await site.phoneOf(site.worker, 'android');
    await phone.setOnline(false);
    const draft = await withPhotos(phone, await startInspection(phone), 1);
    await raiseDefect(phone, { photos: 2 });
    await punch(phone, 'in');
    phone.kill();
    phone.disk.deleteDatabase();
    await phone.launch();
    await phone.setOnline(true);
    await phone.signIn(site.worker);

    await submit(phone, phone.app.drafts.find('record', draft.subject.id));
    await phone.settle();
    expect(site.tables.writes.size).toBe(3);
    expect(phone.counts.unsynced).toBe(0);
  });

  test('second copies that are missing hold up neither the launch nor a save', async () => {
    const site = await openSite();
    const phone = await site.phoneOf(site.worker, 'android');
    await phone.setOnline(false);
    for (let count = 0; count < 50; count++) await inspect(phone);
    await phone.settle();
    phone.disk.files.clear();
    await phone.start();
    await inspect(phone);
    expect(phone.disk.files.size).toBe(2);

    await site.clock.advance(1);
    phone.disk.deleteDatabase();
    await phone.launch();
    await phone.setOnline(true);
    await phone.signIn(site.worker);
    expect(site.tables.records.size).toBe(51);
  });

  test('so does work whose second copy an earlier kill cut short', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, 'android');
      const draft = await startInspection(phone);
      await phone.app.drafts.save(draft);
      const killed = await phone.killDuring(nth, () => phone.app.drafts.save(draft));
      await phone.launch();
      phone.disk.deleteDatabase();
      await phone.launch();
      await phone.signIn(site.worker);

      expect(phone.counts.drafts).toBe(1);
      return killed;
    }));
});

test('a draft too large for an Android row can be read back, and leaves no file behind', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker, 'android');
  const notes = '脚手架'.repeat(400_000);
  const draft = await startInspection(phone, { notes });
  await phone.app.drafts.save(draft);
  await phone.app.drafts.save(draft);
  await phone.launch();
  expect(savedDraft(phone, draft).answers.notes === notes).toBe(true);

  await phone.app.drafts.discard(draft);
  expect([...phone.disk.files.keys()]).toEqual([]);
});

describe.each([
  '/item/',
  '/records/',
  '/list/',
  '/templates/',
  '/own-clock/',
  '/sent/',
  '/cursor',
  '/setup',
  'install',
])('damage to %s costs no work and mends itself', (keyPart) => {
  test.each(['while closed', 'while open'])('%s', async (when) => {
    const site = await openSite();
    const phone = await site.phoneOf(site.worker, 'android');
    await inspect(phone);
    await punch(phone, 'in');
    await phone.settle();
    await phone.setOnline(false);
    await inspect(phone, { photos: 1 });
    await punch(phone, 'out');
    await site.admin.publishTemplate(site.inspection);
    await phone.settle();
    phone.disk.damage(keyPart);

    if (when === 'while closed') await phone.launch();
    await phone.setOnline(true);
    await phone.signIn(site.worker);
    await site.clock.advance(60_000);
    expect(phone.status.trouble).toBeNull();
    expect(phone.app.outbox.items().size).toBe(0);
    expect(site.tables.writes.size).toBe(4);
    expect(await phone.rows(site.projectId)).toHaveLength(2);
  });
});

test('delivered photos stay for 30 days, and undelivered ones for ever', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  const photos = () => [...phone.disk.files.keys()].filter((name) => name.endsWith('.jpg')).length;
  await inspect(phone, { photos: 2 });
  await phone.settle();
  phone.link.tell({ answer: 500 }, { on: 'upload' });
  await inspect(phone, { photos: 1 });

  for (const [days, kept] of [
    [29, 3],
    [3, 1],
  ]) {
    phone.kill();
    await site.clock.advance(days * DAY);
    await phone.launch();
    await phone.launch();
    expect(photos()).toBe(kept);
  }
});

test.each(platforms)(
  'on %s an autosave costs the same however much is queued',
  async (platform) => {
    const site = await openSite();
    const phone = await site.phoneOf(site.worker, platform);
    await phone.setOnline(false);
    const draft = await startInspection(phone);
    async function bytesOfAutosave() {
      await phone.app.drafts.save(draft);
      await phone.settle();
      const before = phone.disk.usage.bytesWritten;
      await phone.app.drafts.save(draft);
      return phone.disk.usage.bytesWritten - before;
    }

    const alone = await bytesOfAutosave();
    for (let count = 0; count < 50; count++) await inspect(phone);
    expect(await bytesOfAutosave()).toBe(alone);
  },
);

test('a busy day’s work is all kept, in order, against a restore', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  const restore = await site.backUp();
  const ids = [];
  while (ids.length < 70) {
    ids.push(await inspect(phone));
    await phone.settle();
  }
  await restore();
  await phone.launch();
  expect([...site.tables.records.keys()]).toEqual(ids);
});
