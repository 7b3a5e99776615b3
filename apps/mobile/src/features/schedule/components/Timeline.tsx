import type { PlainDate } from '@office/core/common';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { ListCell, Tappable, Text } from '@/components';
import { formatDay, formatter, momentOfClockTime } from '@/i18n/dates';
import { colors, layout, size, space, useIsWide } from '@/theme';

import { clockTimeOf, cutEvery, hoursShown, type TimelineEntry } from '../timeline';
import { placeOn, TimelineDay, type DayScale, type OnGap } from './TimelineDay';

const NAME_WIDTH = { narrow: 92, wide: 170 };
/** A day is tapped by the hour, and a week by three hours. Either is as wide as a finger. */
const STEPS = { day: { minutes: 60, width: 60 }, week: { minutes: 180, width: size.touch } };

const formatHour = formatter({ hour: 'numeric' });

function DayHeading({
  date,
  scale,
  onPress,
}: {
  date: PlainDate;
  scale: DayScale;
  onPress?: () => void;
}): ReactElement {
  const marks = cutEvery(scale.step, scale.hours).filter(
    ({ start, end }) => start % scale.step === 0 && end - start > scale.step / 2,
  );
  return (
    <View style={{ width: scale.width }}>
      {onPress && (
        <Tappable onPress={onPress} style={styles.date}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatDay(date)}
          </Text>
        </Tappable>
      )}
      <View aria-hidden style={styles.hours}>
        {marks.map((mark) => (
          <Text
            key={mark.start}
            variant="meta"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.hour, placeOn(scale, mark)]}
          >
            {formatHour(momentOfClockTime(clockTimeOf(mark.start)))}
          </Text>
        ))}
      </View>
    </View>
  );
}

export interface TimelineProps {
  dates: PlainDate[];
  entries: TimelineEntry[];
  onGap: OnGap;
  onOpenDay: (date: PlainDate) => void;
  onEndReached?: () => void;
}

/** A row for each person or room, over a day or a week. It scrolls sideways under the names. */
export function Timeline({
  dates,
  entries,
  onGap,
  onOpenDay,
  onEndReached,
}: TimelineProps): ReactElement {
  const isWide = useIsWide();
  const nameWidth = isWide ? NAME_WIDTH.wide : NAME_WIDTH.narrow;
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [scrolled] = useState(() => new Animated.Value(0));
  const isWeek = dates.length > 1;
  const step = isWeek ? STEPS.week : STEPS.day;
  const hours = hoursShown(entries, dates);
  const filling = (frame.width - nameWidth - space.medium) / dates.length;
  const tappable = ((hours.end - hours.start) / step.minutes) * step.width;
  const scale = { hours, step: step.minutes, width: Math.max(filling, isWide ? 1 : tappable) };

  const row = (name: ReactNode, days: ReactElement[]): ReactElement => (
    <View style={styles.row}>
      <Animated.View
        style={[styles.name, { width: nameWidth, transform: [{ translateX: scrolled }] }]}
      >
        {name}
      </Animated.View>
      {days}
    </View>
  );

  return (
    <Animated.ScrollView
      horizontal
      tabIndex={0}
      style={layout.fill}
      scrollEventThrottle={1}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setFrame(nativeEvent.layout)}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
    >
      <View style={{ width: nameWidth + scale.width * dates.length, height: frame.height }}>
        {row(
          null,
          dates.map((date) => (
            <DayHeading
              key={date}
              date={date}
              scale={scale}
              onPress={isWeek ? () => onOpenDay(date) : undefined}
            />
          )),
        )}
        <FlashList
          data={entries}
          tabIndex={0}
          CellRendererComponent={ListCell}
          keyExtractor={({ id }) => id}
          onEndReached={onEndReached}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: entry }) =>
            row(
              <View style={styles.caption}>
                <Text variant={isWide ? 'bodyStrong' : 'metaStrong'} color="text" numberOfLines={2}>
                  {entry.name}
                </Text>
                {entry.detail ? (
                  <Text variant="meta" numberOfLines={1}>
                    {entry.detail}
                  </Text>
                ) : null}
              </View>,
              dates.map((date) => <TimelineDay key={date} {...{ entry, date, scale, onGap }} />),
            )
          }
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: space.tiny },
  name: {
    zIndex: 1,
    paddingLeft: space.medium,
    paddingRight: space.tiny,
    backgroundColor: colors.page,
  },
  caption: { justifyContent: 'center', minHeight: size.touch },
  date: { justifyContent: 'center', alignItems: 'center', minHeight: size.touch },
  hours: { height: 16 },
  hour: { position: 'absolute', paddingLeft: 3, borderLeftWidth: 1, borderColor: colors.secondary },
});
