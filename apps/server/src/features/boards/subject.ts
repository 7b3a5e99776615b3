import { taskThread } from '@office/core/boards';

import type { ThreadHost } from '../threads';
import { getTask } from './getTask';
import { audienceOf } from './notices';
import { archiveRefusal } from './policy';
import { taskComments, tasks } from './tables';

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
