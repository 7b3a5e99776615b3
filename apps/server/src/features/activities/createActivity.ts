import { randomUUID } from 'node:crypto';

import type { ActivityDetail, NewActivity } from '@office/core/activities';

import type { MemberContext } from '../../http/context';
import { createOnce } from '../../http/writes';
import { publishChange } from '../live';
import { activeColleague, members, requirePermission } from '../organization';
import { searchTextOf } from './computedColumns';
import { getActivity } from './getActivity';
import { notifyOfActivity } from './notices';
import { bookRoom } from './rooms';
import { activitySubject } from './subject';
import { activities } from './tables';
import { replaceTemplates, withIds } from './templates';

export async function createActivity(
  context: MemberContext,
  { id = randomUUID(), templates = [], roomId, ...fields }: NewActivity,
): Promise<ActivityDetail> {
  const { db, now, caller } = context;
  requirePermission(caller, 'organize_activity');
  const activity = { description: '', place: '', timeZone: caller.timeZone, ...fields };

  const isNew = await createOnce(db, activities, ['organizerId'], {
    ...activity,
    id,
    orgId: caller.orgId,
    organizerId: caller.memberId,
    signupDeadline: activity.signupDeadline ?? activity.startAt,
    searchText: searchTextOf(activity),
  });
  if (isNew) {
    await bookRoom(context, { ...activity, id, roomId });
    await replaceTemplates(db, id, withIds(templates, []));
    const everyone = db.select({ id: members.id }).from(members).where(activeColleague(caller));
    if (activity.endAt > now) await notifyOfActivity(context, everyone, 'activity_created', id);
    publishChange(context, activitySubject, { id });
  }
  return getActivity(context, id);
}
