import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { addCount, type Counts } from './counts';

const USAGE = 'Usage: npm run simulate -- [--seeds 20] [--from 1] [--jobs <count>] [--trace]';
// Each job holds up to six of PostgreSQL's connections.
const MOST_JOBS_UNASKED = 8;

function readOptions() {
  const text = { type: 'string' } as const;
  const options = { seeds: text, from: text, jobs: text, trace: { type: 'boolean' } } as const;
  const whole = z.coerce.number().int();
  const { data, error } = z
    .object({
      seeds: whole.min(1).default(20),
      from: whole.min(0).default(1),
      jobs: whole.min(1).default(Math.min(availableParallelism(), MOST_JOBS_UNASKED)),
      trace: z.boolean().default(false),
    })
    .safeParse({ ...parseArgs({ options }).values });
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

function printCounts(counts: Counts) {
  for (const [heading, names] of Object.entries(counts).sort()) {
    console.log(`\n${heading}`);
    for (const [name, times] of Object.entries(names).sort())
      console.log(`${times.toLocaleString('en-GB').padStart(11)}  ${name}`);
  }
}

async function simulate() {
  const { seeds, from, jobs, trace } = readOptions();
  const totals: Counts = {};
  const failed: number[] = [];
  let next = from;

  function note(seed: number, report) {
    if (trace) console.log(report.trace.join('\n'));
    for (const [heading, names] of Object.entries(report.counts))
      for (const [name, times] of Object.entries(names)) addCount(totals, heading, name, times);
    for (const { promise, detail } of report.violations)
      console.error(
        `Seed ${seed}, ${promise === 'crash' ? promise : `promise ${promise}`}: ${detail}`,
      );
    if (report.violations.length > 0) failed.push(seed);
    if ((seed - from + 1) % 100 === 0) console.log(`Reached seed ${seed}`);
  }

  async function runJob() {
    const job = fork(join(__dirname, 'job.ts'));
    const exited = once(job, 'exit').then(() => []);
    while (next < from + seeds) {
      const seed = next++;
      job.send(seed);
      const [report] = await Promise.race([once(job, 'message'), exited]);
      if (!report) return void failed.push(seed);
      note(seed, report);
    }
    job.disconnect();
    await exited;
  }

  await Promise.all(Array.from({ length: Math.min(jobs, seeds) }, runJob));
  printCounts(totals);
  const passed = next - from - failed.length;
  console.log(
    `\n${passed} of ${seeds} seeds kept every promise, in ${Math.round(process.uptime())} s.`,
  );
  for (const seed of failed.sort((a, b) => a - b))
    console.error(`Replay with: npm run simulate -- --seeds 1 --from ${seed} --trace`);
  process.exitCode = passed === seeds ? 0 : 1;
}

simulate().catch((error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 2;
});
