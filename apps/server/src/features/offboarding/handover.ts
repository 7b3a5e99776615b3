import type { Handover } from '@office/core/offboarding';

import type { MemberContext } from '../../http/context';
import { activitiesOffboarding } from '../activities';
import { articlesOffboarding } from '../articles';
import { boardsOffboarding } from '../boards';
import { eraseNotices } from '../notices';
import type { OffboardingStep } from '../organization';
import { scheduleOffboarding } from '../schedule';
import { topicsOffboarding } from '../topics';

const PARTS: OffboardingStep[] = [
  activitiesOffboarding,
  scheduleOffboarding,
  boardsOffboarding,
  articlesOffboarding,
  topicsOffboarding,
  { erase: eraseNotices },
];

export async function countHandover(context: MemberContext, memberId: string): Promise<Handover> {
  const [meetings = 0, boards = 0, activities = 0] = await Promise.all([
    scheduleOffboarding.count?.(context, memberId),
    boardsOffboarding.count?.(context, memberId),
    activitiesOffboarding.count?.(context, memberId),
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
