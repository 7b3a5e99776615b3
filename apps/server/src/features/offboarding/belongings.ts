import type { Handover } from '@office/core/offboarding';

import type { MemberContext } from '../../http/context';
import type { Leaving } from '../organization';

const PARTS: Record<string, Leaving> = {};

export async function countHandover(context: MemberContext, memberId: string): Promise<Handover> {
  const [meetings = 0, boards = 0, activities = 0] = await Promise.all([
    PARTS.meetings?.count?.(context, memberId),
    PARTS.boards?.count?.(context, memberId),
    PARTS.activities?.count?.(context, memberId),
  ]);
  return { meetings, boards, activities };
}

export async function handOver(
  context: MemberContext,
  memberId: string,
  successorId: string,
): Promise<void> {
  for (const part of Object.values(PARTS)) await part.handOver?.(context, memberId, successorId);
}

export async function eraseBelongings(context: MemberContext): Promise<void> {
  for (const part of Object.values(PARTS)) await part.erase?.(context, context.caller.memberId);
}
