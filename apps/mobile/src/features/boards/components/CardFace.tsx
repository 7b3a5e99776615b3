import type { ShownCard } from '@office/core/boards';
import { changedFields, isEmpty, type PlainDate } from '@office/core/common';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, OpenMark, Row, Tappable, Text } from '@/components';
import { revealsActions, rowActions } from '@/platform/hover';
import { rowProps } from '@/platform/keys';
import { colors, layout, radius, size, space, tint } from '@/theme';

import type { Selection } from '../hooks/selection';
import { CountMarks, DueMark, LabelPills, NeedsOwnerMark, OwnerMark, ProgressMark } from './marks';
import { SelectionMark } from './ticks';

interface CardFaceProps {
  card: ShownCard;
  today: PlainDate;
  /** Left out for the card that is being dragged. */
  onOpen?: (id: string) => void;
  onAskMove?: (id: string) => void;
  /** Both are given while cards are being selected, and a tap then selects. */
  selected?: boolean;
  onSelect?: Selection['select'];
}

function Face({ card, today, onOpen, onAskMove, selected, onSelect }: CardFaceProps): ReactElement {
  const { t } = useTranslation('boards');
  const { id, title } = card;
  const content = (
    <>
      <Row style={styles.head}>
        <Text variant="strong" style={[layout.fill, !onSelect && styles.besideMove]}>
          {title}
        </Text>
        {selected !== undefined && <SelectionMark selected={selected} />}
      </Row>
      <Row style={styles.foot}>
        <Row wrap style={layout.fill}>
          <ProgressMark card={card} />
          <DueMark task={card} today={today} />
          <NeedsOwnerMark card={card} />
        </Row>
        <OwnerMark card={card} />
      </Row>
      {card.stepCount + card.commentCount + card.fileCount + card.labels.length > 0 && (
        <Row wrap>
          <CountMarks card={card} />
          <LabelPills labels={card.labels} />
        </Row>
      )}
    </>
  );

  return (
    <View {...revealsActions} style={styles.place}>
      {onOpen ? (
        <Tappable
          {...rowProps}
          role={onSelect ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPress={() => (onSelect ? onSelect([id], !selected) : onOpen(id))}
          style={[styles.card, selected && styles.selected]}
        >
          {content}
          <OpenMark id={id} borderRadius={radius.row} />
        </Tappable>
      ) : (
        <View style={[styles.card, styles.inAir]}>{content}</View>
      )}
      {onAskMove && !onSelect && (
        <Tappable
          // The list reuses cards, and the focus must not come back to another card's button.
          key={id}
          {...rowActions}
          writes
          aria-label={t('move.ask', { title })}
          onPress={() => onAskMove(id)}
          style={styles.move}
        >
          <Icon name="move" size={18} />
        </Tappable>
      )}
    </View>
  );
}

/** Compared by value, so that a drop or a refresh draws only the cards that it changed. */
export const CardFace = memo(
  Face,
  (before, after) => isEmpty(changedFields(before, after)) && isEmpty(changedFields(after, before)),
);

export function CardGap({ height }: { height: number }): ReactElement {
  const { t } = useTranslation('boards');
  return (
    <View role="img" aria-label={t('move.gap')} style={[styles.place, { height }]}>
      <View style={styles.gap} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.small, paddingVertical: space.tiny },
  card: {
    gap: space.tiny,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  inAir: { borderColor: colors.accent, boxShadow: `0 8px 20px ${colors.scrim}` },
  selected: { borderColor: colors.accent },
  head: { alignItems: 'flex-start' },
  besideMove: { paddingRight: space.large },
  foot: { minHeight: 28 },
  move: {
    position: 'absolute',
    top: space.tiny,
    right: space.small,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
  },
  gap: {
    flex: 1,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.row,
    backgroundColor: tint('accent'),
  },
});
