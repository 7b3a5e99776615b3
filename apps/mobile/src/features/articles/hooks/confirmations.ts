import type { Confirmations, ReaderQuery } from '@office/core/articles';
import type { Member } from '@office/core/organization';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';

import { articlesService } from '../services/articles';

export function useConfirmations(id: string): UseQueryResult<Confirmations> {
  return useQuery({
    queryKey: ['articles', 'confirmations', id],
    queryFn: () => articlesService.confirmations({ params: { id } }),
    meta: { watches: [{ kind: 'article', id }, 'member', 'department'] },
  });
}

export function useReaders(
  id: string,
  filter: Pick<ReaderQuery, 'confirmed' | 'departmentId'>,
): PagedQuery<Member> {
  return useInfiniteQuery({
    queryKey: ['articles', 'readers', id, filter],
    queryFn: ({ pageParam: cursor }) =>
      articlesService.readers({ params: { id }, query: { ...filter, cursor } }),
    ...byCursor<Member>(),
    meta: { watches: [{ kind: 'article', id }, 'member'] },
  });
}

export function useRemind(id: string): Mutation<void, Confirmations> {
  return useMutation({
    mutationFn: () => articlesService.remind({ params: { id } }),
    meta: { changes: [{ kind: 'article', id }] },
  });
}
