import { dayInZone, joinDetails, type SiteDocument } from '@toeboard/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PDF } from '~/device/viewer-page/protocol';
import { wordsForCode } from '~/lib/failure-words';
import { formatNearDay, formatSize } from '~/lib/format';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { Folder } from '~/services/documents/folders';
import { isFolderSaved, offlineStateOf } from '~/services/documents/shelf';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import type { IconName } from '../ui/icon';
import { ListRow, type ListRowProps } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Pill } from '../ui/pill';
import { toast } from '../ui/toast';
import { DownloadProgress, OfflineButton, offlineLooks, OfflinePill } from './offline';
import { useHolding } from './use-documents';

function iconOf(mime: string): IconName {
  if (mime === PDF) return 'file-pdf-box';
  if (mime.startsWith('image/')) return 'file-image-outline';
  return /spreadsheet|excel|csv/.test(mime) ? 'file-table-outline' : 'file-document-outline';
}

function RowCard({
  button,
  below,
  ...row
}: ListRowProps & { button: ReactNode; below?: ReactNode }) {
  return (
    <Card testID="document-row" className="gap-0 overflow-hidden p-0">
      <View className="flex-row items-center pr-3">
        <ListRow {...row} trailing={false} className="flex-1 pl-3 pr-2" />
        {button}
      </View>
      {below}
    </Card>
  );
}

export function FolderRow({ folder, onOpen }: { folder: Folder; onOpen: () => void }) {
  const { t } = useTranslation();
  const shelf = useStore(useWorkspace().documents.state, (state) => state.shelf);
  const target = { projectId: useProject().id, folder: folder.path, name: folder.name };
  const states = folder.documents.map((document) => offlineStateOf(shelf, document));
  const count = states.length;
  const saved = states.filter((state) => state === 'saved').length;
  const bytes = folder.documents.reduce((sum, document) => sum + document.bytes, 0);
  const outstanding = states.find((state) => state === 'waiting' || state === 'superseded');

  return (
    <RowCard
      icon="folder"
      tone="accent"
      title={folder.name}
      detail={joinDetails(t('documents.files', { count }), formatSize(bytes))}
      button={
        <OfflineButton
          target={target}
          wanted={isFolderSaved(shelf, target)}
          saved={saved === count}
        />
      }
      onPress={onOpen}
    >
      {saved === count ? (
        <OfflinePill state="saved" />
      ) : (
        (outstanding ?? saved > 0) && (
          <Pill
            {...offlineLooks[outstanding ?? 'saved']}
            label={t('documents.offline.partly', { saved, count })}
          />
        )
      )}
    </RowCard>
  );
}

interface DocumentRowProps {
  document: SiteDocument;
  today: string;
  showFolder: boolean;
}

export function DocumentRow({ document, today, showFolder }: DocumentRowProps) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const { timeZone } = useProject();
  const { offline, progress, failure } = useHolding(document);
  const { id, name, folder, revision } = document;
  const details = joinDetails(
    revision > 1 && t('documents.revision', { revision }),
    formatSize(document.bytes),
    formatNearDay(dayInZone(document.updatedAt, timeZone), today),
  );

  function cancel() {
    // Otherwise the next sync would start it again.
    if (offline === 'waiting') void documents.removeOffline(document).catch(toast.failure);
    else documents.cancel(id);
  }

  return (
    <RowCard
      icon={iconOf(document.mime)}
      title={name}
      detail={showFolder && folder ? `${folder.replaceAll('/', ' / ')}\n${details}` : details}
      button={
        progress === undefined ? (
          <OfflineButton
            target={document}
            wanted={offline !== 'none'}
            saved={offline === 'saved'}
          />
        ) : (
          <IconButton
            icon="close"
            label={t('documents.download.cancelOf', { name })}
            onPress={cancel}
          />
        )
      }
      below={
        failure &&
        failure !== 'unreachable' && (
          <Notice
            tone="destructive"
            message={wordsForCode(failure)}
            className="mx-3 mb-3 rounded-xl p-3"
          >
            <Button
              variant="outline"
              size="small"
              icon="refresh"
              label={t('common.tryAgain')}
              onPress={() => documents.request(document)}
            />
          </Notice>
        )
      }
      onPress={() => router.navigate(`/document/${id}`)}
    >
      {progress === undefined ? (
        offline !== 'none' && <OfflinePill state={offline} />
      ) : (
        <DownloadProgress document={document} progress={progress} />
      )}
    </RowCard>
  );
}
