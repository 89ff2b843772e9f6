import type { Field } from '@toeboard/domain';
import { i18n } from '~/lib/i18n';
import type { Labelled } from '../ui/field';
import type { FieldProps } from './kind-parts';
import { CriticalPill } from './pills';

export function passRangeOf({ passMin: min, passMax: max }: Field) {
  if (min != null && max != null) return i18n.t('forms.passes.between', { min, max });
  if (min != null) return i18n.t('forms.passes.atLeast', { min });
  return max == null ? undefined : i18n.t('forms.passes.atMost', { max });
}

/** What stands above a question's control. */
export const labelling = ({ field, action }: FieldProps): Labelled => ({
  label: field.label,
  required: field.required,
  hint: field.guidance ?? undefined,
  badge: field.critical && <CriticalPill />,
  action,
});
