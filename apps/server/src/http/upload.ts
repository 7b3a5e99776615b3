import type { HttpBindings } from '@hono/node-server';
import { HOUR } from '@office/core/common';
import { MEGABYTE } from '@office/core/files';
import type { Context } from 'hono';

import { giveWayToRequests } from '../priority';
import { invalid, Refusal } from './refusal';

export const LONGEST_UPLOAD_MS = 2 * HOUR;

/** The file that a request carries. Read it in an `AfterCommit`, so that no connection waits for it. */
export interface Upload {
  /** Its size, if the sender says. */
  length?: number;
  /** Its bytes as they arrive. One that says it is over the limit is refused before any is read. */
  chunks(limitMb: number): AsyncIterable<Uint8Array>;
}

export function refuseCutOff(): never {
  throw invalid({ body: 'The request body was cut off.' });
}

export function assertWithinLimit(size: number, limitMb: number): void {
  if (size > limitMb * MEGABYTE) {
    throw new Refusal(413, 'too_large', `A file may hold at most ${limitMb} MB.`);
  }
}

/** Node's own stream takes a third less time. A request that is made within this process has none. */
async function* bodyOf({ env, req }: Context): AsyncGenerator<Uint8Array> {
  const incoming = (env as HttpBindings | undefined)?.incoming;
  try {
    // The connection stays open after a refusal, so that the sender hears it.
    yield* incoming?.iterator({ destroyOnReturn: false }) ?? req.raw.body ?? [];
  } catch {
    refuseCutOff();
  }
}

export function uploadOf(http: Context): Upload {
  const declared = http.req.header('content-length');
  const length = declared ? Number(declared) : undefined;
  return {
    length,
    async *chunks(limitMb) {
      assertWithinLimit(length ?? 0, limitMb);
      let size = 0;
      for await (const chunk of bodyOf(http)) {
        assertWithinLimit((size += chunk.length), limitMb);
        yield chunk;
        await giveWayToRequests();
      }
    },
  };
}
