import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** An empty folder that lasts as long as the test file. */
export function folderForTests() {
  const folder = mkdtempSync(join(tmpdir(), 'office-test-'));
  afterAll(() => rm(folder, { recursive: true }));
  return folder;
}
