import type { BoardColumn, ListedTask, Task } from '@office/core/boards';
import { useMutation } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { archiveService } from '../services/boards';
import { changesOn } from './boards';
import { taskKey } from './tasks';

export function useArchive(id: string): PagedQuery<ListedTask> {
  return usePagedList({
    key: ['boards', 'archive', id],
    fetchPage: (query) => archiveService.list({ params: { id }, query }),
    watches: changesOn(id),
  });
}

export function useRestoreTask({
  id,
  boardId,
}: Pick<Task, 'id' | 'boardId'>): Mutation<void, Task> {
  return useSave(taskKey, changesOn(boardId), () => archiveService.restore({ params: { id } }));
}

export function useArchiveDone({
  id: columnId,
  boardId: id,
}: BoardColumn): Mutation<void, { count: number }> {
  return useMutation({
    mutationFn: () => archiveService.archiveDone({ params: { id, columnId } }),
    meta: { changes: [{ kind: 'board', id }] },
  });
}
