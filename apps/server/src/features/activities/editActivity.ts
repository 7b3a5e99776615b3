import {
  activityTimingErrors,
  hasStarted,
  type ActivityDetail,
  type ActivityEdit,
  type Question,
  type Template,
} from '@office/core/activities';
import { isEmpty, type Instant } from '@office/core/common';
import { and, eq, isNotNull, not, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { assertValid, conflictAt, invalid } from '../../http/refusal';
import { freshChanges } from '../../http/writes';
import { publishToMembers } from '../live';
import { activeColleague, assertAudience, members } from '../organization';
import { reconcileActivityItems } from '../schedule';
import { notifyOfWidening } from '../sharing';
import { accessTo, dropWaitingOutsiders, publishActivities } from './access';
import { refitAnswers } from './answers';
import { searchTextOf } from './computedColumns';
import { lockActivity, reloadActivity } from './getActivity';
import { notifyOfActivity } from './notices';
import { assertInCharge, assertNotCancelled, assertNotEnded } from './policy';
import { bookRoom } from './rooms';
import { planOf } from './schedulePlan';
import { fillSeats, withdraw } from './seats';
import { activitySubject } from './subject';
import { activities, feedback, signups } from './tables';
import { replaceTemplates } from './templates';
import { isSeated, isSignedUp } from './waitingList';
import { withIds } from './withIds';

interface ResolvedEdit extends Omit<ActivityEdit, 'keepAnswers'> {
  signupDeadline?: Instant;
  templates?: Template[];
  questions?: Question[];
}

/** The fields that reach participants' schedules, and of whose change they are told. */
const PLANNED_FIELDS: (keyof ActivityEdit)[] = [
  'title',
  'description',
  'place',
  'roomId',
  'startAt',
  'endAt',
  'timeZone',
  'templates',
];

/** A deadline at the start moves with it. */
function deadlineAfter(edit: ActivityEdit, stored: ActivityDetail): Instant | undefined {
  if (edit.signupDeadline === null) return edit.startAt ?? stored.startAt;
  return (
    edit.signupDeadline ?? (stored.signupDeadline === stored.startAt ? edit.startAt : undefined)
  );
}

async function assertAllowed(
  { db, now }: MemberContext,
  stored: ActivityDetail,
  changes: ResolvedEdit,
): Promise<void> {
  assertNotCancelled(stored);
  assertValid(activityTimingErrors({ ...stored, ...changes }));
  if (changes.cancelReason && changes.status !== 'cancelled') {
    throw invalid({ cancelReason: 'Give a reason only when you cancel the activity.' });
  }
  if (changes.status) assertNotEnded({ ...stored, endAt: changes.endAt ?? stored.endAt }, now);
  if (changes.capacity && changes.capacity < stored.signupCount) {
    throw conflictAt(
      'capacity',
      'seats_taken',
      `${stored.signupCount} seats are taken. Take people off first, or allow that many.`,
    );
  }
  const endsLater = changes.endAt !== undefined && changes.endAt > now;
  if (endsLater && (await db.$count(feedback, eq(feedback.activityId, stored.id))) > 0) {
    throw conflictAt(
      'endAt',
      'ended',
      'This activity has ended and has feedback. Copy it to hold it again.',
    );
  }
}

async function membersWho(
  { db }: MemberContext,
  activityId: string,
  ...conditions: SQL[]
): Promise<string[]> {
  const rows = await db
    .select({ id: members.id })
    .from(signups)
    .innerJoin(members, eq(members.id, signups.memberId))
    .where(and(eq(signups.activityId, activityId), ...conditions));
  return rows.map(({ id }) => id);
}

async function updateParticipants(context: MemberContext, activity: ActivityDetail): Promise<void> {
  const { id, organizer } = activity;
  const isCancelled = activity.status === 'cancelled';
  // The items of a deleted account were erased, and must not come back.
  const ownerIds = await membersWho(context, id, isSeated, isNotNull(members.userId));
  const plan = isCancelled ? [] : planOf(activity);
  await reconcileActivityItems(context, [{ activityId: id, ownerIds, plan }]);

  const concerned = await membersWho(context, id, isSignedUp, activeColleague(context.caller));
  if (organizer.status === 'active') concerned.push(organizer.id);
  await notifyOfActivity(
    context,
    concerned,
    isCancelled ? 'activity_cancelled' : 'activity_changed',
    id,
  );
}

async function reseat(
  context: MemberContext,
  before: ActivityDetail,
  activity: ActivityDetail,
): Promise<void> {
  const { caller, now } = context;
  const isComingAgain = hasStarted(before, now) && !hasStarted(activity, now);
  if (!isComingAgain) return fillSeats(context, [activity]);
  // Whoever was removed after it had started kept their place.
  const former = await membersWho(context, activity.id, isSignedUp, not(activeColleague(caller)));
  return withdraw(context, [activity.id], former);
}

export async function editActivity(
  context: MemberContext,
  id: string,
  { keepAnswers = false, ...edit }: ActivityEdit,
): Promise<ActivityDetail> {
  const { db, caller } = context;
  const stored = await lockActivity(context, id);
  assertInCharge(stored, caller);
  const changes = freshChanges<ResolvedEdit>(stored, {
    ...edit,
    signupDeadline: deadlineAfter(edit, stored),
    templates: edit.templates && withIds(edit.templates, stored.templates, 'title'),
    questions: edit.questions && withIds(edit.questions, stored.questions, 'text'),
  });
  if (isEmpty(changes)) return stored;
  await assertAllowed(context, stored, changes);
  await assertAudience(context, changes.audience, 'audience', stored.audience);
  if (changes.questions) await refitAnswers(context, stored, changes.questions, { keepAnswers });
  const formerAccess = await accessTo(context, stored);
  await bookRoom(context, { ...stored, ...changes }, stored);

  const { templates, ...fields } = changes;
  const searchText = searchTextOf({ ...stored, ...fields });
  await db
    .update(activities)
    .set({ ...fields, roomId: undefined, searchText, version: stored.version + 1 })
    .where(eq(activities.id, id));
  if (templates) await replaceTemplates(db, id, templates);

  if (changes.audience) await dropWaitingOutsiders(context, id);
  const activity = await reloadActivity(context, id);
  if (changes.status === 'cancelled' || PLANNED_FIELDS.some((field) => field in changes)) {
    await updateParticipants(context, activity);
  }
  await reseat(context, stored, activity);
  if (changes.questions) {
    publishToMembers(db, await membersWho(context, id, isSeated), { kind: 'myActivity', id });
  }
  if ('audience' in changes) {
    await notifyOfWidening(
      context,
      activitySubject,
      formerAccess,
      await accessTo(context, activity),
    );
  }
  await publishActivities(context, [id], formerAccess);
  return reloadActivity(context, id);
}
