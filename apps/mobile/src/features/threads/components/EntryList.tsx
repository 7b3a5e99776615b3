import type { Entry, ThreadKind } from '@office/core/threads';
import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListCell, NotLoaded, Row, Stack, Text } from '@/components/common';
import { colors, layout, size, space } from '@/theme';

import type { Jump, Place, Stretch } from '../hooks/place';
import { EntryCard, type EntryActions } from './EntryCard';

interface EntryListProps {
  place: Place;
  entryKind: ThreadKind['entryKind'];
  header: ReactNode;
  unreadFrom?: number | null;
  actions: EntryActions;
  onTitleHidden?: (hidden: boolean) => void;
}

/** Nothing for the thread's start, which is its header and not its first entry. */
function indexFor(jump: Jump | undefined, entries: Entry[] = []): number | undefined {
  const [first] = entries;
  if (!jump || !first || jump.toStart) return undefined;
  return Math.min(Math.max(jump.number - first.number, 0), entries.length - 1);
}

function stretchOf(tokens: ViewToken<Entry | undefined>[]): Stretch | undefined {
  const numbers = tokens.flatMap(({ item }) => item?.number ?? []);
  return numbers.length > 0
    ? { first: Math.min(...numbers), last: Math.max(...numbers) }
    : undefined;
}

function UnreadLine(): ReactElement {
  const { t } = useTranslation('threads');
  return (
    <Row>
      <View style={styles.line} />
      <Text variant="overline" color="accentText">
        {t('unread')}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

/** Opens at the place's jump, and scrolls to each later one. */
export function EntryList({
  place,
  entryKind,
  header,
  unreadFrom,
  actions,
  onTitleHidden,
}: EntryListProps): ReactElement {
  const { t } = useTranslation('threads');
  const { query, entries, jump, setInView } = place;
  const list = useRef<FlashListRef<Entry>>(null);
  const [opening] = useState({ jump, index: indexFor(jump, entries) });
  // The list places its entries by the header's height, which it measures only as it renders.
  const [headerHeight, setHeaderHeight] = useState(0);

  const scrollTo = useEffectEvent((to: Jump) => {
    const index = indexFor(to, entries);
    if (index === undefined) list.current?.scrollToTop();
    else void list.current?.scrollToIndex({ index });
  });
  useEffect(() => {
    if (jump && jump !== opening.jump) scrollTo(jump);
  }, [jump, opening]);

  return (
    <FlashList
      ref={list}
      data={entries}
      extraData={headerHeight}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      initialScrollIndex={opening.index}
      onViewableItemsChanged={({ viewableItems }) => setInView(stretchOf(viewableItems))}
      onScroll={({ nativeEvent }) => onTitleHidden?.(nativeEvent.contentOffset.y > size.touch)}
      onLoad={() => opening.index === undefined && onTitleHidden?.(false)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      renderItem={({ item }) => (
        <Stack role="article" gap="small" style={[layout.readable, layout.gutter, styles.entry]}>
          {item.number === unreadFrom && <UnreadLine />}
          <EntryCard
            entry={item}
            entryKind={entryKind}
            marked={jump?.marked === true && jump.number === item.number}
            actions={actions}
          />
        </Stack>
      )}
      ListHeaderComponent={
        <Stack
          style={[layout.readable, layout.gutter]}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {header}
          <Row style={styles.heading}>
            <Text variant="overline" role="heading" aria-level={2} style={layout.fill}>
              {t(`${entryKind}.heading`)}
            </Text>
            {query.hasPreviousPage && (
              <Button
                compact
                kind="quiet"
                label={t('earlier')}
                busy={query.isFetchingPreviousPage}
                onPress={() => query.fetchPreviousPage()}
              />
            )}
          </Row>
        </Stack>
      }
      ListEmptyComponent={
        <View style={[layout.readable, layout.gutter]}>
          {entries ? (
            <Text color="muted">{t(`${entryKind}.none`)}</Text>
          ) : (
            <NotLoaded query={query} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={[layout.readable, layout.scrollEnd]}>
          {query.hasNextPage && (
            <Button
              kind="quiet"
              label={t('later')}
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.touch },
  entry: { paddingBottom: space.small },
  line: { flex: 1, height: 1, backgroundColor: colors.accent },
});
