import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Tappable, Text } from '@/components';
import { colors, radius, size, space } from '@/theme';

import type { TabName } from '@/navigation/routes';
import { tabs } from './paths';

interface TabBarProps {
  current: TabName | undefined;
  onChoose: (name: TabName) => void;
  /** Down the side, instead of along the bottom. */
  rail?: boolean;
  /** Stands after the tabs. */
  children?: ReactNode;
}

export function TabBar({ current, onChoose, rail, children }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const Bar = rail ? ScrollView : View;
  return (
    <Bar role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={rail ? styles.rail : styles.row}>
        {tabs.map(({ name, icon }) => {
          const selected = name === current;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => onChoose(name)}
              style={rail ? [styles.railTab, selected && styles.railTabSelected] : styles.tab}
            >
              <Icon
                name={selected ? icon : `${icon}-outline`}
                color={selected ? 'accent' : 'muted'}
                size={24}
              />
              <Text
                variant={rail ? 'label' : 'meta'}
                color={selected ? 'accentText' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, backgroundColor: colors.bar },
  row: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  rail: { width: 190, gap: space.tiny, padding: space.small },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.button,
    paddingHorizontal: 12,
    borderRadius: radius.row,
  },
  railTabSelected: { backgroundColor: colors.page },
});
