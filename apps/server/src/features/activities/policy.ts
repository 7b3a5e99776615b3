import { statusAt, type Activity, type ActivityDetail } from '@office/core/activities';
import type { Instant } from '@office/core/common';
import { eq, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Caller, Viewer } from '../../http/context';
import { conflict, forbidden } from '../../http/refusal';
import { holds } from '../organization';
import { activities } from './tables';

export function visibleActivity({ orgId }: Bound<Pick<Viewer, 'orgId'>>): SQL {
  return eq(activities.orgId, orgId);
}

/** Organizers create activities, and read the participants and feedback of all of them. */
export function isOrganizer(caller: Caller): boolean {
  return holds(caller, 'organize_activity');
}

function isInCharge({ organizerId }: Activity, caller: Caller): boolean {
  return organizerId === caller.memberId || holds(caller, 'manage_org');
}

export function abilitiesOn(activity: Activity, caller: Caller): ActivityDetail['can'] {
  return {
    edit: isInCharge(activity, caller) && activity.status !== 'cancelled',
    review: isOrganizer(caller),
    copy: isOrganizer(caller),
  };
}

export function assertInCharge(activity: Activity, caller: Caller): void {
  if (!isInCharge(activity, caller)) {
    throw forbidden('Only its organizer or an administrator can change this activity.');
  }
}

export function assertReviewable({ can }: ActivityDetail): void {
  if (!can.review) throw forbidden('Only organizers can read participants and feedback.');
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
