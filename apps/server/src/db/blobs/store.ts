import { Semaphore } from 'async-mutex';

import { giveWayToRequests } from '../../priority';
import { borrowBuffer, BUFFER_BYTES } from '../../spareBuffers';

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** From `start` up to `end`, which is not included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds the bytes of files and pictures. A blob is written once, under an id that the server made. */
export interface BlobStore {
  /** Once it returns, the bytes survive a power cut. When it throws, it has kept none. */
  write(id: string, chunks: Chunks): Promise<void>;
  /** Throws if the blob lacks part of the range. */
  read(id: string, range: ByteRange): AsyncIterable<Buffer>;
  /** False while a backup may still read them: they then stay. */
  remove(ids: string[]): Promise<boolean>;
}

export function missingBytes(id: string): Error {
  return new Error(`The stored file ${id} is missing or cut short.`);
}

const turns = new Semaphore(2);

/** Moves one piece. However many transfers run, requests keep most connections and threads. */
export function inTurn<T>(move: () => Promise<T>): Promise<T> {
  return turns.runExclusive(() => giveWayToRequests().then(move));
}

/** Fills a buffer with a blob's bytes from a position on, and gives how many there were. */
type Fill = (buffer: Buffer, position: number) => Promise<number>;

/** Reads each buffer while the one before it is sent. */
export async function* readAhead(
  id: string,
  { start, end }: ByteRange,
  fill: Fill,
): AsyncGenerator<Buffer> {
  async function bufferAt(position: number): Promise<Buffer> {
    const buffer = borrowBuffer(Math.min(end - position, BUFFER_BYTES));
    if ((await inTurn(() => fill(buffer, position))) < buffer.length) throw missingBytes(id);
    return buffer;
  }

  let next: Promise<Buffer> | undefined = bufferAt(start);
  for (let position = start; next;) {
    const buffer: Buffer = await next;
    position += buffer.length;
    next = position < end ? bufferAt(position) : undefined;
    // A client that leaves never asks for it.
    next?.catch(() => undefined);
    yield buffer;
  }
}

/** The same bytes in pieces of one size. Only the last may be shorter. */
export async function* inPieces(chunks: Chunks, size: number): AsyncGenerator<Buffer<ArrayBuffer>> {
  // Each piece is written over the last, so use one up before asking for the next.
  const piece = Buffer.allocUnsafe(size);
  let filled = 0;
  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length;) {
      const part = chunk.subarray(taken, taken + size - filled);
      piece.set(part, filled);
      taken += part.length;
      filled = (filled + part.length) % size;
      if (filled === 0) yield piece;
    }
  }
  if (filled > 0) yield piece.subarray(0, filled);
}
