import type { Network } from '~/device/types';
import type { Controls } from '../controls';

export function createNetwork(controls: Controls): Network {
  return {
    subscribe(listener) {
      let reported: boolean | undefined;
      const report = () => {
        const connected = navigator.onLine && !controls.conditions().airplaneMode;
        if (connected === reported) return;
        reported = connected;
        listener(connected);
      };

      const subscription = new AbortController();
      window.addEventListener('online', report, { signal: subscription.signal });
      window.addEventListener('offline', report, { signal: subscription.signal });
      subscription.signal.onabort = controls.onChange(report);
      report();
      return () => subscription.abort();
    },
  };
}
