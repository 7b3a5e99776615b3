import { fork } from 'node:child_process';
import { buffer } from 'node:stream/consumers';

import { IMPORT_LIMIT_MB } from '@office/core/imports';
import { Semaphore, withTimeout } from 'async-mutex';

import { BUSY } from '../../http/queue';
import { Refusal } from '../../http/refusal';
import type { Upload } from '../../http/upload';
import { IMPORT_READER } from '../../paths';
import { refuseFile } from './file';
import type { ContentOf, Format, OptionsOf, ReadReply, ReadRequest } from './readers';

const HEAP_LIMIT_MB = 384;
const TIME_LIMIT_MS = 30_000;
const TOO_COSTLY = 'This file takes too much memory or time to read. Split it into smaller ones.';

const holding = withTimeout(
  new Semaphore(8),
  TIME_LIMIT_MS,
  new Refusal(503, BUSY, 'The server is busy with other imports. Try again shortly.'),
);
const reading = new Semaphore(2);

// A process and not a thread, because a thread that runs out of memory can take the server along.
function readApart(request: ReadRequest): Promise<ReadReply> {
  const reader = fork(IMPORT_READER, {
    execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL',
  });
  return new Promise<ReadReply>((resolve, reject) => {
    reader.once('message', resolve).on('error', reject);
    reader.once('close', (status) =>
      status === 1 ? reject(new Error('The reader failed')) : resolve({ refusal: TOO_COSTLY }),
    );
    reader.send(request);
  }).finally(() => reader.kill());
}

/** Receives a file and reads it, under limits on memory and time. Hold no connection meanwhile. */
export function readUpload<Name extends Format>(
  upload: Upload,
  format: Name,
  options: OptionsOf<Name>,
): Promise<ContentOf<Name>> {
  return holding.runExclusive(async () => {
    const bytes = await buffer(upload.chunks(IMPORT_LIMIT_MB));
    if (bytes.length === 0) refuseFile('This file is empty.');
    const reply = await reading.runExclusive(() => readApart({ format, bytes, options }));
    return 'refusal' in reply ? refuseFile(reply.refusal) : (reply.content as ContentOf<Name>);
  });
}
