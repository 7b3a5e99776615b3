import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { foundTeam, historyOf } from './testing/team';

const server = serveForTests();

let team, lead, sam;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam } = team);
});

async function monthlyTask(fields = {}) {
  const board = await team.boardWith();
  const { id } = await lead.post(`${board.path}/tasks`, {
    title: 'Invoices',
    dueDate: '2027-01-31',
    repeatRule: 'monthly',
    ...fields,
  });
  const openCards = async () =>
    (await sam.get(board.path)).tasks.filter(({ progress }) => progress < 100);
  return {
    board,
    id,
    path: `/tasks/${id}`,
    openCards,
    openDates: async () => (await openCards()).map(({ dueDate }) => dueDate),
    finish: (taskId = id) => sam.patch(`${board.path}/tasks`, { taskIds: [taskId], done: true }),
  };
}

describe('a repeating task', () => {
  it('is followed by a fresh one, until its rule ends', async () => {
    const { board, path, openCards, openDates, finish } = await monthlyTask({ repeatCount: 3 });
    const label = await sam.post(`${board.path}/labels`, { name: 'Money' });
    const kept = { description: 'How', assigneeId: sam.id, labelIds: [label.id] };
    await sam.patch(path, { ...kept, progress: 60 });
    const step = await sam.post(`${path}/checklist`, { text: 'Print' });
    await sam.patch(`${path}/checklist/${step.id}`, { done: true });

    const finished = await sam.patch(path, { columnId: board.done.id });
    expect(await lead.get(`/tasks/${finished.successorId}`)).toMatchObject({
      ...kept,
      columnId: board.toDo.id,
      dueDate: '2027-02-28',
      repeatRule: 'monthly',
      repeatCount: 2,
      progress: 0,
      checklist: [{ text: 'Print', done: false }],
      watching: true,
    });
    await finish(finished.successorId);
    expect(await openDates()).toEqual(['2027-03-31']);
    await finish((await openCards())[0].id);
    expect(await sam.get(board.path)).toMatchObject({ taskCount: 3, progress: 100 });
  });

  it('makes one successor when it is finished, reopened and finished, by two at once', async () => {
    const { board, path, openDates, finish } = await monthlyTask();
    for (let round = 0; round < 3; round += 1) {
      await lead.patch(path, { columnId: board.doing.id });
      await Promise.all([finish(), lead.patch(path, { columnId: board.done.id })]);
    }
    expect(await openDates()).toEqual(['2027-02-28']);
  });

  it('is followed in a column that stays, when deleting its own finishes it', async () => {
    const { board, openCards } = await monthlyTask();
    await lead.delete(`${board.path}/columns/${board.toDo.id}?replacementId=${board.done.id}`);
    expect(await openCards()).toMatchObject([{ columnId: board.doing.id, dueDate: '2027-02-28' }]);
  });

  it('takes its successor back when finishing is undone, unless that was touched', async () => {
    const { board, path, openDates, finish } = await monthlyTask();
    await sam.post(`${board.path}/undo`, await finish());
    expect(await openDates()).toEqual(['2027-01-31']);

    const result = await finish();
    await lead.patch(`/tasks/${(await sam.get(path)).successorId}`, { progress: 10 });
    await sam.post(`${board.path}/undo`, result);
    expect(await openDates()).toEqual(['2027-01-31', '2027-02-28']);
  });

  it('needs its due date for as long as it repeats', async () => {
    const { board, id, path, openDates, finish } = await monthlyTask();
    for (const request of [
      ['POST', `${board.path}/tasks`, { title: 'Undated', repeatRule: 'daily' }],
      ['PATCH', path, { dueDate: null }],
      ['PATCH', `${board.path}/tasks`, { taskIds: [id], dueDate: null }],
    ]) {
      expect(await sam.refusal(...request)).toHaveProperty('fields.dueDate');
    }
    expect(await sam.refusal('PATCH', path, { repeatWeekdays: [1] })).toHaveProperty(
      'fields.repeatWeekdays',
    );

    await sam.patch(path, { repeatRule: 'none', dueDate: null });
    await finish();
    expect(await openDates()).toEqual([]);
    expect(await historyOf(sam, { id })).toContainEqual(['repeat', 'monthly', null]);
  });

  it('is copied with its board once, and ends as much later as it starts', async () => {
    const { board, finish } = await monthlyTask({ repeatUntil: '2027-06-01' });
    await finish();
    const copy = { name: 'Next', kind: 'team', withTasks: true, startDate: '2027-03-10' };

    const { tasks } = await lead.post(`${board.path}/copy`, copy);
    expect(tasks).toHaveLength(1);
    expect(await lead.get(`/tasks/${tasks[0].id}`)).toMatchObject({ repeatUntil: '2027-06-11' });
  });
});
