import { randomUUID } from 'node:crypto';

import type { BoardColumn, BoardCopy, BoardOutline, TaskRepeat } from '@office/core/boards';
import { daysBetween, PlainDate, shiftDate } from '@office/core/common';
import { repeatFrom } from '@office/core/schedule';
import { and, eq, isNull } from 'drizzle-orm';
import { generateNKeysBetween } from 'fractional-indexing';

import type { MemberContext } from '../../http/context';
import type { JsonText } from '../../http/jsonReply';
import { found, invalid } from '../../http/refusal';
import { insertBoard } from './boards';
import { doneAtIn } from './cardOrder';
import { copyTasks } from './copyTasks';
import { getBoard } from './getBoard';
import { cardsOn } from './getTask';
import { lockBoard } from './outline';
import { boardColumns, boardLabels, tasks } from './tables';

/** The new board's columns and labels, each with the id of the one that it copies. */
interface Copied {
  id: string;
  columns: (BoardColumn & { sourceId: string })[];
  labels: { id: string; sourceId: string }[];
}

interface Dates {
  dueDate: PlainDate | null;
  repeat: TaskRepeat | null;
}

function shifted({ dueDate, repeat }: Dates, days: number): Dates {
  if (!dueDate || days === 0) return { dueDate, repeat };
  const date = shiftDate(dueDate, days);
  const repeatUntil = repeat?.repeatUntil ? shiftDate(repeat.repeatUntil, days) : null;
  return { dueDate: date, repeat: repeat && { ...repeatFrom(repeat, date), repeatUntil } };
}

/** How many days to add to each date, so that the earliest due date falls on `startDate`. */
function shiftFor(cards: Dates[], startDate?: PlainDate | null): number {
  const [first] = cards.flatMap(({ dueDate }) => dueDate ?? []).sort();
  if (!startDate || !first) return 0;
  const days = daysBetween(first, startDate);
  const dates = cards.flatMap(({ dueDate, repeat }) => [dueDate, repeat?.repeatUntil]);
  if (dates.some((date) => date && !PlainDate.safeParse(shiftDate(date, days)).success)) {
    throw invalid({ startDate: 'Choose a start that keeps every date within 1900 to 2999.' });
  }
  return days;
}

/** A done task starts again in the first open column, and any other stays in its own. */
function columnFor({ columns }: Copied, sourceId: string): BoardColumn {
  const own = found(columns.filter((column) => column.sourceId === sourceId));
  return [own, ...columns].find(({ isDone }) => !isDone) ?? own;
}

/** Nobody else sees the copy yet, so only the caller keeps their tasks. */
async function copyCards(
  context: MemberContext,
  source: BoardOutline,
  copied: Copied,
  startDate?: PlainDate | null,
): Promise<void> {
  const { db, now, caller } = context;
  const cards = await db
    .select({
      sourceId: tasks.id,
      columnId: tasks.columnId,
      assigneeId: tasks.assigneeId,
      dueDate: tasks.dueDate,
      repeat: tasks.repeat,
      labelIds: tasks.labelIds,
      stepCount: tasks.stepCount,
    })
    .from(tasks)
    .innerJoin(boardColumns, eq(boardColumns.id, tasks.columnId))
    // Of a task that repeats, only the latest is copied.
    .where(and(cardsOn(source.id), isNull(tasks.successorId)))
    .orderBy(boardColumns.position, tasks.sortKey);
  const keys = generateNKeysBetween(null, null, cards.length);
  const days = shiftFor(cards, startDate);

  const copies = cards.map((card, index) => {
    const column = columnFor(copied, card.columnId);
    const labels = copied.labels.filter(({ sourceId }) => card.labelIds.includes(sourceId));
    return {
      ...card,
      id: randomUUID(),
      columnId: column.id,
      sortKey: keys[index],
      doneAt: doneAtIn(column, null, now),
      ...shifted(card, days),
      labelIds: labels.map(({ id }) => id).sort(),
      creatorId: caller.memberId,
      assigneeId: card.assigneeId === caller.memberId ? caller.memberId : null,
      assignerId: null,
      watcherIds: [],
      mutedIds: [],
    };
  });
  await copyTasks(context, copied.id, copies);
}

export async function copyBoard(
  context: MemberContext,
  sourceId: string,
  { id = randomUUID(), name, kind, withTasks, startDate }: BoardCopy,
): Promise<JsonText> {
  const source = await lockBoard(context, sourceId);
  const renewed = <Part extends { id: string }>(part: Part): Part & { sourceId: string } => ({
    ...part,
    id: randomUUID(),
    sourceId: part.id,
    boardId: id,
    version: 1,
  });
  const [columns, labels] = [source.columns.map(renewed), source.labels.map(renewed)];

  if (await insertBoard(context, { id, name, kind }, columns)) {
    if (labels.length > 0) await context.db.insert(boardLabels).values(labels);
    if (withTasks) await copyCards(context, source, { id, columns, labels }, startDate);
  }
  return getBoard(context, id);
}
