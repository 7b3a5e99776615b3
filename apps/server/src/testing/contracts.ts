import assert from 'node:assert/strict';
import { unzipSync } from 'node:zlib';

import { Failure } from '@office/core/common';
import { Hono } from 'hono';
import { routePath } from 'hono/route';
import { z } from 'zod';

const nameOf = ({ method, path }) => `${method.toUpperCase()} /api${path}`;

/** Parsing drops unknown fields, fills defaults and tidies values, so it must change nothing. */
async function assertFits(schema, http) {
  const { status, headers } = http.res;
  assert.match(headers.get('content-type') ?? '', /^application\/json/);
  // Cloning a reply costs more than most requests do.
  const bytes = Buffer.from(await http.res.arrayBuffer());
  http.res = undefined;
  http.res = new Response(bytes, { status, headers });
  const sent = JSON.parse(headers.has('content-encoding') ? unzipSync(bytes) : bytes);
  const { data, error } = schema.safeParse(sent);
  if (error) assert.fail(z.prettifyError(error));
  assert.deepEqual(sent, data);
}

async function assertKept(endpoint, http) {
  if (http.res.status >= 400) return assertFits(Failure, http);
  if (!endpoint || endpoint.replyType) return;
  assert.equal(http.res.status, endpoint.reply ? 200 : 204);
  if (endpoint.reply) await assertFits(endpoint.reply, http);
}

/**
 * An app whose every reply is checked against its contract. One that breaks it becomes a 500 that
 * says how, and is listed in `breaches`. `operations` says of each whether it has succeeded yet.
 */
export function heldToContracts(app) {
  const endpoints = new Map(app.endpoints.map((endpoint) => [nameOf(endpoint), endpoint]));
  const operations = Object.fromEntries([...endpoints.keys()].map((name) => [name, false]));
  const breaches = [];

  async function check(http, next) {
    await next();
    const name = `${http.req.method} ${routePath(http)}`;
    try {
      await assertKept(endpoints.get(name), http);
      if (http.res.ok && endpoints.has(name)) operations[name] = true;
    } catch (error) {
      const message = `${name} broke its contract: ${error.message}`;
      breaches.push(message);
      http.res = Response.json({ error: { code: 'internal', message } }, { status: 500 });
    }
  }

  return {
    ...app,
    http: new Hono().use('/api/*', check).route('/', app.http),
    operations,
    breaches,
  };
}
