import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { dependencies } from '../package.json';

await rm('apps/server/dist', { recursive: true, force: true });
await build({
  entryPoints: { 'office-collab': 'apps/server/src/cli/main.ts' },
  outdir: 'apps/server/dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});

execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
