import type { HonoRequest } from 'hono';

import { invalid, Refusal } from './refusal';

const MEGABYTE = 1024 * 1024;

/** The file that a request carries. Read it in an `AfterCommit`, so that no connection waits for it. */
export interface Upload {
  /** Its bytes as they arrive. One that says it is over the limit is refused before any is read. */
  chunks(limitMb: number): AsyncIterable<Uint8Array>;
}

export function refuseCutOff(): never {
  throw invalid({ body: 'The request body was cut off.' });
}

export function uploadOf(request: HonoRequest): Upload {
  return {
    async *chunks(limitMb) {
      function assertWithinLimit(size: number): void {
        if (size > limitMb * MEGABYTE) {
          throw new Refusal(413, 'too_large', `A file may hold at most ${limitMb} MB.`);
        }
      }

      assertWithinLimit(Number(request.header('content-length')));
      const reader = (request.raw.body as ReadableStream<Uint8Array> | null)?.getReader();
      for (let size = 0; reader;) {
        const { value } = await reader.read().catch(refuseCutOff);
        if (!value) return;
        assertWithinLimit((size += value.length));
        yield value;
      }
    },
  };
}
