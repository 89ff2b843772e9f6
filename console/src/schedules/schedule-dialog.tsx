import { zodResolver } from '@hookform/resolvers/zod';
import { limits, validDaysSchema } from '@toeboard/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { i18n } from '../lib/i18n';
import { sectionIcons } from '../shell/sections';
import { FormDialog } from '../ui/form-dialog';
import { RadioField, TextField } from '../ui/form-fields';
import { toast } from '../ui/toast';

const WEEK = 7;

const rhythmSchema = z.enum(['daily', 'rolling', 'none']);

const typedSchema = z
  .object({ rhythm: rhythmSchema, days: z.string() })
  .refine(
    ({ rhythm, days }) => rhythm !== 'rolling' || validDaysSchema.safeParse(Number(days)).success,
    {
      path: ['days'],
      error: () => i18n.t('schedules.form.daysInvalid', { limit: limits.validDays }),
    },
  )
  .transform(({ rhythm, days }) => ({
    validDays: { daily: 1, rolling: Number(days), none: null }[rhythm],
  }));

export interface Schedulable {
  name: string;
  validDays: number | null;
  save: (validDays: number | null) => Promise<unknown>;
}

export function ScheduleDialog({ name, validDays, save }: Schedulable) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: {
      rhythm: validDays === 1 ? ('daily' as const) : ('rolling' as const),
      days: String(validDays && validDays > 1 ? validDays : WEEK),
    },
  });
  const { control } = form;
  const rhythm = useWatch({ control, name: 'rhythm' });
  return (
    <FormDialog
      form={form}
      icon={sectionIcons.schedules}
      title={t('schedules.form.title', { name })}
      description={t('schedules.form.lead')}
      submitLabel={t('common.save')}
      action={(chosen) => save(chosen.validDays)}
      onDone={() => toast(t('common.saved'))}
    >
      <RadioField
        control={control}
        name="rhythm"
        label={t('schedules.validity')}
        options={rhythmSchema.options.map((value) => ({
          value,
          label: t(`schedules.form.${value}`),
          hint: t(`schedules.form.${value}Hint`),
        }))}
      />
      {rhythm === 'rolling' && (
        <TextField
          control={control}
          name="days"
          inputMode="numeric"
          label={t('schedules.form.days')}
          hint={t('schedules.form.daysHint')}
        />
      )}
    </FormDialog>
  );
}
