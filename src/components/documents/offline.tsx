import type { SiteDocument } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSize } from '~/lib/format';
import { useAction } from '~/lib/hooks/use-action';
import { useWorkspace } from '~/providers/workspace';
import { IconButton } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { Pill, type PillLook } from '../ui/pill';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

export const offlineLooks = {
  saved: { icon: 'cellphone-check', tone: 'success' },
  waiting: { icon: 'cloud-clock-outline', tone: 'accent' },
  superseded: { icon: 'history', tone: 'warning' },
} satisfies Record<string, PillLook>;

export function OfflinePill({ state }: { state: keyof typeof offlineLooks }) {
  const { t } = useTranslation();
  return <Pill {...offlineLooks[state]} label={t(`documents.offline.${state}`)} />;
}

interface OfflineButtonProps {
  /** A document or, with no id, a folder. */
  target: Pick<SiteDocument, 'projectId' | 'folder' | 'name'> & { id?: string };
  wanted: boolean;
  /** All of it is on the phone and up to date. Only then is it ticked. */
  saved: boolean;
}

/** With no signal a removal cannot be undone, so it asks first. */
export function OfflineButton({ target, wanted, saved }: OfflineButtonProps) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const [asking, setAsking] = useState<OfflineButtonProps['target']>();
  const save = useAction(documents.saveOffline);
  const remove = useAction(documents.removeOffline);

  return (
    <>
      <IconButton
        variant={wanted && saved ? 'primary' : 'secondary'}
        icon={!wanted ? 'tray-arrow-down' : saved ? 'check' : 'timer-sand'}
        label={t(wanted ? 'documents.offline.remove' : 'documents.offline.save', {
          name: target.name,
        })}
        onPress={() => (wanted ? setAsking(target) : save.run(target))}
      />
      {asking && (
        <ConfirmDialog
          open
          icon="cellphone-remove"
          title={t('documents.offline.removeTitle')}
          message={t('documents.offline.removeMessage', { name: asking.name })}
          confirmLabel={t('documents.offline.removeConfirm')}
          onConfirm={() => {
            setAsking(undefined);
            remove.run(asking);
          }}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

export function DownloadProgress({
  document: { name, bytes },
  progress,
}: {
  document: SiteDocument;
  progress: number;
}) {
  const { t } = useTranslation();
  return (
    <View className="w-full gap-1">
      <Progress label={t('documents.download.label', { name })} value={progress} />
      <Text variant="detail">
        {t('documents.download.progress', {
          done: formatSize(progress * bytes),
          size: formatSize(bytes),
        })}
      </Text>
    </View>
  );
}
