import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { subquery } from '../../db/sql';
import { nextVersion } from '../../http/writes';
import { publishChange } from '../live';
import { notifyEach } from '../notices';
import { members, type OffboardingStep } from '../organization';
import { dropFromAudiences } from '../subjects';
import { deleteBoards } from './deleteBoards';
import { identityFields, shareFields } from './outline';
import { seesBoard, worksOnBoard } from './policy';
import { unnameOwners } from './shares';
import { boardSubject } from './subject';
import { boards } from './tables';

/** The successor if they see the board already, else whoever has worked on it, or viewed it, longest. */
function heirOf(leaverId: string, successorId: string | null = null): SQL<string> {
  return subquery(sql`
    select ${members.id} from ${members} where ${seesBoard} and ${ne(members.id, leaverId)}
    order by ${members.id} is distinct from ${successorId}, not ${worksOnBoard},
      ${members.joinedAt}, ${members.id}
    limit 1`);
}

/** A project or team board is the company's, so it passes on even if nobody else sees it. */
function passesOnFrom(leaverId: string): SQL | undefined {
  return and(eq(boards.ownerId, leaverId), ne(boards.kind, 'personal'), isNull(boards.deletedAt));
}

export const boardsOffboarding: OffboardingStep = {
  count: ({ db }, memberId) => db.$count(boards, passesOnFrom(memberId)),

  async handOver(context, memberId, successorId) {
    const { db } = context;
    await dropFromAudiences(db, [boardSubject], 'memberIds', memberId);
    const passed = await db
      .update(boards)
      .set({
        ownerId: sql`coalesce(${heirOf(memberId, successorId)}, ${successorId})`,
        version: nextVersion(boards),
      })
      .where(passesOnFrom(memberId))
      .returning({ ...identityFields, ...shareFields });
    await unnameOwners(context, passed);
    const heirs = passed.map(({ id, ownerId }) => ({ recipientId: ownerId, subjectId: id }));
    await notifyEach(context, 'board_handed_over', 'board', heirs);
    publishChange(context, boardSubject, ...passed);
  },

  async erase(context, memberId) {
    const hasNoHeir = and(eq(boards.ownerId, memberId), isNull(heirOf(memberId)));
    await deleteBoards(context, hasNoHeir);
  },
};
