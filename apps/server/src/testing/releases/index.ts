import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Replies } from './replies';

export { withIntendedChanges } from './intendedChanges';
export { IDS, repliesTo, withoutNewFields, type Replies } from './replies';

export const RELEASES = [{ version: '0.1.0', commit: '0e863335080f2a3e42d0199ac25944c0d9cec40d' }];

interface Recording {
  /** The path of the backup. */
  backup: string;
  now: string;
  openapi: object;
  readers: Record<string, { email: string; token: string; replies: Replies }>;
}

export function recordingOf(version: string): Recording {
  const folder = join(import.meta.dirname, version);
  const recorded = gunzipSync(readFileSync(join(folder, 'replies.json.gz'))).toString();
  return { ...JSON.parse(recorded), backup: join(folder, 'backup.gz') };
}
