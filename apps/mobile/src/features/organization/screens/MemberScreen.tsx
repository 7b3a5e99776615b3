import { Permission, phoneUrl, type MemberDetail } from '@office/core/organization';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  IconButton,
  ListRow,
  Row,
  Section,
  Stack,
  Text,
  type IconName,
} from '@/components';
import { DetailTitle, LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { translateName } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { addressOf } from '@/navigation/subjects';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { copy } from '../clipboard';
import { AbsenceBanner } from '../components/AbsenceBanners';
import { CorrectProfileButton } from '../components/CorrectProfileButton';
import { Placement } from '../components/Placement';
import { WorkingTime } from '../components/WorkingTime';
import { useMember } from '../hooks/members';

interface ContactRowProps {
  icon: IconName;
  label: string;
  value: string;
  url: string;
}

/** Where the device has no app to open it with, it is copied. */
function ContactRow({ icon, label, value, url }: ContactRowProps): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <ListRow
      lead={icon}
      title={value}
      detail={label}
      onPress={() => openURL(url).catch(() => copy(value))}
    >
      <IconButton
        icon="copy-outline"
        label={t('profile.copy', { value })}
        onPress={() => copy(value)}
      />
    </ListRow>
  );
}

function Grants({ member }: { member: MemberDetail }): ReactElement | null {
  const { t } = useTranslation('organization');
  const { grants, roleName, departmentName } = member;
  if (!grants) return null;

  const names = { role: translateName(roleName), department: departmentName ?? '' };
  const rows = Permission.options.flatMap((permission) => {
    const sources = (['role', 'department'] as const)
      .filter((source) => grants[source].includes(permission))
      .map((source) => t(`profile.from.${source}`, { name: names[source] }));
    return sources.length > 0 ? [{ permission, sources }] : [];
  });

  return (
    <Section title={t('profile.permissions')}>
      {rows.map(({ permission, sources }) => (
        <ListRow
          key={permission}
          lead="checkmark-circle-outline"
          title={t(`permissions.${permission}.name`)}
          detail={sources.join('\n')}
        />
      ))}
      {rows.length === 0 && <Text color="muted">{t('noPermissions')}</Text>}
    </Section>
  );
}

function Profile({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  const navigation = useAppNavigation();
  const { id, secondName, title, workPhone, email, can } = member;
  const isManaged = can.manage && !can.editProfile;

  return (
    <StackScreen
      actions={
        <>
          {isManaged && <CorrectProfileButton member={member} />}
          <IconButton
            icon="link-outline"
            label={t('common:copyLink')}
            onPress={() => copy(addressOf({ kind: 'member', id }))}
          />
        </>
      }
    >
      <Scroll>
        <Row gap="medium">
          <Avatar person={member} size={80} />
          <Stack gap="tiny" fill>
            <DetailTitle>{member.displayName}</DetailTitle>
            {secondName ? <Text variant="strong">{secondName}</Text> : null}
            {title ? (
              <Text variant="label" color="body">
                {title}
              </Text>
            ) : null}
          </Stack>
        </Row>
        <AbsenceBanner member={member} />
        {can.editProfile ? (
          <Button
            icon="pencil"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditMyProfile')}
          />
        ) : (
          <>
            <Button
              icon="chatbubble-outline"
              label={t('profile.message')}
              onPress={() => navigation.navigate('Conversation', { with: id })}
            />
            <Button
              kind="secondary"
              icon="calendar-outline"
              label={t('profile.meet')}
              onPress={() => navigation.navigate('NewScheduleItem', { participantId: id })}
            />
          </>
        )}
        <Placement member={member} />
        <WorkingTime member={member} />
        {workPhone ? (
          <ContactRow
            icon="call-outline"
            label={t('profile.phone')}
            value={workPhone}
            url={phoneUrl(workPhone)}
          />
        ) : null}
        {email ? (
          <ContactRow
            icon="mail-outline"
            label={t('profile.email')}
            value={email}
            url={`mailto:${email}`}
          />
        ) : null}
        <Grants member={member} />
        {isManaged && (
          <Button
            kind="caution"
            icon="person-remove-outline"
            label={t('profile.remove')}
            onPress={() => navigation.navigate('RemoveMember', { id })}
          />
        )}
      </Scroll>
    </StackScreen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  return (
    <LoadedScreen query={useMember(route.params.id)}>
      {(member) => <Profile member={member} />}
    </LoadedScreen>
  );
}
