import { randomUUID } from 'node:crypto';

import type { ActivityDetail, NewActivity } from '@office/core/activities';
import { EVERYONE } from '@office/core/audiences';

import type { MemberContext } from '../../http/context';
import { createOnce } from '../../http/writes';
import { assertAudience, membersIn, membersWhere, requirePermission } from '../organization';
import { publishActivities } from './access';
import { searchTextOf } from './computedColumns';
import { getActivity } from './getActivity';
import { notifyOfActivity } from './notices';
import { bookRoom } from './rooms';
import { activities } from './tables';
import { replaceTemplates } from './templates';
import { withIds } from './withIds';

export async function createActivity(
  context: MemberContext,
  {
    id = randomUUID(),
    templates = [],
    questions = [],
    audience = EVERYONE,
    roomId,
    ...fields
  }: NewActivity,
): Promise<ActivityDetail> {
  const { db, now, caller } = context;
  requirePermission(caller, 'organize_activity');
  await assertAudience(context, audience, 'audience');
  const activity = { description: '', place: '', timeZone: caller.timeZone, ...fields };

  const isNew = await createOnce(db, activities, ['organizerId'], {
    ...activity,
    id,
    orgId: caller.orgId,
    organizerId: caller.memberId,
    audience,
    questions: withIds(questions, [], 'text'),
    signupDeadline: activity.signupDeadline ?? activity.startAt,
    searchText: searchTextOf(activity),
  });
  if (isNew) {
    await bookRoom(context, { ...activity, id, roomId });
    await replaceTemplates(db, id, withIds(templates, [], 'title'));
    const invited = membersWhere(membersIn(audience, caller));
    if (activity.endAt > now) await notifyOfActivity(context, invited, 'activity_created', id);
    await publishActivities(context, [id]);
  }
  return getActivity(context, id);
}
