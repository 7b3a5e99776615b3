import { PAGE_LIMIT } from '@office/core/common';
import type {
  Assignment,
  FormerMember,
  Member,
  MemberDetail,
  MemberEdit,
  MemberQuery,
  ProfileEdit,
} from '@office/core/organization';
import type { PictureUpload } from '@office/core/pictures';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { everyItem, type PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { membersService } from '../services/organization';

/** Stands in for a department's id, to mean those who have none. */
export const UNPLACED = 'none';

const memberKey = (id: string): string[] => ['members', 'one', id];

/** Colleagues by name, leaving out the ids in `without`. */
export function useMembers(
  filter: Pick<MemberQuery, 'q' | 'departmentId'>,
  without: string[] = [],
): PagedQuery<Member> {
  return usePagedList({
    key: ['members', 'list', without],
    filter,
    async fetchPage(query) {
      const page = await membersService.list({ query });
      return { ...page, items: page.items.filter(({ id }) => !without.includes(id)) };
    },
    watches: ['member', 'role', 'department'],
  });
}

export function useMember(id: string): UseQueryResult<MemberDetail> {
  return useQuery({
    queryKey: memberKey(id),
    queryFn: () => membersService.get({ params: { id } }),
    meta: { watches: ['member', 'role', 'department'] },
  });
}

/** Fetches, when asked to, all the members of a department and its sub-departments. */
export function useWholeDepartment(
  onSuccess: (members: Member[]) => void,
): Mutation<string, Member[]> {
  return useMutation({
    mutationFn: (departmentId) =>
      everyItem((page) => membersService.list({ query: { departmentId, nested: true, ...page } })),
    onSuccess,
  });
}

export async function membersWith(ids: string[]): Promise<Member[]> {
  if (ids.length === 0) return [];
  const { items } = await membersService.list({
    query: { id: ids.slice(0, PAGE_LIMIT), limit: PAGE_LIMIT },
  });
  return [...items, ...(await membersWith(ids.slice(PAGE_LIMIT)))];
}

/** For a form that holds ids without their names, as one restored after a reload does. */
export function useMembersById(ids: string[]): Member[] {
  const { data = [] } = useQuery({
    queryKey: ['members', 'byId', ids],
    queryFn: () => membersWith(ids),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
    meta: { watches: ['member'] },
  });
  return data;
}

export function useEditMember(id: string): Mutation<MemberEdit, MemberDetail> {
  return useSave(memberKey, ['member'], (body) => membersService.edit({ params: { id }, body }));
}

export function useAssignMembers(): Mutation<Assignment> {
  return useMutation({
    mutationFn: (body) => membersService.assign({ body }),
    meta: { changes: ['member'] },
  });
}

export function useEditProfile(): Mutation<ProfileEdit, MemberDetail> {
  return useSave(memberKey, ['member'], (body) => membersService.editProfile({ body }));
}

/** Null removes the photo. */
export function useSetPhoto(): Mutation<PictureUpload | null, MemberDetail> {
  return useSave(memberKey, ['member'], (body) =>
    body ? membersService.setPhoto({ body }) : membersService.removePhoto(),
  );
}

export function useFormerMembers(q: string): PagedQuery<FormerMember> {
  return usePagedList({
    key: ['members', 'former'],
    filter: { q },
    fetchPage: (query) => membersService.listFormer({ query }),
    watches: ['member'],
  });
}

export function useReinstateMember(): Mutation<string, MemberDetail> {
  return useSave(memberKey, ['organization'], (id) => membersService.reinstate({ params: { id } }));
}
