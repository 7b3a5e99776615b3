import type {
  Board,
  BoardDetail,
  BoardEdit,
  BoardQuery,
  BoardShares,
  DoneInWeek,
  NewBoard,
} from '@office/core/boards';
import type { Member } from '@office/core/organization';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import type { ChangePattern } from '@/api/watches';
import { deviceZone, firstDayOfWeek } from '@/i18n/dates';

import { boardsService } from '../services/boards';

export type BoardFilter = Pick<BoardQuery, 'q' | 'kind' | 'archived'>;

export const boardKey = (id: string): string[] => ['boards', 'board', id];

export function changesOn(id: string): ChangePattern[] {
  return [
    { kind: 'board', id },
    { kind: 'task', parentId: id },
  ];
}

function remember(board: BoardDetail): void {
  queryClient.setQueryData(boardKey(board.id), board);
}

export function useBoards(filter: BoardFilter): PagedQuery<Board> {
  return useInfiniteQuery({
    queryKey: ['boards', 'list', filter],
    queryFn: ({ pageParam: cursor }) => boardsService.list({ query: { ...filter, cursor } }),
    ...byCursor<Board>(),
    placeholderData: keepPreviousData,
    meta: { watches: ['board', 'task', 'member'] },
  });
}

export function useBoard(id: string): UseQueryResult<BoardDetail> {
  return useQuery({
    queryKey: boardKey(id),
    queryFn: () => boardsService.get({ params: { id } }),
    meta: { watches: [...changesOn(id), 'member', 'department'] },
  });
}

export function useBoardMembers(id: string, q = ''): PagedQuery<Member> {
  return useInfiniteQuery({
    queryKey: ['boards', 'members', id, q],
    queryFn: ({ pageParam: cursor }) =>
      boardsService.members({ params: { id }, query: { q, cursor } }),
    ...byCursor<Member>(),
    placeholderData: keepPreviousData,
    meta: { watches: [{ kind: 'board', id }, 'member', 'department'] },
  });
}

export function useDoneByWeek(id: string): UseQueryResult<DoneInWeek[]> {
  const query = { timeZone: deviceZone, firstDayOfWeek };
  return useQuery({
    queryKey: ['boards', 'weeks', id],
    queryFn: async () => (await boardsService.doneByWeek({ params: { id }, query })).items,
    meta: { watches: changesOn(id) },
  });
}

export function useCreateBoard(): Mutation<NewBoard, BoardDetail> {
  return useMutation({
    mutationFn: (body) => boardsService.create({ body }),
    onSuccess: remember,
    meta: { changes: ['board'] },
  });
}

export function useEditBoard(): Mutation<BoardEdit & { id: string }, BoardDetail> {
  return useMutation({
    mutationFn: ({ id, ...body }) => boardsService.edit({ params: { id }, body }),
    onSuccess: remember,
    meta: { changes: ['board'] },
  });
}

export function useShareBoard(id: string): Mutation<BoardShares, BoardDetail> {
  return useMutation({
    mutationFn: (body) => boardsService.share({ params: { id }, body }),
    onSuccess: remember,
    meta: { changes: [{ kind: 'board', id }] },
  });
}

export function useDeleteBoard(id: string): Mutation {
  return useMutation({
    mutationFn: () => boardsService.remove({ params: { id } }),
    meta: { changes: [{ kind: 'board', id }] },
  });
}
