import { once } from 'node:events';
import { createServer } from './app';
import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { readEnvironment } from './environment';
import { openFileStore } from './files/open-file-store';
import { smtpMailer } from './mail/mailer';
import { systemTime } from './services';

async function serveUntilStopped() {
  const { settings, database, listen, smtp, filesAt } = readEnvironment(process.env);
  const files = await openFileStore(filesAt);

  const pool = createPool(database.url, database.poolSize);
  try {
    await migrate(pool);
    const mailer = smtpMailer(smtp);
    const app = await createServer({ pool, mailer, files, time: systemTime, settings });
    try {
      const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
      await app.listen(listen);
      await stopped;
      app.log.info('shutting down');
    } finally {
      await app.close();
    }
  } finally {
    await pool.end();
  }
}

serveUntilStopped().catch(({ message, code }: NodeJS.ErrnoException) => {
  process.stderr.write(`Toeboard cannot run:\n${message || code}\n`);
  process.exitCode = 1;
});
