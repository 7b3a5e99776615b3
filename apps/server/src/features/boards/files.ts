import type { Task } from '@office/core/boards';
import { eq, sql } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { recordHistory } from './history';
import { tasks } from './tables';

/** Keeps a card's count of files, and writes the task's own in its history. */
export async function recordFiles(
  context: MemberContext,
  { id: taskId }: Task,
  { by, ownNames }: { by: number; ownNames: string[] },
): Promise<void> {
  await context.db
    .update(tasks)
    .set({ fileCount: sql`${tasks.fileCount} + ${by}` })
    .where(eq(tasks.id, taskId));
  recordHistory(
    context,
    ownNames.map((name) =>
      by > 0
        ? { taskId, change: 'fileAdded', to: name }
        : { taskId, change: 'fileRemoved', from: name },
    ),
  );
}
