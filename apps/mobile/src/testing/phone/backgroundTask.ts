// Stands in for expo-task-manager and expo-background-task, after the latter's `BackgroundTask.ts`.
import { state } from './state';

const defined = new Map();

export const taskManager = { defineTask: (name, work) => defined.set(name, work) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name) {
    if (!defined.has(name)) throw new Error(`The task “${name}” is not defined`);
    state.tasks.add(name);
  },
  unregisterTaskAsync: async (name) => void state.tasks.delete(name),
};

export const runBackgroundTasks = () =>
  Promise.all([...state.tasks].map((name) => defined.get(name)()));
