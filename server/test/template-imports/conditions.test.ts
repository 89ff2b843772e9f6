import { shownFields } from '@toeboard/domain';
import { templateProblems } from '@toeboard/domain/admin';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readXlsForm } from '../../src/template-imports/xlsform/read-xlsform';
import { forAll } from '../bad-input/support';

// Each expression is made together with its meaning, so the judge shares no code with the reader.

const LABELS = { a: 'A', b: 'B', c: 'C', yes: 'yes', no: 'no' };
const linesOf = (rows: string[][]) => rows.map((cells, index) => ({ row: index + 1, cells }));
const CHOICES = linesOf([
  ['list_name', 'name', 'label'],
  ...Object.entries(LABELS).map(([name, label]) => [name.length > 1 ? 'yn' : 'abc', name, label]),
]);

const equality = (...values: string[]) =>
  values.flatMap((value) => [
    [`@ = '${value}'`, (given = '') => String(given) === value],
    [`@ != '${value}'`, (given = '') => String(given) !== value],
  ]);

const TYPES = [
  { type: 'select_one abc', answers: ['a', 'b', 'c'], tests: equality('a', 'b', '') },
  { type: 'select_one yn', answers: ['yes', 'no'], tests: equality('yes', 'no') },
  { type: 'text', answers: ['x', 'y'], tests: equality('', 'x') },
  {
    type: 'select_multiple abc',
    answers: ['a', 'b', 'c', 'ab', 'ac', 'bc', 'abc'].map((names) => [...names]),
    tests: [
      ...[...'abc'].map((name) => [`selected(@, '${name}')`, (given = []) => given.includes(name)]),
      ...equality('', 'a'),
      ['count-selected(@) > 1', (given = []) => given.length > 1],
    ],
  },
  {
    type: 'decimal',
    answers: [0, 1, 1.5, 2, 3],
    tests: [
      ['@ > 1', (given) => given > 1],
      ['2 >= @', (given) => given <= 2],
      ['@ = 0', (given) => given === 0],
      ['@ != 2', (given) => given !== 2],
      ['@ mod 2 = 1', (given) => given % 2 === 1],
    ],
  },
];

const nth = (list, index: number) => list[index % list.length];

const { shape } = fc.letrec((tie) => ({
  shape: fc.oneof(
    { maxDepth: 2 },
    { weight: 3, arbitrary: fc.record({ back: fc.nat(1), test: fc.nat(20) }) },
    {
      weight: 2,
      arbitrary: fc.tuple(fc.constantFrom('and', 'or', 'not'), tie('shape'), tie('shape')),
    },
  ),
}));

const ALWAYS = { text: '', holds: () => true };

function expressionOf(given, earlier) {
  if (!given || earlier.length === 0) return ALWAYS;
  if (!Array.isArray(given)) {
    const { name, tests } = nth(earlier.toReversed(), given.back);
    const [text, holds] = nth(tests, given.test);
    return { text: text.split('@').join(`\${${name}}`), holds: (all) => holds(all[name]) };
  }
  const [word, ...parts] = given;
  const [a, b] = parts.map((part) => expressionOf(part, earlier));
  if (word === 'not') return { text: `not(${a.text})`, holds: (all) => !a.holds(all) };
  return word === 'and'
    ? { text: `${a.text} and ${b.text}`, holds: (all) => a.holds(all) && b.holds(all) }
    : { text: `(${a.text} or ${b.text})`, holds: (all) => a.holds(all) || b.holds(all) };
}

function surveyOf(plans) {
  const rows = [['type', 'name', 'label', 'required', 'relevant']];
  const [questions, groups] = [[], []];
  for (const { kind, required, own, group, closes } of plans) {
    const name = `n${questions.length}`;
    if (closes && groups.pop()) rows.push(['end group']);
    if (group) {
      groups.push(expressionOf(group, questions));
      rows.push(['begin group', `g${name}`, '', '', groups.at(-1).text]);
    }
    const relevant = expressionOf(own, questions);
    const row = rows.push([kind.type, name, name, required ? 'yes' : '', relevant.text]);
    questions.push({ ...kind, name, row, required, conditions: [...groups, relevant] });
  }
  return { questions, lines: linesOf([...rows, ...groups.map(() => ['end group'])]) };
}

const plan = fc.record({
  kind: fc.constantFrom(...TYPES),
  required: fc.boolean(),
  own: fc.option(shape, { freq: 3 }),
  group: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: shape }),
  closes: fc.boolean(),
});
const exactly = (length: number, item) => fc.array(item, { minLength: length, maxLength: length });

test('no question is hidden when the XLSForm shows it, or required when it does not', async () => {
  let carriedWhole = 0;
  await forAll(
    fc.tuple(exactly(6, plan), exactly(30, exactly(6, fc.nat(839)))),
    400,
    async ([plans, fillings]) => {
      const { questions, lines } = surveyOf(plans);
      const { draft, losses } = await readXlsForm(
        lines,
        async (sheet) => (sheet === 'choices' ? CHOICES : []),
        {},
      );
      expect(templateProblems('form', { ...draft, title: 'Any' })).toEqual([]);
      const isReported = ({ row }) =>
        losses.some((loss) => loss.row === row && /^(condition|follows)_/.test(loss.code));
      carriedWhole += draft.fields.filter(
        ({ showIf }, at) => showIf && !isReported(questions[at]),
      ).length;

      const faults = [];
      for (const filling of fillings) {
        const [ours, theirs] = [{}, {}];
        for (const [at, question] of questions.entries()) {
          const field = draft.fields[at];
          const relevant = question.conditions.every(({ holds }) => holds(theirs));
          const shown = shownFields(draft.fields, ours).includes(field);
          const differs = shown !== relevant || field.required !== question.required;
          if (relevant && !shown) faults.push(`${field.key} is wrongly hidden`);
          if (shown && field.required && !(relevant && question.required))
            faults.push(`${field.key} is wrongly required`);
          if (differs && !isReported(question)) faults.push(`${field.key} differs unreported`);

          const answer = nth(
            [...question.answers, ...(field.required ? [] : [undefined])],
            filling[at],
          );
          if (!shown || answer === undefined) continue;
          ours[field.key] = Array.isArray(answer)
            ? answer.map((name) => LABELS[name])
            : (LABELS[answer] ?? answer);
          if (relevant) theirs[field.key] = answer;
        }
      }
      expect(faults, lines.map(({ cells }) => cells.join(' | ')).join('\n')).toEqual([]);
    },
  );
  expect(carriedWhole).toBeGreaterThan(300);
});
