import { and, eq, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { subquery } from '../../db/sql';
import { deleteSubjects } from '../deletion';
import { publishChange } from '../live';
import { notifyEach } from '../notices';
import { members, type OffboardingStep } from '../organization';
import { dropFromAudiences } from '../subjects';
import { identityFields, shareFields } from './outline';
import { seesBoard } from './policy';
import { unnameOwners } from './shares';
import { boardSubject } from './subject';
import { boards } from './tables';

/** A handover shows nobody anything new, so the heir is someone who sees the board already. */
function heirOf(leaverId: string, successorId: string | null = null): SQL<string> {
  return subquery(sql`
    select ${members.id} from ${members} where ${seesBoard} and ${ne(members.id, leaverId)}
    order by ${members.id} is distinct from ${successorId}, ${members.joinedAt}, ${members.id}
    limit 1`);
}

function passesOnFrom(leaverId: string): SQL | undefined {
  return and(eq(boards.ownerId, leaverId), isNotNull(heirOf(leaverId)));
}

export const boardsOffboarding: OffboardingStep = {
  count: ({ db }, memberId) => db.$count(boards, passesOnFrom(memberId)),

  async handOver(context, memberId, successorId) {
    const { db } = context;
    await dropFromAudiences(db, [boardSubject], 'memberIds', memberId);
    const passed = await db
      .update(boards)
      .set({ ownerId: heirOf(memberId, successorId) })
      .where(passesOnFrom(memberId))
      .returning({ ...identityFields, ...shareFields });
    await unnameOwners(context, passed);
    const heirs = passed.map(({ id, ownerId }) => ({ recipientId: ownerId, subjectId: id }));
    await notifyEach(context, 'board_handed_over', 'board', heirs);
    publishChange(context, boardSubject, ...passed);
  },

  async erase({ db }, memberId) {
    const hasNoHeir = and(eq(boards.ownerId, memberId), isNull(heirOf(memberId)));
    await deleteSubjects(db, boardSubject, hasNoHeir);
  },
};
