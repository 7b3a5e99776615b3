import type { Change } from '@office/core/live';

/** The seam for a push service. A message names what changed, as a live event does. */
export interface PushGateway {
  /** The device's token, or null when there is nothing to register with. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onMessage(handler: (change: Change) => void): () => void;
}

/** The app uses no push service, so this one registers nothing and never has a message. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
};
