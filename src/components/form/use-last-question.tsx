import { mayCapture } from '@toeboard/domain';
import { useState } from 'react';
import { useAccess } from '~/providers/workspace';
import { ConfirmDialog } from '../ui/dialog';
import type { KindParts, LastQuestion, RecordEditor } from './kind-parts';
import type { Standing } from './standing';

/** Asks the kind's last question, if it has one, once nothing else stands in the way of Submit. */
export function useLastQuestion(
  editor: RecordEditor,
  { lastQuestion }: KindParts,
  standing: Standing,
) {
  const raisesDefects = mayCapture(useAccess(), 'defect');
  const [open, setOpen] = useState<{ words: LastQuestion; reply(yes: boolean): void } | null>(null);

  async function ask() {
    // On a phone, Submit leaves the cursor in a failing number, which has yet to offer its defect.
    if (standing.settle() && raisesDefects && editor.subject.kind === 'assetCheck') return false;
    const words = lastQuestion?.(editor.form.getValues());
    if (!words || (await editor.findProblems()).length > 0) return true;
    return new Promise<boolean>((reply) => setOpen({ words, reply })).finally(() => setOpen(null));
  }

  const dialog = open && (
    <ConfirmDialog
      open
      icon="help"
      tone="warning"
      {...open.words}
      onConfirm={() => open.reply(true)}
      onCancel={() => open.reply(false)}
    />
  );
  return { ask, dialog };
}
