import { on } from 'node:events';
import { runSeed } from './run';
import { openStage } from './stage';

/** One of `npm run simulate`'s processes. It runs the seeds that it is sent, on its own database. */
async function serve() {
  const requests = on(process, 'message', { close: ['disconnect'] });
  // Ctrl-C ends the parent, whose going lets this process drop its database first.
  process.on('SIGINT', () => undefined);
  const stage = await openStage();
  try {
    for await (const [seed] of requests) {
      const report = await runSeed(stage, seed);
      if (process.connected) process.send(report);
    }
  } finally {
    await stage.close();
  }
}

serve().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
