import type { Confirmations, ReaderQuery } from '@office/core/articles';
import type { Member } from '@office/core/organization';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';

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
  group: Pick<ReaderQuery, 'confirmed' | 'departmentId'>,
): PagedQuery<Member> {
  return usePagedList({
    key: ['articles', 'readers', id, group],
    fetchPage: (query) =>
      articlesService.readers({ params: { id }, query: { ...group, ...query } }),
    watches: [{ kind: 'article', id }, 'member'],
  });
}

export function useRemind(id: string): Mutation<void, Confirmations> {
  return useMutation({
    mutationFn: () => articlesService.remind({ params: { id } }),
    meta: { changes: [{ kind: 'article', id }] },
  });
}
