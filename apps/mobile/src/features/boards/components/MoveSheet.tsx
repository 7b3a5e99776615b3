import type { BoardColumn, ShownCard } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Choice, Row, Section, Sheet, showSuccess, Text } from '@/components';
import { translateName } from '@/i18n';

import type { MoveCard } from '../hooks/cards';

interface MoveSheetProps {
  card: ShownCard;
  inColumn: ShownCard[];
  columns: BoardColumn[];
  onMove: MoveCard;
  onClose: () => void;
}

/** Does all that dragging does, for keyboards and screen readers. */
export function MoveSheet({
  card,
  inColumn,
  columns,
  onMove,
  onClose,
}: MoveSheetProps): ReactElement {
  const { t } = useTranslation('boards');
  const { id, columnId } = card;
  const others = inColumn.filter((other) => other !== card);
  const index = inColumn.indexOf(card);
  const steps = [
    { name: 'top', to: 0 },
    { name: 'up', to: Math.max(index - 1, 0) },
    { name: 'down', to: Math.min(index + 1, others.length) },
    { name: 'bottom', to: others.length },
  ] as const;

  function moveTo(column: BoardColumn): void {
    onClose();
    if (column.id === columnId) return;
    onMove({ id, columnId: column.id, beforeTaskId: null }, () =>
      showSuccess(t('move.done', { name: translateName(column.name) })),
    );
  }

  return (
    <Sheet title={t('move.title')} onClose={onClose}>
      <Text variant="strong" color="accentText">
        {card.title}
      </Text>
      <View role="radiogroup" aria-label={t('columns.title')}>
        {columns.map((column) => (
          <Choice
            key={column.id}
            writes
            role="radio"
            label={translateName(column.name)}
            checked={column.id === columnId}
            onChange={() => moveTo(column)}
          />
        ))}
      </View>
      {others.length > 0 && (
        <Section title={t('move.within')}>
          <Text aria-live="polite">
            {t('move.place', { place: index + 1, total: inColumn.length })}
          </Text>
          <Row wrap>
            {/* Never disabled at a column's end, which would take the keyboard's focus away. */}
            {steps.map(({ name, to }) => (
              <Chip
                key={name}
                writes
                label={t(`move.${name}`)}
                onPress={() =>
                  to !== index && onMove({ id, columnId, beforeTaskId: others[to]?.id ?? null })
                }
              />
            ))}
          </Row>
        </Section>
      )}
    </Sheet>
  );
}
