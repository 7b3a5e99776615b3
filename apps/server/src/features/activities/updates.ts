import type { NewUpdate } from '@office/core/activities';
import type { Entry } from '@office/core/threads';
import { and, eq, lt } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { activityTasksDoneBy } from '../schedule';
import { addEntry } from '../threads';
import { lockActivity } from './getActivity';
import { assertInCharge } from './policy';
import { activitySubject } from './subject';
import { signups } from './tables';
import { isSeated } from './waitingList';

/** An update is a comment in the activity's thread, of which the participants are told. */
export async function postUpdate(
  context: MemberContext,
  id: string,
  { onlyUnprepared, ...comment }: NewUpdate,
): Promise<Entry> {
  const activity = await lockActivity(context, id);
  assertInCharge(activity, context.caller);

  const tasksDone = activityTasksDoneBy(signups.activityId, signups.memberId);
  const isConcerned = onlyUnprepared ? lt(tasksDone, activity.templates.length) : undefined;
  const followers = context.db
    .select({ id: signups.memberId })
    .from(signups)
    .where(and(eq(signups.activityId, id), isSeated, isConcerned));
  const rules = { followers, noticeKind: 'activity_update' } as const;
  const thread = { ...activitySubject.thread, rulesFor: () => rules };
  return addEntry(context, { ...activitySubject, thread }, id, comment);
}
