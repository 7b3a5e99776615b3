import { ReadableStream } from 'node:stream/web';

import { eq } from 'drizzle-orm';

import { blobs, blobStoreOf, type BlobStore, type ByteRange } from '../../db/blobs';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { found, Refusal } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';

const SAFE_HEADERS = {
  'accept-ranges': 'bytes',
  // A browser's cache would outlive both the session and the right to see the file.
  'cache-control': 'private, no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

const selectSize = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select({ size: blobs.size }).from(blobs).where(eq(blobs.id, id)),
);

/** As HTTP allows, a header that is malformed or asks for several ranges gets the whole. */
function rangeIn(header: string, size: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (first) return { start: Number(first), end: last ? Math.min(Number(last) + 1, size) : size };
  return last ? { start: Math.max(size - Number(last), 0), end: size } : undefined;
}

/** Streams a blob once the request has given its connection back. */
export async function serveBlob(
  db: Db,
  id: string,
  headers: Record<string, string> & { 'content-type': string },
  rangeHeader = '',
): Promise<AfterCommit<Response>> {
  const { size } = found(await selectSize(db, { id }));
  const range = rangeIn(rangeHeader, size);
  const { start, end } = range ?? { start: 0, end: size };

  function replyFrom(store: BlobStore): Response {
    if (start >= end) {
      const refusal = new Refusal(416, 'bad_range', `This file has ${size} bytes.`);
      return Response.json(refusal, {
        status: refusal.status,
        headers: { 'content-range': `bytes */${size}` },
      });
    }
    return new Response(ReadableStream.from(store.read(id, { start, end })), {
      status: range ? 206 : 200,
      headers: {
        ...SAFE_HEADERS,
        ...headers,
        ...(range && { 'content-range': `bytes ${start}-${end - 1}/${size}` }),
        'content-length': String(end - start),
      },
    });
  }
  return ({ database }) => Promise.resolve(replyFrom(blobStoreOf(database)));
}
