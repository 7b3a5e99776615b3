import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';

/** No space need follow these, so they end an address themselves. */
const PUNCTUATION = /([、。，．：；！？（）［］「」『』【】〈〉《》“”…،؛؟])/;

export function isSafeLink(url: string): boolean {
  return /^(https?|mailto|tel):/i.test(url);
}

/** Plain text in which addresses open. */
export function LinkedText({ children, ...rest }: TextProps & { children: string }): ReactElement {
  const tokens = children.split(PUNCTUATION).flatMap((part) => tokenize(part));
  return (
    <Text selectable {...rest}>
      {tokens.map((token, index) => {
        const url = token.toHref('https');
        return token.isLink && isSafeLink(url) ? (
          <Text
            key={index}
            role="link"
            variant={rest.variant}
            color="link"
            style={styles.link}
            {...linkProps(url)}
          >
            {token.toString()}
          </Text>
        ) : (
          token.toString()
        );
      })}
    </Text>
  );
}

/** Makes a text open `url`. On the web it is a real link, to a new tab, so the app stays open. */
export function linkProps(url: string): object {
  return Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => void openURL(url) };
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
