import type { Board, Task } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, confirmed, IconButton, showSuccess } from '@/components';
import { copyLinkAction, useMeetingAction } from '@/features/links';
import { useGoBack } from '@/navigation/useGoBack';

import { useEditTasks } from '../hooks/batch';
import { useDeleteTask, useSetWatching } from '../hooks/tasks';
import { BoardSheet } from './pickers';
import { TransferSheet } from './TransferSheet';

function WatchButton({ task: { id, watching } }: { task: Task }): ReactElement {
  const { t } = useTranslation('boards');
  const setWatching = useSetWatching(id);
  const wish = watching ? 'stop' : 'start';
  const onSuccess = (): void => showSuccess(t(`watch.${wish}.done`));
  return (
    <IconButton
      writes
      icon={watching ? 'eye' : 'eye-off-outline'}
      color={watching ? 'accent' : 'muted'}
      label={t(`watch.${wish}.action`)}
      onPress={() => setWatching.mutate(!watching, { onSuccess })}
    />
  );
}

export function TaskActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('boards');
  const goBack = useGoBack();
  const editTasks = useEditTasks(task.boardId);
  const deleteTask = useDeleteTask(task);
  const meet = useMeetingAction({ kind: 'task', id: task.id });
  const [picking, setPicking] = useState(false);
  const [target, setTarget] = useState<Board>();
  const leaving = { onSuccess: goBack };

  async function remove(): Promise<void> {
    const question = {
      title: t('deleteQuestion', { name: task.title }),
      message: t('task.deleteHint'),
    };
    if (await confirmed({ ...question, action: t('deleteForGood'), destructive: true })) {
      deleteTask.mutate(undefined, leaving);
    }
  }

  return (
    <>
      <WatchButton task={task} />
      {task.can.edit && (
        <IconButton
          writes
          icon="archive-outline"
          label={t('archive.task')}
          onPress={() => editTasks.mutate({ taskIds: [task.id], archived: true }, leaving)}
        />
      )}
      <ActionMenu
        label={t('task.menu')}
        actions={[
          copyLinkAction({ kind: 'task', id: task.id }),
          meet,
          task.can.remove &&
            task.can.edit && {
              icon: 'arrow-redo-outline',
              label: t('transfer.title'),
              writes: true,
              onPress: () => setPicking(true),
            },
          task.can.remove && {
            icon: 'trash-outline',
            label: t('task.delete'),
            destructive: true,
            writes: true,
            onPress: remove,
          },
        ]}
      />
      {picking && (
        <BoardSheet
          chosenId={task.boardId}
          onChoose={(board) => board.id !== task.boardId && setTarget(board)}
          onClose={() => setPicking(false)}
        />
      )}
      {target && <TransferSheet task={task} target={target} onClose={() => setTarget(undefined)} />}
    </>
  );
}
