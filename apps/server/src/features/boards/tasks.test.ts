import { randomUUID } from 'node:crypto';

import { BoardDetail, CARD_LIMIT, Task } from '@office/core/boards';
import { DAY, HOUR } from '@office/core/common';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { countStatements } from '../../testing/statements';
import { boards, tasks } from './tables';
import { foundTeam, historyOf, layoutOf } from './testing/team';

const server = serveForTests();
const query = (work) => server.services.database.connection(work);
const titlesIn = ({ items }) => items.map(({ title }) => title);

let team, lead, sam, fin;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam, fin } = team);
});

describe('a task', () => {
  it('is created once, last in the first column, and its owner is told', async () => {
    const { path, toDo } = await team.boardWith(['A']);
    const body = { id: randomUUID(), title: 'B', assigneeId: sam.id, dueDate: '2027-06-15' };
    const [task, again] = await Promise.all([
      lead.post(`${path}/tasks`, body),
      lead.post(`${path}/tasks`, body),
    ]);

    expect(task).toMatchObject({ ...body, columnId: toDo.id, position: 1, progress: 0 });
    expect(again).toEqual(task);
    expect(Task.parse(task)).toEqual(task);
    expect(await historyOf(sam, task)).toEqual([['created', null, 'B']]);
    expect(await server.noticesTo(sam, task.id)).toEqual(['task_assigned']);
    expect(await sam.refusal('POST', `${path}/tasks`, body)).toMatchObject({ status: 409 });
    const board = await sam.get(path);
    expect(BoardDetail.parse(board)).toEqual(board);
    expect(board.tasks[1]).toMatchObject(body);
  });

  it('has a history row for each change, with who, from and to', async () => {
    const { cards, doing } = await team.boardWith(['A']);
    const { path } = cards.A;
    await sam.patch(path, {
      title: 'Plan',
      description: 'Why',
      assigneeId: lead.id,
      dueDate: '2027-06-15',
      progress: 30,
    });
    await sam.patch(path, { columnId: doing.id, dueDate: null, title: 'Plan' });

    expect(await historyOf(lead, cards.A)).toEqual([
      ['created', null, 'A'],
      ['title', 'A', 'Plan'],
      ['description', null, 'Why'],
      ['assigneeId', null, lead.id],
      ['dueDate', null, '2027-06-15'],
      ['progress', '0', '30'],
      ['column', 'To do', 'In progress'],
      ['dueDate', '2027-06-15', null],
    ]);
    const { nextCursor } = await lead.get(`${path}/events?limit=4`);
    expect((await lead.get(`${path}/events?cursor=${nextCursor}`)).items[0]).toMatchObject({
      actor: { displayName: 'Sam Sales' },
      toPerson: { displayName: 'Lea Lead' },
      at: server.now,
    });
  });

  it('refuses bad input by name, with no change and no history', async () => {
    const [board, other] = [await team.boardWith(['A', 'B']), await team.boardWith(['X'])];
    const { A, B } = board.cards;
    const before = await sam.get(board.path);

    for (const [field, edit] of [
      ['progress', { progress: 101 }],
      ['progress', { progress: -1 }],
      ['progress', { progress: 0.5 }],
      ['title', { title: 'a\0b' }],
      ['dueDate', { dueDate: '2027-02-30' }],
      ['columnId', { columnId: other.done.id }],
      ['columnId', { beforeTaskId: B.id }],
      ['beforeTaskId', { columnId: board.done.id, beforeTaskId: other.cards.X.id }],
      ['beforeTaskId', { columnId: board.done.id, beforeTaskId: B.id }],
      ['beforeTaskId', { columnId: board.toDo.id, beforeTaskId: A.id }],
      ['assigneeId', { columnId: board.done.id, assigneeId: fin.id }],
    ]) {
      expect(await sam.refusal('PATCH', A.path, edit)).toMatchObject({
        status: 400,
        fields: { [field]: expect.any(String) },
      });
    }
    for (const bad of [{ assigneeId: fin.id }, { columnId: other.toDo.id }]) {
      expect(
        await sam.refusal('POST', `${board.path}/tasks`, { title: 'C', ...bad }),
      ).toMatchObject({ status: 400 });
    }
    expect(await sam.get(board.path)).toEqual(before);
    expect(await historyOf(sam, A)).toHaveLength(1);
  });

  it('refuses a stale edit, which moves and ticks never make', async () => {
    const { cards, doing } = await team.boardWith(['A']);
    const { path, version } = cards.A;
    await sam.patch(path, { columnId: doing.id });
    await sam.post(`${path}/checklist`, { text: 'Step' });

    const edited = await lead.patch(path, { description: 'Mine', version });
    expect(await lead.patch(path, { description: 'Mine', version })).toEqual(edited);
    expect(await sam.refusal('PATCH', path, { description: 'Theirs', version })).toMatchObject({
      status: 409,
      code: 'conflict',
    });
  });

  it('is at 100 in a done column, and gets its own progress back on leaving it', async () => {
    const { id, cards, done, doing } = await team.boardWith(['A', 'B', 'C']);
    const { path } = cards.A;
    const listed = async () =>
      (await sam.get('/boards?limit=100')).items.find((board) => board.id === id);
    await sam.patch(path, { progress: 40 });

    const moved = await sam.patch(path, { columnId: done.id });
    expect(moved).toEqual({ ...(await sam.get(path)), progress: 100 });
    await sam.patch(cards.B.path, { columnId: done.id });
    expect(await listed()).toMatchObject({ progress: 66 });
    expect(await sam.refusal('PATCH', path, { progress: 50 })).toMatchObject({ code: 'task_done' });
    expect(await sam.patch(path, { columnId: doing.id })).toMatchObject({ progress: 40 });
    expect(await listed()).toMatchObject({ progress: 33 });
  });

  it('keeps an older description plain until that is edited', async () => {
    const { id, path } = (await team.boardWith(['A'])).cards.A;
    const plain = { description: '2 * 3 * 4', descriptionFormat: 'plain' } as const;
    await query((db) => db.update(tasks).set(plain).where(eq(tasks.id, id)));

    expect(await sam.patch(path, { title: 'B' })).toMatchObject(plain);
    expect(await sam.patch(path, { description: '*New*' })).toMatchObject({
      descriptionFormat: 'markdown',
    });
  });

  it('keeps a checklist', async () => {
    const { A, B } = (await team.boardWith(['A', 'B'])).cards;
    const body = { id: randomUUID(), text: 'Draft' };
    await Promise.all([
      sam.post(`${A.path}/checklist`, body),
      sam.post(`${A.path}/checklist`, body),
    ]);
    const spare = await sam.post(`${A.path}/checklist`, { text: 'Spare' });
    await lead.patch(`${A.path}/checklist/${body.id}`, { text: 'Write', done: true });
    await lead.delete(`${A.path}/checklist/${spare.id}`);

    expect((await sam.get(A.path)).checklist).toMatchObject([
      { id: body.id, text: 'Write', done: true },
    ]);
    expect((await historyOf(sam, A)).map(([change]) => change).join(' ')).toBe(
      'created stepAdded stepAdded stepRenamed stepTicked stepRemoved',
    );
    expect(await sam.refusal('DELETE', `${B.path}/checklist/${body.id}`)).toMatchObject({
      status: 404,
    });
  });

  it('takes comments that reach its owner and those mentioned, while they see it', async () => {
    const board = await team.boardWith(['A']);
    const { id, path } = board.cards.A;
    const inboxOf = async (person) =>
      (await person.get('/inbox')).items.filter(({ subjectId }) => subjectId === id);
    await lead.put(`${board.path}/shares`, { departmentIds: [], memberIds: [sam.id, fin.id] });
    await sam.patch(path, { assigneeId: sam.id });

    await lead.post(`${path}/comments`, { text: `Ask <@${fin.id}>` });
    expect(await inboxOf(sam)).toMatchObject([{ kind: 'comment', title: 'A' }]);
    expect(await inboxOf(fin)).toMatchObject([{ kind: 'mention', title: 'A' }]);
    await lead.put(`${board.path}/shares`, { departmentIds: [], memberIds: [] });
    expect(await inboxOf(fin)).toEqual([]);
    for (const part of ['', '/comments', '/events']) {
      expect(await fin.refusal('GET', path + part)).toMatchObject({ status: 404 });
    }
  });
});

describe('the archive', () => {
  it('counts a task toward progress only if it was done, and gives it back', async () => {
    const board = await team.boardWith(['A', 'B', 'C', 'D']);
    const { path, cards, toDo, done } = board;
    await sam.patch(cards.A.path, { columnId: done.id });
    expect(await sam.refusal('POST', `${path}/columns/${toDo.id}/archive`)).toMatchObject({
      status: 409,
    });

    expect(await sam.post(`${path}/columns/${done.id}/archive`)).toEqual({ count: 1 });
    server.advance(HOUR);
    await Promise.all([sam.post(`${cards.B.path}/archive`), lead.post(`${cards.B.path}/archive`)]);
    expect(await sam.get(path)).toMatchObject({ progress: 33, archivedCount: 2 });
    expect(titlesIn(await sam.get(`${path}/archive`))).toEqual(['B', 'A']);
    expect(await sam.refusal('PATCH', cards.B.path, { title: 'New' })).toMatchObject({
      code: 'task_archived',
    });

    await sam.post(`${cards.B.path}/restore`);
    await lead.delete(cards.A.path);
    expect(await layoutOf(sam, board)).toEqual([['C', 'D', 'B'], [], []]);
    expect(await sam.get(path)).toMatchObject({ progress: 0, taskCount: 3, archivedCount: 0 });
    expect((await historyOf(sam, cards.B)).map(([change]) => change)).toEqual([
      'created',
      'archived',
      'restored',
    ]);
  });

  it('makes room on a full board', async () => {
    const { id, path, cards } = await team.boardWith(['A']);
    await query((db) => db.update(boards).set({ cardCount: CARD_LIMIT }).where(eq(boards.id, id)));
    const full = { status: 409, code: 'too_many_tasks' };

    expect(await sam.refusal('POST', `${path}/tasks`, { title: 'B' })).toMatchObject(full);
    await sam.post(`${cards.A.path}/archive`);
    await sam.post(`${path}/tasks`, { title: 'B' });
    expect(await sam.refusal('POST', `${cards.A.path}/restore`)).toMatchObject(full);
  });
});

it('lists my tasks across boards by due date', async () => {
  const me = await team.hire('Mia Mine', { department: team.sales });
  const [one, other] = [await team.boardWith(['Not mine']), await team.boardWith()];
  const add = (board, title, fields) =>
    lead.post(`${board.path}/tasks`, { title, assigneeId: me.id, ...fields });
  await add(one, 'Someday', {});
  await add(other, 'Someday', {});
  await add(one, 'Später', { dueDate: '2027-03-09' });
  await add(other, 'Finished', { dueDate: '2027-03-02', columnId: other.done.id });

  const first = await me.get('/tasks?limit=3');
  expect(titlesIn(first)).toEqual(['Finished', 'Später', 'Someday']);
  expect(first.items[0]).toMatchObject({
    boardName: 'Launch',
    done: true,
    column: { name: 'Done' },
  });
  expect(titlesIn(await me.get(`/tasks?cursor=${first.nextCursor}`))).toEqual(['Someday']);
  expect(titlesIn(await me.get('/tasks?dueFrom=2027-03-02&dueTo=2027-03-09'))).toEqual([
    'Finished',
    'Später',
  ]);
  expect(titlesIn(await me.get('/tasks?dueFrom=2027-03-01&done=false'))).toEqual(['Später']);
  expect(titlesIn(await me.get('/tasks?q=spater'))).toEqual(['Später']);
});

it('counts the tasks done in each of the viewer’s weeks, archived ones too', async () => {
  const { path, cards, done } = await team.boardWith(['A', 'B']);
  await sam.patch(cards.A.path, { columnId: done.id });
  await sam.post(`${cards.A.path}/archive`);
  server.advance(8 * DAY);
  await sam.patch(cards.B.path, { columnId: done.id });
  const lastWeeks = async (zone) =>
    (await sam.get(`${path}/done-by-week?timeZone=${zone}`)).items.slice(-3);

  expect(await lastWeeks('UTC')).toEqual([
    { startDate: '2027-02-22', doneCount: 0 },
    { startDate: '2027-03-01', doneCount: 1 },
    { startDate: '2027-03-08', doneCount: 1 },
  ]);
  expect((await lastWeeks('Pacific/Honolulu')).map(({ doneCount }) => doneCount)).toEqual([
    1, 0, 1,
  ]);
});

it('needs no more statements for many cards than for few', async () => {
  async function statementsWith(count) {
    const titles = Array.from({ length: count }, (_, index) => String(index));
    const { path, cards, toDo, done } = await team.boardWith(titles);
    return [
      await countStatements(() => lead.get(path)),
      await countStatements(() =>
        lead.patch(cards[1].path, { columnId: toDo.id, beforeTaskId: cards[0].id }),
      ),
      await countStatements(() =>
        lead.delete(`${path}/columns/${toDo.id}?replacementId=${done.id}`),
      ),
      await countStatements(() => lead.post(`${path}/columns/${done.id}/archive`)),
    ];
  }
  expect(await statementsWith(20)).toEqual(await statementsWith(2));
});

describe('moving cards', () => {
  const TITLES = ['A', 'B', 'C', 'D', 'E'];
  const wish = fc.record({
    title: fc.constantFrom(...TITLES),
    column: fc.nat(2),
    index: fc.nat(4),
  });

  function aimed(layout, { title, column, index }) {
    return { title, column, before: layout[column].filter((other) => other !== title)[index] };
  }

  /** The rule in plain lists: what a series of moves leaves, and which are refused or idle. */
  function play(start, moves) {
    let layout = start;
    const [refused, effective] = [[], []];
    for (const move of moves) {
      const next = layout.map((titles) => titles.filter((title) => title !== move.title));
      const target = next[move.column];
      const index = move.before ? target.indexOf(move.before) : target.length;
      target.splice(index, 0, move.title);
      if (index < 0) refused.push(move);
      else if (JSON.stringify(next) !== JSON.stringify(layout)) effective.push(move);
      if (index >= 0) layout = next;
    }
    return { layout, refused, effective };
  }

  const send = (person, { cards, toDo, doing, done }, { title, column, before }) =>
    person.request('PATCH', cards[title].path, {
      columnId: [toDo, doing, done][column].id,
      beforeTaskId: cards[before]?.id,
    });

  it('ends as if two people’s simultaneous moves had come one after the other', async () => {
    const rounds = fc.array(fc.tuple(wish, wish, fc.boolean()), { minLength: 6, maxLength: 10 });
    const property = fc.asyncProperty(rounds, async (wishes) => {
      const board = await team.boardWith(TITLES);
      let layout = [TITLES, [], []];
      let rowCounts = TITLES.map(() => 1);

      for (const [mine, theirs, sameGap] of wishes) {
        const first = aimed(layout, mine);
        const moves = [first, sameGap ? { ...first, title: theirs.title } : aimed(layout, theirs)];
        const replies = await Promise.all([
          send(lead, board, moves[0]),
          send(sam, board, moves[1]),
        ]);

        const outcomes = [moves, moves.toReversed()].map((order) => {
          const { refused, effective, ...played } = play(layout, order);
          return {
            ...played,
            progress: 20 * played.layout[2].length,
            statuses: moves.map((move) => (refused.includes(move) ? 400 : 200)),
            rowCounts: TITLES.map(
              (title, index) =>
                rowCounts[index] + effective.filter((move) => move.title === title).length,
            ),
          };
        });
        layout = await layoutOf(sam, board);
        rowCounts = await Promise.all(
          TITLES.map(async (title) => (await historyOf(sam, board.cards[title])).length),
        );
        const { progress } = await sam.get(board.path);
        expect(outcomes).toContainEqual({
          layout,
          progress,
          rowCounts,
          statuses: replies.map(({ status }) => status),
        });
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 8 });
  });

  it('keeps order and short keys over many drops into one gap, touching only cards nearby', async () => {
    const titles = Array.from({ length: 70 }, (_, index) => `Card ${index}`);
    const board = await team.boardWith(titles);
    const storedKeys = () =>
      query((db) =>
        db
          .select({ id: tasks.id, key: tasks.sortKey })
          .from(tasks)
          .where(eq(tasks.boardId, board.id))
          .orderBy(tasks.sortKey),
      );
    const before = await storedKeys();

    let layout = [titles, [], []];
    for (let count = 0; count < 170; count += 1) {
      const move = aimed(layout, { title: layout[0][36], column: 0, index: 35 });
      await send(sam, board, move);
      ({ layout } = play(layout, [move]));
      if (count % 10 === 0) expect(await layoutOf(sam, board)).toEqual(layout);
    }

    const after = await storedKeys();
    expect(await layoutOf(sam, board)).toEqual(layout);
    expect(Math.max(...after.map(({ key }) => key.length))).toBeLessThan(24);
    expect([after.slice(0, 10), after.slice(-10)]).toEqual([
      before.slice(0, 10),
      before.slice(-10),
    ]);
  });
});
