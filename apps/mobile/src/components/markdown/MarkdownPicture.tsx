import { pictureIdIn } from '@office/core/pictures';
import { createContext, use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fact, Picture, Text } from '@/components';
import { colors, radius } from '@/theme';

import { MarkdownLink } from './MarkdownLink';
import type { MarkdownProps } from './types';

export const PicturePaths = createContext<MarkdownProps['picturePathOf']>(undefined);

/** Only a text's own pictures load. One on another host shows as a link to it. */
export function MarkdownPicture({ url, label }: { url: string; label: string }): ReactElement {
  const pathOf = use(PicturePaths);
  const pictureId = pictureIdIn(url);
  const [shape, setShape] = useState<{ maxWidth: number; aspectRatio: number }>();

  if (!pathOf || !pictureId) {
    return (
      <Text variant="label" color="body">
        <MarkdownLink url={url}>{label || url}</MarkdownLink>
      </Text>
    );
  }
  const path = pathOf(pictureId);
  return (
    <View style={[styles.frame, shape ?? styles.unloaded]}>
      {!shape && <Fact icon="image-outline" text={label} />}
      {path && (
        <Picture
          path={path}
          label={label}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onLoad={({ source: { width, height } }) =>
            setShape({ maxWidth: width, aspectRatio: width / height })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radius.field },
  unloaded: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
});
