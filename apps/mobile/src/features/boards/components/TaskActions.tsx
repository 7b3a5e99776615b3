import type { Task } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmed, IconButton, showSuccess } from '@/components';
import { useGoBack } from '@/navigation/useGoBack';

import { useSetArchived } from '../hooks/archive';
import { useDeleteTask } from '../hooks/tasks';

export function TaskActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('boards');
  const goBack = useGoBack();
  const setArchived = useSetArchived(task);
  const deleteTask = useDeleteTask(task);

  function archive(): void {
    const undo = { label: t('undo'), onPress: () => setArchived.mutate(false) };
    const onSuccess = (): void => {
      goBack();
      showSuccess(t('archive.done', { count: 1 }), undo);
    };
    setArchived.mutate(true, { onSuccess });
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('deleteQuestion', { name: task.title }),
      message: t('task.deleteHint'),
    };
    if (await confirmed({ ...question, action: t('deleteForGood'), destructive: true })) {
      deleteTask.mutate(undefined, { onSuccess: goBack });
    }
  }

  return (
    <>
      {task.can.edit && (
        <IconButton writes icon="archive-outline" label={t('archive.task')} onPress={archive} />
      )}
      {task.can.remove && (
        <IconButton writes icon="trash-outline" label={t('task.delete')} onPress={remove} />
      )}
    </>
  );
}
