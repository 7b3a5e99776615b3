import { randomUUID } from 'node:crypto';

import { HOUR, shiftInstant } from '@office/core/common';

import { foundCompany, signIn } from './company';
import { attach } from './files';
import { pngOf } from './pictures';

/**
 * A company with one of everything, all made by `owner`, and a member of each starting role who
 * can see it. `ids` names the things; those whose names start with `private` are the owner's alone.
 */
export async function buildWorld(server) {
  const company = await foundCompany(server);
  const { admin } = company;
  const department = await company.department('Everyone');
  await admin.patch(`/members/${admin.id}`, { departmentId: department.id });
  const hire = (role) => company.hire(role, { role, department });
  const colleagues = {
    admin,
    lead: await hire('Team lead'),
    organizer: await hire('Organizer'),
    editor: await hire('Editor'),
    member: await hire('Member'),
  };
  const [owner, removed] = [await hire('Member'), await hire('Member')];
  const ids = {
    owner: owner.id,
    member: colleagues.member.id,
    removed: removed.id,
    department: department.id,
  };
  const make = async (name, path, body, maker = owner) => {
    ids[name] = randomUUID();
    return maker.post(path, { ...body, id: ids[name] });
  };

  await make(
    'role',
    '/roles',
    { name: 'Maker', permissions: ['create_board', 'organize_activity', 'publish_article'] },
    admin,
  );
  await make('invitation', '/invitations', { email: 'invited@acme.test' }, admin);
  await make('emptyDepartment', '/departments', { name: 'Empty' }, admin);
  await admin.patch(`/members/${owner.id}`, { roleId: ids.role });
  await admin.delete(`/members/${removed.id}`);
  ids.photo = (await owner.put('/me/photo', { data: pngOf(1, 1).toString('base64') })).photoId;

  const hour = (from) => ({
    startAt: shiftInstant(server.now, from * HOUR),
    endAt: shiftInstant(server.now, (from + 1) * HOUR),
  });
  const participantIds = Object.values(colleagues).map(({ id }) => id);
  await make('room', '/rooms', { name: 'Room' }, admin);
  const series = await make('item', '/schedule', {
    title: 'Meeting',
    ...hour(48),
    participantIds,
    roomId: ids.room,
    repeatRule: 'weekly',
  });
  const one = `occurrence=${series.startAt.slice(0, 10)}&extent=one`;
  ids.occurrence = (await owner.patch(`/schedule/${ids.item}?${one}`, { title: 'Just once' })).id;
  await make('itemComment', `/schedule/${ids.item}/comments`, { text: 'Agenda' });
  const { items: booked } = await owner.get(
    `/room-bookings?from=${series.startAt}&to=${series.endAt}`,
  );
  ids.booking = booked[0].bookingId;
  await make('privateItem', '/schedule', { title: 'Dentist', ...hour(50), roomId: ids.room });

  const { columns } = await make('board', '/boards', { name: 'Shared', kind: 'team' });
  [ids.column, , ids.doneColumn] = columns.map(({ id }) => id);
  await owner.put(`/boards/${ids.board}/shares`, { departmentIds: [department.id] });
  await make('label', `/boards/${ids.board}/labels`, { name: 'Label' });
  await make('task', `/boards/${ids.board}/tasks`, { title: 'Task' });
  await make('step', `/tasks/${ids.task}/checklist`, { text: 'Step' });
  await make('taskComment', `/tasks/${ids.task}/comments`, { text: 'Comment' });
  await make('privateBoard', '/boards', { name: 'Own', kind: 'personal' });
  await make('privateTask', `/boards/${ids.privateBoard}/tasks`, { title: 'Own' });
  const dating = { taskIds: [ids.privateTask], dueDate: '2027-06-15' };
  ids.boardChange = (await owner.patch(`/boards/${ids.privateBoard}/tasks`, dating)).changeId;
  await make('privateComment', `/tasks/${ids.privateTask}/comments`, { text: 'Own' });

  for (const [name, id] of [
    ['file', ids.task],
    ['privateFile', ids.privateTask],
  ]) {
    ids[name] = (await attach(owner, { kind: 'task', id }, 'Plan.png', pngOf(1, 1))).id;
  }

  await make('activity', '/activities', { title: 'Coming', ...hour(72) });
  await make('activityComment', `/activities/${ids.activity}/comments`, { text: 'Comment' });
  await make('pastActivity', '/activities', { title: 'Past', ...hour(1) });
  for (const id of [ids.activity, ids.pastActivity]) {
    await colleagues.member.post(`/activities/${id}/signup`);
  }

  const article = { title: 'News', type: 'announcement', body: 'Body' };
  await make('article', '/articles', {
    ...article,
    status: 'published',
    mustRead: true,
    tags: ['a', 'b'],
  });
  await make('picture', `/articles/${ids.article}/pictures`, {
    data: pngOf(1, 1).toString('base64'),
  });
  await make('comment', `/articles/${ids.article}/comments`, { text: 'Comment' });
  await make('privateArticle', '/articles', { ...article, status: 'draft' });
  await make('privatePicture', `/articles/${ids.privateArticle}/pictures`, {
    data: pngOf(1, 1).toString('base64'),
  });
  [ids.tag, ids.otherTag] = (await owner.get('/tags')).items.map(({ id }) => id);

  await make('topic', '/topics', {
    title: 'Topic',
    text: 'First',
    poll: { choices: ['Yes', 'No'] },
  });
  await make('post', `/topics/${ids.topic}/posts`, { text: 'Second' });
  await admin.post(`/topics/${ids.topic}/posts`, { text: 'Third' });
  ids.privateNotice = (await owner.get('/inbox')).items[0].id;

  return {
    ids,
    /** By then `pastActivity` has ended. */
    now: shiftInstant(server.now, 3 * HOUR),
    people: {
      owner,
      ...colleagues,
      removed,
      returned: await signIn(server, removed.email),
      outsider: (await foundCompany(server, 'Elsewhere')).admin,
      nobody: {},
    },
  };
}
