import { templateProblems } from '@toeboard/domain/admin';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { field } from '../../domain/test/fixtures';
import { randomForm } from '../../domain/test/random-forms';
import { moved, removed, restored } from '../src/templates/builder/arrange';
import { fieldsOfQuestions, questionsOf } from '../src/templates/builder/questions';

fc.configureGlobal({ seed: 20270301, numRuns: 300 });

const problemsOf = (questions) =>
  templateProblems('briefing', {
    title: 'Talk',
    content: 'Words',
    assetType: null,
    fields: fieldsOfQuestions(questions),
  });
const headingsOf = (questions) => questions.flatMap(({ section }) => section ?? []).sort();
const outline = (questions) =>
  questions.map(({ key, section }) => (section ? `${section}:${key}` : key)).join(' ');

const questions = questionsOf([
  field('a', 'choice', { section: 'One', options: ['Rain', 'Snow'] }),
  field('b', 'text', { showIf: { key: 'a', test: 'oneOf', options: ['Snow'] } }),
  field('c', 'text', { section: 'One' }),
  field('d', 'text', { section: 'Two' }),
  field('e', 'text', { showIf: { key: 'b', test: 'answered' } }),
]);

test('a question moves with its follow-ups, stops under its source, and leaves headings in place', () => {
  expect(outline(moved(questions, 0, 1))).toBe('One:c a b Two:d e');
  expect(outline(moved(questions, 0, 4))).toBe('One:c Two:d a b e');
  expect(outline(moved(questions, 4, 0))).toBe('One:a b e c Two:d');
  expect(outline(moved(questions, 3, 0))).toBe('One:d a b c Two:e');
  expect(moved(questions, 1, 0)).toBeNull();
});

test('a condition follows an option that is reworded, and blocks publishing once that is gone', () => {
  const [rain, snow] = questions[0].options;
  const offering = (...options) => questions.with(0, { ...questions[0], options });
  const swapped = offering({ ...rain, text: 'Snow' }, { ...snow, text: 'Sleet' });
  expect(fieldsOfQuestions(swapped)[1].showIf.options).toEqual(['Sleet']);
  expect(problemsOf(offering(rain))).toEqual([
    { path: 'fields.1.showIf', code: 'condition_incomplete' },
  ]);
});

test('a deleted question hands its condition to its follow-ups', () => {
  expect(fieldsOfQuestions(removed(questions, questions[1])).at(-1).showIf).toMatchObject({
    key: 'a',
    options: ['Snow'],
  });
});

test('no moving, deleting or undoing breaks a condition, and undoing at once is exact', () => {
  const step = fc.tuple(fc.constantFrom('move', 'move', 'remove', 'undo'), fc.nat(99), fc.nat(99));
  fc.assert(
    fc.property(randomForm, fc.array(step, { maxLength: 20, size: 'max' }), ({ fields }, steps) => {
      let now = questionsOf(fields);
      const deleted = [];
      for (const [action, first, second] of steps) {
        const before = now;
        const [from, to] = [first % now.length, second % now.length];
        if (action === 'move') {
          now = moved(before, from, to) ?? before;
          expect(now).toHaveLength(before.length);
          expect(headingsOf(now)).toEqual(headingsOf(before));
        } else if (action === 'remove' && before[from]) {
          now = removed(before, before[from]);
          expect(restored(now, before[from], before)).toEqual(before);
          deleted.push([before[from], before]);
        } else if (deleted.length > 0) now = restored(before, ...deleted.pop());
        expect(problemsOf(now)).toEqual([]);
      }
    }),
  );
});
