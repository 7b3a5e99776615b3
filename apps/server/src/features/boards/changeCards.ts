import type { BoardOutline } from '@office/core/boards';
import { dequal } from 'dequal/lite';

import type { MemberContext } from '../../http/context';
import { publishChange, publishToMembers } from '../live';
import { adjustCounts } from './counts';
import { eventsOf, recordHistory } from './history';
import { notifyOfChanges } from './notices';
import { updateTasks, type CardChange, type StoredCard } from './storedCards';
import { boardSubject, taskSubject } from './subject';
import { makeSuccessors } from './successors';

type Field = keyof StoredCard;

/** Changing one of these is an edit, and raises the task's version. A move is not. */
const EDITED: Field[] = ['assigneeId', 'dueDate', 'labelIds'];

export function fieldsChanged({ before, after }: CardChange<StoredCard>): Field[] {
  return (Object.keys(after) as Field[]).filter((field) => !dequal(before[field], after[field]));
}

export function valuesOf(card: StoredCard, fields: Field[]): Partial<StoredCard> {
  return Object.fromEntries(fields.map((field) => [field, card[field]]));
}

/**
 * Does all that follows from changes to a board's tasks, once they are stored: their history, the
 * board's counts, the live event, notices, and the next of a repeating task.
 */
export async function followUp(
  context: MemberContext,
  board: BoardOutline,
  changes: CardChange[],
): Promise<void> {
  recordHistory(
    context,
    changes.flatMap((change) => eventsOf(board, change)),
  );
  adjustCounts(
    context,
    board.id,
    changes.map(({ before }) => before),
    changes.map(({ after }) => after),
  );
  const [only, ...others] = changes;
  if (only && others.length === 0) publishChange(context, taskSubject, { ...only.after, board });
  else publishChange(context, boardSubject, board);
  const ownerIds = changes.flatMap(({ before, after }) =>
    [before, after].flatMap(({ assigneeId }) => assigneeId ?? []),
  );
  if (only) publishToMembers(context.db, ownerIds, { kind: 'myTask', id: only.after.id });
  await Promise.all([
    notifyOfChanges(context, board, changes),
    makeSuccessors(context, board, changes),
  ]);
}

/** Makes any number of changes in a fixed number of statements. Gives those that were not idle. */
export async function changeCards(
  context: MemberContext,
  board: BoardOutline,
  wanted: CardChange<StoredCard>[],
): Promise<CardChange<StoredCard>[]> {
  const changes = wanted
    .map((change) => ({ ...change, fields: fieldsChanged(change) }))
    .filter(({ fields }) => fields.length > 0);
  if (changes.length === 0) return [];

  const written = [...new Set(changes.flatMap(({ fields }) => fields))];
  await updateTasks(
    context,
    changes.map(({ after, fields }) => ({
      ...valuesOf(after, written),
      id: after.id,
      updatedAt: context.now,
      version: after.version + Number(fields.some((field) => EDITED.includes(field))),
    })),
  );
  await followUp(context, board, changes);
  return changes;
}
