import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  instantInZone,
  openShift,
  pairShifts,
  totalMinutes,
  withCorrections,
  workedShifts,
} from '../src';

const NOW = Date.parse('2027-11-10T12:00Z');
let made = 0;

const punch = (type, at, more = {}) => ({
  id: `event ${(made += 1)}`,
  projectId: 'A',
  type,
  at,
  lat: 53,
  lng: -2,
  outsideFence: false,
  clockErrorMs: null,
  ...more,
});
const clocked = (from, to, more = {}) => [punch('in', from, more), punch('out', to, more)];
const correction = (shift, inAt?, outAt?, projectId = 'A') => ({
  id: `correction ${(made += 1)}`,
  position: made,
  projectId,
  shiftId: shift?.id ?? null,
  times: inAt ? { inAt, outAt } : null,
});
const worked = (events, corrections = [], zone = 'Europe/London') =>
  workedShifts(pairShifts(events), corrections, () => zone, NOW);
const told = (...given: Parameters<typeof worked>) =>
  worked(...given).map(({ date, state, minutes, notes }) =>
    [date, state, minutes, ...notes].join(' '),
  );

describe('hours as they were clocked', () => {
  test('a position that another app supplied is an exception, even inside the fence', () => {
    const events = clocked('2027-01-11T07:00Z', '2027-01-11T15:00Z', { mocked: true });
    expect(told(events)).toEqual(['2027-01-11 counted 480 mockLocation']);
  });

  test.each([
    ['2027-06-06T23:30Z', '2027-06-07T01:30Z', '2027-06-07 counted 120'],
    ['2027-01-11T07:00:59Z', '2027-01-11T15:00:01Z', '2027-01-11 counted 480'],
    ['2027-01-11T07:00Z', '2027-01-12T07:00Z', '2027-01-11 counted 1440 long'],
  ])('%s to %s is %s', (from, to, expected) => {
    expect(told(clocked(from, to))).toEqual([expected]);
  });

  test('a shift with one end adds nothing, and runs only for 16 hours', () => {
    const events = [
      punch('out', '2027-11-07T16:00Z'),
      punch('in', '2027-11-08T07:00Z'),
      punch('in', '2027-11-09T07:00Z'),
    ];
    expect(told(events)).toEqual([
      '2027-11-07 unknown 0 noIn',
      '2027-11-08 unknown 0 noOut',
      '2027-11-09 unknown 0 noOut',
    ]);
    expect(told([punch('in', '2027-11-09T22:00Z')])).toEqual(['2027-11-09 running 0']);
  });

  test('a second In during a shift is an overlap of both', () => {
    const elsewhere = clocked('2027-11-08T09:00Z', '2027-11-08T17:00Z', { projectId: 'B' });
    expect(told([punch('in', '2027-11-08T07:00Z'), ...elsewhere])).toEqual([
      '2027-11-08 unknown 0 noOut overlap',
      '2027-11-08 counted 480 overlap',
    ]);
  });

  test('a wrong phone clock neither hides a shift nor makes up hours', () => {
    const receivedAt = '2027-11-08T16:00Z';
    const yearAhead = { receivedAt, clockErrorMs: 366 * 86_400_000 };
    expect(told(clocked('2028-11-08T07:00Z', '2028-11-08T15:00Z', yearAhead))).toEqual([
      '2027-11-08 counted 480 wrongClock',
    ]);
    expect(told(clocked('1970-01-01T00:05Z', receivedAt, { receivedAt, clockErrorMs: 0 }))).toEqual(
      ['2027-11-08 unknown 0 wrongClock'],
    );
  });
});

describe('corrections', () => {
  const arrival = punch('in', '2027-11-08T07:00Z', { outsideFence: true });
  const mended = correction(arrival, arrival.at, '2027-11-08T15:00Z');

  test('one ends an open shift and settles its exceptions, and a later one supersedes it', () => {
    expect(told([arrival], [mended])).toEqual(['2027-11-08 counted 480']);
    expect(openShift(withCorrections(pairShifts([arrival]), [mended]))).toBeNull();
    expect(told([arrival], [correction(arrival), mended])).toEqual(['2027-11-08 struckOut 0']);
  });

  test('one stays with its shift when the other end arrives late', () => {
    const leaving = punch('out', '2027-11-08T18:00Z');
    for (const end of [arrival, leaving]) {
      expect(told([arrival, leaving], [{ ...mended, shiftId: end.id }])).toEqual([
        '2027-11-08 counted 480',
      ]);
    }
  });

  test('an event that the supervisor never saw is an exception, until they correct it again', () => {
    // Still clocked in on a phone with no signal, the worker did a second day.
    const leaving = punch('out', '2027-11-09T15:00Z', { receivedAt: '2027-11-09T18:00Z' });
    const events = [{ ...arrival, receivedAt: arrival.at }, leaving];
    expect(told(events, [{ ...mended, madeAt: '2027-11-09T08:00Z' }])).toEqual([
      '2027-11-08 counted 480 lateEvent',
    ]);
    expect(told(events, [{ ...mended, madeAt: '2027-11-10T08:00Z' }])).toEqual([
      '2027-11-08 counted 480',
    ]);
  });

  test('an added shift is not paid twice when its events turn up', () => {
    const added = correction(null, '2027-11-08T07:00Z', '2027-11-08T15:00Z');
    const events = clocked('2027-11-08T07:10Z', '2027-11-08T15:30Z');
    expect(told(events, [added])).toEqual([
      '2027-11-08 counted 480 overlap',
      '2027-11-08 counted 30 overlap',
    ]);
    expect(told(events, [added, correction(added)])).toEqual([
      '2027-11-08 struckOut 0',
      '2027-11-08 counted 500',
    ]);
  });

  test('on one project, the total is the number of different minutes worked', () => {
    const at = (minute) => new Date(NOW - 1e9 + minute * 60_000).toISOString();
    const spans = fc.array(fc.tuple(fc.nat(300), fc.integer({ min: 1, max: 120 })));
    fc.assert(
      fc.property(spans, (list) => {
        const added = list.map(([from, length]) => correction(null, at(from), at(from + length)));
        const minutes = list.flatMap(([from, length]) =>
          Array.from({ length }, (_, step) => from + step),
        );
        expect(totalMinutes(worked([], added))).toBe(new Set(minutes).size);
      }),
      { seed: 6 },
    );
  });
});

test.each([
  ['2027-03-28', '01:30', 'Europe/London', null],
  ['2027-03-28', '06:00', 'Europe/London', '2027-03-28T05:00:00.000Z'],
  ['2027-10-31', '01:30', 'Europe/London', '2027-10-31T00:30:00.000Z'],
  ['2027-03-14', '00:00', 'Asia/Kathmandu', '2027-03-13T18:15:00.000Z'],
])('%s at %s in %s is %s', (day, time, zone, instant) => {
  expect(instantInZone(day, time, zone)).toBe(instant);
});
