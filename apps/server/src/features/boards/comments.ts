import { taskThread } from '@office/core/boards';

import type { ThreadHost } from '../threads';
import { audienceOf } from './announce';
import { archiveRefusal } from './policy';
import { taskComments, tasks } from './tables';
import { getTask } from './taskReading';

export const taskCommentsHost: ThreadHost = {
  kind: taskThread,
  subjects: tasks,
  entries: taskComments,
  async open(context, id) {
    const task = await getTask(context, id);
    const { board, creatorId, assigneeId } = task;
    return {
      audience: audienceOf(board),
      followers: assigneeId ? [creatorId, assigneeId] : [creatorId],
      closed: archiveRefusal(board, task),
    };
  },
};
