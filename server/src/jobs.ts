import { Logger, run, type Runner } from 'graphile-worker';
import { deleteExpired } from './auth/expiry';
import { mailResetLink, RESET_MAIL_JOB } from './auth/reset-mail';
import type { App } from './http/routes';
import type { Services } from './services';

const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Works through the job queue while the server is up. A job that fails is retried for days. */
export function runJobs(app: App, services: Services) {
  let runner: Runner | undefined;

  app.addHook('onReady', async () => {
    runner = await run({
      pgPool: services.pool,
      concurrency: 2,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => app.log[levels[level]](message)),
      crontab: '17 * * * * delete_expired',
      taskList: {
        [RESET_MAIL_JOB]: (payload) => mailResetLink(services, payload),
        delete_expired: () => deleteExpired(services),
      },
    });
  });

  app.addHook('onClose', async () => {
    await runner?.stop();
  });
}
