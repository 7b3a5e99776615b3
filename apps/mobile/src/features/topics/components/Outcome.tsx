import type { Quote } from '@office/core/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Fact, nameOf, Stack, Text } from '@/components';
import { previewOf } from '@/features/threads';
import { radius, space, tint, tones } from '@/theme';

/** A topic's answer or decision, cut to some `lines` where they are given. */
export function Outcome({ post, lines }: { post: Quote; lines?: number }): ReactElement {
  const { t } = useTranslation('topics');
  return (
    <Stack gap="tiny" style={styles.block}>
      <Fact
        icon="checkmark-circle"
        color={tones.done.text}
        text={t('outcome.by', { name: nameOf(post.author) })}
      />
      <Text color="text" numberOfLines={lines}>
        {previewOf(post)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: {
    padding: space.small,
    paddingHorizontal: 12,
    borderRadius: radius.row,
    backgroundColor: tint('done'),
  },
});
