import type { Handover } from '@office/core/offboarding';

import type { MemberContext } from '../../http/context';
import { activitiesLeaving } from '../activities';
import { articlesLeaving } from '../articles';
import { boardsLeaving } from '../boards';
import { eraseNotices } from '../notices';
import type { Leaving } from '../organization';
import { scheduleLeaving } from '../schedule';
import { topicsLeaving } from '../topics';

const PARTS: Leaving[] = [
  activitiesLeaving,
  scheduleLeaving,
  boardsLeaving,
  articlesLeaving,
  topicsLeaving,
  { erase: eraseNotices },
];

export async function countHandover(context: MemberContext, memberId: string): Promise<Handover> {
  const [meetings = 0, boards = 0, activities = 0] = await Promise.all([
    scheduleLeaving.count?.(context, memberId),
    boardsLeaving.count?.(context, memberId),
    activitiesLeaving.count?.(context, memberId),
  ]);
  return { meetings, boards, activities };
}

export async function handOver(
  context: MemberContext,
  memberId: string,
  successorId: string,
): Promise<void> {
  for (const part of PARTS) await part.handOver?.(context, memberId, successorId);
}

export async function eraseBelongings(context: MemberContext): Promise<void> {
  for (const part of PARTS) await part.erase?.(context, context.caller.memberId);
}
