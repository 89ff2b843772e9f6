import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { readEnvironment } from './environment';
import { commandOf } from './operator/commands';
import { systemTime } from './services';

async function operate() {
  const command = commandOf(process.argv.slice(2));
  const { settings, database } = readEnvironment(process.env);
  const pool = createPool(database.url, database.poolSize);
  try {
    await migrate(pool);
    return await command({ pool, settings, time: systemTime });
  } finally {
    await pool.end();
  }
}

operate().then(console.log, ({ message, code }: NodeJS.ErrnoException) => {
  console.error(message || code);
  process.exitCode = 1;
});
