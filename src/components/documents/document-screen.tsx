import { joinDetails, type SiteDocument } from '@toeboard/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { canView } from '~/device/viewer-page/protocol';
import { wordsForCode } from '~/lib/failure-words';
import { formatSize } from '~/lib/format';
import { useAction } from '~/lib/hooks/use-action';
import { goBack } from '~/lib/navigation';
import { useWorkspace } from '~/providers/workspace';
import { isOffline } from '../sync/sync-condition';
import { Button } from '../ui/button';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { Notice } from '../ui/notice';
import { Screen, ScreenBody } from '../ui/screen';
import { BAR_SCALE, MaxScale } from '../ui/text-size';
import { DownloadProgress, OfflineButton, offlineLooks } from './offline';
import { OtherAppPrompt, Reader } from './reader';
import { useHolding } from './use-documents';

interface DocumentProps {
  document: SiteDocument;
}

function Arrival({ document }: DocumentProps) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const { offline, progress = 0, failure } = useHolding(document);
  const save = useAction(() => documents.saveOffline(document));
  const retry = () => documents.request(document);

  function cancel() {
    documents.cancel(document.id);
    goBack();
  }

  if (failure === 'unreachable') {
    return (
      <ErrorState
        title={t('documents.viewer.offlineTitle')}
        message={t(
          offline === 'none' ? 'documents.viewer.offlineMessage' : 'documents.viewer.queuedMessage',
        )}
        onRetry={retry}
      >
        {offline === 'none' && (
          <Button
            variant="ghost"
            icon="tray-arrow-down"
            label={t('documents.viewer.saveLater')}
            onPress={() => save.run()}
          />
        )}
      </ErrorState>
    );
  }
  if (failure)
    return (
      <ErrorState
        title={t('documents.download.failedTitle')}
        message={wordsForCode(failure)}
        onRetry={retry}
      />
    );
  return (
    <EmptyState drawing="folder" title={t('documents.download.title')}>
      <DownloadProgress document={document} progress={progress} />
      <Button variant="secondary" label={t('documents.download.cancel')} onPress={cancel} />
    </EmptyState>
  );
}

function OutOfDate({ document }: DocumentProps) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const { copy, progress, failure } = useHolding(document);
  const revisions = { held: copy?.revision, current: document.revision };
  return (
    <Notice
      {...offlineLooks.superseded}
      title={t('documents.offline.superseded')}
      message={[
        t('documents.viewer.supersededMessage', revisions),
        failure && wordsForCode(failure),
      ].join(' ')}
      className="mx-5 mb-3 p-3"
    >
      {progress !== undefined ? (
        <DownloadProgress document={document} progress={progress} />
      ) : (
        failure !== 'unreachable' && (
          <Button
            variant="outline"
            size="small"
            label={t('documents.viewer.update', revisions)}
            onPress={() => documents.request(document)}
          />
        )
      )}
    </Notice>
  );
}

export function DocumentScreen({ document }: DocumentProps) {
  const { t } = useTranslation();
  const { documents, sync } = useWorkspace();
  const { offline, copy } = useHolding(document);
  const disconnected = useStore(sync.status, isOffline);
  const { name } = document;
  const { revision, bytes } = copy?.md5 === document.md5 ? document : (copy ?? document);
  const outOfDate = revision !== document.revision;

  // Also as a new revision is published, and as the connection returns.
  useEffect(() => documents.request(document), [documents, document, disconnected]);

  const header = (
    <Header
      keepsEnd
      title={name}
      subtitle={joinDetails(t('documents.revision', { revision }), formatSize(bytes))}
      right={
        <OfflineButton target={document} wanted={offline !== 'none'} saved={offline === 'saved'} />
      }
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <MaxScale value={BAR_SCALE}>{outOfDate && <OutOfDate document={document} />}</MaxScale>
      {!copy ? (
        <ScreenBody>
          <Arrival document={document} />
        </ScreenBody>
      ) : canView(copy.mime) ? (
        <Reader
          key={copy.file}
          name={name}
          copy={copy}
          fetchAgain={() => documents.fetch(document)}
        />
      ) : (
        <OtherAppPrompt name={name} copy={copy} atOnce={!outOfDate} />
      )}
    </Screen>
  );
}
