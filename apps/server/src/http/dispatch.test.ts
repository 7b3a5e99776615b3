import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { freePort } from '../../../../e2e/support/ports';
import { createApp } from '../app';
import { DatabaseUnavailable } from '../db/database';
import { clientFor } from '../testing/client';
import { foundCompany, signIn } from '../testing/company';
import { rowsOf } from '../testing/migrations';
import { serveForTests } from '../testing/server';
import { listen } from './listen';

const server = serveForTests();

/** A second server on the same database. */
async function serveWith(services) {
  const app = await createApp({ ...server.services, ...services });
  onTestFinished(app.stop);
  const { http } = app;
  return { http, codeFor: server.codeFor, send: (path, init) => http.request(path, init) };
}

async function refusalOf(init) {
  const response = await server.send('/api/auth/email-code', { method: 'POST', ...init });
  return { status: response.status, ...(await response.json()).error };
}

it('compresses a long reply for a client that accepts that', async () => {
  const { admin } = await foundCompany(server);
  const body = 'Größe und 尺寸. '.repeat(1000).trim();
  const { id } = await admin.post('/articles', {
    type: 'article',
    title: 'Sizes',
    body,
    status: 'draft',
  });
  const read = (encoding) =>
    server.send(`/api/articles/${id}`, {
      headers: { authorization: `Bearer ${admin.token}`, 'accept-encoding': encoding },
    });

  const compressed = await read('br, gzip');
  expect(compressed.headers.get('content-encoding')).toBe('gzip');
  expect(JSON.parse(gunzipSync(await compressed.arrayBuffer()))).toMatchObject({ body });
  expect(await (await read('identity')).json()).toMatchObject({ body });
});

describe('a request', () => {
  it.each(['{"email":', '[]', 'null', '"text"'])('with the body %s gets 400', async (body) => {
    expect(await refusalOf({ body })).toMatchObject({
      status: 400,
      fields: { body: expect.any(String) },
    });
  });

  it.each([
    ['declared', (body) => ({ body, headers: { 'content-length': String(body.length) } })],
    ['streamed', (body) => ({ body: new Blob([body]).stream(), duplex: 'half' })],
  ])('may hold 1 MB, %s', async (_case, sending) => {
    expect((await refusalOf(sending(' '.repeat(2 ** 20)))).status).toBe(400);
    expect(await refusalOf(sending(' '.repeat(2 ** 20 + 1)))).toMatchObject({
      status: 413,
      code: 'too_large',
    });
  });

  it.each(['/nowhere', '/members/not-an-id', `/members/${randomUUID()}`])(
    'for what does not exist gets 404 (%#)',
    async (path) => {
      const { admin } = await foundCompany(server);

      expect(await admin.refusal('GET', path)).toMatchObject({ status: 404, code: 'not_found' });
    },
  );

  it('counts against its own account’s limit only', async () => {
    const limited = await serveWith({
      config: { ...server.services.config, rateLimitPerMinute: 2 },
    });
    const [busy, colleague] = [await signIn(limited), await signIn(limited)];
    await Promise.all([busy.get('/me'), busy.get('/me')]);

    expect(await busy.refusal('GET', '/me')).toMatchObject({ status: 429, code: 'too_many' });
    expect((await colleague.request('GET', '/me')).status).toBe(200);
  });

  it.each([
    ['unavailable', new DatabaseUnavailable('down')],
    ['disk_full', Object.assign(new Error('could not extend file'), { code: '53100' })],
  ])('gets 503 %s when the database says so', async (code, error) => {
    const database = { ...server.services.database, connection: () => Promise.reject(error) };
    const { send } = await serveWith({ database, log: pino({ level: 'silent' }) });

    expect(await clientFor(send).refusal('GET', '/health')).toMatchObject({ status: 503, code });
  });

  it('gets 503 busy, and is not run, when it has waited too long for the database', async () => {
    const { admin } = await foundCompany(server);
    const connection = vi.fn(() => new Promise(() => undefined));
    const database = { ...server.services.database, connections: 1, connection };
    const { send } = await serveWith({ database, log: pino({ level: 'silent' }) });
    const headers = { authorization: `Bearer ${admin.token}` };
    void send('/api/me', { headers });
    await vi.waitFor(() => expect(connection).toHaveBeenCalled());

    let now = performance.now();
    const racing = vi.spyOn(performance, 'now').mockImplementation(() => (now += 6000));
    const body = JSON.stringify({ name: 'Sales' });
    const reply = await send('/api/departments', { method: 'POST', headers, body });
    racing.mockRestore();

    expect([reply.status, reply.headers.get('retry-after')]).toEqual([503, '1']);
    expect(await reply.json()).toMatchObject({ error: { code: 'busy' } });
    expect((await admin.get('/departments')).items).toEqual([]);
  });
});

describe('the log', () => {
  async function serveLogged() {
    const lines = [];
    const log = pino({ level: 'debug' }, { write: (line) => lines.push(line) });
    return { lines, ...(await serveWith({ log })) };
  }

  it('has a line for each request, under the id that its reply carries', async () => {
    const { lines, http } = await serveLogged();
    const port = await freePort();
    onTestFinished(await listen(http, { host: '127.0.0.1', port }));
    const response = await fetch(`http://127.0.0.1:${port}/api/members/${randomUUID()}`);

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      {
        requestId: response.headers.get('x-request-id'),
        method: 'GET',
        route: '/api/members/:id',
        status: 401,
      },
    ]);
  });

  it('holds no token, address, query string or text, even of a failed statement', async () => {
    const logged = await serveLogged();
    const { admin } = await foundCompany(logged);
    const alter = (how) => rowsOf(server.services.database, `alter table departments ${how}`);
    await alter(`add constraint fault check (name !~ 'Secret')`);
    onTestFinished(() => alter('drop constraint fault'));
    await admin.get('/members?q=Secret');
    await admin.request('GET', '/Secret');
    const refusal = await admin.refusal('POST', '/departments', { name: 'Secret\n    at Secret' });

    expect(refusal).toMatchObject({ status: 500, code: 'internal' });
    expect(JSON.parse(logged.lines.at(-1)).error).toMatchObject({
      code: '23514',
      constraint: 'fault',
    });
    for (const secret of ['Secret', admin.token, admin.email]) {
      expect(logged.lines.join('') + refusal.message).not.toContain(secret);
    }
  });
});
