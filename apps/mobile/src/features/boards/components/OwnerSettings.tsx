import { isShared, type BoardDetail } from '@office/core/boards';
import type { Member } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmed, ListRow, Section, showSuccess } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useWhenInView } from '@/navigation/useWhenInView';

import { useDeleteBoard, useEditBoard } from '../hooks/boards';
import { BoardMemberSheet } from './BoardMemberSheet';

/** Handing a board over, archiving it and deleting it. */
export function OwnerSettings({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const { id, name } = board;
  const navigation = useAppNavigation();
  const [picking, setPicking] = useState(false);
  const editBoard = useEditBoard();
  const deleteBoard = useDeleteBoard(id);
  const whenInView = useWhenInView();
  const leave = (): void => void whenInView(() => navigation.popTo('Tabs', { screen: 'Boards' }));

  async function handOver({ id: ownerId, displayName }: Member): Promise<void> {
    if (ownerId === board.ownerId) return;
    const question = {
      title: t('handOver.question', { name: displayName }),
      message: t('handOver.hint'),
    };
    if (await confirmed({ ...question, action: t('handOver.action') })) {
      editBoard.mutate({ id, ownerId });
    }
  }

  function archive(): void {
    const undo = { label: t('undo'), onPress: () => editBoard.mutate({ id, archived: false }) };
    const onSuccess = (): void => {
      leave();
      showSuccess(t('archive.boardDone'), undo);
    };
    editBoard.mutate({ id, archived: true }, { onSuccess });
  }

  async function remove(): Promise<void> {
    const isSure = await confirmed({
      title: t('deleteQuestion', { name }),
      message: t('board.deleteHint', { count: board.tasks.length + board.archivedCount }),
      action: t('deleteForGood'),
      destructive: true,
    });
    if (isSure) deleteBoard.mutate(undefined, { onSuccess: leave });
  }

  return (
    <Section title={t('board.manage')}>
      {board.can.work && isShared(board) && (
        <ListRow
          writes
          lead="key-outline"
          title={t('handOver.title')}
          onPress={() => setPicking(true)}
        />
      )}
      {board.can.work && (
        <ListRow
          writes
          lead="archive-outline"
          title={t('archive.board')}
          detail={t('archive.boardHint')}
          onPress={archive}
        />
      )}
      <ListRow
        writes
        lead="trash-outline"
        tone="overdue"
        title={t('board.delete')}
        onPress={remove}
      />
      {picking && (
        <BoardMemberSheet
          boardId={id}
          title={t('handOver.picker')}
          chosenId={board.ownerId}
          onChoose={(member) => void handOver(member)}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
