import { EVERYONE } from '@office/core/audiences';
import { bookingOf } from '@office/core/rooms';
import { timesOf, type Series } from '@office/core/schedule';
import type { SubjectKind } from '@office/core/subjects';
import { dequal } from 'dequal/lite';
import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { publishEach } from '../live';
import { roomBookings as bookings } from './tables';

/** A meeting or an activity, as far as its room is concerned. */
export interface RoomUse extends Series {
  id: string;
  roomId: string | null;
}

/** Those of `uses` that have a room, and that `others` lack or have with another room or other times. */
export function differingUses(
  uses: RoomUse[],
  others: RoomUse[],
): (RoomUse & { roomId: string })[] {
  const byId = new Map(others.map((other) => [other.id, other]));
  return uses.flatMap(({ roomId, ...use }) => {
    const other = byId.get(use.id);
    const isSame = other?.roomId === roomId && dequal(timesOf(other), timesOf(use));
    return roomId && !isSame ? { ...use, roomId } : [];
  });
}

function publishBookings(context: MemberContext, touched: { roomId: string }[]): void {
  publishEach(
    context,
    touched.map(({ roomId: id }) => ({ audience: EVERYONE, change: { kind: 'roomBookings', id } })),
  );
}

export async function deleteBookings(
  context: MemberContext,
  kind: SubjectKind,
  subjectIds: string[],
): Promise<void> {
  if (subjectIds.length === 0) return;
  const deleted = await context.db
    .delete(bookings)
    .where(and(eq(bookings.subjectKind, kind), isAnyOf(bookings.subjectId, subjectIds)))
    .returning({ roomId: bookings.roomId });
  publishBookings(context, deleted);
}

/** Makes the bookings match a change. Where it takes up new time, `findClashes` comes first. */
export async function storeBookings(
  context: MemberContext,
  subjectKind: SubjectKind,
  before: RoomUse[],
  after: RoomUse[],
): Promise<void> {
  const roomIds = new Map(after.map(({ id, roomId }) => [id, roomId]));
  const leaving = before.filter(({ id, roomId }) => roomId && roomIds.get(id) !== roomId);
  const rows = differingUses(after, before).map((use) => ({
    ...bookingOf(timesOf(use)),
    roomId: use.roomId,
    subjectKind,
    subjectId: use.id,
  }));
  await deleteBookings(
    context,
    subjectKind,
    leaving.map(({ id }) => id),
  );
  if (rows.length === 0) return;
  await context.db
    .insert(bookings)
    .values(rows)
    .onConflictDoUpdate({
      target: [bookings.subjectId, bookings.subjectKind],
      set: {
        startAt: sql`excluded.start_at`,
        endsBy: sql`excluded.ends_by`,
        series: sql`excluded.series`,
      },
    });
  publishBookings(context, rows);
}
