import { useEffect, useState } from 'react';
import { useBeforeUnload, useBlocker, type Blocker, type BlockerFunction } from 'react-router';
import { hasUnsavedWork, saveUnsavedWork } from '../lib/unsaved-work';
import { DiscardDialog } from '../ui/discard-dialog';

const losesWork: BlockerFunction = ({ currentLocation, nextLocation }) =>
  hasUnsavedWork() && currentLocation.pathname !== nextLocation.pathname;

function askBeforeUnload(event: BeforeUnloadEvent) {
  if (hasUnsavedWork()) event.preventDefault();
}

export function LeaveGuard() {
  const blocker = useBlocker(losesWork);
  const [askingAbout, setAskingAbout] = useState<Blocker>();
  useBeforeUnload(askBeforeUnload);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    let superseded = false;
    void saveUnsavedWork().then((saved) => {
      if (saved && !superseded) blocker.proceed();
      else setAskingAbout(blocker);
    });
    return () => void (superseded = true);
  }, [blocker]);

  if (blocker.state !== 'blocked' || blocker !== askingAbout) return null;
  return <DiscardDialog onKeep={blocker.reset} onDiscard={blocker.proceed} />;
}
