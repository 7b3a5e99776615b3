import { NoticeKind } from '@office/core/notices';
import { expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();
const ALL_ON = {
  reminders: true,
  noticeEmails: true,
  morningEmails: true,
  pushOptIn: true,
  notices: Object.fromEntries(NoticeKind.options.map((kind) => [kind, true])),
  language: 'en',
  can: { email: true },
};

it('changes only my own switches and only those named, also when edits race', async () => {
  const company = await foundCompany(server);
  const gia = await company.hire('Gia Guest');
  const stream = await server.follow(gia);
  const edits = [
    { reminders: false },
    { pushOptIn: false },
    { notices: { reply: false } },
    { notices: { comment: false } },
    {},
  ];
  await Promise.all(edits.map((edit) => gia.patch('/settings', edit)));

  expect(await gia.get('/settings')).toEqual({
    ...ALL_ON,
    reminders: false,
    pushOptIn: false,
    notices: { ...ALL_ON.notices, reply: false, comment: false },
  });
  expect(await company.admin.get('/settings')).toEqual(ALL_ON);
  await expect.poll(() => stream.changes).toContainEqual({ kind: 'settings', id: gia.id });
});

it('writes no notice of a kind for as long as it is switched off', async () => {
  const { admin, hire } = await foundCompany(server);
  const gia = await hire('Gia Guest');
  const { id } = await gia.post('/topics', { title: 'Lunch', text: 'Where to?' });

  for (const isOn of [false, true]) {
    await gia.patch('/settings', { notices: { topic_post: isOn } });
    await admin.post(`/topics/${id}/posts`, { text: 'Noodles' });
  }
  expect((await gia.get('/inbox')).items).toMatchObject([{ entryNumber: 3 }]);
});

it('refuses what is no switch, and stores nothing of that edit', async () => {
  const { admin } = await foundCompany(server);

  for (const bad of [{ reminders: 'no' }, { pushOptIn: null }, { notices: { weather: false } }]) {
    const { status, fields } = await admin.refusal('PATCH', '/settings', {
      noticeEmails: false,
      ...bad,
    });
    expect([status, Object.keys(fields)[0].split('.')[0]]).toEqual([400, ...Object.keys(bad)]);
  }
  expect(await admin.get('/settings')).toEqual(ALL_ON);
});
