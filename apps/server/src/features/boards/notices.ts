import type { BoardOutline } from '@office/core/boards';
import type { NoticeKind } from '@office/core/notices';
import { and, eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { idArray } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { notifyEach } from '../notices';
import { members } from '../organization';
import { seesBoard, watchedBy } from './policy';
import type { CardChange } from './storedCards';
import { boards, tasks } from './tables';

interface Notice {
  kind: NoticeKind;
  recipientId: string;
  subjectId: string;
}

/** `ownerIds[i]` owned `taskIds[i]` before the change, and so hears of it even on losing the task. */
const selectWatchers = prepared(
  (db, { taskIds, ownerIds }: Slots<{ taskIds: string[]; ownerIds: (string | null)[] }>) =>
    db
      .select({ recipientId: members.id, taskIds: sql<string[]>`json_agg(${tasks.id})` })
      .from(sql`unnest(${idArray(taskIds)}, ${idArray(ownerIds)}) as changed (id, owner_id)`)
      .innerJoin(tasks, eq(tasks.id, sql`changed.id`))
      .innerJoin(members, watchedBy(members.id, sql`changed.owner_id`))
      .innerJoin(boards, and(eq(boards.id, tasks.boardId), seesBoard))
      .groupBy(members.id),
);

/** Of several things that happen to a task at once, its watchers are told the weightiest. */
function kindOf({ before, after }: CardChange): NoticeKind | undefined {
  if (!before.doneAt !== !after.doneAt) return after.doneAt ? 'task_done' : 'task_reopened';
  if (before.assigneeId !== after.assigneeId) return 'task_reassigned';
  return before.dueDate === after.dueDate ? undefined : 'task_rescheduled';
}

async function toWatchers({ db }: Context, changes: CardChange[]): Promise<Notice[]> {
  const notable = changes.filter(kindOf);
  if (notable.length === 0) return [];
  const kinds = new Map(notable.map((change) => [change.after.id, kindOf(change)]));
  const watchers = await selectWatchers(db, {
    taskIds: notable.map(({ before }) => before.id),
    ownerIds: notable.map(({ before }) => before.assigneeId),
  });
  return watchers.flatMap(({ recipientId, taskIds }) =>
    taskIds.flatMap((subjectId) => {
      const kind = kinds.get(subjectId);
      return kind ? [{ kind, recipientId, subjectId }] : [];
    }),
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
  const all = [...toNewOwners(changes), ...(await toWatchers(context, changes))];
  const notices = oneForEach(all, board.id);
  for (const kind of new Set(notices.map((notice) => notice.kind))) {
    const isAboutBoard = kind === 'tasks_assigned' || kind === 'tasks_changed';
    const ofKind = notices.filter((notice) => notice.kind === kind);
    await notifyEach(context, kind, isAboutBoard ? 'board' : 'task', ofKind);
  }
}
