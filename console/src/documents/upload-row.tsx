import { joinDetails } from '@toeboard/domain';
import { mdiCheck, mdiClose } from '@mdi/js';
import type { ManagedDocument } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { wordsForError } from '../api/failure';
import { formatSize } from '../lib/format';
import { IconButton } from '../ui/button';
import { FieldError } from '../ui/field';
import { Pill } from '../ui/pill';
import { Progress } from '../ui/progress';
import { Subject } from '../ui/table';
import type { Upload } from './use-uploads';

interface UploadRowProps {
  upload: Upload;
  revises?: ManagedDocument;
  /** Absent while files are being sent. */
  onRemove?: () => void;
}

export function UploadRow({
  upload: { file, state, fraction, error },
  revises,
  onRemove,
}: UploadRowProps) {
  const { t } = useTranslation();
  const sent = state === 'sent';
  return (
    <li className="px-4 py-2">
      <div className="flex min-h-control items-center justify-between gap-3">
        <Subject
          title={file.name}
          detail={joinDetails(
            formatSize(file.size),
            !sent && revises && t('documents.upload.replaces', { revision: revises.revision }),
          )}
        />
        {sent && (
          <Pill icon={mdiCheck} tone="success">
            {t('documents.upload.sent')}
          </Pill>
        )}
        {!sent && onRemove && (
          <IconButton
            icon={mdiClose}
            label={t('documents.upload.remove', { name: file.name })}
            className="-mr-1"
            onClick={onRemove}
          />
        )}
        {!sent && !onRemove && state !== 'failed' && (
          <div className="w-36 shrink-0">
            <Progress label={file.name} fraction={fraction} />
          </div>
        )}
      </div>
      {state === 'failed' && <FieldError message={wordsForError(error)} />}
    </li>
  );
}
