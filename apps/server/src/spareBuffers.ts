import { MEGABYTE } from '@office/core/files';

// Getting new memory for each piece of a download takes as long as sending it. So a buffer that has
// been sent is used again. One that nobody hands back is collected as any other.

export const BUFFER_BYTES = MEGABYTE;
const MOST_SPARE = 8;

const lent = new WeakSet<object>();
const spare: Buffer[] = [];

/** It holds old bytes until it is filled. */
export function borrowBuffer(size: number): Buffer {
  if (size !== BUFFER_BYTES) return Buffer.allocUnsafe(size);
  const buffer = spare.pop() ?? Buffer.allocUnsafe(size);
  lent.add(buffer);
  return buffer;
}

export function isBorrowed(chunk: unknown): chunk is Buffer {
  return lent.has(chunk as object);
}

/** Call it only when nothing will read the buffer again. */
export function handBack(buffer: Buffer): void {
  if (lent.delete(buffer) && spare.length < MOST_SPARE) spare.push(buffer);
}
