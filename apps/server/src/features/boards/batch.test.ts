import { randomUUID } from 'node:crypto';

import { DAY } from '@office/core/common';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { countStatements } from '../../testing/statements';
import { foundTeam, historyOf, layoutOf, noticesOn } from './testing/team';

const server = serveForTests();

let team, lead, sam, fin;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam, fin } = team);
});

const batchOf = ({ path, cards }, titles, edit) => [
  `${path}/tasks`,
  { taskIds: [...titles].map((title) => cards[title].id), ...edit },
];
const undo = (person, { path }, { changeId }) => person.post(`${path}/undo`, { changeId });

describe('a change to several tasks', () => {
  it('moves them in the board’s order, with a history each and one notice for each person', async () => {
    const board = await team.boardWith([...'ABCD']);
    const { doing, cards } = board;
    const bug = await sam.post(`${board.path}/labels`, { name: 'Bug' });
    await lead.patch(cards.D.path, { columnId: doing.id });

    const edit = { columnId: doing.id, assigneeId: sam.id, dueDate: '2027-06-15' };
    const result = await lead.patch(...batchOf(board, 'CDA', { ...edit, addLabelIds: [bug.id] }));
    expect(result.count).toBe(3);
    expect(await layoutOf(sam, board)).toEqual([['B'], [...'DAC'], []]);
    expect(await sam.get(cards.C.path)).toMatchObject({ ...edit, labelIds: [bug.id], version: 2 });
    expect((await historyOf(sam, cards.A)).slice(1)).toEqual([
      ['column', 'To do', 'In progress'],
      ['assigneeId', null, sam.id],
      ['dueDate', null, '2027-06-15'],
      ['labelsAdded', null, 'Bug'],
    ]);
    expect(await noticesOn(sam, board)).toEqual(['tasks_assigned']);

    await sam.patch(...batchOf(board, 'AB', { done: true }));
    expect(await sam.get(board.path)).toMatchObject({ progress: 50 });
    expect(await noticesOn(lead, board)).toEqual(['tasks_changed']);
    expect(await sam.patch(...batchOf(board, 'AB', { done: true }))).toEqual({
      count: 0,
      changeId: null,
    });
  });

  it('is refused whole, naming what is wrong', async () => {
    const [board, other] = [await team.boardWith([...'ABC']), await team.boardWith(['X'])];
    const { A, C } = board.cards;
    const theirs = await lead.post(`${other.path}/labels`, { name: 'Theirs' });
    await sam.post(`${C.path}/archive`);
    const before = await sam.get(board.path);
    const refusal = (edit) => sam.refusal('PATCH', ...batchOf(board, 'AB', edit));

    for (const [id, status] of [
      [other.cards.X.id, 400],
      [randomUUID(), 400],
      [C.id, 409],
    ]) {
      expect(await refusal({ taskIds: [A.id, id], done: true })).toMatchObject({
        status,
        fields: { taskIds: expect.stringContaining(id) },
      });
    }
    for (const edit of [
      { columnId: other.done.id },
      { assigneeId: fin.id },
      { addLabelIds: [theirs.id] },
      { taskIds: [] },
    ]) {
      const { fields } = await refusal({ dueDate: '2027-06-15', ...edit });
      expect(Object.keys(fields)).toEqual(Object.keys(edit));
    }
    expect(await sam.get(board.path)).toEqual(before);
  });

  it('needs no more statements for many than for few', async () => {
    async function statementsFor(titles) {
      const board = await team.boardWith([...titles]);
      const edit = { done: true, assigneeId: sam.id };
      return countStatements(() => lead.patch(...batchOf(board, titles, edit)));
    }
    expect(await statementsFor('ABCDEFGHIJ')).toBe(await statementsFor('AB'));
  });
});

describe('undoing it', () => {
  it('gives each task back its place, its fields and the time that it was done', async () => {
    const board = await team.boardWith([...'ABCD']);
    const { cards } = board;
    await sam.patch(cards.B.path, { assigneeId: lead.id, dueDate: '2027-06-01' });
    const { doneAt } = await sam.patch(cards.D.path, { columnId: board.done.id });
    const before = await sam.get(board.path);
    server.advance(DAY);

    const edit = { columnId: board.doing.id, assigneeId: sam.id, dueDate: null };
    const result = await sam.patch(...batchOf(board, 'ABD', edit));
    expect(await undo(sam, board, result)).toEqual({ count: 3 });
    expect(await sam.get(board.path)).toEqual(before);
    expect(await sam.get(cards.D.path)).toMatchObject({ doneAt });
    expect((await sam.get('/tasks?given=true')).items).toMatchObject([{ id: cards.B.id }]);
  });

  it('puts archived cards back in their places, even one that a new card has taken', async () => {
    const board = await team.boardWith([...'ABCD']);
    const result = await sam.patch(...batchOf(board, 'AD', { archived: true }));
    const { id } = await lead.post(`${board.path}/tasks`, { title: 'E' });

    await undo(sam, board, result);
    expect(await layoutOf(sam, board)).toEqual([[...'ABCDE'], [], []]);
    await sam.patch(board.cards.A.path, { columnId: board.toDo.id, beforeTaskId: id });
    expect(await layoutOf(sam, board)).toEqual([[...'BCDAE'], [], []]);
  });

  it('gives two of its cards different places when one has since taken the other’s', async () => {
    const board = await team.boardWith([...'ABC']);
    const { cards, toDo, doing } = board;
    await sam.patch(cards.B.path, { columnId: doing.id });
    await sam.patch(cards.C.path, { columnId: doing.id });
    const edit = { columnId: doing.id, dueDate: '2027-06-01' };
    const result = await sam.patch(...batchOf(board, 'AB', edit));
    await lead.patch(cards.B.path, { columnId: toDo.id });

    await undo(sam, board, result);
    const [[first, second]] = await layoutOf(sam, board);
    await sam.patch(cards.C.path, { columnId: toDo.id, beforeTaskId: cards[second].id });
    expect(await layoutOf(sam, board)).toEqual([[first, 'C', second], [], []]);
  });

  it('spares a task in which a colleague has since changed the same field', async () => {
    const board = await team.boardWith([...'AB']);
    const { A, B } = board.cards;
    const result = await sam.patch(...batchOf(board, 'AB', { dueDate: '2027-06-01' }));
    await lead.patch(A.path, { dueDate: '2027-07-01' });
    await lead.patch(B.path, { assigneeId: lead.id });

    expect(await undo(sam, board, result)).toEqual({ count: 1 });
    expect((await sam.get(board.path)).tasks).toMatchObject([
      { dueDate: '2027-07-01' },
      { dueDate: null, assigneeId: lead.id },
    ]);
  });

  it('spares the due date of a task that has since begun to repeat', async () => {
    const board = await team.boardWith([...'AB']);
    const result = await sam.patch(...batchOf(board, 'AB', { dueDate: '2027-06-01' }));
    await lead.patch(board.cards.A.path, { repeatRule: 'weekly' });

    expect(await undo(sam, board, result)).toEqual({ count: 1 });
    expect((await sam.get(board.path)).tasks).toMatchObject([
      { dueDate: '2027-06-01' },
      { dueDate: null },
    ]);
  });

  it('is still on offer when the change is sent again after a lost reply', async () => {
    const board = await team.boardWith([...'AB']);
    const changeId = randomUUID();
    const archive = () => sam.patch(...batchOf(board, 'AB', { archived: true, changeId }));
    await archive();

    expect(await archive()).toEqual({ count: 2, changeId });
    expect(await undo(sam, board, { changeId })).toEqual({ count: 2 });
  });

  it('works once, on the caller’s own last change', async () => {
    const board = await team.boardWith([...'AB']);
    const first = await sam.patch(...batchOf(board, 'A', { done: true }));
    const last = await sam.patch(...batchOf(board, 'B', { done: true }));

    await expect(undo(sam, board, first)).rejects.toThrow('cannot_undo');
    await expect(undo(lead, board, last)).rejects.toThrow('cannot_undo');
    await undo(sam, board, last);
    await expect(undo(sam, board, last)).rejects.toThrow('cannot_undo');
    expect(await layoutOf(sam, board)).toEqual([['B'], [], ['A']]);
  });
});
