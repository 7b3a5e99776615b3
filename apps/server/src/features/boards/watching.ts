import type { Task } from '@office/core/boards';
import { eq, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { publishToMembers } from '../live';
import { getTask } from './getTask';
import { watchersOf } from './policy';
import { tasks } from './tables';

function without(ids: Column, memberId: string): SQL {
  return sql`array_remove(${ids}, ${memberId}::uuid)`;
}

function including(ids: Column, memberId: string): SQL {
  return sql`array_append(${without(ids, memberId)}, ${memberId}::uuid)`;
}

export function selectWatchers({ db }: MemberContext, taskId: string): SQLWrapper {
  return db
    .select({ id: sql`watcher_id` })
    .from(tasks)
    .crossJoin(sql`lateral ${watchersOf()} as watchers`)
    .where(eq(tasks.id, taskId));
}

export async function setWatching(
  context: MemberContext,
  id: string,
  watching: boolean,
): Promise<Task> {
  const { db, caller } = context;
  const { memberId } = caller;
  const task = await getTask(context, id);
  await db
    .update(tasks)
    .set({
      watcherIds: (watching ? including : without)(tasks.watcherIds, memberId),
      mutedIds: (watching ? without : including)(tasks.mutedIds, memberId),
    })
    .where(eq(tasks.id, id));
  publishToMembers(db, [memberId], { kind: 'task', id, parentId: task.boardId });
  return { ...task, watching };
}

/** Whoever comments watches the task from then on, unless they have chosen to stop. */
export async function countComment(
  { db, caller }: MemberContext,
  id: string,
  by: 1 | -1,
): Promise<void> {
  await db
    .update(tasks)
    .set({
      commentCount: sql`${tasks.commentCount} + ${by}`,
      watcherIds: by > 0 ? including(tasks.watcherIds, caller.memberId) : undefined,
    })
    .where(eq(tasks.id, id));
}
