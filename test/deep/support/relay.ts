import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between the server and something else that the test started on 127.0.0.1. */
export async function startRelay(targetUrl: string) {
  const url = new URL(targetUrl);
  const targetPort = Number(url.port);
  const sockets = new Set<Socket>();
  const track = (socket: Socket) =>
    sockets.add(socket.on('error', () => socket.destroy())) && socket;
  const pass = (socket: Socket) =>
    void socket.pipe(track(connect(targetPort, '127.0.0.1'))).pipe(socket);
  const holders = [];

  const listener = createServer((socket) => (holders.shift() ?? pass)(track(socket)));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = listener.address().port;

  return {
    url: url.href,
    /** Resolves when the next connection comes, with a function that lets it through. */
    holdNext: () =>
      new Promise<() => void>((resolve) => holders.push((socket) => resolve(() => pass(socket)))),
    /** Those that are open fall silent without closing, as when a machine loses power. */
    silence: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
