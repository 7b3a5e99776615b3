import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { JOBS } from '../../jobs';
import { foundCompany } from '../../testing/company';
import { cutShort } from '../../testing/crowd';
import { onPostgres } from '../../testing/database';
import { serveForTests } from '../../testing/server';
import { CARDS_AT_ONCE } from './manyCards';
import { fillBoard } from './testing/fill';
import { foundTeam, historyOf } from './testing/team';

const server = serveForTests();
const COUNT = CARDS_AT_ONCE + 2;

let team, lead;
beforeAll(async () => {
  team = await foundTeam(await foundCompany(server));
  lead = team.lead;
});

/** All its cards are in its first column, and have its label. */
async function largeBoard() {
  const board = await team.boardWith(['A']);
  const label = await lead.post(`${board.path}/labels`, { name: 'Urgent' });
  await lead.patch(board.cards.A.path, { labelIds: [label.id] });
  await fillBoard(server, board.cards.A, COUNT - 1);
  const tasks = async () => (await lead.get(board.path)).tasks;
  const ids = (await tasks()).map(({ id }) => id);
  const toDoPath = `${board.path}/columns/${board.toDo.id}`;
  return { ...board, label, tasks, ids, last: { id: ids.at(-1) }, toDoPath };
}

const repeatDaily = (id) =>
  lead.patch(`/tasks/${id}`, { dueDate: '2027-03-01', repeatRule: 'daily' });
const idsIn = (column, tasks) =>
  tasks.filter(({ columnId }) => columnId === column.id).map(({ id }) => id);

describe.skipIf(onPostgres)(
  'on the embedded database, more cards than one transaction takes',
  () => {
    it('lose a deleted label before the reply', async () => {
      const { path, label, tasks, last } = await largeBoard();
      const transactions = vi.spyOn(server.services.database, 'transaction');
      onTestFinished(() => transactions.mockRestore());

      await lead.delete(`${path}/labels/${label.id}`);

      expect(transactions).toHaveBeenCalledTimes(2);
      expect((await lead.get(path)).labels).toEqual([]);
      expect((await tasks()).flatMap(({ labelIds }) => labelIds)).toEqual([]);
      expect(await historyOf(lead, last)).toEqual([['labelsRemoved', 'Urgent', null]]);
    });

    it('leave a deleted column in their order, and are archived together', async () => {
      const { path, toDoPath, doing, done, tasks, ids } = await largeBoard();
      await repeatDaily(ids[0]);

      await lead.delete(`${toDoPath}?replacementId=${done.id}`);

      expect(idsIn(done, await tasks())).toEqual(ids);
      expect(await lead.post(`${path}/columns/${done.id}/archive`)).toEqual({ count: COUNT });
      expect(await tasks()).toMatchObject([{ columnId: doing.id, dueDate: '2027-03-02' }]);
    });

    it('follow their column in and out of being done, also after a crash', async () => {
      const { toDoPath, doing, tasks, ids, last } = await largeBoard();
      const doneCount = async () =>
        (await tasks()).filter(({ progress }) => progress === 100).length;
      await repeatDaily(last.id);

      await cutShort(server, lead, 'PATCH', toDoPath, { isDone: true });
      expect([await doneCount(), idsIn(doing, await tasks()).length]).toEqual([1, 1]);
      await JOBS.followPendingColumns(server.services);
      expect(await doneCount()).toBe(COUNT);
      const { items } = await lead.get(`/tasks/${ids.at(-2)}/events`);
      expect(items).toMatchObject([{ change: 'columnMarkedDone', actorId: lead.id }]);

      await lead.patch(toDoPath, { isDone: false });
      expect(await doneCount()).toBe(0);
    });
  },
);
