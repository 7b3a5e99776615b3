import type { Activity } from '@office/core/activities';
import { withMembers } from '@office/core/audiences';
import { and, eq, inArray, isNotNull, not, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { isAnyOf, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found } from '../../http/refusal';
import { publish, publishChange } from '../live';
import { eachMember, holdersIn, inAudience, members } from '../organization';
import { audienceOf, visibleActivity, type Access } from './policy';
import { activities, signups } from './tables';
import { isSeated, isWaiting } from './waitingList';

const isOutsider = not(inAudience(activities.audience, eachMember));

const accessFields = {
  id: activities.id,
  organizerId: activities.organizerId,
  audience: activities.audience,
  guestIds: subquery<string[]>(sql`array(
    select ${members.id} from ${signups} join ${members} on ${members.id} = ${signups.memberId}
    where ${and(isNotNull(activities.audience), eq(signups.activityId, activities.id), isSeated, isOutsider)})`),
};

const selectVisible = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select(accessFields)
    .from(activities)
    .where(and(eq(activities.id, slots.id), visibleActivity(slots))),
);

const selectAny = prepared((db, { ids }: Slots<{ ids: string[] }>) =>
  db.select(accessFields).from(activities).where(isAnyOf(activities.id, ids)),
);

/** 404 unless the caller sees the activity. */
export function getAccess({ db, caller }: MemberContext, id: string): Promise<Access> {
  return selectVisible(db, { ...caller, id }).then(found);
}

export async function accessTo({ db }: MemberContext, activity: Activity): Promise<Access> {
  const { id, organizerId, audience } = activity;
  return audience
    ? found(await selectAny(db, { ids: [id] }))
    : { id, organizerId, audience, guestIds: [] };
}

/** Tells whoever sees these activities now, and whoever saw one `before` and has lost it. */
export async function publishActivities(
  context: MemberContext,
  ids: string[],
  ...before: Access[]
): Promise<void> {
  const now = await selectAny(context.db, { ids });
  publishChange(context, { kind: 'activity', audienceOf }, ...before, ...now);
}

/** For what only those who read its participants are shown, and the caller. */
export async function publishToOrganizers(
  context: MemberContext,
  activity: Activity,
): Promise<void> {
  const readers = audienceOf(await accessTo(context, activity));
  const organizers = await holdersIn(context, readers, 'organize_activity');
  const audience = withMembers(organizers, [activity.organizerId, context.caller.memberId]);
  publish(context, audience, { kind: 'activity', id: activity.id });
}

/** Whoever has left an activity's audience leaves its waiting list: of one activity, or of all. */
export async function dropWaitingOutsiders(context: MemberContext, id?: string): Promise<void> {
  const { db, caller } = context;
  const outsiders = db
    .select({ memberId: signups.memberId, activityId: signups.activityId })
    .from(signups)
    .innerJoin(activities, eq(activities.id, signups.activityId))
    .innerJoin(members, eq(members.id, signups.memberId))
    .where(
      and(
        id ? eq(activities.id, id) : eq(activities.orgId, caller.orgId),
        isWaiting,
        isOutsider,
        not(eq(members.id, activities.organizerId)),
      ),
    );
  const dropped = await db
    .update(signups)
    .set({ standing: 'cancelled', answers: null })
    .where(inArray(sql`(${signups.memberId}, ${signups.activityId})`, outsiders))
    .returning({ activityId: signups.activityId });
  await publishActivities(
    context,
    dropped.map(({ activityId }) => activityId),
  );
}
