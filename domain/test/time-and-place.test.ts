import { tzOffset } from '@date-fns/tz';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  arrivalOf,
  backoffAfter,
  dayInZone,
  dayOfLocalDate,
  haversineM,
  headCount,
  isBackingOff,
  localDateOfDay,
  mondayOf,
  clockRefusal,
  pairShifts,
  readFence,
  shiftDay,
  trustedTime,
  utcOffsetMinutes,
  workedShifts,
} from '../src';
import { NOW } from './fixtures';

const LONDON = 'Europe/London';
const HOUR = 3_600_000;

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Pago_Pago', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'America/Havana'])(
  'a day stays the same day on a phone in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(new Date(NOW).getTimezoneOffset()).not.toBe(0);
    // Havana has no midnight on this day.
    expect(dayOfLocalDate(localDateOfDay('2027-03-14'))).toBe('2027-03-14');
    expect([-1, 1].map((days) => shiftDay('2027-03-14', days))).toEqual([
      '2027-03-13',
      '2027-03-15',
    ]);
    expect(mondayOf('2027-03-14')).toBe('2027-03-08');
    expect(dayInZone('2027-03-14T23:59:59Z', LONDON)).toBe('2027-03-14');
  },
);

test('a phone that does not know the site’s zone uses its own', () => {
  vi.stubEnv('TZ', 'Asia/Kathmandu');
  expect(dayInZone('2027-03-14T18:14:00Z', 'Asia/Newly_Named')).toBe('2027-03-14');
  expect(dayInZone('2027-03-14T18:15:00Z', 'Asia/Newly_Named')).toBe('2027-03-15');
});

test.each([
  ['2027-03-14T10:59:00Z', 'Pacific/Pago_Pago', '2027-03-13'],
  ['2027-03-14T18:14:00Z', 'Asia/Kathmandu', '2027-03-14'],
  ['2027-03-14T18:15:00Z', 'Asia/Kathmandu', '2027-03-15'],
  ['2027-01-14T03:15:00Z', 'America/St_Johns', '2027-01-13'],
  ['2027-03-14T10:00:00Z', 'Pacific/Kiritimati', '2027-03-15'],
  ['2027-06-30T23:30:00Z', LONDON, '2027-07-01'],
])('%s in %s is on %s', (instant, zone, day) => {
  expect(dayInZone(instant, zone)).toBe(day);
});

// Chișinău's clocks change at midnight UTC, and Lord Howe's by half an hour.
test.each([LONDON, 'Europe/Chisinau', 'Australia/Lord_Howe', 'America/Santiago'])(
  'the offsets that are remembered for %s are right on both sides of a change',
  (zone) => {
    const start = Date.parse('2021-03-27');
    const halfHours = Array.from({ length: 480 }, (_, index) => start + (index * HOUR) / 2);
    const instants = halfHours.flatMap((ms) => [ms - 1, ms]);
    const offsets = instants.map((ms) => utcOffsetMinutes(ms, zone));
    expect(offsets).toEqual(instants.map((ms) => tzOffset(zone, new Date(ms))));
    expect(new Set(offsets).size).toBe(2);
  },
);

describe('shifts', () => {
  const punch = (type, at, more = {}) => ({
    type,
    at,
    userId: 'me',
    lat: 53,
    lng: -3,
    outsideFence: false,
    clockErrorMs: 0,
    ...more,
  });
  const summary = (events, now = events.at(-1).at) =>
    workedShifts(pairShifts(events), [], () => LONDON, Date.parse(now)).map(
      ({ date, state, minutes, notes }) => [date, state === 'counted' ? minutes : null, ...notes],
    );

  test('a night shift is one shift, on the day that it began, in whatever order events come', () => {
    const events = [
      punch('in', '2027-03-01T18:30Z'),
      punch('out', '2027-03-02T07:10Z'),
      punch('in', '2027-03-02T14:00Z'),
    ];
    expect(summary(events)).toEqual([
      ['2027-03-01', 12 * 60 + 40],
      ['2027-03-02', null],
    ]);
    expect(pairShifts(events.toReversed())).toEqual(pairShifts(events));
  });

  test.each([
    ['2027-03-27T22:00+00:00', '2027-03-28T06:00+01:00', 7],
    ['2027-10-30T22:00+01:00', '2027-10-31T06:00+00:00', 9],
  ])('%s to %s is %i h, with a note that the clocks changed', (from, to, hours) => {
    expect(summary([punch('in', from), punch('out', to)])).toEqual([
      [from.slice(0, 10), hours * 60, 'clocksChanged'],
    ]);
  });

  test('a forgotten Out blocks the next In, and is flagged with no hours invented', () => {
    const monday = [punch('in', '2027-03-01T07:00Z')];
    expect(clockRefusal(pairShifts(monday), 'in')).toBe('already_clocked_in');
    expect(clockRefusal(pairShifts(monday), 'out')).toBeNull();
    expect(clockRefusal([], 'out')).toBe('not_clocked_in');
    expect(summary(monday, '2027-03-02T07:00Z')).toEqual([['2027-03-01', null, 'noOut']]);
  });

  test('two Ins and two Outs, as two phones can make, are kept and flagged', () => {
    const events = [
      punch('in', '2027-03-01T07:00Z'),
      punch('in', '2027-03-01T08:00Z', { outsideFence: true }),
      punch('out', '2027-03-01T09:00Z', { lat: null, distanceM: null }),
      punch('out', '2027-03-01T10:00Z'),
    ];
    expect(summary(events)).toEqual([
      ['2027-03-01', null, 'noOut', 'overlap'],
      ['2027-03-01', 60, 'outsideFence', 'noLocation', 'overlap'],
      ['2027-03-01', null, 'noIn'],
    ]);
    expect(
      headCount([...events, punch('out', NOW, { userId: 'night' })], '2027-03-01', LONDON),
    ).toBe(1);
  });

  test.each([
    ['its own phone', { deviceId: 'a', sequence: 2 }],
    ['another phone', { deviceId: 'b', sequence: 1, clockErrorMs: -3 * HOUR }],
  ])('an Out from %s whose clock is behind the In pairs with it, with no hours', (_, source) => {
    const events = [
      punch('in', NOW, { deviceId: 'a', sequence: 1 }),
      punch('out', '2027-03-01T06:00Z', source),
    ];
    expect(summary(events)).toEqual([['2027-03-01', null, 'wrongClock']]);
  });
});

test.each([
  ['a right clock', '2027-03-01T07:00Z', NOW, -1],
  ['a clock in 1970', '1970-01-01T00:00Z', '1970-01-01T02:00Z', -2],
  ['a clock a year ahead', '2028-03-01T05:00Z', '2028-03-01T08:00Z', -3],
  ['a clock that was put right before sending', '2028-03-01T05:00Z', NOW, 0],
  ['a client that gives no time of sending', '2027-03-01T04:00Z', undefined, -4],
])('the time of an edit from %s is moved to the server’s clock', (_, editedAt, sentAt, hours) => {
  const receivedAtMs = Date.parse(NOW);
  expect(trustedTime(editedAt, arrivalOf(sentAt, receivedAtMs))).toBe(receivedAtMs + hours * HOUR);
});

test('a wait ends on time, or as soon as the clock is put back', () => {
  const second = backoffAfter(backoffAfter(undefined, 0), 0);
  expect([-1, 0, 29_999, 30_000].map((nowMs) => isBackingOff(second, nowMs))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test.each([
  [0, 0, 0, 1, 111_195],
  [0, 179.5, 0, -179.5, 111_195],
  [60, 0, 60, 0.001, 56],
  [90, 0, 90, 120, 0],
  [10, 20, -10, -160, 20_015_114],
])('from %d, %d to %d, %d is %i m', (lat, lng, toLat, toLng, metres) => {
  expect(haversineM({ lat, lng }, { lat: toLat, lng: toLng })).toBeCloseTo(metres, 0);
});

test.each([
  [{ lat: 0, lng: 0 }, 'onSite'],
  [{ lat: 0.002, lng: 0 }, 'onSite'],
  [{ lat: 0.00201, lng: 0 }, 'outside'],
  [{ lat: 0, lng: 0, accuracyM: 3000 }, 'vague'],
  [{ lat: 0 }, 'noLocation'],
])('with the fence 0.002° out, %j is %s', (where, place) => {
  const geofenceM = haversineM({ lat: 0, lng: 0 }, { lat: 0.002, lng: 0 });
  expect(readFence({ siteLat: 0, siteLng: 0, geofenceM }, where)).toMatchObject({
    place,
    outsideFence: place === 'outside',
  });
});
