import { grantSchema, idSchema, type Grant } from '@toeboard/domain';
import { grantsSchema } from '@toeboard/domain/admin';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { i18n, wordedOptions } from '../lib/i18n';
import { ChecklistField } from '../ui/form-fields';

/** The people who join one project, or the projects that one person joins. */
export const joiningSchema = z.object({
  ids: z.array(idSchema).min(1, { error: () => i18n.t('common.invalid.chooseSome') }),
  grants: grantsSchema,
});

export function GrantsField() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ grants: Grant[] }>();
  return (
    <ChecklistField
      control={control}
      name="grants"
      label={t('projects.members.grants')}
      options={wordedOptions('projects.grant', grantSchema.options)}
    />
  );
}
