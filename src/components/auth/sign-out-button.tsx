import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/lib/hooks/use-action';
import { useOutboxCounts } from '~/lib/hooks/use-outbox';
import { useSession } from '~/providers/session';
import { Button, type ButtonProps } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';

/** Signs out at once, or after a warning if some work is only on this phone. */
export function SignOutButton(look: Pick<ButtonProps, 'variant' | 'size' | 'className'>) {
  const { t } = useTranslation();
  const { unsynced } = useOutboxCounts();
  const signOut = useAction(useSession().signOut);
  const [warning, setWarning] = useState(false);
  if (warning && unsynced === 0) setWarning(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('me.signOut.action')}
        busy={signOut.busy}
        onPress={() => (unsynced > 0 ? setWarning(true) : signOut.run())}
        {...look}
      />
      <ConfirmDialog
        open={warning}
        icon="cloud-upload-outline"
        tone="accent"
        title={t('me.signOut.unsynced', { count: unsynced })}
        message={t('me.signOut.warning', { count: unsynced })}
        confirmLabel={t('me.signOut.confirm')}
        cancelLabel={t('me.signOut.stay')}
        busy={signOut.busy}
        onConfirm={signOut.run}
        onCancel={() => setWarning(false)}
      />
    </>
  );
}
