import type { BoardColumn, BoardDetail, CardMove, ShownCard } from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useOnline } from '@/api/connection';
import { OrderedCell } from '@/components';
import { DragSurface } from '@/components/drag';
import { translateName } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { colors, layout, radius } from '@/theme';

import type { CardDragger, Lifted } from '../dragging/CardDragger';
import { isGap, type ColumnRow } from '../dragging/geometry';
import type { MoveCard } from '../hooks/cards';
import type { Selection } from '../hooks/selection';
import { CardAdder } from './CardAdder';
import { CardFace, CardGap } from './CardFace';
import { ColumnHeading } from './ColumnHeading';
import { MoveSheet } from './MoveSheet';

// FlashList measures after each batch, and by default draws two cards at a time.
const FIRST_DRAWING = { initialDrawBatchSize: 6 };
const DRAWN_BEYOND_VIEW = 250;

interface ColumnViewProps {
  board: BoardDetail;
  column: BoardColumn;
  cards: ShownCard[];
  width: number;
  today: PlainDate;
  dragger: CardDragger;
  lifted: Lifted | undefined;
  selection: Selection | undefined;
  onMove: MoveCard;
  onAdded: (id: string) => void;
}

/** A column's cards without the lifted one, and with a gap if it would land here. */
function rowsOf(cards: ShownCard[], columnId: string, { move, height }: Lifted): ColumnRow[] {
  const rows: ColumnRow[] = cards.filter(({ id }) => id !== move.id);
  if (move.columnId !== columnId) return rows.length < cards.length ? rows : cards;
  const index = rows.findIndex(({ id }) => id === move.beforeTaskId);
  rows.splice(index < 0 ? rows.length : index, 0, { id: 'gap', height });
  return rows;
}

export const ColumnView = memo(function ColumnView({
  board,
  column,
  cards,
  width,
  today,
  dragger,
  lifted,
  selection,
  onMove,
  onAdded,
}: ColumnViewProps): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<ColumnRow>>(null);
  const [addedId, setAddedId] = useState<string>();
  const [movingId, setMovingId] = useState<string>();
  const [departure, setDeparture] = useState<CardMove>();
  const moving = cards.find(({ id }) => id === movingId);
  if (movingId && !moving) setMovingId(undefined);
  const canWork = board.can.work;
  const rows = useMemo(
    () => (lifted ? rowsOf(cards, column.id, lifted) : cards),
    [cards, column.id, lifted],
  );

  const lastId = cards.at(-1)?.id;
  useEffect(() => {
    if (addedId && addedId === lastId) list.current?.scrollToEnd({ animated: false });
  }, [addedId, lastId]);

  // The sheet can't give the keyboard's focus back to a card that has left.
  useEffect(() => {
    if (departure) frame.current?.focus();
  }, [departure]);

  function moveBySheet(move: CardMove, onStored?: () => void): void {
    onMove(move, onStored);
    if (move.columnId !== column.id) setDeparture(move);
  }

  function reveal(id: string): void {
    setAddedId(id);
    onAdded(id);
  }

  function enlist({ nativeEvent }: LayoutChangeEvent): void {
    const top = nativeEvent.layout.y;
    if (list.current) dragger.setColumn(column.id, { list: list.current, top });
  }

  const open = useCallback((id: string) => navigation.navigate('Task', { id }), [navigation]);
  const renderRow = useCallback(
    ({ item }: { item: ColumnRow }) =>
      isGap(item) ? (
        <CardGap height={item.height} />
      ) : (
        <CardFace
          card={item}
          today={today}
          onOpen={open}
          onAskMove={canWork ? setMovingId : undefined}
          selected={selection?.ids.has(item.id)}
          onSelect={selection?.select}
        />
      ),
    [today, open, canWork, selection],
  );

  return (
    <View
      ref={frame}
      tabIndex={-1}
      role="group"
      aria-label={translateName(column.name)}
      style={[styles.column, { width }]}
    >
      <ColumnHeading board={board} column={column} cards={cards} selection={selection} />
      <View style={layout.fill} onLayout={enlist}>
        <DragSurface
          style={layout.fill}
          disabled={!canWork || !online || selection !== undefined}
          travel={dragger.travel}
          onLift={(at) => dragger.lift(column.id, at)}
          onRelease={(dropped) => dragger.release(dropped)}
        >
          <FlashList
            ref={list}
            data={rows}
            renderItem={renderRow}
            CellRendererComponent={OrderedCell}
            keyExtractor={({ id }) => id}
            getItemType={(row) => (isGap(row) ? 'gap' : 'card')}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
            drawDistance={DRAWN_BEYOND_VIEW}
            overrideProps={FIRST_DRAWING}
          />
        </DragSurface>
      </View>
      {canWork && !selection && <CardAdder board={board} column={column} onAdded={reveal} />}
      {moving && (
        <MoveSheet
          card={moving}
          inColumn={cards}
          columns={board.columns}
          onMove={moveBySheet}
          onClose={() => setMovingId(undefined)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { borderRadius: radius.card, backgroundColor: colors.bar },
});
