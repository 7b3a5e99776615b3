import type { BoardDetail } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, IconButton, type MenuAction } from '@/components';
import { copyLinkAction } from '@/features/links';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsWide } from '@/theme';

import { CopyDialog } from './CopyDialog';
import { canShare, ShareDialog } from './ShareDialog';

const PLACES = [
  { screen: 'BoardReport', icon: 'stats-chart-outline', name: 'report.title' },
  { screen: 'BoardArchive', icon: 'archive-outline', name: 'archive.title' },
  { screen: 'BoardSettings', icon: 'settings-outline', name: 'board.settings' },
] as const;

export function BoardActions({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [dialog, setDialog] = useState<'share' | 'copy'>();
  const close = (): void => setDialog(undefined);
  const share: MenuAction = {
    icon: 'share-social-outline',
    label: t('sharing.dialog'),
    writes: true,
    onPress: () => setDialog('share'),
  };
  const copy: MenuAction = {
    icon: 'copy-outline',
    label: t('copy.title'),
    writes: true,
    onPress: () => setDialog('copy'),
  };
  const places = PLACES.map(({ screen, icon, name }) => ({
    icon,
    label: t(name),
    onPress: () => navigation.navigate(screen, { id: board.id }),
  }));
  const forAll = [copyLinkAction({ kind: 'board', id: board.id }), copy, ...places];
  const actions = canShare(board) ? [share, ...forAll] : forAll;

  return (
    <>
      {isWide ? (
        actions.map((action) => <IconButton key={action.label} {...action} />)
      ) : (
        <ActionMenu label={t('board.menu')} actions={actions} />
      )}
      {dialog === 'share' && <ShareDialog board={board} onClose={close} />}
      {dialog === 'copy' && <CopyDialog board={board} onClose={close} />}
    </>
  );
}
