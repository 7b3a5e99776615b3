import { SearchKind, type SearchResult } from '@office/core/search';

import type { PagedQuery } from '@/api/paging';
import type { ChangePattern } from '@/api/watches';
import { usePagedList } from '@/hooks/usePagedList';

import { searchService } from '../services/search';

const ANY_TEXT: ChangePattern[] = [
  ...SearchKind.options.map((kind) => ({ kind, countsOnly: false })),
  'comment',
  'post',
  'file',
];

export function useResults(q: string, kind: SearchKind | undefined): PagedQuery<SearchResult> {
  return usePagedList({
    key: ['search'],
    filter: { q, kind },
    fetchPage: (query) => searchService.search({ query }),
    watches: ANY_TEXT,
  });
}
