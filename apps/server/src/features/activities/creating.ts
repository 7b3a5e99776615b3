import { randomUUID } from 'node:crypto';

import type { ActivityDetail, NewActivity } from '@office/core/activities';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { assertRetry } from '../../http/writes';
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

  const [created] = await db
    .insert(activities)
    .values({
      ...activity,
      id,
      orgId: caller.orgId,
      organizerId: caller.memberId,
      signupDeadline: activity.signupDeadline ?? activity.startAt,
      searchText: searchTextOf(activity),
    })
    .onConflictDoNothing()
    .returning({ id: activities.id });
  if (created) {
    await replaceTemplates(db, id, withIds(templates, []));
    const everyone = db.select({ id: members.id }).from(members).where(activeColleague(caller));
    if (activity.endAt > now) await tell(context, everyone, 'activity_created', id);
    await publishActivity(context, id);
  } else {
    await assertRetry(db, activities, id, eq(activities.organizerId, caller.memberId));
  }
  return getActivity(context, id);
}
