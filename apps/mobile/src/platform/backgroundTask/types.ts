/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export type DefineBackgroundTask = (
  name: string,
  work: () => Promise<void>,
) => { start(): Promise<void>; stop(): Promise<void> };
