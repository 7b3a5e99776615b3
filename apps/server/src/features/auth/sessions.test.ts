import { createHash } from 'node:crypto';

import { DAY, shiftInstant } from '@office/core/common';
import { describe, expect, it } from 'vitest';

import { startJobs } from '../../jobs';
import { clientFor } from '../../testing/client';
import { foundCompany, freshEmail, signIn } from '../../testing/company';
import { serveForTests, START } from '../../testing/server';
import { attempts, emailCodes, passkeyChallenges, sessions, signInLinks } from './tables';

const server = serveForTests();
const statusesOf = (...people) =>
  Promise.all(people.map(async (person) => (await person.request('GET', '/me')).status));

describe('a session', () => {
  it('says when it ends', async () => {
    const nobody = clientFor(server.send);
    const email = freshEmail();
    await nobody.post('/auth/email-code', { email });
    const proof = { email, code: server.codeFor(email) };

    expect((await nobody.post('/auth/email-code/verify', proof)).expiresAt).toBe(
      shiftInstant(START, 30 * DAY),
    );
  });

  it('lasts 30 days from its last use', async () => {
    const [used, idle] = [await signIn(server), await signIn(server)];
    server.advance(29 * DAY);
    await used.get('/me');

    server.advance(DAY);
    expect(await statusesOf(used, idle)).toEqual([200, 401]);
    server.advance(30 * DAY);
    expect(await statusesOf(used)).toEqual([401]);
  });

  it('is needed', async () => {
    const strangers = [clientFor(server.send), clientFor(server.send, 'made-up')];

    expect(await statusesOf(...strangers)).toEqual([401, 401]);
  });

  it.each([
    ['/auth/session', [401, 200, 200]],
    ['/auth/sessions', [401, 401, 200]],
  ])('ends with DELETE %s', async (path, statuses) => {
    const here = await signIn(server);
    const [elsewhere, colleague] = [await signIn(server, here.email), await signIn(server)];
    await here.delete(path);

    expect(await statusesOf(here, elsewhere, colleague)).toEqual(statuses);
  });

  it('ends given its token’s hash, which is good for nothing else', async () => {
    const here = await signIn(server);
    const elsewhere = await signIn(server, here.email);
    const tokenHash = createHash('sha256').update(here.token).digest('hex');
    expect(await statusesOf(clientFor(server.send, tokenHash))).toEqual([401]);

    await clientFor(server.send).post('/auth/session/revoke', { tokenHash });
    expect(await statusesOf(here, elsewhere)).toEqual([401, 200]);
  });

  it('says so when it ended because its member was removed', async () => {
    const { admin, hire } = await foundCompany(server);
    const [removed, leaver] = [await hire('Rae Removed'), await hire('Lee Leaver')];
    await admin.delete(`/members/${removed.id}`);
    await leaver.delete('/me');

    expect(await removed.refusal('GET', '/me')).toMatchObject({ status: 401, code: 'removed' });
    expect(await leaver.refusal('GET', '/me')).toMatchObject({ code: 'unauthenticated' });
  });
});

it('clears codes, links, attempts, challenges and sessions, once they have expired', async () => {
  async function rowsAfterJobs() {
    await startJobs(server.services)();
    const tables = [emailCodes, signInLinks, attempts, passkeyChallenges, sessions];
    return server.services.database.connection((db) =>
      Promise.all(tables.map((table) => db.$count(table))),
    );
  }
  const person = await signIn(server);
  await person.post('/auth/email-code', { email: person.email });
  await person.post('/auth/passkey/challenge');

  expect(await rowsAfterJobs()).not.toContain(0);
  server.advance(100 * DAY);
  expect(await rowsAfterJobs()).toEqual([0, 0, 0, 0, 0]);
});
