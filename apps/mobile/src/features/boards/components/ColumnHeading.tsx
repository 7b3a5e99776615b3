import type { BoardColumn, BoardDetail, ShownCard } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { confirmed, Icon, IconButton, Pill, Row, showSuccess, Text } from '@/components';
import { translateName } from '@/i18n';
import { layout, size, space, tones } from '@/theme';

import { useArchiveDone } from '../hooks/archive';
import type { Selection } from '../hooks/selection';
import { lookOf } from './marks';
import { SelectAll } from './ticks';

interface ColumnHeadingProps {
  board: BoardDetail;
  column: BoardColumn;
  /** Those that pass the filter. */
  cards: ShownCard[];
  selection: Selection | undefined;
}

export function ColumnHeading({
  board,
  column,
  cards,
  selection,
}: ColumnHeadingProps): ReactElement {
  const { t } = useTranslation('boards');
  const archiveDone = useArchiveDone(column);
  const { icon, tone } = lookOf(column);

  async function tidy(): Promise<void> {
    const count = board.tasks.filter(({ columnId }) => columnId === column.id).length;
    const question = { title: t('archive.allQuestion', { count }), message: t('archive.allHint') };
    if (!(await confirmed({ ...question, action: t('archive.action') }))) return;
    archiveDone.mutate(undefined, {
      onSuccess: (result) => showSuccess(t('batch.made.archived', result)),
    });
  }

  return (
    <Row style={styles.heading}>
      <Icon name={icon} color={tones[tone].fill} size={18} />
      <Text variant="strong" role="heading" aria-level={2} style={layout.fill}>
        {translateName(column.name)}
      </Text>
      {selection && (
        <SelectAll name={translateName(column.name)} cards={cards} selection={selection} />
      )}
      {column.isDone && board.can.work && cards.length > 0 && !selection && (
        <IconButton
          icon="archive-outline"
          color="muted"
          label={t('archive.all')}
          writes
          onPress={tidy}
        />
      )}
      <Pill tone={tone} label={String(cards.length)} />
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
