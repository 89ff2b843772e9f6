import { chosenIn, isAnswered, numberIn, type Answer, type Answers } from './answers';
import { canFail, isFailing } from './failing';
import {
  numberTests,
  optionTests,
  yesNoNa,
  type Condition,
  type ConditionTest,
  type Field,
} from './templates';

/** What can be picked in answer to a question. Most types have nothing. */
export function optionsOf({ type, options }: Field): readonly string[] {
  if (type === 'yesNoNa') return yesNoNa;
  return (type === 'choice' && options) || [];
}

export const takesOptions = (test: ConditionTest) => optionTests.some((each) => each === test);
export const takesValue = (test: ConditionTest) => numberTests.some((each) => each === test);

/** The tests that a later question can put to this one's answer. */
export const testsFor = (field: Field): ConditionTest[] => [
  ...(field.type === 'yesNoNa' || field.type === 'choice' ? optionTests : []),
  ...(field.type === 'number' ? numberTests : []),
  ...(canFail(field) ? (['failed'] as const) : []),
  'answered',
];

type Test = (answer: Answer, condition: Condition, field: Field) => boolean;

const isOneOf: Test = (answer, { options }) => {
  const chosen = new Set(chosenIn(answer));
  return (options ?? []).some((option) => chosen.has(option));
};

const comparing =
  (compare: (reading: number, value: number) => boolean): Test =>
  (answer, { value }) => {
    const reading = numberIn(answer);
    return reading !== null && value != null && compare(reading, value);
  };

const tests: Record<ConditionTest, Test> = {
  oneOf: isOneOf,
  notOneOf: (...asked) => !isOneOf(...asked),
  below: comparing((reading, value) => reading < value),
  atMost: comparing((reading, value) => reading <= value),
  equals: comparing((reading, value) => reading === value),
  atLeast: comparing((reading, value) => reading >= value),
  above: comparing((reading, value) => reading > value),
  failed: (answer, _condition, field) => isFailing(field, answer),
  answered: () => true,
};

/**
 * The questions that these answers lead to. No condition holds on a question that is unanswered or
 * itself hidden, whatever a draft still keeps for it.
 */
export function shownFields(fields: readonly Field[], answers: Answers): readonly Field[] {
  if (!fields.some(({ showIf }) => showIf)) return fields;
  const shown = new Map<string, Field>();
  function holds(condition: Condition) {
    const source = shown.get(condition.key);
    const answer = answers[condition.key];
    return source && isAnswered(answer) && tests[condition.test](answer, condition, source);
  }
  for (const field of fields) if (!field.showIf || holds(field.showIf)) shown.set(field.key, field);
  return [...shown.values()];
}
