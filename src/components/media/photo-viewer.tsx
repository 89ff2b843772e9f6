import type { Media } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, widths } from '../ui/button';
import { Segmented } from '../ui/choice';
import { FullScreen } from './full-screen';
import { MarkupEditor } from './markup-editor';
import { MediaImage } from './media-image';
import { Zoomable } from './zoomable';

const versions = ['marked', 'original'] as const;

interface PhotoViewerProps {
  projectId: string;
  photos: readonly Media[];
  index: number;
  /** Null closes it. */
  onShow: (index: number | null) => void;
  /** Offers drawing on them. */
  onMark?: (photo: Media) => void;
}

export function PhotoViewer({ projectId, photos, index, onShow, onMark }: PhotoViewerProps) {
  const { t } = useTranslation();
  const [version, setVersion] = useState<(typeof versions)[number]>('marked');
  const [drawing, setDrawing] = useState(false);
  const photo = photos[index];
  if (!photo) return null;
  const title = t('forms.media.photoOf', { number: index + 1, total: photos.length });
  const step = (label: string, to: number) => (
    <Button
      variant="secondary"
      label={label}
      disabled={!photos[to]}
      className={widths.half}
      onPress={() => onShow(to)}
    />
  );

  if (drawing && onMark) {
    const stop = () => {
      setDrawing(false);
      setVersion('marked');
    };
    return (
      <FullScreen title={t('forms.markup.open')} onClose={stop}>
        <MarkupEditor projectId={projectId} photo={photo} onMark={onMark} onDone={stop} />
      </FullScreen>
    );
  }

  const actions = (photo.markup || photos.length > 1 || onMark) && (
    <>
      {photo.markup && (
        <Segmented
          label={t('forms.markup.versions')}
          options={versions.map((value) => ({ value, label: t(`forms.markup.${value}`) }))}
          value={version}
          onChange={setVersion}
        />
      )}
      {photos.length > 1 && (
        <ButtonRow>
          {step(t('forms.media.previous'), index - 1)}
          {step(t('forms.media.next'), index + 1)}
        </ButtonRow>
      )}
      {onMark && (
        <Button icon="draw" label={t('forms.markup.open')} onPress={() => setDrawing(true)} />
      )}
    </>
  );
  return (
    <FullScreen title={title} onClose={() => onShow(null)} footer={actions}>
      <Zoomable key={photo.id}>
        <MediaImage
          projectId={projectId}
          media={version === 'marked' ? photo : { ...photo, markup: null }}
          label={title}
          className="flex-1"
        />
      </Zoomable>
    </FullScreen>
  );
}
