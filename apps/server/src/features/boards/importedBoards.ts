import { namesakeIn } from '@office/core/common';
import { randomUUID } from 'node:crypto';

import { limitedTo } from '@office/core/audiences';
import {
  COLUMN_LIMIT,
  LABEL_LIMIT,
  spareColor,
  type BoardKind,
  type BoardOutline,
  type NewLabel,
} from '@office/core/boards';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { insertRows } from '../../db/insertRows';
import { stagingDeadline, type Staged } from '../../db/staging';
import type { Caller, MemberContext } from '../../http/context';
import { publishChange } from '../live';
import { notify } from '../notices';
import { activeColleague, assertActiveMembers, holds, members, membersIn } from '../organization';
import { insertBoard } from './boards';
import { adjustCounts } from './counts';
import { partsOf, placeCards, type ImportedCard } from './importedCards';
import { getOutline } from './outline';
import { workersOf } from './policy';
import { boardSubject } from './subject';
import { boardColumns, boardImports, boardLabels, boards } from './tables';

export interface ImportedBoard {
  /** The id of a Trello board. Null for a spreadsheet. */
  sourceId: string | null;
  name: string;
  columns: { name: string; isDone: boolean }[];
  labels: NewLabel[];
  /** Who is to work on it besides the caller. */
  memberIds: string[];
  cards: ImportedCard[];
}

const IMPORTS_COMPARED = 10;

export function importedKind(caller: Caller): BoardKind {
  return holds(caller, 'create_board') ? 'project' : 'personal';
}

/** The members who may own imported cards: on a board that is there, or else on a new one. */
export function possibleOwners(caller: Caller, board?: BoardOutline): SQL | undefined {
  const isAlone = !board && importedKind(caller) === 'personal';
  return and(
    activeColleague(caller),
    board && membersIn(workersOf(board), caller),
    isAlone ? eq(members.id, caller.memberId) : undefined,
  );
}

/** The caller's latest boards from a source, each with the keys of the cards that it was given. */
export function boardsImportedFrom(
  { db, caller }: MemberContext,
  sourceId: string | null,
): Promise<{ boardId: string; cardKeys: string[] }[]> {
  return db
    .select({ boardId: boards.id, cardKeys: sql<string[]>`to_json(${boardImports.cardKeys})` })
    .from(boards)
    .innerJoin(boardImports, eq(boardImports.boardId, boards.id))
    .where(
      and(
        eq(boards.ownerId, caller.memberId),
        isNull(boards.deletedAt),
        isNull(boards.archivedAt),
        sql`${boardImports.sourceId} is not distinct from ${sourceId}`,
      ),
    )
    .orderBy(desc(boards.createdAt))
    .limit(IMPORTS_COMPARED);
}

/** Gives a board the columns and labels that it lacks, as far as it has room for them. */
async function extendOutline(
  { db }: MemberContext,
  board: BoardOutline,
  imported: ImportedBoard,
): Promise<BoardOutline> {
  const [columns, labels] = [[...board.columns], [...board.labels]];
  const part = { boardId: board.id, version: 1 };
  for (const column of imported.columns) {
    if (columns.length >= COLUMN_LIMIT || namesakeIn(columns, column.name)) continue;
    columns.push({ ...column, ...part, id: randomUUID(), position: columns.length });
  }
  for (const { name, color } of imported.labels) {
    if (labels.length >= LABEL_LIMIT || namesakeIn(labels, name)) continue;
    labels.push({ ...part, id: randomUUID(), name, color: color ?? spareColor(labels) });
  }
  await insertRows(db, boardColumns, columns.slice(board.columns.length));
  await insertRows(db, boardLabels, labels.slice(board.labels.length));
  return { ...board, columns, labels };
}

/** Each new owner of tasks gets one notice, about the board. */
async function announce(
  context: MemberContext,
  board: BoardOutline,
  cards: ImportedCard[],
): Promise<void> {
  const ownerIds = cards.flatMap((card) => (card.isArchived ? [] : card.memberIds.slice(0, 1)));
  publishChange(context, boardSubject, board);
  await notify(context, [...new Set(ownerIds)], {
    kind: 'tasks_assigned',
    subjectKind: 'board',
    subjectId: board.id,
  });
}

export async function stageBoard(
  context: MemberContext,
  id: string,
  imported: ImportedBoard,
): Promise<Staged<MemberContext>> {
  const { db, now, caller } = context;
  const { sourceId, name, memberIds } = imported;
  await insertBoard(context, { id, name, kind: importedKind(caller) }, imported.columns);
  const board = await extendOutline(context, await getOutline(context, id), imported);
  const cards = await placeCards(context, board, imported.cards);
  const cardKeys = cards.map(({ key }) => key);
  await insertRows(db, boardImports, [{ boardId: id, sourceId, cardKeys }]);
  await db
    .update(boards)
    .set({ deletedAt: stagingDeadline(now) })
    .where(eq(boards.id, id));

  return {
    parts: partsOf(context, board, cards),
    async reveal(later) {
      await assertActiveMembers(later, memberIds, 'person');
      await later.db
        .update(boards)
        .set({ deletedAt: null, audience: limitedTo({ memberIds }) })
        .where(eq(boards.id, id));
      adjustCounts(later, id, [], cards);
      await announce(later, { ...board, memberIds }, cards);
    },
  };
}

/** Adds the new cards of a later export to a locked board. Who may see it stays as it is. */
export async function addImportedCards(
  context: MemberContext,
  locked: BoardOutline,
  imported: ImportedBoard,
): Promise<void> {
  const { db } = context;
  const isUsed = new Set(imported.cards.flatMap(({ column, labels }) => [column, ...labels]));
  const board = await extendOutline(context, locked, {
    ...imported,
    columns: imported.columns.filter(({ name }) => isUsed.has(name)),
    labels: imported.labels.filter(({ name }) => isUsed.has(name)),
  });
  const cards = await placeCards(context, board, imported.cards);
  for (const part of partsOf(context, board, cards)) await part(db);
  const keys = sql.param(cards.map(({ key }) => key));
  await db
    .update(boardImports)
    .set({ cardKeys: sql`${boardImports.cardKeys} || ${keys}::text[]` })
    .where(eq(boardImports.boardId, board.id));
  await announce(context, board, cards);
  adjustCounts(context, board.id, [], cards);
}
