import { randomUUID } from 'node:crypto';

import { pngOf } from './pictures';

export const SECRET = 'xanadu';

const title = `Project ${SECRET}`;
const hour = { startAt: '2027-03-10T09:00:00Z', endAt: '2027-03-10T10:00:00Z' };

async function secretBoard(owner, insider) {
  const board = await owner.post('/boards', { name: title, kind: 'team' });
  await owner.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [insider.id] });
  return board;
}

/**
 * For each kind of subject, makes one that only `owner` and `insider` see, with all that can hang
 * on it. Each gives the thing's id, and then the ids of its parts.
 */
export const SECRET_THINGS = {
  async scheduleItem(owner, insider) {
    const fields = { title, ...hour, location: title, participantIds: [insider.id] };
    return [(await owner.post('/schedule', fields)).id];
  },

  async board(owner, insider) {
    const { id, columns } = await secretBoard(owner, insider);
    return [id, columns[0].id];
  },

  async task(owner, insider) {
    const board = await secretBoard(owner, insider);
    const fields = { title, assigneeId: insider.id, dueDate: '2027-03-01' };
    const { id } = await owner.post(`/boards/${board.id}/tasks`, fields);
    const stepId = randomUUID();
    await owner.post(`/tasks/${id}/checklist`, { id: stepId, text: title });
    return [id, stepId];
  },

  async activity(owner, insider) {
    const audience = { memberIds: [insider.id] };
    const templates = [{ title, daysBefore: 9 }];
    const { id } = await owner.post('/activities', {
      title,
      ...hour,
      place: title,
      templates,
      audience,
    });
    await insider.post(`/activities/${id}/signup`);
    return [id, insider.id];
  },

  async article(owner, insider) {
    const { id } = await owner.post('/articles', {
      title,
      type: 'announcement',
      body: title,
      status: 'published',
      pinned: true,
      mustRead: true,
      tags: [SECRET, 'Shared'],
      audience: { memberIds: [insider.id] },
    });
    const picture = await owner.post(`/articles/${id}/pictures`, {
      data: pngOf(1, 1).toString('base64'),
    });
    return [id, picture.id];
  },

  async topic(owner, insider) {
    const conversation = await owner.post('/conversations', { memberIds: [insider.id] });
    await owner.post(`/topics/${conversation.id}/posts`, { text: title });
    const audience = { memberIds: [insider.id] };
    return [(await owner.post('/topics', { title, text: title, audience })).id];
  },

  // Every colleague sees every member.
  member: null,
};
