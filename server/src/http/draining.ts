import { REQUEST_TIMEOUT_MS } from '@toeboard/domain';
import type { App } from './routes';

const SWEEP_MS = 50;

/** On closing, requests under way may finish, for as long as a phone would wait for them. */
export function drainOnClose(app: App) {
  app.addHook('preClose', (done) => {
    const { server } = app;
    if (!server.listening) return done();
    // Node closes only the connections that are idle now, not those that become so.
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
    done();
  });
}
