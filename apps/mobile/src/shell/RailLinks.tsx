import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components';
import { radius, size, space } from '@/theme';

const UNDER_MORE = ['Topics', 'Organization', 'Settings'] as const;

interface RailLinksProps {
  current: string | undefined;
  onChoose: (name: string) => void;
}

/** Where there is room, what More leads to is one click away. */
export function RailLinks({ current, onChoose }: RailLinksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      {UNDER_MORE.map((name) => (
        <Tappable
          key={name}
          aria-label={t('goTo', { place: t(`tabs.${name}`) })}
          aria-current={name === current ? 'page' : undefined}
          onPress={() => onChoose(name)}
          style={styles.link}
        >
          <Text
            variant={name === current ? 'bodyStrong' : 'body'}
            color={name === current ? 'text' : 'muted'}
          >
            {t(`tabs.${name}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In line with the tabs' labels.
  links: { paddingLeft: 48, paddingRight: space.small },
  link: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radius.row,
  },
});
