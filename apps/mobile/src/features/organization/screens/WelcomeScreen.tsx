import { reportsTo } from '@office/core/organization';
import type { SubjectKind } from '@office/core/subjects';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Loaded, PersonRow, Section, Text } from '@/components';
import { DetailTitle, Footer, Scroll, StackScreen } from '@/components/screen';
import { formatDay, formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { subjects } from '@/navigation/subjects';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { useMembership } from '../components/MembershipProvider';
import { UnplacedBanner } from '../components/UnplacedBanner';
import { useDepartments } from '../hooks/departments';
import { useWelcome, type Welcome } from '../hooks/firstDay';
import { pathName } from '../wording';

function Place(): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const tree = useDepartments().data ?? [];
  const department = tree.find(({ id }) => id === member.departmentId);
  const head = reportsTo(tree, member);

  return (
    <Section title={t('welcome.place')}>
      <PersonRow
        person={member}
        detail={inOneLine(member.title, t('welcome.profile'))}
        onPress={() => navigation.navigate('EditMyProfile')}
      />
      <UnplacedBanner />
      {department && (
        <ListRow
          lead="git-network-outline"
          title={pathName(tree, department.id)}
          detail={t('welcome.department')}
          onPress={() => navigation.navigate('Organization')}
        />
      )}
      {head && (
        <PersonRow
          person={head}
          detail={t('welcome.head')}
          onPress={() => navigation.navigate('Member', { id: head.id })}
        />
      )}
    </Section>
  );
}

interface ThingsProps {
  title: string;
  kind: SubjectKind;
  rows: { title: string; detail?: string; onPress: () => void }[];
}

function Things({ title, kind, rows }: ThingsProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      {rows.map((row, index) => (
        <ListRow key={index} lead={subjects[kind].icon} {...row} />
      ))}
    </Section>
  );
}

function WhatCameWithIt({ mustReads, meetings, boards }: Welcome): ReactElement {
  const { t } = useTranslation('organization', { keyPrefix: 'welcome' });
  const navigation = useAppNavigation();
  return (
    <>
      <Things
        title={t('mustReads')}
        kind="article"
        rows={mustReads.map(({ id, title }) => ({
          title,
          onPress: () => navigation.navigate('Article', { id }),
        }))}
      />
      <Things
        title={t('meetings')}
        kind="scheduleItem"
        rows={meetings.map(({ itemId: id, title, allDay, date, startAt }) => ({
          title,
          detail: allDay ? formatDay(date) : formatDayAndTime(startAt),
          onPress: () => navigation.navigate('ScheduleItem', { id, occurrence: date }),
        }))}
      />
      <Things
        title={t('boards')}
        kind="board"
        rows={boards.map(({ id, name }) => ({
          title: name,
          onPress: () => navigation.navigate('Board', { id }),
        }))}
      />
    </>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('organization', { keyPrefix: 'welcome' });
  const { name } = useMembership().organization;
  return (
    <StackScreen>
      <Scroll>
        <DetailTitle>{t('title', { name })}</DetailTitle>
        <Text variant="label" color="body">
          {t('lead')}
        </Text>
        <Place />
        <Loaded query={useWelcome()}>{(welcome) => <WhatCameWithIt {...welcome} />}</Loaded>
      </Scroll>
      <Footer>
        <Button label={t('action')} onPress={useGoBack()} />
      </Footer>
    </StackScreen>
  );
}
