import type { ListedTask, Task } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, PagedList, showSuccess } from '@/components';
import { StackScreen } from '@/components/screen';
import { translateName } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useArchive, useRestoreTask } from '../hooks/archive';
import { useBoard } from '../hooks/boards';

function ArchivedTask({
  task,
  canRestore,
}: {
  task: ListedTask;
  canRestore: boolean;
}): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const restoreTask = useRestoreTask(task);
  const { id, title, column, archivedAt } = task;

  function onSuccess({ board, columnId }: Task): void {
    const { name } = board.columns.find((each) => each.id === columnId) ?? column;
    showSuccess(t('archive.restored', { name: translateName(name) }));
  }

  return (
    <ListRow
      title={title}
      detail={t('archive.from', {
        name: translateName(column.name),
        date: archivedAt ? formatDate(archivedAt) : '',
      })}
      onPress={() => navigation.navigate('Task', { id })}
    >
      {canRestore && (
        <IconButton
          writes
          icon="arrow-undo-outline"
          label={t('archive.restoreTask', { title })}
          onPress={() => restoreTask.mutate(undefined, { onSuccess })}
        />
      )}
    </ListRow>
  );
}

export function ArchiveScreen({ route }: ScreenProps<'BoardArchive'>): ReactElement {
  const { t } = useTranslation('boards');
  const { id } = route.params;
  const canRestore = useBoard(id).data?.can.work ?? false;
  return (
    <StackScreen title={t('archive.title')}>
      <PagedList
        query={useArchive(id)}
        gap="small"
        empty={{ icon: 'archive-outline', title: t('archive.empty'), hint: t('archive.emptyHint') }}
        renderItem={(task) => <ArchivedTask task={task} canRestore={canRestore} />}
      />
    </StackScreen>
  );
}
