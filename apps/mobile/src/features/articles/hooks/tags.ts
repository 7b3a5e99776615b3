import type { Tag, TagEdit, TagQuery } from '@office/core/articles';
import { useMutation } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';

import { tagsService } from '../services/articles';

export function useTags(filter: Pick<TagQuery, 'q' | 'counted'>): PagedQuery<Tag> {
  return usePagedList({
    key: ['tags'],
    filter,
    fetchPage: (query) => tagsService.list({ query }),
    watches: ['tag', { kind: 'article', countsOnly: false }],
  });
}

export function useRenameTag(): Mutation<TagEdit & { id: string }, Tag> {
  return useMutation({
    mutationFn: ({ id, ...body }) => tagsService.rename({ params: { id }, body }),
    meta: { changes: ['tag'] },
  });
}

export function useMergeTag(): Mutation<{ id: string; intoId: string }, Tag> {
  return useMutation({
    mutationFn: ({ id, ...body }) => tagsService.merge({ params: { id }, body }),
    meta: { changes: ['tag'] },
  });
}

export function useDeleteTag(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => tagsService.remove({ params: { id } }),
    meta: { changes: ['tag'] },
  });
}
