import { setTimeout as pause } from 'node:timers/promises';

import { DAY, HOUR, MINUTE } from '@office/core/common';
import { describe, expect, it } from 'vitest';

import { foundCompany } from '../testing/company';
import { mailForTests } from '../testing/mail';
import { serveForTests } from '../testing/server';
import { refuse } from '../testing/smtp';
import { beginAttempt } from './pace';
import { clearOldMail, queueMail } from './queue';
import { mailAttempts, queuedMails } from './tables';

const server = serveForTests({ mailLimits: { connections: 3, perMinute: 9, perDay: 15 } });
const mail = mailForTests(server, { login: { username: 'office', password: 'right' } });

const to = (name) => ({ to: `${name}@acme.test`, subject: 'Hello', text: `For ${name}` });
const crowd = (size) => Array.from({ length: size }, (_, index) => `person${index}`);
const transact = (work) =>
  server.services.database.transaction((db) => work({ db, now: server.now }));
const queue = (...names) => transact((context) => queueMail(context, names.map(to)));
const wrongLogin = () => ({ url: mail.smtp.url.replace('right', 'wrong') });

/** Two servers work through the queue at the same moment. Gives how many mails have arrived. */
async function arrivedAfter(milliseconds, options?) {
  server.advance(milliseconds);
  await Promise.all([mail.mailer(options).sendQueued(), mail.mailer(options).sendQueued()]);
  return mail.smtp.mails.length;
}

/** Keeps each message that has a word unanswered until the returned function is called. */
function holdMessages(word = '') {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  mail.smtp.accept = async ({ text }) => text.includes(word) && released;
  return release;
}

describe('the queue', () => {
  it('leaves a third of each minute and each day to sign-in, across servers', async () => {
    await queue(...crowd(12));

    expect([await arrivedAfter(0), await arrivedAfter(MINUTE - 1)]).toEqual([6, 6]);
    expect([await arrivedAfter(1), await arrivedAfter(HOUR)]).toEqual([10, 10]);
    await mail.mailer().send(to('signing-in'));
    await arrivedAfter(DAY);
    expect(mail.recipients()).toEqual(
      [...crowd(12), 'signing-in'].map((name) => to(name).to).sort(),
    );
  });

  it('leaves a connection to sign-in, and sends one copy, while messages are slow', async () => {
    const release = holdMessages('person');
    await queue(...crowd(3));
    const working = arrivedAfter(0);
    await expect.poll(() => mail.smtp.connections).toBe(2);

    await mail.mailer().send(to('signing-in'));
    expect(await arrivedAfter(MINUTE - 1)).toBe(1);
    // A mail server that scans a message may take this long to accept it.
    await pause(9000);
    release();
    expect([await working, await arrivedAfter(HOUR)]).toEqual([4, 4]);
  });

  it('sends nothing from a transaction that is rolled back', async () => {
    const failing = transact(async (context) => {
      await queueMail(context, [to('gia')]);
      throw new Error('Changed my mind');
    });

    await expect(failing).rejects.toThrow();
    expect(await arrivedAfter(0)).toBe(0);
  });

  it('gives up on a refused recipient and a refused message, and sends the rest', async () => {
    const tried = [];
    mail.smtp.admit = async (address) => {
      tried.push(address);
      if (address === to('gone').to) refuse(550, `5.1.1 ${address} is unknown`);
    };
    mail.smtp.accept = async ({ text }) => text.includes('spam') && refuse(554, '5.7.1 Spam');
    await queue('gone', 'spam', 'gia', 'olu');

    expect([await arrivedAfter(0), await arrivedAfter(DAY)]).toEqual([2, 2]);
    expect(tried).toHaveLength(4);
    expect(mail.logged.map((line) => JSON.parse(line).reason).sort()).toEqual([
      'EENVELOPE 550 5.1.1',
      'EMESSAGE 554 5.7.1',
    ]);
    expect(mail.logged.join()).not.toContain('@');
  });

  it('tries a deferred mail again at growing intervals, under one Message-ID', async () => {
    const ids = [];
    mail.smtp.accept = async ({ head }) =>
      ids.push(/^Message-ID:\s+(.+)/m.exec(head)[1]) < 4 && refuse(452, '4.2.2 Mailbox full');
    await queue('gia');

    const tries = [];
    for (const minutes of [0, 1, 1, 3, 1, 7, 1, 600]) {
      await arrivedAfter(minutes * MINUTE);
      tries.push(ids.length);
    }
    expect(tries).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
    expect(new Set(ids).size).toBe(1);
  });

  it.each([
    ['its password is wrong', wrongLogin],
    [
      'the provider’s quota is spent',
      () => void (mail.smtp.accept = async () => refuse(550, '5.4.5 Daily sending quota exceeded')),
    ],
  ])('pauses, and loses nothing, while %s', async (_case, breakMail) => {
    await queue(...crowd(5));
    await arrivedAfter(0, breakMail());
    expect(mail.logged.length).toBeLessThanOrEqual(2);

    mail.smtp.accept = async () => undefined;
    expect(await arrivedAfter(2 * MINUTE)).toBe(5);
  });

  it('gets back the connections of a server that died', async () => {
    await transact((context) => Promise.all([beginAttempt(context), beginAttempt(context)]));
    await queue('gia');

    expect([await arrivedAfter(0), await arrivedAfter(MINUTE)]).toEqual([0, 1]);
  });

  it('drops what could not be sent in three days', async () => {
    await queue('gia');
    await arrivedAfter(0, wrongLogin());

    expect(await arrivedAfter(3 * DAY)).toBe(0);
    await clearOldMail(server.services);
    for (const table of [queuedMails, mailAttempts]) {
      expect(await transact(({ db }) => db.$count(table))).toBe(0);
    }
  });
});

describe('sign-in mail', () => {
  it('for eight people at once takes three connections, across servers', async () => {
    const release = holdMessages();
    const mailers = [mail.mailer(), mail.mailer()];
    const sending = crowd(8).map((name, index) => mailers[index % 2].send(to(name)));
    await expect.poll(() => mail.smtp.connections).toBe(3);
    release();
    await Promise.all(sending);

    expect([mail.smtp.mails.length, mail.smtp.mostConnections]).toEqual([8, 3]);
  });

  it('is tried again after a passing refusal, and not after a final one', async () => {
    const replies = [451, 550];
    mail.smtp.admit = async () => refuse(replies.shift(), 'No');

    await expect(mail.mailer().send(to('gia'))).rejects.toMatchObject({ kind: 'refused' });
    expect(mail.logged).toHaveLength(2);
  });

  it('that is on its way is finished when the server stops, and no more is begun', async () => {
    const release = holdMessages();
    const mailer = mail.mailer();
    void mailer.send(to('gia'));
    await expect.poll(() => mail.smtp.connections).toBe(1);
    await queue('olu');

    const stopped = mailer.stop();
    await mailer.sendQueued();
    release();
    await stopped;
    expect(mail.recipients()).toEqual([to('gia').to]);
  });
});

it.each([
  ['https://office.acme.test:8443', 'office.acme.test'],
  ['https://192.0.2.1', '[192.0.2.1]'],
])('a server at %s greets as %s', async (publicUrl, greeting) => {
  await mail.mailer({ publicUrl }).send(to('gia'));

  expect(mail.smtp.mails).toMatchObject([{ greeting }]);
});

it('tells administrators when mail is failing or held up, and not of one wrong address', async () => {
  const { admin } = await foundCompany(server);
  mail.smtp.admit = async (address) => address === to('typo').to && refuse(550, 'Unknown');
  async function healthAfter(name, options?) {
    server.advance(1000);
    await Promise.allSettled([mail.mailer(options).send(to(name))]);
    return Object.values(await admin.get('/health/mail'));
  }

  expect(await healthAfter('gia', wrongLogin())).toEqual(['failing', 'EAUTH 535']);
  for (const name of ['gia', 'typo', 'typo']) expect(await healthAfter(name)).toEqual(['ok', null]);
  expect(await healthAfter('typo')).toEqual(['failing', 'EENVELOPE 550']);
  await Promise.all(crowd(8).map((name) => mail.mailer().send(to(name))));
  expect(await healthAfter('gia')).toEqual(['quota_spent', null]);
});
