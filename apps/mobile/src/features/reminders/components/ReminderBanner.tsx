import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { askToNotify, declineOffer, useNotificationAccess } from '../hooks/access';
import { Banner, Button, IconButton } from '@/components';

/** Says that notifications are not allowed: once the member has a reminder, or `always`. */
export function ReminderBanner({ always }: { always?: boolean }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { access, needed, offerDeclined } = useNotificationAccess();
  if (access === null || access === 'granted' || !(needed || always)) return null;

  if (access === 'unasked') {
    if (offerDeclined && !always) return null;
    return (
      <Banner tone="info" icon="notifications-outline" message={t('unasked')}>
        <Button compact kind="secondary" label={t('allow')} onPress={askToNotify} />
        {!always && (
          <IconButton icon="close" color="text" label={t('decline')} onPress={declineOffer} />
        )}
      </Banner>
    );
  }
  if (access === 'unsupported') {
    // There is nothing to do about it, so only Settings says so.
    return always ? (
      <Banner tone="info" icon="notifications-off-outline" message={t('unsupported')} />
    ) : null;
  }
  if (Platform.OS === 'web') {
    return <Banner icon="notifications-off-outline" message={t('deniedInBrowser')} />;
  }
  return (
    <Banner icon="notifications-off-outline" message={t('deniedOnPhone')}>
      <Button compact kind="secondary" label={t('turnOn')} onPress={() => Linking.openSettings()} />
    </Banner>
  );
}
