import type { BoardColumn, BoardDetail } from '@office/core/boards';
import { TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineAdder } from '@/components/form';
import { space } from '@/theme';

import { useAddTask } from '../hooks/tasks';

interface CardAdderProps {
  board: BoardDetail;
  column: BoardColumn;
  onAdded: (id: string) => void;
}

export function CardAdder({ board, column, onAdded }: CardAdderProps): ReactElement {
  const { t } = useTranslation('boards');
  const addTask = useAddTask();
  return (
    <View style={styles.foot}>
      <LineAdder
        placeId={column.id}
        label={t('task.add')}
        fieldLabel={t('task.new')}
        limit={TITLE_LIMIT}
        isMain={column.id === board.columns[0]?.id}
        add={async ({ id, text }) => {
          await addTask.mutateAsync({ id, title: text, boardId: board.id, columnId: column.id });
          onAdded(id);
        }}
        isListed={(id) => board.tasks.some((card) => card.id === id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { padding: space.small } });
