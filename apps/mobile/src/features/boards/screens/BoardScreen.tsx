import type { BoardDetail } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ProgressBar, Row, SearchBox, Stack, Text } from '@/components';
import { LoadedScreen, StackScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { layout, space } from '@/theme';

import { ArchivedBanner } from '../components/ArchivedBanner';
import { BoardActions } from '../components/BoardActions';
import { BoardColumnsSlot } from '../components/BoardColumnsSlot';
import { CardFilterDialog, EVERY_CARD } from '../components/FilterDialogs';
import { useBoard, useEditBoard } from '../hooks/boards';
import { useCards, useFilteredCards } from '../hooks/cards';
import { useToday } from '../hooks/today';
import { tallyInWords } from '../wording';

function OpenBoard({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const today = useToday();
  const search = useSearch();
  const editBoard = useEditBoard();
  const [filter, setFilter] = useState(EVERY_CARD);
  const [filtering, setFiltering] = useState(false);
  const [cards, move] = useCards(board);
  const [shown, keepShown] = useFilteredCards(cards, filter, search.query);
  const filterCount = filter.ownerKeys.length + filter.dueGroups.length;
  const restore = (): void => editBoard.mutate({ id: board.id, archived: false });

  return (
    <StackScreen fullWidth title={board.name} actions={<BoardActions board={board} />}>
      {/* It scrolls only when the keyboard or a low window leaves the columns too little room. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Stack gap="small" style={[layout.gutter, styles.head]}>
          {board.archivedAt !== null && (
            <ArchivedBanner of="board" onRestore={board.can.manage ? restore : undefined} />
          )}
          <Row wrap gap="medium">
            <View style={styles.tool}>
              <Text variant="meta" aria-live="polite">
                {shown.length < cards.length
                  ? t('filter.showing', { shown: shown.length, count: cards.length })
                  : tallyInWords(board)}
              </Text>
              <ProgressBar percent={board.progress} label={t('board.progress')} />
            </View>
            <View style={styles.tool}>
              <SearchBox
                label={t('task.search')}
                search={search}
                filter={{ count: filterCount, onPress: () => setFiltering(true) }}
              />
            </View>
          </Row>
        </Stack>
        <BoardColumnsSlot.View
          board={board}
          cards={shown}
          today={today.date}
          onMove={move}
          onAdded={keepShown}
        />
      </ScrollView>
      {filtering && (
        <CardFilterDialog
          assignees={board.assignees}
          filter={filter}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </StackScreen>
  );
}

export function BoardScreen({ route }: ScreenProps<'Board'>): ReactElement {
  return (
    <LoadedScreen query={useBoard(route.params.id)}>
      {(board) => <OpenBoard key={board.id} board={board} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.medium },
  page: { flexGrow: 1 },
  tool: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
