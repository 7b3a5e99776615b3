import {
  groupCards,
  GROUPINGS,
  sortCards,
  SORTINGS,
  type BoardDetail,
  type CardGroup,
  type ShownCard,
  type Sorting,
} from '@office/core/boards';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, NothingHere, OptionSheet, OrderedCell, Row, Text } from '@/components';
import { layout, size, space } from '@/theme';

import type { Selection } from '../hooks/selection';
import { useToday } from '../hooks/today';
import { changeView, useBoardView } from '../hooks/views';
import { groupName } from '../wording';
import { CardAdder } from './CardAdder';
import { CardRow } from './CardRow';
import { SelectAll } from './ticks';

/** A group's heading, or one of its cards. */
interface Line {
  key: string;
  group: CardGroup;
  card?: ShownCard;
}

interface OrderChipProps<Order> {
  name: 'groupBy' | 'sortBy';
  orders: readonly Order[];
  value: Order;
  onChoose: (order: Order) => void;
}

function OrderChip<Order extends Sorting>({
  name,
  orders,
  ...choice
}: OrderChipProps<Order>): ReactElement {
  const { t } = useTranslation('boards');
  const [open, setOpen] = useState(false);
  const inWords = (order: Sorting): string => t(`list.orders.${order}`);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={t(`list.${name}.chosen`, { order: inWords(choice.value) })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...choice}
          title={t(`list.${name}.title`)}
          options={orders.map((value) => ({ value, label: inWords(value) }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function Heading({ group, selection }: { group: CardGroup; selection?: Selection }): ReactElement {
  const name = groupName(group);
  return (
    <Row style={styles.heading}>
      {selection && <SelectAll name={name} cards={group.cards} selection={selection} />}
      <Text variant="overline" role="heading" aria-level={2} style={layout.shrink}>
        {name}
      </Text>
      <Text variant="meta">{group.cards.length}</Text>
    </Row>
  );
}

function linesOf(group: CardGroup): Line[] {
  const rows = group.cards.map((card) => ({ key: `${group.key} ${card.id}`, group, card }));
  return rows.length > 0 ? [{ key: group.key, group }, ...rows] : [];
}

interface CardListProps {
  board: BoardDetail;
  /** Those that pass the filter. */
  cards: ShownCard[];
  selection?: Selection;
  onAdded: (id: string) => void;
}

export function CardList({ board, cards, selection, onAdded }: CardListProps): ReactElement {
  const { t } = useTranslation('boards');
  const today = useToday();
  const { groupBy, sortBy } = useBoardView(board.id);
  const lines = useMemo(
    () => groupCards(sortCards(cards, sortBy, board), groupBy, board, today).flatMap(linesOf),
    [cards, sortBy, groupBy, board, today],
  );
  const empty = board.tasks.length > 0 ? 'noMatch' : 'noTasks';
  const [firstColumn] = board.columns;
  const pills = groupBy === 'column' ? [] : board.columns;

  return (
    <View style={styles.stage}>
      <Row wrap gap="tiny" style={layout.gutter}>
        <OrderChip
          name="groupBy"
          orders={GROUPINGS}
          value={groupBy}
          onChoose={(chosen) => changeView(board.id, { groupBy: chosen })}
        />
        <OrderChip
          name="sortBy"
          orders={SORTINGS}
          value={sortBy}
          onChoose={(chosen) => changeView(board.id, { sortBy: chosen })}
        />
      </Row>
      <View role="group" aria-label={board.name} style={layout.fill}>
        <FlashList
          data={lines}
          keyExtractor={({ key }) => key}
          getItemType={({ card }) => (card ? 'card' : 'heading')}
          CellRendererComponent={OrderedCell}
          renderItem={({ item: { group, card } }) => (
            <View style={[layout.gutter, styles.line]}>
              {card ? (
                <CardRow
                  card={card}
                  column={pills.find(({ id }) => id === card.columnId)}
                  today={today.date}
                  boardId={board.id}
                  canWork={board.can.work}
                  selection={selection}
                />
              ) : (
                <Heading group={group} selection={selection} />
              )}
            </View>
          )}
          ListEmptyComponent={
            <NothingHere icon="list" title={t(`${empty}.title`)} hint={t(`${empty}.hint`)} />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
        />
      </View>
      {board.can.work && firstColumn && !selection && (
        <View style={[layout.readable, layout.gutter]}>
          <CardAdder board={board} column={firstColumn} onAdded={onAdded} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without a height, the list would grow to hold all its rows inside the board's ScrollView.
  stage: { flexGrow: 1, height: 280 },
  heading: { minHeight: size.touch },
  line: { paddingBottom: space.tiny },
});
