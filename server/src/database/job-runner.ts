import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import { statement } from './statements';

const HEARTBEAT_MS = 5_000;
const RESTART_MS = 1_000;
const SILENT_SINCE = `now() - interval '30 seconds'`;

const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

const noteBusy = statement(`
  insert into job_runners select unnest($1::text[]), now()
  on conflict (id) do update set busy_at = now()`);

// By itself, the library leaves a killed process's jobs locked for four hours.
const freeAbandonedJobs = statement(`
  with forgotten as (delete from job_runners where busy_at < ${SILENT_SINCE})
  select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
  where locked_by not in (select id from job_runners where busy_at >= ${SILENT_SINCE})
    and locked_by is not null
  group by locked_by having max(locked_at) < ${SILENT_SINCE}`);

/**
 * Runs jobs until `signal` aborts, through any outage of the database, and takes over those that
 * any process has abandoned. So a job may run twice. `stopped` resolves once the last has ended.
 */
export async function startJobRunner(
  pool: Pool,
  jobs: Pick<RunnerOptions, 'taskList' | 'crontab' | 'concurrency'>,
  log: FastifyBaseLogger,
  signal: AbortSignal,
) {
  const pause = (ms: number) => sleep(ms, true, { signal }).catch(() => false);
  const report = (err: unknown) => void log.warn({ err }, 'the job queue is out of reach');

  const runnerOfJob = new Map<string, string | null>();
  const events = new EventEmitter() as WorkerEvents;
  events.on('job:start', ({ job }) => runnerOfJob.set(job.id, job.locked_by));
  events.on('job:complete', ({ job }) => runnerOfJob.delete(job.id));

  const start = () =>
    run({
      ...jobs,
      pgPool: pool,
      events,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => log[levels[level]](message)),
      // Unbatched, a failure to record a job's end is an unhandled rejection, and ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });

  async function supervise(runner?: Awaited<ReturnType<typeof start>>) {
    for (;;) {
      const stop = () => void runner?.stop().catch(report);
      if (signal.aborted) stop();
      signal.addEventListener('abort', stop);
      await runner?.promise.catch(report);
      signal.removeEventListener('abort', stop);
      if (!(await pause(RESTART_MS))) return;
      runner = await start().catch(report);
    }
  }

  async function beat() {
    while (await pause(HEARTBEAT_MS)) {
      await noteBusy(pool, [...new Set(runnerOfJob.values())])
        .then(() => freeAbandonedJobs(pool))
        .catch(report);
    }
  }

  return { stopped: Promise.all([supervise(await start()), beat()]) };
}
