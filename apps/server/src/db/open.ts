import type { Database } from './database';
import type { ConnectorOptions } from './postgresConnector';

export interface DatabaseLocation {
  dataDir: string;
  databaseUrl?: string;
}

/** Loads only the driver in use: the other would cost start time and memory. */
export async function openDatabase(
  { dataDir, databaseUrl }: DatabaseLocation,
  options?: ConnectorOptions,
): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl, options)
    : (await import('./embedded/open')).openEmbedded(dataDir);
}
