import type {
  JoinRequest,
  Me,
  Member,
  NewOrganization,
  Organization,
  OrganizationEdit,
} from '@office/core/organization';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { forgetAll } from '@/api/forget';
import { queryClient, type Mutation } from '@/api/queryClient';
import { useSession } from '@/api/session';

import { membershipService } from '../services/organization';
import { forgetInviteLink } from './inviteLink';

export interface Membership extends Me {
  member: Member;
  organization: Organization;
}

const meKey = ['me'];
const MY_PLACE = (['member', 'role', 'department'] as const).map((kind) => ({
  kind,
  ifShown: true,
}));

/** With another department or role I may have lost anything, and no event says what. */
async function fetchMe(): Promise<Me> {
  const me = await membershipService.me();
  const [was, is] = [queryClient.getQueryData<Me>(meKey)?.member, me.member];
  if (was && (was.departmentId !== is?.departmentId || was.roleId !== is.roleId)) forgetAll();
  return me;
}

export function useMe(): UseQueryResult<Me> {
  return useQuery({
    queryKey: meKey,
    queryFn: fetchMe,
    enabled: useSession(({ token }) => token !== null),
    meta: { watches: MY_PLACE, urgent: true },
  });
}

export function useMembershipIfAny(): Membership | null {
  const { data: me } = useMe();
  return me?.member ? (me as Membership) : null;
}

let isOwedWelcome = false;

/** Opens the workspace on the welcome, for somebody who has just accepted an invitation. */
export function useLandingOnWelcome(): void {
  const navigation = use(NavigationContainerRefContext);
  useEffect(() => {
    if (isOwedWelcome) navigation?.resetRoot({ routes: [{ name: 'Tabs' }, { name: 'Welcome' }] });
    isOwedWelcome = false;
  }, [navigation]);
}

export function useFoundOrganization(): Mutation<NewOrganization, Organization> {
  return useMutation({
    mutationFn: (body) => membershipService.found({ body }),
    onMutate: () => void (isOwedWelcome = false),
    onSuccess: forgetInviteLink,
    meta: { changes: ['organization'] },
  });
}

export function useJoinOrganization(): Mutation<JoinRequest, Organization> {
  return useMutation({
    mutationFn: (body) => membershipService.join({ body }),
    // Before the reply, which may be lost although they have joined.
    onMutate: ({ invitationId }) => void (isOwedWelcome = invitationId !== undefined),
    onSuccess: forgetInviteLink,
    meta: { changes: ['organization'] },
  });
}

export function useEditOrganization(): Mutation<OrganizationEdit, Organization> {
  return useMutation({
    mutationFn: (body) => membershipService.edit({ body }),
    meta: { changes: ['organization'] },
  });
}
