import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, Section } from '@/components';
import { Scroll, StackScreen } from '@/components/screen';
import { PasskeysSection } from '@/features/auth';
import { DeleteAccountRow, LeaveRow } from '@/features/offboarding';

import { ChangeEmailRow } from '../components/ChangeEmailRow';
import { DeliverySwitches } from '../components/DeliverySwitches';
import { LanguageRow } from '../components/LanguageRow';
import { NoticeSwitches } from '../components/NoticeSwitches';
import { SignOutEverywhereRow, SignOutRow } from '../components/SignOutRows';
import { useSettings } from '../hooks/settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StackScreen title={t('title')}>
      <Scroll>
        <LanguageRow />
        <Loaded query={useSettings()}>
          {(settings) => (
            <>
              <DeliverySwitches settings={settings} />
              <NoticeSwitches notices={settings.notices} />
            </>
          )}
        </Loaded>
        <PasskeysSection />
        <Section title={t('account')}>
          <ChangeEmailRow />
          <SignOutRow />
          <SignOutEverywhereRow />
          <LeaveRow />
          <DeleteAccountRow />
        </Section>
      </Scroll>
    </StackScreen>
  );
}
