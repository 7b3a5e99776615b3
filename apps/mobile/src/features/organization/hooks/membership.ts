import type {
  JoinRequest,
  Me,
  Member,
  NewOrganization,
  Organization,
  OrganizationEdit,
} from '@office/core/organization';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient, type Mutation } from '@/api/queryClient';
import { useSession } from '@/api/session';

import { membershipService } from '../services/organization';

export interface Membership extends Me {
  member: Member;
  organization: Organization;
}

const meKey = ['me'];

export function useMe(): UseQueryResult<Me> {
  const id = queryClient.getQueryData<Me>(meKey)?.member?.id;
  return useQuery({
    queryKey: meKey,
    queryFn: () => membershipService.me(),
    enabled: useSession(({ token }) => token !== null),
    meta: { watches: [{ kind: 'member', id }, 'role', 'department'] },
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

export function useRenameOrganization(): Mutation<OrganizationEdit, Organization> {
  return useMutation({
    mutationFn: (body) => membershipService.rename({ body }),
    meta: { changes: ['organization'] },
  });
}
