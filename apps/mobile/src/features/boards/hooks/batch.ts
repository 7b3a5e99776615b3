import type { BatchEdit, BatchResult, TaskCount } from '@office/core/boards';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { onceMoreIfUnanswered } from '@/api/failure';
import type { Mutation } from '@/api/queryClient';
import { showSuccess, useToast } from '@/components';

import { batchService } from '../services/boards';
import { describeBatch } from '../wording';
import { taskChanges } from './tasks';

interface Change {
  changeId: string;
  count: number;
}

export function useUndoTasks(boardId: string): Mutation<Change, TaskCount> {
  const { t } = useTranslation('boards');
  const params = { id: boardId };
  return useMutation({
    scope: params,
    mutationFn: ({ changeId }) => batchService.undo({ params, body: { changeId } }),
    onSuccess: (undone, made) =>
      showSuccess(t('batch.undone', { count: made.count - undone.count })),
    meta: { changes: taskChanges(boardId) },
  });
}

/** Changes some tasks of a board. Once the server has answered, a toast says so and offers Undo. */
export function useEditTasks(boardId: string): Mutation<BatchEdit, BatchResult> {
  const { t } = useTranslation('boards');
  const params = { id: boardId };
  const undo = useUndoTasks(boardId);
  return useMutation({
    scope: params,
    mutationFn(edit) {
      const body = { ...edit, changeId: randomUUID() };
      return onceMoreIfUnanswered(() => batchService.edit({ params, body }));
    },
    onSuccess({ count, changeId }, edit) {
      if (changeId) {
        showSuccess(describeBatch(edit, count), {
          label: t('undo'),
          onPress: () => undo.mutate({ changeId, count }),
        });
      } else if (!useToast.getState().toast?.action) {
        // The second half of a double tap changes nothing, and must leave the first its Undo.
        showSuccess(t('batch.idle'));
      }
    },
    meta: { changes: taskChanges(boardId) },
  });
}
