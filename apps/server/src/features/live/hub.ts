import { addressesOf } from '@office/core/audiences';
import type { Change } from '@office/core/live';

import { DatabaseUnavailable } from '../../db/database';
import type { Services } from '../../services';
import { CHANNEL, type Message } from './addresses';

const RELISTEN_MS = 1000;

export interface Subscriber {
  addresses: string[];
  send(change: Change): void;
  close(): void;
}

export interface Hub {
  /** Returns the function that unsubscribes. */
  subscribe(subscriber: Subscriber): () => void;
  /** How many of this process's streams a member holds. */
  countOf(memberId: string): number;
  stop: () => void;
}

/** Hands the database's notifications to this process's streams, matching them in memory. */
export async function startHub({ database, log }: Services): Promise<Hub> {
  const byAddress = new Map<string, Set<Subscriber>>();
  let state: 'listening' | 'deaf' | 'stopped' = 'deaf';

  const subscribersAt = (addresses: string[]): Set<Subscriber> =>
    new Set(addresses.flatMap((address) => [...(byAddress.get(address) ?? [])]));

  function closeAll(): void {
    for (const subscriber of subscribersAt([...byAddress.keys()])) subscriber.close();
  }

  function deliver({ to, change }: Message): void {
    for (const subscriber of subscribersAt(to)) {
      if (change) subscriber.send(change);
      else subscriber.close();
    }
  }

  function onMessage(payload: string): void {
    for (const line of payload.split('\n')) deliver(JSON.parse(line) as Message);
  }

  function onDrop(): void {
    if (state === 'stopped') return;
    if (state === 'listening') log.warn('live updates lost the database');
    state = 'deaf';
    closeAll();
    setTimeout(() => void listen().catch(onDrop), RELISTEN_MS).unref();
  }

  async function listen(): Promise<void> {
    if (state !== 'deaf') return;
    await database.listen(CHANNEL, { onMessage, onDrop });
    if (state === 'deaf') state = 'listening';
  }

  await listen();
  return {
    subscribe(subscriber) {
      if (state !== 'listening') throw new DatabaseUnavailable('Live updates are not listening');
      for (const address of subscriber.addresses) {
        byAddress.set(address, (byAddress.get(address) ?? new Set<Subscriber>()).add(subscriber));
      }
      return () => {
        for (const address of subscriber.addresses) {
          const subscribers = byAddress.get(address);
          if (subscribers?.delete(subscriber) && subscribers.size === 0) byAddress.delete(address);
        }
      };
    },
    countOf: (memberId) => subscribersAt(addressesOf({ memberIds: [memberId] })).size,
    stop() {
      state = 'stopped';
      closeAll();
    },
  };
}
