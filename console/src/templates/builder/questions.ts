import {
  isFailing,
  numberAsTyped,
  readNumber,
  yesNoNa,
  type Field,
  type FieldType,
} from '@toeboard/domain';

export interface QuestionOption {
  id: string;
  text: string;
  fails: boolean;
}

/**
 * A field as it is edited. Limits stay as they were typed, an option keeps its failing mark when it
 * is reworded, and a change of type forgets nothing.
 */
export interface Question extends Omit<Field, 'min' | 'max' | 'options' | 'failOn'> {
  min: string;
  max: string;
  options: QuestionOption[];
  /** Which of yes and no fail. */
  failOn: string[];
}

/** Answers are stored by key, so a key is never reused for another question. */
export const newKey = () => `q${crypto.randomUUID().slice(-12)}`;

export const newOption = (text = '', fails = false): QuestionOption => ({
  id: crypto.randomUUID(),
  text,
  fails,
});

export function questionOf(field: Field): Question {
  const asYesNo: Field =
    field.type === 'yesNoNa' ? field : { ...field, type: 'yesNoNa', failOn: null };
  return {
    ...field,
    min: field.min == null ? '' : numberAsTyped(field.min),
    max: field.max == null ? '' : numberAsTyped(field.max),
    options: (field.options ?? ['']).map((text) => newOption(text, isFailing(field, text))),
    failOn: yesNoNa.filter((answer) => isFailing(asYesNo, answer)),
  };
}

export const newQuestion = (type: FieldType) =>
  questionOf({ key: newKey(), label: '', type, required: false });

function limitOf(typed: string) {
  const read = readNumber(typed);
  return read.kind === 'number' ? read.value : undefined;
}

export const isUnreadableLimit = (typed: string) =>
  typed.trim() !== '' && limitOf(typed) === undefined;

function convert({ min, max, options, failOn, ...field }: Question): Field {
  const texts = (some: QuestionOption[]) => some.map(({ text }) => text);
  switch (field.type) {
    case 'number':
      return { ...field, min: limitOf(min), max: limitOf(max) };
    case 'yesNoNa':
      return { ...field, failOn };
    case 'choice':
      return {
        ...field,
        options: texts(options),
        failOn: texts(options.filter(({ fails }) => fails)),
      };
    default:
      return field;
  }
}

const converted = new WeakMap<Question, Field>();

/** An unchanged question gives the same object, so a keystroke redraws one field and not hundreds. */
export function fieldOf(question: Question): Field {
  const field = converted.get(question) ?? convert(question);
  converted.set(question, field);
  return field;
}
