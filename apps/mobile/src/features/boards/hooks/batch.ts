import type { BatchEdit, BatchResult } from '@office/core/boards';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { onceMoreIfUnanswered } from '@/api/failure';
import type { Mutation } from '@/api/queryClient';
import { showSuccess } from '@/components';

import { batchService } from '../services/boards';
import { batchInWords } from '../wording';
import { taskChanges } from './tasks';

/** Changes some tasks of a board. Once the server has answered, a toast says so and offers Undo. */
export function useEditTasks(boardId: string): Mutation<BatchEdit, BatchResult> {
  const { t } = useTranslation('boards');
  const params = { id: boardId };
  const onTheBoard = {
    scope: params,
    meta: { changes: taskChanges(boardId) },
  };
  const undo = useMutation({
    ...onTheBoard,
    mutationFn: ({ changeId }: { changeId: string; count: number }) =>
      batchService.undo({ params, body: { changeId } }),
    onSuccess: (undone, made) =>
      showSuccess(t('batch.undone', { count: made.count - undone.count })),
  });
  return useMutation({
    ...onTheBoard,
    mutationFn(edit) {
      const body = { ...edit, changeId: randomUUID() };
      return onceMoreIfUnanswered(() => batchService.edit({ params, body }));
    },
    onSuccess({ count, changeId }, edit) {
      if (!changeId) return showSuccess(t('batch.idle'));
      showSuccess(batchInWords(edit, count), {
        label: t('undo'),
        onPress: () => undo.mutate({ changeId, count }),
      });
    },
  });
}
