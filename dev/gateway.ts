import proxy from '@fastify/http-proxy';
import serveFolder from '@fastify/static';
import Fastify from 'fastify';
import type { Backend } from './backend';
import { panelRoutes } from './panel/routes';
import { API_PREFIX } from './web/addresses';

interface Options {
  backend: Backend;
  /** Metro's address, or the folder of a web export. */
  webApp: string;
  port: number;
  /** The authority that issued the backend's certificate, where it has one. */
  ca?: string;
}

/** One loopback origin for the phone app, its API and the dev panel. */
export async function startGateway({ backend, webApp, port, ca }: Options) {
  const gateway = Fastify({ forceCloseConnections: true });
  await gateway.register(panelRoutes, { backend });
  await gateway.register(proxy, {
    prefix: API_PREFIX,
    upstream: backend.url,
    destroyAgent: true,
    undici: { connect: { ca, rejectUnauthorized: true } },
  });

  if (webApp.startsWith('http://')) {
    await gateway.register(proxy, { upstream: webApp, websocket: true, destroyAgent: true });
  } else {
    await gateway.register(serveFolder, { root: webApp });
    gateway.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  }

  return { url: await gateway.listen({ host: '127.0.0.1', port }), close: () => gateway.close() };
}
