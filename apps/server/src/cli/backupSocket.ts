import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream/promises';

import { fromLines, takeSnapshot, toLines, type Snapshot } from '../db/snapshot';
import { loggable } from '../http/failures';
import type { Services } from '../services';

// Only one process may open the embedded database, so a running server supplies its backups.
// A socket's path may be only about 100 bytes long, so both ends work from inside the folder.
const SOCKET = 'backup.sock';
// Requests wait while a snapshot is read, so a reader that stalls is cut off.
const STALL_MS = 10_000;

/** Returns the function that withdraws the offer. */
export async function offerSnapshots(
  { database, log }: Services,
  dataDir: string,
): Promise<() => Promise<unknown>> {
  process.chdir(dataDir);
  await rm(SOCKET, { force: true });
  const server = createServer((socket) => {
    // A reader may leave while it waits its turn. The pipeline then reports it.
    socket.on('error', () => undefined);
    takeSnapshot(database, (snapshot) => {
      socket.setTimeout(STALL_MS, () => socket.destroy());
      return pipeline(toLines(snapshot), socket);
    }).catch((error: Error) => {
      socket.destroy();
      log.error({ error: loggable(error) }, 'backup failed');
    });
  });
  await once(server.listen(SOCKET), 'listening');
  return () => once(server.close(), 'close');
}

export async function askForSnapshot(dataDir: string): Promise<Snapshot> {
  process.chdir(dataDir);
  const socket = connect(SOCKET);
  await once(socket, 'connect').catch(() => {
    throw new Error(`The process that holds ${dataDir} is not serving. Try again shortly.`);
  });
  return fromLines(socket);
}
