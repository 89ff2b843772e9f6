import {
  numberTests,
  shownFields,
  type Answer,
  type Condition,
  type Field,
} from '@toeboard/domain';
import type { Choice } from './choices';
import { holds, testsIn, type Rule } from './expressions';

/** A condition that shows a question for every answer that the rule does, and if `exact` for no other. */
export interface Fit {
  showIf: Condition;
  exact: boolean;
}

/** An answer as a template holds it, and whether the rule holds for it. */
interface Trial {
  answer: Answer;
  wanted: boolean;
}

const MOST_CHOICES_COMBINED = 8;
const MOST_COMPARISONS = 2_000;

const valuesIn = (rule: Rule) => [...new Set(testsIn(rule).map((test) => test?.value ?? ''))];

/** Tries each condition with the phone's own code. The trials must cover every case of the rule. */
function bestFit(source: Field, conditions: Condition[], trials: Trial[]): Fit | undefined {
  const asked = { ...source, showIf: null };
  const shows = (showIf: Condition, { answer }: Trial) =>
    shownFields([asked, { ...source, key: '', showIf }], { [source.key]: answer }).length > 1;
  const exact = conditions.find((each) =>
    trials.every((trial) => shows(each, trial) === trial.wanted),
  );
  const showIf =
    exact ??
    conditions.find((each) => trials.every((trial) => !trial.wanted || shows(each, trial)));
  return showIf && { showIf, exact: showIf === exact };
}

function fitNumber(source: Field, rule: Rule) {
  const { key } = source;
  const values = valuesIn(rule)
    .filter((value) => value !== '')
    .map(Number)
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  const between = values.map((value, index) => value / 2 + (values[index + 1] ?? value) / 2);
  return bestFit(
    source,
    [
      ...values.flatMap((value) => numberTests.map((test) => ({ key, test, value }))),
      { key, test: 'answered' },
    ],
    [-Number.MAX_VALUE, Number.MAX_VALUE, ...values, ...between].map((answer) => ({
      answer,
      wanted: holds(rule, answer),
    })),
  );
}

/** Unless it compares numbers, a rule treats alike all the choices that it does not name. */
const goesByName = (rule: Rule) =>
  testsIn(rule).every(
    (test) => typeof test?.value === 'string' && !/[<> ]/.test(test.operator + test.value),
  );

function optionsWhere(wanted: boolean, rule: Rule, choices: readonly Choice[]) {
  const named = goesByName(rule) && new Set([...valuesIn(rule), '']);
  const forTheRest = holds(rule, '\0');
  return choices
    .filter(({ name }) => (named && !named.has(name) ? forTheRest : holds(rule, name)) === wanted)
    .map(({ option }) => option);
}

function fitSeveral(source: Field, rule: Rule, choices: readonly Choice[]) {
  const { key } = source;
  const values = valuesIn(rule).map(String);
  // One choice that the rule does not name stands for all such.
  const other = choices.find(({ name }) => !values.includes(name));
  const telling = choices.filter((choice) => choice === other || values.includes(choice.name));
  if (!goesByName(rule) || telling.length > MOST_CHOICES_COMBINED) return undefined;

  const [, ...pickings] = telling.reduce<Choice[][]>(
    (sets, choice) => [...sets, ...sets.map((set) => [...set, choice])],
    [[]],
  );
  const byOptions: Condition[] = [
    { key, test: 'oneOf', options: optionsWhere(true, rule, choices) },
    { key, test: 'notOneOf', options: optionsWhere(false, rule, choices) },
  ];
  return bestFit(
    source,
    [
      ...byOptions.filter(({ options }) => options?.length && options.length < telling.length),
      { key, test: 'answered' },
    ],
    pickings.map((picked) => ({
      answer: picked.map(({ option }) => option),
      wanted: holds(rule, picked.map(({ name }) => name).join(' ')),
    })),
  );
}

/** For a rule about this one question. It says nothing of the case in which there is no answer. */
export function fitOf(source: Field, rule: Rule, choices: readonly Choice[]): Fit | undefined {
  const { key } = source;
  if (source.type === 'number') return fitNumber(source, rule);
  if (source.multiple) return fitSeveral(source, rule, choices);
  if (!goesByName(rule) && choices.length * testsIn(rule).length > MOST_COMPARISONS)
    return undefined;
  if (choices.length > 0) {
    const options = optionsWhere(true, rule, choices);
    return options.length > 0
      ? { showIf: { key, test: 'oneOf', options }, exact: true }
      : undefined;
  }
  const exact = valuesIn(rule).every((value) => value === '') && holds(rule, 'any answer');
  return { showIf: { key, test: 'answered' }, exact };
}
