import type { BoardColumn, BoardOutline } from '@office/core/boards';
import { and, eq, sql } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import { jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found, invalid } from '../../http/refusal';
import { idsIn } from '../organization';
import { visibleBoard } from './policy';
import { boardColumns, boards } from './tables';

export const identityFields = {
  id: boards.id,
  ownerId: boards.ownerId,
  name: boards.name,
  kind: boards.kind,
  archivedAt: boards.archivedAt,
};

export const columnFields = {
  id: boardColumns.id,
  boardId: boardColumns.boardId,
  name: boardColumns.name,
  position: boardColumns.position,
  isDone: boardColumns.isDone,
};

export const shareFields = {
  departmentIds: idsIn(boards.audience, 'departmentIds'),
  memberIds: idsIn(boards.audience, 'memberIds'),
};

export const outlineFields = {
  ...identityFields,
  ...shareFields,
  columns: subquery<BoardColumn[]>(
    sql`select ${jsonList(jsonObject<BoardColumn>(columnFields), boardColumns.position)}
      from ${boardColumns} where ${boardColumns.boardId} = ${boards.id}`,
  ),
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
