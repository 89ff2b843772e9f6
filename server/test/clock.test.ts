import { isClockWrong, pairShifts } from '@toeboard/domain';
import { expect, test } from 'vitest';
import { company, serverForFile, SITE } from './support';

const server = await serverForFile();

test('the server works out the fence itself, and "no location" is never outside or inside', async () => {
  const { wendy, punch } = await company(server);
  await wendy.writeAll('clockEvent', [
    punch('in', { lat: SITE.siteLat, lng: SITE.siteLng }),
    punch('out', { lat: SITE.siteLat + 0.009, lng: SITE.siteLng, outsideFence: false }),
    punch('in'),
  ]);
  expect((await wendy.pull()).clockEvents).toMatchObject([
    { outsideFence: false, distanceM: 0, userName: 'Wendy' },
    { outsideFence: true, distanceM: expect.closeTo(1000, -1) },
    { outsideFence: false, distanceM: null },
  ]);
});

test('every event is kept: a lone Out, and a second In', async () => {
  const { wendy, punch, ago } = await company(server);
  await wendy.writeAll(
    'clockEvent',
    ['out', 'in', 'in'].map((type, index) => punch(type, { at: ago(30 - index) })),
  );
  const shifts = pairShifts((await wendy.pull()).clockEvents);
  expect(shifts).toMatchObject([{ in: null }, { overlap: true }, { out: null }]);
});

test('device time is kept as recorded, beside receipt time and the clock’s error', async () => {
  const { wendy, punch } = await company(server);
  const at = '1970-01-01T05:50:00+05:45';
  await wendy.write('clockEvent', punch('in', { at }), at);
  await wendy.write('clockEvent', punch('out'), 'not a time');
  const [wrong, unknown] = (await wendy.pull()).clockEvents;
  expect(wrong).toMatchObject({ at, clockErrorMs: Date.parse(at) - Date.parse(wrong.receivedAt) });
  expect(isClockWrong(wrong.clockErrorMs)).toBe(true);
  expect(unknown.clockErrorMs).toBeNull();
});
