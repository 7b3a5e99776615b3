import { isViewOnly, type Board } from '@office/core/boards';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AvatarRow,
  Card,
  Fact,
  FloatingAdd,
  PagedList,
  Pill,
  ProgressBar,
  Row,
  SearchBox,
  Text,
} from '@/components';
import { UnplacedBanner } from '@/features/organization';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout } from '@/theme';

import { prefetchBoard, useBoards, useFirstBoardsAhead } from '../hooks/boards';
import { describeTally } from '../wording';
import { BoardDialog } from './BoardDialog';
import { BoardFilterDialog, EVERY_BOARD } from './FilterDialogs';
import { KindPill } from './marks';

const BoardSummary = memo(function BoardSummary({ board }: { board: Board }): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation('boards');
  return (
    <Card
      onPressIn={() => prefetchBoard(board.id)}
      onPress={() => navigation.navigate('Board', { id: board.id })}
    >
      <Text variant="cardTitle" color="accentText">
        {board.name}
      </Text>
      <ProgressBar percent={board.progress} label={t('board.progress')} />
      <Row>
        <Row wrap style={layout.fill}>
          <KindPill kind={board.kind} />
          {board.archivedAt ? <Pill icon="archive-outline" label={t('archive.mark')} /> : null}
          {isViewOnly(board) && <Pill icon="eye-outline" label={t('sharing.viewOnly')} />}
          <Fact icon="checkbox-outline" text={describeTally(board)} />
        </Row>
        <AvatarRow people={[board.owner]} />
      </Row>
    </Card>
  );
});

export function BoardList(): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const search = useSearch();
  const [filter, setFilter] = useState(EVERY_BOARD);
  const [dialog, setDialog] = useState<'filter' | 'new'>();
  const boards = useBoards({ ...filter, q: search.query });
  useFirstBoardsAhead(boards);
  const filterCount = [filter.kind, filter.archived].filter(Boolean).length;
  const empty = filterCount > 0 || search.query ? 'noMatch' : 'noBoards';
  const open = ({ id }: Board): void => navigation.navigate('Board', { id });
  const close = (): void => setDialog(undefined);

  return (
    <>
      <PagedList
        query={boards}
        header={
          <>
            <SearchBox
              label={t('board.search')}
              search={search}
              filter={{ count: filterCount, onPress: () => setDialog('filter') }}
            />
            <UnplacedBanner />
          </>
        }
        empty={{ icon: 'albums-outline', title: t(`${empty}.title`), hint: t(`${empty}.hint`) }}
        renderItem={(board) => <BoardSummary board={board} />}
      />
      <FloatingAdd label={t('board.new')} onPress={() => setDialog('new')} />
      {dialog === 'filter' && (
        <BoardFilterDialog filter={filter} onChange={setFilter} onClose={close} />
      )}
      {dialog === 'new' && <BoardDialog onSaved={open} onClose={close} />}
    </>
  );
}
