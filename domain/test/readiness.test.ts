import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  clearableFailures,
  duenessOf,
  gapsIn,
  isRunning,
  lastDayDone,
  NO_HISTORY,
  readinessOf,
  registerDays,
  whoIsClockedIn,
  withCheck,
  withClockedIn,
  withDefect,
  withFailures,
  withReturn,
} from '../src';

const TODAY = '2027-03-10';
const BRAKES = { fieldKey: 'brakes', label: 'Brakes', critical: true };
const MIRROR = { fieldKey: 'mirror', label: 'Mirror', critical: false };

const actAt = (hour: number) => ({ at: `${TODAY}T0${hour}:00:00Z`, byName: 'Ola' });
const check = (hour: number, more = {}) => ({
  recordId: `r${hour}`,
  templateId: 'daily',
  ...actAt(hour),
  ...more,
});
const defect = (severity, status) => ({
  id: 'd',
  projectId: 'p',
  title: 'Leak',
  severity,
  status,
  ...actAt(1),
});
const clear = (safety, hour: number) =>
  withReturn(safety, { id: `s${hour}`, note: 'Mended', ...actAt(9) }, [
    { ...check(hour), ...BRAKES },
  ]);

const passed = withCheck(NO_HISTORY, check(1), []);
const failed = withCheck(NO_HISTORY, check(1), [BRAKES, MIRROR]);

function judge(safety, { certificateExpiresOn = null, validDays = 1, ...outlook } = {}) {
  const schedules = validDays ? [{ assetType: 'dumper', templateId: null, validDays }] : [];
  const { status, reasons } = readinessOf(
    { type: ' Dumper', safety, certificateExpiresOn },
    { schedules, timeZone: 'Europe/London', today: TODAY, ...outlook },
  );
  return [status, ...reasons.map(({ code }) => code)].join(' ');
}

describe('status', () => {
  test.each([
    [passed, {}, 'ready'],
    [passed, { today: '2027-03-11' }, 'checkDue due'],
    [passed, { today: '2027-03-12' }, 'checkDue overdue'],
    [passed, { today: '2028-03-12', validDays: null }, 'ready'],
    [passed, { today: '1970-01-01' }, 'checkDue due'],
    [passed, { timeZone: 'America/Denver' }, 'checkDue due'],
    [NO_HISTORY, { validDays: null }, 'checkDue neverChecked'],
    [passed, { certificateExpiresOn: '2027-03-09' }, 'doNotUse certificateExpired'],
    [passed, { certificateExpiresOn: TODAY }, 'ready certificateExpiring'],
    [passed, { certificateExpiresOn: '2027-03-25' }, 'ready'],
    [withDefect(passed, defect('medium', 'open')), {}, 'ready'],
    [withDefect(passed, defect('high', 'inProgress')), {}, 'doNotUse highDefect'],
    [withDefect(passed, defect('critical', 'resolved')), {}, 'ready'],
    [failed, { today: '2027-03-12' }, 'doNotUse criticalFailure overdue failedItem'],
  ])('case %#: $2', (safety, more, expected) => expect(judge(safety, more)).toBe(expected));

  test('neither a later pass nor an edit clears a critical failure', () => {
    expect(judge(withCheck(failed, check(2), []))).toBe('doNotUse criticalFailure');
    expect(judge(withFailures(failed, check(1), []))).toBe('doNotUse criticalFailure failedItem');
  });

  test('a lesser failure stays until the same check is made again', () => {
    const weekly = check(2, { templateId: 'weekly' });
    expect(judge(withCheck(clear(failed, 1), weekly, []))).toBe('ready failedItem');
  });

  test('a return to service is offered after the fix, and never for a draft', () => {
    expect(clearableFailures(failed)).toMatchObject([BRAKES]);
    expect(clearableFailures(withDefect(failed, defect('high', 'open')))).toEqual([]);
    expect(clearableFailures(withFailures(passed, check(2, { held: 'draft' }), [BRAKES]))).toEqual(
      [],
    );
  });

  test('in any order, and however often repeated, exactly the unnamed failures stand', () => {
    const acts = fc.array(
      fc.tuple(fc.constantFrom('fail', 'pass', 'clear'), fc.integer({ min: 1, max: 4 })),
    );
    fc.assert(
      fc.property(acts, (done) => {
        const { failures } = done.reduce(
          (safety, [act, hour]) =>
            act === 'clear'
              ? clear(safety, hour)
              : withCheck(safety, check(hour), act === 'fail' ? [BRAKES] : []),
          NO_HISTORY,
        );
        const has = (wanted, hour) => done.some(([act, at]) => act === wanted && at === hour);
        expect(failures.map(({ recordId }) => recordId).sort()).toEqual(
          [1, 2, 3, 4]
            .filter((hour) => has('fail', hour) && !has('clear', hour))
            .map((hour) => `r${hour}`),
        );
      }),
      { seed: 7 },
    );
  });
});

describe('due work', () => {
  test.each([
    ['2027-03-04', 'inDate', 0],
    ['2027-03-03', 'due', 0],
    ['2027-03-02', 'overdue', 1],
    [null, 'due', 0],
  ])('a seven-day check last made on %s is %s', (lastDay, state, daysLate) =>
    expect(duenessOf(lastDay, 7, TODAY)).toMatchObject({ state, daysLate }),
  );

  test('neither a date in the future nor a late edit makes an inspection newer', () => {
    const aheadOfTime = { date: '2028-01-01', at: '2027-03-02T09:00:00Z' };
    const mendedToday = { date: '2027-03-01', ...actAt(9) };
    expect(lastDayDone([aheadOfTime, mendedToday], 'UTC')).toBe('2027-03-02');
  });
});

describe('the register', () => {
  const weekly = { from: '2027-03-01', validDays: 7 };
  const daysOf = (more = {}) =>
    registerDays(
      { checkDays: ['2027-03-01', '2027-03-12'], stoppages: [], validities: [weekly], ...more },
      { from: '2027-03-03', to: '2027-03-19' },
      '2027-03-19',
    );
  const GAP = { from: '2027-03-08', to: '2027-03-11' };

  test('Monday one week and Friday the next leaves a gap, and today is not yet one', () => {
    expect(gapsIn(daysOf())).toEqual([GAP]);
    expect(daysOf().at(-1).cover).toBe('due');
  });

  test.each([30, null])('changing the validity to %s later hides no gap', (validDays) =>
    expect(gapsIn(daysOf({ validities: [weekly, { from: '2027-03-15', validDays }] }))).toEqual([
      GAP,
    ]),
  );

  test('days out of use are not uncovered', () => {
    const stoppages = [{ from: '2027-03-01', until: '2027-03-10' }];
    expect(gapsIn(daysOf({ stoppages }))).toEqual([{ ...GAP, from: '2027-03-10' }]);
  });
});

describe('roll call', () => {
  const punch = (userId: string, type: string, hour: number) => ({
    id: userId + hour,
    userId,
    userName: userId,
    type,
    clockErrorMs: null,
    ...actAt(hour),
  });

  test('a later sync adds people, and removes nobody', () => {
    const events = [
      punch('Zoe', 'in', 1),
      punch('Ann', 'in', 1),
      punch('Bo', 'in', 1),
      punch('Bo', 'out', 2),
    ];
    const listed = whoIsClockedIn(events, []).map((person) => ({
      ...person,
      here: person.id === 'Zoe',
    }));
    const later = whoIsClockedIn([...events, punch('Ann', 'out', 3), punch('Bo', 'in', 3)], []);
    expect(withClockedIn(listed, later)).toMatchObject([
      { name: 'Ann', here: false, clockedOut: true },
      { name: 'Zoe', here: true, clockedOut: false },
      { name: 'Bo', here: false },
    ]);
  });

  test('one left unfinished has lapsed by the next day', () => {
    const call = { startedAt: actAt(1).at, asOf: null, people: [], finishedAt: null };
    expect(isRunning(call, Date.parse(actAt(2).at))).toBe(true);
    expect(isRunning(call, Date.parse('2027-03-11'))).toBe(false);
  });
});
