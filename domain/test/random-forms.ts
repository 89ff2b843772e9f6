import fc from 'fast-check';
import { optionsOf, testsFor } from '../src';
import { field } from './fixtures';

const options = ['A', 'B', 'N/A'];
const shapes = [
  ['yesNoNa', {}, ['yes', 'no', 'na']],
  ['choice', { options, failOn: ['B'] }, options],
  ['choice', { options, failOn: ['B'], multiple: true }, [['A'], ['A', 'B'], []]],
  ['number', { passMax: 5 }, ['4,5', '5', '6']],
  ['date', { withTime: true }, ['2027-03-28T130', '2027-03-01T23:59']],
  ['text', {}, ['Seen', ' ']],
];

const plan = fc.record({
  shape: fc.constantFrom(...shapes),
  picks: fc.tuple(fc.nat(99), fc.nat(99), fc.nat(99), fc.nat(99)),
  conditional: fc.boolean(),
  heads: fc.constantFrom(false, false, true),
  weight: fc.nat(3),
});

/** A template that can be published, and something typed for each of its questions. */
export const randomForm = fc
  .array(plan, { minLength: 2, maxLength: 12, size: 'max' })
  .map((plans) => {
    const [fields, answers] = [[], {}];
    for (const [index, { shape, picks, conditional, heads, weight }] of plans.entries()) {
      const [type, more, typed] = shape;
      const pick = (list, which) => list[picks[which] % list.length];
      const source = conditional ? pick(fields, 0) : undefined;
      const showIf = source && {
        key: source.key,
        test: pick(testsFor(source), 1),
        options: [pick(optionsOf(source), 2) ?? 'A'],
        value: 5,
      };
      const section = heads ? `Part ${index}` : undefined;
      fields.push(field(`q${index}`, type, { ...more, showIf, section, weight }));
      answers[`q${index}`] = pick(typed, 3);
    }
    return { fields, answers };
  });
