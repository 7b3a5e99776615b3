import { MINUTE } from '@office/core/common';
import { beforeEach, expect, it } from 'vitest';

import { consoleMailer } from '../../mail/console';
import { subjects } from '../../subjects';
import { foundCompany } from '../../testing/company';
import { mailForTests } from '../../testing/mail';
import { serveForTests } from '../../testing/server';
import { startSmtp } from '../../testing/smtp';
import { mailUnreadNotices } from './mailNotices';

const server = serveForTests();
const mail = mailForTests(server);
const { recipients } = mail;

let ada, gia, olu;
beforeEach(async () => {
  const company = await foundCompany(server);
  ada = company.admin;
  gia = await company.hire('Gia Guest');
  olu = await company.hire('Olu Owner');
  await ada.put('/inbox/read');
});

function mention(people, title = 'Lunch') {
  return ada.post('/topics', { title, text: people.map(({ id }) => `<@${id}>`).join(' ') });
}

function queueAfter(minutes, services = {}) {
  server.advance(minutes * MINUTE);
  return mailUnreadNotices(subjects)({ ...server.services, ...services });
}

async function runAfter(minutes, services?) {
  await queueAfter(minutes, services);
  await mail.mailer().sendQueued();
}

it('sends what is unread after five minutes as one plain mail with links, once', async () => {
  const lunch = await mention([gia], '<b>午餐</b> $& 🍜');
  const parking = await mention([gia, olu], 'Parking');
  await olu.put('/inbox/read');

  await runAfter(4);
  expect(mail.smtp.mails).toEqual([]);
  await runAfter(1);
  await runAfter(60);

  expect(recipients()).toEqual([gia.email]);
  const [{ head, text }] = mail.smtp.mails;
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
  expect(mail.smtp.mails[0].head).toContain(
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

  expect(mail.smtp.mails.map(({ text }) => text.match(/(?<=you: )\w/g))).toEqual([
    ['A'],
    ['C', 'B'],
  ]);
});

it('loses nothing while the SMTP server is down', async () => {
  await mention([gia, olu]);
  await mail.smtp.stop();
  await runAfter(5);

  mail.smtp = await startSmtp();
  await runAfter(10);
  await runAfter(10);
  expect(recipients()).toEqual([gia.email, olu.email].sort());
});

it('writes no more mail than can go soon, so what is read during a backlog is not sent', async () => {
  const { config } = server.services;
  const slowly = { config: { ...config, mailLimits: { ...config.mailLimits, perMinute: 1 } } };
  await mention([gia]);
  server.advance(MINUTE);
  await mention([olu]);
  await queueAfter(5, slowly);
  await olu.put('/inbox/read');
  await runAfter(1);

  expect(recipients()).toEqual([gia.email]);
});

it('drops the mail that waits for a member who is then removed', async () => {
  await mention([gia, olu]);
  await queueAfter(5);
  await ada.delete(`/members/${olu.id}`);
  await runAfter(0);

  expect(recipients()).toEqual([gia.email]);
});

it('sends nothing of a subject that is gone, to a removed member, or with the switch off', async () => {
  await mention([gia, olu]);
  const { id } = await olu.post('/topics', { title: 'Oops', text: `<@${ada.id}>` });
  await ada.delete(`/topics/${id}`);
  await gia.patch('/settings', { noticeEmails: false });
  await ada.delete(`/members/${olu.id}`);
  await runAfter(5);

  expect(mail.smtp.mails).toEqual([]);
});

it('keeps no backlog from the time before SMTP was set', async () => {
  await mention([gia]);
  await runAfter(5, { mailer: consoleMailer });
  await runAfter(60);

  expect(mail.smtp.mails).toEqual([]);
  expect(await gia.get('/inbox/unread')).toMatchObject({ count: 1 });
});
