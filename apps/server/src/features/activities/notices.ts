import type { NoticeKind } from '@office/core/notices';

import type { MemberContext } from '../../http/context';
import { publishEach } from '../live';
import { notify, notifyEach, type Recipients } from '../notices';

export function publishActivity({ db, caller }: MemberContext, ...ids: string[]): void {
  const audience = { orgId: caller.orgId };
  publishEach(
    db,
    ids.map((id) => ({ audience, change: { kind: 'activity', id } })),
  );
}

export function notifyOfActivity(
  context: MemberContext,
  recipients: Recipients,
  kind: NoticeKind,
  activityId: string,
): Promise<void> {
  return notify(context, recipients, { kind, subjectKind: 'activity', subjectId: activityId });
}

export function notifyOfActivities(
  context: MemberContext,
  concerned: { memberId: string; activityId: string }[],
  kind: NoticeKind,
): Promise<void> {
  const notices = concerned.map(({ memberId, activityId }) => ({
    recipientId: memberId,
    subjectId: activityId,
  }));
  return notifyEach(context, kind, 'activity', notices);
}
