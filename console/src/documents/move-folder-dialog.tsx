import { zodResolver } from '@hookform/resolvers/zod';
import { mdiFolderOutline } from '@mdi/js';
import { folderMoveSchema } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { FormDialog } from '../ui/form-dialog';
import { TextField } from '../ui/form-fields';
import { toast } from '../ui/toast';
import { nameOfFolder } from './folders';

export function MoveFolderDialog({ projectId, path }: { projectId: string; path: string }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(folderMoveSchema),
    defaultValues: { from: path, to: path },
  });
  return (
    <FormDialog
      form={form}
      icon={mdiFolderOutline}
      title={t('documents.move.title', { name: nameOfFolder(path) })}
      description={t('documents.move.folderLead')}
      submitLabel={t('common.save')}
      action={(body) => call('moveFolder', { params: { projectId }, body })}
      onDone={() => toast(t('common.saved'))}
    >
      <TextField
        control={form.control}
        name="to"
        label={t('documents.folder')}
        hint={t('documents.folderHint')}
      />
    </FormDialog>
  );
}
