import type { Readable } from 'node:stream';

import { z } from 'zod';

import { AppliedMigration } from '../migrate';

// A snapshot is JSON lines: a header, batches of rows, each blob in pieces, and the counts. Every
// value of a row is in PostgreSQL's text form, which both databases read back exactly.

export const FORMAT = 'office-collab/1';
/** Stands among the tables' counts for the number of blobs. */
export const BLOB_COUNT = 'stored files';
const BYTE_COUNT = 'stored bytes';
const PIECE_START = '{"bytes":"';

const Header = z.object({ migration: AppliedMigration, format: z.literal(FORMAT) });
const Batch = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.array(z.string().nullable())),
});
export type Batch = z.infer<typeof Batch>;
const BlobHeading = z.object({ blob: z.guid(), size: z.int() });
const BlobPiece = z.object({ bytes: z.string() });
const Footer = z.object({ counts: z.record(z.string(), z.int()) });

const Part = z.union([Batch, BlobPiece, BlobHeading, Header, Footer]);
export type Part = z.infer<typeof Part>;
export type Snapshot = AsyncIterable<Part>;

function damaged(): Error {
  return new Error('The backup is cut off or damaged, or is not an office-collab backup.');
}

export async function* toLines(snapshot: Snapshot): AsyncGenerator<string> {
  for await (const part of snapshot) {
    // Base64 has nothing to escape, and looking for it would double the time of a backup.
    yield 'bytes' in part ? `${PIECE_START}${part.bytes}"}\n` : `${JSON.stringify(part)}\n`;
  }
}

export function isBlobPiece(line: string): boolean {
  return line.startsWith(PIECE_START);
}

// Not `readline`, which buffers a thousand lines ahead: one line can hold megabytes.
async function* linesOf(source: Readable): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of source.setEncoding('utf8') as AsyncIterable<string>) {
    const [first = '', ...others] = chunk.split('\n');
    const lines = [unfinished + first, ...others];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinished) yield unfinished;
}

async function* partsOf(source: Readable): Snapshot {
  try {
    for await (const line of linesOf(source)) yield Part.parse(JSON.parse(line));
  } catch {
    throw damaged();
  }
}

/** Reads a snapshot, and throws by its end unless it is whole. */
export async function* fromLines(source: Readable): Snapshot {
  const unmatched = new Map<string, number>();
  const count = (table: string, rows: number): unknown =>
    unmatched.set(table, (unmatched.get(table) ?? 0) + rows);
  let previous: Part | undefined;

  for await (const part of partsOf(source)) {
    const isInPlace = previous
      ? !('counts' in previous || 'migration' in part)
      : 'migration' in part;
    if (!isInPlace) throw damaged();
    if ('rows' in part) count(part.table, part.rows.length);
    if ('blob' in part) {
      count(BLOB_COUNT, 1);
      count(BYTE_COUNT, -part.size);
    }
    if ('bytes' in part) count(BYTE_COUNT, Buffer.byteLength(part.bytes, 'base64'));
    previous = part;
    yield part;
  }

  if (!previous || !('counts' in previous)) throw damaged();
  for (const [table, rows] of Object.entries(previous.counts)) count(table, -rows);
  if ([...unmatched.values()].some((rows) => rows !== 0)) throw damaged();
}
