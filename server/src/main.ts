import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer } from './app';
import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { readEnvironment } from './environment';
import { diskFileStore } from './files/disk-file-store';
import { smtpMailer } from './mail/mailer';
import { systemTime } from './services';

async function serveUntilStopped() {
  const { settings, database, listen, smtp, filesDir } = readEnvironment(process.env);
  await mkdir(filesDir, { recursive: true, mode: 0o700 });
  await access(filesDir, constants.W_OK);

  const pool = createPool(database.url, database.poolSize);
  try {
    await migrate(pool);
    const files = diskFileStore(filesDir);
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
