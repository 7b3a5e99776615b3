import { HEARTBEAT_MS, type LiveEvent } from '@office/core/live';

import type { Hub } from './hub';
import { merge, type Merged } from './merging';

// A reader this far behind is cut off, and catches up by refetching.
const BACKLOG_BYTES = 100_000;
const COMMENT = ':\n\n';

function textOf(event: LiveEvent): string {
  // `false` served only to undo a `true` when events were merged.
  const accessChanged = event.accessChanged || undefined;
  return `data: ${JSON.stringify({ ...event, accessChanged })}\n\n`;
}

/** A stream of server-sent events that are sent to any of these addresses. */
export function openStream(hub: Hub, addresses: string[]): ReadableStream<Uint8Array> {
  /** The events that wait their turn, by the thing that they are about. */
  const waiting = new Map<string, { events: Merged; timer: NodeJS.Timeout }>();
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const stream = new ReadableStream<Uint8Array>(
    { start: (given) => void (controller = given), cancel: release },
    new ByteLengthQueuingStrategy({ highWaterMark: BACKLOG_BYTES }),
  );
  const unsubscribe = hub.subscribe({ addresses, send, sendLater, close });
  const heartbeat = setInterval(() => write(COMMENT), HEARTBEAT_MS);

  function release(): void {
    unsubscribe();
    clearInterval(heartbeat);
    for (const { timer } of waiting.values()) clearTimeout(timer);
  }

  function close(): void {
    release();
    controller.close();
  }

  function write(text: string): void {
    if ((controller.desiredSize ?? 0) <= 0) close();
    else controller.enqueue(Buffer.from(text));
  }

  /** In one piece, so that the app refetches once for them all. */
  function send(events: LiveEvent[]): void {
    write(events.map(textOf).join(''));
  }

  function sendLater(thing: string, event: LiveEvent, waitMs: number): void {
    const events: Merged = waiting.get(thing)?.events ?? new Map<string, LiveEvent>();
    merge(events, event);
    if (waiting.has(thing)) return;
    const timer = setTimeout(() => {
      waiting.delete(thing);
      send([...events.values()]);
    }, waitMs);
    waiting.set(thing, { events, timer });
  }

  write(COMMENT);
  return stream;
}
