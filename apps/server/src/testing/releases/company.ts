import { DAY, MINUTE } from '@office/core/common';

import { createAuthenticator } from '../authenticator';
import { clientFor } from '../client';
import { foundCompany } from '../company';
import { pngOf } from '../pictures';

const PICTURE = { data: pngOf(2, 2).toString('base64') };
const SPECIAL_CHARACTERS =
  '# 1 of 2\n2*3*4 = 24, snake_case_name\n- [a](b) <b>&amp;</b>\n\n    C:\\new\\_x `y`\n1. ~~z~~ |';

const hourFrom = (start) => ({
  startAt: `${start}:00Z`,
  endAt: new Date(Date.parse(`${start}Z`) + 60 * MINUTE).toISOString(),
});

async function hirePeople(server) {
  const company = await foundCompany(server);
  const ada = company.admin;
  const sales = await company.department('Sales', { permissions: ['create_board'] });
  const zurich = await company.department('Zürich', { parentId: sales.id });
  const finance = await company.department('Finance');
  const closed = await company.department('Closed office');
  const people = {
    ada,
    zoe: await company.hire('Zoë Müller', { department: sales, timeZone: 'Europe/Berlin' }),
    li: await company.hire('李伟', { role: 'Organizer', department: zurich }),
    finn: await company.hire('Finn O’Neill', { role: 'Editor', department: finance }),
    nora: await company.hire('Nora\u200b Sørensen', { department: closed }),
    removed: await company.hire('Rob Removed', { role: 'Editor', department: sales }),
    erased: await company.hire('Eve Erased', { role: 'Editor', department: sales }),
    outsider: (await foundCompany(server, 'Elsewhere')).admin,
  };
  await people.zoe.put('/me/photo', PICTURE);
  await people.zoe.patch('/me', {
    title: 'Geschäftsführerin',
    workPhone: '+49 30 901820',
    workingHours: { days: [0, 1, 2], start: '07:30', end: '12:00' },
  });
  await people.finn.patch('/settings', { reminders: false, notices: { topic_post: false } });

  const credential = createAuthenticator().create(await ada.post('/auth/passkeys/challenge'));
  await ada.post('/auth/passkeys', { name: 'Laptop', credential });
  await ada.post('/auth/passkeys/challenge');
  await clientFor(server.send).post('/auth/email-code', { email: ada.email });
  return { people, departments: { sales, finance, closed } };
}

async function fillSchedule({ ada, zoe, li, finn, removed }) {
  const add = async (title, start, fields) =>
    `/schedule/${(await zoe.post('/schedule', { title, ...hourFrom(start), ...fields })).id}`;
  const participantIds = [ada.id, li.id, removed.id];

  await add('Zahnärztin', '2027-03-10T13:00', { reminderMinutes: 30 });
  await add('Month end', '2027-01-31T15:00', { repeatRule: 'monthly', participantIds: [finn.id] });
  await add('In the hour that the clocks skip', '2027-03-26T01:30', {
    repeatRule: 'daily',
    repeatUntil: '2027-03-31',
  });
  await add('Away', '2027-03-12T00:00', {
    endAt: '2027-03-14T00:00:00Z',
    allDay: true,
    away: true,
    repeatRule: 'weekly',
  });
  await zoe.delete(await add('Cancelled', '2027-03-11T09:00', { participantIds }));

  const weekly = await add('Jour fixe', '2027-03-08T08:00', {
    repeatRule: 'weekly',
    location: 'Café Süd',
    description: SPECIAL_CHARACTERS,
    reminderMinutes: 15,
    participantIds,
  });
  await ada.patch(`${weekly}/participation`, { answer: 'yes', reminderMinutes: 60 });
  await li.patch(`${weekly}/participation`, { occurrence: { date: '2027-03-29', skipped: true } });
  await zoe.delete(`${weekly}?occurrence=2027-03-15`);
  await zoe.patch(`${weekly}?occurrence=2027-03-22`, hourFrom('2027-03-23T10:00'));
  await zoe.patch(`${weekly}?occurrence=2027-04-05`, { title: 'Jour fixe with guests' });
  await zoe.patch(`${weekly}?occurrence=2027-04-19&extent=following`, { location: '会议室' });

  const payroll = await add('Payroll', '2027-01-31T09:00', { repeatRule: 'monthly' });
  await zoe.patch(`${payroll}?occurrence=2027-04-30&extent=following`, { title: 'New payroll' });
}

async function fillBoards({ ada, zoe, li, finn, removed }, { sales, finance }) {
  const board = await ada.post('/boards', { name: 'Équipe', kind: 'project' });
  const shares = { departmentIds: [sales.id], memberIds: [finn.id] };
  await ada.put(`/boards/${board.id}/shares`, shares);
  await ada.post(`/boards/${board.id}/columns`, { name: 'Review' });
  const add = async (title, fields = {}) =>
    `/tasks/${(await ada.post(`/boards/${board.id}/tasks`, { title, ...fields })).id}`;

  const task = await add('Résumé', {
    description: SPECIAL_CHARACTERS,
    assigneeId: zoe.id,
    dueDate: '2027-03-20',
    progress: 40,
  });
  const step = await zoe.post(`${task}/checklist`, { text: 'First' });
  await zoe.patch(`${task}/checklist/${step.id}`, { done: true });
  await zoe.post(`${task}/checklist`, { text: 'Second' });
  await zoe.post(`${task}/comments`, { text: `Over to <@${finn.id}>` });
  await add('Left behind', { assigneeId: removed.id });
  const done = { columnId: board.columns[2].id };
  await zoe.patch(await add('Done', { progress: 30, assigneeId: finn.id }), done);
  await zoe.post(`${await add('Archived when done', done)}/archive`);
  await zoe.post(`${await add('Archived while open')}/archive`);
  await ada.delete(await add('Deleted', { assigneeId: zoe.id }));

  const shelved = await ada.post('/boards', { name: 'Shelved', kind: 'team' });
  await ada.put(`/boards/${shelved.id}/shares`, { departmentIds: [finance.id, sales.id] });
  await ada.patch(`/boards/${shelved.id}`, { archived: true });
  await zoe.post('/boards', { name: 'Not shared yet', kind: 'team' });
  const personal = await li.post('/boards', { name: '私人', kind: 'personal' });
  await li.post(`/boards/${personal.id}/tasks`, { title: '年会', assigneeId: li.id });
}

async function fillActivities({ ada, zoe, li, finn, nora }, server) {
  const add = async (title, start, fields = {}) =>
    `/activities/${(await li.post('/activities', { title, ...hourFrom(start), ...fields })).id}`;
  const full = await add('年会', '2027-03-30T17:00', {
    capacity: 1,
    place: 'Café Süd',
    description: SPECIAL_CHARACTERS,
    timeZone: 'Europe/Berlin',
    templates: [{ title: 'Bring a dish', daysBefore: 3 }],
  });
  const [{ itemId }] = (await zoe.post(`${full}/signup`)).myTasks;
  await zoe.patch(`/schedule/${itemId}`, { done: true });
  for (const person of [finn, nora]) await person.post(`${full}/waiting-list`);

  const cancelled = await add('Picnic', '2027-04-10T11:00');
  await nora.post(`${cancelled}/signup`);
  await li.patch(cancelled, { status: 'cancelled', cancelReason: 'Rain' });

  const past = await add('Workshop', '2027-03-02T09:00');
  for (const person of [ada, zoe, finn, nora]) await person.post(`${past}/signup`);
  server.advance(2 * DAY);
  for (const [index, person] of [zoe, finn, nora].entries()) {
    await person.put(`${past}/feedback`, { score: 3 + index, comment: `Comment ${index}` });
  }
}

async function fillArticles({ ada, zoe, finn, removed, erased }, { sales, closed }) {
  async function add(author, title, fields = {}) {
    const article = { title, type: 'article', status: 'published', body: 'Text', ...fields };
    return `/articles/${(await author.post('/articles', article)).id}`;
  }
  const mustRead = (departmentIds) => ({ type: 'announcement', mustRead: true, departmentIds });

  const guide = await add(finn, 'Café guide', { tags: ['Café', 'How to'], pinned: true });
  const picture = await finn.post(`${guide}/pictures`, PICTURE);
  await finn.patch(guide, {
    body: `# Straße\n\nThe **年会** résumé.\n\n![Map](picture:${picture.id})`,
  });
  await zoe.put(`${guide}/read`);
  const comment = await zoe.post(`${guide}/comments`, { text: `See this, <@${ada.id}>` });
  await ada.post(`${guide}/comments`, { text: 'Seen', quotedId: comment.id });
  await ada.delete(`/comments/${(await ada.post(`${guide}/comments`, { text: 'Oops' })).id}`);

  await zoe.put(`${await add(finn, 'For Sales', mustRead([sales.id]))}/confirmation`);
  await add(finn, 'For the closed office', mustRead([closed.id]));
  await finn.post(`${await add(finn, 'For everyone', mustRead([]))}/reminder`);
  await finn.delete(await add(finn, 'Deleted', { type: 'announcement' }));
  await add(finn, 'Draft', { status: 'draft', tags: ['Secret'] });
  await add(removed, 'By a former member', { type: 'news', tags: ['How to'] });
  await add(erased, 'By a deleted account');
  return `${guide}/pictures/${picture.id}`;
}

async function fillTopics({ ada, zoe, li, nora, removed }) {
  const start = async (title, text) => `/topics/${(await zoe.post('/topics', { title, text })).id}`;
  const lunch = await start('Déjeuner', `Where, <@${li.id}> and <@${removed.id}>?`);
  await nora.put(`${lunch}/attention`, { attention: 'following' });
  const post = await removed.post(`${lunch}/posts`, { text: 'Café Süd' });
  const reply = await li.post(`${lunch}/posts`, { text: 'Yes', quotedId: post.id });
  await li.patch(`/posts/${reply.id}`, { text: '年会 🎉' });
  await nora.put(`${lunch}/read`, { number: 2 });
  await ada.patch(await start('Rules', 'Be kind'), { pinned: true, locked: true });
  await ada.delete(await start('Deleted', `For <@${nora.id}>`));
}

/** A small company with a row in every table, and the cases that an upgrade could get wrong. */
export async function buildCompany(server) {
  const { people, departments } = await hirePeople(server);
  await fillSchedule(people);
  await fillBoards(people, departments);
  const picture = await fillArticles(people, departments);
  await fillTopics(people);
  await fillActivities(people, server);

  const { ada, zoe, nora, removed, erased } = people;
  await ada.patch(`/members/${nora.id}`, { departmentId: null });
  await ada.delete(`/departments/${departments.closed.id}`);
  await ada.delete(`/members/${removed.id}`);
  await erased.delete('/me');
  const { photoId } = await zoe.get(`/members/${zoe.id}`);
  return { people, pictures: [picture, `/members/${zoe.id}/photos/${photoId}`] };
}
