import { CARD_LIMIT } from '@office/core/boards';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { boards } from './tables';
import { foundTeam, historyOf, layoutOf } from './testing/team';

const server = serveForTests();

let team, lead, sam, fin;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  ({ lead, sam, fin } = team);
});

/** Sales works on the first, and Finance on the second. */
async function twoBoards() {
  const [source, target] = [await team.boardWith(['A']), await team.boardWith(['X'])];
  await lead.put(`${target.path}/shares`, { departmentIds: [team.finance.id] });
  return { source, target, task: source.cards.A };
}

describe('moving a task to another board', () => {
  it('says first who gains and loses it, then takes everything along', async () => {
    const { source, target, task } = await twoBoards();
    const label = ({ path }, name) => lead.post(`${path}/labels`, { name });
    const [bug, idea] = [await label(source, 'Bug'), await label(source, 'Idea')];
    const namesake = await label(target, 'bug');
    const labelIds = [bug.id, idea.id];
    await sam.patch(task.path, { assigneeId: sam.id, labelIds, columnId: source.doing.id });
    await sam.post(`${task.path}/checklist`, { text: 'Step' });
    await sam.post(`${task.path}/comments`, { text: 'Hello' });
    const stream = await server.follow(sam);

    expect(await lead.get(`${task.path}/transfer?boardId=${target.id}`)).toMatchObject({
      gainSight: { count: 1, first: [{ id: fin.id }] },
      loseSight: { count: 1, first: [{ id: sam.id }] },
      losesOwner: true,
      lostLabels: [idea],
    });
    const { version } = await lead.get(task.path);
    expect(await lead.patch(task.path, { boardId: target.id, title: 'B', version })).toMatchObject({
      boardId: target.id,
      assigneeId: null,
      labelIds: [namesake.id],
      checklist: [{ text: 'Step' }],
    });
    expect(await layoutOf(fin, target)).toEqual([['X'], ['B'], []]);
    expect(await sam.get(source.path)).toMatchObject({ taskCount: 0, tasks: [] });
    expect(await sam.refusal('GET', task.path)).toMatchObject({ status: 404 });
    expect((await fin.get(`${task.path}/comments`)).items).toMatchObject([{ text: 'Hello' }]);
    expect((await historyOf(fin, task)).slice(-5)).toEqual([
      ['stepAdded', null, 'Step'],
      ['board', null, null],
      ['labelsRemoved', 'Idea', null],
      ['assigneeId', sam.id, null],
      ['title', 'A', 'B'],
    ]);
    await expect
      .poll(() => stream.changes)
      .toContainEqual(expect.objectContaining({ id: task.id, parentId: source.id }));
  });

  it('is for its board’s owner, and to a board with room on which they work', async () => {
    const { source, target, task } = await twoBoards();
    const { admin } = team;
    const [unseen, viewed] = [await team.boardWith([], admin), await team.boardWith([], admin)];
    await admin.put(`${viewed.path}/shares`, {
      departmentIds: [],
      viewers: { memberIds: [lead.id] },
    });
    await server.services.database.connection((db) =>
      db.update(boards).set({ cardCount: CARD_LIMIT }).where(eq(boards.id, target.id)),
    );
    const before = await lead.get(source.path);
    const refusal = (person, { id }) => person.refusal('PATCH', task.path, { boardId: id });

    expect(await refusal(sam, unseen)).toMatchObject({ status: 403 });
    expect(await refusal(lead, unseen)).toHaveProperty('fields.boardId');
    expect(await refusal(lead, viewed)).toMatchObject({ status: 403 });
    expect(await refusal(lead, target)).toMatchObject({ status: 409, code: 'too_many_tasks' });
    expect(await lead.get(source.path)).toEqual(before);
    expect(await historyOf(lead, task)).toHaveLength(1);
  });

  it('keeps both boards’ counts when moves cross and colleagues finish the same tasks', async () => {
    for (let round = 0; round < 5; round += 1) {
      const [one, other] = [await team.boardWith(['A']), await team.boardWith(['X'])];
      const replies = await Promise.all([
        lead.request('PATCH', one.cards.A.path, { boardId: other.id }),
        lead.request('PATCH', other.cards.X.path, { boardId: one.id }),
        sam.request('POST', `${one.cards.A.path}/archive`),
        sam.request('PATCH', other.cards.X.path, { columnId: other.done.id }),
      ]);

      expect(Math.max(...replies.map(({ status }) => status))).toBeLessThan(500);
      for (const { path } of [one, other]) {
        const { tasks, taskCount, doneCount } = await sam.get(path);
        const done = tasks.filter(({ progress }) => progress === 100);
        expect([taskCount, doneCount]).toEqual([tasks.length, done.length]);
      }
    }
  });
});
