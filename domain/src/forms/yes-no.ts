import type { Language } from '../languages';
import type { Field } from './templates';

const yesAndNo: Record<Language, string> = { en: 'Yes\nNo', es: 'Sí\nNo' };
const PAIRS = new Set<string | undefined>(Object.values(yesAndNo));

/** A choice of Yes and No is how a template asks without N/A, so it is drawn like a yes/no. */
export const isYesOrNo = ({ type, options, multiple }: Field) =>
  type === 'yesNoNa' || (type === 'choice' && !multiple && PAIRS.has(options?.join('\n')));
