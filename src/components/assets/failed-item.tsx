import { isFailing, limits, mayCapture } from '@toeboard/domain';
import { router, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/lib/hooks/use-action';
import { detailPath, draftPath } from '~/lib/navigation';
import type { Summary } from '~/models/cache';
import { useAccess, useWorkspace } from '~/providers/workspace';
import type { FieldProps } from '../form/kind-parts';
import { useRows } from '../form/use-rows';
import { kindIcons } from '../kind-icons';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { Tile } from '../ui/tile';
import { nameAndTag, useAsset } from './use-assets';

function ItsDefect({ editor, field, justFailed }: FieldProps & { justFailed: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defects, drafts } = useWorkspace();
  const { id: sourceRecordId, projectId } = editor.subject;
  const { key: sourceFieldKey, label: item } = field;
  const assetId = editor.form.getValues('assetId');
  const asset = useAsset(projectId, assetId);
  const [prompting, setPrompting] = useState(justFailed);
  const isRaisedHere = useCallback(
    (row: Summary) =>
      row.sourceRecordId === sourceRecordId && row.sourceFieldKey === sourceFieldKey,
    [sourceRecordId, sourceFieldKey],
  );
  const [defect] = useRows(projectId, isRaisedHere).rows;
  if (defect && prompting) setPrompting(false);

  const raise = useAction(async () => {
    setPrompting(false);
    // By a second tap, the first one's defect already covers this screen.
    if (!(await editor.flush()) || !navigation.isFocused()) return;
    const title = t('assets.failed.defectTitle', { item }).slice(0, limits.nameCharacters);
    router.push(
      draftPath(defects.start(projectId, { title, assetId, sourceRecordId, sourceFieldKey })),
    );
  });

  if (defect) {
    const draft = drafts.find('defect', defect.id);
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
        onPress={() => raise.run()}
      />
      <ConfirmDialog
        open={prompting}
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
        onCancel={() => setPrompting(false)}
      />
    </>
  );
}

/** Under a failed item: its defect, or the offer to raise one. Only a new failure interrupts. */
export function FailedItem(props: FieldProps) {
  const { editor, field } = props;
  const mayRaise = mayCapture(useAccess(), 'defect');
  const failed = useWatch({
    control: editor.form.control,
    name: `answers.${field.key}`,
    exact: true,
    compute: (answer) => isFailing(field, answer),
  });
  const [failedBefore, setFailedBefore] = useState(failed);
  if (failedBefore && !failed) setFailedBefore(false);
  return failed && mayRaise && <ItsDefect {...props} justFailed={!failedBefore} />;
}
