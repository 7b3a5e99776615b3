import type {
  Article,
  ArticleEdit,
  ArticleFilter,
  ArticleOverview,
  ArticleSummary,
  NewArticle,
} from '@office/core/articles';
import type { PictureUpload, StoredPicture } from '@office/core/pictures';
import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOnline } from '@/api/connection';
import type { PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { articlesService } from '../services/articles';

const articleKey = (id: string | undefined): unknown[] => ['articles', 'article', id];

export function useArticles(filter: ArticleFilter): PagedQuery<ArticleSummary> {
  return usePagedList({
    key: ['articles', 'list'],
    filter,
    fetchPage: (query) => articlesService.list({ query }),
    watches: [
      { kind: 'article', countsOnly: false },
      'articleReading',
      'tag',
      { kind: 'comment', ifParentShown: true },
    ],
  });
}

export function useOverview(): ArticleOverview | undefined {
  return useQuery({
    queryKey: ['articles', 'overview'],
    queryFn: () => articlesService.overview(),
    meta: { watches: [{ kind: 'article', countsOnly: false }, 'articleReading'] },
  }).data;
}

/** The latest that the server has said of an article, which a screen may not have drawn yet. */
export function knownArticle(id: string): Article | undefined {
  return queryClient.getQueryData(articleKey(id));
}

export function useArticle(id: string | undefined): UseQueryResult<Article> {
  return useQuery({
    queryKey: articleKey(id),
    queryFn: id ? () => articlesService.get({ params: { id } }) : skipToken,
    meta: {
      watches: [{ kind: 'article', id, countsOnly: false }, { kind: 'articleReading', id }, 'tag'],
    },
  });
}

export function useCreateArticle(): Mutation<NewArticle, Article> {
  return useSave(articleKey, ['article'], (body) => articlesService.create({ body }));
}

export function useEditArticle(): Mutation<ArticleEdit & { id: string }, Article> {
  return useSave(articleKey, ['article'], ({ id, ...body }) =>
    articlesService.edit({ params: { id }, body }),
  );
}

export function useDeleteArticle(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => articlesService.remove({ params: { id } }),
    meta: { changes: ['article'] },
  });
}

export function useAddPicture(): Mutation<{ id: string; body: PictureUpload }, StoredPicture> {
  return useMutation({
    mutationFn: ({ id, body }) => articlesService.addPicture({ params: { id }, body }),
  });
}

export function useConfirmArticle(): Mutation<Pick<Article, 'id' | 'revision'>, Article> {
  return useSave(articleKey, ['articleReading'], ({ id, revision }) =>
    articlesService.confirm({ params: { id }, body: { revision } }),
  );
}

export function useWithdrawConfirmation(id: string): Mutation {
  return useMutation({
    mutationFn: () => articlesService.withdrawConfirmation({ params: { id } }),
    meta: { changes: [{ kind: 'articleReading', id }] },
  });
}

/** Marks the article on screen as read, as soon as the server can be told. */
export function useMarkRead({ id, read }: Article): void {
  const online = useOnline();
  const { mutate } = useSave(articleKey, ['articleReading'], (params: { id: string }) =>
    articlesService.markRead({ params }),
  );
  useEffect(() => {
    if (online && !read) mutate({ id });
  }, [id, read, online, mutate]);
}
