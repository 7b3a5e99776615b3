import type { Signup, SignupQuery } from '@office/core/activities';
import { Id, text, type Page } from '@office/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { activeColleague, departments, members, personOf, searchedNames } from '../organization';
import { activityTasksDoneBy } from '../schedule';
import { accessTo, publishActivities, publishToOrganizers } from './access';
import { getActivity, lockActivity } from './getActivity';
import { notifyOfActivity } from './notices';
import {
  assertInCharge,
  assertNotCancelled,
  assertNotEnded,
  assertSeesParticipants,
} from './policy';
import { withdraw } from './seats';
import { answersFrom } from './storedAnswers';
import { signups } from './tables';
import { isSeated, waitingPlace } from './waitingList';

const inTurn = keyset('asc', [signups.turn], z.tuple([z.int32()]));
const sortName = sql<string>`coalesce(${members.sortName}, '')`;
const byName = keyset('asc', [sortName, signups.memberId], z.tuple([text(0, 2000), Id]));

export async function listParticipants(
  context: MemberContext,
  id: string,
  { standing, order, q, cursor, limit }: SignupQuery,
): Promise<Page<Signup>> {
  const { db, caller } = context;
  const activity = await getActivity(context, id);
  assertSeesParticipants(activity);
  // A former member is neither found by name nor placed in a department.
  const isNamed = activeColleague(caller);
  const sorting = order === 'name' ? byName : inTurn;
  const rows = await db
    .select({
      id: signups.memberId,
      member: personOf(signups.memberId),
      departmentName: departments.name,
      waitingPlace,
      tasksDone: activityTasksDoneBy(signups.activityId, signups.memberId),
      answers: activity.can.review ? signups.answers : sql<null>`null`,
      checkedIn: sql<boolean>`${signups.checkedInAt} is not null`,
      sortName,
      turn: signups.turn,
      createdAt: signups.createdAt,
    })
    .from(signups)
    .leftJoin(members, and(eq(members.id, signups.memberId), isNamed))
    .leftJoin(departments, eq(departments.id, members.departmentId))
    .where(
      and(
        eq(signups.activityId, id),
        eq(signups.standing, standing),
        holdsEveryWord(searchedNames, q),
        sorting.after(cursor),
      ),
    )
    .orderBy(...sorting.order)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) =>
    order === 'name' ? [row.sortName, row.id] : [row.turn],
  );
  const items = page.items.map(({ answers, ...row }) => ({
    ...row,
    answers: answers && answersFrom(activity.questions, answers),
    sortName: undefined,
  }));
  return { ...page, items };
}

export async function removeParticipant(
  context: MemberContext,
  id: string,
  memberId: string,
): Promise<void> {
  const activity = await lockActivity(context, id);
  assertInCharge(activity, context.caller);
  const { standing } = await context.db
    .select({ standing: signups.standing })
    .from(signups)
    .where(and(eq(signups.activityId, id), eq(signups.memberId, memberId)))
    .then(found);
  if (standing === 'cancelled') return;

  assertNotCancelled(activity);
  assertNotEnded(activity, context.now);
  const formerAccess = await accessTo(context, activity);
  await withdraw(context, [id], [memberId]);
  await notifyOfActivity(context, [memberId], 'seat_taken_away', id);
  await publishActivities(context, [id], formerAccess);
}

/** It says what is so and toggles nothing, so two helpers who tick one person agree. */
export async function checkIn(
  context: MemberContext,
  id: string,
  memberId: string,
  checkedIn: boolean,
): Promise<void> {
  const { db, now } = context;
  const activity = await lockActivity(context, id);
  assertSeesParticipants(activity);
  assertNotCancelled(activity);
  await db
    .update(signups)
    .set({ checkedInAt: checkedIn ? sql`coalesce(${signups.checkedInAt}, ${now})` : null })
    .where(and(eq(signups.activityId, id), eq(signups.memberId, memberId), isSeated))
    .returning({ memberId: signups.memberId })
    .then(found);
  await publishToOrganizers(context, activity);
}
