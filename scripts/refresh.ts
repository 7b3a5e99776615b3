import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SHARED_SOURCES = ['package.json', 'package-lock.json', 'scripts', 'packages/core'];
const NOT_SOURCE =
  /\/(node_modules|dist|testing|ios|android|\.expo|public\/fonts)$|\.(test\.tsx?|tsbuildinfo)$/;

export function filesIn(path: string, skipped?: RegExp): string[] {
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
export async function refresh(app: string, make: (output: string) => Promise<void>): Promise<void> {
  const output = join(app, 'dist');
  const stamp = join(output, '.sources');
  const digest = digestOf([app, ...SHARED_SOURCES]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building ${app}…`);
  await rm(output, { recursive: true, force: true });
  await make(output);
  await writeFile(stamp, digest);
}
