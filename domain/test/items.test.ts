import { describe, expect, test } from 'vitest';
import { isFailing, limits, recordProblems, scoreOf, submitRecordDraft } from '../src';
import { draftOf, field, file, NOW, problemsIn } from './fixtures';

const submit = (fields, content) => submitRecordDraft(draftOf('form', content), fields, NOW);
const onPhone = (asked, q) => submit([asked], { answers: { q } });
const onServer = (asked, q) =>
  recordProblems({ kind: 'form', answers: { q } }, [asked]).map(({ code }) => code);

test('a dangerous reading is recorded and fails, and an impossible one is refused', () => {
  const oxygen = field('q', 'number', { min: 0, max: 100, passMin: 19.5, passMax: 23.5 });
  expect(onPhone(oxygen, '0').value.answers).toEqual({ q: 0 });
  expect(problemsIn(onPhone(oxygen, '209'))).toEqual(['answers.q above_max']);
  expect([0, '19,4', 19.5, 23.5, 24, '', 'low'].filter((q) => isFailing(oxygen, q))).toEqual([
    0,
    '19,4',
    24,
  ]);
});

test('several options are taken only where they are asked for, and one always is', () => {
  const one = field('q', 'choice', { options: ['A', 'B'] });
  const several = { ...one, multiple: true, required: true };
  expect([['A', 'B'], 'A', [], ['A', 'A'], ['A', 'Z']].map((q) => onServer(several, q))).toEqual([
    [],
    [],
    ['required'],
    ['repeated'],
    ['not_an_option'],
  ]);
  expect(onServer(one, ['A'])).toEqual(['not_an_option']);
  expect(onServer(field('q', 'photo'), ['A'])).toEqual(['wrong_type']);
});

describe('a time with a date', () => {
  const when = field('q', 'date', { withTime: true });

  // British clocks skip 01:30 on this day, and a wall time is still not shifted.
  test.each([
    ['130', '01:30'],
    ['0000', '00:00'],
    ['7.05', '07:05'],
    [' 23:59', '23:59'],
  ])('typed as %s is %s', (typed, time) => {
    expect(onPhone(when, `2027-03-28T${typed}`).value.answers.q).toBe(`2027-03-28T${time}`);
  });

  test.each(['', 'T7', 'T2400', 'T12:60', 'T2:30pm'])('“%s” is queried', (typed) => {
    expect(problemsIn(onPhone(when, `2027-03-28${typed}`))).toEqual(['answers.q needs_time']);
  });

  test('may come to the server as a day alone, but never with a zone', () => {
    expect(onServer(when, '2027-03-28')).toEqual([]);
    for (const end of ['Z', ':00', '+01:00'])
      expect(onServer(when, `2027-03-28T01:30${end}`)).toEqual(['wrong_type']);
    expect(onServer(field('q', 'date'), '2027-03-28T01:30')).toEqual(['wrong_type']);
  });
});

describe('the score', () => {
  const fields = [
    field('a', 'yesNoNa', { weight: 3 }),
    field('b', 'choice', { options: ['Good', 'Bad', 'Not applicable'], failOn: ['Bad'] }),
    field('c', 'number', { passMax: 5, showIf: { key: 'a', test: 'failed' } }),
    field('information', 'yesNoNa', { failOn: [] }),
    field('unscored', 'yesNoNa', { weight: 0 }),
  ];

  test.each([
    [
      { a: 'yes', b: 'Bad', c: 9 },
      { earned: 3, possible: 4, percent: 75 },
    ],
    [
      { a: 'no', b: 'Not applicable', c: 0 },
      { earned: 1, possible: 4, percent: 25 },
    ],
    [{ a: 'no' }, { earned: 0, possible: 3, percent: 0 }],
    [{ a: 'na', information: 'no', unscored: 'no' }, null],
  ])('of %j', (answers, score) => expect(scoreOf(fields, answers)).toEqual(score));

  test.each(['N/A', 'na', 'No aplica', 'No aplicable', 'no procede', 'No corresponde'])(
    'leaves out a choice of “%s”',
    (option) => {
      const choice = field('q', 'choice', { options: ['Bien', 'Mal', option], failOn: ['Mal'] });
      expect(scoreOf([choice], { q: option })).toBeNull();
    },
  );

  test('never rounds a failure up to 100', () => {
    const many = Array.from({ length: 1000 }, (_, index) => field(`q${index}`, 'yesNoNa'));
    const answers = Object.fromEntries(many.map(({ key }) => [key, 'yes']));
    expect(scoreOf(many, { ...answers, q0: 'no' }).percent).toBe(99);
  });
});

describe('a note and photos on an item', () => {
  const fields = [field('q', 'yesNoNa'), field('signed', 'signature')];
  const [photo, another, signature] = [file(), file(), file('signature')];
  const markup = { width: 1000, height: 750, marks: [{ shape: 'circle', x: 9, y: 9, radius: 9 }] };
  const signed = submit(fields, {
    answers: { signed: signature.id },
    remarks: { q: { note: ' Loose ', photos: [photo.id] }, signed: { note: ' ', photos: [] } },
    media: [photo, signature],
  }).value;

  test('are sent tidied, even with no answer', () => {
    expect(signed.remarks).toEqual({ q: { note: 'Loose', photos: [photo.id] } });
    expect(recordProblems(JSON.parse(JSON.stringify(signed)), fields)).toEqual([]);
  });

  test.each([
    ['the note', { remarks: { q: { note: 'Tight', photos: [photo.id] } } }],
    [
      'the photo',
      {
        remarks: { q: { note: 'Loose', photos: [another.id] } },
        media: signed.media.with(0, another),
      },
    ],
    ['the photo’s marks', { media: signed.media.with(0, { ...photo, markup }) }],
  ])('a signature does not survive a change to %s', (_, change) => {
    expect(recordProblems({ ...signed, ...change }, fields)).toEqual([
      { path: 'answers.signed', code: 'sign_again' },
    ]);
  });

  test('keep to the limits, and to the questions that exist', () => {
    const note = 'x'.repeat(limits.noteCharacters + 1);
    expect(problemsIn(submit(fields, { remarks: { q: { note } } }))).toEqual([
      'remarks.q.note too_long',
    ]);
    const media = Array.from({ length: limits.recordPhotos + 1 }, () => file());
    const remarks = { q: { photos: media.map(({ id }) => id) } };
    expect(problemsIn(submit(fields, { remarks, media }))).toEqual(['media too_many']);
    expect(recordProblems({ kind: 'form', answers: {}, remarks: { other: {} } }, fields)).toEqual([
      { path: 'remarks.other', code: 'unknown_field' },
    ]);
  });
});
