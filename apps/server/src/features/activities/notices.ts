import type { NoticeKind } from '@office/core/notices';

import type { MemberContext } from '../../http/context';
import { notify, notifyEach, type Recipients } from '../notices';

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
