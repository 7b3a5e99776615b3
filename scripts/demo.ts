import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serve } from '../apps/server/src/cli/serve';
import { readSettings } from '../apps/server/src/cli/settings';
import { openDatabase } from '../apps/server/src/db/open';
import { seedCompany, SIGN_INS } from '../apps/server/src/seed';
import { upgrade } from '../apps/server/src/upgrade';

const folder = await mkdtemp(join(tmpdir(), 'office-demo-'));
try {
  // Only where to listen is taken from outside, so the demo can never touch a real company.
  const { HOST, PORT, PUBLIC_URL } = process.env;
  const settings = readSettings({ HOST, PORT, PUBLIC_URL, DATA_DIR: join(folder, 'data') });

  console.log('Making up a company. It is thrown away when the demo stops.');
  const database = await openDatabase(settings);
  await upgrade(database);
  await seedCompany(database, {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    publicUrl: settings.api.publicUrl,
  });
  await database.close();

  console.log('\nSign in as:');
  for (const { role, email } of SIGN_INS) console.log(`  ${role.padEnd(15)}${email}`);
  console.log();
  await serve(settings);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
await rm(folder, { recursive: true });
process.exit();
