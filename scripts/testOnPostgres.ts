import { spawnSync } from 'node:child_process';

import { startCluster } from '../e2e/support/postgres';

const cluster = await startCluster({ isDurable: false });
// Ctrl-C ends the tests, and this process stays to remove the cluster.
process.on('SIGINT', () => undefined);
const { status } = spawnSync('vitest', ['run', '--project=api', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
await cluster.dispose();
process.exitCode = status ?? 1;
