import { chosenIn, numberIn, type Answer, type Answers } from './answers';
import { shownFields } from './conditions';
import { canFail, isFailing } from './failing';
import type { Field } from './templates';

export const failedFields = (fields: readonly Field[], answers: Answers) =>
  shownFields(fields, answers).filter((field) => isFailing(field, answers[field.key]));

// A choice has no N/A of its own, so an option that says so stands for it.
const NOT_APPLICABLE = /^(n\/?a|not applicable|no (aplica(ble)?|procede|corresponde))$/i;

const isAssessed = ({ type }: Field, answer: Answer | undefined) =>
  type === 'number'
    ? numberIn(answer) !== null
    : chosenIn(answer).some((option) => !NOT_APPLICABLE.test(option));

export interface Score {
  earned: number;
  possible: number;
  /** Rounded down, so that 100 means that nothing in the score failed. */
  percent: number;
}

/** It leaves out what is hidden, unanswered, N/A or cannot fail, and is null if that is everything. */
export function scoreOf(fields: readonly Field[], answers: Answers): Score | null {
  let [earned, possible] = [0, 0];
  for (const field of shownFields(fields, answers).filter(canFail)) {
    const failed = isFailing(field, answers[field.key]);
    if (!failed && !isAssessed(field, answers[field.key])) continue;
    possible += field.weight ?? 1;
    if (!failed) earned += field.weight ?? 1;
  }
  return possible ? { earned, possible, percent: Math.floor((100 * earned) / possible) } : null;
}
