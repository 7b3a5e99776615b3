import { randomUUID } from 'node:crypto';

import type { BatchResult, BoardOutline, TaskCount } from '@office/core/boards';
import { changedFields, isEmpty, type Instant } from '@office/core/common';
import { and, eq, isNull, or, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { inColumn, inFormerPlaces } from './cardOrder';
import { changeCards, fieldsChanged, valuesOf } from './changeCards';
import { lockBoard, withKnownLabels } from './outline';
import { assertWorkable } from './policy';
import { selectCards, type CardChange, type StoredCard } from './storedCards';
import { withdrawSuccessors } from './successors';
import { boardUndos as undos, tasks } from './tables';

/** By task id: the fields that a change altered, with their values on both sides of it. */
type Undo = Record<string, CardChange<Partial<StoredCard>>>;

/** Keeps what it takes to undo the caller's change, in place of their last. Gives its id. */
export async function keepUndo(
  { db, caller }: MemberContext,
  boardId: string,
  changes: CardChange<StoredCard>[],
  changeId: string = randomUUID(),
): Promise<string> {
  const cards: Undo = {};
  for (const { before, after } of changes) {
    const fields = fieldsChanged({ before, after });
    // Cards are given new keys when their neighbours move, and that is nobody's change to them.
    const compared = fields.filter((field) => field !== 'sortKey');
    cards[after.id] = { before: valuesOf(before, fields), after: valuesOf(after, compared) };
  }
  await db
    .insert(undos)
    .values({ boardId, memberId: caller.memberId, changeId, cards })
    .onConflictDoUpdate({ target: [undos.boardId, undos.memberId], set: { changeId, cards } });
  return changeId;
}

function isKept({ caller }: MemberContext, boardId: string, changeId: string): SQL | undefined {
  return and(
    eq(undos.boardId, boardId),
    eq(undos.memberId, caller.memberId),
    eq(undos.changeId, changeId),
  );
}

/** What an earlier try of the caller's last change gave. */
export async function findResult(
  context: MemberContext,
  boardId: string,
  changeId: string,
): Promise<BatchResult | undefined> {
  const [kept] = await context.db
    .select({ cards: undos.cards })
    .from(undos)
    .where(isKept(context, boardId, changeId));
  return kept && { count: Object.keys(kept.cards as Undo).length, changeId };
}

/** The card as it was, unless the same fields have changed again or its column has gone. */
function reverted(
  board: BoardOutline,
  card: StoredCard,
  undo: Undo,
  now: Instant,
): StoredCard | undefined {
  const { before, after } = undo[card.id] ?? {};
  if (!isEmpty(changedFields(card, { archivedAt: null, ...after }))) return undefined;
  const former = withKnownLabels({ ...card, ...before }, board);
  const column = board.columns.find(({ id }) => id === former.columnId);
  return column && inColumn(former, column, now);
}

/** A task that has since begun to repeat can't go back to having no due date. */
function isUndoable(undo: Undo): SQL | undefined {
  const ids = Object.keys(undo);
  const keepingDate = ids.filter((id) => undo[id]?.before.dueDate !== null);
  return and(isAnyOf(tasks.id, ids), or(isNull(tasks.repeat), isAnyOf(tasks.id, keepingDate)));
}

export async function undoBatch(
  context: MemberContext,
  boardId: string,
  changeId: string,
): Promise<TaskCount> {
  const { db, now, caller } = context;
  const board = await lockBoard(context, boardId);
  assertWorkable(board, caller);
  const [kept] = await db
    .delete(undos)
    .where(isKept(context, boardId, changeId))
    .returning({ cards: undos.cards });
  if (!kept) throw conflict('cannot_undo', 'This change can no longer be undone.');

  const undo = kept.cards as Undo;
  const which = and(eq(tasks.boardId, boardId), isUndoable(undo));
  const wanted = (await selectCards(context, which)).flatMap((before) => {
    const after = reverted(board, before, undo, now);
    return after ? [{ before, after }] : [];
  });
  const changes = await changeCards(context, board, await inFormerPlaces(context, wanted));
  await withdrawSuccessors(context, board, changes);
  return { count: changes.length };
}
