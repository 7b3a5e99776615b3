import { isSame } from '@office/core/common';
import type { Invitation, InvitationSummary, NewInvitation } from '@office/core/organization';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';

import { invitationsService } from '../services/organization';

/** No live update tells that an e-mail has gone out. */
const SENDING_POLL_MS = 5000;

export function useInvitations(q: string): PagedQuery<Invitation> {
  return usePagedList({
    key: ['invitations', 'list'],
    filter: { q },
    fetchPage: (query) => invitationsService.list({ query }),
    watches: ['invite', 'member', 'role', 'department'],
  });
}

export function useInvitationSummary(): UseQueryResult<InvitationSummary> {
  return useQuery({
    queryKey: ['invitations', 'summary'],
    queryFn: () => invitationsService.summary(),
    refetchInterval: ({ state }) => Boolean(state.data?.unsent) && SENDING_POLL_MS,
    meta: { watches: ['invite'] },
  });
}

/** The same invitation keeps its id, so that trying again after a lost reply succeeds. */
export function useCreateInvitation(): Mutation<NewInvitation, Invitation> {
  const last = useRef<{ id: string; values: NewInvitation }>(undefined);
  return useMutation({
    mutationFn(values) {
      if (!last.current || !isSame(last.current.values, values)) {
        last.current = { id: randomUUID(), values };
      }
      return invitationsService.create({ body: { ...values, id: last.current.id } });
    },
    meta: { changes: ['invite'] },
  });
}

/** Without an id it reminds everyone. Gives how many. */
export function useRemind(): Mutation<string | undefined, number> {
  return useMutation({
    mutationFn: (id) =>
      id
        ? invitationsService.remind({ params: { id } }).then(() => 1)
        : invitationsService.remindAll().then(({ count }) => count),
    meta: { changes: ['invite'] },
  });
}

/** Without an id it withdraws them all. */
export function useWithdraw(): Mutation<string | undefined> {
  return useMutation({
    mutationFn: (id) =>
      id ? invitationsService.withdraw({ params: { id } }) : invitationsService.withdrawAll(),
    meta: { changes: ['invite'] },
  });
}
