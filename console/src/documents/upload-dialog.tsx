import { zodResolver } from '@hookform/resolvers/zod';
import { mdiTrayArrowUp } from '@mdi/js';
import { limits, megabytes } from '@toeboard/domain';
import { documentPlaceSchema, folderSchema, type ManagedDocument } from '@toeboard/domain/admin';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChange } from '../api/queries';
import { useSite } from '../auth/use-session';
import { useUnsavedWork } from '../lib/unsaved-work';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { useCloseDialog } from '../ui/dialog-host';
import { useCancel } from '../ui/discard-dialog';
import { FileDrop } from '../ui/file-drop';
import { TextField } from '../ui/form-fields';
import { toast } from '../ui/toast';
import { UploadRow } from './upload-row';
import { useDocuments } from './use-documents';
import { useUploads } from './use-uploads';

const formSchema = documentPlaceSchema.pick({ folder: true });

interface UploadDialogProps {
  projectId: string;
  folder: string;
  /** Takes one file, of any name, as this document's next revision. */
  revising?: ManagedDocument;
}

export function UploadDialog({ projectId, folder, revising }: UploadDialogProps) {
  const { t } = useTranslation();
  const close = useCloseDialog();
  const project = useSite(projectId).name;
  const { live, folders } = useDocuments(projectId);
  const { uploads, unsent, choose, remove, sendAll } = useUploads();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { folder },
  });
  const into = folderSchema.safeParse(useWatch({ control, name: 'folder' })).data;
  const neighbours = new Map(
    live.filter((each) => each.folder === into).map((each) => [each.name, each]),
  );
  const revises = (file: File) => revising ?? neighbours.get(file.name.trim());

  useUnsavedWork(unsent.length > 0);
  const { mutate, isPending } = useChange(sendAll, (allArrived) => {
    if (!allArrived) return;
    close();
    toast(t('documents.upload.done', { count: uploads.length }));
  });
  const { cancel, question } = useCancel(unsent.length > 0);

  return (
    <>
      <Dialog
        wide
        icon={mdiTrayArrowUp}
        title={
          revising
            ? t('documents.revise.title', { name: revising.name })
            : t('documents.upload.title', { project })
        }
        description={t(revising ? 'documents.revise.lead' : 'documents.upload.lead')}
        onDismiss={cancel}
        onSubmit={handleSubmit((place) => mutate({ ...place, projectId, revises }))}
        buttons={
          <>
            {isPending && (
              <p className="mr-auto self-center text-muted-foreground">
                {t('documents.upload.progress', {
                  sent: uploads.length - unsent.length,
                  total: uploads.length,
                })}
              </p>
            )}
            <Button onClick={cancel}>{t('common.cancel')}</Button>
            <Button type="submit" variant="primary" busy={isPending} disabled={unsent.length === 0}>
              {t('documents.upload.confirm', { count: unsent.length })}
            </Button>
          </>
        }
      >
        <div hidden={isPending} className="space-y-4">
          {!revising && (
            <TextField
              control={control}
              name="folder"
              label={t('documents.folder')}
              hint={t('documents.folderHint')}
              suggestions={folders.map(({ path }) => path)}
            />
          )}
          <FileDrop
            multiple={!revising}
            hint={t('documents.upload.hint', { size: megabytes(limits.documentBytes) })}
            onFiles={(files) => choose(revising ? [files[0]] : files, Boolean(revising))}
          />
        </div>
        <ul className="divide-y rounded-xl border empty:hidden">
          {uploads.map((upload) => (
            <UploadRow
              key={upload.file.name}
              upload={upload}
              revises={revises(upload.file)}
              onRemove={isPending ? undefined : () => remove(upload)}
            />
          ))}
        </ul>
      </Dialog>
      {question}
    </>
  );
}
