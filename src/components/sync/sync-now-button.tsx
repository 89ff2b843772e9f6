import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useWorkspace } from '~/providers/workspace';
import { countOutbox } from '~/services/outbox/delivery';
import { PasswordDialog } from '../auth/password-dialog';
import { Button } from '../ui/button';
import { toast } from '../ui/toast';

/** Syncs, then says how it went. */
export function SyncNowButton({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { sync, outbox, cache } = useWorkspace();
  const [askingPassword, setAskingPassword] = useState(false);
  const { run, busy } = useAction(async () => {
    await sync.syncNow();
    const { trouble } = sync.status.getState();
    const { pending, refused } = countOutbox(outbox.items());
    if (trouble === 'signed_out') setAskingPassword(true);
    else if (trouble && trouble !== 'account_disabled') toast.error(wordsForCode(trouble));
    else if (cache.setup.getState().blocked) toast.info(t('auth.blocked.stillBlocked'));
    else if (pending + refused > 0) toast.info(t('sync.left', { count: pending + refused }));
    else toast.success(t('sync.done'));
  });
  return (
    <>
      <Button icon="sync" label={label ?? t('sync.now')} busy={busy} onPress={() => run()} />
      <PasswordDialog open={askingPassword} onClose={() => setAskingPassword(false)} />
    </>
  );
}
