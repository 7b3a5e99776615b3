import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { askToNotify, dismissBanner, useNotificationAccess } from '../hooks/access';
import { Banner, Button, IconButton } from '@/components';

/** Says that notifications are not allowed: once the member has a reminder, or `always`. */
export function ReminderBanner({ always }: { always?: boolean }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { access, needed, dismissed } = useNotificationAccess();
  if (access === null || access === 'granted' || !(needed || always)) return null;
  // A refusal is told of once, even if the offer before it was put away.
  const isDismissed = access === 'denied' ? dismissed === access : dismissed !== null;
  if (isDismissed && !always) return null;

  const close = !always && (
    <IconButton icon="close" color="text" label={t('hide')} onPress={() => dismissBanner(access)} />
  );

  if (access === 'unasked') {
    return (
      <Banner tone="info" icon="notifications-outline" message={t('unasked')}>
        <Button compact kind="secondary" label={t('allow')} onPress={askToNotify} />
        {close}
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
    return (
      <Banner icon="notifications-off-outline" message={t('deniedInBrowser')}>
        {close}
      </Banner>
    );
  }
  return (
    <Banner icon="notifications-off-outline" message={t('deniedOnPhone')}>
      <Button compact kind="secondary" label={t('turnOn')} onPress={() => Linking.openSettings()} />
      {close}
    </Banner>
  );
}
