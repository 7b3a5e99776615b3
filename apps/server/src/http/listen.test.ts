import { once } from 'node:events';
import { Agent, request } from 'node:http';

import { HOUR } from '@office/core/common';
import { Hono } from 'hono';
import { describe, expect, it, onTestFinished } from 'vitest';

import { freePort } from '../../../../e2e/support/ports';
import { countAttempt } from '../features/auth/attempts';
import { NETWORK_CODES, NETWORK_WRONG_TRIES } from '../features/auth/limits';
import { freshEmail } from '../testing/company';
import { serveForTests } from '../testing/server';
import { listen } from './listen';
import { networkReader } from './network';

const server = serveForTests({ trustedProxies: ['loopback'] });
const host = '127.0.0.1';

async function listenTo(app) {
  const port = await freePort();
  const stop = await listen(app, { host, port });
  onTestFinished(stop);
  const post = (path, from, body = {}) =>
    fetch(`http://${host}:${port}${path}`, {
      method: 'POST',
      headers: { 'x-forwarded-for': from },
      body: JSON.stringify(body),
    });
  return { port, stop, post };
}

describe('the server', () => {
  it('names a port that is taken', async () => {
    const { port } = await listenTo(server.http);

    await expect(listen(server.http, { host, port })).rejects.toThrow(
      `PORT ${port}: the port is already in use`,
    );
  });

  it.each(['/api/health', '/api/me'])('keeps %s out of caches and frames', async (path) => {
    const { port } = await listenTo(server.http);
    const { headers } = await fetch(`http://${host}:${port}${path}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(
        /^default-src 'self'.*frame-ancestors 'none'/,
      ),
      'x-content-type-options': 'nosniff',
    });
  });

  it('finishes the requests in flight when it stops, and takes no more', async () => {
    const { port, stop, post } = await listenTo(server.http);
    const path = '/api/auth/email-code';
    const slow = request({ host, port, path, method: 'POST', headers: { expect: '100-continue' } });
    await once(slow, 'continue');

    const stopped = stop();
    await expect(post(path, host)).rejects.toThrow('fetch failed');
    const [response] = await once(slow.end(JSON.stringify({ email: freshEmail() })), 'response');
    expect(response.resume().statusCode).toBe(200);
    await stopped;
  });

  it.each([
    ['of a stated length', {}],
    ['in chunks', { 'transfer-encoding': 'chunked' }],
  ])('answers the next request on a connection, after too large a body %s', async (_, headers) => {
    const { port } = await listenTo(server.http);
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    async function post(padding) {
      const path = '/api/auth/email-code';
      const sent = request({ host, port, path, method: 'POST', agent, headers });
      sent.end(JSON.stringify({ email: freshEmail(), padding }));
      const [response] = await once(sent, 'response');
      return { status: response.resume().statusCode, from: sent.socket.localPort };
    }

    const refused = await post('x'.repeat(1_900_000));
    expect(refused.status).toBe(413);
    expect(await post('')).toEqual({ status: 200, from: refused.from });
  });
});

describe('a request’s network', () => {
  async function networkOf(forwardedFor, trusted = ['loopback']) {
    const read = networkReader(trusted);
    const { post } = await listenTo(new Hono().post('/', (http) => http.text(read(http))));
    return (await post('/', forwardedFor)).text();
  }

  it.each([
    ['192.0.2.1', [], host],
    ['192.0.2.1', ['198.51.100.0/24'], host],
    ['192.0.2.1', ['loopback'], '192.0.2.1'],
    ['203.0.113.9, 192.0.2.1', ['loopback'], '192.0.2.1'],
    ['192.0.2.1:4711', ['loopback'], '192.0.2.1'],
    ['192.0.2.1:4711, 198.51.100.1:80', ['loopback', '198.51.100.0/24'], '192.0.2.1'],
    ['[::ffff:192.0.2.1]:4711', ['loopback'], '192.0.2.1'],
    ['::ffff:192.0.2.1', ['loopback'], '192.0.2.1'],
  ])('forwarded for %s, trusting %j, is %s', async (forwardedFor, trusted, network) => {
    expect(await networkOf(forwardedFor, trusted)).toBe(network);
  });

  it('is the same throughout an IPv6 /64', async () => {
    const network = await networkOf('2001:db8:0:1::1');

    expect(await networkOf('2001:db8:0:1:ffff::2')).toBe(network);
    expect(await networkOf('2001:db8:0:2::1')).not.toBe(network);
  });

  async function wrongProof(post) {
    const email = freshEmail();
    await post('/api/auth/email-code', host, { email });
    return { email, code: server.codeFor(email) === '000000' ? '000001' : '000000' };
  }

  it.each([
    ['/email-code', NETWORK_CODES, () => ({ email: freshEmail() }), 200],
    ['/email-code/verify', NETWORK_WRONG_TRIES, wrongProof, 400],
  ])('has a limit of its own on %s', async (path, limit, bodyFor, usual) => {
    const { post } = await listenTo(server.http);
    const statusFrom = async (from) =>
      (await post(`/api/auth${path}`, from, await bodyFor(post))).status;
    const office = '192.0.2.7';
    await server.services.database.transaction(async (db) => {
      await db.execute('delete from attempts');
      await countAttempt({ db, now: server.now }, limit, office);
      await db.execute(`insert into attempts (key, expires_at)
        select key, expires_at from attempts, generate_series(2, 2999)`);
    });

    expect([await statusFrom(office), await statusFrom(office)]).toEqual([usual, 429]);
    expect(await statusFrom('192.0.2.8')).toBe(usual);
    server.advance(24 * HOUR);
    expect(await statusFrom(office)).toBe(usual);
  });
});
