import { markMatches } from '@office/core/common';
import type { ReactElement } from 'react';
import { StyleSheet, Text as Span } from 'react-native';

import { colors } from '@/theme';

import { Text, type TextProps } from './Text';

interface MarkedTextProps extends TextProps {
  query: string;
  children: string;
}

/** A short text in which the words of a search stand out. */
export function MarkedText({ query, children, ...rest }: MarkedTextProps): ReactElement {
  return (
    <Text {...rest}>
      {markMatches(children, query).map(({ text, marked }, index) =>
        marked ? (
          <Span key={index} style={styles.match}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { color: colors.onAccent, backgroundColor: colors.inProgress },
});
