import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { DAY, HOUR, MINUTE } from '@office/core/common';
import { describe, expect, it } from 'vitest';

import { takeSnapshot, toLines } from '../../db/snapshot';
import { clientFor } from '../../testing/client';
import { freshEmail, signIn } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests({ allowedEmailDomains: ['acme.test'] });
const nobody = clientFor((path, init) => server.send(path, init));

const ask = (email) => nobody.request('POST', '/auth/email-code', { email });
const statusOf = async (email, code) =>
  (await nobody.request('POST', '/auth/email-code/verify', { email, code })).status;
const unlike = (code) => (code === '000000' ? '000001' : '000000');
const atOnce = (times, attempt) => Promise.all(Array.from({ length: times }, attempt));

async function codeFor(email) {
  await nobody.post('/auth/email-code', { email });
  return server.codeFor(email);
}

describe('a code', () => {
  it('has six digits and works once, even when sent twice at the same moment', async () => {
    const email = freshEmail();
    const code = await codeFor(email);

    expect(code).toMatch(/^\d{6}$/);
    expect((await atOnce(2, () => statusOf(email, code))).sort()).toEqual([200, 400]);
  });

  it.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 400],
  ])('after %i ms gets %i', async (age, status) => {
    const email = freshEmail();
    const code = await codeFor(email);
    server.advance(age);

    expect(await statusOf(email, code)).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once gets %i', async (tries, status) => {
    const email = freshEmail();
    const code = await codeFor(email);
    await atOnce(tries, () => statusOf(email, unlike(code)));

    expect(await statusOf(email, code)).toBe(status);
  });

  it('dies when a new one is asked for', async () => {
    const email = freshEmail();
    const first = await codeFor(email);
    let second = first;
    while (second === first) second = await codeFor(email);

    expect([await statusOf(email, first), await statusOf(email, second)]).toEqual([400, 200]);
  });

  it('may be typed in full-width digits', async () => {
    const email = freshEmail();
    const typed = (await codeFor(email)).replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

    expect(await statusOf(email, typed)).toBe(200);
  });

  it('works only for its own address', async () => {
    expect(await statusOf(freshEmail(), await codeFor(freshEmail()))).toBe(400);
  });

  it('is stored hashed, as its link and a token are', async () => {
    const { token } = await signIn(server);
    const stranger = freshEmail();
    const code = await codeFor(stranger);
    const linkSecret = /secret=(\S+)/.exec(server.mails.at(-1).text)[1];
    const stored = await takeSnapshot(server.services.database, (snapshot) =>
      text(Readable.from(toLines(snapshot))),
    );

    expect(stored).toContain('"table":"email_codes"');
    for (const secret of [token, `"${code}"`, `: ${code}`, linkSecret, stranger]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('an address', () => {
  it('is one account, whatever its case and the spaces around it', async () => {
    const first = await signIn(server);
    const typed = ` ${first.email.toUpperCase()} `;
    await ask(typed);
    const proof = { email: typed, code: server.codeFor(first.email) };
    const { token } = await nobody.post('/auth/email-code/verify', proof);

    expect(await clientFor(server.send, token).get('/me')).toEqual(await first.get('/me'));
  });

  it('gets the same reply, with no code in it, whether or not it has an account', async () => {
    const { email } = await signIn(server);
    const reply = { status: 200, body: { delivery: 'mail' } };

    expect([await ask(email), await ask(freshEmail())]).toEqual([reply, reply]);
  });

  it.each(['a@other.test', 'a@notacme.test', 'a@sub.acme.test', 'a@acme.test.other.test', 'a'])(
    'such as %s gets no mail',
    async (email) => {
      const { status, body } = await ask(email);

      expect([status, Object.keys(body.error.fields)]).toEqual([400, ['email']]);
      expect(server.mails.map(({ to }) => to)).not.toContain(email);
    },
  );

  it('gets 10 codes an hour, even when it asks for more at once', async () => {
    const email = freshEmail();
    const replies = await atOnce(12, () => ask(email));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429, 429]);
    expect((await ask(freshEmail())).status).toBe(200);

    server.advance(HOUR);
    expect((await ask(email)).status).toBe(200);
  });

  it('gets 20 wrong tries a day', async () => {
    const email = freshEmail();
    for (let round = 0; round < 4; round += 1) {
      const code = await codeFor(email);
      expect(await atOnce(5, () => statusOf(email, unlike(code)))).toEqual(Array(5).fill(400));
    }
    server.advance(DAY - 1);
    expect(await statusOf(email, await codeFor(email))).toBe(429);

    server.advance(1);
    expect(await statusOf(email, await codeFor(email))).toBe(200);
  });
});
