import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '@toeboard/domain';
import type { App } from './routes';

const SWEEP_MS = 50;

/** On closing, requests under way may finish, for as long as a phone would wait for them. */
export function drainOnClose(app: App) {
  const { server } = app;
  let giveUpAt = 0;

  const sockets = new Set<Socket>();
  const track = (socket: Socket) => sockets.add(socket.once('close', () => sockets.delete(socket)));
  server.on('connection', track).on('secureConnection', track);

  // Node closes only the connections that are idle at first, and no spare one that was never used.
  function closeIdle() {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  app.addHook('preClose', (done) => {
    if (!server.listening) return done();
    giveUpAt = performance.now() + REQUEST_TIMEOUT_MS;
    const sweep = setInterval(closeIdle, SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
    done();
  });

  // A request whose caller has hung up holds no connection open, but still needs the database.
  const unanswered = new Set<string>();
  app.addHook('preHandler', ({ id }, _reply, done) => {
    unanswered.add(id);
    done();
  });
  app.addHook('onSend', ({ id }, _reply, _payload, done) => {
    unanswered.delete(id);
    done();
  });
  app.addHook('onClose', async () => {
    while (unanswered.size > 0 && performance.now() < giveUpAt) await sleep(SWEEP_MS);
  });
}
