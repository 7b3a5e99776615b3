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
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { byCursor, everyItem, type PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';

import { membersService } from '../services/organization';

/** Stands in for a department's id, to mean those who have none. */
export const UNPLACED = 'none';

const memberKey = (id: string): string[] => ['members', 'one', id];

function remember(member: MemberDetail): void {
  queryClient.setQueryData(memberKey(member.id), member);
}

/** Colleagues by name, leaving out the ids in `without`. */
export function useMembers(
  filter: Pick<MemberQuery, 'q' | 'departmentId'>,
  without: string[] = [],
): PagedQuery<Member> {
  return useInfiniteQuery({
    queryKey: ['members', 'list', filter],
    queryFn: ({ pageParam: cursor }) => membersService.list({ query: { ...filter, cursor } }),
    ...byCursor<Member>(),
    select: ({ pages, pageParams }) => ({
      pages: pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => !without.includes(id)),
      })),
      pageParams,
    }),
    placeholderData: keepPreviousData,
    meta: { watches: ['member', 'role', 'department'] },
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

async function membersWith(ids: string[]): Promise<Member[]> {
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
  return useMutation({
    mutationFn: (body) => membersService.edit({ params: { id }, body }),
    onSuccess: remember,
    meta: { changes: ['member'] },
  });
}

export function useAssignMembers(): Mutation<Assignment> {
  return useMutation({
    mutationFn: (body) => membersService.assign({ body }),
    meta: { changes: ['member'] },
  });
}

export function useEditProfile(): Mutation<ProfileEdit, MemberDetail> {
  return useMutation({
    mutationFn: (body) => membersService.editProfile({ body }),
    onSuccess: remember,
    meta: { changes: ['member'] },
  });
}

/** Null removes the photo. */
export function useSetPhoto(): Mutation<PictureUpload | null, MemberDetail> {
  return useMutation({
    mutationFn: (body) => (body ? membersService.setPhoto({ body }) : membersService.removePhoto()),
    onSuccess: remember,
    meta: { changes: ['member'] },
  });
}

export function useFormerMembers(q: string): PagedQuery<FormerMember> {
  return useInfiniteQuery({
    queryKey: ['members', 'former', q],
    queryFn: ({ pageParam: cursor }) => membersService.listFormer({ query: { q, cursor } }),
    ...byCursor<FormerMember>(),
    placeholderData: keepPreviousData,
    meta: { watches: ['member'] },
  });
}

export function useReinstateMember(): Mutation<string, MemberDetail> {
  return useMutation({
    mutationFn: (id) => membersService.reinstate({ params: { id } }),
    onSuccess: remember,
    meta: { changes: ['organization'] },
  });
}
