import { setTimeout as pause } from 'node:timers/promises';

import { proofInLink } from '@office/core/auth';
import { MINUTE } from '@office/core/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createAuthenticator } from '../../testing/authenticator';
import { clientFor } from '../../testing/client';
import { freshEmail, signIn } from '../../testing/company';
import { mailForTests } from '../../testing/mail';
import { serveForTests, START } from '../../testing/server';
import { refuse } from '../../testing/smtp';
import { countAttempt } from './attempts';
import { NETWORK_CODES, NETWORK_WRONG_TRIES } from './limits';
import { accounts, attempts } from './tables';

const server = serveForTests({ allowedEmailDomains: ['acme.test', 'xn--bcher-kva.example'] });
const nobody = clientFor((path, init) => server.send(path, init));

const ask = (email) => nobody.request('POST', '/auth/email-code', { email });
const open = async (link) => (await nobody.request('POST', '/auth/email-link/verify', link)).status;
const linksTo = (email) =>
  server.mails
    .filter(({ to }) => to === email)
    .map(({ text }) => proofInLink(/^http:\/\/localhost:3000\/sign-in#.+/m.exec(text)[0]));
const transact = (work) => server.services.database.transaction(work);

async function linkFor(email) {
  await ask(email);
  return linksTo(email).at(-1);
}

async function passkeySignInOf(person) {
  const device = createAuthenticator();
  const credential = device.create(await person.post('/auth/passkeys/challenge'));
  await person.post('/auth/passkeys', { name: 'Laptop', credential });
  return async () =>
    nobody.post('/auth/passkey/verify', device.get(await nobody.post('/auth/passkey/challenge')));
}

beforeEach(async () => void (await transact((db) => db.delete(attempts))));

describe('a link', () => {
  it('works once, even when opened twice at the same moment, and ends its code', async () => {
    const email = freshEmail();
    const link = await linkFor(email);
    const proof = { email, code: server.codeFor(email) };

    expect((await Promise.all([open(link), open(link)])).sort()).toEqual([200, 400]);
    await expect(nobody.post('/auth/email-code/verify', proof)).rejects.toThrow('400');
  });

  it.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 400],
  ])('after %i ms gets %i', async (age, status) => {
    const link = await linkFor(freshEmail());
    server.advance(age);

    expect(await open(link)).toBe(status);
  });

  it('works only for its own address', async () => {
    const [mine, theirs] = [await linkFor(freshEmail()), await linkFor(freshEmail())];

    expect(await open({ ...mine, email: theirs.email })).toBe(400);
  });

  it('dies when its address signs in with a code or a passkey', async () => {
    const person = await signIn(server);
    for (const signInAgain of [() => signIn(server, person.email), await passkeySignInOf(person)]) {
      const link = await linkFor(person.email);
      await signInAgain();

      expect(await open(link)).toBe(400);
    }
  });
});

describe('a colleague still signs in', () => {
  it('after somebody has used up their codes and their wrong tries', async () => {
    const email = freshEmail();
    for (let round = 0; round < 12; round += 1) {
      await ask(email);
      const code = server.codeFor(email) === '000000' ? '000001' : '000000';
      const guess = () => nobody.request('POST', '/auth/email-code/verify', { email, code });
      await Promise.all([guess(), guess()]);
    }
    const proof = { email, code: server.codeFor(email) };
    await expect(nobody.post('/auth/email-code/verify', proof)).rejects.toThrow('Use the link');
    expect(linksTo(email)).toHaveLength(10);
    expect(await open(linksTo(email)[0])).toBe(200);

    expect([(await ask(email)).status, (await ask(email)).status]).toEqual([200, 429]);
    server.advance(10 * MINUTE);
    expect(await open(await linkFor(email))).toBe(200);
  });

  it('after somebody has used up their network’s limits, which tell nobody who has an account', async () => {
    const [person, stranger] = [await signIn(server), freshEmail()];
    const signInByPasskey = await passkeySignInOf(person);
    await transact(async (db) => {
      for (const limit of [NETWORK_CODES, NETWORK_WRONG_TRIES]) {
        const id = await countAttempt({ db, now: server.now }, limit, 'unknown');
        await db.execute(`insert into attempts (key, expires_at)
          select key, expires_at from attempts, generate_series(1, 3000) where id = '${id}'`);
      }
    });

    const reply = await ask(stranger);
    expect([reply.status, linksTo(stranger)]).toEqual([429, []]);
    expect([await ask(person.email), await ask(person.email)]).toEqual([reply, reply]);
    expect(linksTo(person.email)).toHaveLength(2);
    expect(await open(linksTo(person.email)[1])).toBe(200);
    expect(await signInByPasskey()).toHaveProperty('token');
  });
});

describe('through a mail server', () => {
  const mail = mailForTests(server);
  beforeEach(() => {
    vi.spyOn(server.services.log, 'error').mockReturnValue(undefined);
    vi.spyOn(server.services.mailer, 'send').mockImplementation(mail.mailer().send);
    return () => vi.restoreAllMocks();
  });

  async function accountOf(email) {
    await nobody.post('/auth/email-code', { email });
    const code = /: (\d{6})/.exec(mail.smtp.mails.at(-1).text)[1];
    const { token } = await nobody.post('/auth/email-code/verify', { email, code });
    return (await clientFor(server.send, token).get('/me')).account;
  }

  it.each(['pat@bücher.example', 'r&d@acme.test', "o'neil@acme.test"])(
    '%s signs in',
    async (email) => {
      expect(await accountOf(email)).toMatchObject({ email });
      expect(mail.recipients()).toEqual([email]);
    },
  );

  it('a domain is one, however it is spelled', async () => {
    const stored = { email: 'kim@xn--bcher-kva.example', createdAt: START };
    const [{ id }] = await transact((db) => db.insert(accounts).values(stored).returning());

    for (const typed of ['Kim@BÜCHER.example', 'kim@bu\u0308cher.example', stored.email]) {
      expect(await accountOf(typed)).toEqual({ id, email: 'kim@bücher.example' });
    }
  });

  it('mail that fails counts against nobody’s ten an hour', async () => {
    const email = freshEmail();
    mail.smtp.admit = async () => refuse(550, 'No');
    const replies = await Promise.all(Array.from({ length: 10 }, () => ask(email)));
    expect(replies.map(({ body }) => body.error.code)).toEqual(Array(10).fill('mail_failed'));

    mail.smtp.admit = async () => undefined;
    expect([(await ask(email)).status, (await ask(email)).status]).toEqual([200, 200]);
  });

  it('mail that is slow to be greeted or accepted is said to be on its way, and arrives', async () => {
    const emails = [freshEmail(), freshEmail()].sort();
    for (const step of ['greet', 'accept']) {
      vi.spyOn(mail.smtp, step).mockImplementationOnce(() => pause(9000));
    }

    for (const { body } of await Promise.all(emails.map(ask))) {
      expect(body).toEqual({ delivery: 'mail', delayed: true });
    }
    await Promise.all(server.services.mailer.send.mock.results.map(({ value }) => value));
    expect(mail.recipients()).toEqual(emails);
  });
});
