import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';
import type { Backend } from '../backend';
import { PANEL_PATH } from '../web/addresses';
import type { Site } from './data';

const here = (name: string) => path.join(import.meta.dirname, name);

const SITES = `
  select name, site_lat as lat, site_lng as lng,
         array(select tag from assets where project_id = projects.id order by tag limit 20) as tags
  from projects order by name`;

export async function panelRoutes(app: FastifyInstance, { backend }: { backend: Backend }) {
  for (const page of [PANEL_PATH, `${PANEL_PATH}/mail`]) {
    app.get(page, async (_request, reply) =>
      reply.type('text/html').send(await readFile(here('index.html'))),
    );
  }

  app.get(`${PANEL_PATH}/panel.css`, async (_request, reply) =>
    reply.type('text/css').send(await readFile(here('panel.css'))),
  );

  app.get(`${PANEL_PATH}/panel.js`, async (_request, reply) => {
    const bundle = await build({ entryPoints: [here('main.tsx')], bundle: true, write: false });
    return reply.type('text/javascript').send(bundle.outputFiles[0]?.text);
  });

  app.get(`${PANEL_PATH}/data`, async () => ({
    sites: (await backend.services.pool.query<Site>(SITES)).rows,
    mail: backend.mail.messages,
  }));
}
