import type { Assignee, Board, BoardCard, BoardQuery } from '@office/core/boards';
import { fold, Id, percentOf, text, type Page } from '@office/core/common';
import type { Person } from '@office/core/organization';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { prepared, preparedList, type Slots } from '../../db/prepared';
import { holdsEveryWord, jsonList, jsonRows, subquery } from '../../db/sql';
import type { Caller, MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { jsonReply } from '../../http/route';
import { personOf } from '../organization';
import { cardFields, cardsIn } from './getTask';
import { assigneeOf } from './members';
import { identityFields, outlineFields } from './outline';
import { abilitiesOnBoard, visibleBoard } from './policy';
import { boardColumns, boardMembers, boards, tasks } from './tables';

type Listing = Viewer & Pick<BoardQuery, 'archived'>;
type Worked = Pick<Board, 'progress' | 'can'>;

const boardFields = {
  ...identityFields,
  orgId: boards.orgId,
  owner: personOf(boards.ownerId),
  createdAt: boards.createdAt,
  taskCount: boards.taskCount,
  doneCount: boards.doneCount,
  archivedCount: boards.archivedCount,
};

function present<Row extends Omit<Board, keyof Worked>>(row: Row, caller: Caller): Row & Worked {
  return {
    ...row,
    progress: percentOf(row.doneCount, row.taskCount),
    can: abilitiesOnBoard(row, caller),
  };
}

const byName = keyset('asc', [boards.sortName, boards.id], z.tuple([text(0, 2000), Id]));

const selectBoards = preparedList((db, slots: Slots<Listing>, narrowing) =>
  db
    .select(boardFields)
    .from(boards)
    .where(
      and(
        visibleBoard(slots),
        sql`(${boards.archivedAt} is not null) = ${slots.archived}`,
        narrowing,
      ),
    )
    .orderBy(...byName.order),
);

export async function listBoards(
  { db, caller }: MemberContext,
  { q, kind, archived, cursor, limit }: BoardQuery,
): Promise<Page<Board>> {
  const narrowing = and(
    holdsEveryWord(boards.sortName, q),
    kind && eq(boards.kind, kind),
    byName.after(cursor),
  );
  const rows = await selectBoards(db, { ...caller, archived }, limit + 1, narrowing);
  return toPage(
    rows.map((row) => present(row, caller)),
    limit,
    ({ name, id }) => [fold(name), id],
  );
}

const cardsInOrder = jsonRows<BoardCard>(
  {
    ...cardFields,
    position: sql`row_number() over (
      partition by ${boardColumns.position} order by ${tasks.sortKey} rows unbounded preceding) - 1`,
  },
  sql`from ${boardColumns} join ${tasks} on ${cardsIn(boardColumns.id)}
    where ${boardColumns.boardId} = ${boards.id}
    order by ${boardColumns.position}, ${tasks.sortKey}`,
);

const selectBoard = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({
      ...boardFields,
      ...outlineFields,
      namedMembers: subquery<Person[]>(sql`
        select ${jsonList(personOf(boardMembers.memberId), boardMembers.memberId)}
        from ${boardMembers} where ${boardMembers.boardId} = ${boards.id}`),
      assignees: subquery<Assignee[]>(sql`
        select ${jsonList(assigneeOf(sql`assignee.id`), sql`assignee.id`)} from (
          select distinct ${tasks.assigneeId} as id from ${tasks}
          where ${tasks.boardId} = ${boards.id} and ${tasks.archivedAt} is null) as assignee
        where assignee.id is not null`),
      cards: sql<string>`${cardsInOrder}::text`,
    })
    .from(boards)
    .where(and(eq(boards.id, slots.id), visibleBoard(slots))),
);

/** A `BoardDetail`, in one statement. Its cards pass through as text, unparsed. */
export async function getBoard({ db, caller }: MemberContext, id: string): Promise<Response> {
  const { cards, ...board } = found(await selectBoard(db, { ...caller, id }));
  const head = JSON.stringify(present(board, caller)).slice(0, -1);
  return jsonReply(`${head},"tasks":${cards}}`);
}
