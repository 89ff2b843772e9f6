import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { runSeed } from './run';
import { openStage } from './stage';

vi.setConfig({ testTimeout: 300_000 });
const stage = await openStage();
afterAll(() => stage.close());

test.each([1, 2, 3])('seed %i keeps all eight promises', async (seed) => {
  const replay = `npm run simulate -- --seeds 1 --from ${seed} --trace`;
  expect((await runSeed(stage, seed)).violations, replay).toEqual([]);
});

test('a seed gives the same trace again, on another database with other ids', async () => {
  const another = await openStage();
  onTestFinished(() => another.close());
  const [first, second] = await Promise.all([runSeed(stage, 4), runSeed(another, 4)]);
  expect(first.trace.length).toBeGreaterThan(300);
  expect(second).toEqual(first);
});
