import { closeSync, existsSync, openSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { sync } from '../../files';

export class FolderInUse extends Error {}

export function clusterIn(dataDir: string): string {
  return join(dataDir, 'database');
}

/** Where a cluster that was converted for a new engine waits to take the original's place. */
export function convertedIn(dataDir: string): string {
  return `${clusterIn(dataDir)}.converted`;
}

export function holdsDatabase(dataDir: string): boolean {
  return existsSync(clusterIn(dataDir)) || existsSync(convertedIn(dataDir));
}

/**
 * Two processes on one folder would silently lose writes. The system frees this lock however the
 * process ends. Returns the function that frees it sooner.
 */
export async function claimFolder(dataDir: string): Promise<() => void> {
  if (await mkdir(dataDir, { recursive: true, mode: 0o700 })) await sync(dirname(dataDir));
  const lock = openSync(join(dataDir, 'lock'), 'a', 0o600);
  if (tryLock(lock)) return () => closeSync(lock);
  closeSync(lock);
  throw new FolderInUse(`DATA_DIR ${dataDir} is in use by another office-collab process.`);
}
