import type { Media } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { wordsForCode } from '~/lib/failure-words';
import type { PhotoRequest } from '~/services/media/photos';
import type { Editing } from '../drafts/editing';
import { Button, ButtonRow, widths } from '../ui/button';
import { Notice } from '../ui/notice';
import { PermissionNotice } from './permission-notice';
import { PhotoGrid } from './photo-grid';

type Source = PhotoRequest['source'];

export const withMarked = (media: readonly Media[], marked: Media) =>
  media.map((file) => (file.id === marked.id ? marked : file));

interface PhotoInputProps extends Pick<PhotoRequest, 'fieldKey' | 'asRemark'> {
  editor: Editing;
  photos: readonly Media[];
  max: number;
  /** How many more can be added. */
  room: number;
  onAdd: (photo: Media) => void;
  onMark: (photo: Media) => void;
  onRemove: (photo: Media) => void;
}

export function PhotoInput({
  editor,
  fieldKey,
  asRemark,
  photos,
  max,
  room,
  onAdd,
  onMark,
  onRemove,
}: PhotoInputProps) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState<Source | null>(null);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const size = asRemark ? 'small' : 'regular';

  async function onPhoto(photo: Media) {
    onAdd(photo);
    await editor.save();
  }

  function add(source: Source) {
    if (busy) return;
    setBusy(source);
    setFailure(null);
    void editor
      .addPhotos({ source, fieldKey, asRemark, room, onPhoto })
      .catch((error) => setFailure(failureCodeOf(error)))
      .finally(() => setBusy(null));
  }

  return (
    <View className="gap-2">
      <PhotoGrid
        projectId={editor.subject.projectId}
        photos={photos}
        onMark={onMark}
        onRemove={onRemove}
      />
      {room > 0 ? (
        <ButtonRow>
          <Button
            variant="outline"
            size={size}
            icon="camera-outline"
            label={t('forms.media.takePhoto')}
            busy={busy === 'camera'}
            className={widths.lesser}
            onPress={() => add('camera')}
          />
          <Button
            variant="outline"
            size={size}
            icon="image-outline"
            label={t('forms.media.gallery')}
            busy={busy === 'gallery'}
            className={widths.lesser}
            onPress={() => add('gallery')}
          />
        </ButtonRow>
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
