import type { Media } from '@toeboard/domain';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { cn } from '~/lib/cn';
import { useWorkspace } from '~/providers/workspace';
import { Icon, type IconName } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { Marks } from './marks';

const absenceIcons = {
  notUploaded: 'cloud-clock-outline',
  offline: 'cloud-off-outline',
  failed: 'image-broken-variant',
  erased: 'eraser',
} satisfies Record<string, IconName>;
type Absence = keyof typeof absenceIcons;

const absences: Partial<Record<FailureCode, Absence>> = {
  not_uploaded: 'notUploaded',
  unreachable: 'offline',
  unexpected_reply: 'offline',
};

function useMediaUri(projectId: string, media: Media) {
  const workspace = useWorkspace();
  const [{ uri, absence }, setFound] = useState<{ uri?: string; absence?: Absence }>(
    media.erased ? { absence: 'erased' } : {},
  );

  const look = useEffectEvent(() => {
    if (media.erased) return;
    void workspace.media.uri(projectId, media).then(
      (address) => setFound({ uri: address }),
      (error) => setFound({ absence: absences[failureCodeOf(error)] ?? 'failed' }),
    );
  });

  useEffect(() => look(), []);

  useEffect(() => {
    if (!absence) return;
    return workspace.sync.status.subscribe((now, before) => {
      if (before.running && !now.running) look();
    });
  }, [workspace, absence]);

  return { uri, absence, onError: () => setFound({ absence: 'failed' }) };
}

interface MediaImageProps {
  projectId: string;
  media: Media;
  /** Spoken. */
  label: string;
  fit?: 'cover' | 'contain';
  /** Gives it its size. */
  className: string;
  onLoad?: (size: { width: number; height: number }) => void;
}

function Picture({ projectId, media, label, fit = 'contain', className, onLoad }: MediaImageProps) {
  const { t } = useTranslation();
  const { uri, absence, onError } = useMediaUri(projectId, media);
  return (
    <View
      className={cn(
        'items-center justify-center overflow-hidden',
        className,
        !uri ? 'bg-muted' : media.kind === 'signature' && 'bg-paper',
      )}
    >
      {uri && (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit={fit}
          // The file is already on the phone, and a second copy would outlive the user's access.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => onLoad?.(source)}
          onError={onError}
        />
      )}
      {uri && media.markup && <Marks markup={media.markup} fit={fit} />}
      {absence && (
        <>
          <Icon name={absenceIcons[absence]} tone="neutral" />
          <Text variant="detail" size={13} maxScale={1} className="px-1 text-center">
            {t(`forms.media.${absence}`)}
          </Text>
        </>
      )}
      {!uri && !absence && <Spinner className="text-muted-foreground" />}
    </View>
  );
}

/** A photo or signature, downloaded if need be. One that cannot be had is tried again after each sync. */
export function MediaImage(props: MediaImageProps) {
  return <Picture key={props.media.erased ? 'erased' : props.media.id} {...props} />;
}
