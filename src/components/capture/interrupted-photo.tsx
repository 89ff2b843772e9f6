import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { titleOf } from '~/lib/format';
import { useOutboxItems } from '~/lib/hooks/use-outbox';
import { draftPath } from '~/lib/navigation';
import { useProject, useWorkspace } from '~/providers/workspace';
import { Button, ButtonRow, widths } from '../ui/button';
import { Notice } from '../ui/notice';

/** Says what became of the photo that was being taken when the system killed the app. */
export function InterruptedPhotoNotice() {
  const { t } = useTranslation();
  const { photos } = useWorkspace();
  const project = useProject();
  const { photo } = useStore(photos.interrupted);
  const item = useOutboxItems().get(photo?.draft.subject.id ?? '');
  if (!photo || !item?.draft || item.projectId !== project.id) return null;

  const outcome = photo.recovered ? 'recovered' : 'lost';
  const openDraft = () => {
    photos.dismissInterrupted();
    router.navigate(draftPath(photo.draft));
  };

  return (
    <Notice
      tone={photo.recovered ? 'success' : 'warning'}
      icon={photo.recovered ? 'image-check-outline' : 'camera-retake-outline'}
      title={t(`capture.photo.${outcome}`)}
      message={t(`capture.photo.${outcome}Detail`, { title: titleOf(item) })}
    >
      <ButtonRow>
        <Button
          size="small"
          variant="outline"
          label={t('common.dismiss')}
          className={widths.half}
          onPress={photos.dismissInterrupted}
        />
        <Button
          size="small"
          label={t('capture.photo.open')}
          className={widths.half}
          onPress={openDraft}
        />
      </ButtonRow>
    </Notice>
  );
}
