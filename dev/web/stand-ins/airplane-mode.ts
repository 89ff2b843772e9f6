import type { Controls } from '../controls';

// The browser answers a request for a blob that doesn't exist with a true network error.
const NOWHERE = 'blob:airplane-mode';

/**
 * Fails requests to the server, and breaks off those under way. The app's own files still load,
 * as they do on a phone.
 */
export function cutRequestsInAirplaneMode(serverUrl: string, controls: Controls) {
  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    override open(method: string, url: string | URL) {
      if (!String(url).startsWith(serverUrl)) return super.open(method, url);

      super.open(method, controls.conditions().airplaneMode ? NOWHERE : url);
      const stopWatching = controls.onChange(({ airplaneMode }) => {
        if (airplaneMode) this.abort();
      });
      this.addEventListener('loadend', stopWatching);
    }
  };
}
