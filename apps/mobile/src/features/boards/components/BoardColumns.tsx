import type { BoardDetail, ShownCard } from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@/components/drag';
import { space, useIsWideWindow } from '@/theme';

import { CardDragger, type Lifted } from '../dragging/CardDragger';
import { COLUMN_GAP, columnWidthFor } from '../dragging/geometry';
import type { MoveCard } from '../hooks/cards';
import type { Selection } from '../hooks/selection';
import { CardFace } from './CardFace';
import { ColumnView } from './ColumnView';

interface CardInAirProps {
  lifted: Lifted;
  travel: SharedValue<Point>;
  width: number;
  today: PlainDate;
}

function CardInAir({
  lifted: { card, corner },
  travel,
  width,
  today,
}: CardInAirProps): ReactElement {
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: travel.get().x }, { translateY: travel.get().y }, { rotate: '2deg' }],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.inAir, { left: corner.x, top: corner.y, width }, following]}
    >
      <CardFace card={card} today={today} />
    </Animated.View>
  );
}

interface BoardColumnsProps {
  board: BoardDetail;
  /** Those that pass the filter. */
  cards: ShownCard[];
  today: PlainDate;
  selection?: Selection;
  onMove: MoveCard;
  onAdded: (id: string) => void;
}

export function BoardColumns({
  board,
  cards,
  today,
  selection,
  onMove,
  onAdded,
}: BoardColumnsProps): ReactElement {
  const { columns } = board;
  const scroller = useRef<ScrollView>(null);
  // On a phone it fills the window, so it need not wait to be measured.
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(useIsWideWindow() ? 0 : windowWidth);
  const [lifted, setLifted] = useState<Lifted>();
  const [dragger] = useState(() => new CardDragger(setLifted));
  const columnWidth = columnWidthFor(width, columns.length);
  const filled = useMemo(
    () =>
      columns.map((column) => ({
        column,
        cards: cards.filter(({ columnId }) => columnId === column.id),
      })),
    [columns, cards],
  );
  // The columns that are wholly in view are painted first.
  const drawn = useDeferredValue(true, false) ? filled : filled.slice(0, width / columnWidth);

  useEffect(() => {
    const columnIds = columns.map(({ id }) => id);
    dragger.setStage({ scroller: scroller.current, width, columnWidth, columnIds, onMove });
  }, [dragger, width, columnWidth, columns, onMove]);
  useEffect(() => () => dragger.release(false), [dragger]);

  return (
    <View style={styles.stage}>
      <ScrollView
        ref={scroller}
        horizontal
        role="group"
        aria-label={board.name}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columns}
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => dragger.setScrolled(nativeEvent.contentOffset.x)}
        // A screen that another covers measures nothing on the web, and must keep its columns.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 &&
          drawn.map((content) => (
            <ColumnView
              {...content}
              key={content.column.id}
              board={board}
              width={columnWidth}
              today={today}
              dragger={dragger}
              lifted={lifted}
              selection={selection}
              onMove={onMove}
              onAdded={onAdded}
            />
          ))}
      </ScrollView>
      {lifted && (
        <CardInAir lifted={lifted} travel={dragger.travel} width={columnWidth} today={today} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `flexBasis`, which Yoga ignores inside a ScrollView: the columns would be as tall as their cards.
  stage: { flexGrow: 1, height: 280, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingHorizontal: space.medium, paddingBottom: space.medium },
  inAir: { position: 'absolute', pointerEvents: 'none' },
});
