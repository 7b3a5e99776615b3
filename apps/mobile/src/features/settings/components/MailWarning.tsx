import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

import { useMailHealth } from '../hooks/mailHealth';

/** For administrators, while e-mail is not going out. */
export function MailWarning(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { data: health } = useMailHealth();
  if (!health || health.status === 'ok') return null;

  return (
    <Banner
      tone="overdue"
      icon="mail-unread-outline"
      message={t(`mail.${health.status}`, { reason: health.reason ?? '' })}
    />
  );
}
