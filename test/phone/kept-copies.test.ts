import { limits } from '@toeboard/domain';
import { expect, test } from 'vitest';
import { edited, inspect, startInspection, submit, withPhotos } from '../support/capture';
import { DAY } from '../support/manual-clock';
import { openSite } from '../support/site';

const photosOn = ({ disk }) =>
  [...disk.files.keys()].filter((name) => name.endsWith('.jpg')).length;

/** The budget goes by the sizes that writes state, so the test needs no large files. */
async function inspectWithLargePhoto(phone) {
  const draft = await withPhotos(phone, await startInspection(phone), 1);
  const media = [{ ...draft.value.media[0], bytes: limits.mediaBytes }];
  const id = await submit(phone, edited(draft, { media }));
  await phone.settle();
  return id;
}

test('past their budget the oldest copies go, with their photos, and unsent work never does', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  const restore = await site.backUp();
  const draft = await withPhotos(phone, await startInspection(phone), 1);
  const room = limits.keptCopiesBytes / limits.mediaBytes;
  const ids = [];
  while (ids.length < 2 * room) {
    ids.push(await inspectWithLargePhoto(phone));
    expect(photosOn(phone) - 1).toBeLessThan(room);
    if (ids.length === room - 5) await phone.launch();
  }

  const kept = photosOn(phone) - 1;
  expect(kept).toBeGreaterThan(room / 2);
  await restore();
  await phone.sync();
  expect([...site.tables.records.keys()]).toEqual(ids.slice(-kept));
  await submit(phone, draft);
  await phone.settle();
  expect(phone.counts.unsynced).toBe(0);
});

test('an app that is never relaunched still frees the space after 30 days', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  await inspect(phone, { photos: 2 });
  await phone.settle();
  site.clock.skip(31 * DAY);
  await phone.sync();
  expect(photosOn(phone)).toBe(0);
});
