import { z } from 'zod';
import { positionSchema } from '../geo';
import { limits } from '../limits';
import { daySchema, idSchema, textSchema, wallTimeSchema } from '../primitives';
import { readNumber } from './numbers';
import { hasRepeats, textProblem, type ProblemDetail } from './problems';
import { fieldKeySchema, yesNoNa, type Field, type FieldType } from './templates';

/** A list holds options or photos' ids. A signature is one id, and a location is a position. */
export const answerSchema = z.union([
  textSchema(),
  z.number(),
  z.array(idSchema).max(limits.recordPhotos),
  z.array(textSchema(limits.nameCharacters)).max(limits.templateFields),
  positionSchema,
  z.null(),
]);
export type Answer = z.infer<typeof answerSchema>;

export const answersSchema = z.record(fieldKeySchema, answerSchema);
export type Answers = Record<string, Answer | undefined>;

/** 0, No and NA are answers. */
export function isAnswered(answer: Answer | undefined): answer is NonNullable<Answer> {
  if (typeof answer === 'string') return answer.trim() !== '';
  return Array.isArray(answer) ? answer.length > 0 : answer != null;
}

/** The options in an answer, whether it takes one or several. */
export function chosenIn(answer: Answer | undefined): string[] {
  if (Array.isArray(answer)) return answer;
  return typeof answer === 'string' && answer ? [answer] : [];
}

/** The number in an answer, which in a draft is still text. */
export function numberIn(answer: Answer | undefined): number | null {
  if (typeof answer !== 'string') return typeof answer === 'number' ? answer : null;
  const read = readNumber(answer);
  return read.kind === 'number' ? read.value : null;
}

/** The two halves of a date answer. Either can be empty. */
export function dayAndTimeIn(answer: Answer | undefined) {
  const [day = '', time = ''] = typeof answer === 'string' ? answer.split('T') : [];
  return { day, time };
}

const WRONG_TYPE = { code: 'wrong_type' } as const;

/** Why text that stands in a number's place did not become a number. */
export function untypedNumberProblem(typed: string): ProblemDetail {
  if (!typed.trim()) return { code: 'required' };
  const read = readNumber(typed);
  if (read.kind === 'ambiguous') return { code: 'ambiguous_number', readings: read.readings };
  return read.kind === 'invalid' ? { code: 'not_a_number' } : WRONG_TYPE;
}

const optionProblem = (answer: Answer, options: readonly Answer[]): ProblemDetail | null =>
  options.includes(answer) ? null : { code: 'not_an_option' };

function choiceProblem(answer: Answer, { options, multiple }: Field): ProblemDetail | null {
  if (!multiple || !Array.isArray(answer)) return optionProblem(answer, options ?? []);
  const offered = new Set(options);
  if (!answer.every((option) => offered.has(option))) return { code: 'not_an_option' };
  return hasRepeats(answer) ? { code: 'repeated' } : null;
}

const isId = (answer: Answer) => idSchema.safeParse(answer).data === answer;

const isDate = (answer: Answer, { withTime }: Field) =>
  daySchema.safeParse(answer).success || (withTime && wallTimeSchema.safeParse(answer).success);

// A client that knows nothing of `multiple` or `withTime` sends one option, or a day alone.
const checks: Record<FieldType, (answer: Answer, field: Field) => ProblemDetail | null> = {
  text: (answer) =>
    typeof answer === 'string' ? textProblem(answer, limits.textCharacters, false) : WRONG_TYPE,
  number(answer, { min, max }) {
    if (typeof answer === 'string') return untypedNumberProblem(answer);
    if (typeof answer !== 'number') return WRONG_TYPE;
    if (min != null && answer < min) return { code: 'below_min', limit: min };
    if (max != null && answer > max) return { code: 'above_max', limit: max };
    return null;
  },
  yesNoNa: (answer) => optionProblem(answer, yesNoNa),
  choice: choiceProblem,
  date: (answer, field) => (isDate(answer, field) ? null : WRONG_TYPE),
  photo: (answer) => (Array.isArray(answer) && answer.every(isId) ? null : WRONG_TYPE),
  signature: (answer) => (isId(answer) ? null : WRONG_TYPE),
  location: (answer) => (positionSchema.safeParse(answer).success ? null : WRONG_TYPE),
};

export function answerProblem(field: Field, answer: Answer | undefined): ProblemDetail | null {
  if (!isAnswered(answer)) return field.required ? { code: 'required' } : null;
  return checks[field.type](answer, field);
}

export function mediaIdsOfAnswer(field: Field, answer: Answer | undefined): string[] {
  if (!isAnswered(answer)) return [];
  if (field.type === 'photo' && Array.isArray(answer)) return answer;
  return field.type === 'signature' && typeof answer === 'string' ? [answer] : [];
}
