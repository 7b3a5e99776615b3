import type { Task } from '@office/core/boards';

import type { MemberContext } from '../../http/context';
import { notify } from '../notices';

export async function notifyAssignee(
  context: MemberContext,
  { id, assigneeId }: Task,
): Promise<void> {
  if (!assigneeId) return;
  await notify(context, [assigneeId], {
    kind: 'task_assigned',
    subjectKind: 'task',
    subjectId: id,
  });
}
