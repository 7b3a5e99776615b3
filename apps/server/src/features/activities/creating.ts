import { randomUUID } from 'node:crypto';

import type { ActivityDetail, NewActivity } from '@office/core/activities';

import type { MemberContext } from '../../http/context';
import { createOnce } from '../../http/writes';
import { activeColleague, members, requirePermission } from '../organization';
import { searchTextOf } from './derived';
import { publishActivity, tell } from './news';
import { getActivity } from './reading';
import { activities } from './tables';
import { replaceTemplates, withIds } from './templates';

export async function createActivity(
  context: MemberContext,
  { id = randomUUID(), templates = [], ...fields }: NewActivity,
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
    await replaceTemplates(db, id, withIds(templates, []));
    const everyone = db.select({ id: members.id }).from(members).where(activeColleague(caller));
    if (activity.endAt > now) await tell(context, everyone, 'activity_created', id);
    publishActivity(context, id);
  }
  return getActivity(context, id);
}
