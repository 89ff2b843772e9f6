import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { readEnvironment } from './environment';
import { openFileStore } from './files/open-file-store';
import { commandOf } from './operator/commands';
import { systemTime } from './services';

async function operate() {
  const command = commandOf(process.argv.slice(2));
  const { settings, database, filesAt } = readEnvironment(process.env);
  const files = await openFileStore(filesAt);
  const pool = createPool(database.url, database.poolSize);
  try {
    await migrate(pool);
    return await command({ pool, files, settings, time: systemTime });
  } finally {
    await pool.end();
  }
}

operate().then(console.log, ({ message, code }: NodeJS.ErrnoException) => {
  console.error(message || code);
  process.exitCode = 1;
});
