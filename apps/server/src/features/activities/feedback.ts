import {
  reportOn,
  RESPONSES_FOR_SCORES,
  type Feedback,
  type FeedbackReport,
  type NewFeedback,
} from '@office/core/activities';
import { changedFields, isEmpty } from '@office/core/common';
import { eq, sql } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { publishToMembers } from '../live';
import { publishToOrganizers } from './access';
import { getActivity, lockActivity } from './getActivity';
import { assertRateable, assertReviewable } from './policy';
import { activities, feedback } from './tables';

export async function giveFeedback(
  context: MemberContext,
  id: string,
  { score, comment = null }: NewFeedback,
): Promise<Feedback> {
  const { db, now, caller } = context;
  const activity = await lockActivity(context, id);
  assertRateable(activity);
  const given = { score, comment };
  const before = activity.myFeedback;
  const changes = changedFields(before ?? {}, given);
  if (isEmpty(changes)) return given;

  await db
    .insert(feedback)
    .values({ ...given, activityId: id, memberId: caller.memberId, createdAt: now })
    .onConflictDoUpdate({ target: [feedback.memberId, feedback.activityId], set: given });
  const { count } = await db
    .update(activities)
    .set({
      feedbackCount: sql`${activities.feedbackCount} + ${before ? 0 : 1}`,
      scoreTotal: sql`${activities.scoreTotal} + ${score - (before?.score ?? 0)}`,
    })
    .where(eq(activities.id, id))
    .returning({ count: activities.feedbackCount })
    .then(onlyRow);

  // Organizers don't even learn that a score changed, while scores are hidden from them.
  const showsInReport = 'comment' in changes || count >= RESPONSES_FOR_SCORES;
  if (showsInReport) await publishToOrganizers(context, activity);
  else publishToMembers(db, [caller.memberId], { kind: 'activity', id });
  return given;
}

export async function readFeedback(context: MemberContext, id: string): Promise<FeedbackReport> {
  assertReviewable(await getActivity(context, id));
  // Sorted by a hash of their text, the comments say nothing of who wrote them, or when.
  return context.db
    .select({ score: feedback.score, comment: feedback.comment })
    .from(feedback)
    .where(eq(feedback.activityId, id))
    .orderBy(sql`hashtext(${feedback.activityId} || ${feedback.comment})`)
    .then(reportOn);
}
