import type { NoticeKind } from '@office/core/notices';

import type { MemberContext } from '../../http/context';
import { notify } from '../notices';

export function notifyOfItem(
  context: MemberContext,
  memberIds: string[],
  kind: NoticeKind,
  itemId: string,
): Promise<void> {
  return notify(context, memberIds, { kind, subjectKind: 'scheduleItem', subjectId: itemId });
}
