import type { BoardOutline } from '@office/core/boards';
import type { NoticeKind } from '@office/core/notices';
import { eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { idArray } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { notifyEach } from '../notices';
import { members } from '../organization';
import { seesBoard, watchersOf } from './policy';
import type { CardChange } from './storedCards';
import { boards, tasks } from './tables';

interface Notice {
  kind: NoticeKind;
  recipientId: string;
  subjectId: string;
}

interface Changed {
  boardId: string;
  taskIds: string[];
  /** `ownerIds[i]` owned `taskIds[i]` before the change, and hears of it even on losing the task. */
  ownerIds: (string | null)[];
}

/** Each watcher who sees the board, with the indexes of the first and the last task that they watch. */
const selectWatchers = prepared((db, { boardId, taskIds, ownerIds }: Slots<Changed>) =>
  db
    .select({
      recipientId: sql<string>`watched.watcher_id`,
      indexes: sql<number[]>`watched.indexes`,
    })
    .from(
      sql`(select watcher_id, array[min(place)::int - 1, max(place)::int - 1] as indexes
        from unnest(${idArray(taskIds)}, ${idArray(ownerIds)})
          with ordinality as changed (id, owner_id, place)
        join ${tasks} on ${tasks.id} = changed.id,
        lateral ${watchersOf(sql`changed.owner_id`)} as watchers
        group by watcher_id) as watched`,
    )
    .innerJoin(boards, eq(boards.id, boardId))
    // For a join, PostgreSQL would read every member.
    .where(sql`(select ${seesBoard} from ${members} where ${members.id} = watched.watcher_id)`),
);

/** Of several things that happen to a task at once, its watchers are told the weightiest. */
function kindOf({ before, after }: CardChange): NoticeKind | undefined {
  if (!before.doneAt !== !after.doneAt) return after.doneAt ? 'task_done' : 'task_reopened';
  if (before.assigneeId !== after.assigneeId) return 'task_reassigned';
  return before.dueDate === after.dueDate ? undefined : 'task_rescheduled';
}

/** Two notices for each watcher are enough to tell whether one task concerns them, or several. */
async function toWatchers(
  { db }: Context,
  boardId: string,
  changes: CardChange[],
): Promise<Notice[]> {
  const notable = changes.flatMap((change) => {
    const kind = kindOf(change);
    return kind ? [{ kind, subjectId: change.before.id, ownerId: change.before.assigneeId }] : [];
  });
  if (notable.length === 0) return [];
  const watchers = await selectWatchers(db, {
    boardId,
    taskIds: notable.map(({ subjectId }) => subjectId),
    ownerIds: notable.map(({ ownerId }) => ownerId),
  });
  return watchers.flatMap(({ recipientId, indexes }) =>
    indexes.flatMap((index) => notable[index] ?? []).map((notice) => ({ ...notice, recipientId })),
  );
}

function toNewOwners(changes: CardChange[]): Notice[] {
  return changes.flatMap(({ before, after: { id, assigneeId } }) =>
    assigneeId && assigneeId !== before.assigneeId
      ? [{ kind: 'task_assigned', recipientId: assigneeId, subjectId: id }]
      : [],
  );
}

/** Leaves each person their first notice, or one about the board if several tasks concern them. */
function oneForEach(notices: Notice[], boardId: string): Notice[] {
  const kept = new Map<string, Notice>();
  for (const notice of notices) {
    const { recipientId } = notice;
    const first = kept.get(recipientId) ?? notice;
    const kind = first.kind === 'task_assigned' ? 'tasks_assigned' : 'tasks_changed';
    const isCovered = first.subjectId === notice.subjectId || first.subjectId === boardId;
    kept.set(recipientId, isCovered ? first : { kind, recipientId, subjectId: boardId });
  }
  return [...kept.values()];
}

export async function notifyOfChanges(
  context: MemberContext,
  board: BoardOutline,
  changes: CardChange[],
): Promise<void> {
  const all = [...toNewOwners(changes), ...(await toWatchers(context, board.id, changes))];
  const notices = oneForEach(all, board.id);
  for (const kind of new Set(notices.map((notice) => notice.kind))) {
    const isAboutBoard = kind === 'tasks_assigned' || kind === 'tasks_changed';
    const ofKind = notices.filter((notice) => notice.kind === kind);
    await notifyEach(context, kind, isAboutBoard ? 'board' : 'task', ofKind);
  }
}
