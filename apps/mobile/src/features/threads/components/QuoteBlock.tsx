import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable, Text } from '@/components';
import { colors, radius, size, space } from '@/theme';

interface QuoteBlockProps {
  heading: string;
  text?: string;
  /** Goes to the entry that is quoted. */
  onPress: () => void;
}

export function QuoteBlock({ heading, text, onPress }: QuoteBlockProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.quote}>
      <Text variant="metaStrong" color="body" numberOfLines={1}>
        {heading}
      </Text>
      {text ? (
        <Text color="muted" numberOfLines={2}>
          {text}
        </Text>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  quote: {
    justifyContent: 'center',
    minHeight: size.touch,
    paddingVertical: space.tiny,
    paddingHorizontal: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderTopRightRadius: radius.field,
    borderBottomRightRadius: radius.field,
    backgroundColor: colors.page,
  },
});
