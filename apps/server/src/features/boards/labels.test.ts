import { randomUUID } from 'node:crypto';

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

describe('labels', () => {
  it('are made once, each with a name and a colour of its own, and listed by name', async () => {
    const { path } = await team.boardWith();
    const body = { id: randomUUID(), name: 'urgent' };
    await Promise.all([sam.post(`${path}/labels`, body), sam.post(`${path}/labels`, body)]);
    const bug = await sam.post(`${path}/labels`, { name: 'Bug' });
    const labelPath = `${path}/labels/${bug.id}`;

    expect((await sam.get(path)).labels).toMatchObject([
      { name: 'Bug', color: 'green' },
      { name: 'urgent', color: 'blue' },
    ]);
    expect(await sam.refusal('POST', `${path}/labels`, { name: 'BUG' })).toHaveProperty(
      'fields.name',
    );
    expect(await lead.refusal('PATCH', labelPath, { name: 'Urgent' })).toHaveProperty(
      'fields.name',
    );
    await lead.patch(labelPath, { color: 'red', version: bug.version });
    expect(
      await lead.refusal('PATCH', labelPath, { color: 'pink', version: bug.version }),
    ).toMatchObject({ code: 'conflict' });
  });

  it('go on tasks of their own board alone, and into their history by name', async () => {
    const [board, other] = [await team.boardWith(), await team.boardWith()];
    const label = ({ path }, name) => sam.post(`${path}/labels`, { name });
    const [bug, idea] = [await label(board, 'Bug'), await label(board, 'Idea')];
    const foreign = { title: 'B', labelIds: [(await label(other, 'Bug')).id] };

    const task = await sam.post(`${board.path}/tasks`, { title: 'A', labelIds: [bug.id] });
    await sam.patch(`/tasks/${task.id}`, { labelIds: [idea.id] });
    for (const request of [
      ['POST', `${board.path}/tasks`],
      ['PATCH', `/tasks/${task.id}`],
    ]) {
      expect(await sam.refusal(...request, foreign)).toHaveProperty('fields.labelIds');
    }
    expect((await sam.get(board.path)).tasks).toMatchObject([{ title: 'A', labelIds: [idea.id] }]);
    expect((await historyOf(sam, task)).slice(1)).toEqual([
      ['labelsAdded', null, 'Idea'],
      ['labelsRemoved', 'Bug', null],
    ]);
  });

  it('leave every task when they are deleted, archived ones too', async () => {
    const { path, cards } = await team.boardWith(['A', 'Old']);
    const { A, Old } = cards;
    const bug = await sam.post(`${path}/labels`, { name: 'Bug' });
    await sam.patch(`${path}/tasks`, { taskIds: [A.id, Old.id], addLabelIds: [bug.id] });
    await sam.post(`${Old.path}/archive`);

    await lead.delete(`${path}/labels/${bug.id}`);
    expect((await historyOf(sam, A)).at(-1)).toEqual(['labelsRemoved', 'Bug', null]);
    expect(await sam.get(Old.path)).toMatchObject({ labelIds: [] });
    expect((await sam.get(`${path}/archive`)).items).toMatchObject([{ labelIds: [] }]);
    await sam.post(`${Old.path}/restore`);
    expect((await sam.get(path)).tasks).toMatchObject([{ labelIds: [] }, { labelIds: [] }]);
  });
});
