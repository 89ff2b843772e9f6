import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Background } from './types';

const TASK = 'sync';
// The least that either system allows.
const MINUTES_APART = 15;

export const background: Background = {
  schedule(work) {
    defineTask(TASK, async () =>
      (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    void registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
  },
};
