import type { ListedTask } from '@office/core/boards';
import type { Person } from '@office/core/organization';
import {
  datesOf,
  nearestOccurrence,
  rangeOf,
  wholeDays,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Choice,
  ListRow,
  Loaded,
  nameOf,
  NothingHere,
  Section,
  showFailure,
  showSuccess,
  Text,
} from '@/components';
import { Footer, LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { AbsenceWarning, ColleaguePicker, useMembership } from '@/features/organization';
import { useNow } from '@/hooks/useNow';
import { deviceZone, formatDay, formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import type { ScreenProps } from '@/navigation/routes';
import { useGoBack } from '@/navigation/useGoBack';

import { eventOfItem } from '../calendarEvents';
import {
  meetingsIn,
  useClearAbsence,
  useUndoClearing,
  type Cleared,
  type MissedMeeting,
} from '../hooks/absence';
import { useOpenEvent } from '../hooks/calendarEvents';
import { itemsIn, useItem } from '../hooks/items';
import { tasksDueIn } from '../hooks/sources';
import { namedOccurrence } from './occurrenceParam';

interface CommitmentsProps {
  meetings: MissedMeeting[];
  tasks: ListedTask[];
  standIn: Person | null;
}

function Commitments({ meetings, tasks, standIn }: CommitmentsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { member: me } = useMembership();
  const goBack = useGoBack();
  const open = useOpenEvent();
  const clear = useClearAbsence();
  const undo = useUndoClearing();
  const [heir, setHeir] = useState(standIn);
  const [keptIds, setKeptIds] = useState<string[]>([]);

  const invitations = meetings.filter(({ item }) => item.can.answer);
  const own = meetings.filter(({ item }) => !item.can.answer);
  const declined = invitations.filter(({ item }) => !keptIds.includes(item.id));
  const handedOver = tasks.filter(({ id }) => heir && !keptIds.includes(id));
  const action = inOneLine(
    declined.length > 0 && t('absence.decline', { count: declined.length }),
    handedOver.length > 0 && t('absence.handOver', { count: handedOver.length }),
  );

  const whenOf = ({ occurrences }: MissedMeeting): string =>
    t('absence.dates', {
      first: formatDayAndTime(occurrences[0].startAt),
      count: occurrences.length,
    });
  const choice = (id: string, label: string, detail: string, disabled = false): ReactElement => (
    <Choice
      key={id}
      role="checkbox"
      {...{ label, detail, disabled }}
      checked={!disabled && !keptIds.includes(id)}
      onChange={(isTicked) =>
        setKeptIds(isTicked ? keptIds.filter((other) => other !== id) : [...keptIds, id])
      }
    />
  );

  function onSuccess(cleared: Cleared): void {
    const count = cleared.keptCount;
    if (count > 0) {
      return showFailure(t('absence.notHandedOver', { count, name: heir ? nameOf(heir) : '' }));
    }
    showSuccess(t('absence.cleared'), {
      label: t('moving.undo'),
      onPress: () => undo.mutate(cleared),
    });
    goBack();
  }

  return (
    <>
      <Scroll>
        {meetings.length + tasks.length === 0 && (
          <NothingHere
            icon="airplane-outline"
            title={t('absence.none')}
            hint={t('absence.noneHint')}
          />
        )}
        {invitations.length > 0 && (
          <Section title={t('absence.invitations')}>
            {invitations.map((meeting) =>
              choice(meeting.item.id, meeting.item.title, whenOf(meeting)),
            )}
          </Section>
        )}
        {tasks.length > 0 && (
          <Section title={t('absence.tasks')}>
            <ColleaguePicker
              label={t('absence.heir')}
              chosen={heir}
              without={[me.id]}
              onChoose={setHeir}
            />
            <AbsenceWarning tasks={handedOver.map(({ dueDate }) => ({ owner: heir, dueDate }))} />
            {tasks.map(({ id, title, boardName, dueDate }) =>
              choice(id, title, inOneLine(dueDate && formatDay(dueDate), boardName), !heir),
            )}
          </Section>
        )}
        {own.length > 0 && (
          <Section title={t('absence.own')}>
            <Text color="muted">{t('absence.ownHint')}</Text>
            {own.map((meeting) => (
              <ListRow
                key={meeting.item.id}
                lead="calendar-outline"
                title={meeting.item.title}
                detail={whenOf(meeting)}
                onPress={() => open(eventOfItem(meeting.item, meeting.occurrences[0]))}
              />
            ))}
          </Section>
        )}
      </Scroll>
      <Footer>
        {action ? (
          <Button
            writes
            label={action}
            busy={clear.isPending}
            onPress={() =>
              clear.mutate(
                { meetings: declined, tasks: handedOver, assigneeId: heir?.id },
                { onSuccess },
              )
            }
          />
        ) : (
          <Button label={t('absence.done')} onPress={goBack} />
        )}
      </Footer>
    </>
  );
}

function AbsenceDetail({
  item,
  named,
}: {
  item: ScheduleItemDetail;
  named?: string;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const now = useNow();
  const occurrence = namedOccurrence(item, named) ?? nearestOccurrence(item, now);
  const days = datesOf({ ...occurrence, allDay: item.allDay }, deviceZone);
  const span = wholeDays(days, deviceZone);
  const itemsQuery = useQuery(itemsIn(rangeOf(span)));
  const tasksQuery = useQuery(tasksDueIn(days));

  return (
    <StackScreen title={t('absence.title')}>
      <Loaded query={itemsQuery}>
        {(items) => (
          <Loaded query={tasksQuery}>
            {(tasks) => (
              <Commitments
                meetings={meetingsIn(items, span, now, deviceZone)}
                tasks={tasks.filter(({ done }) => !done)}
                standIn={item.standIn}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </StackScreen>
  );
}

/** The meetings and tasks that fall in an absence, to decline and hand over in one step. */
export function AbsenceScreen({ route }: ScreenProps<'Absence'>): ReactElement {
  const { id, occurrence } = route.params;
  return (
    <LoadedScreen query={useItem(id)}>
      {(item) => <AbsenceDetail item={item} named={occurrence} />}
    </LoadedScreen>
  );
}
