import serveFiles from '@fastify/static';
import { CONSOLE_PATH } from '@toeboard/domain/admin';
import { z } from 'zod';
import type { Routes } from '../http/routes';

const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "img-src 'self' blob:",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Vite names each file in this folder by its content. */
const HASHED = 'static/';

const namesFile = (path: string) => path.startsWith(HASHED) || /^[\w-]+\.\w+$/.test(path);

/** Serves the built console. Any path that names no file is one of its own pages. */
export const consolePageRoutes: Routes = (app, { settings: { consoleDir } }) => {
  if (!consoleDir) return;
  void app.register(serveFiles, { serve: false, cacheControl: false, index: false });

  for (const path of ['/', CONSOLE_PATH.slice(0, -1)]) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.redirect(CONSOLE_PATH));
  }

  app.get(
    `${CONSOLE_PATH}*`,
    {
      schema: { hide: true, params: z.object({ '*': z.string() }) },
      async onSend({ params }, reply) {
        if (reply.statusCode >= 400) return;
        const lasting = params['*'].startsWith(HASHED);
        reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
        reply.header('content-security-policy', POLICY);
      },
    },
    ({ params: { '*': path } }, reply) =>
      reply.sendFile(namesFile(path) ? path : 'index.html', consoleDir),
  );
};
