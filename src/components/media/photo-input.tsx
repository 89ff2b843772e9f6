import type { Media } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { wordsForCode } from '~/lib/failure-words';
import type { PhotoRequest } from '~/services/media/photos';
import type { Editing } from '../drafts/editing';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { PermissionNotice } from './permission-notice';
import { PhotoGrid } from './photo-grid';

type Source = PhotoRequest['source'];

interface PhotoInputProps {
  editor: Editing;
  /** The record's field that holds them, or null for a draft that has no fields. */
  fieldKey: string | null;
  photos: readonly Media[];
  max: number;
  /** How many more can be added. */
  room: number;
  onAdd: (photo: Media) => void;
  onRemove: (photo: Media) => void;
}

export function PhotoInput({
  editor,
  fieldKey,
  photos,
  max,
  room,
  onAdd,
  onRemove,
}: PhotoInputProps) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState<Source | null>(null);
  const [failure, setFailure] = useState<FailureCode | null>(null);

  async function onPhoto(photo: Media) {
    onAdd(photo);
    await editor.save();
  }

  function add(source: Source) {
    if (busy) return;
    setBusy(source);
    setFailure(null);
    void editor
      .addPhotos({ source, fieldKey, room, onPhoto })
      .catch((error) => setFailure(failureCodeOf(error)))
      .finally(() => setBusy(null));
  }

  return (
    <View className="gap-2">
      <PhotoGrid projectId={editor.subject.projectId} photos={photos} onRemove={onRemove} />
      {room > 0 ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('forms.media.takePhoto')}
            busy={busy === 'camera'}
            className="grow"
            onPress={() => add('camera')}
          />
          <Button
            variant="outline"
            icon="image-outline"
            label={t('forms.media.gallery')}
            busy={busy === 'gallery'}
            className="grow"
            onPress={() => add('gallery')}
          />
        </View>
      ) : (
        <Notice tone="neutral" message={t('forms.media.full', { limit: max })} />
      )}
      {failure === 'camera_denied' ? (
        <PermissionNotice neededFor="photos" />
      ) : (
        failure && <Notice tone="destructive" message={wordsForCode(failure)} />
      )}
    </View>
  );
}
