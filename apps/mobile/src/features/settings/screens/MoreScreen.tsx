import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, ListRow, Section, Stack, Text } from '@/components';
import { Scroll } from '@/components/screen';
import { StorageRow } from '@/features/files';
import { AdministrationRows, useIsAdministrator, useMembership } from '@/features/organization';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { space } from '@/theme';

import { MailWarning } from '../components/MailWarning';
import { SignOutRow } from '../components/SignOutRows';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { member, account } = useMembership();
  const isAdministrator = useIsAdministrator();

  return (
    <Scroll>
      <Stack gap="tiny" style={styles.me}>
        <Avatar person={member} size={96} />
        <Text variant="dialogTitle" role="heading" aria-level={1} centered style={styles.words}>
          {member.displayName}
        </Text>
        <Text color="muted" centered style={styles.words}>
          {account.email}
        </Text>
      </Stack>
      {isAdministrator && <MailWarning />}
      <Section title={t('company')}>
        <ListRow
          lead="chatbubbles-outline"
          title={t('topics')}
          onPress={() => navigation.navigate('Topics')}
        />
        <ListRow
          lead="people-outline"
          title={t('organization')}
          onPress={() => navigation.navigate('Organization')}
        />
      </Section>
      <Section title={t('account')}>
        <ListRow
          lead="person-outline"
          title={t('profile')}
          onPress={() => navigation.navigate('Member', { id: member.id })}
        />
        <ListRow
          lead="download-outline"
          title={t('importCalendar')}
          onPress={() => navigation.navigate('ImportCalendar')}
        />
        <ListRow
          lead="settings-outline"
          title={t('title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Section>
      <AdministrationRows>
        <StorageRow />
      </AdministrationRows>
      <SignOutRow />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  me: { alignItems: 'center', paddingTop: space.large },
  words: { alignSelf: 'stretch' },
});
