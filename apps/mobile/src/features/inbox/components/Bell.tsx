import { UNREAD_COUNT_LIMIT } from '@office/core/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components';
import { colors, radius, space } from '@/theme';

import { useUnreadCount } from '../hooks/notices';

export function Bell({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('inbox');
  const count = useUnreadCount();
  const shown =
    count < UNREAD_COUNT_LIMIT ? String(count) : t('over', { count: UNREAD_COUNT_LIMIT - 1 });

  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        color="text"
        label={count > 0 ? t('bell', { shown }) : t('title')}
        onPress={onPress}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="metaStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {shown}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    left: '50%',
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.tiny,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
