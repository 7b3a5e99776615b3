import type { DefineBackgroundTask } from './types';

/** A closed browser runs nothing, and a hidden tab polls. */
export const defineBackgroundTask: DefineBackgroundTask = () => ({
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
});
