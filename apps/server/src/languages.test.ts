import { MINUTE } from '@office/core/common';
import { expect, it } from 'vitest';

import { icsOf, trelloOf } from './features/imports/testing/files';
import { mailMornings, mailUnreadNotices } from './features/inbox';
import { mailInvitations } from './features/organization';
import { subjects } from './subjects';
import { clientFor } from './testing/client';
import { foundCompany } from './testing/company';
import { mailForTests } from './testing/mail';
import { serveForTests } from './testing/server';

const server = serveForTests();
const mail = mailForTests(server);

const asking = (languages, token?) =>
  clientFor(
    (path, init) =>
      server.send(path, { ...init, headers: { ...init.headers, 'accept-language': languages } }),
    token,
  );

async function textsAfter(job) {
  await job(server.services);
  await mail.mailer().sendQueued();
  return Object.fromEntries(mail.smtp.mails.map(({ to, text }) => [to, text]));
}

it('gives a refusal’s key and values beside its English, whatever the asker speaks', async () => {
  const { admin } = await foundCompany(server);
  const tooLong = { key: 'Use at most {{max}} characters.', values: { max: '60' } };

  const refusal = await asking('de', admin.token).refusal('POST', '/roles', {
    name: 'x'.repeat(61),
    permissions: ['fly'],
  });

  expect(refusal).toEqual({
    status: 400,
    code: 'invalid',
    message: 'Use at most 60 characters.',
    ...tooLong,
    fields: { name: 'Use at most 60 characters.', 'permissions.0': 'There is no such permission.' },
    fieldKeys: {
      name: tooLong,
      'permissions.0': { key: 'There is no such permission.', values: {} },
    },
  });
});

it.each([
  ['de', 'Ihr Anmeldecode'],
  ['fr-CH, zh-Hans-CN;q=0.9, en;q=0.8', '你的登录验证码'],
  ['de;q=0.2, en-US;q=0.7', 'Your sign-in code'],
  ['fr, de;q=0', 'Your sign-in code'],
])('mails a sign-in code to whoever accepts %j as “%s”', async (languages, subject) => {
  await asking(languages).post('/auth/email-code', { email: 'new@acme.test' });

  expect(server.mails.at(-1)).toMatchObject({ subject, text: expect.stringMatching(/\d{6}\n/) });
});

it('mails a notice in each recipient’s language, not in the writer’s', async () => {
  const { admin, hire } = await foundCompany(server);
  const [gia, wei, olu] = [await hire('Gia'), await hire('Wei'), await hire('Olu')];
  await admin.patch('/settings', { language: 'zh' });
  await gia.patch('/settings', { language: 'de' });
  await wei.patch('/settings', { language: 'zh' });
  await admin.post('/topics', { title: 'Done', text: `<@${gia.id}> <@${wei.id}> <@${olu.id}>` });

  server.advance(5 * MINUTE);
  const texts = await textsAfter(mailUnreadNotices(subjects));

  expect(texts[gia.email]).toMatch(/^Sie wurden von Ada Admin erwähnt: Done\n.+abbestellen:/s);
  expect(texts[wei.email]).toMatch(/^Ada Admin 提到了你：Done\n/);
  expect(texts[olu.email]).toMatch(/^Ada Admin mentioned you: Done\n/);
});

it('writes the morning e-mail in its reader’s language', async () => {
  const { admin } = await foundCompany(server);
  await admin.patch('/settings', { language: 'de' });
  await admin.post('/schedule', {
    title: 'Messe',
    allDay: true,
    startAt: '2027-03-02T00:00:00Z',
    endAt: '2027-03-03T00:00:00Z',
  });

  server.now = '2027-03-02T07:30:00.000Z';
  const texts = await textsAfter(mailMornings(subjects));

  expect(texts[admin.email]).toMatch(/^HEUTE\n\nGanztägig Messe\n/);
});

it('invites in the sender’s language, and knows a starting role by the name that they see', async () => {
  const { admin, roleId } = await foundCompany(server);
  const file = Buffer.from('邮箱,角色\nwei@acme.test,编辑');

  await asking('zh', admin.token).post('/imports/people', file);
  const texts = await textsAfter(mailInvitations);

  expect(texts['wei@acme.test']).toMatch(/^Ada Admin 邀请你加入 Acme Ops/);
  expect((await admin.get('/invitations')).items).toMatchObject([{ roleId: roleId('Editor') }]);
});

it('names what an imported file leaves unnamed in the importer’s language', async () => {
  const { admin } = await foundCompany(server);
  const german = asking('de', admin.token);
  const card = { name: '', idLabels: ['blue'], attachments: [{ url: 'https://acme.test/a' }] };
  const board = trelloOf([card], {
    name: '',
    lists: [{ id: 'todo', name: '' }],
    labels: [{ id: 'blue', color: 'blue_dark' }],
  });

  const { boardId } = await german.post('/imports/board', board);
  await german.post('/imports/calendar', icsOf(['DTSTART:20910305T120000']));

  const { name, columns, labels, tasks } = await admin.get(`/boards/${boardId}`);
  expect([name, columns[0].name, labels[0].name]).toEqual([
    'Importiertes Board',
    'Ohne Titel',
    'Dunkelblau',
  ]);
  expect(await admin.get(`/tasks/${tasks[0].id}`)).toMatchObject({
    title: 'Ohne Titel',
    description: expect.stringMatching(/^Anhänge:/),
  });
  expect((await admin.get('/schedule/search')).items).toMatchObject([{ title: 'Ohne Titel' }]);
});

it('refuses a language that is not offered', async () => {
  const { admin } = await foundCompany(server);

  const { fields } = await admin.refusal('PATCH', '/settings', { language: 'fr' });

  expect(fields).toEqual({ language: 'Choose one of the languages offered.' });
});
