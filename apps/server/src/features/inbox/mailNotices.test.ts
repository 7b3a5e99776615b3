import { MINUTE } from '@office/core/common';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { consoleMailer } from '../../mail/console';
import { smtpMailer } from '../../mail/smtp';
import { subjects } from '../../subjects';
import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { startSmtp } from '../../testing/smtp';
import { mailUnreadNotices } from './mailNotices';

const server = serveForTests();

let smtp, ada, gia, olu;
beforeEach(async () => {
  smtp = await startSmtp();
  const company = await foundCompany(server);
  ada = company.admin;
  gia = await company.hire('Gia Guest');
  olu = await company.hire('Olu Owner');
  await ada.put('/inbox/read');
});
afterEach(() => smtp.stop());

function mention(people, title = 'Lunch') {
  return ada.post('/topics', { title, text: people.map(({ id }) => `<@${id}>`).join(' ') });
}

function runAfter(minutes, services = {}, stopping?) {
  server.advance(minutes * MINUTE);
  const mailer = smtpMailer({ url: smtp.url, from: 'office@acme.test' });
  return mailUnreadNotices(subjects)({ ...server.services, mailer, ...services }, stopping);
}

const recipients = () => smtp.mails.map(({ to }) => to).sort();

it('sends what is unread after five minutes as one plain mail with links, once', async () => {
  const lunch = await mention([gia], '<b>午餐</b> $& 🍜');
  const parking = await mention([gia, olu], 'Parking');
  await olu.put('/inbox/read');

  await runAfter(4);
  expect(smtp.mails).toEqual([]);
  await runAfter(1);
  await runAfter(60);

  expect(recipients()).toEqual([gia.email]);
  const [{ head, text }] = smtp.mails;
  expect(head).toContain('Subject: 2 unread notices');
  expect(head).toContain('Content-Type: text/plain');
  for (const { id, title } of [lunch, parking]) {
    expect(text).toContain(
      `Ada Admin mentioned you: ${title}\nhttp://localhost:3000/topics/${id}?entry=1`,
    );
  }
});

it('keeps a title with line breaks on one line', async () => {
  await mention([gia], 'Lunch\r\nBcc: all@acme.test');
  await runAfter(5);

  expect(recipients()).toEqual([gia.email]);
  expect(smtp.mails[0].head).toContain(
    'Subject: Ada Admin mentioned you: Lunch Bcc: all@acme.test',
  );
});

it('sends each mail once when several servers run at the same moment', async () => {
  await mention([gia, olu]);
  await Promise.all([runAfter(5), runAfter(0), runAfter(0), runAfter(0)]);

  expect(recipients()).toEqual([gia.email, olu.email].sort());
});

it('leaves five minutes between two mails to one person', async () => {
  for (const title of ['A', 'B', 'C']) {
    await mention([gia], title);
    await runAfter(1);
  }
  for (let minute = 4; minute <= 10; minute += 1) await runAfter(1);

  expect(smtp.mails.map(({ text }) => text.match(/(?<=you: )\w/g))).toEqual([['A'], ['C', 'B']]);
});

it('loses nothing while the SMTP server is down', async () => {
  await mention([gia, olu]);
  await smtp.stop();
  await runAfter(5);

  smtp = await startSmtp();
  await runAfter(10);
  await runAfter(10);
  expect(recipients()).toEqual([gia.email, olu.email].sort());
});

it('goes on past a refused address, and tries it again later', async () => {
  await mention([gia]);
  server.advance(MINUTE);
  await mention([olu]);
  const refused = new Set([gia.email]);
  smtp.admit = async (address) => {
    if (refused.delete(address)) throw new Error('Mailbox full');
  };

  await runAfter(5);
  expect(recipients()).toEqual([olu.email]);
  await runAfter(10);
  expect(recipients()).toEqual([gia.email, olu.email].sort());
});

it('stops between two mails when the server does, and sends the rest at the next run', async () => {
  await mention([gia, olu]);
  const stop = new AbortController();
  smtp.admit = async () => stop.abort();

  await runAfter(5, {}, stop.signal);
  expect(smtp.mails).toHaveLength(1);
  await runAfter(0);
  expect(recipients()).toEqual([gia.email, olu.email].sort());
});

it('holds no database connection while a mail is on its way', async () => {
  await mention([gia, olu]);
  let held = 0;
  const counted = (method) => (work) => {
    held += 1;
    return server.services.database[method](work).finally(() => (held -= 1));
  };
  const heldAtEachMail = [];
  smtp.admit = async () => void heldAtEachMail.push(held);

  await runAfter(5, {
    database: { connection: counted('connection'), transaction: counted('transaction') },
  });
  expect(heldAtEachMail).toEqual([0, 0]);
});

it('sends nothing of a subject that is gone, to a removed member, or with the switch off', async () => {
  await mention([gia, olu]);
  const { id } = await olu.post('/topics', { title: 'Oops', text: `<@${ada.id}>` });
  await ada.delete(`/topics/${id}`);
  await gia.patch('/settings', { noticeEmails: false });
  await ada.delete(`/members/${olu.id}`);
  await runAfter(5);

  expect(smtp.mails).toEqual([]);
});

it('keeps no backlog from the time before SMTP was set', async () => {
  await mention([gia]);
  await runAfter(5, { mailer: consoleMailer });
  await runAfter(60);

  expect(smtp.mails).toEqual([]);
  expect(await gia.get('/inbox/unread')).toMatchObject({ count: 1 });
});
