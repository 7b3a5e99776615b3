import type { BoardColumn, BoardDetail } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { confirmed, Icon, IconButton, Pill, Row, showSuccess, Text } from '@/components';
import { layout, size, space, tones } from '@/theme';

import { useArchiveDone } from '../hooks/archive';
import { lookOf } from './marks';

interface ColumnHeadingProps {
  board: BoardDetail;
  column: BoardColumn;
  shownCount: number;
}

export function ColumnHeading({ board, column, shownCount }: ColumnHeadingProps): ReactElement {
  const { t } = useTranslation('boards');
  const archiveDone = useArchiveDone(column);
  const { icon, tone } = lookOf(column);

  async function tidy(): Promise<void> {
    const count = board.tasks.filter(({ columnId }) => columnId === column.id).length;
    const question = { title: t('archive.allQuestion', { count }), message: t('archive.allHint') };
    if (!(await confirmed({ ...question, action: t('archive.action') }))) return;
    archiveDone.mutate(undefined, {
      onSuccess: (result) => showSuccess(t('archive.done', result)),
    });
  }

  return (
    <Row style={styles.heading}>
      <Icon name={icon} color={tones[tone].fill} size={18} />
      <Text variant="strong" role="heading" aria-level={2} style={layout.fill}>
        {column.name}
      </Text>
      {column.isDone && board.can.work && shownCount > 0 && (
        <IconButton
          icon="archive-outline"
          color="muted"
          label={t('archive.all')}
          writes
          onPress={tidy}
        />
      )}
      <Pill tone={tone} label={String(shownCount)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch + 2 * space.tiny,
    paddingVertical: space.tiny,
    paddingHorizontal: 12,
  },
});
