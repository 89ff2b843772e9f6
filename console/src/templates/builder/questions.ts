import {
  isFailing,
  numberAsTyped,
  numberIn,
  sectionsOf,
  yesNoNa,
  type Condition,
  type Field,
  type FieldType,
} from '@toeboard/domain';

export interface QuestionOption {
  id: string;
  text: string;
  fails: boolean;
}

/** A condition as it is edited. It names options by id, so it follows one that is reworded. */
export interface Rule extends Pick<Condition, 'key' | 'test'> {
  optionIds: string[];
  value: string;
}

export const numberLimits = ['min', 'max', 'passMin', 'passMax'] as const;
type Limit = (typeof numberLimits)[number];

/**
 * A field as it is edited. Limits stay as they were typed, an option keeps its failing mark when it
 * is reworded, and a change of type forgets nothing.
 */
export interface Question
  extends Omit<Field, Limit | 'options' | 'failOn' | 'showIf'>, Record<Limit, string> {
  options: QuestionOption[];
  /** Which of yes and no fail. */
  failOn: string[];
  rule?: Rule;
}

/** Answers are stored by key, so a key is never reused for another question. */
export const newKey = () => `q${crypto.randomUUID().slice(-12)}`;

export const newOption = (text = '', fails = false): QuestionOption => ({
  id: crypto.randomUUID(),
  text,
  fails,
});

/** What a rule can name of this question's answers. */
export function answersOf(question: Question | undefined): Omit<QuestionOption, 'fails'>[] {
  if (question?.type === 'yesNoNa') return yesNoNa.map((text) => ({ id: text, text }));
  return question?.type === 'choice' ? question.options : [];
}

const asTyped = (value: number | null | undefined) => (value == null ? '' : numberAsTyped(value));

const ruleOf = ({ key, test, options, value }: Condition, source?: Question): Rule => ({
  key,
  test,
  optionIds: answersOf(source).flatMap(({ id, text }) => (options?.includes(text) ? id : [])),
  value: asTyped(value),
});

const conditionOf = ({ key, test, optionIds, value }: Rule, source?: Question): Condition => ({
  key,
  test,
  options: answersOf(source).flatMap(({ id, text }) => (optionIds.includes(id) ? text : [])),
  value: numberIn(value),
});

function questionOf({ showIf, ...field }: Field, source?: Question): Question {
  const asYesNo: Field =
    field.type === 'yesNoNa' ? field : { ...field, type: 'yesNoNa', failOn: null };
  return {
    ...field,
    min: asTyped(field.min),
    max: asTyped(field.max),
    passMin: asTyped(field.passMin),
    passMax: asTyped(field.passMax),
    options: (field.options ?? ['']).map((text) => newOption(text, isFailing(field, text))),
    failOn: yesNoNa.filter((answer) => isFailing(asYesNo, answer)),
    rule: showIf ? ruleOf(showIf, source) : undefined,
  };
}

/** Only the first question of a section holds its heading, though a template may repeat it. */
export function questionsOf(fields: Field[]): Question[] {
  const questions: Question[] = [];
  for (const { title, fields: itsFields } of sectionsOf(fields)) {
    for (const [index, field] of itsFields.entries()) {
      const source = field.showIf && questions.find(({ key }) => key === field.showIf?.key);
      questions.push(questionOf({ ...field, section: index ? null : title }, source ?? undefined));
    }
  }
  return questions;
}

export const newQuestion = (type: FieldType) =>
  questionOf({ key: newKey(), label: '', type, required: false });

export const isUnreadableLimit = (typed: string) => typed.trim() !== '' && numberIn(typed) === null;

function convert(question: Question, source?: Question): Field {
  const { min, max, passMin, passMax, options, failOn, multiple, withTime, rule, ...rest } =
    question;
  const field = { ...rest, showIf: rule && conditionOf(rule, source) };
  const texts = (some: QuestionOption[]) => some.map(({ text }) => text);
  switch (field.type) {
    case 'number':
      return {
        ...field,
        min: numberIn(min),
        max: numberIn(max),
        passMin: numberIn(passMin),
        passMax: numberIn(passMax),
      };
    case 'yesNoNa':
      return { ...field, failOn };
    case 'choice':
      return {
        ...field,
        multiple,
        options: texts(options),
        failOn: texts(options.filter(({ fails }) => fails)),
      };
    case 'date':
      return { ...field, withTime };
    default:
      return field;
  }
}

const converted = new WeakMap<Question, { source?: Question; field: Field }>();

/** An unchanged question gives the same object, so a keystroke redraws one field and not hundreds. */
export function fieldsOfQuestions(questions: Question[]): Field[] {
  const byKey = new Map(questions.map((question) => [question.key, question]));
  return questions.map((question) => {
    const source = question.rule && byKey.get(question.rule.key);
    const known = converted.get(question);
    const field = known && known.source === source ? known.field : convert(question, source);
    converted.set(question, { source, field });
    return field;
  });
}
