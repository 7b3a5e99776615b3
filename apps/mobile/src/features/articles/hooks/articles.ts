import type {
  Article,
  ArticleEdit,
  ArticleFilter,
  ArticleSummary,
  NewArticle,
} from '@office/core/articles';
import type { PictureUpload, StoredPicture } from '@office/core/pictures';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOnline } from '@/api/connection';
import { byCursor, type PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';

import { articlesService } from '../services/articles';

const articleKey = (id: string | undefined): unknown[] => ['articles', 'article', id];

function remember(article: Article): void {
  queryClient.setQueryData(articleKey(article.id), article);
}

export function useArticles(filter: ArticleFilter): PagedQuery<ArticleSummary> {
  return useInfiniteQuery({
    queryKey: ['articles', 'list', filter],
    queryFn: ({ pageParam: cursor }) => articlesService.list({ query: { ...filter, cursor } }),
    ...byCursor<ArticleSummary>(),
    placeholderData: keepPreviousData,
    meta: { watches: ['article', 'tag', 'comment'] },
  });
}

export function useArticle(id: string | undefined): UseQueryResult<Article> {
  return useQuery({
    queryKey: articleKey(id),
    queryFn: id ? () => articlesService.get({ params: { id } }) : skipToken,
    meta: { watches: [{ kind: 'article', id }, 'tag'] },
  });
}

export function useCreateArticle(): Mutation<NewArticle, Article> {
  return useMutation({
    mutationFn: (body) => articlesService.create({ body }),
    onSuccess: remember,
    meta: { changes: ['article'] },
  });
}

export function useEditArticle(): Mutation<ArticleEdit & { id: string }, Article> {
  return useMutation({
    mutationFn: ({ id, ...body }) => articlesService.edit({ params: { id }, body }),
    onSuccess: remember,
    meta: { changes: ['article'] },
  });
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

export function useConfirmArticle(): Mutation<string, Article> {
  return useMutation({
    mutationFn: (id) => articlesService.confirm({ params: { id } }),
    onSuccess: remember,
    meta: { changes: ['article', 'notice'] },
  });
}

/** Marks the article on screen as read, as soon as the server can be told. */
export function useMarkRead({ id, read }: Article): void {
  const online = useOnline();
  const { mutate } = useMutation({
    mutationFn: (params: { id: string }) => articlesService.markRead({ params }),
    meta: { changes: [{ kind: 'article', id }, 'notice'] },
  });
  useEffect(() => {
    if (online && !read) mutate({ id });
  }, [id, read, online, mutate]);
}
