// Records what this checkout stores and shows. README.md says when to run it.
import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { version } from '../../../../../package.json';
import { takeSnapshot, toLines } from '../../db/snapshot';
import { startTestApp } from '../app';
import { buildCompany } from './company';
import { repliesTo } from './replies';

const RANGE = 'from=2027-01-01T00:00:00Z&to=2027-12-01T00:00:00Z';
const SEARCHED = [
  '/members',
  '/schedule/search',
  '/boards',
  '/tasks',
  '/activities',
  '/articles',
  '/tags',
  '/topics',
];
const WORDS = ['cafe', 'resume', 'muller', 'zurich', 'equipe', '年会'];
const FILTERED = [
  '/boards?archived=true',
  '/activities?view=mine',
  '/activities?view=unrated',
  '/articles?status=draft',
  '/articles?toConfirm=true',
  '/articles?tag=CAFE',
  '/tags?counted=true',
  '/topics?view=unread',
  '/topics?view=following',
  '/activities/{id}/participants?standing=waiting',
  '/articles/{id}/confirmations/members?confirmed=true',
];

let time = Date.parse('2027-03-01T08:00:00Z');
// While the company is built, each request takes a second, so that lists have one right order.
let step = 1000;
const clock = () => new Date((time += step)).toISOString();
const server = { ...(await startTestApp({ clock })), advance: (span) => (time += span) };
const { people, pictures } = await buildCompany(server);
step = 0;

const lines = await takeSnapshot(server.services.database, (snapshot) =>
  Readable.from(toLines(snapshot)).toArray(),
);
const parts = lines.map((line) => JSON.parse(line));
for (const [table, count] of Object.entries(parts.at(-1).counts)) {
  assert.ok(count > 0, `The company has no row in ${table}`);
}

/** The path for every stored thing, whether or not the reader may see it. */
function withEachId(path) {
  const [, collection] = /^\/(\w+)\/\{id\}/.exec(path) ?? [];
  if (!collection) return [path];
  return parts
    .filter(({ table }) => [collection, `${collection}_items`].includes(table))
    .flatMap(({ rows, columns }) => rows.map((row) => row[columns.indexOf('id')]))
    .map((id) => path.replace('{id}', id));
}

const openapi = await people.ada.get('/openapi.json');
const reads = Object.keys(openapi.paths).filter((path) => openapi.paths[path].get);
const paths = [
  ...reads.filter((path) => !/^\/(health|events|schedule|availability)$|\{\w+Id\}/.test(path)),
  `/schedule?${RANGE}`,
  `/availability?memberIds=${[people.zoe.id, people.li.id, people.ada.id]}&${RANGE}`,
  ...FILTERED,
  ...SEARCHED.flatMap((path) => WORDS.map((word) => `${path}?q=${word}`)),
  ...pictures,
].flatMap(withEachId);

const readers = {};
for (const [name, { email, token }] of Object.entries(people)) {
  readers[name] = { email, token, replies: await repliesTo(server.send, token, paths) };
}
await server.stop();

const folder = join(import.meta.dirname, version);
await mkdir(folder, { recursive: true });
await writeFile(join(folder, 'backup.gz'), gzipSync(lines.join('')));
await writeFile(
  join(folder, 'replies.json.gz'),
  gzipSync(JSON.stringify({ now: clock(), openapi, readers })),
);
