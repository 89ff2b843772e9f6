import { describe, expect, test } from 'vitest';
import {
  builtInFields,
  dayworkTotals,
  draftOfRecord,
  isFailing,
  limits,
  matchTag,
  readNumber,
  startableTemplates,
  submitRecordDraft,
} from '../src';
import { draftOf, field, file, NOW, problemsIn } from './fixtures';

describe('numbers', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 12 ', 12],
    ['−5', -5],
    ['-0', 0],
    [',5', 0.5],
    ['7.', 7],
    ['0,500', 0.5],
    ['1.5000', 1.5],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
  ])('%j is %d', (typed, value) => {
    expect(readNumber(typed)).toEqual({ kind: 'number', value });
  });

  test.each(['1,500', '1.500'])('%j is queried', (typed) => {
    expect(readNumber(typed)).toEqual({ kind: 'ambiguous', readings: [1.5, 1500] });
  });

  test.each([
    '12abc',
    '',
    '-',
    '.',
    '1 500',
    '1,500.5',
    '1e3',
    '0x10',
    'Infinity',
    '9007199254740993',
  ])('%j is refused', (typed) => expect(readNumber(typed)).toEqual({ kind: 'invalid' }));
});

const RANGE = { min: 0, max: 10 };

test.each([
  ['text', {}, undefined, 'required'],
  ['text', {}, ' \n', 'required'],
  ['text', {}, 'x'.repeat(limits.textCharacters), null],
  ['text', {}, 'x'.repeat(limits.textCharacters + 1), 'too_long'],
  ['number', RANGE, '0', null],
  ['number', RANGE, '10', null],
  ['number', RANGE, '-0,1', 'below_min'],
  ['number', RANGE, '10.01', 'above_max'],
  ['number', RANGE, '1,500', 'ambiguous_number'],
  ['number', RANGE, '12abc', 'not_a_number'],
  ['yesNoNa', {}, 'no', null],
  ['yesNoNa', {}, 'na', null],
  ['yesNoNa', {}, 'maybe', 'not_an_option'],
  ['choice', { options: ['Good'] }, 'Good', null],
  ['choice', { options: ['Good'] }, 'good', 'not_an_option'],
  ['date', {}, '2028-02-29', null],
  ['date', {}, '2027-02-29', 'wrong_type'],
  ['photo', {}, [], 'required'],
  ['signature', {}, null, 'required'],
  ['location', {}, { lat: 0, lng: 0 }, null],
  ['location', {}, { lat: 91, lng: 0 }, 'wrong_type'],
])('a required %s field: case %#', (type, rules, answer, code) => {
  const fields = [field('q', type, { required: true, ...rules })];
  const checked = submitRecordDraft(draftOf('form', { answers: { q: answer } }), fields, NOW);
  expect(problemsIn(checked)).toEqual(code ? [`answers.q ${code}`] : []);
});

describe('each kind’s own rules', () => {
  const signature = file('signature');
  const attendee = { name: 'Li', signatureMediaId: signature.id, signedAt: NOW };
  const briefing = (...attendees) => ({ attendees, media: [signature] });
  const line = { type: 'labour', label: 'Joiner', qty: '7,5', unit: 'h' };
  const daywork = (...lines) => ({
    answers: { description: 'Dig', signature: signature.id },
    media: [signature],
    lines,
  });
  const diary = (more) => ({ answers: { weather: 'Rain', labourCount: '0', ...more } });
  const photos = Array.from({ length: limits.recordPhotos + 1 }, () => file());

  test.each([
    ['briefing', ['attendees needs_attendee'], briefing({ name: 'Unsigned' })],
    ['briefing', [], briefing(attendee, { name: 'Unsigned' })],
    ['briefing', ['attendees.0.name too_long'], briefing({ ...attendee, name: 'x'.repeat(201) })],
    ['briefing', ['attendees.0.name required'], briefing({ ...attendee, name: ' ' })],
    ['briefing', ['media repeated'], briefing(attendee, { ...attendee, name: 'Copy' })],
    ['daywork', [], daywork(line)],
    ['daywork', ['lines needs_line'], daywork()],
    ['daywork', ['lines.1.qty not_positive'], daywork(line, { ...line, qty: '0' })],
    ['daywork', ['lines.0.qty ambiguous_number'], daywork({ ...line, qty: '1,500' })],
    ['daywork', ['lines.0.label required'], daywork({ ...line, label: '' })],
    ['diary', [], diary()],
    ['diary', ['answers.labourCount not_whole'], diary({ labourCount: '2.5' })],
    ['diary', ['date wrong_type'], { ...diary(), date: '0202-03-01' }],
    ['diary', ['media file_not_named'], diary({ photos: [photos[0].id] })],
    [
      'diary',
      ['media too_many'],
      { ...diary({ photos: photos.map(({ id }) => id) }), media: photos },
    ],
    ['assetCheck', ['assetId required'], {}],
  ])('%s: %j', (kind, problems, content) => {
    const checked = submitRecordDraft(draftOf(kind, content), builtInFields[kind] ?? [], NOW);
    expect(problemsIn(checked)).toEqual(problems);
  });
});

test('Submit reads numbers, drops blanks and removed photos, and takes the first location', () => {
  const fields = [field('depth', 'number'), field('note', 'text'), field('at', 'location')];
  const at = { lat: 53.4, lng: -3, accuracyM: 8 };
  const draft = draftOf('form', { answers: { depth: '1,5', note: ' ', at }, media: [file()] });
  const { value } = submitRecordDraft(draft, fields, NOW);
  expect(value.answers).toEqual({ depth: 1.5, at });
  expect(value).toMatchObject({ ...at, media: [], status: 'submitted', submittedAt: NOW });
  expect(draftOfRecord({ ...value, revision: 'r1' })).toMatchObject({
    baseRevision: 'r1',
    answers: { depth: '1.5' },
  });
});

test('a record’s limit counts bytes, not characters', () => {
  const fields = Array.from({ length: 10 }, (_, index) => field(`q${index}`, 'text'));
  const filledWith = (letter) => {
    const answers = Object.fromEntries(fields.map(({ key }) => [key, letter.repeat(20_000)]));
    return problemsIn(submitRecordDraft(draftOf('form', { answers }), fields, NOW));
  };
  expect([filledWith('a'), filledWith('架')]).toEqual([[], ['answers record_too_large']]);
});

test.each([
  ['yesNoNa', undefined, ['no']],
  ['yesNoNa', ['yes', 'na'], ['yes']],
  ['yesNoNa', [], []],
  ['choice', undefined, []],
  ['choice', ['Poor'], ['Poor']],
  ['text', ['Poor'], []],
])('a %s field with failOn %j fails on %j', (type, failOn, failing) => {
  const fails = (answer) => isFailing(field('q', type, { failOn }), answer);
  expect(['yes', 'no', 'na', 'Poor', undefined].filter(fails)).toEqual(failing);
});

test('daywork hours add up without binary noise', () => {
  const lines = [
    ['labour', 0.1],
    ['labour', 0.2],
    ['plant', 4],
    ['material', 9],
  ];
  expect(dayworkTotals(lines.map(([type, qty]) => ({ type, qty })))).toEqual({
    labourHours: 0.3,
    plantHours: 4,
    materialLines: 1,
  });
});

test('only the newest published version of a template can be started', () => {
  const version = (id, version, published) => ({ id, title: id, kind: 'form', version, published });
  const all = [
    version('b', 2, true),
    version('b', 1, true),
    version('a', 1, true),
    version('c', 1, false),
  ];
  expect(startableTemplates(all, ['form'])).toEqual([all[2], all[0]]);
  expect(startableTemplates(all, ['briefing'])).toEqual([]);
});

test.each([
  ['012345', ['12345'], 'near', ['12345']],
  ['012345', ['12345', '012345'], 'exact', ['012345']],
  [' EX-01\n', ['EX-01'], 'exact', ['EX-01']],
  ['ex 1', ['EX-01', 'EX-10', 'ex.001'], 'near', ['EX-01', 'ex.001']],
  ['100', ['1', '10', '1e2'], 'unknown', []],
])('the tag %j among %j is %s: %j', (scanned, tags, kind, matched) => {
  const match = matchTag(
    tags.map((tag) => ({ tag })),
    scanned,
  );
  const assets = [match.asset ?? match.assets ?? []].flat();
  expect([match.kind, assets.map(({ tag }) => tag)]).toEqual([kind, matched]);
});
