import type { Field } from './templates';

/** A choice of Yes and No is how a template asks without N/A, so it is drawn like a yes/no. */
export const isYesOrNo = ({ type, options, multiple }: Field) =>
  type === 'yesNoNa' || (type === 'choice' && !multiple && options?.join('\n') === 'Yes\nNo');
