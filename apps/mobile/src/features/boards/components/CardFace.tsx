import { needsOwner, type ShownCard } from '@office/core/boards';
import { changedFields, isEmpty, type PlainDate } from '@office/core/common';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarRow, Fact, Icon, Pill, Row, Tappable, Text } from '@/components';
import { colors, layout, radius, size, space, tint } from '@/theme';

import { DueMark } from './marks';

interface CardFaceProps {
  card: ShownCard;
  today: PlainDate;
  /** Without it, the card is in the air. */
  onOpen?: (id: string) => void;
  onAskMove?: (id: string) => void;
}

function Face({ card, today, onOpen, onAskMove }: CardFaceProps): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const { id, title, assignee, progress, done } = card;
  const content = (
    <>
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      <Row style={styles.foot}>
        <Row wrap style={layout.fill}>
          <Fact
            icon={done ? 'checkmark-circle' : 'speedometer-outline'}
            color={done ? 'doneText' : 'muted'}
            text={t('common:percent', { percent: progress })}
          />
          <DueMark task={card} today={today} />
          {needsOwner(card) && (
            <Pill tone="overdue" icon="person-remove" label={t('task.needsOwner')} />
          )}
        </Row>
        {assignee && !needsOwner(card) && <AvatarRow people={[assignee.member]} />}
      </Row>
    </>
  );

  return (
    <View style={styles.place}>
      {onOpen ? (
        <Tappable onPress={() => onOpen(id)} style={styles.card}>
          {content}
        </Tappable>
      ) : (
        <View style={[styles.card, styles.inAir]}>{content}</View>
      )}
      {onAskMove && (
        <Tappable
          // The list reuses cards, and the focus must not come back to another card's button.
          key={id}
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
  (before, after) => before.onAskMove === after.onAskMove && isEmpty(changedFields(before, after)),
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
  title: { paddingRight: space.large },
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
