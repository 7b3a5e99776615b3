import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Tappable, Text } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout, radius, size, space, tint } from '@/theme';

import { useNeeds } from '../hooks/needs';

/** Says how many things wait for me, and leads to them. Nothing when none does. */
export function NeedsLine(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const count = useNeeds()?.count ?? 0;
  if (count === 0) return null;
  return (
    <Tappable onPress={() => navigation.navigate('Inbox')} style={styles.line}>
      <Icon name="flag" color="accent" size={18} />
      <Text variant="bodyStrong" style={layout.fill}>
        {t('needs.count', { count })}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: size.touch,
    paddingHorizontal: 12,
    borderRadius: radius.row,
    backgroundColor: tint('accent'),
  },
});
