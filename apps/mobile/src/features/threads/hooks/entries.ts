import { changedFields, isEmpty, PAGE_LIMIT } from '@office/core/common';
import type {
  Entry,
  EntryEdit,
  EntryPage,
  ReactionCount,
  Reactions,
  ThreadKind,
} from '@office/core/threads';
import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { itemsOf } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN, type ChangePattern } from '@/api/watches';
import { NEW_ORIGINS } from '@/features/links';

import { threadService } from '../services/threads';
import { useSendReaction, type ReactionTap } from './reactions';

const PAGE_SIZE = 30;
const PAGES_IN_A_REQUEST = Math.floor(PAGE_LIMIT / PAGE_SIZE);
/** How many entries on either side are loaded with the one that is asked for. */
const SURROUNDINGS = PAGE_SIZE / 2;

export interface ThreadRef {
  kind: ThreadKind;
  subjectId: string;
}

/** The consecutive pages that are loaded. Each is asked for by the number of its first entry. */
type Pages = InfiniteData<EntryPage, number>;
export type EntriesQuery = UseInfiniteQueryResult<InfiniteData<EntryPage>>;

function entriesKey({ kind, subjectId }: ThreadRef): string[] {
  return ['thread', kind.subjectKind, subjectId];
}

function changesIn({ kind, subjectId }: ThreadRef): ChangePattern {
  return { kind: kind.entryKind, parentId: subjectId };
}

function pageHolding(number: number): number {
  return Math.max(0, Math.floor((number - 1) / PAGE_SIZE)) * PAGE_SIZE + 1;
}

function fetchPage(
  { kind, subjectId: id }: ThreadRef,
  from: number,
  limit = PAGE_SIZE,
): Promise<EntryPage> {
  return threadService(kind).list({ params: { id }, query: { from, limit } });
}

/** What a reload, known by its signal, has fetched last: the entries before the number `end`. */
const fetched = new WeakMap<AbortSignal, { end: number; reply: EntryPage }>();

/** A reload asks for the loaded pages one by one. This answers several of them from one request. */
async function reloadPage(
  thread: ThreadRef,
  from: number,
  reload: AbortSignal,
): Promise<EntryPage> {
  let last = fetched.get(reload);
  if (!last || from >= last.end) {
    const loaded = queryClient.getQueryData<Pages>(entriesKey(thread))?.pageParams ?? [];
    const count = loaded.includes(from) ? loaded.length - loaded.indexOf(from) : 1;
    const limit = Math.min(count, PAGES_IN_A_REQUEST) * PAGE_SIZE;
    last = { end: from + limit, reply: await fetchPage(thread, from, limit) };
    fetched.set(reload, last);
  }
  const items = last.reply.items.filter(({ number }) => pageHolding(number) === from);
  return { ...last.reply, items };
}

/** A thread has one query wherever it is read, so a reload leaves no deleted text in the cache. */
export function useEntries(thread: ThreadRef, enabled: boolean): EntriesQuery {
  return useInfiniteQuery({
    queryKey: entriesKey(thread),
    queryFn: ({ pageParam, signal }) => reloadPage(thread, pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: (page, _pages, from) =>
      page.lastNumber >= from + PAGE_SIZE ? from + PAGE_SIZE : null,
    getPreviousPageParam: (_page, _pages, from) => (from > 1 ? from - PAGE_SIZE : null),
    enabled,
    meta: {
      watches: [
        changesIn(thread),
        { kind: thread.kind.subjectKind, id: thread.subjectId, countsOnly: false },
        { kind: 'reaction', id: thread.subjectId },
        { kind: 'file', parentId: thread.subjectId },
        ...NEW_ORIGINS,
        PEOPLE_SHOWN,
      ],
    },
  });
}

/** They come with the entries, which the thread's screen loads. */
export function useSubjectReactions(thread: ThreadRef): ReactionCount[] {
  return useEntries(thread, false).data?.pages[0]?.reactions ?? [];
}

export function isLoadedFromStart(thread: ThreadRef): boolean {
  return (queryClient.getQueryData<Pages>(entriesKey(thread))?.pageParams[0] ?? 1) === 1;
}

async function fetchAround(thread: ThreadRef, number: number): Promise<Pages> {
  const pageParams = [...new Set([number - SURROUNDINGS, number + SURROUNDINGS].map(pageHolding))];
  const pages = await Promise.all(pageParams.map((from) => fetchPage(thread, from)));
  const lastNumber = Math.max(1, ...pages.map((page) => page.lastNumber));
  return number > lastNumber ? fetchAround(thread, lastNumber) : { pages, pageParams };
}

/** Adds fresh pages to the loaded ones that lead up to them. Null when there is a gap between. */
function continued(loaded: Pages | undefined, { pages, pageParams }: Pages): Pages | null {
  const shared = loaded?.pageParams.findIndex((from) => from === pageParams[0]) ?? -1;
  if (!loaded || shared < 0) return null;
  return {
    pages: [...loaded.pages.slice(0, shared), ...pages],
    pageParams: [...loaded.pageParams.slice(0, shared), ...pageParams],
  };
}

/** Loads an entry and its surroundings. Says whether they replaced all that was loaded before. */
export function useLoadAround(thread: ThreadRef): Mutation<number, boolean> {
  const queryKey = entriesKey(thread);
  const loaded = (): Pages | undefined => queryClient.getQueryData(queryKey);
  return useMutation({
    async mutationFn(number) {
      const isLoaded = itemsOf(loaded()).some((entry) => entry.number === number);
      if (isLoaded || !onlineManager.isOnline()) return false;

      const fresh = await fetchAround(thread, number);
      await queryClient.cancelQueries({ queryKey });
      const joined = continued(loaded(), fresh);
      queryClient.setQueryData(queryKey, joined ?? fresh);
      // A change that came meanwhile refreshed only the pages that these replace.
      void queryClient.invalidateQueries({ queryKey });
      return joined === null;
    },
  });
}

/** Every change refetches all loaded pages, so those outside a stretch of numbers are let go. */
export function keepPagesWithin(thread: ThreadRef, first: number, last: number): void {
  queryClient.setQueryData<Pages>(entriesKey(thread), (loaded) => {
    const kept = loaded?.pageParams.map((from) => from + PAGE_SIZE > first && from <= last) ?? [];
    if (!loaded || !kept.includes(true) || !kept.includes(false)) return undefined;
    return {
      pages: loaded.pages.filter((_page, index) => kept[index]),
      pageParams: loaded.pageParams.filter((_from, index) => kept[index]),
    };
  });
}

export function useAddEntry(thread: ThreadRef): Mutation<EntryEdit & { id: string }, Entry> {
  return useMutation({
    async mutationFn({ id, ...body }) {
      const service = threadService(thread.kind);
      const stored = await service.add({ params: { id: thread.subjectId }, body: { ...body, id } });
      // An earlier try, with other words, may be the one that was stored.
      return isEmpty(changedFields(stored, body)) ? stored : service.edit({ params: { id }, body });
    },
    meta: { changes: [changesIn(thread)] },
  });
}

export function useEditEntry(kind: ThreadKind): Mutation<EntryEdit & { id: string }, Entry> {
  return useMutation({
    mutationFn: ({ id, ...body }) => threadService(kind).edit({ params: { id }, body }),
    meta: { changes: [kind.entryKind] },
  });
}

export function useReactToEntry({ kind, subjectId }: ThreadRef): Mutation<ReactionTap, Reactions> {
  return useSendReaction(subjectId, threadService(kind).react);
}

export function useDeleteEntry(thread: ThreadRef): Mutation<string> {
  return useMutation({
    mutationFn: (id) => threadService(thread.kind).remove({ params: { id } }),
    meta: { changes: [changesIn(thread)] },
  });
}
