import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Text } from '@/components';
import { OnboardingScreen } from '@/components/screen';
import { useSignOut } from '@/features/auth';
import type { ScreenProps } from '@/navigation/routes';

import { JoinForm } from '../components/JoinForm';
import { ReceivedInvitations } from '../components/ReceivedInvitations';
import { useOpenedLink } from '../hooks/inviteLink';
import { useMe } from '../hooks/membership';

export function JoinScreen({
  route,
  footer,
}: ScreenProps<'Join'> & { footer: ReactElement }): ReactElement {
  const { t } = useTranslation('organization');
  const keptCode = useOpenedLink(({ code }) => code);
  const code = route.params?.code ?? keptCode ?? '';
  const { account, invitations = [] } = useMe().data ?? {};
  const [wantsForm, setWantsForm] = useState(false);
  const isInvited = invitations.length > 0;
  const signOut = useSignOut();
  return (
    <OnboardingScreen
      title={t(isInvited ? 'join.invited' : 'join.title')}
      lead={t(isInvited ? 'join.invitedLead' : 'join.lead')}
    >
      <ReceivedInvitations invitations={invitations} />
      {isInvited && !wantsForm ? (
        <Button kind="link" label={t('join.otherWays')} onPress={() => setWantsForm(true)} />
      ) : (
        <JoinForm key={code} code={code} />
      )}
      <Text color="muted" centered>
        {t('join.signedInAs', { email: account?.email ?? '' })}
      </Text>
      <Row wrap style={styles.account}>
        <Button kind="link" label={t('join.signOut')} onPress={() => signOut.mutate()} />
        {footer}
      </Row>
    </OnboardingScreen>
  );
}

const styles = StyleSheet.create({ account: { justifyContent: 'center' } });
