import { DAY, MINUTE } from '@office/core/common';
import { beforeEach, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { clearOldNotices } from './retention';

const server = serveForTests();
const TIMES = { startAt: '2027-04-01T09:00:00Z', endAt: '2027-04-01T10:00:00Z', timeZone: 'UTC' };

let company, ada, gia;
beforeEach(async () => {
  company = await foundCompany(server);
  ada = company.admin;
  gia = await company.hire('Gia Guest');
});

function mentionGia(title, person = ada) {
  server.advance(MINUTE);
  return person.post('/topics', { title, text: `<@${gia.id}>` });
}

const inbox = async (query = '') => (await gia.get(`/inbox?${query}`)).items;
const unreadCount = async () => (await gia.get('/inbox/unread')).count;

it('shows notices of every module, newest first, until their subjects go out of sight', async () => {
  const create = (path, body) => {
    server.advance(MINUTE);
    return ada.post(path, body);
  };
  const item = await create('/schedule', { title: 'Review', ...TIMES, participantIds: [gia.id] });
  const board = await create('/boards', { name: 'Launch', kind: 'team' });
  await ada.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [gia.id] });
  await create(`/boards/${board.id}/tasks`, { title: 'Plan', assigneeId: gia.id });
  await create('/activities', { title: 'Hike', description: '', place: 'Hills', ...TIMES });
  const article = await create('/articles', {
    title: 'We move',
    type: 'announcement',
    body: 'Soon',
    status: 'published',
  });
  const topic = await mentionGia('Lnuch');
  await ada.patch(`/topics/${topic.id}`, { title: 'Lunch' });

  expect(await inbox()).toMatchObject([
    {
      kind: 'mention',
      title: 'Lunch',
      subjectId: topic.id,
      entryNumber: 1,
      actor: { displayName: 'Ada Admin' },
    },
    { kind: 'announcement', title: 'We move' },
    { kind: 'activity_created', title: 'Hike' },
    { kind: 'task_assigned', title: 'Plan' },
    { kind: 'meeting_added', title: 'Review' },
  ]);
  expect(await unreadCount()).toBe(5);
  expect((await ada.get('/inbox')).items).toMatchObject([
    { kind: 'member_joined', title: 'Gia Guest' },
  ]);

  await ada.patch(`/schedule/${item.id}`, { participantIds: [] });
  await ada.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [] });
  await ada.patch(`/articles/${article.id}`, { status: 'draft' });
  await ada.delete(`/topics/${topic.id}`);

  expect(await inbox()).toMatchObject([{ kind: 'meeting_removed' }, { title: 'Hike' }]);
  expect(await unreadCount()).toBe(2);
});

it('pages without a repeat while notices arrive', async () => {
  for (const title of ['A', 'B', 'C']) await mentionGia(title);
  const { nextCursor } = await gia.get('/inbox?limit=2');
  await mentionGia('D');

  expect(await inbox(`cursor=${nextCursor}`)).toMatchObject([{ title: 'A' }]);
});

it('marks one notice or all as read, only mine, and tells my other devices', async () => {
  for (const title of ['A', 'B', 'C']) await mentionGia(title);
  const [newest] = await inbox();
  const stream = await server.follow(gia);
  expect(await ada.refusal('PUT', `/inbox/${newest.id}/read`)).toMatchObject({ status: 404 });
  await ada.put('/inbox/read');
  expect(await unreadCount()).toBe(3);

  await gia.put(`/inbox/${newest.id}/read`);
  expect(await inbox('unread=true')).toMatchObject([{ title: 'B' }, { title: 'A' }]);
  await expect.poll(() => stream.changes).toContainEqual({ kind: 'notice', id: newest.subjectId });

  await gia.put('/inbox/read');
  expect(await unreadCount()).toBe(0);
  expect((await inbox()).map(({ readAt }) => readAt)).toEqual(Array(3).fill(server.now));
});

it('names no member who was removed', async () => {
  const leaver = await company.hire('Lena Leaver');
  await mentionGia('Goodbye', leaver);
  await ada.delete(`/members/${leaver.id}`);

  expect(await inbox()).toMatchObject([{ actor: { displayName: 'Former member' } }]);
  expect(JSON.stringify(await ada.get('/inbox'))).not.toContain('Lena');
});

it('clears notices after 90 days', async () => {
  for (const title of ['A', 'B', 'C', 'D']) {
    await mentionGia(title);
    await inbox();
    server.advance(25 * DAY);
  }
  await clearOldNotices(server.services);

  expect((await inbox()).map(({ title }) => title)).toEqual(['D', 'C', 'B']);
});
