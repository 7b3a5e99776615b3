import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, Text as Span } from 'react-native';

import { colors } from '@/theme';

import { createSlot } from '../layout/slots';
import { Text, type TextProps } from './Text';

/** No space need follow these, so they end an address themselves. */
const PUNCTUATION = /([、。，．：；！？（）［］「」『』【】〈〉《》“”…،؛؟])/;

/** Most short texts hold no address, and the tokenizer is slow to start. */
const MAY_HOLD_ADDRESS = /\S[.:@]\S/;

export function isSafeLink(url: string): boolean {
  return /^(https?|mailto|tel):/i.test(url);
}

export const linkStyles = StyleSheet.create({
  link: { color: colors.link, textDecorationLine: 'underline' },
});

export interface TextLinkProps {
  url: string;
  /** Its words are only its address, so a name may take their place. */
  bare?: boolean;
  children: ReactNode;
}

/** On the web it is a real link, to a new tab, so the app stays open. */
export function OutsideLink({ url, children }: TextLinkProps): ReactElement {
  const opening =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void openURL(url) };
  return (
    <Span role="link" style={linkStyles.link} {...opening}>
      {children}
    </Span>
  );
}

/** A link inside a text. The shell fills it with one that knows the app's own addresses. */
export const TextLinkSlot = createSlot(OutsideLink);

/** Plain text in which addresses open. */
export function LinkedText({ children, ...rest }: TextProps & { children: string }): ReactElement {
  if (!MAY_HOLD_ADDRESS.test(children)) {
    return (
      <Text selectable {...rest}>
        {children}
      </Text>
    );
  }
  const tokens = children.split(PUNCTUATION).flatMap((part) => tokenize(part));
  return (
    <Text selectable {...rest}>
      {tokens.map((token, index) => {
        const url = token.toHref('https');
        return token.isLink && isSafeLink(url) ? (
          <TextLinkSlot.View key={index} url={url} bare>
            {token.toString()}
          </TextLinkSlot.View>
        ) : (
          token.toString()
        );
      })}
    </Text>
  );
}
