import { z } from 'zod';
import { positionSchema } from '../geo';
import { limits } from '../limits';
import { daySchema, idSchema, textSchema } from '../primitives';
import { readNumber } from './numbers';
import { textProblem, type ProblemDetail } from './problems';
import { fieldKeySchema, yesNoNa, type Field, type FieldType } from './templates';

/** Photos are a list of media ids, a signature is one, and a location is a position. */
export const answerSchema = z.union([
  textSchema(),
  z.number(),
  z.array(idSchema).max(limits.recordPhotos),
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
  choice: (answer, field) => optionProblem(answer, field.options ?? []),
  date: (answer) => (daySchema.safeParse(answer).success ? null : WRONG_TYPE),
  photo: (answer) => (Array.isArray(answer) ? null : WRONG_TYPE),
  signature: (answer) => (idSchema.safeParse(answer).data === answer ? null : WRONG_TYPE),
  location: (answer) => (positionSchema.safeParse(answer).success ? null : WRONG_TYPE),
};

export function answerProblem(field: Field, answer: Answer | undefined): ProblemDetail | null {
  if (!isAnswered(answer)) return field.required ? { code: 'required' } : null;
  return checks[field.type](answer, field);
}

export function isFailing(field: Field, answer: Answer | undefined): boolean {
  if (typeof answer !== 'string') return false;
  if (field.type === 'yesNoNa') return answer !== 'na' && (field.failOn ?? ['no']).includes(answer);
  return field.type === 'choice' && (field.failOn ?? []).includes(answer);
}

export const failedFields = (fields: readonly Field[], answers: Answers) =>
  fields.filter((field) => isFailing(field, answers[field.key]));

export const answeredCount = (fields: readonly Field[], answers: Answers) =>
  fields.filter((field) => isAnswered(answers[field.key])).length;

export function mediaIdsOfAnswer(field: Field, answer: Answer | undefined): string[] {
  if (!isAnswered(answer)) return [];
  if (field.type === 'photo' && Array.isArray(answer)) return answer;
  return field.type === 'signature' && typeof answer === 'string' ? [answer] : [];
}
