import {
  createPool,
  createServer,
  diskFileStore,
  migrate,
  smtpMailer,
  systemTime,
} from '@toeboard/server';
import { seedDemo } from './demo';
import { startMailCatcher, type CaughtMail } from './mail-catcher';

interface Options {
  databaseUrl: string;
  filesFolder: string;
  /** Where it listens, and what the links in its mail begin with. */
  url: string;
  onMail?: (mail: CaughtMail) => void;
  /** A build of the console, for the server to serve. */
  consoleDir?: string;
}

const POOL_SIZE = 5;

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The real server with a mail catcher. An empty database gets the demo data. */
export async function startBackend({ databaseUrl, filesFolder, url, onMail, consoleDir }: Options) {
  const mail = await startMailCatcher({ onMail });
  const pool = createPool(databaseUrl, POOL_SIZE);
  const services = {
    pool,
    mailer: smtpMailer({ url: mail.url, from: 'Toeboard <toeboard@localhost>' }),
    files: diskFileStore(filesFolder),
    time: systemTime,
    settings: { publicUrl: url, logLevel: 'warn' as const, consoleDir },
  };
  await migrate(pool);
  await seedDemo(services);

  const server = await createServer(services);
  const { hostname, port } = new URL(url);
  await server.listen({ host: hostname, port: Number(port) });

  return {
    url,
    services,
    mail,
    async close() {
      await server.close();
      await Promise.all([pool.end(), mail.close()]);
    },
  };
}
