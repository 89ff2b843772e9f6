import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { minutes } from '../durations';
import { THREAD_ENTRY } from '../folders';
import { Refusal } from '../refusal';
import type { Tasks } from './tasks';

// An idle thread does not keep the process alive, and gives its memory back after a while.
const threads = new Piscina<unknown, Uint8Array>({
  filename: THREAD_ENTRY,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: minutes(1),
});

export async function inThread<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<Buffer> {
  const { buffer, byteOffset, length } = await threads.run({ name, input });
  return Buffer.from(buffer, byteOffset, length);
}

const MOST_WAITING = 50;

/** Runs a few jobs at a time, which bounds their memory. One whose caller has left is dropped. */
export function queue(atOnce: number) {
  const limit = pLimit(atOnce);
  return async <Result>(signal: AbortSignal, job: () => Promise<Result>) => {
    if (limit.pendingCount >= MOST_WAITING) throw new Refusal('unavailable');
    return limit(() => {
      signal.throwIfAborted();
      return job();
    });
  };
}
