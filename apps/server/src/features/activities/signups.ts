import {
  hasStarted,
  signupState,
  type ActivityDetail,
  type Answers,
} from '@office/core/activities';

import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publishCount } from '../live';
import { accessTo, publishActivities } from './access';
import { checkedAnswers } from './answers';
import { lockActivity, reloadActivity } from './getActivity';
import type { Access } from './policy';
import { fillSeats, joinWaitingList, withdraw } from './seats';
import { activitySubject } from './subject';

/** To colleagues it is a mere count, unless the activity has become full or has a seat again. */
async function publishSignup(
  context: MemberContext,
  was: ActivityDetail,
  access: Access,
): Promise<ActivityDetail> {
  const activity = await reloadActivity(context, was.id);
  const isGuest = access.guestIds.includes(context.caller.memberId);
  if (!isGuest && signupState(was, context.now) === signupState(activity, context.now)) {
    publishCount(context, activitySubject.audienceOf(access), { kind: 'activity', id: was.id });
  } else {
    await publishActivities(context, [was.id], access);
  }
  return activity;
}

/** Everyone joins the line. Nobody is in it while a seat is free, so they are then seated at once. */
export async function signUp(
  context: MemberContext,
  id: string,
  given: Answers,
  ifFull: 'refuse' | 'wait',
): Promise<ActivityDetail> {
  const { db, now, caller } = context;
  const activity = await lockActivity(context, id);
  const { standing } = activity;
  if (standing === 'waiting' && ifFull === 'wait') return activity;
  if (standing === 'seated' && activity.status !== 'cancelled') return activity;

  const state = signupState(activity, now);
  if (state === 'closed') throw conflict('closed', 'Sign-up for this activity is closed.');
  if (state === 'full' && ifFull === 'refuse') {
    throw conflict('full', 'This activity is full. You can join its waiting list.');
  }
  const answers = checkedAnswers(activity, given);
  db.enqueue(joinWaitingList(db, { activityId: id, memberId: caller.memberId, answers, now }));
  await fillSeats(context, [activity]);
  return publishSignup(context, activity, await accessTo(context, activity));
}

export async function cancelSignup(context: MemberContext, id: string): Promise<ActivityDetail> {
  const activity = await lockActivity(context, id);
  if (activity.standing === null) return activity;
  if (activity.standing === 'seated' && hasStarted(activity, context.now)) {
    throw conflict('closed', 'This activity has started, so your sign-up can’t be cancelled.');
  }
  const access = await accessTo(context, activity);
  await withdraw(context, [id], [context.caller.memberId]);
  return publishSignup(context, activity, access);
}
