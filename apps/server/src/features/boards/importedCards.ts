import { randomUUID } from 'node:crypto';

import type { BoardOutline, CountedTask, Step, Task } from '@office/core/boards';
import { fold, type Instant } from '@office/core/common';
import { generateKeyBetween } from 'fractional-indexing';

import { onlyRow } from '../../db/sql';
import { inParts, type Part } from '../../db/staging';
import type { MemberContext } from '../../http/context';
import { entryTextColumns } from '../threads';
import { doneAtIn, findEnd } from './cardOrder';
import { assignerFor } from './members';
import { taskSearchText } from './search';
import { taskComments, taskEvents, tasks, taskSteps } from './tables';

/** A card of a file, within a task's limits. It names its column and its labels. */
export interface ImportedCard extends Pick<Task, 'title' | 'description' | 'dueDate'> {
  /** The same in every export. */
  key: string;
  column: string;
  labels: string[];
  /** The first owns it, and the others watch it. */
  memberIds: string[];
  progress: number;
  steps: Pick<Step, 'text' | 'done'>[];
  comments: { text: string; createdAt: Instant }[];
  isArchived: boolean;
  /** When it last changed, which stands for when it was done or archived. */
  changedAt: Instant;
}

type PlacedCard = ImportedCard & CountedTask & { id: string; columnId: string; sortKey: string };

function byName<Named extends { name: string }>(named: Named[]): Map<string, Named> {
  return new Map(named.map((each) => [fold(each.name), each]));
}

/** Puts cards last in their columns, in their order. One whose column is missing goes to the first. */
export async function placeCards(
  context: MemberContext,
  board: BoardOutline,
  cards: ImportedCard[],
): Promise<PlacedCard[]> {
  const ends = await Promise.all(
    board.columns.map(async (column) => ({
      ...column,
      lastKey: (await findEnd(context, board.id, column.id)).keyAbove,
    })),
  );
  const columns = byName(ends);
  return cards.map((card) => {
    const column = columns.get(fold(card.column)) ?? onlyRow(ends);
    column.lastKey = generateKeyBetween(column.lastKey, null);
    return {
      ...card,
      id: randomUUID(),
      columnId: column.id,
      sortKey: column.lastKey,
      doneAt: doneAtIn(column, null, card.changedAt),
      archivedAt: card.isArchived ? card.changedAt : null,
    };
  });
}

/** A file proves nothing about who wrote what, so every comment is posted by the importer. */
export function* partsOf(
  { now, caller }: MemberContext,
  board: BoardOutline,
  cards: PlacedCard[],
): Iterable<Part> {
  const { memberId } = caller;
  const labels = byName(board.labels);
  function* rows<Row>(rowsOf: (card: PlacedCard) => Row[]): Iterable<Row> {
    for (const card of cards) yield* rowsOf(card);
  }

  yield* inParts(
    tasks,
    rows(({ memberIds: [assigneeId = null, ...watcherIds], ...card }) => [
      {
        ...card,
        boardId: board.id,
        searchText: taskSearchText(card),
        assigneeId,
        assignerId: assignerFor(assigneeId, caller),
        watcherIds,
        // A task's creator watches it, and nobody wants to hear of every card that they imported.
        mutedIds: [assigneeId, ...watcherIds].includes(memberId) ? [] : [memberId],
        labelIds: card.labels.flatMap((name) => labels.get(fold(name))?.id ?? []).sort(),
        ownProgress: card.progress,
        stepCount: card.steps.length,
        doneStepCount: card.steps.filter(({ done }) => done).length,
        commentCount: card.comments.length,
        creatorId: memberId,
        updatedAt: card.changedAt,
      },
    ]),
  );
  yield* inParts(
    taskEvents,
    rows(({ id, title }) => [
      { taskId: id, number: 1, actorId: memberId, change: 'created' as const, to: title, at: now },
    ]),
  );
  yield* inParts(
    taskSteps,
    rows(({ id, steps }) => steps.map((step, position) => ({ ...step, taskId: id, position }))),
  );
  yield* inParts(
    taskComments,
    rows(({ id, comments }) =>
      comments.map(({ text, createdAt }, index) => ({
        ...entryTextColumns(text),
        subjectId: id,
        number: index + 1,
        authorId: memberId,
        createdAt,
      })),
    ),
    'indexed',
  );
}
