import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, Section } from '@/components';
import { Scroll, StackScreen } from '@/components/screen';
import { PasskeysSection } from '@/features/auth';
import { DeleteAccountRow } from '@/features/offboarding';

import { DeliverySwitches } from '../components/DeliverySwitches';
import { NoticeSwitches } from '../components/NoticeSwitches';
import { SignOutEverywhereRow, SignOutRow } from '../components/SignOutRows';
import { useSettings } from '../hooks/settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StackScreen title={t('title')}>
      <Scroll>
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
          <SignOutRow />
          <SignOutEverywhereRow />
          <DeleteAccountRow />
        </Section>
      </Scroll>
    </StackScreen>
  );
}
