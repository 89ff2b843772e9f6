import { joinDetails, limits, mayCapture } from '@toeboard/domain';
import { router, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/lib/hooks/use-action';
import { detailPath, draftPath } from '~/lib/navigation';
import type { Summary } from '~/models/cache';
import { useAccess, useWorkspace } from '~/providers/workspace';
import { nameAndTag, useAsset } from '../assets/use-assets';
import { kindIcons } from '../kind-icons';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { Tile } from '../ui/tile';
import { toast } from '../ui/toast';
import { filesOf, formatAnswer } from './answers';
import type { FieldProps } from './kind-parts';
import { passRangeOf } from './labelling';
import { useRows } from './use-rows';

interface ItemDefectProps extends FieldProps {
  /** The offer opens as a question. */
  prompts: boolean;
  onDefect: (fieldKey: string) => void;
}

function ItsDefect({ editor, field, prompts, onDefect }: ItemDefectProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defects, drafts, media } = useWorkspace();
  const { id: sourceRecordId, projectId } = editor.subject;
  const { key: sourceFieldKey, label: item } = field;
  const assetId = editor.form.getValues('assetId');
  const asset = useAsset(projectId, assetId);
  const [answered, setAnswered] = useState(false);
  const isRaisedHere = useCallback(
    (row: Summary) =>
      row.sourceRecordId === sourceRecordId && row.sourceFieldKey === sourceFieldKey,
    [sourceRecordId, sourceFieldKey],
  );
  const [defect] = useRows(projectId, isRaisedHere).rows;
  if (defect && !answered) setAnswered(true);
  useEffect(() => {
    if (defect) onDefect(sourceFieldKey);
  }, [defect, onDefect, sourceFieldKey]);

  /** The title already says all that a yes or a no does. */
  function finding() {
    if (field.type === 'yesNoNa') return null;
    const answer = formatAnswer(field, editor.form.getValues('answers')[field.key] ?? null);
    return joinDetails(t('forms.remark.answered', { answer }), passRangeOf(field));
  }

  async function copyPhotos(ids: string[]) {
    const photos = filesOf(ids, editor.form.getValues('media')).slice(0, limits.defectPhotos);
    // A photo that cannot be copied must not keep a defect from being raised.
    const copies = await Promise.all(
      photos.map((photo) => media.copy(projectId, photo).catch(() => null)),
    );
    const copied = copies.filter((copy) => copy !== null);
    if (copied.length < ids.length)
      toast.info(t('forms.remark.photosLeft', { count: ids.length - copied.length }));
    return copied;
  }

  const raise = useAction(async () => {
    setAnswered(true);
    // By a second tap, the first one's defect already covers this screen.
    if (!(await editor.flush()) || !navigation.isFocused()) return;
    const remark = editor.form.getValues('remarks')?.[field.key];
    const draft = defects.start(projectId, {
      title: t('assets.failed.defectTitle', { item }).slice(0, limits.nameCharacters),
      description: [finding(), remark?.note].filter(Boolean).join('\n'),
      media: await copyPhotos(remark?.photos ?? []),
      severity: field.critical ? 'critical' : undefined,
      assetId,
      sourceRecordId,
      sourceFieldKey,
    });
    router.push(draftPath(draft));
  });

  if (defect) {
    const draft = defect.status === 'draft' && drafts.find('defect', defect.id);
    return (
      <Tile
        tone="accent"
        icon={kindIcons.defect}
        title={t(draft ? 'assets.failed.finish' : 'assets.failed.raised')}
        detail={defect.title}
        onPress={() => router.navigate(draft ? draftPath(draft) : detailPath(defect))}
      />
    );
  }
  return (
    <>
      <Button
        variant="danger"
        icon={kindIcons.defect}
        label={t('assets.failed.raise')}
        busy={raise.busy}
        onPress={() => raise.run()}
      />
      <ConfirmDialog
        open={prompts && !answered}
        icon={kindIcons.defect}
        tone="accent"
        title={t('assets.failed.title')}
        message={t('assets.failed.message', {
          asset: asset ? nameAndTag(asset) : t('assets.thisAsset'),
          item,
        })}
        confirmLabel={t('assets.failed.raise')}
        cancelLabel={t('assets.failed.later')}
        onConfirm={raise.run}
        onCancel={() => setAnswered(true)}
      />
    </>
  );
}

/** Under a failed item: its defect, or the offer to raise one from its note and photos. */
export function ItemDefect(props: ItemDefectProps) {
  return mayCapture(useAccess(), 'defect') && <ItsDefect {...props} />;
}
