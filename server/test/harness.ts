import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { throwawayDatabase } from '../../dev/database';
import { startMailCatcher } from '../../dev/mail-catcher';
import {
  createPool,
  createServer,
  diskFileStore,
  migrate,
  setUp,
  smtpMailer,
  type Services,
  type Settings,
} from '../src';

interface Options extends Partial<Pick<Services, 'time' | 'mailer' | 'files' | 'logStream'>> {
  /** Also listen on a free port of 127.0.0.1, which `url` then names. */
  listen?: boolean;
  settings?: Partial<Settings>;
}

type Operations = typeof setUp;
type BoundOperations = {
  [Name in keyof Operations]: Operations[Name] extends (
    services: Services,
    ...rest: infer Rest
  ) => infer Result
    ? (...rest: Rest) => Result
    : never;
};

export const bindOperations = (services: Services) =>
  Object.fromEntries(
    Object.entries<(services: Services, ...rest: never[]) => unknown>(setUp).map(
      ([name, operation]) => [name, operation.bind(null, services)],
    ),
  ) as BoundOperations;

// Test files run side by side, and share PostgreSQL's connections.
const POOL_SIZE = 6;

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server on an empty throwaway database, a temporary folder and a mail catcher. */
export async function startServer({ listen, settings, ...standIns }: Options = {}) {
  const database = await throwawayDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'toeboard-'));
  const mail = await startMailCatcher();
  const pool = createPool(database.url, POOL_SIZE);
  let skippedMs = 0;
  const services: Services = {
    pool,
    mailer: smtpMailer({ url: mail.url, from: 'Toeboard <no-reply@toeboard.example>' }),
    files: diskFileStore(folder),
    time: { now: () => Date.now() + skippedMs },
    settings: { publicUrl: 'https://toeboard.example', logLevel: 'error', ...settings },
    ...standIns,
  };

  async function release() {
    await Promise.all([pool.end(), mail.close()]);
    await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
  }

  try {
    await migrate(pool);
    const app = await createServer(services);
    await app.ready();
    const url = listen ? await app.listen({ host: '127.0.0.1', port: 0 }) : '';
    if (listen && !settings?.publicUrl) services.settings.publicUrl = url;
    return {
      app,
      url,
      services,
      pool,
      mail,
      folder,
      databaseUrl: database.url,
      /** The set-up operations, without their first argument. */
      setUp: bindOperations(services),
      /** Moves the server's clock on, unless a `time` was given. */
      skipTime: (ms: number) => void (skippedMs += ms),
      close: () => app.close().finally(release),
    };
  } catch (error) {
    await release();
    throw error;
  }
}
