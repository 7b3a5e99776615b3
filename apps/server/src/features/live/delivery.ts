import type { Change, LiveEvent } from '@office/core/live';

import type { Origin } from '../../http/origin';
import { sessionAddress } from './addresses';
import { merge, type Merged } from './merging';
import { spread, type Pacer } from './pacing';

/** After a change to the organization an app reloads all that it shows, not just a query or two. */
export const RELOAD_WEIGHT = 10;
/** Nobody needs a count to the second, so counts begin to wait sooner than other changes. */
const COUNT_WEIGHT = 5;
/** A team of ten with two devices each. However fast they work, only their counts wait. */
const TEAM_STREAMS = 20;

export interface Subscriber {
  addresses: string[];
  send(events: LiveEvent[]): void;
  /** If events about this thing are waiting already, it leaves with them. */
  sendLater(thing: string, event: LiveEvent, waitMs: number): void;
  close(): void;
}

export interface Delivery {
  to: Set<Subscriber>;
  change: Change;
  origin: Origin | null;
}

/**
 * A topic's posts and notices are paced with the topic, and a board's tasks with the board. Counts
 * go by themselves, so that a rush of sign-ups does not hold back word of a cancellation.
 */
function thingOf({ id, parentId = id, countsOnly }: Change): string {
  return countsOnly ? `counts ${parentId}` : parentId;
}

function weightOf({ kind, countsOnly }: Change): number {
  if (kind === 'organization') return RELOAD_WEIGHT;
  return countsOnly ? COUNT_WEIGHT : 1;
}

function eventsBySubscriber(deliveries: Delivery[]): Map<Subscriber, LiveEvent[]> {
  const merged = new Map<Subscriber, Merged>();
  for (const { to, change, origin } of deliveries) {
    const sender = origin && sessionAddress(origin.sessionId);
    for (const subscriber of to) {
      const events = merged.get(subscriber) ?? new Map<string, LiveEvent>();
      const isOwn = sender && subscriber.addresses.includes(sender);
      merge(events, isOwn ? { ...change, writeId: origin.writeId } : change);
      merged.set(subscriber, events);
    }
  }
  return new Map([...merged].map(([subscriber, events]) => [subscriber, [...events.values()]]));
}

/** A stream counts once for a thing, however many events about it one write has caused. */
function waitsFor(pace: Pacer, streams: Iterable<LiveEvent[]>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const events of streams) {
    for (const [thing, event] of new Map(events.map((each) => [thingOf(each), each]))) {
      counts.set(thing, (counts.get(thing) ?? 0) + weightOf(event));
    }
  }
  return new Map([...counts].map(([thing, count]) => [thing, pace(thing, count)]));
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
