import { z } from 'zod';

import {
  clearableText,
  Id,
  idList,
  Instant,
  pageOf,
  PlainDate,
  refineWith,
  text,
  TimeRange,
  Version,
  wholeNumber,
  type Endpoint,
} from '../common';
import { NAME_LIMIT, Person } from '../organization';
import { timingErrors, TimingFields } from '../schedule';
import { SubjectRef } from '../subjects';

export const ROOM_LIMIT = 300;
export const ROOM_NOTE_LIMIT = 300;
const SEAT_LIMIT = 100_000;
const LIST_LIMIT = 1000;

/** A room, or any other thing that only one meeting can have at a time. */
export const Room = z.object({
  id: Id,
  name: z.string(),
  seats: z.int().nullable(),
  note: z.string().nullable(),
  /** It keeps its bookings and takes no new ones. */
  retired: z.boolean(),
  version: Version,
});
export type Room = z.infer<typeof Room>;

const RoomFields = z.object({
  name: text(1, NAME_LIMIT),
  seats: wholeNumber(1, SEAT_LIMIT).nullish(),
  note: clearableText(ROOM_NOTE_LIMIT).optional(),
  retired: z.boolean('Use true or false.').optional(),
});

export const NewRoom = RoomFields.extend({ id: Id.optional() });
export type NewRoom = z.infer<typeof NewRoom>;

export const RoomEdit = RoomFields.extend({ version: Version }).partial();
export type RoomEdit = z.infer<typeof RoomEdit>;

/** One time for which a room is taken. */
export const BookedTime = z.object({
  bookingId: Id,
  roomId: Id,
  startAt: Instant,
  endAt: Instant,
  /** Its date in a series. */
  occurrence: PlainDate.nullable(),
  owner: Person,
  /** What it is for, to those who see that. */
  subject: SubjectRef.extend({ title: z.string() }).nullable(),
});
export type BookedTime = z.infer<typeof BookedTime>;

/** Times for which the caller would like a room. */
export const WantedTimes = TimingFields.extend({
  seriesExceptions: z.array(PlainDate).max(LIST_LIMIT).optional(),
  /** The items or the activity being edited, whose own bookings are in nobody's way. */
  exceptIds: idList(LIST_LIMIT).optional(),
}).superRefine(refineWith(timingErrors));
export type WantedTimes = z.infer<typeof WantedTimes>;

export const TakenRoom = z.object({
  roomId: Id,
  /** The first of the wanted dates on which it is taken, and how many those are. */
  firstDate: PlainDate,
  dateCount: z.int(),
});
export type TakenRoom = z.infer<typeof TakenRoom>;

export const roomsApi = {
  list: { method: 'get', path: '/rooms', summary: 'List the rooms, by name', reply: pageOf(Room) },
  create: { method: 'post', path: '/rooms', summary: 'Add a room', body: NewRoom, reply: Room },
  edit: {
    method: 'patch',
    path: '/rooms/:id',
    summary: 'Edit or retire a room',
    body: RoomEdit,
    reply: Room,
  },
  // It changes nothing, but a series' exceptions don't fit in a URL.
  check: {
    method: 'post',
    path: '/rooms/check',
    summary: 'List the rooms that are taken at a time, or on any date of a series',
    body: WantedTimes,
    reply: pageOf(TakenRoom),
  },
  bookings: {
    method: 'get',
    path: '/room-bookings',
    summary: 'List when the rooms are taken, and by whom',
    query: TimeRange,
    reply: pageOf(BookedTime),
  },
  release: {
    method: 'delete',
    path: '/room-bookings/:id',
    summary: 'As an administrator, free a room of a booking, or of one date of it',
    query: z.object({ occurrence: PlainDate.optional() }),
  },
} as const satisfies Record<string, Endpoint>;
