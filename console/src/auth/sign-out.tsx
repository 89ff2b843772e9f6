import { CONSOLE_PATH } from '@toeboard/domain/admin';
import { signOut } from '../api/session';
import { abandonUnsavedWork, hasUnsavedWork } from '../lib/unsaved-work';
import { openDialog, useCloseDialog } from '../ui/dialog-host';
import { DiscardDialog } from '../ui/discard-dialog';
import { toastFailure } from '../ui/toast';

function leave() {
  signOut().then(() => {
    abandonUnsavedWork();
    // Loading the page afresh leaves nothing of this person's in memory.
    location.assign(CONSOLE_PATH);
  }, toastFailure);
}

const SignOutDialog = () => <DiscardDialog onKeep={useCloseDialog()} onDiscard={leave} />;

export const askToSignOut = () => (hasUnsavedWork() ? openDialog(<SignOutDialog />) : leave());
