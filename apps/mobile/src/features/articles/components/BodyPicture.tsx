import { pictureIdIn } from '@office/core/articles';
import { createContext, use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fact, Picture, Text } from '@/components';
import { colors, radius } from '@/theme';

import { picturePath } from '../services/articles';
import { BodyLink } from './BodyLink';

/** The id of the article whose pictures a text shows. */
export const PictureOwner = createContext<string | undefined>(undefined);

/** Only an article's own pictures load. One on another host shows as a link to it. */
export function BodyPicture({ url, label }: { url: string; label: string }): ReactElement {
  const articleId = use(PictureOwner);
  const pictureId = pictureIdIn(url);
  const [shape, setShape] = useState<{ maxWidth: number; aspectRatio: number }>();

  if (!articleId || !pictureId) {
    return (
      <Text variant="label" color="body">
        <BodyLink url={url}>{label || url}</BodyLink>
      </Text>
    );
  }
  return (
    <View style={[styles.frame, shape ?? styles.unloaded]}>
      {!shape && <Fact icon="image-outline" text={label} />}
      <Picture
        path={picturePath(articleId, pictureId)}
        label={label}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
        onLoad={({ source: { width, height } }) =>
          setShape({ maxWidth: width, aspectRatio: width / height })
        }
      />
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
