import { addressesOf } from '@office/core/audiences';

import { DatabaseUnavailable } from '../../db/database';
import type { Services } from '../../services';
import { CHANNEL, type Payload } from './addresses';
import { deliver, type Delivery, type Subscriber } from './delivery';
import { createPacer, LOAD, spread } from './pacing';

const RELISTEN_MS = 1000;

export interface Hub {
  /** Returns the function that unsubscribes. */
  subscribe(subscriber: Subscriber): () => void;
  /** How many of this process's streams a member holds. */
  countOf(memberId: string): number;
  /** How long an app whose stream opens now is to wait before it reloads what it shows. */
  catchUpWait(orgId: string): number;
  stop: () => void;
}

/** Hands the database's notifications to this process's streams, matching them in memory. */
export async function startHub({ database, log }: Services): Promise<Hub> {
  const byAddress = new Map<string, Set<Subscriber>>();
  const arrived: Payload[] = [];
  const pace = createPacer();
  let state: 'listening' | 'deaf' | 'stopped' = 'deaf';

  const subscribersAt = (addresses: string[]): Set<Subscriber> =>
    new Set(addresses.flatMap((address) => [...(byAddress.get(address) ?? [])]));

  function closeAll(): void {
    for (const subscriber of subscribersAt([...byAddress.keys()])) subscriber.close();
  }

  function handOver(): void {
    const messages = arrived
      .splice(0)
      .flatMap(({ cause, messages }) => messages.map((message) => ({ ...message, cause })));
    const deliveries: Delivery[] = [];
    for (const { to: addresses, changes, cause } of messages) {
      const to = subscribersAt(addresses);
      if (changes.length > 0) {
        deliveries.push(...changes.map((change) => ({ to, change, cause })));
      } else {
        // What came before is still sent, since it may tell of lost access.
        deliver(pace, deliveries.splice(0));
        for (const subscriber of to) subscriber.close();
      }
    }
    deliver(pace, deliveries);
  }

  // One write's payloads arrive one after the other, and are handed over together.
  function onMessage(payload: string): void {
    if (arrived.push(JSON.parse(payload) as Payload) === 1) process.nextTick(handOver);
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
    catchUpWait: (orgId) => spread(pace(`opening ${orgId}`, LOAD.catchUp)),
    stop() {
      state = 'stopped';
      closeAll();
    },
  };
}
