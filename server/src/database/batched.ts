import { setImmediate as nextTurn } from 'node:timers/promises';

// Much of a batch's cost is the same whatever its size, so a second starts only beside a slow one.
const MOST_AT_ONCE = 2;
const SLOW_MS = 20;

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Lets callers who arrive together share one query or one commit. `run` answers each input in
 * order. Nobody joins a batch that has started, so an answer is never older than its question.
 * `shareOf` is the share of a full batch that one input takes.
 */
export function batched<Input, Output>(
  shareOf: (input: Input) => number,
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = [];
  let running = 0;
  let slow = 0;

  function takeBatch() {
    let filled = 0;
    const last = queue.findIndex(({ input }) => (filled += shareOf(input)) >= 1);
    return queue.splice(0, last < 0 ? queue.length : last + 1);
  }

  async function runNext() {
    running += 1;
    await nextTurn();
    const batch = takeBatch();
    let late = false;
    const timer = setTimeout(() => {
      late = true;
      slow += 1;
      schedule();
    }, SLOW_MS);
    try {
      const outputs = await run(batch.map(({ input }) => input));
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    clearTimeout(timer);
    if (late) slow -= 1;
    running -= 1;
    schedule();
  }

  function schedule() {
    if (queue.length > 0 && running === slow && running < MOST_AT_ONCE) void runNext();
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      schedule();
    });
}
