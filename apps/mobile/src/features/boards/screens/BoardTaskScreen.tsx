import { shownCards, taskThread, type BoardDetail, type Task } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Spinner, Stack, Tappable, Text } from '@/components';
import { DetailTitle, LoadedScreen, StackScreen } from '@/components/screen';
import { Files } from '@/features/files';
import { MadeFrom } from '@/features/links';
import { ThreadScreen } from '@/features/threads';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout, size, space } from '@/theme';

import { ArchivedBanner } from '../components/ArchivedBanner';
import { Checklist } from '../components/Checklist';
import { isTiled, TYPED_FIELDS, type Editing } from '../components/FieldEditor';
import { LatestHistory } from '../components/History';
import { TaskActions } from '../components/TaskActions';
import { TaskFacts } from '../components/TaskFacts';
import { TaskLabels } from '../components/TaskLabels';
import { TaskText } from '../components/TaskText';
import { TaskTiles } from '../components/TaskTiles';
import { useRestoreTask } from '../hooks/archive';
import { useEditTasks } from '../hooks/batch';
import { loadedBoardWith } from '../hooks/boards';
import { useTask } from '../hooks/tasks';

function BoardLink({ board: { id, name } }: Pick<Task, 'board'>): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  return (
    <Tappable
      aria-label={t('board.open', { name })}
      onPress={() => navigation.popTo('Board', { id })}
      style={styles.board}
    >
      <Text variant="overline" style={layout.shrink}>
        {name}
      </Text>
      <Icon name="chevron-forward" size={14} />
    </Tappable>
  );
}

function Finishing({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const { id, boardId, doneAt, successorId } = task;
  const editTasks = useEditTasks(boardId);
  return (
    <Row wrap gap="medium">
      <Button
        compact
        writes
        kind={doneAt ? 'secondary' : 'main'}
        icon={doneAt ? 'arrow-undo-outline' : 'checkmark'}
        label={t(doneAt ? 'task.reopen' : 'task.finish')}
        busy={editTasks.isPending}
        onPress={() => editTasks.mutate({ taskIds: [id], done: !doneAt })}
      />
      {successorId ? (
        <Button
          compact
          kind="quiet"
          icon="repeat"
          label={t('task.openNext')}
          onPress={() => navigation.push('Task', { id: successorId })}
        />
      ) : null}
    </Row>
  );
}

function TaskBody({ task, edit }: { task: Task; edit?: string }): ReactElement {
  const navigation = useAppNavigation();
  const restoreTask = useRestoreTask(task);
  // The open field is part of the URL, so that a reload comes back to what was being typed.
  const field = TYPED_FIELDS.find((name) => name === edit);
  const isFree = !field || isTiled(field);
  const editing: Editing = {
    field,
    open: task.can.edit && isFree ? (name) => navigation.setParams({ edit: name }) : undefined,
    close: () => navigation.setParams({ edit: undefined }),
  };

  return (
    <>
      {task.board.archivedAt ? <ArchivedBanner of="board" /> : null}
      {task.can.restore && <ArchivedBanner of="task" onRestore={() => restoreTask.mutate()} />}
      <Stack gap="tiny">
        <BoardLink board={task.board} />
        <TaskText task={task} editing={editing} />
        <TaskLabels task={task} />
      </Stack>
      {task.can.edit && <Finishing task={task} />}
      <TaskFacts task={task} editing={editing} />
      <MadeFrom kind="task" id={task.id} />
      <Checklist task={task} />
      <Files kind="task" thing={task} canAdd={task.can.edit} />
      <LatestHistory taskId={task.id} />
    </>
  );
}

/** What its card says of a task, while the rest is on its way. */
function TaskAsOnBoard({ board, id }: { board: BoardDetail; id: string }): ReactElement {
  const cards = shownCards({ ...board, tasks: board.tasks.filter((card) => card.id === id) });
  return (
    <StackScreen>
      {cards.map((card) => (
        <Stack key={id} style={[layout.readable, layout.gutter]}>
          <Stack gap="tiny">
            <BoardLink board={board} />
            <DetailTitle>{card.title}</DetailTitle>
          </Stack>
          <Spinner />
          <TaskTiles card={card} columns={board.columns} />
        </Stack>
      ))}
    </StackScreen>
  );
}

export function BoardTaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const { id, entry, edit } = route.params;
  const query = useTask(id);
  const board = query.isLoading && loadedBoardWith(id);
  if (board) return <TaskAsOnBoard board={board} id={id} />;
  return (
    <LoadedScreen query={query}>
      {(task) => (
        <ThreadScreen
          title={task.title}
          actions={<TaskActions task={task} />}
          kind={taskThread}
          subjectId={id}
          openAt={entry}
          header={<TaskBody task={task} edit={edit} />}
        />
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  board: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.tiny,
    maxWidth: '100%',
    minHeight: size.touch,
  },
});
