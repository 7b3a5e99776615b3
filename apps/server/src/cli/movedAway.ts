import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { claimFolder, holdsDatabase } from '../db/embedded/folder';
import type { DatabaseLocation } from '../db/open';

const markIn = (dataDir: string): string => join(dataDir, 'moved-to-postgresql');

async function mark(dataDir: string): Promise<void> {
  const release = await claimFolder(dataDir);
  await writeFile(markIn(dataDir), '').finally(release);
}

/** Records in DATA_DIR whether the server has left its embedded database for PostgreSQL. */
export async function recordMove({ dataDir, databaseUrl }: DatabaseLocation): Promise<void> {
  if (!databaseUrl) await rm(markIn(dataDir), { force: true });
  // A folder that is in use, or that is another user's, is not this server's old one.
  else if (holdsDatabase(dataDir)) await mark(dataDir).catch(() => undefined);
}

/** Otherwise a backup job that nobody told of the move would go on saving the old data. */
export function assertNotMoved(dataDir: string): void {
  if (!existsSync(markIn(dataDir))) return;
  throw new Error(
    `The server has moved from ${dataDir} to PostgreSQL. Set DATABASE_URL, ` +
      `or delete ${markIn(dataDir)} to back up the old data.`,
  );
}
