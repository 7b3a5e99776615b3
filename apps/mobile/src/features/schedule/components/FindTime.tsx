import type { Instant } from '@office/core/common';
import {
  COMPARED_LIMIT,
  nearestOccurrence,
  ProposedTime,
  rangeOf,
  SLOT_SEARCH_DAYS,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choice, ListRow, Loaded, Section, Stack, Text } from '@/components';
import type { CheckedForm } from '@/components/form';
import { useNow } from '@/hooks/useNow';
import { deviceZone, formatSpan } from '@/i18n/dates';

import { useOutlook, type Outlook, type Plan } from '../hooks/availability';
import { useEnteredSeries } from '../hooks/enteredTiming';
import { useHeadCount } from '../hooks/headCount';
import { roomsFor, useRooms } from '../hooks/rooms';
import { enter, type ItemValues } from '../itemValues';
import { describeTimeIn } from '../wording';
import { Verdict } from './Verdict';

type OnChoose = (values: Partial<ItemValues>) => void;

/** Empty when everyone is in the device's own zone. */
function localTimes({ people }: Outlook, instant: Instant): string[] {
  const zones = new Set(people.map(({ timeZone }) => timeZone));
  zones.delete(deviceZone);
  return [...zones].map((zone) => describeTimeIn(instant, zone));
}

function Slots({ outlook, onChoose }: { outlook: Outlook; onChoose: OnChoose }): ReactElement {
  const { t } = useTranslation('schedule');
  const { data: rooms = [] } = useRooms();
  const { slots } = outlook;
  return (
    <>
      <Text color="muted">
        {slots.length > 0 ? t('findTime.slots') : t('findTime.none', { days: SLOT_SEARCH_DAYS })}
      </Text>
      {slots.map(({ startAt, endAt, roomId, edit, clashes }, row) => {
        const room = rooms.find(({ id }) => id === roomId)?.name ?? [];
        const count = new Set(clashes.flatMap(({ dates }) => dates)).size;
        const warning = count > 0 ? t('findTime.slotClashes', { count }) : [];
        return (
          <ListRow
            key={row}
            lead={count > 0 ? 'warning-outline' : 'time-outline'}
            title={formatSpan(startAt, endAt)}
            detail={localTimes(outlook, startAt).concat(room, warning).join('\n')}
            onPress={() => onChoose({ ...edit, ...(roomId && { roomId }) })}
          />
        );
      })}
    </>
  );
}

function Findings({ plan, onChoose }: { plan: Plan; onChoose: OnChoose }): ReactElement {
  const query = useOutlook(plan);
  return (
    <Loaded query={query}>
      {(outlook) => (
        <Stack gap="small" aria-busy={query.isPlaceholderData}>
          <Verdict outlook={outlook} />
          {localTimes(outlook, plan.proposed.from).map((time) => (
            <Text key={time}>{time}</Text>
          ))}
          <Slots outlook={outlook} onChoose={onChoose} />
        </Stack>
      )}
    </Loaded>
  );
}

interface FindTimeProps {
  form: CheckedForm<ItemValues>;
  stored?: ScheduleItemDetail;
}

export function FindTime({ form, stored }: FindTimeProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const now = useNow();
  const series = useEnteredSeries(form, stored);
  const headCount = useHeadCount(form);
  const [wantsRoom, setWantsRoom] = useState(false);
  const seated = roomsFor(useRooms().data ?? [], headCount).filter(({ seats }) => seats !== null);
  const [namedIds, departmentIds, everyone, roomId] = useWatch({
    control: form.control,
    name: ['participantIds', 'departmentIds', 'everyone', 'roomId'],
  });
  const isComparable = !everyone && headCount <= COMPARED_LIMIT && (headCount > 1 || roomId);
  if (!series || series.allDay || !isComparable) return null;

  const hasLeft = (id: string): boolean | undefined =>
    stored?.participants.some(({ member }) => member.id === id && member.status === 'removed');
  const anyRoom = wantsRoom && seated.length > 0 ? seated.map(({ id }) => id) : undefined;
  const proposed = ProposedTime.safeParse({
    ...rangeOf(nearestOccurrence(series, now)),
    participantIds: namedIds.filter((id) => !hasLeft(id)),
    departmentIds,
    roomIds: roomId ? [roomId] : anyRoom,
    weekdays: series.repeatWeekdays
      ? { days: series.repeatWeekdays, timeZone: series.timeZone }
      : undefined,
    itemId: stored?.id,
  }).data;
  if (!proposed) return null;

  return (
    <Section title={t('findTime.title')}>
      {!roomId && seated.length > 0 && (
        <Choice
          role="switch"
          label={t('findTime.needsRoom')}
          checked={wantsRoom}
          onChange={setWantsRoom}
        />
      )}
      <Findings plan={{ proposed, series, stored }} onChoose={(values) => enter(form, values)} />
    </Section>
  );
}
