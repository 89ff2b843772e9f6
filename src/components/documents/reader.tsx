import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DocumentView,
  type DocumentState,
  type DocumentViewHandle,
} from '~/device/viewer-page/document-view';
import { PDF } from '~/device/viewer-page/protocol';
import { useAction } from '~/lib/hooks/use-action';
import type { DocumentCopy } from '~/models/documents';
import { useDevice, useViews } from '~/providers/device';
import { Button, IconButton } from '../ui/button';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { ActionBar, ScreenBody } from '../ui/screen';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

const zooms = [
  { zoom: 'out', icon: 'magnify-minus-outline' },
  { zoom: 'in', icon: 'magnify-plus-outline' },
] as const;

interface ReaderProps {
  name: string;
  copy: DocumentCopy;
}

function useShareButton({ name, copy: { file, mime } }: ReaderProps) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { run, busy } = useAction(() => files.share(file, { mime, title: name }));
  return { label: t('documents.viewer.share'), busy, onPress: () => run() };
}

/** A type that the viewer cannot show. It goes straight on, unless a warning must be read first. */
export function OtherAppPrompt({ atOnce, ...file }: ReaderProps & { atOnce: boolean }) {
  const { t } = useTranslation();
  const share = useShareButton(file);
  const handOver = useEffectEvent(share.onPress);
  useEffect(() => {
    if (atOnce) handOver();
  }, [atOnce]);
  return (
    <ScreenBody>
      <EmptyState
        drawing="folder"
        title={t('documents.viewer.otherTypeTitle')}
        message={t('documents.viewer.otherTypeMessage')}
      >
        <Button icon="open-in-new" {...share} />
      </EmptyState>
    </ScreenBody>
  );
}

export function Reader({
  name,
  copy,
  fetchAgain,
}: ReaderProps & { fetchAgain: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { Viewer } = useViews();
  const view = useRef<DocumentViewHandle>(null);
  const [state, setState] = useState<DocumentState>({ status: 'loading' });
  const share = useShareButton({ name, copy });
  const retry = useAction(async (fileGone: boolean) => {
    if (fileGone) await fetchAgain();
    setState({ status: 'loading' });
  });

  if (state.status === 'failed') {
    const fileGone = state.code === 'unreadable';
    return (
      <ScreenBody>
        <ErrorState
          title={t('documents.viewer.failedTitle')}
          message={t(`documents.viewer.failure.${state.code}`)}
          retrying={retry.busy}
          onRetry={fileGone || state.code === 'crashed' ? () => retry.run(fileGone) : undefined}
        >
          {!fileGone && <Button variant="outline" icon="open-in-new" {...share} />}
        </ErrorState>
      </ScreenBody>
    );
  }

  return (
    <>
      <View className="flex-1 bg-border">
        <DocumentView
          ref={view}
          Viewer={Viewer}
          files={files}
          name={copy.file}
          mime={copy.mime}
          bytes={copy.bytes}
          label={name}
          onState={setState}
        />
        {state.status === 'loading' && (
          <View className="absolute inset-0 items-center justify-center gap-2 bg-muted">
            <Spinner size={32} />
            <Text tone="neutral">{t('documents.viewer.opening')}</Text>
          </View>
        )}
        {state.status === 'showing' && copy.mime === PDF && (
          <View className="pointer-events-none absolute bottom-3 self-center rounded-full bg-ink px-3 py-1">
            <Text size={14} className="font-medium text-paper">
              {t('documents.viewer.page', { page: state.page, pages: state.pages })}
            </Text>
          </View>
        )}
      </View>
      <ActionBar>
        <View className="flex-row items-center gap-2">
          {zooms.map(({ zoom, icon }) => (
            <IconButton
              key={zoom}
              icon={icon}
              label={t(`documents.viewer.zoom.${zoom}`)}
              disabled={state.status === 'loading'}
              onPress={() => view.current?.zoom(zoom)}
            />
          ))}
          <Button variant="secondary" size="small" className="flex-1 px-2" {...share} />
        </View>
      </ActionBar>
    </>
  );
}
