import type { NewRole, Role, RoleEdit } from '@office/core/organization';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient, type Mutation } from '@/api/queryClient';

import { rolesService } from '../services/organization';

const rolesKey = ['roles'];

function remember(edited: Role): void {
  queryClient.setQueryData<Role[]>(rolesKey, (roles) =>
    roles?.map((role) => (role.id === edited.id ? edited : role)),
  );
}

export function useRoles(): UseQueryResult<Role[]> {
  return useQuery({
    queryKey: rolesKey,
    queryFn: async () => (await rolesService.list()).items,
    meta: { watches: ['role', 'member'] },
  });
}

export async function findRole(id: string): Promise<Role | undefined> {
  return (await rolesService.list()).items.find((role) => role.id === id);
}

export function useCreateRole(): Mutation<NewRole, Role> {
  return useMutation({
    mutationFn: (body) => rolesService.create({ body }),
    meta: { changes: ['role'] },
  });
}

export function useEditRole(): Mutation<RoleEdit & { id: string }, Role> {
  return useMutation({
    mutationFn: ({ id, ...body }) => rolesService.edit({ params: { id }, body }),
    onSuccess: remember,
    meta: { changes: ['role'] },
  });
}

export function useDeleteRole(): Mutation<{ id: string; replacementId?: string }> {
  return useMutation({
    mutationFn: ({ id, ...query }) => rolesService.remove({ params: { id }, query }),
    meta: { changes: ['role'] },
  });
}
