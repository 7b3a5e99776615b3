import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, Tappable, Text } from '@/components/common';
import { colors, fonts, space, tint, tones, typography } from '@/theme';

import { isDimmed, KIND_LOOKS, type Entry } from '../entries';
import { useOpenEntry } from '../hooks/entries';
import { describeEntry } from '../wording';

/** The height of a block of one line. */
export const BAR_HEIGHT = 24;
export const RESIZE_EDGE = 7;
const TEXT_SCALE_LIMIT = 1.3;
// React Native's types know only the cursors that phones have.
const RESIZE_CURSOR: object = { cursor: 'ns-resize' };

/** `from` and `to` are fractions of the container's width. */
interface Place {
  top: number;
  from: number;
  to: number;
}

function positioned({ top, from, to }: Place): ViewStyle {
  return { position: 'absolute', top, left: `${from * 100}%`, width: `${(to - from) * 100}%` };
}

interface EntryBlockProps {
  entry: Entry;
  place?: Place;
  height?: number;
  /** Lines under the title, as far as there is room. */
  details?: string[];
  /** A week on a phone: the title needs all the width. */
  cramped?: boolean;
  held?: boolean;
  resizable?: boolean;
  /** Where a list beside it offers the same entry to the keyboard. */
  skipFocus?: boolean;
}

/** An entry as a coloured patch: in a month's cell, the all-day row or the time grid. */
export function EntryBlock({
  entry,
  place,
  height = BAR_HEIGHT,
  details = [],
  cramped,
  held,
  resizable,
  skipFocus,
}: EntryBlockProps): ReactElement {
  const open = useOpenEntry();
  const { tone, icon } = KIND_LOOKS[entry.kind];
  const dimmed = isDimmed(entry);
  const isTentative = entry.state === 'unanswered' || entry.state === 'maybe';
  const lines = Math.max(1, Math.floor((height - space.small) / typography.meta.lineHeight));
  const shownDetails = details.slice(0, lines - 1);

  return (
    <Tappable
      aria-label={describeEntry(entry)}
      tabIndex={skipFocus ? -1 : 0}
      onPress={() => open(entry)}
      style={[styles.target, { height }, place && positioned(place)]}
    >
      <View
        style={[
          styles.patch,
          { backgroundColor: tint(tone), borderColor: colors[tones[tone].fill] },
          isTentative && styles.outlined,
          dimmed && [styles.outlined, styles.dimmed],
          cramped && styles.cramped,
          held && styles.held,
        ]}
      >
        <Text
          variant="metaStrong"
          color={dimmed ? 'muted' : 'text'}
          numberOfLines={lines - shownDetails.length}
          maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
          style={[cramped && styles.small, dimmed && styles.struck]}
        >
          {icon && !cramped && <Icon name={icon} color={tones[tone].text} size={12} />}
          {icon && !cramped && ' '}
          {entry.title}
        </Text>
        {shownDetails.map((detail, index) => (
          <Text
            key={index}
            variant="meta"
            color={dimmed ? 'muted' : 'body'}
            numberOfLines={1}
            maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
          >
            {detail}
          </Text>
        ))}
      </View>
      {resizable && Platform.OS === 'web' && <View style={[styles.edge, RESIZE_CURSOR]} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 1, borderRadius: 6, backgroundColor: colors.page },
  patch: {
    flex: 1,
    overflow: 'hidden',
    padding: 3,
    paddingRight: 0,
    borderLeftWidth: 3,
    borderRadius: 5,
  },
  outlined: { paddingTop: 2, borderWidth: 1, backgroundColor: 'transparent' },
  dimmed: { borderColor: colors.secondary },
  held: { boxShadow: `0 0 0 2px ${colors.text}` },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: RESIZE_EDGE },
  cramped: { paddingLeft: 2, borderLeftWidth: 1 },
  small: { fontFamily: fonts.regular, fontSize: 11 },
  struck: { textDecorationLine: 'line-through' },
});
