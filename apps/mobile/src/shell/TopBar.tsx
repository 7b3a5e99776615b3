import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Mark, Row, Tappable, Text } from '@/components';
import { Bell } from '@/features/inbox';
import { useMembership } from '@/features/organization';
import { SearchButton } from '@/features/search';
import { colors, layout, radius, size, space, useIsWideWindow } from '@/theme';

export function TopBar({
  open,
}: {
  open: (name: string, params?: { id: string }) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { organization, member } = useMembership();
  // On a phone it is part of the main content, which can hold no banner.
  const role = useIsWideWindow() ? 'banner' : undefined;
  return (
    <Row role={role} style={styles.bar}>
      <Mark size={32} />
      <Text variant="cardTitle" numberOfLines={2} style={layout.fill}>
        {organization.name}
      </Text>
      <SearchButton onPress={() => open('Search')} />
      <Bell onPress={() => open('Inbox')} />
      <Tappable
        aria-label={t('myProfile')}
        onPress={() => open('Member', { id: member.id })}
        style={styles.profile}
      >
        <Avatar person={member} />
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.header,
    paddingLeft: space.medium,
    paddingRight: space.small,
    backgroundColor: colors.bar,
  },
  profile: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
