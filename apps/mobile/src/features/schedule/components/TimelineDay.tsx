import type { PlainDate } from '@office/core/common';
import { inLanes, type Stretch } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Tappable, Text } from '@/components';
import { formatClockTime, formatDay, formatSpan } from '@/i18n/dates';
import { colors, tint } from '@/theme';

import { clockTimeOf, cutEvery, gapsBetween, stretchesOn, type TimelineEntry } from '../timeline';

/** The width from which a block has room for a few letters. */
const LABEL_FROM = 26;
/** A narrower one would break its words over the lines. */
const TWO_LINES_FROM = 85;

/** How a day is drawn: which of its minutes, how wide, and how many of them make one gap to tap. */
export interface DayScale {
  hours: Stretch;
  width: number;
  step: number;
}

export type OnGap = (entry: TimelineEntry, date: PlainDate, gap: Stretch) => void;

export function placeOn(
  { hours, width }: DayScale,
  { start, end }: Stretch,
): { left: number; width: number } {
  const perMinute = width / (hours.end - hours.start);
  return { left: (start - hours.start) * perMinute, width: (end - start) * perMinute };
}

interface TimelineDayProps {
  entry: TimelineEntry;
  date: PlainDate;
  scale: DayScale;
  onGap: OnGap;
}

/** One day of one person or room. */
export function TimelineDay({ entry, date, scale, onGap }: TimelineDayProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { name } = entry;
  const { hours, width, step } = scale;
  const day = formatDay(date);
  const blocks = stretchesOn(entry.blocks, date, hours);
  const shifts = gapsBetween(stretchesOn(entry.off, date, hours), hours);
  const gaps = gapsBetween([...blocks, ...stretchesOn(entry.off, date, hours)], hours).flatMap(
    (gap) => cutEvery(step, gap),
  );

  return (
    <View style={[styles.day, { width }]}>
      {shifts.length + blocks.length === 0 && (
        <Text variant="meta" numberOfLines={2} style={styles.label}>
          {t('team.off')}
        </Text>
      )}
      {shifts.map((shift) => (
        <View key={shift.start} style={[styles.piece, styles.atWork, placeOn(scale, shift)]} />
      ))}
      {gaps.map((gap) => (
        <Tappable
          key={gap.start}
          tabIndex={-1}
          aria-label={t('team.meetAt', {
            name,
            day,
            time: formatClockTime(clockTimeOf(gap.start)),
          })}
          onPress={() => onGap(entry, date, gap)}
          style={[styles.piece, styles.gap, placeOn(scale, gap)]}
        />
      ))}
      {inLanes(blocks).map(({ label, kind, onPress, lane, lanes, ...block }, index) => {
        const place = placeOn(scale, block);
        const share: ViewStyle = { top: `${(100 * lane) / lanes}%`, height: `${100 / lanes}%` };
        const props = {
          'aria-label': `${name}: ${label}, ${kind === 'away' ? day : formatSpan(block.startAt, block.endAt)}`,
          style: [styles.piece, styles.block, styles[kind], place, share],
          children: place.width >= LABEL_FROM && (
            <Text
              variant="meta"
              color="text"
              numberOfLines={lanes > 1 || place.width < TWO_LINES_FROM ? 1 : 2}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
          ),
        };
        return onPress ? (
          <Tappable key={index} {...props} onPress={onPress} />
        ) : (
          <View key={index} {...props} accessible role="img" />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', justifyContent: 'center', backgroundColor: colors.page },
  piece: { position: 'absolute', top: 0, height: '100%' },
  atWork: { backgroundColor: colors.card },
  gap: { borderLeftWidth: 1, borderColor: colors.bar },
  block: { justifyContent: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: 4 },
  busy: { backgroundColor: colors.secondary, borderColor: colors.outline },
  seen: { backgroundColor: tint('accent'), borderColor: colors.accent },
  away: { backgroundColor: tint('info'), borderColor: colors.link, borderStyle: 'dashed' },
  label: { paddingLeft: 3 },
});
