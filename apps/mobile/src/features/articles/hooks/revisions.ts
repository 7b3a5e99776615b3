import type { Article, CountedRevision, Revision } from '@office/core/articles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import { usePagedList } from '@/hooks/usePagedList';

import { articlesService } from '../services/articles';

export function useRevisions(id: string): PagedQuery<CountedRevision> {
  return usePagedList({
    key: ['articles', 'revisions', id],
    fetchPage: (query) => articlesService.revisions({ params: { id }, query }),
    watches: [{ kind: 'article', id, countsOnly: false }],
  });
}

export function useConfirmedRevision({ id, confirmedRevision }: Article): UseQueryResult<Revision> {
  return useQuery({
    queryKey: ['articles', 'confirmed', id, confirmedRevision],
    queryFn: () => articlesService.confirmedRevision({ params: { id } }),
    meta: { watches: [{ kind: 'article', id, countsOnly: false }] },
  });
}
