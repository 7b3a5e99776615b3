import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Button, IconButton } from '@/components';
import { layout, space } from '@/theme';

import { dismissFromPage, usePageNotifications } from '../services/notifier';

/** The reminders that a browser may not show itself. Each stays until it is opened or put away. */
export function PageNotifications(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { shown } = usePageNotifications();
  if (shown.length === 0) return null;

  return (
    <ScrollView style={styles.list} contentContainerStyle={[layout.readable, styles.content]}>
      {shown.map(({ key, title, body, open }) => (
        <Banner key={key} tone="accent" icon="alarm-outline" message={`${title}\n${body}`}>
          <Button
            compact
            kind="secondary"
            label={t('open')}
            onPress={() => {
              dismissFromPage(key);
              open();
            }}
          />
          <IconButton
            icon="close"
            color="text"
            label={t('dismiss', { title })}
            onPress={() => dismissFromPage(key)}
          />
        </Banner>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '35%' },
  content: { gap: space.tiny, padding: space.small },
});
