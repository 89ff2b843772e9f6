import type { Media } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { FullScreen } from './full-screen';
import { MediaImage } from './media-image';
import { Zoomable } from './zoomable';

interface PhotoViewerProps {
  projectId: string;
  photos: readonly Media[];
  index: number;
  /** Null closes it. */
  onShow: (index: number | null) => void;
}

export function PhotoViewer({ projectId, photos, index, onShow }: PhotoViewerProps) {
  const { t } = useTranslation();
  const photo = photos[index];
  if (!photo) return null;
  const title = t('forms.media.photoOf', { number: index + 1, total: photos.length });
  const step = (label: string, to: number) => (
    <Button
      variant="secondary"
      label={label}
      disabled={!photos[to]}
      className="flex-1"
      onPress={() => onShow(to)}
    />
  );
  return (
    <FullScreen
      title={title}
      onClose={() => onShow(null)}
      footer={
        photos.length > 1 && (
          <View className="flex-row gap-3">
            {step(t('forms.media.previous'), index - 1)}
            {step(t('forms.media.next'), index + 1)}
          </View>
        )
      }
    >
      <Zoomable key={photo.id}>
        <MediaImage projectId={projectId} media={photo} label={title} className="flex-1" />
      </Zoomable>
    </FullScreen>
  );
}
