import type {
  JoinRequest,
  Me,
  Member,
  NewOrganization,
  Organization,
} from '@office/core/organization';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { useSession } from '@/api/session';

import { membershipService } from '../services/organization';

export interface Membership extends Me {
  member: Member;
  organization: Organization;
}

export function useMe(): UseQueryResult<Me> {
  return useQuery({
    queryKey: ['me'],
    queryFn: () => membershipService.me(),
    enabled: useSession(({ token }) => token !== null),
    meta: { watches: ['member', 'role', 'department'] },
  });
}

export function useMembershipIfAny(): Membership | null {
  const { data: me } = useMe();
  return me?.member ? (me as Membership) : null;
}

export function useFoundOrganization(): Mutation<NewOrganization, Organization> {
  return useMutation({
    mutationFn: (body) => membershipService.found({ body }),
    meta: { changes: ['organization'] },
  });
}

export function useJoinOrganization(): Mutation<JoinRequest, Organization> {
  return useMutation({
    mutationFn: (body) => membershipService.join({ body }),
    meta: { changes: ['organization'] },
  });
}
