import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOnline } from '@/api/connection';
import { Icon, Row, Text } from '@/components/common';
import { colors, space } from '@/theme';

export function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.bar}>
      <Icon name="cloud-offline-outline" color="onAccent" size={18} />
      <Text variant="bodyStrong" color="onAccent">
        {t('offline.bar')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', padding: space.tiny, backgroundColor: colors.toDo },
});
