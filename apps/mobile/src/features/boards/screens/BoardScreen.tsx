import { isViewOnly, type BoardDetail } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner, IconButton, ProgressBar, Row, SearchBox, Stack, Text } from '@/components';
import { LoadedScreen, StackScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import type { BoardRoutes, ScreenProps } from '@/navigation/routes';
import { layout, space } from '@/theme';

import { ArchivedBanner } from '../components/ArchivedBanner';
import { BoardActions } from '../components/BoardActions';
import { BoardColumnsSlot } from '../components/BoardColumnsSlot';
import { CardList } from '../components/CardList';
import { CardFilterDialog } from '../components/FilterDialogs';
import { SelectionBar } from '../components/SelectionBar';
import { StrandedTitles } from '../components/StrandedTitles';
import { useBoard, useEditBoard } from '../hooks/boards';
import { useCards, useFilteredCards } from '../hooks/cards';
import { useSelection } from '../hooks/selection';
import { useToday } from '../hooks/today';
import { changeView, useBoardView, useCardFilter } from '../hooks/views';
import { describeTally } from '../wording';

function WhyReadOnly({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const editBoard = useEditBoard();
  const restore = (): void => editBoard.mutate({ id: board.id, archived: false });
  return isViewOnly(board) ? (
    <Banner tone="neutral" icon="eye-outline" message={t('sharing.viewOnlyHint')} />
  ) : (
    <ArchivedBanner of="board" onRestore={board.can.manage ? restore : undefined} />
  );
}

interface OpenBoardProps {
  board: BoardDetail;
  params: BoardRoutes['Board'];
}

function OpenBoard({ board, params }: OpenBoardProps): ReactElement {
  const { t } = useTranslation('boards');
  const today = useToday();
  const search = useSearch();
  const isList = useBoardView(board.id).layout === 'list';
  const [filter, setFilter] = useCardFilter(board, params);
  const [filtering, setFiltering] = useState(false);
  const [selection, setSelecting] = useSelection();
  const [cards, move] = useCards(board);
  const [shown, keepShown] = useFilteredCards(cards, filter, search.query);
  const filterCount = Object.values(filter).flat().length;
  const content = { board, cards: shown, selection, onAdded: keepShown };
  if (selection && !board.can.work) setSelecting(false);

  return (
    <StackScreen fullWidth title={board.name} actions={<BoardActions board={board} />}>
      {/* It scrolls only when the keyboard or a low window leaves the columns too little room. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Stack gap="small" style={[layout.gutter, styles.head]}>
          {board.can.work ? <StrandedTitles board={board} /> : <WhyReadOnly board={board} />}
          <Row wrap>
            <Row gap="tiny" style={styles.tool}>
              <View style={layout.fill}>
                <Text variant="meta" aria-live="polite">
                  {shown.length < cards.length
                    ? t('filter.showing', { shown: shown.length, count: cards.length })
                    : describeTally(board)}
                </Text>
                <ProgressBar percent={board.progress} label={t('board.progress')} />
              </View>
              <IconButton
                icon={isList ? 'grid-outline' : 'list'}
                label={t(isList ? 'list.leave' : 'list.show')}
                onPress={() => changeView(board.id, { layout: isList ? 'columns' : 'list' })}
              />
              {board.can.work && (
                <IconButton
                  icon={selection ? 'checkbox' : 'checkbox-outline'}
                  label={t('batch.start')}
                  onPress={() => setSelecting(!selection)}
                />
              )}
            </Row>
            <View style={styles.tool}>
              <SearchBox
                label={t('task.search')}
                search={search}
                filter={{ count: filterCount, onPress: () => setFiltering(true) }}
              />
            </View>
          </Row>
        </Stack>
        {isList ? (
          <CardList {...content} />
        ) : (
          <BoardColumnsSlot.View {...content} today={today.date} onMove={move} />
        )}
      </ScrollView>
      {selection && (
        <SelectionBar
          board={board}
          cards={shown.filter(({ id }) => selection.ids.has(id))}
          onClose={() => setSelecting(false)}
        />
      )}
      {filtering && (
        <CardFilterDialog
          board={board}
          filter={filter}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </StackScreen>
  );
}

export function BoardScreen({ route: { params } }: ScreenProps<'Board'>): ReactElement {
  return (
    <LoadedScreen query={useBoard(params.id)}>
      {(board) => <OpenBoard key={board.id} board={board} params={params} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.small },
  page: { flexGrow: 1 },
  tool: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
