import { joinDetails } from '@toeboard/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { cn } from '~/lib/cn';
import { useOutboxCounts } from '~/lib/hooks/use-outbox';
import { useOpenSite, useWorkspace } from '~/providers/workspace';
import { PasswordDialog } from '../auth/password-dialog';
import { Icon } from '../ui/icon';
import type { PillLook } from '../ui/pill';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { BAR_SCALE, useCramped } from '../ui/text-size';
import { tones } from '../ui/tones';
import { isOffline, syncCondition, type SyncCondition } from './sync-condition';
import { useLastSynced } from './use-last-synced';

const looks: Record<SyncCondition, PillLook> = {
  storage: { icon: 'content-save-alert-outline', tone: 'destructive' },
  password: { icon: 'lock-outline', tone: 'accent' },
  clock: { icon: 'clock-alert-outline', tone: 'warning' },
  portal: { icon: 'wifi-alert', tone: 'accent' },
  attention: { icon: 'exclamation-thick', tone: 'destructive' },
  offline: { icon: 'cloud-off-outline', tone: 'accent' },
  failed: { icon: 'sync-alert', tone: 'accent' },
  history: { icon: 'cloud-download-outline', tone: 'primary' },
  syncing: { icon: 'sync', tone: 'accent' },
  waiting: { icon: 'cloud-upload-outline', tone: 'accent' },
  synced: { icon: 'check-bold', tone: 'success' },
};

function useBannerWords() {
  const { t } = useTranslation();
  const { sync, cache } = useWorkspace();
  const status = useStore(sync.status);
  const projects = useStore(cache.setup, (setup) => setup.projects);
  const site = useOpenSite();
  const lastSynced = useLastSynced();
  const { pending, refused, conflict, drafts } = useOutboxCounts();

  const attention = refused + conflict;
  const caughtUp = projects?.every(({ id }) => lastSynced(id)) ?? false;
  const condition = syncCondition(status, { pending, attention, caughtUp });
  const facts = joinDetails(
    condition !== 'offline' && isOffline(status) && t('sync.banner.offline'),
    pending > 0 && t('sync.banner.pending', { count: pending }),
    condition !== 'attention' && attention > 0 && t('sync.banner.attention', { count: attention }),
    condition === 'synced' && drafts > 0 && t('sync.banner.drafts', { count: drafts }),
  );
  const hint =
    (condition === 'synced' && site && lastSynced(site.project.id)) ||
    t(`sync.banner.${condition}Hint`);
  // Everyday conditions keep to one line, so that the tiles below never move under a thumb.
  const needsAdvice = condition === 'storage' || condition === 'clock' || condition === 'portal';

  return {
    condition,
    title: t(`sync.banner.${condition}`, { count: attention }),
    lines: (needsAdvice ? [hint, facts] : [facts || hint]).filter(Boolean),
    progress: condition === 'history' ? status.historyProgress : null,
  };
}

interface SyncBannerProps {
  /** False on the sync log itself. */
  opensLog?: boolean;
}

export function SyncBanner({ opensLog = true }: SyncBannerProps) {
  const { condition, title, lines, progress } = useBannerWords();
  const [askingPassword, setAskingPassword] = useState(false);

  const cramped = useCramped();
  const { icon, tone } = looks[condition];
  const pressable = opensLog || condition === 'password';
  const card = cn(
    'min-h-14 flex-row items-center gap-3 overflow-hidden rounded-2xl border px-4 py-1.5',
    tones[tone].tint,
    tones[tone].edge,
  );
  const content = (
    <>
      <View
        className={cn(
          'h-9 w-9 items-center justify-center rounded-full',
          tone === 'accent' ? 'bg-accent' : tones[tone].solid,
        )}
      >
        <Icon
          name={icon}
          size={20}
          className={tone === 'accent' ? 'text-ink' : 'text-primary-foreground'}
        />
      </View>
      <View className="flex-1">
        <Text variant="strong" tone={tone} maxScale={BAR_SCALE} aria-live="polite">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="detail" tone={tone} maxScale={BAR_SCALE}>
            {line}
          </Text>
        ))}
      </View>
      {progress !== null && (
        <Progress
          label={title}
          value={progress}
          className="absolute inset-x-0 bottom-0 h-1 rounded-none"
        />
      )}
      {pressable && !cramped && <Icon name="chevron-right" tone={tone} className="-mr-1" />}
    </>
  );

  return (
    <View testID="sync-banner">
      {pressable ? (
        <Pressable
          role="button"
          className={cn(card, 'active:opacity-70')}
          onPress={() =>
            condition === 'password' ? setAskingPassword(true) : router.navigate('/sync-log')
          }
        >
          {content}
        </Pressable>
      ) : (
        <View className={card}>{content}</View>
      )}
      <PasswordDialog open={askingPassword} onClose={() => setAskingPassword(false)} />
    </View>
  );
}
