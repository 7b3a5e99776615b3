import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { DefineBackgroundTask } from './types';

// The least that Android allows. Both systems wait longer when they see fit.
const INTERVAL_MINUTES = 15;

export const defineBackgroundTask: DefineBackgroundTask = (name, work) => {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    start: () => registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES }),
    stop: () => unregisterTaskAsync(name),
  };
};
