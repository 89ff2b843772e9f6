import { zodResolver } from '@hookform/resolvers/zod';
import { mdiPencilOutline } from '@mdi/js';
import { documentPlaceSchema, type ManagedDocument } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { FormDialog } from '../ui/form-dialog';
import { TextField } from '../ui/form-fields';
import { toast } from '../ui/toast';
import { useDocuments } from './use-documents';

export function MoveDocumentDialog({
  document: { id, projectId, name, folder },
}: {
  document: ManagedDocument;
}) {
  const { t } = useTranslation();
  const { folders } = useDocuments(projectId);
  const form = useForm({
    resolver: zodResolver(documentPlaceSchema),
    defaultValues: { name, folder },
  });
  return (
    <FormDialog
      form={form}
      icon={mdiPencilOutline}
      title={t('documents.move.title', { name })}
      description={t('documents.move.documentLead')}
      submitLabel={t('common.save')}
      action={(body) => call('moveDocument', { params: { id }, body })}
      onDone={() => toast(t('common.saved'))}
    >
      <TextField control={form.control} name="name" label={t('common.name')} />
      <TextField
        control={form.control}
        name="folder"
        label={t('documents.folder')}
        hint={t('documents.folderHint')}
        suggestions={folders.map(({ path }) => path)}
      />
    </FormDialog>
  );
}
