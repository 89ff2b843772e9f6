import { mdiFolderOutline, mdiPencilOutline } from '@mdi/js';
import { queryString } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { ActionsMenu } from '../ui/menu';
import { ActionsCell, Cell, Row, Subject } from '../ui/table';
import { nameOfFolder, type Folder } from './folders';
import { MoveFolderDialog } from './move-folder-dialog';

export const folderAddress = (projectId: string, folder: string) =>
  `/documents?${queryString({ projectId, folder })}`;

export function FolderRow({
  projectId,
  folder: { path, count },
}: {
  projectId: string;
  folder: Folder;
}) {
  const { t } = useTranslation();
  const name = nameOfFolder(path);
  return (
    <Row>
      <Cell colSpan={4}>
        <Subject
          to={folderAddress(projectId, path)}
          picture={<IconBadge icon={mdiFolderOutline} tone="accent" />}
          title={name}
          detail={t('documents.count', { count })}
        />
      </Cell>
      <ActionsCell>
        <ActionsMenu
          name={name}
          items={[
            {
              label: t('documents.move.open'),
              icon: mdiPencilOutline,
              run: () => openDialog(<MoveFolderDialog projectId={projectId} path={path} />),
            },
          ]}
        />
      </ActionsCell>
    </Row>
  );
}
