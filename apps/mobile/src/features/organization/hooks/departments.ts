import {
  departmentTree,
  type Branch,
  type Department,
  type DepartmentEdit,
  type DepartmentList,
  type NewDepartment,
} from '@office/core/organization';
import { queryOptions, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import { departmentsService } from '../services/organization';

export interface Structure {
  tree: Branch[];
  unplacedCount: number;
}

const departmentsQuery = queryOptions({
  queryKey: ['departments'],
  queryFn: () => departmentsService.list(),
  meta: { watches: ['department', 'member'] },
});

function treeOf({ items }: DepartmentList): Branch[] {
  return departmentTree(items);
}

function structureOf(list: DepartmentList): Structure {
  return { tree: treeOf(list), unplacedCount: list.unplacedCount };
}

/** In the order of the tree. */
export function useDepartments(): UseQueryResult<Branch[]> {
  return useQuery({ ...departmentsQuery, select: treeOf });
}

export function useStructure(): UseQueryResult<Structure> {
  return useQuery({ ...departmentsQuery, select: structureOf });
}

export async function findDepartment(id: string): Promise<Department | undefined> {
  return (await departmentsService.list()).items.find((department) => department.id === id);
}

export function useCreateDepartment(): Mutation<NewDepartment, Department> {
  return useMutation({
    mutationFn: (body) => departmentsService.create({ body }),
    meta: { changes: ['department'] },
  });
}

export function useEditDepartment(): Mutation<DepartmentEdit & { id: string }, Department> {
  return useMutation({
    mutationFn: ({ id, ...body }) => departmentsService.edit({ params: { id }, body }),
    meta: { changes: ['department'] },
  });
}

export function useDeleteDepartment(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => departmentsService.remove({ params: { id } }),
    meta: { changes: ['department'] },
  });
}
