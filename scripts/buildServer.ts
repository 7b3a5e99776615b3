import { build } from 'esbuild';

import { dependencies } from '../package.json';
import { refresh } from './refresh';

async function bundle(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      'office-collab': 'apps/server/src/cli/main.ts',
      importReader: 'apps/server/src/importReader.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

/** Tests and `npm run dev` need this too, since a server run from source starts the built reader. */
export default function buildServer(): Promise<void> {
  return refresh('apps/server', bundle);
}
