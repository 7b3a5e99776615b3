import { HOUR } from '@office/core/common';
import { MEGABYTE } from '@office/core/files';
import type { HonoRequest } from 'hono';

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

export function uploadOf(request: HonoRequest): Upload {
  const declared = request.header('content-length');
  const length = declared ? Number(declared) : undefined;
  return {
    length,
    async *chunks(limitMb) {
      assertWithinLimit(length ?? 0, limitMb);
      const reader = (request.raw.body as ReadableStream<Uint8Array> | null)?.getReader();
      for (let size = 0; reader;) {
        const { value } = await reader.read().catch(refuseCutOff);
        if (!value) return;
        assertWithinLimit((size += value.length), limitMb);
        yield value;
      }
    },
  };
}
