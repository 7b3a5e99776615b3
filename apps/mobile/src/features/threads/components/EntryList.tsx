import type { SubjectRef } from '@office/core/subjects';
import type { OriginLink } from '@office/core/links';
import type { Entry, ThreadKind } from '@office/core/threads';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, NotLoaded, OrderedCell, Row, Stack, Text } from '@/components';
import { ScrollToView } from '@/components/screen';
import { SubjectRow } from '@/features/links';
import { colors, layout, size, space } from '@/theme';

import { useEntriesInView } from '../hooks/entriesInView';
import type { Place } from '../hooks/place';
import { useScrolling } from '../hooks/scrolling';
import { EntryCard, type EntryActions } from './EntryCard';

/** About how far down a header its title ends. */
const TITLE_DEPTH = 70;

const NO_ENTRIES: Entry[] = [];

interface EntryListProps {
  place: Place;
  subject: SubjectRef;
  entryKind: ThreadKind['entryKind'];
  header: ReactNode;
  heading?: string;
  unreadFrom?: number | null;
  /** What was made from its entries. */
  made: OriginLink[];
  actions: EntryActions;
  onTitleHidden: (hidden: boolean) => void;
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

export function EntryList({
  place,
  subject,
  entryKind,
  header,
  heading,
  unreadFrom,
  made,
  actions,
  onTitleHidden,
}: EntryListProps): ReactElement {
  const { t } = useTranslation('threads');
  const { query, entries, jump, setInView } = place;
  const list = useRef<FlashListRef<Entry>>(null);
  // The list places its entries by the header's height, which it measures only as it renders.
  const [headerHeight, setHeaderHeight] = useState(0);
  const { initialScrollIndex, inputHandlers, headerRef, scrollToPart } = useScrolling(
    list,
    place,
    headerHeight,
  );
  const reportView = useEntriesInView(list, setInView);

  return (
    <FlashList
      {...inputHandlers}
      ref={list}
      // FlashList reads its data a moment after a row leaves the view, and fails if there is none.
      data={entries ?? NO_ENTRIES}
      extraData={headerHeight}
      CellRendererComponent={OrderedCell}
      keyExtractor={({ id }) => id}
      initialScrollIndex={initialScrollIndex}
      onViewableItemsChanged={({ viewableItems }) => reportView(viewableItems)}
      onScroll={({ nativeEvent }) => {
        onTitleHidden(nativeEvent.contentOffset.y > TITLE_DEPTH);
        reportView();
      }}
      onLoad={() => initialScrollIndex === undefined && onTitleHidden(false)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      renderItem={({ item }) => (
        <Stack role="article" gap="small" style={[layout.readable, layout.gutter, styles.entry]}>
          {item.number === unreadFrom && <UnreadLine />}
          <EntryCard
            subject={subject}
            entry={item}
            entryKind={entryKind}
            marked={jump?.marked === true && jump.number === item.number}
            actions={actions}
          />
          {made
            .filter(({ entryNumber }) => entryNumber === item.number)
            .map((link) => (
              <View key={link.id} style={styles.made}>
                <SubjectRow link={link} />
              </View>
            ))}
        </Stack>
      )}
      ListHeaderComponent={
        <View
          ref={headerRef}
          style={[layout.readable, layout.gutter, styles.header]}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <ScrollToView value={scrollToPart}>{header}</ScrollToView>
          <Row style={styles.heading}>
            <Text variant="overline" role="heading" aria-level={2} style={layout.fill}>
              {heading ?? t(`${entryKind}.heading`)}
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
        </View>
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
        <View style={[layout.readable, styles.end]}>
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
  header: { gap: space.medium },
  heading: { minHeight: size.touch },
  entry: { paddingBottom: space.small },
  made: { paddingLeft: space.large },
  // Room for the buttons that float over the list.
  end: { paddingBottom: size.touch },
  line: { flex: 1, height: 1, backgroundColor: colors.accent },
});
