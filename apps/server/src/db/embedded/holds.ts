import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock, waitForLock } from 'fs-native-extensions';

// A backup is another process. It tells the server what to put off by locking a file, since the
// system frees a lock however that process ends.

const CHORES = ['checkpoints', 'removals'] as const;
type Chore = (typeof CHORES)[number];

function openLock(dataDir: string, chore: Chore): number {
  return openSync(join(dataDir, `${chore}.lock`), 'a+', 0o600);
}

/** The server makes the files, so that they stay its own when root takes the backups. */
export function prepareHolds(dataDir: string): void {
  for (const chore of CHORES) closeSync(openLock(dataDir, chore));
}

export async function holdingOff<T>(
  dataDir: string,
  chore: Chore,
  work: () => Promise<T>,
): Promise<T> {
  const lock = openLock(dataDir, chore);
  await waitForLock(lock, { shared: true });
  return work().finally(() => closeSync(lock));
}

export function isHeldOff(dataDir: string, chore: Chore): boolean {
  const lock = openLock(dataDir, chore);
  const isFree = tryLock(lock);
  closeSync(lock);
  return !isFree;
}
