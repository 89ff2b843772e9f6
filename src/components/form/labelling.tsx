import type { Field } from '@toeboard/domain';
import { formatRange } from '~/lib/format';
import type { Labelled } from '../ui/field';
import type { FieldProps } from './kind-parts';
import { CriticalPill } from './pills';

export const passRangeOf = ({ passMin, passMax }: Field) => formatRange('passes', passMin, passMax);

/** What stands above a question's control. */
export const labelling = ({ field, action }: FieldProps): Labelled => ({
  label: field.label,
  required: field.required,
  hint: field.guidance ?? undefined,
  badge: field.critical && <CriticalPill />,
  action,
});
