import {
  reportOn,
  RESPONSES_FOR_SCORES,
  type Feedback,
  type FeedbackReport,
  type NewFeedback,
} from '@office/core/activities';
import { changedFields, isEmpty, shiftInstant } from '@office/core/common';
import { UNDO_MS } from '@office/core/inbox';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publishToMembers } from '../live';
import { publishToOrganizers } from './access';
import { getActivity, lockActivity } from './getActivity';
import { assertRateable, assertReviewable } from './policy';
import { activities, feedback } from './tables';

/** Gives the new number of responses. */
async function adjustTallies(
  db: Db,
  id: string,
  responses: number,
  score: number,
): Promise<number> {
  const { count } = await db
    .update(activities)
    .set({
      feedbackCount: sql`${activities.feedbackCount} + ${responses}`,
      scoreTotal: sql`${activities.scoreTotal} + ${score}`,
    })
    .where(eq(activities.id, id))
    .returning({ count: activities.feedbackCount })
    .then(onlyRow);
  return count;
}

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
  const count = await adjustTallies(db, id, before ? 0 : 1, score - (before?.score ?? 0));

  // Organizers don't even learn that a score changed, while scores are hidden from them.
  const showsInReport = 'comment' in changes || count >= RESPONSES_FOR_SCORES;
  if (showsInReport) await publishToOrganizers(context, activity);
  else publishToMembers(db, [caller.memberId], { kind: 'activity', id });
  return given;
}

/** Only for a slip of the finger: later, the change in the average would give the score away. */
export async function withdrawFeedback(context: MemberContext, id: string): Promise<void> {
  const { db, now, caller } = context;
  const activity = await lockActivity(context, id);
  if (!activity.myFeedback) return;
  const [withdrawn] = await db
    .delete(feedback)
    .where(
      and(
        eq(feedback.activityId, id),
        eq(feedback.memberId, caller.memberId),
        gt(feedback.createdAt, shiftInstant(now, -UNDO_MS)),
      ),
    )
    .returning({ score: feedback.score });
  if (!withdrawn) throw conflict('too_late', 'Feedback can be changed, but no longer taken back.');
  await adjustTallies(db, id, -1, -withdrawn.score);
  publishToMembers(db, [caller.memberId], { kind: 'myActivity', id });
  await publishToOrganizers(context, activity);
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
