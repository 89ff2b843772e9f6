interface Options<Input> {
  /** How many batches may run at once. */
  lanes: number;
  /** The share of a full batch that one input takes. */
  shareOf(input: Input): number;
}

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Lets callers who arrive together share one query or one commit. `run` answers each input in
 * order. Nobody joins a batch that has started, so an answer is never older than its question.
 */
export function batched<Input, Output>(
  { lanes, shareOf }: Options<Input>,
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = [];
  let running = 0;
  let scheduled = false;

  function takeBatch() {
    let filled = 0;
    const last = queue.findIndex(({ input }) => (filled += shareOf(input)) >= 1);
    return queue.splice(0, last < 0 ? queue.length : last + 1);
  }

  async function runNext() {
    const batch = takeBatch();
    running += 1;
    scheduled = false;
    schedule();
    try {
      const outputs = await run(batch.map(({ input }) => input));
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    running -= 1;
    schedule();
  }

  function schedule() {
    if (scheduled || running >= lanes || queue.length === 0) return;
    scheduled = true;
    setImmediate(() => void runNext());
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      schedule();
    });
}
