import type { ListedTask } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, PagedList, showSuccess } from '@/components';
import { StackScreen } from '@/components/screen';
import { formatDate } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useArchive, useSetArchived } from '../hooks/archive';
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
  const setArchived = useSetArchived(task);
  const { id, title, column, archivedAt } = task;
  const onSuccess = (): void => showSuccess(t('archive.restored', { name: column.name }));

  return (
    <ListRow
      title={title}
      detail={t('archive.from', {
        name: column.name,
        date: archivedAt ? formatDate(archivedAt) : '',
      })}
      onPress={() => navigation.navigate('Task', { id })}
    >
      {canRestore && (
        <IconButton
          writes
          icon="arrow-undo-outline"
          label={t('archive.restoreTask', { title })}
          onPress={() => setArchived.mutate(false, { onSuccess })}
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
