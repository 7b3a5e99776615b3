import type { BoardColumn, Task } from '@office/core/boards';
import { TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { useAddTask, useEditTask } from '../hooks/tasks';
import { LineAdder } from './LineAdder';

interface CardAdderProps {
  column: BoardColumn;
  onAdded: (id: string) => void;
}

export function CardAdder({ column, onAdded }: CardAdderProps): ReactElement {
  const { t } = useTranslation('boards');
  const addTask = useAddTask(column.boardId);
  const editTask = useEditTask(column.boardId);
  return (
    <View style={styles.foot}>
      <LineAdder<Task>
        placeId={column.id}
        label={t('task.add')}
        fieldLabel={t('task.new')}
        limit={TITLE_LIMIT}
        lineOf={({ title }) => title}
        create={(id, title) => addTask.mutateAsync({ id, title, columnId: column.id })}
        edit={(id, title) => editTask.mutateAsync({ id, title })}
        onAdded={onAdded}
      />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { padding: space.small } });
