import { limitedTo } from '@office/core/audiences';
import { LabelColor } from '@office/core/boards';
import { searchForm } from '@office/core/common';
import { eq } from 'drizzle-orm';
import { generateNKeysBetween } from 'fractional-indexing';

import { taskSearchText } from '../../features/boards/search';
import {
  boardColumns,
  boardLabels,
  boards,
  taskComments,
  taskEvents,
  tasks,
  taskSteps,
} from '../../features/boards/tables';
import type { Bulk, Colleague } from './bulk';

/** Shared with its owner's department, whose members own its tasks. Gives its id. */
export async function addBoard(
  { orgId, now, people, faker, someTime, insert }: Bulk,
  owner: Colleague,
  cardCount: number,
): Promise<string> {
  const { id: ownerId, departmentId } = owner;
  const team = departmentId
    ? people.filter((person) => person.departmentId === departmentId)
    : [owner];
  const boardId = faker.string.uuid();
  const name = faker.commerce.productName();
  const columns = ['To do', 'In progress', 'Done'].map((label, position) => ({
    id: faker.string.uuid(),
    boardId,
    name: label,
    position,
    isDone: label === 'Done',
  }));
  const cards = generateNKeysBetween(null, null, cardCount).map((sortKey) => {
    const column = faker.helpers.arrayElement(columns);
    const wording = { title: faker.company.buzzPhrase(), description: faker.lorem.sentences(2) };
    return {
      id: faker.string.uuid(),
      boardId,
      columnId: column.id,
      sortKey,
      ...wording,
      searchText: taskSearchText(wording),
      assigneeId: faker.helpers.arrayElement(team).id,
      dueDate: someTime().slice(0, 10),
      ownProgress: faker.number.int(90),
      doneAt: column.isDone ? someTime(-1) : null,
      creatorId: ownerId,
      updatedAt: now,
    };
  });
  const doneCount = cards.filter(({ doneAt }) => doneAt).length;

  await insert(boards, [
    {
      id: boardId,
      orgId,
      ownerId,
      name,
      sortName: searchForm(name),
      kind: 'project',
      audience: limitedTo({ departmentIds: departmentId ? [departmentId] : [] }),
      cardCount,
      taskCount: cardCount,
      doneCount,
      createdAt: now,
    },
  ]);
  await insert(boardColumns, columns);
  await insert(tasks, cards);
  await insert(
    taskEvents,
    cards.map(({ id }) => ({
      taskId: id,
      number: 1,
      actorId: ownerId,
      change: 'created' as const,
      at: now,
    })),
  );
  return boardId;
}

/** Gives every card of a board two labels, a checklist and a comment. */
export async function addCardDetails(
  { db, now, faker, insert }: Bulk,
  boardId: string,
): Promise<void> {
  const labels = LabelColor.options
    .slice(0, 2)
    .map((color) => ({ id: faker.string.uuid(), boardId, name: color, color }));
  const labelIds = labels.map(({ id }) => id).sort();
  const ticks = [true, true, false];
  const text = faker.lorem.sentence();

  await insert(boardLabels, labels);
  const cards = await db
    .update(tasks)
    .set({ labelIds, stepCount: ticks.length, doneStepCount: 2, commentCount: 1 })
    .where(eq(tasks.boardId, boardId))
    .returning({ id: tasks.id, authorId: tasks.creatorId });
  await insert(
    taskSteps,
    cards.flatMap(({ id }) =>
      ticks.map((done, position) => ({ taskId: id, text, done, position })),
    ),
  );
  const comment = { number: 1, text, searchText: searchForm(text), createdAt: now };
  await insert(
    taskComments,
    cards.map(({ id, authorId }) => ({ ...comment, subjectId: id, authorId })),
  );
}
