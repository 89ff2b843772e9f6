import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPool, systemTime } from '@toeboard/server';
import { execa } from 'execa';
import getPort from 'get-port';
import { onTestFinished, vi } from 'vitest';
import { throwawayDatabase } from '../../../dev/database';
import { startMailCatcher } from '../../../dev/mail-catcher';
import { days } from '../../../server/src/durations';
import { sweepFiles } from '../../../server/src/files/sweep';
import { bindOperations } from '../../../server/test/harness';

export const eventually = (check: () => unknown) =>
  vi.waitFor(check, { timeout: 120_000, interval: 100 });

/** Does over HTTP what Fastify's `inject` does in memory, as the proxy that ends TLS. */
async function callOver(origin: string, { method, url, query, headers, payload }) {
  const isJson = Array.isArray(payload) || payload?.constructor === Object;
  const reply = await fetch(`${origin}${url}${query ? `?${new URLSearchParams(query)}` : ''}`, {
    method,
    headers: {
      'x-forwarded-proto': 'https',
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(payload) : payload,
    duplex: 'half',
  });
  const rawPayload = Buffer.from(await reply.arrayBuffer());
  return {
    statusCode: reply.status,
    headers: Object.fromEntries(reply.headers),
    rawPayload,
    body: rawPayload.toString('utf8', 0, 1_000),
    json: () => JSON.parse(rawPayload.toString()),
  };
}

async function ownDatabase() {
  const { url, drop } = await throwawayDatabase();
  onTestFinished(drop);
  return url;
}

/** An empty database, a folder and a mail catcher, on which a test starts the production entry. */
export async function openDeployment(settings: Record<string, string> = {}) {
  const databaseUrl = settings.DATABASE_URL ?? (await ownDatabase());
  const folder = await mkdtemp(join(tmpdir(), 'toeboard-'));
  const mail = await startMailCatcher();
  const services = { pool: createPool(databaseUrl, 2), time: systemTime };
  onTestFinished(async () => {
    await Promise.all([services.pool.end(), mail.close(), rm(folder, { recursive: true })]);
  });

  /** What it gives can stand for the server in `company` and `office`. */
  async function addServer(own: Record<string, string> = {}, prefix: string[] = []) {
    const port = await getPort({ host: '127.0.0.1' });
    const env = {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '6',
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: 'https://toeboard.example',
      FILES_DIR: folder,
      SMTP_URL: mail.url,
      MAIL_FROM: 'no-reply@toeboard.example',
      TRUSTED_PROXY: '127.0.0.1',
      LOG_LEVEL: 'error',
      ...settings,
      ...own,
    };
    const [program, ...args] = [...prefix, process.execPath, '--import=tsx', 'server/src/main.ts'];
    const inject = (message) => callOver(`http://127.0.0.1:${port}`, message);
    let child;

    async function start() {
      child = execa(program, args, { env, reject: false, stdout: 'ignore' });
      // Nothing awaits this, so it fails the run even while a test retries its calls.
      void child.then(({ signal, stderr }) => {
        if (signal !== 'SIGKILL') throw new Error(`The server ended by itself:\n${stderr}`);
      });
      await Promise.race([child, eventually(() => inject({ url: '/health/live' }))]);
    }

    async function kill() {
      child.kill('SIGKILL');
      await child;
    }

    onTestFinished(kill);
    await start();
    return {
      app: { inject },
      services,
      setUp: bindOperations(services),
      start,
      kill,
      pid: () => child.pid,
    };
  }

  return { pool: services.pool, folder, mail, addServer };
}

export async function sweepForADay(pool, files) {
  const now = Date.now();
  for (const at of [now, now + days(1)]) await sweepFiles({ pool, files, time: { now: () => at } });
}

/** These servers behind a balancer that gives each call to the next, alive or not. */
export function balanced(servers) {
  let turn = 0;
  const inject = (message) => servers[turn++ % servers.length].app.inject(message);
  return { ...servers[0], app: { inject } };
}
