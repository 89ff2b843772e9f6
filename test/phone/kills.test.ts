import { describe, expect, test } from 'vitest';
import {
  answered,
  inspect,
  punch,
  raiseDefect,
  recordOn,
  shiftsOn,
  startInspection,
  submit,
  withPhotos,
} from '../support/capture';
import { atEachWrite } from '../support/each-write';
import { addHistory } from '../support/history';
import { HOUR, MINUTE } from '../support/manual-clock';
import { createPhone } from '../support/phone';
import { openSite } from '../support/site';
import { platforms } from '../support/storage';

describe.each(platforms)('killed at each write on %s', (platform) => {
  test('Submit leaves a whole draft or a whole submission, never neither or both', async () => {
    const outcomes = new Set();
    await atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      await phone.setOnline(false);
      const draft = await withPhotos(phone, await startInspection(phone, { notes: 'Bay 4' }), 1);
      const killed = await phone.killDuring(nth, () => submit(phone, draft));
      await phone.launch();

      const item = phone.app.outbox.items().get(draft.subject.id);
      const held = [item.draft?.value, ...item.writes.map(({ body }) => body)].filter(Boolean);
      expect(held).toMatchObject([{ answers: draft.value.answers, media: draft.value.media }]);
      outcomes.add(item.draft ? 'draft' : 'queued');
      return killed;
    });
    expect([...outcomes]).toEqual(['draft', 'queued']);
  });

  test('sending delivers each item and file once', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      await phone.setOnline(false);
      await inspect(phone, { photos: 2 });
      await raiseDefect(phone, { photos: 1 });
      await punch(phone, 'in');
      const killed = await phone.killDuring(nth, () => phone.setOnline(true));
      await phone.launch();

      expect(site.tables.writes.size).toBe(3);
      expect([...site.tables.media.values()].filter(({ content }) => content)).toHaveLength(3);
      expect(phone.app.outbox.items().size).toBe(0);
      expect(await phone.rows(site.projectId)).toHaveLength(2);
      return killed;
    }));

  test('a pull that reloads a project misses nothing, even if access then changes back', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const id = await inspect(await site.phoneOf(site.supervisor));
      await phone.settle();
      await phone.sync();
      await site.admin.updatePerson(site.worker.id, { role: 'supervisor' });
      const killed = await phone.killDuring(nth, phone.sync);
      await site.admin.updatePerson(site.worker.id, { role: 'worker' });
      await phone.launch();

      expect(await phone.rows(site.projectId)).toMatchObject([{ id, title: 'Scaffold' }]);
      expect(await recordOn(phone, id)).toMatchObject({ answers: { secure: 'yes' } });
      return killed;
    }));

  test('a pull that takes a module away leaves delivered work delivered', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      await raiseDefect(phone);
      await phone.settle();
      await site.admin.setModules(['forms']);
      const killed = await phone.killDuring(nth, phone.sync);
      await phone.launch();

      expect(phone.counts).toMatchObject({ refused: 0, unsynced: 0 });
      expect(await phone.rows(site.projectId)).toEqual([]);
      return killed;
    }));

  test('a pull leaves nothing behind of what a restore then loses', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const restore = await site.backUp();
      await addHistory(site, 1);
      const killed = await phone.killDuring(nth, phone.sync);
      await restore();
      await phone.launch();

      expect(await phone.rows(site.projectId)).toEqual([]);
      return killed;
    }));

  test('a clock-in is recorded once or not at all', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const killed = await phone.killDuring(nth, () => punch(phone, 'in'));
      await phone.launch();
      await phone.launch();

      const recorded = site.tables.clockEvents.size;
      // iOS needs two writes to store the tap itself.
      expect(recorded).toBe(nth > (platform === 'ios' ? 2 : 1) ? 1 : 0);
      expect(await shiftsOn(phone)).toHaveLength(recorded);
      expect(phone.counts.unsynced).toBe(0);
      return killed;
    }));

  test('a draft never names a photo that is not there', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const draft = await withPhotos(phone, await startInspection(phone), 1);
      const killed = await phone.killDuring(nth, () => withPhotos(phone, draft, 1));
      await phone.launch();

      await submit(phone, phone.app.drafts.find('record', draft.subject.id));
      await phone.settle();
      expect(phone.counts.unsynced).toBe(0);
      await site.clock.advance(MINUTE);
      const kept = [...phone.disk.files.keys()].filter((name) => name.includes('/own/'));
      expect(kept).toHaveLength(site.tables.media.size);
      return killed;
    }));

  test('a deleted draft is whole or gone', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = await site.phoneOf(site.worker, platform);
      const draft = await startInspection(phone);
      await phone.app.drafts.save(draft);
      await phone.app.drafts.save(answered(draft, { notes: 'Latest' }));
      const killed = await phone.killDuring(nth, () => phone.app.drafts.discard(draft));
      await phone.launch();

      const notes = phone.app.drafts.find('record', draft.subject.id)?.value.answers.notes;
      expect(killed ? ['Latest', undefined] : [undefined]).toContain(notes);
      return killed;
    }));

  test('a first sign-in can always be finished', () =>
    atEachWrite(async (nth) => {
      const site = await openSite();
      const phone = createPhone(site, platform);
      await phone.launch();
      const killed = await phone.killDuring(nth, () => phone.signIn(site.worker));
      await phone.launch();
      await phone.signIn(site.worker);

      await inspect(phone);
      await phone.settle();
      expect(site.tables.records.size).toBe(1);
      return killed;
    }));
});

test('a clock-in that was waiting for GPS keeps the time of its tap', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  const at = site.clock.iso();
  phone.hardware.gps = 'hangs';
  void punch(phone, 'in');
  await phone.settle();
  phone.kill();
  await site.clock.advance(3 * HOUR);
  await phone.launch();

  expect([...site.tables.clockEvents.values()]).toMatchObject([{ at, distanceM: null }]);
});

test.each([
  { returned: 1, outcome: 'goes into its field' },
  { returned: 0, outcome: 'is asked for again' },
])('killed behind the camera, the draft is safe and the photo $outcome', async ({ returned }) => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker, 'android');
  const draft = await startInspection(phone, { notes: 'Half done' });
  phone.hardware.camera = 'staysOpen';
  void withPhotos(phone, draft, 1);
  await phone.settle();
  phone.hardware.pendingPhotos = returned;
  await phone.launch();

  const { answers, media } = phone.app.drafts.find('record', draft.subject.id).value;
  expect(answers.notes).toBe('Half done');
  expect(media).toHaveLength(returned);
  expect(answers.photos ?? []).toEqual(media.map(({ id }) => id));
  expect(phone.app.photos.interrupted.getState().photo.recovered).toBe(returned > 0);

  await phone.launch();
  expect(phone.app.photos.interrupted.getState().photo).toBeNull();
});

test('killed behind the camera, an item’s photo comes back beside its note', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker, 'android');
  const draft = await startInspection(phone);
  draft.value.remarks = { secure: { note: 'One tie loose' } };
  phone.hardware.camera = 'staysOpen';
  void phone.app.photos.add({
    draft,
    source: 'camera',
    fieldKey: 'secure',
    asRemark: true,
    room: 1,
  });
  await phone.settle();
  phone.hardware.pendingPhotos = 1;
  await phone.launch();

  const { answers, remarks, media } = phone.app.drafts.find('record', draft.subject.id).value;
  expect(answers).toEqual({ secure: 'yes' });
  expect(remarks).toEqual({ secure: { note: 'One tie loose', photos: [media[0].id] } });
});
