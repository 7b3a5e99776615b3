import type { Signup, SignupQuery } from '@office/core/activities';
import type { Page } from '@office/core/common';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { publishChange } from '../live';
import { activeColleague, departments, members, personOf } from '../organization';
import { activityTasksDoneBy } from '../schedule';
import { getActivity, lockActivity } from './getActivity';
import { notifyOfActivity } from './notices';
import { assertInCharge, assertNotCancelled, assertNotEnded, assertReviewable } from './policy';
import { withdraw } from './seats';
import { activitySubject } from './subject';
import { signups } from './tables';
import { waitingPlace } from './waitingList';

const inTurn = keyset('asc', [signups.turn], z.tuple([z.int32()]));

export async function listParticipants(
  context: MemberContext,
  id: string,
  { standing, q, cursor, limit }: SignupQuery,
): Promise<Page<Signup>> {
  const { db, caller } = context;
  assertReviewable(await getActivity(context, id));
  // A former member is neither found by name nor placed in a department.
  const isNamed = activeColleague(caller);
  const rows = await db
    .select({
      id: signups.memberId,
      member: personOf(signups.memberId),
      departmentName: departments.name,
      waitingPlace,
      tasksDone: activityTasksDoneBy(signups.activityId, signups.memberId),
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
        holdsEveryWord(members.sortName, q),
        inTurn.after(cursor),
      ),
    )
    .orderBy(...inTurn.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ turn }) => [turn]);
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
  await withdraw(context, [id], [memberId]);
  await notifyOfActivity(context, [memberId], 'seat_taken_away', id);
  publishChange(context, activitySubject, { id });
}
