import { useEffect, useState } from 'react';
import { useDevice } from '~/providers/device';

/** The time in milliseconds, kept fresh while the app is open and as it comes back. */
export function useNow(everyMs = 15_000): number {
  const { time, system } = useDevice();
  const [now, setNow] = useState(() => time.now());

  useEffect(() => {
    let cancel = time.after(everyMs, tick);
    function tick() {
      cancel();
      setNow(time.now());
      cancel = time.after(everyMs, tick);
    }
    const unsubscribe = system.subscribeToForeground(tick);
    return () => {
      cancel();
      unsubscribe();
    };
  }, [time, system, everyMs]);

  return now;
}
