import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export function ignoreIfGone(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ENOENT') throw error;
}

export async function sync(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

async function syncTree(path: string): Promise<void> {
  const names = (await stat(path)).isDirectory() ? await readdir(path, { recursive: true }) : [];
  await Promise.all([path, ...names.map((name) => join(path, name))].map(sync));
}

/** Makes a file or a folder that is whole or absent, even after a power cut. */
export async function makeAtomically(
  path: string,
  make: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${path}.${process.pid}.partial`;
  const discard = (): Promise<void> => rm(draft, { recursive: true, force: true });
  await discard();
  try {
    await make(draft);
    await syncTree(draft);
    await rename(draft, path);
    await sync(dirname(path));
  } finally {
    await discard();
  }
}
