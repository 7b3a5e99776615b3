import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import buildServer from './buildServer';
import { buildWeb } from './buildWeb';
import { writeFonts } from './fonts';
import { filesIn, refresh } from './refresh';
import { writeServiceWorker } from './serviceWorker';

const COMPRESSIBLE = /\.(html|js|css|json|ttf|svg)$/;

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function exportWeb(output: string): Promise<void> {
  await writeFonts();
  await buildWeb(output);
  await writeServiceWorker(output);
  const files = filesIn(output).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(compress));
}

await buildServer();
await refresh('apps/mobile', exportWeb);
