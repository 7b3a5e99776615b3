import type {
  ListedTask,
  NewTask,
  Task,
  TaskEdit,
  TaskEvent,
  TransferPreview,
} from '@office/core/boards';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN, type ChangePattern } from '@/api/watches';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { tasksService } from '../services/boards';

export const taskKey = (id: string): string[] => ['tasks', 'task', id];

// A change to a column or to the sharing alters tasks, and is told as a change to their board.
const changesTo = (id: string): ChangePattern[] => [{ kind: 'task', id }, 'board', PEOPLE_SHOWN];

/** What a write to some of a board's tasks changes. They may be mine, and so on my calendar. */
export function taskChanges(boardId?: string): ChangePattern[] {
  return [{ kind: 'task', parentId: boardId }, 'myTask'];
}

export function useMyTasks(q: string, given: boolean): PagedQuery<ListedTask> {
  return usePagedList({
    key: ['tasks', given ? 'given' : 'mine'],
    filter: { q, given, done: false },
    fetchPage: (query) => tasksService.mine({ query }),
    watches: ['task', 'board'],
  });
}

export function fetchTask(id: string): Promise<Task> {
  return tasksService.get({ params: { id } });
}

export function useTask(id: string): UseQueryResult<Task> {
  return useQuery({
    queryKey: taskKey(id),
    queryFn: () => fetchTask(id),
    meta: { watches: changesTo(id) },
  });
}

export function useHistory(id: string): PagedQuery<TaskEvent> {
  return usePagedList({
    key: ['tasks', 'history', id],
    fetchPage: (query) => tasksService.history({ params: { id }, query }),
    watches: changesTo(id),
  });
}

export function useAddTask(): Mutation<NewTask & { boardId: string }, Task> {
  return useMutation({
    mutationFn: ({ boardId, ...body }) => tasksService.create({ params: { id: boardId }, body }),
    meta: { changes: taskChanges() },
  });
}

export function useEditTask(boardId?: string): Mutation<TaskEdit & { id: string }, Task> {
  return useMutation({
    mutationFn: ({ id, ...body }) => tasksService.edit({ params: { id }, body }),
    // One after the other, since a move may name a card that the move before it put there.
    scope: boardId ? { id: boardId } : undefined,
    onSuccess: (task) => void queryClient.setQueryData(taskKey(task.id), task),
    meta: { changes: taskChanges(boardId) },
  });
}

export function useTransferPreview(id: string, boardId: string): UseQueryResult<TransferPreview> {
  return useQuery({
    queryKey: ['tasks', 'transfer', id, boardId],
    queryFn: () => tasksService.previewTransfer({ params: { id }, query: { boardId } }),
    gcTime: 0,
    meta: { watches: changesTo(id) },
  });
}

export function useTransferTask(id: string): Mutation<string, Task> {
  return useSave(taskKey, taskChanges(), (boardId) =>
    tasksService.edit({ params: { id }, body: { boardId } }),
  );
}

export function useSetWatching(id: string): Mutation<boolean, Task> {
  return useSave(taskKey, [], (watching) =>
    tasksService.watch({ params: { id }, body: { watching } }),
  );
}

export function useDeleteTask({ id, boardId }: Task): Mutation {
  return useMutation({
    mutationFn: () => tasksService.remove({ params: { id } }),
    meta: { changes: taskChanges(boardId) },
  });
}
