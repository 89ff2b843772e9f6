import type { TaskList } from 'graphile-worker';
import { deleteExpired } from './auth/expiry';
import { mailResetLink, RESET_MAIL_JOB } from './auth/reset-mail';
import { startJobRunner } from './database/job-runner';
import { sweepFiles } from './files/sweep';
import type { App } from './http/routes';
import { updateAllListings } from './listings/follow';
import { DIGEST_JOB, mailDigest, queueDigests } from './notices/digest';
import { NOTICE_JOB } from './notices/queue';
import { mailNotice } from './notices/send-notice';
import { LINK_MAIL_JOB, mailLink } from './people/link-mail';
import { ANONYMISE_JOB, anonymiseWork } from './privacy/job';
import { removeUnwantedFiles } from './privacy/unwanted-files';
import type { Services } from './services';

const CRONTAB = `
  * * * * * update_listings ?max=1&queue=listings
  */15 * * * * queue_digests ?max=1
  17 * * * * delete_expired
  47 * * * * sweep_files ?max=1&queue=files`;

/** Works through the job queue while the server is up. A job that fails is retried for days. */
export function runJobs(app: App, services: Services) {
  const closing = new AbortController();
  let stopped: Promise<unknown> | undefined;

  const taskList: TaskList = {
    [RESET_MAIL_JOB]: (payload) => mailResetLink(services, payload),
    [LINK_MAIL_JOB]: (payload) => mailLink(services, payload),
    [NOTICE_JOB]: (payload) => mailNotice(services, payload),
    [DIGEST_JOB]: (payload) => mailDigest(services, payload),
    [ANONYMISE_JOB]: (payload) => anonymiseWork(services, payload, closing.signal),
    queue_digests: () => queueDigests(services),
    update_listings: () => updateAllListings(services.pool, closing.signal),
    delete_expired: () => deleteExpired(services),
    sweep_files: () => sweepFiles(services).then(() => removeUnwantedFiles(services)),
  };

  app.addHook('onReady', async () => {
    const jobs = { taskList, crontab: CRONTAB, concurrency: 2 };
    ({ stopped } = await startJobRunner(services.pool, jobs, app.log, closing.signal));
  });

  app.addHook('onClose', async () => {
    closing.abort();
    await stopped;
  });
}
