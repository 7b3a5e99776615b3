import type { Invite } from '@office/core/organization';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import { useSave } from '@/hooks/useSave';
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
  return useSave(
    () => inviteKey,
    ['invite'],
    () => inviteService.create(),
  );
}

export function useEndInvite(): Mutation {
  return useMutation({ mutationFn: () => inviteService.end(), meta: { changes: ['invite'] } });
}
