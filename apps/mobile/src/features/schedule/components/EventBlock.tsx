import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { OpenMark, Tappable, Text } from '@/components';
import { rowIdOf } from '@/navigation/panes';
import { rowProps } from '@/platform/keys';
import { colors, layout, space, typography } from '@/theme';

import { isDimmed, type CalendarEvent } from '../calendarEvents';
import { useOpenEvent } from '../hooks/calendarEvents';
import { describeEvent, describeHours } from '../wording';
import { eventStyle, titleStyle } from './eventStyles';
import { KindMark } from './KindMark';

/** The height of a block of one line. */
export const BAR_HEIGHT = 24;
const TEXT_SCALE_LIMIT = 1.3;
/** The width from which a block has room for more than its title. */
const DETAILS_FROM = 70;
// React Native's types know only the cursors that phones have.
const RESIZE_CURSOR: object = { cursor: 'ns-resize' };

/** How much of a block's lower end changes its length, leaving the rest to move it by. */
export function resizeEdgeOf(height: number): number {
  return Math.min(BAR_HEIGHT, height * 0.4);
}

interface EventBlockProps {
  event: CalendarEvent;
  /** `from` and `to` are fractions of the grid's width. */
  place: { top: number; from: number; to: number };
  height?: number;
  held: boolean;
  resizable?: boolean;
}

function Caption({
  event,
  lines,
  roomy,
}: {
  event: CalendarEvent;
  lines: number;
  roomy: boolean;
}): ReactElement {
  const details = roomy
    ? [describeHours(event), event.place].filter(Boolean).slice(0, lines - 1)
    : [];
  return (
    <>
      <Text
        numberOfLines={lines - details.length}
        maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
        style={[titleStyle(event), styles.title, !roomy && styles.small]}
      >
        {roomy && <KindMark kind={event.kind} />}
        {event.title}
      </Text>
      {details.map((detail, index) => (
        <Text
          key={index}
          variant="meta"
          color={isDimmed(event) ? 'muted' : 'body'}
          numberOfLines={1}
          maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
        >
          {detail}
        </Text>
      ))}
    </>
  );
}

/** An event in the all-day row or the time grid. */
export function EventBlock({
  event,
  place: { top, from, to },
  height = BAR_HEIGHT,
  held,
  resizable,
}: EventBlockProps): ReactElement {
  const open = useOpenEvent();
  // The grid takes nearly all of the window.
  const width = useWindowDimensions().width * (to - from);
  const roomy = width >= DETAILS_FROM;
  const lines = Math.max(1, Math.floor((height - space.small) / typography.meta.lineHeight));

  return (
    <Tappable
      {...rowProps}
      aria-label={describeEvent(event)}
      onPress={() => open(event)}
      style={[
        styles.target,
        { top, height, left: `${from * 100}%`, width: `${(to - from) * 100}%` },
      ]}
    >
      <View style={[eventStyle(event), layout.fill, !roomy && styles.cramped, held && styles.held]}>
        <Caption event={event} lines={lines} roomy={roomy} />
      </View>
      {resizable && Platform.OS === 'web' && (
        <View style={[styles.edge, RESIZE_CURSOR, { height: resizeEdgeOf(height) }]} />
      )}
      <OpenMark id={rowIdOf(event)} borderRadius={styles.target.borderRadius} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', padding: 1, borderRadius: 6, backgroundColor: colors.page },
  held: { boxShadow: `0 0 0 2px ${colors.text}` },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  cramped: { paddingLeft: 2, borderLeftWidth: 1 },
  title: { marginTop: 2 },
  small: { ...typography.meta, fontSize: 11 },
});
