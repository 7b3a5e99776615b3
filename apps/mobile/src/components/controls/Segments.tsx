import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/theme';

import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import type { Option } from './Choice';

interface SegmentsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between a few views of one screen. */
export function Segments<Value>({ options, value, onChange }: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="bodyStrong" color={selected ? 'onAccent' : 'body'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.row, backgroundColor: colors.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radius.row,
  },
  selected: { backgroundColor: colors.accent },
});
