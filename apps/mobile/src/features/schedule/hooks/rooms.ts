import type { PlainDate, TimeRange } from '@office/core/common';
import {
  WantedTimes,
  type BookedTime,
  type NewRoom,
  type Room,
  type RoomEdit,
  type TakenRoom,
} from '@office/core/rooms';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN } from '@/api/watches';

import { roomsService } from '../services/schedule';

export function useRooms(): UseQueryResult<Room[]> {
  return useQuery({
    queryKey: ['rooms', 'list'],
    queryFn: async () => (await roomsService.list()).items,
    meta: { watches: ['room'] },
  });
}

export async function findRoom(id: string): Promise<Room | undefined> {
  return (await roomsService.list()).items.find((room) => room.id === id);
}

/** The rooms with enough seats, the smallest first, and then the things that have no seats. */
export function roomsFor(rooms: Room[], headCount: number): Room[] {
  const seatsOf = ({ seats }: Room): number => seats ?? Number.MAX_SAFE_INTEGER;
  return rooms
    .filter((room) => !room.retired && seatsOf(room) >= headCount)
    .sort((one, other) => seatsOf(one) - seatsOf(other));
}

export function useTakenRooms(wanted: WantedTimes | undefined): UseQueryResult<TakenRoom[]> {
  const body = WantedTimes.safeParse(wanted).data;
  return useQuery({
    queryKey: ['rooms', 'taken', body],
    queryFn: body ? async () => (await roomsService.check({ body })).items : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { watches: ['roomBookings'] },
  });
}

export function useBookedTimes(range: TimeRange): UseQueryResult<BookedTime[]> {
  return useQuery({
    queryKey: ['rooms', 'bookings', range],
    queryFn: async () => (await roomsService.bookings({ query: range })).items,
    meta: { watches: ['roomBookings', { kind: 'scheduleItem', ifShown: true }, PEOPLE_SHOWN] },
  });
}

export function useCreateRoom(): Mutation<NewRoom, Room> {
  return useMutation({
    mutationFn: (body) => roomsService.create({ body }),
    meta: { changes: ['room'] },
  });
}

export function useEditRoom(): Mutation<RoomEdit & { id: string }, Room> {
  return useMutation({
    mutationFn: ({ id, ...body }) => roomsService.edit({ params: { id }, body }),
    meta: { changes: ['room'] },
  });
}

export function useReleaseBooking(): Mutation<{ id: string; occurrence?: PlainDate }> {
  return useMutation({
    mutationFn: ({ id, ...query }) => roomsService.release({ params: { id }, query }),
    meta: { changes: ['roomBookings', 'scheduleItem', 'activity'] },
  });
}
