import type { Departure, Handover } from '@office/core/offboarding';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { failedWith } from '@/api/failure';
import type { Mutation } from '@/api/queryClient';
import { beginSession, endSession } from '@/api/session';

import { offboardingService } from '../services/offboarding';

export function useHandover(id: string): UseQueryResult<Handover> {
  return useQuery({
    queryKey: ['offboarding', 'handover', id],
    queryFn: () => offboardingService.handover({ params: { id } }),
    // It counts things that the administrator can't see, and so hears no changes of.
    staleTime: 0,
  });
}

/** Somebody who is gone already, by an earlier try or by another administrator, counts as removed. */
export function useRemoveMember(id: string): Mutation<string> {
  return useMutation({
    mutationFn: (successorId) =>
      offboardingService.removeMember({ params: { id }, query: { successorId } }).catch((error) => {
        if (!failedWith(error, 'not_found')) throw error;
      }),
    meta: { changes: ['organization'] },
  });
}

export function useDeparture(): UseQueryResult<Departure> {
  return useQuery({
    queryKey: ['offboarding', 'departure'],
    queryFn: () => offboardingService.departure(),
    // An earlier answer could promise a handover where the organization would now be erased.
    gcTime: 0,
    meta: { watches: ['member', 'role'] },
  });
}

export function useDeleteAccount(): Mutation {
  return useMutation({
    mutationFn: () => offboardingService.deleteAccount(),
    onSuccess: () => endSession(),
  });
}

export function useLeave(): Mutation {
  return useMutation({
    async mutationFn() {
      const { token } = await offboardingService.leave();
      await endSession();
      await beginSession(token);
    },
  });
}
