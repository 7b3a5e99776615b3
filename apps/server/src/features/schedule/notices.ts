import type { NoticeKind } from '@office/core/notices';
import type { ScheduleItem } from '@office/core/schedule';

import type { Db } from '../../db/database';
import type { MemberContext } from '../../http/context';
import { publishEach } from '../live';
import { notify } from '../notices';

type Involved = Pick<ScheduleItem, 'id' | 'ownerId' | 'participantIds'>;

export function notifyOfItem(
  context: MemberContext,
  memberIds: string[],
  kind: NoticeKind,
  itemId: string,
): Promise<void> {
  return notify(context, memberIds, { kind, subjectKind: 'scheduleItem', subjectId: itemId });
}

export function publishItems(db: Db, changed: Involved[]): void {
  publishEach(
    db,
    changed.map(({ id, ownerId, participantIds }) => ({
      audience: { memberIds: [ownerId, ...participantIds] },
      change: { kind: 'scheduleItem', id },
    })),
  );
}
