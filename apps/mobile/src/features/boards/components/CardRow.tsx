import type { BoardColumn, ShownCard } from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpenMark, Row, Stack, Tappable, Text } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { rowProps } from '@/platform/keys';
import { colors, layout, radius, size, space, useIsWide } from '@/theme';

import type { Selection } from '../hooks/selection';
import {
  ColumnPill,
  CountMarks,
  DueMark,
  LabelPills,
  NeedsOwnerMark,
  OwnerMark,
  ProgressMark,
} from './marks';
import { DoneTick, SelectionMark } from './ticks';

interface CardRowProps {
  card: ShownCard;
  /** Left out where the row stands under its column's heading. */
  column?: BoardColumn;
  today: PlainDate;
}

function OneLine({ card, column, today }: CardRowProps): ReactElement {
  return (
    <>
      <Row wrap style={layout.fill}>
        <Text variant="bodyStrong" color={card.done ? 'muted' : 'text'} style={layout.shrink}>
          {card.title}
        </Text>
        <LabelPills labels={card.labels} />
        <CountMarks card={card} />
        <NeedsOwnerMark card={card} />
      </Row>
      {column && (
        <Row style={styles.wideCell}>
          <ColumnPill column={column} />
        </Row>
      )}
      <Row style={styles.wideCell}>
        <DueMark task={card} today={today} />
      </Row>
      <Row style={styles.narrowCell}>
        <ProgressMark card={card} />
      </Row>
    </>
  );
}

function TwoLines({ card, column, today }: CardRowProps): ReactElement {
  return (
    <Stack fill gap="tiny">
      <Text variant="strong" color={card.done ? 'muted' : 'text'}>
        {card.title}
      </Text>
      <Row wrap>
        <ProgressMark card={card} />
        {column && <ColumnPill column={column} />}
        <DueMark task={card} today={today} />
        <NeedsOwnerMark card={card} />
        <CountMarks card={card} />
        <LabelPills labels={card.labels} />
      </Row>
    </Stack>
  );
}

export function CardRow({
  boardId,
  canWork,
  selection,
  ...shown
}: CardRowProps & { boardId: string; canWork: boolean; selection?: Selection }): ReactElement {
  const navigation = useAppNavigation();
  const Facts = useIsWide() ? OneLine : TwoLines;
  const { card } = shown;
  const { id } = card;
  const selected = selection?.ids.has(id);
  const hasTick = canWork && !selection;

  return (
    <View style={[styles.row, selected && styles.selected]}>
      {hasTick && <DoneTick task={{ ...card, boardId }} />}
      <Tappable
        {...rowProps}
        role={selection ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() =>
          selection ? selection.select([id], !selected) : navigation.navigate('Task', { id })
        }
        style={[styles.content, !hasTick && styles.inset]}
      >
        {selected !== undefined && <SelectionMark selected={selected} />}
        <Facts {...shown} />
        <View style={styles.owner}>
          <OwnerMark card={card} />
        </View>
        <OpenMark id={id} borderRadius={radius.row} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  content: {
    // So that the open mark goes around the whole row.
    position: 'static',
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    minHeight: size.touch,
    paddingVertical: space.small,
    paddingRight: 11,
    borderRadius: radius.row,
  },
  inset: { paddingLeft: 11 },
  wideCell: { width: 150 },
  narrowCell: { width: 56 },
  owner: { minWidth: 28 },
});
