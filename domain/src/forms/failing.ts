import { chosenIn, numberIn, type Answer } from './answers';
import type { Field } from './templates';

const ON_NO = ['no'];

function failingOptions({ type, failOn }: Field): readonly string[] {
  if (type === 'yesNoNa') return failOn?.filter((option) => option !== 'na') ?? ON_NO;
  return (type === 'choice' && failOn) || [];
}

export const canFail = (field: Field) =>
  field.type === 'number'
    ? field.passMin != null || field.passMax != null
    : failingOptions(field).length > 0;

/** It judges the answer alone. `failedFields` also knows whether the question was asked. */
export function isFailing(field: Field, answer: Answer | undefined): boolean {
  if (field.type !== 'number') {
    if (answer == null) return false;
    if (typeof answer === 'string') return failingOptions(field).includes(answer);
    const chosen = new Set(chosenIn(answer));
    return failingOptions(field).some((option) => chosen.has(option));
  }
  const reading = numberIn(answer);
  if (reading === null) return false;
  return reading < (field.passMin ?? -Infinity) || reading > (field.passMax ?? Infinity);
}
