import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  draftOfRecord,
  failedFields,
  recordProblems,
  scoreOf,
  shownFields,
  shownSections,
  submitRecordDraft,
  withoutHidden,
} from '../src';
import { templateProblems, tidyTemplate } from '../src/admin';
import { draftOf, field, file, NOW, problemsIn } from './fixtures';
import { randomForm } from './random-forms';

fc.configureGlobal({ seed: 20270301, numRuns: 200 });

const keysOf = (fields) => fields.map(({ key }) => key);
const submit = (fields, content) => submitRecordDraft(draftOf('form', content), fields, NOW);
const templateOf = (fields) => ({ title: 'Check', fields, content: null, assetType: null });
const several = field('q', 'choice', { options: ['A', 'B', 'C'], multiple: true, failOn: ['C'] });
const reading = field('q', 'number', { passMin: 0 });

test.each([
  [several, { test: 'oneOf', options: ['A', 'B'] }, [['B', 'C'], 'A'], [['C'], []]],
  [several, { test: 'notOneOf', options: ['A'] }, [['B']], [['A', 'B'], [], undefined]],
  [several, { test: 'failed' }, [['A', 'C']], [['A']]],
  [reading, { test: 'below', value: 2 }, ['1,5', -3], [2, '', 'abc', '1,500']],
  [reading, { test: 'atMost', value: 0 }, [0, '0'], [0.1, null]],
  [reading, { test: 'equals', value: 1.5 }, ['1,5'], [15]],
  [reading, { test: 'atLeast', value: 2 }, [2], [1.9]],
  [reading, { test: 'above', value: 2 }, ['10'], [2]],
  [reading, { test: 'failed' }, ['-1'], ['0', '-']],
  [field('q', 'yesNoNa'), { test: 'answered' }, ['na', 'no'], [null]],
  [field('q', 'text'), { test: 'answered' }, ['x'], ['  ']],
])('condition %#: %j %j', (source, condition, showing, hiding) => {
  const fields = [source, field('next', 'text', { showIf: { key: 'q', ...condition } })];
  for (const q of showing) expect(keysOf(shownFields(fields, { q }))).toEqual(['q', 'next']);
  for (const q of hiding) expect(keysOf(shownFields(fields, { q }))).toEqual(['q']);
});

describe('a chain', () => {
  const fields = [
    field('safe', 'yesNoNa'),
    field('told', 'yesNoNa', {
      section: 'Action',
      required: true,
      showIf: { key: 'safe', test: 'failed' },
    }),
    field('why', 'text', {
      required: true,
      showIf: { key: 'told', test: 'notOneOf', options: ['yes'] },
    }),
    field('name', 'text', { section: 'Sign-off', showIf: { key: 'why', test: 'answered' } }),
    field('notes', 'text', { section: 'Sign-off' }),
  ];
  const kept = { safe: 'yes', told: 'no', why: 'Away' };

  test('is required link by link', () => {
    const problems = (answers) => problemsIn(submit(fields, { answers }));
    expect(problems({ safe: 'yes' })).toEqual([]);
    expect(problems({ safe: 'no' })).toEqual(['answers.told required']);
    expect(problems({ safe: 'no', told: 'no' })).toEqual(['answers.why required']);
  });

  test('is hidden whole, and fails nothing, whatever the draft still keeps', () => {
    expect(submit(fields, { answers: kept }).value.answers).toEqual({ safe: 'yes' });
    expect(failedFields(fields, kept)).toEqual([]);
  });

  test('takes an emptied section with it, but not the heading of one that has more', () => {
    expect(shownSections(fields, kept).map((each) => [each.title, keysOf(each.fields)])).toEqual([
      [null, ['safe']],
      ['Sign-off', ['notes']],
    ]);
  });
});

test('the phone and the server leave out the same answers, notes and photos', () => {
  let hiddenSeen = 0;
  fc.assert(
    fc.property(randomForm, ({ fields, answers }) => {
      expect(templateProblems('form', templateOf(fields))).toEqual([]);
      const media = fields.map(() => file());
      const remarks = Object.fromEntries(
        fields.map(({ key }, index) => [key, { note: key, photos: [media[index].id] }]),
      );
      const draft = draftOf('form', { answers, remarks, media });
      const shown = keysOf(shownFields(fields, answers));
      hiddenSeen += fields.length - shown.length;

      const sent = submitRecordDraft(draft, fields, NOW).value;
      expect(shown).toEqual(expect.arrayContaining(Object.keys(sent.answers)));
      expect(Object.keys(sent.remarks)).toEqual(shown);
      expect(sent.media).toHaveLength(shown.length);
      expect(withoutHidden(sent, fields)).toBe(sent);
      expect(scoreOf(fields, sent.answers)).toEqual(scoreOf(fields, answers));
      const reopened = draftOfRecord({ ...sent, revision: undefined });
      expect(submitRecordDraft(reopened, fields, NOW).value).toEqual(sent);

      const unconditional = fields.map((each) => ({ ...each, showIf: null }));
      const fromPlainClient = submitRecordDraft(draft, unconditional, NOW).value;
      expect(recordProblems(fromPlainClient, fields)).toEqual([]);
      expect(withoutHidden(fromPlainClient, fields)).toEqual(sent);
    }),
  );
  expect(hiddenSeen).toBeGreaterThan(100);
});

describe('publishing', () => {
  const problems = (...fields) =>
    templateProblems('form', templateOf(fields)).map(({ path, code }) => `${path} ${code}`);

  test.each([
    [several, { key: 'next', test: 'answered' }, 'not_earlier'],
    [several, { key: 'gone', test: 'answered' }, 'not_earlier'],
    [several, { test: 'above', value: 1 }, 'unsuited'],
    [field('q', 'number'), { test: 'failed' }, 'unsuited'],
    [several, { test: 'oneOf', options: [] }, 'incomplete'],
    [reading, { test: 'below' }, 'incomplete'],
    [several, { test: 'oneOf', options: ['Z'] }, 'unknown_option'],
  ])('is blocked by unsound condition %#', (source, condition, code) => {
    const next = field('next', 'text', { showIf: { key: 'q', ...condition } });
    expect(problems(source, next)).toEqual([`fields.1.showIf condition_${code}`]);
  });

  test('needs a pass range in order, and inside what is allowed', () => {
    expect(problems(field('q', 'number', { passMin: 9, passMax: 1 }))).toEqual([
      'fields.0.passMin min_above_max',
    ]);
    expect(problems(field('q', 'number', { max: 5, passMax: 6 }))).toEqual([
      'fields.0.passMax pass_outside_range',
    ]);
  });

  test('drops the settings that mean nothing for a type', () => {
    const strays = {
      multiple: true,
      withTime: true,
      passMin: 1,
      critical: true,
      weight: 2,
      section: ' ',
    };
    expect(tidyTemplate('form', templateOf([field('q', 'text', strays)])).fields).toEqual([
      field('q', 'text'),
    ]);
  });
});
