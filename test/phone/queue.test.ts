import { describe, expect, test } from 'vitest';
import { fileProgress, refusalOf } from '~/services/outbox/delivery';
import { setbackOf } from '~/services/sync/setbacks';
import { naming } from '../fake/link';
import {
  defectOn,
  inspect,
  mend,
  punch,
  raiseDefect,
  review,
  stepDefect,
  syncInTurn,
} from '../support/capture';
import { DAY, HOUR, MINUTE, SECOND } from '../support/manual-clock';
import { openSite } from '../support/site';

async function offlineWorker() {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker, 'android');
  await phone.setOnline(false);
  return { site, phone, link: phone.link, clock: site.clock };
}

async function inspectMany(phone, count, details = {}) {
  const ids = [];
  while (ids.length < count) ids.push(await inspect(phone, details));
  await phone.settle();
  phone.link.calls.length = 0;
  return ids;
}

const writeOf = (phone, id) => phone.app.outbox.items().get(id).writes[0];
const secondsBetween = (calls) =>
  calls.slice(1).map((call, i) => (call.atMs - calls[i].atMs) / SECOND);

describe('backoff', () => {
  test.each([
    ['the server is unreachable', { drop: 'before' }, undefined],
    ['the server answers 500 to everything', { answer: 500 }, undefined],
    ['the server answers 500 to this write', { answer: 500 }, 'send'],
    ['the server answers 500 to this file', { answer: 500 }, 'upload'],
  ])('is 5 s, 30 s, 2 min, then 10 min for ever while %s', async (_, fault, on) => {
    const { phone, link, clock } = await offlineWorker();
    await inspectMany(phone, 1, { photos: 1 });
    link.tell(fault, { on });
    await phone.setOnline(true);
    await clock.advance(35 * MINUTE);
    expect(secondsBetween(link.callsTo(on ?? 'send'))).toEqual([5, 30, 120, 600, 600, 600]);

    link.heal();
    await clock.advance(10 * MINUTE);
    expect(phone.app.outbox.items().size).toBe(0);
  });

  test.each([
    ['reconnecting', (phone) => phone.setOnline(true)],
    ['returning to the app', (phone) => phone.sync()],
    ['launching', (phone) => phone.launch()],
    ['capturing', (phone) => punch(phone, 'in')],
    ['Sync now', (phone) => phone.app.sync.syncNow()],
  ])('is ended by %s', async (_, trigger) => {
    const { site, phone, link, clock } = await offlineWorker();
    await inspect(phone);
    await clock.advance(15 * MINUTE);
    link.up = true;
    await trigger(phone);
    await phone.settle();
    expect(site.tables.records.size).toBe(1);
  });

  test('is not stretched by the phone’s clock being put back', async () => {
    const { phone, link, clock } = await offlineWorker();
    phone.hardware.clockErrorMs = 365 * DAY;
    await inspectMany(phone, 1);
    link.tell({ answer: 500 }, { on: 'send', times: 1 });
    await phone.setOnline(true);
    phone.hardware.clockErrorMs = 0;
    await clock.advance(MINUTE);
    expect(phone.counts.unsynced).toBe(0);
  });
});

describe('a stuck item', () => {
  test('holds up none of 300 records and 1,000 photos', async () => {
    const { site, phone, link } = await offlineWorker();
    const ids = [
      ...(await inspectMany(phone, 200, { photos: 3 })),
      ...(await inspectMany(phone, 100, { photos: 4 })),
    ];
    const [tooLarge, poisoned] = [ids[3], ids[150]];
    link.tell({ fail: 'request_too_large' }, { on: 'send', when: naming(tooLarge) });
    link.tell({ answer: 500 }, { on: 'send', when: naming(poisoned) });
    await phone.setOnline(true);

    expect([...phone.app.outbox.items().keys()]).toEqual([tooLarge, poisoned]);
    expect([...site.tables.media.values()].filter(({ content }) => content)).toHaveLength(994);
    expect(refusalOf(writeOf(phone, tooLarge))).toBe('request_too_large');
    expect(setbackOf(phone.status.setbacks, writeOf(phone, poisoned)).code).toBe('internal');

    link.heal();
    await phone.app.sync.syncNow(tooLarge);
    expect(phone.app.outbox.items().size).toBe(0);
  });

  test('that is a file holds up no other file', async () => {
    const { phone, link } = await offlineWorker();
    const [id] = await inspectMany(phone, 1, { photos: 5 });
    const [refused, poisoned] = writeOf(phone, id).unsentFiles;
    link.tell({ fail: 'file_too_large' }, { on: 'upload', when: naming(refused.id) });
    link.tell({ answer: 500 }, { on: 'upload', when: naming(poisoned.id) });
    await phone.setOnline(true);
    expect(fileProgress([writeOf(phone, id)])).toEqual({ uploaded: 3, total: 5 });
    expect(refusalOf(writeOf(phone, id))).toBe('file_too_large');

    link.heal();
    await phone.app.sync.syncNow(id);
    expect(phone.counts.unsynced).toBe(0);
  });

  test.each(['send', 'upload'])('or thirty that fail to %s do not starve the next', async (on) => {
    const { phone, link, clock } = await offlineWorker();
    const ids = await inspectMany(phone, 31, { photos: 1 });
    for (const id of ids.slice(0, 30)) link.tell({ answer: 500 }, { on, when: naming(id) });
    await phone.setOnline(true);
    await clock.advance(3 * MINUTE);
    expect([...phone.app.outbox.items().keys()]).toEqual(ids.slice(0, 30));
  });

  test('keeps the later steps on its own defect behind it', async () => {
    const { site, phone, link, clock } = await offlineWorker();
    const id = await raiseDefect(phone, { assigneeId: site.worker.id });
    await stepDefect(phone, id, 'start');
    await stepDefect(phone, id, 'resolve');
    link.tell({ answer: 500 }, { on: 'send', when: naming('"start"'), times: 2 });
    await phone.setOnline(true);
    expect(site.tables.defects.get(id).events).toEqual([]);

    await clock.advance(MINUTE);
    expect(await defectOn(phone, id)).toMatchObject({ status: 'resolved', syncState: 'synced' });
  });
});

test('cut off after 1 of 3 photos, a defect stays pending and then finishes unaided', async () => {
  const { site, phone, link, clock } = await offlineWorker();
  const id = await raiseDefect(phone, { photos: 3 });
  link.tell({ drop: 'before' }, { on: 'upload', when: () => link.callsTo('upload').length > 1 });
  await phone.setOnline(true);
  await phone.launch();

  expect(await phone.rows(site.projectId)).toMatchObject([{ id, syncState: 'pending' }]);
  expect(fileProgress([writeOf(phone, id)])).toEqual({ uploaded: 1, total: 3 });
  link.heal();
  await clock.advance(MINUTE);
  expect(await phone.rows(site.projectId)).toMatchObject([{ id, syncState: 'synced' }]);
});

test('an edit that names a photo still on the author’s other phone syncs once that arrives', async () => {
  const site = await openSite();
  const [first, second] = [await site.phoneOf(site.worker), await site.phoneOf(site.worker)];
  const supervisor = await site.phoneOf(site.supervisor);
  first.link.tell({ drop: 'before' }, { on: 'upload' });
  const id = await inspect(first, { photos: 1 });
  await syncInTurn(first, supervisor);
  await review(supervisor, id, 'returned', 'No photo');
  await syncInTurn(supervisor, second);
  await mend(second, id, { notes: 'It is on my other phone' });
  await second.settle();
  expect(setbackOf(second.status.setbacks, writeOf(second, id)).code).toBe('file_missing');

  first.link.heal();
  await site.clock.advance(20 * MINUTE);
  expect(second.counts.unsynced).toBe(0);
});

test('records go in order and before any file', async () => {
  const { site, phone, link } = await offlineWorker();
  const ids = await inspectMany(phone, 3, { photos: 1 });
  await phone.launch();
  link.calls.length = 0;
  await phone.setOnline(true);
  expect([...site.tables.records.keys()]).toEqual(ids);
  expect(
    link.calls
      .slice(0, 5)
      .map(({ method }) => method)
      .join(' '),
  ).toBe('send upload upload upload pull');
});

test('an engine that is stopped and started in mid-round sends nothing twice', async () => {
  const { phone, link, clock } = await offlineWorker();
  await inspectMany(phone, 1, { photos: 9 });
  link.tell({ delayMs: SECOND });
  void phone.setOnline(true);
  await clock.advance(1.5 * SECOND);
  phone.app.sync.stop();
  phone.app.sync.start();
  phone.app.sync.start();
  await clock.advance(20 * SECOND);
  expect(link.callsTo('upload')).toHaveLength(9);
  expect(phone.app.outbox.items().size).toBe(0);
});

describe('on a slow link', () => {
  test('a list is halved until it fits in 20 s', async () => {
    const { site, phone, link, clock } = await offlineWorker();
    await inspectMany(phone, 40);
    link.tell({ delayMs: 25 * SECOND }, { on: 'send', when: ({ args }) => args[2].length > 10 });
    void phone.setOnline(true);
    await clock.advance(MINUTE);

    expect(link.callsTo('send').map(({ args }) => args[2].length)).toEqual([
      40, 20, 10, 10, 10, 10,
    ]);
    expect(site.tables.writes.size).toBe(40);
    expect(phone.counts.unsynced).toBe(0);
  });

  test('a clock-in does not wait for a long run of photos', async () => {
    const { site, phone, link, clock } = await offlineWorker();
    await inspectMany(phone, 1, { photos: 30 });
    link.tell({ delayMs: 15 * SECOND }, { on: 'upload' });
    void phone.setOnline(true);
    await clock.advance(SECOND);
    await punch(phone, 'in');
    await clock.advance(15 * SECOND);
    expect(site.tables.clockEvents.size).toBe(1);
    expect(phone.counts.pending).toBe(1);
  });

  test('checking a long day’s receipts comes to an end', async () => {
    const { phone, link, clock } = await offlineWorker();
    await inspectMany(phone, 200, { photos: 1 });
    link.tell({ delayMs: 12 * SECOND }, { on: 'pull' });
    void phone.setOnline(true);
    await clock.advance(5 * MINUTE);
    expect(phone.app.outbox.items().size).toBe(0);
  });
});

test.each([
  ['all is well', null],
  ['a write is refused', [{ answer: 403 }, { on: 'send' }]],
  ['a write is in conflict', [{ answer: 409 }, { on: 'send' }]],
  ['a write always fails', [{ answer: 500 }, { on: 'send' }]],
  ['a write waits for another', [{ fail: 'predecessor_missing' }, { on: 'send' }]],
  ['a file is refused', [{ answer: 403 }, { on: 'upload' }]],
  ['a file is missing', [{ fail: 'file_missing' }, { on: 'upload' }]],
  ['pulls fail', [{ answer: 500 }, { on: 'pull' }]],
  ['pulls are dropped', [{ drop: 'after' }, { on: 'pull' }]],
  ['reports fail', [{ answer: 500 }, { on: 'reportHeld' }]],
  ['no token is ever good', [{ answer: 401 }]],
  ['the server asks for a pause', [{ fail: 'too_many_attempts' }, { on: 'send' }]],
])('the engine idles while %s', async (_, rule) => {
  const { phone, link, clock } = await offlineWorker();
  await inspectMany(phone, 1, { photos: 1 });
  if (rule) link.tell(...rule);
  // A loop that never waited would hang the test, so it is cut off and then counted.
  link.tell({ meanwhile: phone.kill }, { when: () => link.calls.length > 1000 });
  void phone.setOnline(true);
  await clock.advance(HOUR);
  // A poll every 30 s is a pull, and a report while anything is held.
  expect(link.calls.length).toBeLessThan(300);
  expect(phone.status.nextTryAtMs - clock.now()).toBeGreaterThan(0);
});
