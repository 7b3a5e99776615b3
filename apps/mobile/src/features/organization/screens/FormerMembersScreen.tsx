import type { FormerMember } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, confirmed, Fact, PagedList, SearchBox, Text } from '@/components';
import { useSearch } from '@/hooks/useSearch';
import { formatDate } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useWhenInView } from '@/navigation/useWhenInView';
import { AdministrationScreen } from '../components/AdministrationScreen';
import { useFormerMembers, useReinstateMember } from '../hooks/members';

function FormerMembers(): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const whenInView = useWhenInView();
  const search = useSearch();
  const reinstateMember = useReinstateMember();

  async function reinstate({ id, displayName: name }: FormerMember): Promise<void> {
    const question = {
      title: t('former.confirm', { name }),
      message: t('former.consequence'),
      action: t('former.action'),
    };
    if (!(await confirmed(question))) return;
    reinstateMember.mutate(id, {
      onSuccess: () => whenInView(() => navigation.navigate('Member', { id })),
    });
  }

  return (
    <PagedList
      query={useFormerMembers(search.query)}
      header={<SearchBox label={t('former.search')} search={search} />}
      empty={{
        icon: 'people-outline',
        title: t(search.query ? 'search.none' : 'former.none'),
        hint: t('former.noneHint'),
      }}
      renderItem={(former) => (
        <Card>
          <Text variant="strong">{former.displayName}</Text>
          {former.email ? <Fact icon="mail-outline" text={former.email} /> : null}
          {former.removedAt ? (
            <Fact
              icon="calendar-outline"
              text={t(former.hasLeft ? 'former.left' : 'former.removed', {
                date: formatDate(former.removedAt),
              })}
            />
          ) : null}
          {!former.hasLeft && (
            <Button
              compact
              writes
              kind="secondary"
              label={t('former.reinstate')}
              onPress={() => reinstate(former)}
            />
          )}
        </Card>
      )}
    />
  );
}

export function FormerMembersScreen(): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <AdministrationScreen title={t('former.title')}>
      <FormerMembers />
    </AdministrationScreen>
  );
}
