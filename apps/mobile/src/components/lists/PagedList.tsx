import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { itemsOf, type PagedQuery } from '@/api/paging';
import { layout, space } from '@/theme';

import { Stack } from '../basics/Stack';
import { isGone, NotLoaded, Spinner } from '../layout/Loaded';
import { NothingHere, type NothingHereProps } from '../layout/NothingHere';
import { ListCell } from './ListCell';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: NothingHereProps;
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactNode;
  gap?: keyof typeof space;
}

/** An endless list with pull to refresh, and its loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  gap = 'medium',
}: PagedListProps<Item>): ReactElement {
  const [pulled, setPulled] = useState(false);
  const data = isGone(query) ? undefined : query.data;
  const items = useMemo(() => itemsOf(data), [data]);

  return (
    <FlashList
      data={items}
      tabIndex={0}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={[layout.readable, layout.gutter, { paddingBottom: space[gap] }]}>
          {renderItem(item, items[index - 1])}
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <Stack style={[layout.readable, layout.gutter, styles.header]}>{header}</Stack>
        ) : null
      }
      ListEmptyComponent={data ? <NothingHere {...empty} /> : <NotLoaded query={query} />}
      ListFooterComponent={
        <View style={layout.scrollEnd}>{query.isFetchingNextPage && <Spinner />}</View>
      }
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      refreshing={pulled && query.isFetching}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.tiny, paddingBottom: space.medium },
});
