import type { Board, BoardQuery } from '@office/core/boards';
import { Id, searchForm, text, type Page } from '@office/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type Slots } from '../../db/prepared';
import { holdsEveryWord } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { boardFields, present } from './getBoard';
import { visibleBoard, workedOnBy } from './policy';
import { boards } from './tables';

type Listing = Viewer & Pick<BoardQuery, 'archived'>;

const byName = keyset('asc', [boards.sortName, boards.id], z.tuple([text(0, 2000), Id]));

const selectBoards = preparedList((db, slots: Slots<Listing>, narrowing) =>
  db
    .select({ ...boardFields, works: workedOnBy(slots) })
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
    rows.map(({ works, ...row }) => present(row, works, caller)),
    limit,
    ({ name, id }) => [searchForm(name), id],
  );
}
