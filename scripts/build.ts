import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { build } from 'esbuild';

import { dependencies } from '../package.json';
import { writeFonts } from './fonts';
import { writeServiceWorker } from './serviceWorker';

const SHARED_SOURCES = ['package.json', 'package-lock.json', 'scripts', 'packages/core'];
const NOT_SOURCE =
  /\/(node_modules|dist|testing|ios|android|\.expo|public\/fonts)$|\.(test\.tsx?|tsbuildinfo)$/;
const COMPRESSIBLE = /\.(html|js|css|json|ttf|svg)$/;

function filesIn(path: string, skipped?: RegExp): string[] {
  if (skipped?.test(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesIn(join(path, name), skipped));
}

function digestOf(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(source, NOT_SOURCE))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Makes an app's `dist`, unless it was made from the sources as they are now. */
async function refresh(app: string, make: (output: string) => Promise<void>): Promise<void> {
  const output = join(app, 'dist');
  const stamp = join(output, '.sources');
  const digest = digestOf([app, ...SHARED_SOURCES]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building ${app}…`);
  await rm(output, { recursive: true, force: true });
  await make(output);
  await writeFile(stamp, digest);
}

async function bundleServer(outdir: string): Promise<void> {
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

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function exportWeb(output: string): Promise<void> {
  await writeFonts();
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: 'apps/mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The web app talks to the server that serves it, whatever is set for phone builds.
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: undefined,
    },
  });
  await writeServiceWorker(output);
  const files = filesIn(output).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(compress));
}

await refresh('apps/server', bundleServer);
await refresh('apps/mobile', exportWeb);
