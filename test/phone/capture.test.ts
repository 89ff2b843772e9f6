import { describe, expect, test } from 'vitest';
import { resizeFor } from '~/services/media/photos';
import {
  answered,
  defectOn,
  edited,
  inspect,
  projectOf,
  punch,
  raiseDefect,
  recordOn,
  shiftsOn,
  startInspection,
  submit,
  withPhotos,
  writeDiary,
} from '../support/capture';
import { codeOf } from '../support/code-of';
import { ON_SITE } from '../support/device';
import { DAY, HOUR, SECOND } from '../support/manual-clock';
import { openSite } from '../support/site';

async function onSite(who = 'supervisor') {
  const site = await openSite();
  return { site, phone: await site.phoneOf(site[who]) };
}

describe('three taps in one tick make one item', () => {
  const taps = {
    Submit: async (phone) => submit.bind(null, phone, await startInspection(phone)),
    'Save defect': async (phone) =>
      submit.bind(null, phone, phone.app.defects.start(projectOf(phone).id, { title: 'Gap' })),
    'Clock in': async (phone) => () => punch(phone, 'in'),
    async Approve(phone) {
      const record = await recordOn(phone, await inspect(phone));
      return () => phone.app.records.review(record, { decision: 'approved' });
    },
    async 'Start work'(phone) {
      const id = await raiseDefect(phone, { assigneeId: phone.app.cache.user().id });
      const defect = await defectOn(phone, id);
      return () => phone.app.defects.takeStep(defect, 'start');
    },
  };

  test.each(Object.keys(taps))('%s', async (button) => {
    const { site, phone } = await onSite();
    const tap = await taps[button](phone);
    await phone.settle();
    const before = site.tables.writes.size;
    await Promise.all([tap(), tap(), tap()]);
    await phone.settle();
    expect(site.tables.writes.size - before).toBe(1);
  });
});

describe('a draft', () => {
  test.each(['submit', 'discard'])('is not brought back by an autosave after %s', async (end) => {
    const { phone } = await onSite();
    const draft = await startInspection(phone);
    await phone.app.drafts.save(draft);
    await phone.app.drafts[end](draft);
    await phone.settle();
    await phone.app.drafts.save(draft);
    await phone.launch();
    expect(phone.app.outbox.items().size).toBe(0);
  });

  test('stays on the phone, and stays a draft when Submit is blocked', async () => {
    const { site, phone } = await onSite();
    await startInspection(phone, { notes: 'Opened, never touched' });
    const draft = answered(await startInspection(phone), { secure: null });
    await phone.app.drafts.save(draft);
    expect(await phone.app.drafts.submit(draft)).toEqual([
      { path: 'answers.secure', code: 'required' },
    ]);
    await phone.sync();
    expect(await phone.rows(site.projectId)).toMatchObject([
      { status: 'draft', syncState: 'local' },
    ]);
    expect(site.tables.writes.size).toBe(0);
  });
});

describe('a diary', () => {
  test('is the same one each time that its day is opened', async () => {
    const { phone } = await onSite();
    const open = (date) => phone.app.records.openDiary(projectOf(phone), date);
    const [id, again] = await Promise.all([open('2027-03-01'), open('2027-03-01')]);
    expect([again, await writeDiary(phone, 'Rain'), await open('2027-03-01')]).toEqual([
      id,
      id,
      id,
    ]);
    await phone.launch();
    expect(await open('2027-03-01')).toBe(id);
    expect(await open('2027-02-28')).not.toBe(id);
  });

  test('that a night shift moves to yesterday leaves today free', async () => {
    const { phone } = await onSite();
    const open = (date) => phone.app.records.openDiary(projectOf(phone), date);
    const id = await open('2027-03-01');
    await phone.app.drafts.save(
      edited(phone.app.drafts.find('record', id), { date: '2027-02-28' }),
    );
    expect(await open('2027-02-28')).toBe(id);
    expect(await open('2027-03-01')).not.toBe(id);
  });

  test('is not a worker’s to start', async () => {
    const { phone } = await onSite('worker');
    expect(await codeOf(writeDiary(phone, 'Rain'))).toBe('supervisor_only');
  });
});

describe('the clock', () => {
  test('refuses an Out with no In, and a second In on any project or day', async () => {
    const { site, phone } = await onSite();
    const { id: projectId } = await site.addProject('B');
    await site.admin.setMember({ projectId, userId: site.supervisor.id });
    expect(await codeOf(punch(phone, 'out'))).toBe('not_clocked_in');
    await punch(phone, 'in');
    expect(await codeOf(punch(phone, 'in'))).toBe('already_clocked_in');
    phone.kill();
    await site.clock.advance(DAY);
    await phone.launch();
    expect(await codeOf(phone.app.clock.punch('in', projectId))).toBe('already_clocked_in');

    const { event } = await phone.app.clock.punch('out', projectId);
    expect(event.projectId).toBe(site.projectId);
  });

  test('saves an In from outside the fence, and says so', async () => {
    const { site, phone } = await onSite();
    phone.hardware.gps = { ...ON_SITE, lat: ON_SITE.lat + 0.009 };
    const { event, fence } = await punch(phone, 'in');
    await phone.settle();
    expect(fence).toMatchObject({ place: 'outside', distanceM: expect.closeTo(1000, -1) });
    expect(site.tables.clockEvents.get(event.id).outsideFence).toBe(true);
  });

  test.each([
    ['denied', 'denied'],
    ['servicesOff', 'servicesOff'],
    ['hangs', 'noFix'],
    ['stale', 'noFix'],
  ])('saves the time of the tap with no location when GPS is "%s"', async (gps, reason) => {
    const { site, phone } = await onSite();
    phone.hardware.gps = gps;
    const [at, clocked] = [site.clock.iso(), punch(phone, 'in')];
    await site.clock.advance(10 * SECOND);
    expect(await clocked).toMatchObject({ located: { reason }, fence: { place: 'noLocation' } });
    expect([...site.tables.clockEvents.values()]).toMatchObject([{ at, distanceM: null }]);
  });

  test('pairs In and Out when the phone’s clock is put back between them', async () => {
    const { phone } = await onSite();
    await punch(phone, 'in');
    phone.hardware.clockErrorMs = -DAY;
    await punch(phone, 'out');
    await phone.launch();
    expect(await shiftsOn(phone)).toMatchObject([{ in: { type: 'in' }, out: { type: 'out' } }]);
  });

  test.each([
    ['right', 0],
    ['a day slow', -DAY],
  ])('ends a shift from another phone, on a phone whose clock is %s', async (_, clockErrorMs) => {
    const { site, phone } = await onSite();
    await punch(phone, 'in');
    await site.clock.advance(HOUR);
    const other = await site.phoneOf(site.supervisor);
    other.hardware.clockErrorMs = clockErrorMs;
    await punch(other, 'out');
    await site.clock.advance(HOUR);
    expect(await shiftsOn(phone)).toMatchObject([{ in: { type: 'in' }, out: { type: 'out' } }]);
  });
});

describe('photos', () => {
  test.each([
    [4000, 3000, { width: 1600 }],
    [3000, 4000, { height: 1600 }],
    [1601, 1601, { width: 1600 }],
    [1600, 900, null],
    [600, 800, null],
  ])('one of %i × %i is resized by %j', (width, height, resize) => {
    expect(resizeFor({ width, height })).toEqual(resize);
  });

  test.each([
    ['denied', 'camera_denied'],
    ['cancelled', null],
  ])('a camera that is %s adds nothing, now or at the next launch', async (camera, code) => {
    const { phone } = await onSite();
    phone.hardware.camera = camera;
    const draft = await startInspection(phone);
    expect(await codeOf(withPhotos(phone, draft, 1))).toBe(code);
    await phone.launch();
    expect(phone.app.drafts.find('record', draft.subject.id)?.value.media ?? []).toEqual([]);
    expect(phone.app.photos.interrupted.getState().photo).toBeNull();
  });

  test('a defect and its photo sync while the fix never arrives', async () => {
    const { phone } = await onSite();
    phone.hardware.gps = 'hangs';
    void phone.app.locate();
    const id = await raiseDefect(phone, { photos: 1 });
    await phone.settle();
    const { syncState, media, lat } = await defectOn(phone, id);
    expect([syncState, media.length, lat]).toEqual(['synced', 1, undefined]);
  });
});
