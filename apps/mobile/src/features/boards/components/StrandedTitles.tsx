import type { BoardColumn, BoardDetail } from '@office/core/boards';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, Stack, Text } from '@/components';
import { useLineQueue, useUnsentLines } from '@/components/form';
import { translateName } from '@/i18n';

import { useAddTask } from '../hooks/tasks';
import { changeView, useBoardView } from '../hooks/views';

interface StrandedProps {
  deletedId: string;
  /** Where its titles can go instead. */
  column: BoardColumn;
}

function Stranded({ deletedId, column }: StrandedProps): ReactElement | null {
  const { t } = useTranslation('boards');
  const { texts, forget } = useUnsentLines(deletedId);
  const addTask = useAddTask();
  const queue = useLineQueue(column.id, ({ id, text }) =>
    addTask.mutateAsync({ id, title: text, boardId: column.boardId, columnId: column.id }),
  );
  if (texts.length === 0) return null;

  function addAll(): void {
    for (const text of texts) queue.push(text);
    forget();
  }

  return (
    <Stack gap="small">
      <Banner icon="alert-circle-outline" message={t('stranded.column')} />
      <Text selectable variant="strong">
        {texts.join('\n')}
      </Text>
      <Row wrap>
        <Button
          compact
          writes
          label={t('stranded.addTo', { name: translateName(column.name) })}
          onPress={addAll}
        />
        <Button compact kind="secondary" label={t('stranded.discard')} onPress={forget} />
      </Row>
    </Stack>
  );
}

/** Offers what was typed into "Add a task" under a column that has since been deleted. */
export function StrandedTitles({ board: { id, columns } }: { board: BoardDetail }): ReactElement[] {
  const { columnIds: seenIds } = useBoardView(id);
  useEffect(() => {
    const columnIds = [...new Set([...seenIds, ...columns.map((column) => column.id)])];
    if (columnIds.length > seenIds.length) changeView(id, { columnIds });
  }, [id, columns, seenIds]);

  const [first] = columns;
  if (!first) return [];
  return seenIds
    .filter((seenId) => !columns.some((column) => column.id === seenId))
    .map((deletedId) => <Stranded key={deletedId} deletedId={deletedId} column={first} />);
}
