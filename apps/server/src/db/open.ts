import type { Database } from './database';

export interface DatabaseLocation {
  dataDir: string;
  databaseUrl?: string;
}

/** Loads only the driver in use: the other would cost start time and memory. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./embedded/open')).openEmbedded(dataDir);
}
