import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme';

import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, percent === 100 && styles.complete, { width: `${percent}%` }]} />
      </View>
      <Text variant="metaStrong" color="body">
        {t('percent', { percent })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
  complete: { backgroundColor: colors.done },
});
