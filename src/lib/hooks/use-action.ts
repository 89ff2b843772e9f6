import { useRef, useState } from 'react';
import { toast } from '~/components/ui/toast';

/** Runs a press's work once at a time, and shows a failure as a toast unless told otherwise. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void = toast.failure,
) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void (async () => action(...args))()
      .catch(onFailure)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
