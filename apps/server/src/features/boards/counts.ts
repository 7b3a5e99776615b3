import { CARD_LIMIT, tallyOf, type CountedTask, type Tally } from '@office/core/boards';
import { eq, sql } from 'drizzle-orm';

import { driverError } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { Context } from '../../http/context';
import { conflict } from '../../http/refusal';
import { boards, WITHIN_CARD_LIMIT } from './tables';

const addToTally = prepared((db, slots: Slots<Tally & { boardId: string }>) =>
  db
    .update(boards)
    .set({
      cardCount: sql`${boards.cardCount} + ${slots.cardCount}`,
      archivedCount: sql`${boards.archivedCount} + ${slots.archivedCount}`,
      taskCount: sql`${boards.taskCount} + ${slots.taskCount}`,
      doneCount: sql`${boards.doneCount} + ${slots.doneCount}`,
    })
    .where(eq(boards.id, slots.boardId)),
);

function refuseOverfilling(error: unknown): never {
  if (driverError(error).constraint !== WITHIN_CARD_LIMIT) throw error;
  throw conflict(
    'too_many_tasks',
    `A board holds at most ${CARD_LIMIT} open tasks. Archive some first.`,
  );
}

/** Keeps a board's counts as some of its tasks change, and refuses a change that overfills it. */
export function adjustCounts(
  { db }: Context,
  boardId: string,
  before: CountedTask[],
  after: CountedTask[],
): void {
  const [was, is] = [tallyOf(before), tallyOf(after)];
  const difference = {
    cardCount: is.cardCount - was.cardCount,
    archivedCount: is.archivedCount - was.archivedCount,
    taskCount: is.taskCount - was.taskCount,
    doneCount: is.doneCount - was.doneCount,
  };
  if (Object.values(difference).every((count) => count === 0)) return;
  db.enqueue(addToTally(db, { ...difference, boardId }).catch(refuseOverfilling));
}
