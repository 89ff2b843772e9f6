import { zodResolver } from '@hookform/resolvers/zod';
import { mdiClockEditOutline, mdiClockPlusOutline } from '@mdi/js';
import { dayInZone, minutesBetween, timeInZone } from '@toeboard/domain';
import type { TimesheetPerson, TimesheetShift, VisibleProject } from '@toeboard/domain/admin';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { useSession } from '../auth/use-session';
import { formatDayAs, formatMinutes } from '../lib/format';
import { FormDialog } from '../ui/form-dialog';
import { RadioField, SelectField, TextField } from '../ui/form-fields';
import { Notice } from '../ui/notice';
import { toast } from '../ui/toast';
import { correctionFormSchema, typedTimesSchema } from './correction-form';

interface CorrectionDialogProps {
  project: VisibleProject;
  /** Whose shift it can be. */
  people: TimesheetPerson[];
  /** Without one, it adds a shift that was never clocked. */
  shift?: TimesheetShift;
  day: string;
}

export function CorrectionDialog({ project, people, shift, day }: CorrectionDialogProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { timeZone } = project;
  // Made once, so that trying again after a lost reply is the same correction.
  const [id] = useState(() => crypto.randomUUID());
  const only = people.length === 1 ? people[0] : undefined;
  const mode = shift ? 'correct' : 'add';
  const timesSchema = typedTimesSchema(timeZone, shift);
  const typedTime = (at?: string | null) => (at ? timeInZone(at, timeZone) : '');
  const form = useForm({
    resolver: zodResolver(correctionFormSchema(timesSchema)),
    defaultValues: {
      userId: only?.id ?? '',
      verdict: 'count' as 'count' | 'strikeOut',
      times: { day, inTime: typedTime(shift?.inAt), outTime: typedTime(shift?.outAt) },
      reason: '',
    },
  });
  const { control } = form;
  const typed = useWatch({ control });
  const preview = timesSchema.safeParse(typed.times).data;
  const subject = {
    id,
    projectId: project.id,
    shiftId: shift?.id ?? null,
    followsId: shift?.corrections.at(-1)?.id ?? null,
  };

  return (
    <FormDialog
      form={form}
      icon={shift ? mdiClockEditOutline : mdiClockPlusOutline}
      title={t(`timesheets.form.${mode}.title`, { name: only?.name })}
      description={t(`timesheets.form.${mode}.lead`)}
      submitLabel={t(`timesheets.form.${mode}.confirm`)}
      action={({ userId, times, reason }) =>
        call('correctShift', { body: { ...subject, userId, times, reason } })
      }
      onDone={() => toast(t(`timesheets.form.${mode}.done`))}
    >
      {typed.userId === user.id && <Notice tone="accent">{t('timesheets.form.own')}</Notice>}
      {shift?.state === 'running' && <Notice tone="warning">{t('timesheets.form.running')}</Notice>}
      {shift ? (
        <RadioField
          control={control}
          name="verdict"
          label={t('timesheets.form.verdict')}
          options={(['count', 'strikeOut'] as const).map((value) => ({
            value,
            label: t(`timesheets.form.${value}`),
          }))}
        />
      ) : (
        <SelectField
          control={control}
          name="userId"
          label={t('timesheets.person')}
          options={[
            { value: '', label: t('timesheets.form.choose') },
            ...people.map((person) => ({ value: person.id, label: person.name })),
          ]}
        />
      )}
      {typed.verdict === 'count' && (
        <div>
          <div className="grid grid-cols-1 gap-3 sm:grid-cols-[4fr_3fr_3fr]">
            <TextField control={control} name="times.day" type="date" label={t('common.date')} />
            <TextField
              control={control}
              name="times.inTime"
              type="time"
              label={t('timesheets.in')}
            />
            <TextField
              control={control}
              name="times.outTime"
              type="time"
              label={t('timesheets.out')}
            />
          </div>
          <p aria-live="polite" className="mt-1.5 text-detail text-muted-foreground">
            {preview && (
              <strong className="text-primary">
                {t('timesheets.form.preview', {
                  hours: formatMinutes(minutesBetween(preview)),
                  day: formatDayAs('medium', dayInZone(preview.outAt, timeZone)),
                })}{' '}
              </strong>
            )}
            {t('timesheets.zone', { timeZone })}
          </p>
        </div>
      )}
      <TextField
        control={control}
        name="reason"
        multiline
        label={t('timesheets.form.reason')}
        hint={t('timesheets.form.reasonHint')}
      />
    </FormDialog>
  );
}
