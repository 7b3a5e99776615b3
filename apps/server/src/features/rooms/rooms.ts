import { randomUUID } from 'node:crypto';

import { EVERYONE } from '@office/core/audiences';
import { fold, isEmpty, namesakeIn, type Page } from '@office/core/common';
import { ROOM_LIMIT, type NewRoom, type Room, type RoomEdit } from '@office/core/rooms';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { conflict, conflictAt, found } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { publish } from '../live';
import { assertKeepsRooms, visibleRoom } from './policy';
import { rooms } from './tables';

export function roomNameOf(roomId: SQLWrapper): SQL<string | null> {
  return subquery(sql`case when ${roomId} is not null
    then (select ${rooms.name} from ${rooms} where ${rooms.id} = ${roomId}) end`);
}

export async function listRooms({ db, caller }: MemberContext): Promise<Page<Room>> {
  const { id, name, seats, note, retired, version } = rooms;
  return wholePage(
    await db
      .select({ id, name, seats, note, retired, version })
      .from(rooms)
      .where(visibleRoom(caller))
      .orderBy(rooms.sortName),
  );
}

async function getRoom(context: MemberContext, id: string): Promise<Room> {
  const { items } = await listRooms(context);
  return found(items.filter((room) => room.id === id));
}

async function assertFits(context: MemberContext, id: string, name: string): Promise<void> {
  const others = (await listRooms(context)).items.filter((room) => room.id !== id);
  if (namesakeIn(others, name)) {
    throw conflictAt('name', 'name_taken', 'Another room has this name.');
  }
  if (others.length >= ROOM_LIMIT) {
    throw conflict('too_many_rooms', `An organization can have at most ${ROOM_LIMIT} rooms.`);
  }
}

export async function createRoom(
  context: MemberContext,
  { id = randomUUID(), ...fields }: NewRoom,
): Promise<Room> {
  const { db, caller } = context;
  assertKeepsRooms(caller);
  await assertFits(context, id, fields.name);
  const isNew = await createOnce(db, rooms, ['creatorId'], {
    ...fields,
    id,
    orgId: caller.orgId,
    creatorId: caller.memberId,
    sortName: fold(fields.name),
  });
  if (isNew) publish(context, EVERYONE, { kind: 'room', id });
  return getRoom(context, id);
}

export async function editRoom(context: MemberContext, id: string, edit: RoomEdit): Promise<Room> {
  const stored = await getRoom(context, id);
  assertKeepsRooms(context.caller);
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const room = { ...stored, ...changes, version: stored.version + 1 };
  await assertFits(context, id, room.name);
  await context.db
    .update(rooms)
    .set({ ...room, sortName: fold(room.name) })
    .where(eq(rooms.id, id));
  publish(context, EVERYONE, { kind: 'room', id });
  return room;
}
