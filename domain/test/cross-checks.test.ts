import { describe, expect, test } from 'vitest';
import { moduleSchema, pairShifts, workedShifts } from '../src';
import { findingsOn } from '../src/admin';

const DAY = '2027-01-12';
const at = (dayAndTime) => `2027-01-${dayAndTime.replace(' ', 'T')}:00Z`;

function person(name, from, to?) {
  const events = Object.entries({ in: from, out: to }).flatMap(([type, time]) =>
    time ? { id: type, projectId: 'A', type, at: at(time), clockErrorMs: null } : [],
  );
  return {
    id: name,
    name,
    shifts: workedShifts(pairShifts(events), [], () => 'UTC', Date.parse(at('20 12:00'))),
  };
}

const record = (more) => ({ date: DAY, status: 'submitted', authorId: 'Sam', ...more });
const daywork = (line, more = {}) => record({ kind: 'daywork', lines: [line], ...more });
const without = (module) => moduleSchema.options.filter((each) => each !== module);
const found = (site) =>
  findingsOn(
    {
      timeZone: 'UTC',
      modules: moduleSchema.options,
      clockingSince: '2027-01-01',
      crew: [],
      records: [],
      plant: [],
      ...site,
    },
    DAY,
  );

const wendy = person('Wendy', '12 07:00', '12 15:00');

describe('daywork hours', () => {
  const labour = (qty, more?) => daywork({ type: 'labour', qty }, more);
  const site = { crew: [wendy], records: [labour(6), labour(4)] };

  test('adds up all of the day’s sheets', () => {
    expect(found(site)).toMatchObject([
      { check: 'dayworkHours', chargedMinutes: 600, clockedMinutes: 480, dayworks: [{}, {}] },
    ]);
  });

  test.each([
    ['rounding', { crew: [person('Wendy', '12 07:05', '12 16:55')] }],
    ['a night shift that began the day before', { crew: [person('Nina', '11 20:00', '12 06:00')] }],
    ['a shift with no Out', { crew: [person('Wendy', '12 07:00')] }],
    ['a returned sheet', { records: [labour(10, { status: 'returned' })] }],
    ['a project where nobody clocks', { crew: [], clockingSince: null }],
    ['the clock being off', { modules: without('clock') }],
  ])('is not raised by %s', (_name, change) => {
    expect(found({ ...site, ...change })).toEqual([]);
  });
});

describe('plant', () => {
  const digger = (more = {}) => [
    {
      id: 'digger',
      tag: '0042',
      name: 'Digger',
      aliases: [],
      checkable: true,
      checks: [],
      ...more,
    },
  ];
  const checked = (time) =>
    digger({ checks: [{ date: at(time).slice(0, 10), submittedAt: at(time) }] });
  const charged = (line) => [daywork({ type: 'plant', qty: 3, ...line })];
  const site = { plant: digger(), records: charged({ assetId: 'digger' }) };

  test.each([
    ['no check', {}],
    ['only the day before’s', { plant: checked('11 07:30') }],
    ['only the next day’s', { plant: checked('13 07:30') }],
    ['its tag typed', { records: charged({ label: '0042' }) }],
  ])('is raised with %s', (_name, change) => {
    expect(found({ ...site, ...change })).toMatchObject([
      { check: 'uncheckedPlant', chargedMinutes: 180 },
    ]);
  });

  test.each([
    ['a check that day', { plant: checked('12 07:30') }],
    ['a check as the night shift began', { plant: checked('11 21:00') }],
    ['a check after midnight', { plant: checked('13 00:30') }],
    ['hired plant of the same name', { records: charged({ label: 'Digger' }) }],
    ['no template for its type', { plant: digger({ checkable: false }) }],
    ['assets off', { modules: without('assets') }],
  ])('is not raised with %s', (_name, change) => {
    expect(found({ ...site, ...change })).toEqual([]);
  });
});

describe('briefings', () => {
  const talk = (time, who = { userId: 'Someone' }, date = DAY) =>
    record({ kind: 'briefing', title: 'Dust', date, attendees: [{ signedAt: at(time), ...who }] });
  const crew = [
    wendy,
    person('Sam', '12 07:00', '12 17:00'),
    person('Late', '12 10:00'),
    person('Nina', '12 21:00', '13 05:00'),
  ];
  const missed = (records, more = {}) =>
    found({ crew, records, ...more }).flatMap(({ people }) => people.map(({ name }) => name));

  test.each([
    ['a day with none', [], []],
    ['a morning talk', [talk('12 08:00')], ['Wendy', 'Late']],
    [
      'either of two talks will do',
      [talk('12 08:00'), talk('12 11:00', { userId: 'Late' })],
      ['Wendy'],
    ],
    ['signing as a visitor will do', [talk('12 08:00', { name: ' wendy ' })], ['Late']],
    ['a newcomer’s induction', [{ ...talk('12 08:00'), induction: true }], []],
    ['a talk after Wendy left', [talk('12 16:00')], ['Late']],
    ['the night crew’s talk', [talk('12 20:45')], ['Nina']],
    ['the night crew’s talk after midnight', [talk('13 00:30', undefined, '2027-01-13')], ['Nina']],
    ['the night before’s talk', [talk('12 00:30')], []],
  ])('%s', (_name, records, names) => {
    expect(missed(records)).toEqual(names);
  });

  test('nobody misses one while the module is off', () => {
    expect(missed([talk('12 08:00')], { modules: without('briefings') })).toEqual([]);
  });
});
