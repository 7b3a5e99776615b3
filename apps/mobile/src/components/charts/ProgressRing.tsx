import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { Text } from '@/components';
import { colors } from '@/theme';

const DIAMETER = 110;

export function ProgressRing({ percent, label }: { percent: number; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Circle
        // Animated, it would first show 0%.
        animated={false}
        progress={percent / 100}
        size={DIAMETER}
        thickness={10}
        borderWidth={0}
        color={colors.done}
        unfilledColor={colors.control}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="dialogTitle" maxFontSizeMultiplier={1.3}>
        {t('percent', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
