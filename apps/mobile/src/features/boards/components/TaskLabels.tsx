import { labelsAmong, type Task } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row } from '@/components';
import { layout } from '@/theme';

import { useEditTasks } from '../hooks/batch';
import { LabelSheet } from './LabelSheet';
import { LabelPills } from './marks';

export function TaskLabels({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('boards');
  const [picking, setPicking] = useState(false);
  const editTasks = useEditTasks(task.boardId);
  const labels = labelsAmong(task.board.labels, task.labelIds);
  const opening = { writes: true, onPress: () => setPicking(true) };

  return (
    <>
      {labels.length > 0 ? (
        <Row>
          <Row wrap style={layout.fill}>
            <LabelPills labels={labels} />
          </Row>
          {task.can.edit && (
            <IconButton {...opening} icon="pricetag-outline" label={t('labels.change')} />
          )}
        </Row>
      ) : (
        task.can.edit && (
          <Button {...opening} compact kind="quiet" icon="add" label={t('labels.add')} />
        )
      )}
      {picking && (
        <LabelSheet
          board={task.board}
          tasks={[{ labels }]}
          onChange={(edit) => editTasks.mutate({ ...edit, taskIds: [task.id] })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
