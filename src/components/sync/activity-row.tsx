import { joinDetails } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordsForCode } from '~/lib/failure-words';
import { formatAgo, titleOf } from '~/lib/format';
import { useNow } from '~/lib/hooks/use-now';
import type { SyncLogEntry } from '~/models/sync-log';
import { syncLooks } from '../pills';
import { IconBadge } from '../ui/icon';
import type { PillLook } from '../ui/pill';
import { Text } from '../ui/text';
import { workName } from './work-name';

const looks: Record<SyncLogEntry['event'], PillLook> = {
  sent: syncLooks.synced,
  refused: syncLooks.refused,
  conflict: syncLooks.conflict,
  discarded: { icon: 'delete-outline', tone: 'neutral' },
  uploaded: { icon: 'image-check-outline', tone: 'success' },
  received: { icon: 'cloud-download-outline', tone: 'primary' },
  resending: { icon: 'backup-restore', tone: 'accent' },
  failed: { icon: 'cloud-off-outline', tone: 'neutral' },
};

export function ActivityRow({ entry }: { entry: SyncLogEntry }) {
  const { t } = useTranslation();
  const ago = formatAgo(entry.at, useNow());
  const event = t(`sync.event.${entry.event}`, { count: 'count' in entry ? entry.count : 1 });
  const code = 'code' in entry ? entry.code : undefined;

  return (
    <View accessible className="flex-row gap-3 pb-1">
      <IconBadge
        name={looks[entry.event].icon}
        tone={looks[entry.event].tone}
        size={40}
        className="rounded-full"
      />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {'subject' in entry ? titleOf(entry.subject) : event}
        </Text>
        {code && (
          <Text variant="detail" className="text-foreground">
            {code === 'unreachable' ? t('sync.event.unreachable') : wordsForCode(code)}
          </Text>
        )}
        <Text variant="detail">
          {'subject' in entry ? joinDetails(workName(entry.subject, entry.type), event, ago) : ago}
        </Text>
      </View>
    </View>
  );
}
