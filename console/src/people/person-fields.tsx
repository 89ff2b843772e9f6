import { roleSchema } from '@toeboard/domain';
import { deliverySchema, type Invitation } from '@toeboard/domain/admin';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField, RadioField, TextField } from '../ui/form-fields';

export function PersonFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<Invitation>();
  return (
    <>
      <div className="grid grid-cols-1 gap-4 sm:grid-cols-2">
        <TextField control={control} name="name" label={t('people.fullName')} />
        <TextField control={control} name="email" type="email" label={t('common.email')} />
      </div>
      <RadioField
        control={control}
        name="role"
        label={t('people.role')}
        options={roleSchema.options.map((value) => ({
          value,
          label: t(`terms.role.${value}`),
          hint: t(`people.roleHint.${value}`),
        }))}
      />
      <CheckboxField
        control={control}
        name="admin"
        label={t('people.alsoAdmin')}
        hint={t('people.roleHint.admin')}
      />
    </>
  );
}

export function DeliveryField() {
  const { t } = useTranslation();
  const { control } = useFormContext<Invitation>();
  return (
    <RadioField
      control={control}
      name="delivery"
      label={t('people.delivery.label')}
      options={deliverySchema.options.map((value) => ({
        value,
        label: t(`people.delivery.${value}`),
        hint: t(`people.delivery.${value}Hint`),
      }))}
    />
  );
}
