import type { BoardColumn, BoardOutline, Label, SharedWith } from '@office/core/boards';
import { namesakeIn } from '@office/core/common';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import { jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { conflictAt, found, invalid } from '../../http/refusal';
import { idsIn } from '../organization';
import { visibleBoard } from './policy';
import { boardColumns, boardLabels, boards } from './tables';

export const identityFields = {
  id: boards.id,
  ownerId: boards.ownerId,
  name: boards.name,
  kind: boards.kind,
  archivedAt: boards.archivedAt,
  version: boards.version,
};

export const columnFields = {
  id: boardColumns.id,
  boardId: boardColumns.boardId,
  name: boardColumns.name,
  position: boardColumns.position,
  isDone: boardColumns.isDone,
  version: boardColumns.version,
};

const label = jsonObject<Label>({
  id: boardLabels.id,
  boardId: boardLabels.boardId,
  name: boardLabels.name,
  color: boardLabels.color,
  version: boardLabels.version,
});

/** The labels that meet a condition, by name. */
export function labelsWhere(which: SQL): SQL<Label[]> {
  const byName = sql`lower(${boardLabels.name}) collate "C"`;
  return subquery(sql`select ${jsonList(label, byName)} from ${boardLabels} where ${which}`);
}

/** A condition on `boardColumns` that leaves out the deleted ones. */
export function columnsOn(boardId: SQLWrapper | string): SQL {
  return sql`(${boardColumns.boardId} = ${boardId} and ${boardColumns.replacementId} is null)`;
}

export const shareFields = {
  departmentIds: idsIn(boards.audience, 'departmentIds'),
  memberIds: idsIn(boards.audience, 'memberIds'),
  viewers: jsonObject<SharedWith>({
    departmentIds: idsIn(boards.viewers, 'departmentIds'),
    memberIds: idsIn(boards.viewers, 'memberIds'),
  }),
};

export const outlineFields = {
  ...identityFields,
  ...shareFields,
  columns: subquery<BoardColumn[]>(
    sql`select ${jsonList(jsonObject<BoardColumn>(columnFields), boardColumns.position)}
      from ${boardColumns} where ${columnsOn(boards.id)}`,
  ),
  labels: labelsWhere(eq(boardLabels.boardId, boards.id)),
};

const selectOutline = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select(outlineFields)
    .from(boards)
    .where(and(eq(boards.id, slots.id), visibleBoard(slots))),
);

export function getOutline({ db, caller }: MemberContext, id: string): Promise<BoardOutline> {
  return selectOutline(db, { ...caller, id }).then(found);
}

export async function findOutline(
  { db, caller }: MemberContext,
  id: string,
): Promise<BoardOutline | undefined> {
  return (await selectOutline(db, { ...caller, id })).at(0);
}

/** One lock covers a board, its columns and its tasks. What is read after it is current. */
export function lockBoard(context: MemberContext, id: string): Promise<BoardOutline> {
  lockRow(context.db, boards, id);
  return getOutline(context, id);
}

/** The column that a request names at `field`. */
export function chosenColumn(
  columns: BoardColumn[],
  id: string | undefined,
  field: string,
): BoardColumn {
  const column = columns.find((candidate) => candidate.id === id);
  if (!column) throw invalid({ [field]: 'Choose a column of this board.' });
  return column;
}

export function assertLabels(board: BoardOutline, ids: string[] | undefined, field: string): void {
  if (ids?.some((id) => !board.labels.some((known) => known.id === id))) {
    throw invalid({ [field]: 'Choose from the labels of this board.' });
  }
}

/** A task without the labels that were deleted while it was archived. */
export function withKnownLabels<Card extends { labelIds: string[] }>(
  card: Card,
  { labels }: Pick<BoardOutline, 'labels'>,
): Card {
  const labelIds = card.labelIds.filter((id) => labels.some((known) => known.id === id));
  return { ...card, labelIds };
}

export function assertNameFree(
  others: { name: string }[],
  name: string,
  noun: 'column' | 'label',
): void {
  if (!namesakeIn(others, name)) return;
  const message =
    noun === 'column'
      ? `This board already has a column called “${name}”.`
      : `This board already has a label called “${name}”.`;
  throw conflictAt('name', 'name_taken', message);
}
