import { reportOf, UNLABELLED, UNOWNED } from '@office/core/boards';
import { HOUR } from '@office/core/common';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { isAnyOf } from '../../db/sql';
import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { tasks } from './tables';
import { foundTeam } from './testing/team';

const server = serveForTests();
const TODAY = { date: '2027-06-16', firstDayOfWeek: 1 };
const DATES = [null, '2027-06-01', '2027-06-30'];

let team, lead, sam;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam } = team);
});

/** Each makes a request out of a board as it is, with the choices that `pick` makes. */
function requestsOn(board, other, rows, pick) {
  const path = `/boards/${board.id}`;
  const own = rows.filter(({ board_id }) => board_id === board.id);
  const row = pick(own);
  const task = `/tasks/${row?.id}`;
  const step = `${task}/checklist/${pick(row?.step_ids ?? [])}`;
  const columnId = () => pick(board.columns).id;
  const someIds = (list) => list.filter(() => pick([true, false])).map(({ id }) => id);
  const fields = () => ({ assigneeId: pick([null, lead.id, sam.id]), dueDate: pick(DATES) });
  const batch = (edit) => ['PATCH', `${path}/tasks`, { taskIds: someIds(board.tasks), ...edit }];
  const isDone = pick([true, false]);
  const name = pick([...'KLMN']);

  return {
    create: ['POST', `${path}/tasks`, { title: name, columnId: columnId(), ...fields() }],
    edit: ['PATCH', task, { ...fields(), labelIds: someIds(board.labels) }],
    repeat: ['PATCH', task, { dueDate: DATES[1], repeatRule: 'weekly' }],
    move: ['PATCH', task, { columnId: columnId() }],
    transfer: ['PATCH', task, { boardId: other.id }],
    archive: ['POST', `${task}/archive`],
    restore: ['POST', `/tasks/${pick(own.filter(({ archived_at }) => archived_at))?.id}/restore`],
    delete: ['DELETE', task],
    comment: ['POST', `${task}/comments`, { text: name }],
    uncomment: ['DELETE', `/task-comments/${pick(own.flatMap(({ comment_ids }) => comment_ids))}`],
    addStep: ['POST', `${task}/checklist`, { text: name }],
    tickStep: ['PATCH', step, { done: isDone }],
    removeStep: ['DELETE', step],
    makeTask: ['POST', `${step}/task`],
    moveMany: batch({ columnId: columnId() }),
    finishMany: batch({ done: isDone }),
    editMany: batch({ ...fields(), addLabelIds: someIds(board.labels) }),
    archiveMany: batch({ archived: true }),
    undo: ['POST', `${path}/undo`, { changeId: board.lastChangeId }],
    addColumn: ['POST', `${path}/columns`, { name, isDone }],
    markColumn: ['PATCH', `${path}/columns/${columnId()}`, { isDone }],
    archiveColumn: ['POST', `${path}/columns/${columnId()}/archive`],
    deleteColumn: ['DELETE', `${path}/columns/${columnId()}?replacementId=${columnId()}`],
    addLabel: ['POST', `${path}/labels`, { name }],
    deleteLabel: ['DELETE', `${path}/labels/${pick(board.labels)?.id}`],
    share: ['PUT', `${path}/shares`, { departmentIds: someIds([team.sales]) }],
  };
}

/** The tasks as they are stored, each beside what it really has. */
async function rowsOn(boards) {
  const boardIds = boards.map(({ id }) => id);
  const { rows } = await server.services.database.connection((db) =>
    db.execute(sql`select *,
      array(select id from task_steps where task_id = tasks.id order by position) as step_ids,
      array(select id from task_steps where task_id = tasks.id and done) as ticked_ids,
      array(select id from task_comments where subject_id = tasks.id and not deleted order by number)
        as comment_ids,
      (select count(*)::int from task_events where task_id = tasks.id) as event_count
      from tasks where ${isAnyOf(tasks.boardId, boardIds)}
      order by title, updated_at, sort_key, (select name from board_columns where id = column_id)`),
  );
  return rows;
}

function tally(keys) {
  const counts = {};
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

async function expectRecountOf(board, rows) {
  const cards = rows.filter(({ archived_at }) => !archived_at);
  const done = rows.filter(({ done_at }) => done_at);
  const open = cards.filter(({ done_at }) => !done_at);
  const taskCount = done.length + open.length;
  expect(board).toMatchObject({
    taskCount,
    doneCount: done.length,
    archivedCount: rows.length - cards.length,
    progress: taskCount && Math.floor((100 * done.length) / taskCount),
  });
  const { rows: stored } = await server.services.database.connection((db) =>
    db.execute(sql`select card_count from boards where id = ${board.id}`),
  );
  expect([stored[0].card_count, board.tasks.length]).toEqual([cards.length, cards.length]);
  expect(new Set(cards.map((row) => row.column_id + row.sort_key)).size).toBe(cards.length);
  const inOrder = cards.toSorted((one, other) => (one.sort_key < other.sort_key ? -1 : 1));
  expect(board.tasks.map(({ id, position }) => [id, position])).toEqual(
    board.columns.flatMap((column) =>
      inOrder
        .filter((row) => row.column_id === column.id)
        .map(({ id }, position) => [id, position]),
    ),
  );

  for (const row of cards) {
    const { isDone } = board.columns.find(({ id }) => id === row.column_id);
    expect(board.tasks.find(({ id }) => id === row.id)).toMatchObject({
      progress: isDone ? 100 : row.own_progress,
      stepCount: row.step_ids.length,
      doneStepCount: row.ticked_ids.length,
      commentCount: row.comment_ids.length,
      labelIds: row.label_ids.filter((id) => board.labels.some((label) => label.id === id)),
    });
  }

  const report = reportOf(board, TODAY);
  const sizes = (groups) => tally(groups.flatMap(({ key, cards }) => cards.map(() => key)));
  const workerIds = board.departmentIds.length > 0 ? [lead.id, sam.id] : [lead.id];
  expect(sizes(report.byColumn)).toEqual(tally(cards.map((row) => row.column_id)));
  expect(sizes(report.openByOwner)).toEqual(
    tally(open.map((row) => workerIds.find((id) => id === row.assignee_id) ?? UNOWNED)),
  );
  expect(sizes(report.openByLabel)).toEqual(
    tally(open.flatMap(({ label_ids }) => (label_ids.length > 0 ? label_ids : UNLABELLED))),
  );
  expect(report).toMatchObject({
    openCount: open.length,
    archivedDoneCount: done.filter(({ archived_at }) => archived_at).length,
    archivedOpenCount: rows.length - taskCount,
  });
  expect(report.overdue).toHaveLength(
    open.filter((row) => row.due_date && row.due_date < TODAY.date).length,
  );
  const weeks = await lead.get(`/boards/${board.id}/done-by-week`);
  expect(weeks.items.reduce((sum, week) => sum + week.doneCount, 0)).toBe(done.length);
}

/** What a person can see change in a task. */
const faceOf = (row) =>
  JSON.stringify(
    ['board_id', 'column_id', 'assignee_id', 'due_date', 'label_ids', 'done_at', 'archived_at']
      .concat(['repeat', 'step_ids', 'done_step_count'])
      .map((name) => row[name]),
  );

function expectHistoryOfChanges(before, after) {
  for (const row of after) {
    const was = before.find(({ id }) => id === row.id) ?? { event_count: 0 };
    if (faceOf(was) !== faceOf(row)) expect(row.event_count).toBeGreaterThan(was.event_count);
  }
}

it('keeps every count, progress and report figure true through random changes', async () => {
  const kinds = Object.keys(
    requestsOn({ columns: [{}], labels: [], tasks: [] }, {}, [], ([first]) => first),
  );
  const succeeded = new Set();
  const choices = fc.array(fc.noBias(fc.nat(999)), { minLength: 23, maxLength: 23 });
  const step = fc.tuple(fc.noBias(fc.constantFrom(...kinds)), choices);

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 50, maxLength: 60 }),
    async (steps) => {
      const made = [await team.boardWith([...'ABCD']), await team.boardWith([...'XY'])];
      for (const { path, cards } of made) {
        await lead.post(`${path}/labels`, { name: 'K' });
        for (const card of Object.values(cards)) {
          await lead.post(`${card.path}/checklist`, { text: 'Step' });
        }
      }
      await lead.patch(made[0].cards.A.path, { dueDate: DATES[1], repeatRule: 'daily' });
      const boards = await Promise.all(made.map(({ path }) => lead.get(path)));
      let rows = await rowsOn(boards);

      for (const [kind, numbers] of steps) {
        let turn = 0;
        const pick = (list) => list[numbers[turn++ % numbers.length] % list.length];
        const [board, other] = pick([boards, boards, boards.toReversed()]);
        server.advance(HOUR);
        const { status, body } = await lead.request(...requestsOn(board, other, rows, pick)[kind]);
        const before = rows;
        rows = await rowsOn(boards);

        expect(status, kind).toBeLessThan(500);
        if (status >= 400) {
          expect(rows).toEqual(before);
          continue;
        }
        succeeded.add(kind);
        board.lastChangeId = body?.changeId ?? board.lastChangeId;
        expectHistoryOfChanges(before, rows);
        for (const each of kind === 'transfer' ? boards : [board]) {
          Object.assign(each, await lead.get(`/boards/${each.id}`));
          await expectRecountOf(
            each,
            rows.filter(({ board_id }) => board_id === each.id),
          );
        }
      }
    },
  );
  await fc.assert(property, { seed: 21, numRuns: 6, endOnFailure: true });
  expect(kinds.filter((kind) => !succeeded.has(kind))).toEqual([]);
});
