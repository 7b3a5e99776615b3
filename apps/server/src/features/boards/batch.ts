import {
  TASK_LABEL_LIMIT,
  type BatchEdit,
  type BatchResult,
  type BoardColumn,
  type BoardOutline,
} from '@office/core/boards';
import { and, eq, isNotNull } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict, invalid } from '../../http/refusal';
import { movedToEnd } from './cardOrder';
import { changeCards } from './changeCards';
import { assignerFor, chosenAssignee } from './members';
import { assertLabels, chosenColumn, lockBoard } from './outline';
import { assertWorkable } from './policy';
import { selectCards, type CardChange, type StoredCard } from './storedCards';
import { tasks } from './tables';
import { findResult, keepUndo } from './undo';

/** In the order of their board. */
async function chosenCards(
  context: MemberContext,
  board: BoardOutline,
  { taskIds, archived }: BatchEdit,
): Promise<StoredCard[]> {
  const which = and(eq(tasks.boardId, board.id), isAnyOf(tasks.id, taskIds));
  const cards = await selectCards(context, which);
  const foundIds = new Set(cards.map(({ id }) => id));
  const strayId = taskIds.find((id) => !foundIds.has(id));
  if (strayId) throw invalid({ taskIds: `The task ${strayId} is not on this board.` });

  const gone = cards.find(({ archivedAt }) => archivedAt);
  if (gone && !archived) {
    throw conflict('task_archived', 'One of these tasks has been archived, so none was changed.', {
      taskIds: `The task ${gone.id} is archived. Restore it first.`,
    });
  }
  return board.columns.flatMap(({ id }) =>
    cards.filter(({ columnId, archivedAt }) => columnId === id && !archivedAt),
  );
}

async function assertNoneRepeats({ db }: MemberContext, taskIds: string[]): Promise<void> {
  const [task] = await db
    .select({ title: tasks.title })
    .from(tasks)
    .where(and(isAnyOf(tasks.id, taskIds), isNotNull(tasks.repeat)))
    .limit(1);
  if (task) throw invalid({ dueDate: `“${task.title}” repeats, so it needs a due date.` });
}

function firstColumn({ columns }: BoardOutline, done: boolean): BoardColumn {
  const column = columns.find(({ isDone }) => isDone === done);
  if (column) return column;
  throw done
    ? conflict('no_done_column', 'No column of this board counts as done. Its owner can mark one.')
    : conflict('no_open_column', 'Every column of this board counts as done.');
}

/** The cards that are already where they should be keep their places. */
async function moves(
  context: MemberContext,
  board: BoardOutline,
  cards: StoredCard[],
  { columnId, done }: BatchEdit,
): Promise<CardChange<StoredCard>[]> {
  if (done !== undefined) {
    const moving = cards.filter(({ doneAt }) => Boolean(doneAt) !== done);
    return movedToEnd(context, moving, firstColumn(board, done));
  }
  if (!columnId) return [];
  const moving = cards.filter((card) => card.columnId !== columnId);
  return movedToEnd(context, moving, chosenColumn(board.columns, columnId, 'columnId'));
}

function labelIdsAfter(card: StoredCard, edit: BatchEdit): string[] {
  const labelIds = [...new Set([...card.labelIds, ...(edit.addLabelIds ?? [])])]
    .filter((id) => !edit.removeLabelIds?.includes(id))
    .sort();
  if (labelIds.length > TASK_LABEL_LIMIT) {
    throw invalid({ addLabelIds: `A task has at most ${TASK_LABEL_LIMIT} labels.` });
  }
  return labelIds;
}

function edited({ caller, now }: MemberContext, card: StoredCard, edit: BatchEdit): StoredCard {
  const { assigneeId = card.assigneeId, dueDate = card.dueDate } = edit;
  return {
    ...card,
    assigneeId,
    assignerId: assigneeId === card.assigneeId ? card.assignerId : assignerFor(assigneeId, caller),
    dueDate,
    labelIds: labelIdsAfter(card, edit),
    archivedAt: edit.archived ? now : null,
  };
}

export async function editBatch(
  context: MemberContext,
  boardId: string,
  edit: BatchEdit,
): Promise<BatchResult> {
  const board = await lockBoard(context, boardId);
  assertWorkable(board, context.caller);
  const earlier = edit.changeId && (await findResult(context, boardId, edit.changeId));
  if (earlier) return earlier;

  const cards = await chosenCards(context, board, edit);
  assertLabels(board, edit.addLabelIds, 'addLabelIds');
  assertLabels(board, edit.removeLabelIds, 'removeLabelIds');
  await chosenAssignee(context, board, edit.assigneeId);
  if (edit.dueDate === null) await assertNoneRepeats(context, edit.taskIds);

  const moved = new Map(
    (await moves(context, board, cards, edit)).map(({ before, after }) => [before, after]),
  );
  const changes = await changeCards(
    context,
    board,
    cards.map((before) => ({ before, after: edited(context, moved.get(before) ?? before, edit) })),
  );
  const changeId =
    changes.length > 0 ? await keepUndo(context, boardId, changes, edit.changeId) : null;
  return { count: changes.length, changeId };
}
