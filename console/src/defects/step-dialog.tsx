import { zodResolver } from '@hookform/resolvers/zod';
import { mdiAccountArrowRightOutline, mdiCommentOutline, mdiRestore } from '@mdi/js';
import { defectEventWriteSchema, type Defect, type DefectAction } from '@toeboard/domain';
import { useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendWrite } from '../api/client';
import { useRead } from '../api/queries';
import { FormDialog } from '../ui/form-dialog';
import { SelectField, TextField } from '../ui/form-fields';
import { Loaded } from '../ui/loaded';
import { statusLooks } from '../ui/looks';
import { toast } from '../ui/toast';
import type { Look } from '../ui/tones';

export const stepLooks: Record<DefectAction, Look> = {
  start: statusLooks.inProgress,
  resolve: statusLooks.resolved,
  close: statusLooks.closed,
  reopen: { icon: mdiRestore, tone: 'warning' },
  assign: { icon: mdiAccountArrowRightOutline, tone: 'primary' },
  comment: { icon: mdiCommentOutline, tone: 'neutral' },
};

const typedSchema = z.object({ note: z.string(), assigneeId: z.string(), dueDate: z.string() });

/** Its id and time are fixed by the first try, so that a second try is the same step. */
function stepSchemaFor({ id: defectId, reopenCount }: Defect, action: DefectAction) {
  const id = crypto.randomUUID();
  let at: string | undefined;
  return typedSchema
    .extend({
      note: z
        .string()
        .trim()
        .min(action === 'comment' ? 1 : 0),
    })
    .transform(({ note, assigneeId, dueDate }): z.input<typeof defectEventWriteSchema> => ({
      id,
      defectId,
      action,
      reopenCount,
      at: (at ??= new Date().toISOString()),
      note: note.trim() || undefined,
      ...(action === 'assign' && { assigneeId: assigneeId || null, dueDate: dueDate || null }),
    }))
    .pipe(defectEventWriteSchema);
}

function AssignmentFields({ defect: { projectId, assigneeId, assigneeName } }: { defect: Defect }) {
  const { t } = useTranslation();
  const { control } = useFormContext<z.infer<typeof typedSchema>>();
  const query = useRead('getRoster', { params: { id: projectId } });
  return (
    <Loaded query={query}>
      {(roster) => {
        const options = [
          { value: '', label: t('defects.unassigned') },
          ...roster.map(({ id, name }) => ({ value: id, label: name })),
        ];
        if (assigneeId && !roster.some(({ id }) => id === assigneeId)) {
          options.push({
            value: assigneeId,
            label: t('defects.leftProject', { name: assigneeName }),
          });
        }
        return (
          <div className="grid grid-cols-1 gap-4 sm:grid-cols-2">
            <SelectField
              control={control}
              name="assigneeId"
              label={t('defects.assignee')}
              options={options}
            />
            <TextField control={control} name="dueDate" type="date" label={t('defects.dueDate')} />
          </div>
        );
      }}
    </Loaded>
  );
}

export function StepDialog({ defect, action }: { defect: Defect; action: DefectAction }) {
  const { t } = useTranslation();
  const [schema] = useState(() => stepSchemaFor(defect, action));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { note: '', assigneeId: defect.assigneeId ?? '', dueDate: defect.dueDate ?? '' },
  });
  const words = `defects.step.${action}` as const;
  return (
    <FormDialog
      form={form}
      {...stepLooks[action]}
      title={t(`${words}.title`)}
      description={t(`${words}.message`)}
      submitLabel={t(`${words}.confirm`)}
      action={(body) => sendWrite('defectEvent', body)}
      onDone={() => toast(t(`${words}.done`))}
    >
      {action === 'assign' && <AssignmentFields defect={defect} />}
      <TextField
        control={form.control}
        name="note"
        multiline
        label={t('defects.note', { context: action })}
      />
    </FormDialog>
  );
}
