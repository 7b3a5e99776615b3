import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { foundTeam, noticesOn } from './testing/team';

const server = serveForTests();

let team, lead, sam, fin;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam, fin } = team);
});

async function boardThatFinViews() {
  const board = await team.boardWith(['A']);
  await lead.put(`${board.path}/shares`, {
    departmentIds: [team.sales.id],
    viewers: { memberIds: [fin.id] },
  });
  return { board, path: board.cards.A.path };
}

describe('a task’s watchers', () => {
  it('are told when it is done, reopened, reassigned, redated or commented on', async () => {
    const { board, path } = await boardThatFinViews();
    await fin.put(`${path}/watching`, { watching: true });

    await sam.patch(path, { columnId: board.doing.id, title: 'Quiet', progress: 20 });
    await sam.patch(path, { columnId: board.done.id });
    await sam.patch(path, { columnId: board.toDo.id });
    await sam.patch(path, { assigneeId: sam.id });
    await sam.patch(path, { dueDate: '2027-06-15' });
    await sam.post(`${path}/comments`, { text: 'On it' });

    const told = ['comment', 'task_done', 'task_reassigned', 'task_reopened', 'task_rescheduled'];
    expect(await noticesOn(fin, board)).toEqual(told);
    expect(await noticesOn(lead, board)).toEqual(told);
    expect(await noticesOn(sam, board)).toEqual([]);
  });

  it('get one notice for one request, and a former owner hears no more than that', async () => {
    const { board, path } = await boardThatFinViews();
    await lead.patch(path, { assigneeId: sam.id, dueDate: '2027-06-15' });
    await lead.patch(path, { assigneeId: lead.id, dueDate: null });
    await lead.patch(path, { columnId: board.done.id });

    expect(await noticesOn(sam, board)).toEqual(['task_assigned', 'task_reassigned']);
  });

  it('include whoever comments, but nobody who has stopped or lost access', async () => {
    const { board, path } = await boardThatFinViews();
    await lead.put(`${path}/watching`, { watching: false });
    await lead.post(`${path}/comments`, { text: 'Over to you' });
    const comment = await fin.post(`${path}/comments`, { text: 'Thanks' });
    await fin.delete(`/task-comments/${comment.id}`);
    await sam.patch(path, { columnId: board.done.id });
    await lead.put(`${board.path}/shares`, {
      departmentIds: [team.sales.id],
      viewers: { memberIds: [] },
    });
    await sam.patch(path, { columnId: board.toDo.id });

    expect(await lead.get(path)).toMatchObject({ watching: false, commentCount: 1 });
    expect(await noticesOn(lead, board)).toEqual([]);
    expect(await server.noticesTo(fin, board.cards.A.id)).toEqual(['task_done']);
  });
});

it('lists the tasks that I gave to others, until someone else passes them on', async () => {
  const giver = await team.hire('Gil Giver', { department: team.sales });
  const { path, cards } = await team.boardWith(['Given', 'Passed on', 'Taken']);
  await giver.post(`${path}/tasks`, { title: 'New', assigneeId: sam.id, dueDate: '2027-06-15' });
  await giver.patch(cards.Given.path, { assigneeId: lead.id });
  await giver.patch(cards['Passed on'].path, { assigneeId: lead.id });
  await lead.patch(cards['Passed on'].path, { assigneeId: sam.id });
  await giver.patch(cards.Taken.path, { assigneeId: giver.id });

  expect((await giver.get('/tasks?given=true')).items).toMatchObject([
    { title: 'New', owner: { displayName: 'Sam Sales' } },
    { title: 'Given', owner: { displayName: 'Lea Lead' } },
  ]);
});
