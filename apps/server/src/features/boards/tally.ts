import { CARD_LIMIT, tallyOf, type Standing, type Tally } from '@office/core/boards';
import { eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { onlyRow } from '../../db/sql';
import type { Context } from '../../http/context';
import { conflict } from '../../http/refusal';
import { boards } from './tables';

const addToTally = prepared((db, slots: Slots<Tally & { boardId: string }>) =>
  db
    .update(boards)
    .set({
      cardCount: sql`${boards.cardCount} + ${slots.cardCount}`,
      archivedCount: sql`${boards.archivedCount} + ${slots.archivedCount}`,
      taskCount: sql`${boards.taskCount} + ${slots.taskCount}`,
      doneCount: sql`${boards.doneCount} + ${slots.doneCount}`,
    })
    .where(eq(boards.id, slots.boardId))
    .returning({ cardCount: boards.cardCount }),
);

/** Keeps a board's counts as some of its tasks change, and refuses a change that overfills it. */
export async function retally(
  { db }: Context,
  boardId: string,
  before: Standing[],
  after: Standing[],
): Promise<void> {
  const [was, is] = [tallyOf(before), tallyOf(after)];
  const difference = {
    cardCount: is.cardCount - was.cardCount,
    archivedCount: is.archivedCount - was.archivedCount,
    taskCount: is.taskCount - was.taskCount,
    doneCount: is.doneCount - was.doneCount,
  };
  if (Object.values(difference).every((count) => count === 0)) return;

  const { cardCount } = onlyRow(await addToTally(db, { ...difference, boardId }));
  if (cardCount > CARD_LIMIT) {
    throw conflict(
      'too_many_tasks',
      `A board holds at most ${CARD_LIMIT} open tasks. Archive some first.`,
    );
  }
}
