import { mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { abandonUnsavedWork } from '../../lib/unsaved-work';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import type { Editor } from './editor';

/** A template with no published version is only its draft, and goes with it. */
export function DiscardDraftDialog({
  editor,
  version,
}: {
  editor: Editor;
  version: number | null;
}) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const words = `builder.${version === null ? 'delete' : 'discard'}` as const;
  async function discard() {
    await editor.discard();
    abandonUnsavedWork();
    await (version === null ? navigate('/templates') : editor.reload());
  }
  return (
    <ConfirmDialog
      icon={mdiTrashCanOutline}
      tone="destructive"
      title={t(`${words}.title`)}
      description={t(`${words}.message`, { version })}
      confirmLabel={t(`${words}.confirm`)}
      action={discard}
      done={t(`${words}.done`)}
    />
  );
}
