import type { Link, MeetingProposal, Origins } from '@office/core/links';
import type { SomePeople } from '@office/core/organization';
import type { SubjectRef } from '@office/core/subjects';
import {
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { BOARD_ACCESS, SUBJECTS_SHOWN, type ChangePattern } from '@/api/watches';

import { fetchLink, linksService, type LinkState } from '../services/links';

/** After these, a member may see more of what was made from a subject. */
export const NEW_ORIGINS: ChangePattern[] = ['origin', BOARD_ACCESS];

function linkQuery({ kind, id }: SubjectRef): UseQueryOptions<LinkState> {
  return {
    queryKey: ['links', 'link', kind, id],
    queryFn: () => fetchLink({ kind, id }),
    meta: { watches: [{ kind, id, countsOnly: false }, BOARD_ACCESS, ...SUBJECTS_SHOWN] },
  };
}

export function useLink(subject: SubjectRef): LinkState {
  return useQuery(linkQuery(subject)).data ?? null;
}

/** Those of the subjects that the member sees, once all have loaded. */
export function useLinks(subjects: SubjectRef[]): Link[] | undefined {
  const queries = useQueries({ queries: subjects.map(linkQuery) });
  if (queries.some(({ isLoading }) => isLoading)) return undefined;
  return queries.flatMap(({ data }) => (data && data !== 'deleted' ? data : []));
}

const NO_ORIGINS: Origins = { origin: null, made: [] };

export function useOrigins({ kind, id }: SubjectRef, enabled = true): Origins {
  const query = useQuery({
    queryKey: ['links', 'origins', kind, id],
    queryFn: () => linksService.origins({ query: { kind, id } }),
    enabled,
    meta: { watches: [...NEW_ORIGINS, ...SUBJECTS_SHOWN] },
  });
  return enabled && query.data ? query.data : NO_ORIGINS;
}

export function useNewReaders(from?: SubjectRef, to?: SubjectRef): UseQueryResult<SomePeople> {
  const query = from && to && { kind: from.kind, id: from.id, toKind: to.kind, toId: to.id };
  return useQuery({
    queryKey: ['links', 'newReaders', query],
    queryFn: query ? () => linksService.newReaders({ query }) : skipToken,
    gcTime: 0,
    meta: { watches: [from, to].filter((subject) => subject !== undefined) },
  });
}

export function useMeetingProposal({ kind, id }: SubjectRef): UseQueryResult<MeetingProposal> {
  return useQuery({
    queryKey: ['links', 'meeting', kind, id],
    queryFn: () => linksService.meeting({ query: { kind, id } }),
    gcTime: 0,
    meta: { watches: [] },
  });
}
