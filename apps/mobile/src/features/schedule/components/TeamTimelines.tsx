import type { PlainDate } from '@office/core/common';
import type { BookedTime } from '@office/core/rooms';
import {
  eachDate,
  rangeOf,
  timeOff,
  wholeDays,
  type DateSpan,
  type Stretch,
} from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { ask, nameOf, NothingHere, NotLoaded } from '@/components';
import { useIsAdministrator } from '@/features/organization';
import { deviceZone, formatSpan } from '@/i18n/dates';
import type { Routes } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useTeam, type Team } from '../hooks/availability';
import { useBookedTimes, useReleaseBooking, useRooms } from '../hooks/rooms';
import { clockTimeOf, type TimelineEntry } from '../timeline';
import { describeSeats } from '../wording';
import { Timeline, type TimelineProps } from './Timeline';

interface PeriodProps extends Pick<TimelineProps, 'onOpenDay'> {
  period: DateSpan;
}

function itemIn(date: PlainDate, { start, end }: Stretch): Routes['NewScheduleItem'] {
  return { date, time: clockTimeOf(start), minutes: String(Math.min(60, end - start)) };
}

export function PeopleTimeline({
  team,
  period,
  onOpenDay,
}: PeriodProps & { team: Team }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const span = wholeDays(period, deviceZone);
  const query = useTeam(team, rangeOf(span));
  if (!query.data) return <NotLoaded query={query} />;

  const entries = itemsOf(query.data).map<TimelineEntry>((row) => ({
    id: row.id,
    name: row.member.displayName,
    off: timeOff(row, span),
    blocks: row.busy.map(({ item, away, ...times }) => ({
      ...times,
      label: away ? t('states.away') : (item?.title ?? t('team.busy')),
      kind: away ? 'away' : item ? 'seen' : 'busy',
      onPress:
        item &&
        (() => navigation.navigate('ScheduleItem', { id: item.id, occurrence: item.occurrence })),
    })),
  }));
  if (entries.length === 0) {
    return (
      <NothingHere icon="people-outline" title={t('team.nobody')} hint={t('team.nobodyHint')} />
    );
  }

  return (
    <Timeline
      dates={eachDate(period)}
      entries={entries}
      onOpenDay={onOpenDay}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      onGap={({ id }, date, gap) =>
        navigation.navigate('NewScheduleItem', {
          ...itemIn(date, gap),
          participantId: team.id?.join() ?? id,
        })
      }
    />
  );
}

/** Says who has a room, and offers what the member may do about it. */
function useBookingQuestion(): (booked: BookedTime) => Promise<void> {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useAppNavigation();
  const isAdministrator = useIsAdministrator();
  const release = useReleaseBooking();

  return async ({ bookingId: id, subject, owner, ...booked }) => {
    const occurrence = booked.occurrence ?? undefined;
    const open =
      subject &&
      (() =>
        subject.kind === 'activity'
          ? navigation.navigate('Activity', { id: subject.id })
          : navigation.navigate('ScheduleItem', { id: subject.id, occurrence }));
    if (open && !isAdministrator) return open();

    const answers = [
      open && { label: t('rooms.open', { title: subject.title }), value: open },
      isAdministrator &&
        occurrence && {
          label: t('rooms.releaseDate'),
          value: () => release.mutate({ id, occurrence }),
        },
      isAdministrator && {
        label: t(occurrence ? 'rooms.releaseSeries' : 'rooms.release'),
        value: () => release.mutate({ id }),
      },
    ];
    const act = await ask({
      title: t('rooms.bookedBy', { name: nameOf(owner) }),
      message: formatSpan(booked.startAt, booked.endAt),
      answers: answers.filter((answer) => !!answer),
      cancelLabel: t('common:close'),
    });
    act?.();
  };
}

export function RoomTimeline({ period, onOpenDay }: PeriodProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const askAbout = useBookingQuestion();
  const rooms = useRooms();
  const bookings = useBookedTimes(rangeOf(wholeDays(period, deviceZone)));
  if (!rooms.data || !bookings.data) return <NotLoaded query={rooms.data ? bookings : rooms} />;

  const entries = rooms.data.flatMap<TimelineEntry>((room) => {
    const own = bookings.data.filter(({ roomId }) => roomId === room.id);
    if (room.retired && own.length === 0) return [];
    return {
      id: room.id,
      name: room.name,
      detail: room.retired ? t('rooms.retired') : describeSeats(room),
      off: room.retired ? [wholeDays(period, deviceZone)] : [],
      blocks: own.map((booked) => ({
        ...booked,
        label: booked.subject?.title ?? nameOf(booked.owner),
        kind: booked.subject ? 'seen' : 'busy',
        onPress: () => void askAbout(booked),
      })),
    };
  });
  if (entries.length === 0) {
    return (
      <NothingHere icon="easel-outline" title={t('rooms.empty')} hint={t('team.noRoomsHint')} />
    );
  }

  return (
    <Timeline
      dates={eachDate(period)}
      entries={entries}
      onOpenDay={onOpenDay}
      onGap={({ id }, date, gap) =>
        navigation.navigate('NewScheduleItem', { ...itemIn(date, gap), roomId: id })
      }
    />
  );
}
