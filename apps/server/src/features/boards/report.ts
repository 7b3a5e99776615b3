import type { DoneInWeek, WeeksQuery } from '@office/core/boards';
import { midnightOf, shiftDate, wallClockAt, type Page } from '@office/core/common';
import { weekAround } from '@office/core/schedule';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { getOutline } from './outline';
import { tasks } from './tables';

const WEEKS_SHOWN = 8;

/** The oldest week comes first, and archived tasks count. */
export async function countDoneByWeek(
  context: MemberContext,
  boardId: string,
  { timeZone = context.caller.timeZone, firstDayOfWeek }: WeeksQuery,
): Promise<Page<DoneInWeek>> {
  await getOutline(context, boardId);
  const thisWeek = weekAround(wallClockAt(context.now, timeZone).date, firstDayOfWeek).firstDate;
  const startDates = Array.from({ length: WEEKS_SHOWN }, (_, index) =>
    shiftDate(thisWeek, 7 * (index + 1 - WEEKS_SHOWN)),
  );
  const starts = startDates.map((date) => midnightOf(date, timeZone));

  const counts = await context.db
    .select({
      week: sql<number>`width_bucket(${tasks.doneAt}, ${sql.param(starts)}::timestamptz[]) - 1`.as(
        'week',
      ),
      doneCount: sql<number>`count(*)::int`,
    })
    .from(tasks)
    .where(and(eq(tasks.boardId, boardId), isNotNull(tasks.doneAt)))
    .groupBy(({ week }) => week);
  return wholePage(
    startDates.map((startDate, index) => ({
      startDate,
      doneCount: counts.find(({ week }) => week === index)?.doneCount ?? 0,
    })),
  );
}
