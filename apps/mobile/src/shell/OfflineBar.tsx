import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLoadedAt } from '@/api/offlineCache';
import { Icon, Row, Text } from '@/components';
import { formatDayAndTime } from '@/i18n/dates';
import { colors, space } from '@/theme';

export function OfflineBar(): ReactElement {
  const { t } = useTranslation();
  const loadedAt = useLoadedAt();
  return (
    <Row role="status" wrap style={styles.bar}>
      <Icon name="cloud-offline-outline" color="onAccent" size={18} />
      <Text variant="bodyStrong" color="onAccent">
        {t('offline.bar')}
      </Text>
      {loadedAt !== null && (
        <Text color="onAccent">
          {t('offline.dataFrom', { when: formatDayAndTime(new Date(loadedAt).toISOString()) })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', rowGap: 0, padding: space.tiny, backgroundColor: colors.toDo },
});
