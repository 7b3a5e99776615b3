import type { BoardDetail } from '@office/core/boards';
import type { Member } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PagedList, PersonRow, Section } from '@/components';
import { LoadedScreen, StackScreen } from '@/components/screen';
import { inOneLine } from '@/i18n/lines';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BoardDialog } from '../components/BoardDialog';
import { ColumnSettings } from '../components/ColumnSettings';
import { LabelSettings } from '../components/LabelSettings';
import { OwnerSettings } from '../components/OwnerSettings';
import { SharingSettings } from '../components/SharingSettings';
import { useBoard, useBoardMembers } from '../hooks/boards';

function BoardSettings({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const [renaming, setRenaming] = useState(false);
  const members = useBoardMembers(board.id);
  const canChange = board.can.manage && board.can.work;

  function whyTheySeeIt({ id, departmentId, departmentName }: Member): string {
    if (id === board.ownerId) return t('sharing.asOwner');
    const works = board.memberIds.includes(id) || board.departmentIds.includes(departmentId ?? '');
    const way = (works ? board : board.viewers).memberIds.includes(id)
      ? t('sharing.byName')
      : t('sharing.byDepartment', { name: departmentName ?? '' });
    return inOneLine(way, !works && t('sharing.viewOnly'));
  }

  return (
    <StackScreen title={t('board.settings')}>
      <PagedList
        query={members}
        gap="small"
        header={
          <>
            <ListRow
              writes
              title={board.name}
              detail={t(`kinds.${board.kind}`)}
              onPress={canChange ? () => setRenaming(true) : undefined}
            />
            <SharingSettings board={board} />
            {canChange && <ColumnSettings board={board} />}
            {canChange && <LabelSettings board={board} />}
            {board.can.manage && <OwnerSettings board={board} />}
            <Section title={t('sharing.access')} />
          </>
        }
        empty={{ icon: 'people-outline', title: t('sharing.access'), hint: t('sharing.none') }}
        renderItem={(member) => (
          <PersonRow
            person={member}
            detail={whyTheySeeIt(member)}
            onPress={() => navigation.navigate('Member', { id: member.id })}
          />
        )}
      />
      {renaming && <BoardDialog stored={board} onClose={() => setRenaming(false)} />}
    </StackScreen>
  );
}

export function BoardSettingsScreen({ route }: ScreenProps<'BoardSettings'>): ReactElement {
  return (
    <LoadedScreen query={useBoard(route.params.id)}>
      {(board) => <BoardSettings board={board} />}
    </LoadedScreen>
  );
}
