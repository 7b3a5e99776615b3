import type { NewStep, Step, StepEdit, Task } from '@office/core/boards';
import { useMutation } from '@tanstack/react-query';

import { queryClient, type Mutation } from '@/api/queryClient';

import { checklistService } from '../services/boards';
import { taskKey } from './tasks';

export function useAddStep(taskId: string): Mutation<NewStep, Step> {
  return useMutation({
    mutationFn: (body) => checklistService.add({ params: { id: taskId }, body }),
    meta: { changes: [{ kind: 'task', id: taskId }] },
  });
}

export function useEditStep(taskId: string): Mutation<StepEdit & { id: string }, Step> {
  return useMutation({
    mutationFn: ({ id: stepId, ...body }) =>
      checklistService.edit({ params: { id: taskId, stepId }, body }),
    scope: { id: taskId },
    onSuccess: (saved) =>
      queryClient.setQueryData<Task>(
        taskKey(taskId),
        (task) =>
          task && {
            ...task,
            checklist: task.checklist.map((step) => (step.id === saved.id ? saved : step)),
          },
      ),
    meta: { changes: [{ kind: 'task', id: taskId }] },
  });
}

export function useRemoveStep(taskId: string): Mutation<string> {
  return useMutation({
    mutationFn: (stepId) => checklistService.remove({ params: { id: taskId, stepId } }),
    meta: { changes: [{ kind: 'task', id: taskId }] },
  });
}

/** The step's row is gone by the time of the reply, so `onSuccess` can't be given to `mutate`. */
export function useMakeTaskOfStep(
  { id, boardId }: Task,
  onSuccess: () => void,
): Mutation<string, Task> {
  return useMutation({
    mutationFn: (stepId) => checklistService.makeTask({ params: { id, stepId } }),
    onSuccess,
    meta: { changes: [{ kind: 'task', parentId: boardId }] },
  });
}
