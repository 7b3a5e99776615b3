import type { Member, MemberQuery } from '@office/core/organization';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';

import { membersService } from '../services/organization';

export function useMembers(filter: Pick<MemberQuery, 'q' | 'departmentId'>): PagedQuery<Member> {
  return useInfiniteQuery({
    queryKey: ['members', 'list', filter],
    queryFn: ({ pageParam: cursor }) => membersService.list({ query: { ...filter, cursor } }),
    ...byCursor<Member>(),
    placeholderData: keepPreviousData,
    meta: { watches: ['member'] },
  });
}
