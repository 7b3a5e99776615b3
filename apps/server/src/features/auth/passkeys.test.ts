import { MINUTE } from '@office/core/common';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAuthenticator } from '../../testing/authenticator';
import { clientFor } from '../../testing/client';
import { signIn } from '../../testing/company';
import { serveForTests, START } from '../../testing/server';
import { countAttempt } from './attempts';
import { WRONG_TRIES } from './limits';
import { attempts } from './tables';

const ANDROID = 'android:apk-key-hash:abc';
const server = serveForTests({ passkeyAppOrigins: [ANDROID] });
const nobody = clientFor((path, init) => server.send(path, init));

const challenge = () => nobody.post('/auth/passkey/challenge');
const verify = (assertion) => nobody.request('POST', '/auth/passkey/verify', assertion);

async function add(owner, authenticator, challenged = owner) {
  const credential = authenticator.create(await challenged.post('/auth/passkeys/challenge'));
  return owner.request('POST', '/auth/passkeys', { name: 'Laptop', credential });
}

let person, device, passkey;
beforeEach(async () => {
  person = await signIn(server);
  device = createAuthenticator();
  passkey = (await add(person, device)).body;
});

describe('signing in with a passkey', () => {
  it('needs no address, so reveals no account', async () => {
    const options = await challenge();
    const { body } = await verify(device.get(options));

    expect(options.allowCredentials ?? []).toEqual([]);
    expect((await clientFor(server.send, body.token).get('/me')).account.email).toBe(person.email);
    expect((await person.get('/auth/passkeys')).items).toEqual([{ ...passkey, lastUsedAt: START }]);
  });

  it('works from the company’s phone app', async () => {
    expect((await verify(device.get(await challenge(), { origin: ANDROID }))).status).toBe(200);
  });

  it('still works when wrong codes have locked the address', async () => {
    await server.services.database.transaction(async (db) => {
      for (let tries = 0; tries < WRONG_TRIES.most; tries += 1) {
        await countAttempt({ db, now: server.now }, WRONG_TRIES, person.email);
      }
    });

    await expect(signIn(server, person.email)).rejects.toThrow('429');
    expect((await verify(device.get(await challenge()))).status).toBe(200);
  });

  it('counts against no limit that somebody else could use up', async () => {
    const counted = () => server.services.database.connection((db) => db.$count(attempts));
    const before = await counted();
    await verify(createAuthenticator().get(await challenge()));

    expect(await counted()).toBe(before);
  });

  it('can’t be replayed', async () => {
    const assertion = device.get(await challenge());
    const replies = await Promise.all([verify(assertion), verify(assertion)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    ['another site', (options) => device.get(options, { origin: 'https://other.test' })],
    ['an unverified user', (options) => device.get(options, { isVerified: false })],
    ['a made-up challenge', (options) => device.get({ ...options, challenge: 'bWluZQ' })],
    ['an unknown passkey', (options) => createAuthenticator().get(options)],
    [
      'another key’s signature',
      (options) => ({
        ...device.get(options),
        response: createAuthenticator().get(options).response,
      }),
    ],
  ])('refuses %s', async (_case, answer) => {
    expect((await verify(answer(await challenge()))).status).toBe(400);
  });

  it('refuses a challenge that is five minutes old', async () => {
    const options = await challenge();
    server.advance(5 * MINUTE);

    expect((await verify(device.get(options))).status).toBe(400);
  });
});

describe('managing passkeys', () => {
  it('refuses a challenge that was issued to another account', async () => {
    expect((await add(await signIn(server), createAuthenticator(), person)).status).toBe(400);
  });

  it('gives a passkey to one account only', async () => {
    expect((await add(await signIn(server), device)).status).toBe(409);
  });

  it('lets only its owner see or remove one, after which it signs nobody in', async () => {
    const other = await signIn(server);
    expect((await other.get('/auth/passkeys')).items).toEqual([]);
    expect((await other.request('DELETE', `/auth/passkeys/${passkey.id}`)).status).toBe(404);

    await person.delete(`/auth/passkeys/${passkey.id}`);
    expect(await verify(device.get(await challenge()))).toMatchObject({
      status: 400,
      body: { error: { fields: { id: expect.stringContaining('was removed') } } },
    });
  });
});
