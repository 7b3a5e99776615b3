import { HEARTBEAT_MS } from '@office/core/live';

import type { Hub } from './hub';

// A reader this far behind is cut off, and catches up by refetching.
const BACKLOG_LIMIT = 1000;

/** A stream of server-sent events that are sent to any of these addresses. */
export function openStream(hub: Hub, addresses: string[]): ReadableStream<Uint8Array> {
  let release: () => void;
  return new ReadableStream<Uint8Array>(
    {
      start(controller) {
        const close = (): void => {
          release();
          controller.close();
        };
        const write = (line: string): void => {
          if (controller.desiredSize === 0) close();
          else controller.enqueue(Buffer.from(`${line}\n\n`));
        };
        const unsubscribe = hub.subscribe({
          addresses,
          send: (change) => write(`data: ${JSON.stringify(change)}`),
          close,
        });
        const heartbeat = setInterval(() => write(':'), HEARTBEAT_MS);
        release = () => {
          unsubscribe();
          clearInterval(heartbeat);
        };
        write(':');
      },
      cancel: () => release(),
    },
    { highWaterMark: BACKLOG_LIMIT },
  );
}
