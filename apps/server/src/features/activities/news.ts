import type { NoticeKind } from '@office/core/notices';
import type { SQLWrapper } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { publish } from '../live';
import { notify } from '../notices';

export function publishActivity({ db, caller }: MemberContext, id: string): Promise<void> {
  return publish(db, { orgId: caller.orgId }, { kind: 'activity', id });
}

export function tell(
  context: MemberContext,
  recipients: string[] | SQLWrapper,
  kind: NoticeKind,
  activityId: string,
): Promise<void> {
  return notify(context, recipients, { kind, subjectKind: 'activity', subjectId: activityId });
}
