import type { Departure, Handover } from '@office/core/offboarding';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { endSession } from '@/api/session';

import { offboardingService } from '../services/offboarding';

export function useHandover(id: string): UseQueryResult<Handover> {
  return useQuery({
    queryKey: ['offboarding', 'handover', id],
    queryFn: () => offboardingService.handover({ params: { id } }),
    // It counts things that the administrator can't see, and so hears no changes of.
    staleTime: 0,
  });
}

export function useRemoveMember(id: string): Mutation<string> {
  return useMutation({
    mutationFn: (successorId) =>
      offboardingService.removeMember({ params: { id }, query: { successorId } }),
    meta: { changes: ['organization'] },
  });
}

export function useDeparture(): UseQueryResult<Departure> {
  return useQuery({
    queryKey: ['offboarding', 'departure'],
    queryFn: () => offboardingService.departure(),
    staleTime: 0,
    meta: { watches: ['member', 'role'] },
  });
}

export function useDeleteAccount(): Mutation {
  return useMutation({
    mutationFn: () => offboardingService.deleteAccount(),
    onSuccess: () => endSession(),
  });
}
