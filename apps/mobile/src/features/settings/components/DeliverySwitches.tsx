import type { Settings } from '@office/core/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components';
import { useMembership } from '@/features/organization';
import { RemindersNote } from '@/features/reminders';

import { SettingSwitch } from './SettingSwitch';

export function DeliverySwitches({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation('settings');
  const { email } = useMembership().account;
  return (
    <Section title={t('notifications')}>
      <Card>
        <SettingSwitch
          notifies
          label={t('switches.reminders')}
          detail={t('switches.remindersHint')}
          stored={settings.reminders}
          editFor={(reminders) => ({ reminders })}
        />
        <SettingSwitch
          notifies
          label={t('switches.pushOptIn')}
          detail={t('switches.pushOptInHint')}
          stored={settings.pushOptIn}
          editFor={(pushOptIn) => ({ pushOptIn })}
        />
        <SettingSwitch
          label={t('switches.noticeEmails')}
          detail={
            settings.can.email ? t('switches.noticeEmailsHint', { email }) : t('switches.noMail')
          }
          stored={settings.noticeEmails}
          editFor={(noticeEmails) => ({ noticeEmails })}
        />
        <SettingSwitch
          label={t('switches.morningEmails')}
          detail={t(settings.can.email ? 'switches.morningEmailsHint' : 'switches.needsMail')}
          stored={settings.morningEmails}
          editFor={(morningEmails) => ({ morningEmails })}
        />
      </Card>
      <RemindersNote />
    </Section>
  );
}
