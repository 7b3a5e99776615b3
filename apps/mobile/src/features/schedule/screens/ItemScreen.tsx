import { PlainDate } from '@office/core/common';
import {
  hasDates,
  nearestOccurrence,
  occurrenceAround,
  patternOf,
  type ScheduleItem,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, isGone, NothingHere, NotLoaded, Spinner } from '@/components';
import { DetailTitle, Scroll, StackScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/i18n/dates';
import type { Routes, ScreenProps } from '@/navigation/routes';

import { eventOfItem } from '../calendarEvents';
import { ItemDetail } from '../components/ItemDetail';
import { WhenAndWhere } from '../components/ItemFacts';
import { listedItem, useItem } from '../hooks/items';
import { namedOccurrence } from './occurrenceParam';

type Place = Routes['ScheduleItem'];

function useItemNavigation(): NavigationProp<Routes, 'ScheduleItem'> {
  return useNavigation<NavigationProp<Routes, 'ScheduleItem'>>();
}

function Redirect({ id, occurrence }: Place): ReactElement {
  const navigation = useItemNavigation();
  useEffect(
    () => navigation.setParams({ id, occurrence, entry: undefined }),
    [navigation, id, occurrence],
  );
  return (
    <StackScreen>
      <Spinner />
    </StackScreen>
  );
}

/** The item that has taken a date over from a series: one edited alone, or the other half of a split. */
function successorOf(series: ScheduleItemDetail, date: PlainDate | undefined): Place | undefined {
  const { editedDates, nextSeriesId } = series;
  const edited = editedDates.find((other) => (date ? other.date === date : !hasDates(series)));
  if (edited) return { id: edited.itemId };
  if (!date || !nextSeriesId) return undefined;
  const { indexFrom, length } = patternOf(series);
  return indexFrom(date) >= length ? { id: nextSeriesId, occurrence: date } : undefined;
}

function CancelledDate({ item, date }: { item: ScheduleItem; date: PlainDate }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useItemNavigation();
  return (
    <StackScreen>
      <NothingHere
        icon="calendar-clear-outline"
        title={t('occurrence.cancelled')}
        hint={t('occurrence.cancelledHint', { title: item.title, date: formatDay(date) })}
      >
        <Button
          kind="secondary"
          label={t('occurrence.showSeries')}
          onPress={() => navigation.setParams({ occurrence: undefined })}
        />
      </NothingHere>
    </StackScreen>
  );
}

/** What a list on the device knows of an item, for while its detail is not there. */
function ListedFacts({ id, occurrence }: Place): ReactElement | null {
  const now = useNow();
  const item = listedItem(id);
  const shown =
    item && (occurrence ? namedOccurrence(item, occurrence) : nearestOccurrence(item, now));
  if (!shown) return null;
  return (
    <>
      <DetailTitle>{item.title}</DetailTitle>
      <WhenAndWhere item={item} event={eventOfItem(item, shown)} />
    </>
  );
}

/** Stays with one occurrence, whatever its owner does to the series meanwhile. */
export function ItemScreen({ route: { params } }: ScreenProps<'ScheduleItem'>): ReactElement {
  const now = useNow();
  const query = useItem(params.id);
  const item = isGone(query) ? undefined : query.data;
  const date = PlainDate.safeParse(params.occurrence).data;
  const [lastSeen, setLastSeen] = useState(item);
  if (item && item !== lastSeen) setLastSeen(item);

  if (!item) {
    // A date edited alone is gone if it was deleted or reverted. Its series shows which.
    const { seriesId, seriesDate } =
      (isGone(query) && lastSeen?.id === params.id && lastSeen) || {};
    if (seriesId && seriesDate) return <Redirect id={seriesId} occurrence={seriesDate} />;
    return (
      <StackScreen>
        <Scroll>
          {!isGone(query) && <ListedFacts {...params} />}
          <NotLoaded query={query} />
        </Scroll>
      </StackScreen>
    );
  }

  const successor = successorOf(item, date);
  // What the device kept of the series may point at an item that is gone by now.
  if (successor) return <Redirect {...(query.isFetching ? params : successor)} />;

  const nearest = nearestOccurrence(item, now);
  const occurrence = date ? occurrenceAround(item, date) : nearest;
  if (!occurrence) return <CancelledDate item={item} date={date ?? nearest.date} />;
  const movedFrom = occurrence.date === date || item.repeatRule === 'none' ? undefined : date;
  return (
    <ItemDetail item={item} occurrence={occurrence} movedFrom={movedFrom} entry={params.entry} />
  );
}
