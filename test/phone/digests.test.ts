import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeInto } from '~/services/cache/merge';
import { forYou, lastDayFinder } from '~/services/records/digests';
import {
  inspect,
  projectOf,
  raiseDefect,
  recordOn,
  review,
  stepDefect,
  syncInTurn,
  writeDiary,
} from '../support/capture';
import { atEachWrite } from '../support/each-write';
import { addHistory } from '../support/history';
import { openSite } from '../support/site';

async function overviewOn(phone, { projectId }) {
  const overview = phone.app.overviewOf(projectId);
  await phone.settle();
  expect(overview.getState().overviewStatus).toBe('ready');
  return {
    ...forYou(overview.getState(), phone.app.cache.accessTo(projectId)),
    lastDayOf: lastDayFinder(overview.getState(), 'Europe/London'),
  };
}

test('a launch knows what waits and what is due, and reads none of the history', async () => {
  const site = await openSite();
  await addHistory(site, 2000);
  const phone = await site.phoneOf(site.supervisor);
  phone.disk.usage.bytesRead = 0;
  await phone.launch();
  const { toReview, lastDayOf } = await overviewOn(phone, site);

  expect(toReview.count).toBe(2000);
  expect(toReview.rows.slice(0, 3).map(({ reference }) => reference)).toEqual([2000, 1999, 1998]);
  expect([lastDayOf(site.inspection.id), lastDayOf(site.projectId)]).toEqual(['2027-03-01', null]);
  expect(phone.disk.usage.bytesRead).toBeLessThan(40_000);
});

test('reviews count once, whether unsent or synced, and however old the record', async () => {
  const site = await openSite();
  await addHistory(site, 1300);
  const phone = await site.phoneOf(site.supervisor);
  await phone.setOnline(false);
  const rows = await phone.rows(site.projectId);
  for (const { id } of [rows[0], rows[700], rows.at(-1)]) await review(phone, id, 'approved');
  await phone.launch();
  expect((await overviewOn(phone, site)).toReview.count).toBe(1297);
  await phone.setOnline(true);
  expect((await overviewOn(phone, site)).toReview.count).toBe(1297);
});

test('after a launch, plant is not judged before an old defect’s unsent reopening is known', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.supervisor);
  const id = await raiseDefect(phone, { assigneeId: site.supervisor.id });
  for (const action of ['start', 'resolve']) await stepDefect(phone, id, action);
  await phone.settle();
  await phone.setOnline(false);
  // One row in each of many buckets takes as many reads as a long history.
  const [row] = await phone.rows(site.projectId);
  await phone.app.cache.project(site.projectId).summaries.put(
    Array.from({ length: 100 }, (_, nth) => ({
      ...row,
      id: `${nth}`,
      reference: 1000 * (nth + 1),
    })),
  );
  await stepDefect(phone, id, 'reopen');
  await phone.launch();

  const judgedOn = new Set();
  phone.app.overviewOf(site.projectId).subscribe(({ overviewStatus, local }) => {
    if (overviewStatus === 'ready') judgedOn.add(local[0]?.status);
  });
  await phone.settle();
  expect([...judgedOn]).toEqual(['open']);
});

test('a Return shows after a launch, though the record still waits on a photo', async () => {
  const site = await openSite();
  const [worker, supervisor] = [
    await site.phoneOf(site.worker),
    await site.phoneOf(site.supervisor),
  ];
  worker.link.tell({ answer: 500 }, { on: 'upload' });
  const id = await inspect(worker, { photos: 1 });
  await syncInTurn(worker, supervisor);
  expect((await overviewOn(worker, site)).returned.count).toBe(0);
  await review(supervisor, id, 'returned', 'No photo');
  await syncInTurn(supervisor, worker);
  expect((await overviewOn(worker, site)).returned.rows).toMatchObject([{ id }]);
  await worker.setOnline(false);
  await worker.launch();
  expect((await overviewOn(worker, site)).returned.rows).toMatchObject([{ id }]);
});

test('a diary is found however old it is, and a new one reads no history', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.supervisor);
  const id = await writeDiary(phone, 'Poured the slab', '2027-02-20');
  await phone.settle();
  await addHistory(site, 1300);
  await phone.launch();
  await phone.launch();
  const diaryOf = (day) => phone.app.records.openDiary(projectOf(phone), day);

  phone.disk.usage.bytesRead = 0;
  expect(await recordOn(phone, await diaryOf('2027-03-02'))).toBeNull();
  expect(phone.disk.usage.bytesRead).toBeLessThan(40_000);
  expect(await diaryOf('2027-02-20')).toBe(id);
});

test('a kill at any write of a pull leaves no digest behind its list', () =>
  atEachWrite(async (nth) => {
    const site = await openSite();
    const phone = await site.phoneOf(site.supervisor);
    await addHistory(site, 5);
    const killed = await phone.killDuring(nth, phone.sync);
    await phone.launch();
    expect((await overviewOn(phone, site)).toReview.count).toBe(5);
    return killed;
  }));

test('merging into a sorted list gives what sorting all of it would', () => {
  const numbers = fc.array(fc.nat(20));
  const ascending = (a, b) => a - b;
  fc.assert(
    fc.property(numbers, numbers, (held, added) => {
      const merged = mergeInto(held.toSorted(ascending), added, ascending);
      expect(merged).toEqual([...held, ...added].sort(ascending));
    }),
    { seed: 8 },
  );
});
