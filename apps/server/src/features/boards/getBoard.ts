import type { Assignee, Board, BoardCard } from '@office/core/boards';
import { percentOf } from '@office/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { prepared, type Slots } from '../../db/prepared';
import { fingerprintOf, jsonList, jsonRows, subquery } from '../../db/sql';
import type { Caller, MemberContext, Viewer } from '../../http/context';
import { JsonText } from '../../http/jsonReply';
import { found } from '../../http/refusal';
import { peopleOf, personOf } from '../organization';
import { cardFields, cardsIn, cardsOn } from './getTask';
import { assigneeOf } from './members';
import { identityFields, outlineFields } from './outline';
import { abilitiesOnBoard, visibleBoard, worksOn } from './policy';
import { boardColumns, boards, tasks } from './tables';

type Computed = Pick<Board, 'progress' | 'can'>;

export const boardFields = {
  ...identityFields,
  orgId: boards.orgId,
  owner: personOf(boards.ownerId),
  createdAt: boards.createdAt,
  taskCount: boards.taskCount,
  doneCount: boards.doneCount,
  archivedCount: boards.archivedCount,
};

/** `works` says whether the caller works on the board, and does not only view it. */
export function present<Row extends Omit<Board, keyof Computed>>(
  row: Row,
  works: boolean,
  caller: Caller,
): Row & Computed {
  return {
    ...row,
    progress: percentOf(row.doneCount, row.taskCount),
    can: abilitiesOnBoard(row, works, caller),
  };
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

/** The fingerprint of all that a board's cards are built from. `offset` has it worked out once. */
const sources = sql`lateral (select ${fingerprintOf(tasks, cardsOn(boards.id))} || ' ' ||
  ${fingerprintOf(boardColumns, eq(boardColumns.boardId, boards.id))} as fingerprint offset 0) as sources`;

interface BuiltCards {
  json: string;
  fingerprint: string;
}

/** By board id. Building the cards takes most of a read, and many people read between two changes. */
const builtCards = new LRUCache<string, BuiltCards>({
  max: 1000,
  maxSize: 8_000_000,
  sizeCalculation: ({ json }) => json.length,
});

const selectBoard = prepared((db, slots: Slots<Viewer & { id: string; known: string }>) =>
  db
    .select({
      ...boardFields,
      ...outlineFields,
      namedMembers: peopleOf(outlineFields.memberIds),
      assignees: subquery<Assignee[]>(sql`
        select ${jsonList(assigneeOf(sql`assignee.id`), sql`assignee.id`)} from (
          select distinct ${tasks.assigneeId} as id from ${tasks}
          where ${cardsOn(boards.id)}) as assignee
        where assignee.id is not null`),
      fingerprint: sql<string>`sources.fingerprint`,
      cards: sql<
        string | null
      >`case when sources.fingerprint <> ${slots.known} then ${cardsInOrder}::text end`,
    })
    .from(boards)
    .crossJoin(sources)
    .where(and(eq(boards.id, slots.id), visibleBoard(slots))),
);

/** A `BoardDetail`, in one statement. Its cards pass through as text, unparsed. */
export async function getBoard({ db, caller }: MemberContext, id: string): Promise<JsonText> {
  const built = builtCards.get(id);
  const { cards, fingerprint, ...board } = found(
    await selectBoard(db, { ...caller, id, known: built?.fingerprint ?? '' }),
  );
  if (cards) builtCards.set(id, { json: cards, fingerprint });
  const head = JSON.stringify(present(board, worksOn(board, caller), caller)).slice(0, -1);
  return new JsonText(`${head},"tasks":${cards ?? built?.json}}`);
}
