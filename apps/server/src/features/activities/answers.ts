import {
  answerErrors,
  fittingAnswers,
  losesAnswers,
  mayAnswer,
  totalsOf,
  type ActivityDetail,
  type Answers,
  type AnswerTotal,
  type Question,
} from '@office/core/activities';
import type { Page } from '@office/core/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Context, MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { assertValid, conflict } from '../../http/refusal';
import { publishToOrganizers } from './access';
import { getActivity, lockActivity } from './getActivity';
import { assertReviewable } from './policy';
import { answersFrom, storedAnswers, type StoredAnswers } from './storedAnswers';
import { signups } from './tables';
import { isSeated, isSignedUp } from './waitingList';

/** Refuses each answer that is missing or wrong, at its question. */
export function checkedAnswers({ questions }: ActivityDetail, given: Answers): StoredAnswers {
  assertValid(answerErrors(questions, given));
  return storedAnswers(questions, fittingAnswers(questions, given));
}

async function answersOf(
  { db }: Context,
  { id, questions }: ActivityDetail,
  who: SQL,
): Promise<Map<string, Answers>> {
  const rows = await db
    .select({ memberId: signups.memberId, answers: signups.answers })
    .from(signups)
    .where(and(eq(signups.activityId, id), who));
  return new Map(
    rows.flatMap(({ memberId, answers }) =>
      answers ? [[memberId, answersFrom(questions, answers)]] : [],
    ),
  );
}

export async function giveAnswers(
  context: MemberContext,
  id: string,
  given: Answers,
): Promise<ActivityDetail> {
  const { db, now, caller } = context;
  const activity = await lockActivity(context, id);
  if (activity.standing === null) throw conflict('not_signed_up', 'Sign up first.');
  if (!mayAnswer(activity, now)) {
    throw conflict('closed', 'Answers can be changed only until the sign-up deadline.');
  }
  const answers = checkedAnswers(activity, given);
  await db
    .update(signups)
    .set({ answers })
    .where(and(eq(signups.activityId, id), eq(signups.memberId, caller.memberId)));
  await publishToOrganizers(context, activity);
  return { ...activity, myAnswers: answersFrom(activity.questions, answers) };
}

export async function countAnswers(context: MemberContext, id: string): Promise<Page<AnswerTotal>> {
  const activity = await getActivity(context, id);
  assertReviewable(activity);
  const given = await answersOf(context, activity, isSeated);
  return wholePage(totalsOf(activity.questions, [...given.values()]));
}

/** Erases what changed questions have no place for. */
export async function refitAnswers(
  context: Context,
  activity: ActivityDetail,
  questions: Question[],
  { keepAnswers }: { keepAnswers: boolean },
): Promise<void> {
  const given = [...(await answersOf(context, activity, isSignedUp))];
  const losing = given.filter(([, answers]) => losesAnswers(questions, answers)).length;
  if (keepAnswers && losing > 0) {
    const message =
      losing === 1
        ? 'This change to the questions erases answers of 1 person.'
        : `This change to the questions erases answers of ${losing} people.`;
    throw conflict('has_answers', message);
  }
  const fitted = given.map(
    ([memberId, answers]) =>
      [memberId, storedAnswers(questions, fittingAnswers(questions, answers))] as const,
  );
  await context.db
    .update(signups)
    .set({
      answers: sql`(select ${JSON.stringify(Object.fromEntries(fitted))}::text::jsonb) -> ${signups.memberId}::text`,
    })
    .where(eq(signups.activityId, activity.id));
}
