import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { itemsOf } from '@/api/paging';
import { Button, Icon, ListCell, Loaded, Stack, Tappable, Text } from '@/components';
import { translateName } from '@/i18n';
import { inOneLine } from '@/i18n/lines';
import { rowProps } from '@/platform/keys';
import { colors, layout, radius, size, space, useIsCompact } from '@/theme';

import type { Structure } from '../hooks/departments';
import { UNPLACED, useMembers } from '../hooks/members';
import { treeRows, type Group } from '../treeRows';
import { headLine } from '../wording';
import { Indent } from './Indent';
import { MemberRow } from './MemberRow';
import { useMembership } from './MembershipProvider';

// The department that it opens at is scrolled to only when it is further down than this.
const ROWS_IN_VIEW = 6;

interface GroupHeadingProps {
  group: Group;
  open: boolean;
  onToggle: () => void;
}

function GroupHeading({ group, open, onToggle }: GroupHeadingProps): ReactElement {
  const { t } = useTranslation('organization');
  const people = t('people', { count: group.headCount });
  const head = headLine(group);
  const isCompact = useIsCompact();
  return (
    <Tappable
      {...rowProps}
      aria-label={[group.name, people, head].filter(Boolean).join(', ')}
      aria-expanded={open}
      onPress={onToggle}
      style={[styles.heading, isCompact && styles.compact]}
    >
      <Icon name={open ? 'chevron-down' : 'chevron-forward'} color="accent" size={18} />
      <View style={layout.fill}>
        <Text variant="strong" color={open ? 'accentText' : 'text'}>
          {group.name}
        </Text>
        {head ? <Text variant="meta">{head}</Text> : null}
      </View>
      <Text variant="meta">{people}</Text>
    </Tappable>
  );
}

function GroupMembers({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('organization');
  const { member: me } = useMembership();
  const others = useMembers({ departmentId: id }, [me.id]);
  const first = (me.departmentId ?? UNPLACED) === id ? [me] : [];

  return (
    <Stack gap="small">
      <Loaded query={others}>
        {(pages) =>
          [...first, ...itemsOf(pages)].map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              detail={inOneLine(member.secondName, member.title || translateName(member.roleName))}
            />
          ))
        }
      </Loaded>
      {others.hasNextPage && (
        <Button
          kind="quiet"
          label={t('showMore')}
          busy={others.isFetchingNextPage}
          onPress={() => others.fetchNextPage()}
        />
      )}
    </Stack>
  );
}

/** The collapsible department tree. It opens at a department, by default the member's own. */
export function Tree({
  tree,
  unplacedCount,
  openAt,
}: Structure & { openAt?: string }): ReactElement {
  const { t } = useTranslation('organization');
  const { member } = useMembership();
  const firstId = openAt ?? member.departmentId ?? UNPLACED;
  const unplaced = {
    id: UNPLACED,
    name: t('noDepartment'),
    head: null,
    path: [UNPLACED],
    headCount: unplacedCount,
    memberCount: unplacedCount,
  };
  const groups: Group[] = unplacedCount > 0 ? [...tree, unplaced] : tree;
  const firstPath = groups.find(({ id }) => id === firstId)?.path ?? [];
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const openIds = groups.map(({ id }) => id).filter((id) => toggled[id] ?? firstPath.includes(id));
  const rows = treeRows(groups, openIds);
  const [firstRow] = useState(rows.findIndex(({ group }) => group.id === firstId));

  function toggle(id: string): void {
    setToggled({ ...toggled, [id]: !openIds.includes(id) });
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ kind, group }) => `${kind} ${group.id}`}
      getItemType={({ kind }) => kind}
      CellRendererComponent={ListCell}
      renderItem={({ item: { kind, group } }) =>
        kind === 'heading' ? (
          <Indent levels={group.path.length - 1}>
            <GroupHeading
              group={group}
              open={openIds.includes(group.id)}
              onToggle={() => toggle(group.id)}
            />
          </Indent>
        ) : (
          <Indent levels={group.path.length}>
            {group.memberCount > 0 ? (
              <GroupMembers key={group.id} id={group.id} />
            ) : (
              <Text color="muted">{t('emptyDepartment')}</Text>
            )}
          </Indent>
        )
      }
      initialScrollIndex={firstRow > ROWS_IN_VIEW ? firstRow - 1 : undefined}
      contentContainerStyle={layout.scrollEnd}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: size.button,
    paddingVertical: space.small,
    paddingLeft: 10,
    paddingRight: space.medium,
    borderRadius: radius.row,
    backgroundColor: colors.bar,
  },
  compact: { minHeight: size.compactRow, paddingVertical: space.tiny },
});
