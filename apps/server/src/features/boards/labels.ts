import { randomUUID } from 'node:crypto';

import {
  LABEL_LIMIT,
  spareColor,
  type BoardOutline,
  type Label,
  type LabelEdit,
  type NewLabel,
} from '@office/core/boards';
import { isEmpty } from '@office/core/common';
import { and, arrayContains, eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict, found } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { publishChange } from '../live';
import { changeCards } from './changeCards';
import { cardsOn } from './getTask';
import { carryOn, selectPart } from './manyCards';
import { assertNameFree, lockBoard } from './outline';
import { assertManageable, assertWorkable } from './policy';
import { boardSubject } from './subject';
import { boardLabels, tasks } from './tables';

interface LabelPath {
  /** The board's. */
  id: string;
  labelId: string;
}

function labelOf({ labels }: BoardOutline, labelId: string): Label {
  return found(labels.filter(({ id }) => id === labelId));
}

export async function createLabel(
  context: MemberContext,
  boardId: string,
  { id = randomUUID(), name, color }: NewLabel,
): Promise<Label> {
  const board = await lockBoard(context, boardId);
  assertWorkable(board, context.caller);

  const label = { id, boardId, name, color: color ?? spareColor(board.labels), version: 1 };
  const isNew = await createOnce(context.db, boardLabels, ['boardId'], label);
  if (!isNew) return labelOf(board, id);
  if (board.labels.length >= LABEL_LIMIT) {
    throw conflict('too_many_labels', `A board has at most ${LABEL_LIMIT} labels.`);
  }
  assertNameFree(board.labels, name, 'label');
  publishChange(context, boardSubject, board);
  return label;
}

export async function editLabel(
  context: MemberContext,
  { id, labelId }: LabelPath,
  edit: LabelEdit,
): Promise<Label> {
  const board = await lockBoard(context, id);
  const stored = labelOf(board, labelId);
  assertManageable(board, context.caller);
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const label = { ...stored, ...changes, version: stored.version + 1 };
  const others = board.labels.filter((other) => other !== stored);
  assertNameFree(others, label.name, 'label');
  await context.db.update(boardLabels).set(label).where(eq(boardLabels.id, labelId));
  publishChange(context, boardSubject, board);
  return label;
}

/** Archived tasks, which have no limit, keep its id. `withKnownLabels` drops it when they are read. */
export async function deleteLabel(
  context: MemberContext,
  { id, labelId }: LabelPath,
): Promise<void> {
  const board = await lockBoard(context, id);
  const label = labelOf(board, labelId);
  assertManageable(board, context.caller);

  const hasIt = arrayContains(tasks.labelIds, [label.id]);
  const { cards, moreRemain } = await selectPart(context, and(cardsOn(id), hasIt));
  await changeCards(
    context,
    board,
    cards.map((before) => ({
      before,
      after: { ...before, labelIds: before.labelIds.filter((other) => other !== label.id) },
    })),
  );
  if (moreRemain) return carryOn(context, (next) => deleteLabel(next, { id, labelId }));
  await context.db.delete(boardLabels).where(eq(boardLabels.id, label.id));
  publishChange(context, boardSubject, board);
}
