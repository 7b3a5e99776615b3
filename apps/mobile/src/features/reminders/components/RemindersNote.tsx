import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Text } from '@/components';

import { ReminderBanner } from './ReminderBanner';

/** What this device can and can't do about reminders, for beneath their switch. */
export function RemindersNote(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <>
      <Text color="muted">{t(Platform.OS === 'web' ? 'limit.browser' : 'limit.phone')}</Text>
      <ReminderBanner always />
    </>
  );
}
