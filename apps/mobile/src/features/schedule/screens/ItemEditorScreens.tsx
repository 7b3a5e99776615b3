import {
  ClockTime,
  HOUR,
  Id,
  idList,
  instantAt,
  MINUTE,
  PlainDate,
  wholeNumber,
} from '@office/core/common';
import { titleFrom } from '@office/core/links';
import type { Person } from '@office/core/organization';
import {
  datesOf,
  Extent,
  invitesGroups,
  mayInviteEveryone,
  MINUTES_IN_A_DAY,
  nearestOccurrence,
  occurrenceAround,
  PARTICIPANT_LIMIT,
  roundUp,
  spanFrom,
  splitSeries,
  timingKey,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import { SubjectRef } from '@office/core/subjects';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingHere } from '@/components';
import { LoadedScreen, StackScreen } from '@/components/screen';
import { useMeetingProposal } from '@/features/links';
import { useMembership } from '@/features/organization';
import { useNow } from '@/hooks/useNow';
import { deviceZone, localDateOf } from '@/i18n/dates';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { addressOf } from '@/navigation/subjects';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ItemForm } from '../components/ItemForm';
import { showKind } from '../hooks/calendarState';
import { useItem } from '../hooks/items';
import { blankItem, valuesOfItem, type ItemValues } from '../itemValues';
import { namedOccurrence } from './occurrenceParam';

const Minutes = wholeNumber(1, MINUTES_IN_A_DAY).catch(60);

interface NewItemProps {
  params: NonNullable<Routes['NewScheduleItem']>;
  /** What a meeting about something starts with. */
  about?: { values: Partial<ItemValues>; people: Person[] };
}

/** Without a time, an item starts at the next half hour today, or as work starts on another day. */
function NewItem({ params, about }: NewItemProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { member } = useMembership();
  const navigation = useAppNavigation();
  const now = useNow();
  const isFromTeam = navigation.getState().routes.at(-2)?.name === 'TeamSchedule';

  const date = PlainDate.safeParse(params.date).data ?? localDateOf(now);
  const time = ClockTime.safeParse(params.time).data;
  const soon = roundUp(now, HOUR / 2);
  const startAt =
    !time && localDateOf(now) === date
      ? soon
      : instantAt({ date, time: time ?? member.workingHours.start }, deviceZone);
  const guestIds = idList(PARTICIPANT_LIMIT).safeParse(params.participantId?.split(',')).data ?? [];
  // Each day or hour that is tapped keeps its own draft, so an old draft can't override a new choice.
  const tapped = { ...params, date: !time && date === localDateOf(now) ? undefined : date };

  return (
    <ItemForm
      title={t('newItem')}
      {...(Object.values(tapped).some(Boolean) && {
        unsentKey: hashKey(['NewScheduleItem', tapped]),
      })}
      initial={{
        ...blankItem(spanFrom(startAt, Minutes.parse(Number(params.minutes)) * MINUTE)),
        participantIds: guestIds.filter((id) => id !== member.id),
        roomId: Id.safeParse(params.roomId).data ?? null,
        ...about?.values,
      }}
      known={about?.people}
      onDone={(item) => {
        const { firstDate } = datesOf(item, deviceZone);
        showKind('own');
        if (about) navigation.replace('ScheduleItem', { id: item.id });
        else if (isFromTeam) navigation.goBack();
        else navigation.popTo('Tabs', { screen: 'Schedule', params: { date: firstDate } });
        if (item.away && !invitesGroups(item)) navigation.navigate('Absence', { id: item.id });
      }}
    />
  );
}

function NewMeeting({ params, subject }: NewItemProps & { subject: SubjectRef }): ReactElement {
  return (
    <LoadedScreen query={useMeetingProposal(subject)}>
      {({ title, people }) => {
        const values = {
          title: titleFrom(title),
          description: addressOf(subject),
          participantIds: people.map(({ id }) => id).sort(),
        };
        return <NewItem params={params} about={{ values, people }} />;
      }}
    </LoadedScreen>
  );
}

export function NewItemScreen({
  route: { params = {} },
}: ScreenProps<'NewScheduleItem'>): ReactElement {
  const subject = SubjectRef.safeParse({ kind: params.aboutKind, id: params.aboutId }).data;
  return subject ? <NewMeeting params={params} subject={subject} /> : <NewItem params={params} />;
}

interface ItemProps {
  item: ScheduleItemDetail;
  occurrence?: string;
  extent?: string;
}

function ItemEditor({ item, ...params }: ItemProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useAppNavigation();
  const extent = Extent.safeParse(params.extent).data;
  const occurrence = namedOccurrence(item, params.occurrence);
  const current = extent ? occurrence && splitSeries(item, occurrence, extent).part : item;
  // Saving takes the part out of its series. If the reply is lost, the form must still stay open.
  const [opened] = useState(current);
  const stored = current ?? opened;

  if (!stored || !item.can.edit) {
    const reason = stored ? 'readOnly' : 'common:gone';
    return (
      <StackScreen>
        <NothingHere
          icon={stored ? 'lock-closed-outline' : 'eye-off-outline'}
          title={t(`${reason}.title`)}
          hint={t(`${reason}.hint`)}
        />
      </StackScreen>
    );
  }
  return (
    <ItemForm
      title={t(item.repeatRule === 'none' ? 'editItem' : `editing.${extent ?? 'series'}`)}
      initial={valuesOfItem(stored)}
      stored={stored}
      part={extent && { occurrence: params.occurrence, extent }}
      onDone={(saved) => {
        const date = PlainDate.safeParse(params.occurrence).data;
        const place = { id: saved.id, occurrence: date && occurrenceAround(saved, date)?.date };
        navigation.popTo('ScheduleItem', place);
        const coversOtherDays = !opened?.away || timingKey(saved) !== timingKey(opened);
        if (saved.away && !invitesGroups(saved) && coversOtherDays) {
          navigation.navigate('Absence', place);
        }
      }}
    />
  );
}

export function EditItemScreen({ route }: ScreenProps<'EditScheduleItem'>): ReactElement {
  const { id, occurrence, extent } = route.params;
  return (
    <LoadedScreen query={useItem(id)}>
      {(item) => <ItemEditor item={item} occurrence={occurrence} extent={extent} />}
    </LoadedScreen>
  );
}

/** The copy is mine, starts at the occurrence in view, and invites everyone else who was there. */
function ItemCopier({ item, occurrence }: ItemProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const { member: me, permissions } = useMembership();
  const now = useNow();
  const { startAt, endAt } = namedOccurrence(item, occurrence) ?? nearestOccurrence(item, now);
  const guests = [item.owner, ...item.participants.map(({ member }) => member)].filter(
    ({ id, status }) =>
      id !== me.id && status === 'active' && [item.ownerId, ...item.participantIds].includes(id),
  );

  return (
    <ItemForm
      title={t('duplicateItem')}
      initial={{
        ...valuesOfItem(item),
        startAt,
        endAt,
        participantIds: guests.map(({ id }) => id).sort(),
        everyone: item.everyone && mayInviteEveryone(permissions),
        standInId: item.ownerId === me.id ? item.standInId : null,
      }}
      known={guests}
      onDone={({ id }) => navigation.popTo('ScheduleItem', { id })}
    />
  );
}

export function DuplicateItemScreen({ route }: ScreenProps<'DuplicateScheduleItem'>): ReactElement {
  const { id, occurrence } = route.params;
  return (
    <LoadedScreen query={useItem(id)}>
      {(item) => <ItemCopier item={item} occurrence={occurrence} />}
    </LoadedScreen>
  );
}
