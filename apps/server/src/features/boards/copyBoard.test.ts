import { randomUUID } from 'node:crypto';

import { COPY_LIMIT } from '@office/core/boards';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { clearDeletedBoards, TASKS_DELETED_AT_ONCE } from './deleteBoards';
import { tasks } from './tables';
import { fillBoard } from './testing/fill';
import { foundTeam, historyOf, layoutOf } from './testing/team';

const server = serveForTests();

let team, lead, sam;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam } = team);
});

describe('a copy of a board', () => {
  it('starts its plan afresh from a new date, once, and is the copier’s alone', async () => {
    const source = await team.boardWith([...'ABC', 'Old']);
    const { A, B, Old } = source.cards;
    const bug = await sam.post(`${source.path}/labels`, { name: 'Bug', color: 'red' });
    await sam.patch(A.path, { dueDate: '2027-01-30', description: 'Why', labelIds: [bug.id] });
    await sam.patch(A.path, { columnId: source.done.id, assigneeId: sam.id });
    await sam.patch(B.path, { dueDate: '2027-02-02', assigneeId: lead.id, progress: 50 });
    const step = await sam.post(`${A.path}/checklist`, { text: 'Step' });
    await sam.patch(`${A.path}/checklist/${step.id}`, { done: true });
    await sam.post(`${A.path}/comments`, { text: 'Hello' });
    await sam.post(`${Old.path}/archive`);
    const before = await lead.get(source.path);

    const body = { id: randomUUID(), name: 'Next', kind: 'team', withTasks: true };
    const copy = await lead.post(`${source.path}/copy`, { ...body, startDate: '2027-06-29' });
    const path = `/boards/${copy.id}`;
    expect(await lead.post(`${source.path}/copy`, body)).toEqual(copy);
    expect(await layoutOf(lead, { path })).toEqual([[...'BCA'], [], []]);
    expect(copy).toMatchObject({
      taskCount: 3,
      progress: 0,
      labels: [{ name: 'Bug', color: 'red', boardId: copy.id }],
      tasks: [
        { dueDate: '2027-07-02', assigneeId: lead.id, progress: 0 },
        { dueDate: null },
        { dueDate: '2027-06-29', assigneeId: null, labelIds: [copy.labels[0].id] },
      ],
    });
    expect(await lead.get(`/tasks/${copy.tasks[2].id}`)).toMatchObject({
      description: 'Why',
      checklist: [{ text: 'Step', done: false }],
      stepCount: 1,
      doneStepCount: 0,
      commentCount: 0,
    });
    expect(await historyOf(lead, copy.tasks[2])).toEqual([['created', null, 'A']]);
    expect(await sam.refusal('GET', path)).toMatchObject({ status: 404 });
    expect(await lead.get(source.path)).toEqual(before);
  });

  it('needs the permission for its kind, and has a limit on its tasks', async () => {
    const source = await team.boardWith(['A']);
    await fillBoard(server, source.cards.A, COPY_LIMIT.tasks);
    const copying = (body) => ['POST', `${source.path}/copy`, { name: 'Mine', ...body }];

    expect(await sam.refusal(...copying({ kind: 'team' }))).toMatchObject({ status: 403 });
    expect(await sam.refusal(...copying({ kind: 'personal', withTasks: true }))).toMatchObject({
      code: 'too_much_to_copy',
    });
    expect(await sam.request(...copying({ kind: 'personal' }))).toHaveProperty('body.tasks', []);
  });
});

it('deletes a large board in parts, and hides it from the first', async () => {
  const board = await team.boardWith(['A']);
  await sam.patch(board.cards.A.path, { assigneeId: sam.id });
  await fillBoard(server, board.cards.A, 2 * TASKS_DELETED_AT_ONCE);
  const storedCount = () =>
    server.services.database.connection((db) => db.$count(tasks, eq(tasks.boardId, board.id)));

  await lead.delete(board.path);
  expect(await storedCount()).toBe(TASKS_DELETED_AT_ONCE + 1);
  expect(await lead.refusal('GET', board.path)).toMatchObject({ status: 404 });
  expect((await sam.get('/tasks')).items.map(({ boardId }) => boardId)).not.toContain(board.id);

  await clearDeletedBoards(server.services);
  expect(await storedCount()).toBe(0);
  await sam.post('/boards', { id: board.id, name: 'Its id is free', kind: 'personal' });
});
