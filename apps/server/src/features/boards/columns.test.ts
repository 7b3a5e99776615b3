import { randomUUID } from 'node:crypto';

import { DAY } from '@office/core/common';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { foundTeam, historyOf, layoutOf } from './testing/team';

const server = serveForTests();

let team, lead, sam;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam } = team);
});

describe('columns', () => {
  it('are added, renamed and reordered, up to their limit', async () => {
    const { path, toDo } = await team.boardWith();
    const body = { id: randomUUID(), name: 'Review' };
    await Promise.all([lead.post(`${path}/columns`, body), lead.post(`${path}/columns`, body)]);
    await lead.patch(`${path}/columns/${body.id}`, { position: 2 });
    await lead.patch(`${path}/columns/${toDo.id}`, { name: 'Backlog' });

    const { columns } = await sam.get(path);
    expect(columns.map(({ position, name }) => `${position} ${name}`)).toEqual([
      '0 Backlog',
      '1 In progress',
      '2 Review',
      '3 Done',
    ]);
    expect(
      await lead.refusal('PATCH', `${path}/columns/${toDo.id}`, { position: 4 }),
    ).toHaveProperty('fields.position');
    for (let count = 4; count < 30; count += 1) {
      await lead.post(`${path}/columns`, { name: `Column ${count}` });
    }
    expect(await lead.refusal('POST', `${path}/columns`, { name: 'More' })).toMatchObject({
      code: 'too_many_columns',
    });
  });

  it('take the progress and history of their tasks along when they count as done', async () => {
    const { path, toDo, cards } = await team.boardWith(['A']);
    await sam.patch(cards.A.path, { progress: 40 });

    await lead.patch(`${path}/columns/${toDo.id}`, { isDone: true });
    expect(await sam.get(path)).toMatchObject({ progress: 100, tasks: [{ progress: 100 }] });
    await lead.patch(`${path}/columns/${toDo.id}`, { isDone: false });
    expect(await sam.get(path)).toMatchObject({ progress: 0, tasks: [{ progress: 40 }] });
    expect((await historyOf(sam, cards.A)).slice(-2)).toEqual([
      ['columnMarkedDone', '40', '100'],
      ['columnMarkedOpen', '100', '40'],
    ]);
  });

  it('are deleted only with a place for their cards, and never the last', async () => {
    const board = await team.boardWith(['A', 'B', 'C', 'Old']);
    const { path, toDo, doing, done, cards } = board;
    await sam.patch(cards.C.path, { columnId: done.id });
    await sam.post(`${cards.Old.path}/archive`);
    for (const query of ['', `?replacementId=${toDo.id}`]) {
      expect(await lead.refusal('DELETE', `${path}/columns/${toDo.id}${query}`)).toHaveProperty(
        'fields.replacementId',
      );
    }

    await lead.delete(`${path}/columns/${toDo.id}?replacementId=${done.id}`);
    await lead.delete(`${path}/columns/${doing.id}`);
    expect(await lead.refusal('DELETE', `${path}/columns/${done.id}`)).toMatchObject({
      status: 409,
      code: 'last_column',
    });
    expect(await sam.get(path)).toMatchObject({
      taskCount: 3,
      progress: 100,
      columns: [{ position: 0 }],
    });
    expect((await historyOf(sam, cards.A)).at(-1)).toEqual(['column', 'To do', 'Done']);
    expect(await sam.post(`${cards.Old.path}/restore`)).toMatchObject({ progress: 100 });
    expect(await layoutOf(sam, board)).toEqual([['C', 'A', 'B', 'Old']]);
  });

  it('never share a name', async () => {
    const { path, toDo } = await team.boardWith();
    const taken = { status: 409, code: 'name_taken', fields: { name: expect.any(String) } };
    const columnPath = `${path}/columns/${toDo.id}`;

    expect(await lead.refusal('POST', `${path}/columns`, { name: ' done' })).toMatchObject(taken);
    expect(await lead.refusal('PATCH', columnPath, { name: 'DONE' })).toMatchObject(taken);
    expect(await lead.patch(columnPath, { name: 'TO DO' })).toMatchObject({ name: 'TO DO' });
  });

  it('refuse a stale edit, which a move never makes', async () => {
    const { path, toDo } = await team.boardWith();
    const columnPath = `${path}/columns/${toDo.id}`;
    const { version } = toDo;
    await lead.patch(columnPath, { position: 1 });
    await lead.patch(columnPath, { name: 'Backlog', version });

    expect(await lead.refusal('PATCH', columnPath, { name: 'Ideas', version })).toMatchObject({
      code: 'conflict',
    });
    expect(await lead.patch(columnPath, { position: 0, version })).toMatchObject({ position: 0 });
  });

  it('leave the report’s weeks as they were when they stop counting as done and start again', async () => {
    const { path, cards, done, doing } = await team.boardWith(['Stays', 'Leaves']);
    const lastWeeks = async () =>
      (await sam.get(`${path}/done-by-week`)).items.slice(-3).map(({ doneCount }) => doneCount);
    await sam.patch(cards.Stays.path, { columnId: done.id });
    await sam.patch(cards.Leaves.path, { columnId: done.id });
    server.advance(14 * DAY);

    await lead.patch(`${path}/columns/${done.id}`, { isDone: false });
    await sam.patch(cards.Stays.path, { columnId: done.id });
    await sam.patch(cards.Leaves.path, { columnId: doing.id });
    await sam.patch(cards.Leaves.path, { columnId: done.id });
    expect(await lastWeeks()).toEqual([0, 0, 0]);
    await lead.patch(`${path}/columns/${done.id}`, { isDone: true });
    expect(await lastWeeks()).toEqual([1, 0, 1]);
  });
});

describe('a done task that was archived before its column was deleted', () => {
  async function boardWithoutItsDoneColumn() {
    const board = await team.boardWith(['Old', 'Open']);
    const { path, cards, toDo, done } = board;
    const { doneAt } = await sam.patch(cards.Old.path, { columnId: done.id });
    await sam.post(`${path}/columns/${done.id}/archive`);
    server.advance(DAY);
    await lead.delete(`${path}/columns/${done.id}?replacementId=${toDo.id}`);
    return { ...board, doneAt };
  }

  it('stays filed as done, and brings its column back with it', async () => {
    const board = await boardWithoutItsDoneColumn();
    const { path, cards, doneAt } = board;
    expect((await sam.get(`${path}/archive`)).items).toMatchObject([
      { done: true, column: { name: 'Done' } },
    ]);
    expect(await layoutOf(sam, board)).toEqual([['Open'], []]);

    expect(await sam.post(`${cards.Old.path}/restore`)).toMatchObject({ progress: 100, doneAt });
    expect(await layoutOf(sam, board)).toEqual([['Open'], [], ['Old']]);
    expect(await sam.get(path)).toMatchObject({ progress: 50 });
  });

  it('is restored to another done column if there is one', async () => {
    const { path, cards, doneAt } = await boardWithoutItsDoneColumn();
    const shipped = await lead.post(`${path}/columns`, { name: 'Shipped', isDone: true });

    expect(await sam.post(`${cards.Old.path}/restore`)).toMatchObject({
      columnId: shipped.id,
      doneAt,
    });
    expect((await sam.get(path)).columns).toHaveLength(3);
  });
});
