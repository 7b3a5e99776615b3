import type { Change, LiveEvent } from '@office/core/live';

import type { NamedWrite } from '../../http/namedWrites';
import { sessionAddress } from './addresses';
import { merge, type Merged } from './merging';
import { LOAD, spread, type Pacer } from './pacing';

/** A team of ten with two devices each. However fast they work, only their counts wait. */
const TEAM_STREAMS = 20;

export interface Subscriber {
  addresses: string[];
  send(events: LiveEvent[]): void;
  /** If events about this thing are waiting already, it is sent with them, whatever `waitMs` is. */
  sendLater(thing: string, event: LiveEvent, waitMs: number): void;
  close(): void;
}

export interface Delivery {
  to: Set<Subscriber>;
  change: Change;
  cause: NamedWrite | null;
}

/**
 * The thing with which a change is paced: a post with its topic, and a task with its board. Counts
 * are paced apart, so that a rush of sign-ups does not hold back word of a cancellation.
 */
function thingOf({ id, parentId = id, countsOnly }: Change): string {
  return countsOnly ? `counts ${parentId}` : parentId;
}

function loadOf({ kind, countsOnly }: Change): number {
  if (kind === 'organization') return LOAD.reload;
  return countsOnly ? LOAD.count : LOAD.change;
}

function eventsBySubscriber(deliveries: Delivery[]): Map<Subscriber, LiveEvent[]> {
  const merged = new Map<Subscriber, Merged>();
  for (const { to, change, cause } of deliveries) {
    const sender = cause && sessionAddress(cause.sessionId);
    for (const subscriber of to) {
      const events = merged.get(subscriber) ?? new Map<string, LiveEvent>();
      const isOwn = sender && subscriber.addresses.includes(sender);
      merge(events, isOwn ? { ...change, writeId: cause.writeId } : change);
      merged.set(subscriber, events);
    }
  }
  return new Map([...merged].map(([subscriber, events]) => [subscriber, [...events.values()]]));
}

/** Each thing's wait. An app refetches once for many events about a thing, so it counts once. */
function waitsFor(pace: Pacer, streams: Iterable<LiveEvent[]>): Map<string, number> {
  const loads = new Map<string, number>();
  for (const events of streams) {
    for (const [thing, event] of new Map(events.map((each) => [thingOf(each), each]))) {
      loads.set(thing, (loads.get(thing) ?? 0) + loadOf(event));
    }
  }
  return new Map([...loads].map(([thing, load]) => [thing, pace(thing, load)]));
}

/** Hands over changes that arrived together. Loss of access and one's own write never wait. */
export function deliver(pace: Pacer, deliveries: Delivery[]): void {
  const bySubscriber = eventsBySubscriber(deliveries);
  const waits = waitsFor(pace, bySubscriber.values());
  const isTeam = bySubscriber.size <= TEAM_STREAMS;
  for (const [subscriber, events] of bySubscriber) {
    const atOnce: LiveEvent[] = [];
    for (const event of events) {
      const waitMs = isTeam && !event.countsOnly ? 0 : waits.get(thingOf(event));
      if (!waitMs || event.accessChanged || event.writeId) atOnce.push(event);
      else subscriber.sendLater(thingOf(event), event, spread(waitMs));
    }
    if (atOnce.length > 0) subscriber.send(atOnce);
  }
}
