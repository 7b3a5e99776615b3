import type { Invite } from '@office/core/organization';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient, type Mutation } from '@/api/queryClient';

import { inviteService } from '../services/organization';

const inviteKey = ['invite'];

export function useInvite(): UseQueryResult<Invite | null> {
  return useQuery({
    queryKey: inviteKey,
    queryFn: async () => (await inviteService.get()).invite,
    meta: { watches: ['invite'] },
  });
}

export function useCreateInvite(): Mutation<void, Invite> {
  return useMutation({
    mutationFn: () => inviteService.create(),
    onSuccess: (invite) => queryClient.setQueryData(inviteKey, invite),
    meta: { changes: ['invite'] },
  });
}

export function useEndInvite(): Mutation {
  return useMutation({ mutationFn: () => inviteService.end(), meta: { changes: ['invite'] } });
}
