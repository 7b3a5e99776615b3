import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Loaded, PagedList, SearchBox, Stack } from '@/components';
import { StackScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';

import { InviteButton } from '../components/InviteButton';
import { MemberRow } from '../components/MemberRow';
import { Tree } from '../components/Tree';
import { useStructure } from '../hooks/departments';
import { useMembers } from '../hooks/members';
import { describeMember } from '../wording';

function Matches({ q }: { q: string }): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <PagedList
      query={useMembers({ q })}
      gap="small"
      empty={{ icon: 'people-outline', title: t('search.none'), hint: t('search.noneHint') }}
      renderItem={(member) => <MemberRow member={member} detail={describeMember(member)} />}
    />
  );
}

export function OrganizationScreen({ route }: ScreenProps<'Organization'>): ReactElement {
  const { t } = useTranslation('organization');
  const search = useSearch();
  const structure = useStructure();
  return (
    <StackScreen title={t('title')} actions={<InviteButton />}>
      <Stack fill>
        <View style={[layout.readable, layout.gutter]}>
          <SearchBox label={t('search.label')} search={search} />
        </View>
        {search.query ? (
          <Matches q={search.query} />
        ) : (
          <Loaded query={structure}>
            {(loaded) => <Tree {...loaded} openAt={route.params?.department} />}
          </Loaded>
        )}
      </Stack>
    </StackScreen>
  );
}
