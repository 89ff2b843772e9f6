import type { Media } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RemoveButton } from '../drafts/remove-button';
import { Icon } from '../ui/icon';
import { MediaImage } from './media-image';
import { PhotoViewer } from './photo-viewer';

interface PhotoGridProps {
  projectId: string;
  photos: readonly Media[];
  onMark?: (photo: Media) => void;
  onRemove?: (photo: Media) => void;
}

/** Thumbnails, three across, that open full screen. */
export function PhotoGrid({ projectId, photos, onMark, onRemove }: PhotoGridProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => {
        const label = t('forms.media.photoOf', { number: index + 1, total: photos.length });
        return (
          <View key={photo.id} className="w-1/3 p-1">
            <Pressable
              role="button"
              aria-label={label}
              className="active:opacity-70"
              onPress={() => setShown(index)}
            >
              <MediaImage
                projectId={projectId}
                media={photo}
                label={label}
                fit="cover"
                className="aspect-square rounded-xl"
              />
              {onMark && (
                <View className="absolute bottom-1.5 left-1.5 rounded-full bg-background p-1">
                  <Icon name="draw" size={18} />
                </View>
              )}
            </Pressable>
            {onRemove && (
              <View className="absolute -right-0.5 -top-0.5">
                <View className="absolute inset-2.5 rounded-full bg-background" />
                <RemoveButton
                  of="photo"
                  variant="ghost"
                  icon="close"
                  label={t('forms.media.removePhoto', { number: index + 1 })}
                  onRemove={() => onRemove(photo)}
                />
              </View>
            )}
          </View>
        );
      })}
      {shown !== null && (
        <PhotoViewer
          projectId={projectId}
          photos={photos}
          index={shown}
          onShow={setShown}
          onMark={onMark}
        />
      )}
    </View>
  );
}
