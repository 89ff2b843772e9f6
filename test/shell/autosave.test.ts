import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Failure } from '~/api/failure';
import { createAutosave } from '~/components/drafts/autosave';
import { systemTime } from '~/device/time';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('typing that never pauses is still saved every 10 s', async () => {
  const write = vi.fn(async () => undefined);
  const autosave = createAutosave(systemTime, write, false);
  for (let key = 0; key < 300; key++) {
    autosave.noteChange();
    await vi.advanceTimersByTimeAsync(100);
  }
  expect(write).toHaveBeenCalledTimes(3);
});

test('a change made during a slow save is not shown as saved', async () => {
  const slowWrite = () => new Promise<void>((resolve) => setTimeout(resolve, 2_000));
  const autosave = createAutosave(systemTime, slowWrite, false);
  void autosave.save();
  autosave.noteChange();
  await vi.advanceTimersByTimeAsync(2_000);
  expect(autosave.state.getState().phase).toBe('unsaved');
  await vi.runAllTimersAsync();
  expect(autosave.state.getState().phase).toBe('saved');
});

test('a failed save is tried again unaided, but not once the form has closed', async () => {
  const write = vi.fn(async () => undefined).mockRejectedValueOnce(new Failure('not_saved'));
  const autosave = createAutosave(systemTime, write, false);
  await autosave.save();
  expect(autosave.state.getState()).toEqual({ phase: 'unsaved', failure: 'not_saved' });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(autosave.state.getState()).toEqual({ phase: 'saved', failure: null });

  write.mockRejectedValue(new Failure('not_saved'));
  autosave.noteChange();
  autosave.stop();
  expect(await autosave.flush()).toBe(false);
  expect(vi.getTimerCount()).toBe(0);
});
