import {
  mdiCancel,
  mdiFileDocumentOutline,
  mdiFileImageOutline,
  mdiHistory,
  mdiPencilOutline,
  mdiTrayArrowUp,
} from '@mdi/js';
import type { ManagedDocument } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../lib/format';
import { Ago } from '../ui/ago';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { ActionsMenu } from '../ui/menu';
import { ActionsCell, Cell, Row, Subject } from '../ui/table';
import { MoveDocumentDialog } from './move-document-dialog';
import { DownloadLink, RevisionsDialog } from './revisions-dialog';
import { UploadDialog } from './upload-dialog';
import { WithdrawDocumentDialog } from './withdraw-dialog';

export function DocumentRow({
  document,
  showFolder,
}: {
  document: ManagedDocument;
  showFolder: boolean;
}) {
  const { t } = useTranslation();
  const { projectId, name, folder, mime, revision, withdrawn } = document;
  return (
    <Row>
      <Cell className="w-1/2">
        <Subject
          picture={
            <IconBadge
              icon={mime.startsWith('image/') ? mdiFileImageOutline : mdiFileDocumentOutline}
              tone={withdrawn ? 'neutral' : 'primary'}
            />
          }
          title={name}
          detail={showFolder && folder}
        />
      </Cell>
      <Cell>{revision}</Cell>
      <Cell>{formatSize(document.bytes)}</Cell>
      <Cell>
        <Ago instant={document.updatedAt} />
      </Cell>
      <ActionsCell>
        <DownloadLink document={document} revision={revision} />
        <ActionsMenu
          name={name}
          items={[
            !withdrawn && {
              label: t('documents.revise.open'),
              icon: mdiTrayArrowUp,
              run: () =>
                openDialog(
                  <UploadDialog projectId={projectId} folder={folder} revising={document} />,
                ),
            },
            {
              label: t('documents.revisions.open'),
              icon: mdiHistory,
              run: () => openDialog(<RevisionsDialog document={document} />),
            },
            !withdrawn && {
              label: t('documents.move.open'),
              icon: mdiPencilOutline,
              run: () => openDialog(<MoveDocumentDialog document={document} />),
            },
            !withdrawn && {
              label: t('common.withdraw'),
              icon: mdiCancel,
              destructive: true,
              run: () => openDialog(<WithdrawDocumentDialog document={document} />),
            },
          ]}
        />
      </ActionsCell>
    </Row>
  );
}
