import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wordsForError } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useWorkspace } from '~/providers/workspace';
import type { DefectView } from '~/services/defects/view';
import { Button } from '../ui/button';
import { FieldError } from '../ui/field';
import { Sheet } from '../ui/sheet';
import { toast } from '../ui/toast';
import { AssigneeField, DueDateField } from './assignment-fields';

export function AssignSheet({ defect, onClose }: { defect: DefectView; onClose: () => void }) {
  const { t } = useTranslation();
  const { defects } = useWorkspace();
  // Only what was changed is sent, so that it cannot undo a colleague's change to the rest.
  const [changes, setChanges] = useState<Pick<DefectView, 'assigneeId' | 'dueDate'>>({});
  const [failure, setFailure] = useState<string>();
  const { assigneeId, dueDate } = { ...defect, ...changes };

  const save = useAction(
    async () => {
      if (assigneeId !== defect.assigneeId || dueDate !== defect.dueDate) {
        await defects.takeStep(defect, 'assign', changes);
        toast.success(t('defects.done.assign'));
      }
      onClose();
    },
    (error) => setFailure(wordsForError(error)),
  );

  return (
    <Sheet
      open
      title={t('defects.assignment.title')}
      className="gap-5"
      footer={
        <Button label={t('defects.assignment.save')} busy={save.busy} onPress={() => save.run()} />
      }
      onClose={onClose}
    >
      <AssigneeField
        value={assigneeId}
        onChange={(id) => setChanges({ ...changes, assigneeId: id })}
      />
      <DueDateField value={dueDate} onChange={(day) => setChanges({ ...changes, dueDate: day })} />
      <FieldError message={failure} />
    </Sheet>
  );
}
