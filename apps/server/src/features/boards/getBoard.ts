import type { Assignee, Board } from '@office/core/boards';
import { percentOf } from '@office/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { prepared, type Slots } from '../../db/prepared';
import { jsonList, subquery } from '../../db/sql';
import type { Caller, MemberContext, Viewer } from '../../http/context';
import { JsonText } from '../../http/jsonReply';
import { found } from '../../http/refusal';
import { peopleOf, personOf } from '../organization';
import {
  differencesFrom,
  NONE_BUILT,
  rebuild,
  stamp,
  type BuiltCards,
  type Difference,
} from './builtCards';
import { cardsOn } from './getTask';
import { assigneeOf } from './members';
import { identityFields, outlineFields } from './outline';
import { abilitiesOnBoard, visibleBoard, worksOn } from './policy';
import { boards, tasks } from './tables';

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
    progress: percentOf(row.doneCount, row.taskCount),
    can: abilitiesOnBoard(row, works, caller),
    // Last, since Node 20 is slow to add fields after a spread, and a list does this for each row.
    ...row,
  };
}

/** One pass over a board's cards gives their owners, and a fingerprint that any change alters. */
const survey = sql`lateral (
  select coalesce(bit_xor(${stamp}), 0)::text as fingerprint,
    array_agg(${tasks.assigneeId}) as assignee_ids
  from ${tasks} where ${cardsOn(boards.id)}) as survey`;

const kept = new LRUCache<string, { fingerprint: string; built: BuiltCards }>({
  maxSize: 30_000,
  sizeCalculation: ({ built }) => built.cards.length + 1,
});

type Reading = Viewer & Record<'id' | 'fingerprint' | 'stamps', string>;

const selectBoard = prepared((db, slots: Slots<Reading>) =>
  db
    .select({
      ...boardFields,
      ...outlineFields,
      namedMembers: peopleOf(outlineFields.memberIds),
      assignees: subquery<Assignee[]>(sql`
        select ${jsonList(assigneeOf(sql`assignee.id`), sql`assignee.id`)}
        from (select distinct unnest(survey.assignee_ids)) as assignee (id)
        where assignee.id is not null`),
      fingerprint: sql<string>`survey.fingerprint`,
      differences: sql<Difference[] | null>`
        case when survey.fingerprint <> ${slots.fingerprint} then ${differencesFrom(slots.stamps)} end`,
    })
    .from(boards)
    .crossJoin(survey)
    .where(and(eq(boards.id, slots.id), visibleBoard(slots))),
);

/** A `BoardDetail`, in one statement, which also checks that the caller sees the board. */
export async function getBoard({ db, caller }: MemberContext, id: string): Promise<JsonText> {
  const known = kept.get(id) ?? { fingerprint: '', built: NONE_BUILT };
  const reading = { ...caller, id, fingerprint: known.fingerprint, stamps: known.built.stamps };
  const { differences, fingerprint, ...board } = found(await selectBoard(db, reading));
  const built = rebuild(known.built, differences, board.columns);
  kept.set(id, { fingerprint, built });
  const head = JSON.stringify(present(board, worksOn(board, caller), caller)).slice(0, -1);
  return new JsonText(`${head},"tasks":${built.json}}`);
}
