import { INVITE_CODE_LENGTH, type Invite } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, confirmed, Dialog, Loaded, Row, Section, Stack, Text } from '@/components';
import { formatDayAndTime } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { colors, radius, space } from '@/theme';

import { copy } from '../clipboard';
import { useInvitationSummary } from '../hooks/invitations';
import { useCreateInvite, useEndInvite, useInvite } from '../hooks/invite';
import { InvitationDialog } from './InvitationDialog';
import { QrCode } from './QrCode';

const HALF = INVITE_CODE_LENGTH / 2;

function LiveInvite({ inviteCode, expiresAt, link }: Invite): ReactElement {
  const { t } = useTranslation('organization');
  const changes = { replace: useCreateInvite(), end: useEndInvite() };

  async function change(how: keyof typeof changes): Promise<void> {
    const question = {
      title: t(`invite.${how}.title`),
      message: t('invite.stopsWorking'),
      action: t(`invite.${how}.action`),
    };
    if (await confirmed({ ...question, destructive: true })) changes[how].mutate();
  }

  return (
    <>
      <Stack gap="tiny" style={styles.code}>
        <QrCode text={link} label={t('invite.qrCode')} />
        <Text variant="screenTitle" color="accentText" centered selectable style={styles.letters}>
          {`${inviteCode.slice(0, HALF)}-${inviteCode.slice(HALF)}`}
        </Text>
        <Text color="muted" centered>
          {t('invite.expires', { when: formatDayAndTime(expiresAt) })}
        </Text>
      </Stack>
      <Stack gap="small">
        <Button
          kind="secondary"
          icon="link-outline"
          label={t('invite.copyLink')}
          onPress={() => copy(link)}
        />
        <Button
          kind="secondary"
          icon="copy-outline"
          label={t('invite.copyCode')}
          onPress={() => copy(inviteCode)}
        />
      </Stack>
      <Row wrap style={styles.changes}>
        {(['replace', 'end'] as const).map((how) => (
          <Button
            key={how}
            compact
            writes
            kind="quiet"
            label={t(`invite.${how}.open`)}
            busy={changes[how].isPending}
            onPress={() => change(how)}
          />
        ))}
      </Row>
    </>
  );
}

function ByEmail({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const [inviting, setInviting] = useState(false);
  const count = useInvitationSummary().data?.total ?? 0;

  function open(route: 'ImportPeople' | 'Invitations'): void {
    onLeave();
    navigation.navigate(route);
  }

  return (
    <Section title={t('invite.byEmail')}>
      <Button
        icon="grid-outline"
        label={t('invitations.import')}
        onPress={() => open('ImportPeople')}
      />
      <Button
        kind="secondary"
        icon="mail-outline"
        label={t('invitations.one')}
        onPress={() => setInviting(true)}
      />
      {count > 0 && (
        <Button
          kind="quiet"
          label={t('invitations.waiting', { count })}
          onPress={() => open('Invitations')}
        />
      )}
      {inviting && <InvitationDialog onClose={() => setInviting(false)} />}
    </Section>
  );
}

export function InviteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('organization');
  const createInvite = useCreateInvite();
  return (
    <Dialog title={t('invite.title')} onClose={onClose}>
      <ByEmail onLeave={onClose} />
      <Section title={t('invite.byCode')}>
        <Loaded query={useInvite()}>
          {(invite) => (
            <>
              <Text>{t(invite ? 'invite.on' : 'invite.off')}</Text>
              {invite ? (
                <LiveInvite {...invite} />
              ) : (
                <Button
                  writes
                  kind="secondary"
                  icon="key-outline"
                  label={t('invite.create')}
                  busy={createInvite.isPending}
                  onPress={() => createInvite.mutate()}
                />
              )}
            </>
          )}
        </Loaded>
      </Section>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { padding: space.medium, borderRadius: radius.row, backgroundColor: colors.page },
  letters: { letterSpacing: 3 },
  changes: { justifyContent: 'space-between' },
});
