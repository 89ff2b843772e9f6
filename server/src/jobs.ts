import { Logger, run, type Runner } from 'graphile-worker';
import { deleteExpired } from './auth/expiry';
import { mailResetLink, RESET_MAIL_JOB } from './auth/reset-mail';
import type { App } from './http/routes';
import { updateAllListings } from './listings/follow';
import { LINK_MAIL_JOB, mailLink } from './people/link-mail';
import type { Services } from './services';

const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Works through the job queue while the server is up. A job that fails is retried for days. */
export function runJobs(app: App, services: Services) {
  let runner: Runner | undefined;
  const closing = new AbortController();

  app.addHook('onReady', async () => {
    runner = await run({
      pgPool: services.pool,
      concurrency: 2,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => app.log[levels[level]](message)),
      crontab: '17 * * * * delete_expired\n* * * * * update_listings ?max=1&queue=listings',
      taskList: {
        [RESET_MAIL_JOB]: (payload) => mailResetLink(services, payload),
        [LINK_MAIL_JOB]: (payload) => mailLink(services, payload),
        update_listings: () => updateAllListings(services.pool, closing.signal),
        delete_expired: () => deleteExpired(services),
      },
    });
  });

  app.addHook('onClose', async () => {
    closing.abort();
    await runner?.stop();
  });
}
