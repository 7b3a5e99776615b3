import type {
  Board,
  BoardCopy,
  BoardDetail,
  BoardEdit,
  BoardQuery,
  BoardShares,
  DoneInWeek,
  NewBoard,
} from '@office/core/boards';
import type { Member } from '@office/core/organization';
import {
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect } from 'react';

import type { PagedQuery } from '@/api/paging';
import { itemsOf } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN, type ChangePattern } from '@/api/watches';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';
import { untilNothingLoads } from '@/hooks/useSpareTime';
import { deviceZone, firstDayOfWeek } from '@/i18n/dates';
import { InView } from '@/navigation/panes';

import { boardsService } from '../services/boards';

export type BoardFilter = Pick<BoardQuery, 'q' | 'kind' | 'archived'>;

const FETCHED_AHEAD = 3;
const OPENED_BOARDS = ['boards', 'board'];

export const boardKey = (id: string): string[] => [...OPENED_BOARDS, id];

export function changesOn(id: string): ChangePattern[] {
  return [
    { kind: 'board', id },
    { kind: 'task', parentId: id },
  ];
}

export function useBoards(filter: BoardFilter): PagedQuery<Board> {
  return usePagedList({
    key: ['boards', 'list'],
    filter,
    fetchPage: (query) => boardsService.list({ query }),
    watches: ['board', { kind: 'task', countsOnly: false }, PEOPLE_SHOWN],
  });
}

export function fetchBoard(id: string): Promise<BoardDetail> {
  return boardsService.get({ params: { id } });
}

function boardQuery(id: string): UseQueryOptions<BoardDetail> {
  return {
    queryKey: boardKey(id),
    queryFn: () => fetchBoard(id),
    meta: { watches: [...changesOn(id), PEOPLE_SHOWN, 'department'] },
  };
}

export function useBoard(id: string): UseQueryResult<BoardDetail> {
  return useQuery(boardQuery(id));
}

export function prefetchBoard(id: string): void {
  void queryClient.prefetchQuery(boardQuery(id));
}

/** While a list is in view, spare time goes to those of its first boards that the device lacks. */
export function useFirstBoardsAhead({ data, isFetching }: PagedQuery<Board>): void {
  const inView = use(InView);
  useEffect(() => {
    if (!inView || isFetching) return undefined;
    let ids = itemsOf(data)
      .slice(0, FETCHED_AHEAD)
      .map(({ id }) => id);
    void untilNothingLoads().then(() => {
      for (const id of ids) if (!queryClient.getQueryState(boardKey(id))) prefetchBoard(id);
    });
    return () => void (ids = []);
  }, [data, isFetching, inView]);
}

/** A board that is on the device already, and holds this task. */
export function loadedBoardWith(taskId: string): BoardDetail | undefined {
  return queryClient
    .getQueriesData<BoardDetail>({ queryKey: OPENED_BOARDS })
    .map(([, board]) => board)
    .find((board) => board?.tasks.some(({ id }) => id === taskId));
}

export function useBoardMembers(id: string, q = '', working = false): PagedQuery<Member> {
  return usePagedList({
    key: ['boards', 'members', id],
    filter: { q, working },
    fetchPage: (query) => boardsService.members({ params: { id }, query }),
    watches: [{ kind: 'board', id }, 'member', 'department'],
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
  return useSave(boardKey, ['board'], (body) => boardsService.create({ body }));
}

export function useCopyBoard(id: string): Mutation<BoardCopy, BoardDetail> {
  return useSave(boardKey, ['board'], (body) => boardsService.copy({ params: { id }, body }));
}

export function useEditBoard(): Mutation<BoardEdit & { id: string }, BoardDetail> {
  return useSave(boardKey, ['board'], ({ id, ...body }) =>
    boardsService.edit({ params: { id }, body }),
  );
}

export function useShareBoard(id: string): Mutation<BoardShares, BoardDetail> {
  return useSave(boardKey, [{ kind: 'board', id }], (body) =>
    boardsService.share({ params: { id }, body }),
  );
}

export function useDeleteBoard(id: string): Mutation {
  return useMutation({
    mutationFn: () => boardsService.remove({ params: { id } }),
    meta: { changes: [{ kind: 'board', id }] },
  });
}
