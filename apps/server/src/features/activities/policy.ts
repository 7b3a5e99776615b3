import { mayAttach, statusAt, type Activity, type ActivityDetail } from '@office/core/activities';
import { withMembers, type Audience } from '@office/core/audiences';
import type { Instant } from '@office/core/common';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Caller, Viewer } from '../../http/context';
import { conflict, forbidden, type Refusal } from '../../http/refusal';
import { holds, inAudience, type AnyMember } from '../organization';
import { activities, signups } from './tables';
import { isSeated } from './waitingList';

/** What decides who sees an activity. */
export interface Access extends Pick<Activity, 'id' | 'organizerId' | 'audience'> {
  /** Those who hold a seat and have left its audience since. */
  guestIds: string[];
}

export function seesActivity(member: AnyMember): SQL {
  const seats = sql`select ${signups.activityId} from ${signups}
    where ${signups.memberId} = ${member.memberId} and ${isSeated}`;
  return sql`(${inAudience(activities.audience, member)}
    or ${activities.organizerId} = ${member.memberId} or ${activities.id} = any(array(${seats})))`;
}

export function visibleActivity(viewer: Bound<Viewer>): SQL<boolean> {
  return sql`(${activities.orgId} = ${viewer.orgId} and ${seesActivity(viewer)})`;
}

export function audienceOf({ audience, organizerId, guestIds }: Access): Audience {
  return withMembers(audience, [organizerId, ...guestIds]);
}

/** Organizers create activities, and read the participants and feedback of all that they see. */
export function isOrganizer(caller: Caller): boolean {
  return holds(caller, 'organize_activity');
}

function isInCharge({ organizerId }: Activity, caller: Caller): boolean {
  return organizerId === caller.memberId || holds(caller, 'manage_org');
}

export function abilitiesOn(activity: Activity, caller: Caller): ActivityDetail['can'] {
  return {
    edit: isInCharge(activity, caller) && activity.status !== 'cancelled',
    seeParticipants: isOrganizer(caller) || isInCharge(activity, caller),
    review: isOrganizer(caller),
    copy: isOrganizer(caller),
  };
}

export function assertInCharge(activity: Activity, caller: Caller): void {
  if (!isInCharge(activity, caller)) {
    throw forbidden('Only its organizer or an administrator can change this activity.');
  }
}

export function attachRefusal(activity: ActivityDetail, now: Instant): Refusal | undefined {
  return mayAttach(activity, now)
    ? undefined
    : forbidden('Its organizer adds files, and its participants once it has begun.');
}

export function assertReviewable({ can }: ActivityDetail): void {
  if (!can.review) throw forbidden('Only organizers can read feedback and answers.');
}

export function assertSeesParticipants({ can }: ActivityDetail): void {
  if (!can.seeParticipants) throw forbidden('Only organizers can see who takes part.');
}

export function assertNotCancelled({ status }: Activity): void {
  if (status === 'cancelled') throw conflict('cancelled', 'This activity was cancelled.');
}

export function assertNotEnded(activity: Activity, now: Instant): void {
  if (statusAt(activity, now) === 'ended') {
    throw conflict('ended', 'This activity has ended. Copy it to hold it again.');
  }
}

export function assertRateable(activity: Activity): void {
  assertNotCancelled(activity);
  if (activity.standing !== 'seated') throw forbidden('Only its participants can give feedback.');
  if (activity.status !== 'ended') {
    throw conflict('not_ended', 'You can give feedback once the activity has ended.');
  }
}
