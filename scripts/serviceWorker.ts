import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

import { Language } from '@office/core/languages';
import { build } from 'esbuild';

const APP_FILE = /\.(html|js|css|ttf|woff2|png|svg|ico)$|^manifest\.json$/;
const TRANSLATION = new RegExp(`^(${Language.options.join('|')})-`);
const NAMED_BY_CONTENT = /[\da-f]{16}/;

/** Adds the service worker to a finished web build. It changes whenever one of the files does. */
export async function writeServiceWorker(webRoot: string): Promise<void> {
  const paths = (await readdir(webRoot, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && APP_FILE.test(entry.name))
    .filter(({ name }) => !TRANSLATION.test(name))
    .map(({ parentPath, name }) => join(parentPath, name))
    .sort();
  const files = await Promise.all(
    paths.map(async (path) => {
      const url = `/${relative(webRoot, path).replaceAll(sep, '/')}`;
      // Without a revision, the worker takes the file from the browser's cache.
      const revision = NAMED_BY_CONTENT.test(url) ? null : hash('sha256', await readFile(path));
      return { url, revision };
    }),
  );

  await build({
    entryPoints: [join(import.meta.dirname, '../apps/mobile/serviceWorker.js')],
    outfile: join(webRoot, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}
