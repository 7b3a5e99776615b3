import type { PlainDate } from '@office/core/common';
import {
  isMeeting,
  meetingThread,
  type Occurrence,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, confirmed, LinkedText, ListRow } from '@/components';
import { DetailTitle, Scroll, StackScreen } from '@/components/screen';
import { Files } from '@/features/files';
import { ThreadScreen } from '@/features/threads';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { eventOfItem, isDimmed } from '../calendarEvents';
import { useRevertItem } from '../hooks/items';
import { AnswerCard } from './Answering';
import { ClashWarning } from './ClashWarning';
import { EventPills } from './EventPills';
import { ItemActions } from './ItemActions';
import { OtherFacts, WhenAndWhere } from './ItemFacts';
import { ItemPeople } from './ItemPeople';
import { SignupActions } from './SignupActions';

function EditedAlone({ item }: { item: ScheduleItemDetail }): ReactElement {
  const { t } = useTranslation('schedule');
  const revertItem = useRevertItem();

  async function revert(): Promise<void> {
    const isSure = await confirmed({
      title: t('reverting.title'),
      message: t(isMeeting(item) ? 'reverting.meetingMessage' : 'reverting.message'),
      action: t('reverting.confirm'),
      destructive: true,
    });
    if (isSure) revertItem.mutate(item.id);
  }

  return (
    <Banner tone="neutral" icon="repeat" message={t('reverting.banner')}>
      <Button compact writes kind="secondary" label={t('reverting.action')} onPress={revert} />
    </Banner>
  );
}

interface ItemDetailProps {
  item: ScheduleItemDetail;
  occurrence: Occurrence;
  /** The date that was asked for, when the series has moved off it. */
  movedFrom?: PlainDate;
  /** A comment to open at. */
  entry?: string;
}

export function ItemDetail({ item, occurrence, movedFrom, entry }: ItemDetailProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const now = useNow();
  const { id, title, originId, can } = item;
  const event = eventOfItem(item, occurrence);
  const isComing = event.endAt > now;
  const actions = <ItemActions item={item} occurrence={event.occurrence} />;

  const body = (
    <>
      <DetailTitle>{title}</DetailTitle>
      {movedFrom ? (
        <Banner tone="info" message={t('occurrence.moved', { date: formatDay(movedFrom) })} />
      ) : null}
      {!can.answer && <EventPills event={event} now={now} />}
      <WhenAndWhere item={item} event={event} />
      {can.answer && !isDimmed(event) && isComing && <ClashWarning event={event} />}
      {can.answer && <AnswerCard item={item} event={event} />}
      {isMeeting(item) && <ItemPeople item={item} date={occurrence.date} />}
      {item.description ? <LinkedText>{item.description}</LinkedText> : null}
      <Files kind="scheduleItem" thing={item} canAdd={can.edit} />
      <OtherFacts item={item} event={event} />
      {can.edit && event.state === 'away' && isComing && (
        <ListRow
          lead="airplane-outline"
          title={t('absence.title')}
          onPress={() => navigation.navigate('Absence', { id, occurrence: event.occurrence })}
        />
      )}
      {can.edit && item.seriesId && item.seriesDate ? <EditedAlone item={item} /> : null}
      {item.sourceActivityId ? (
        <SignupActions item={item} activityId={item.sourceActivityId} now={now} />
      ) : null}
      {originId ? (
        <ListRow
          lead="document-text-outline"
          title={t(item.seriesId ? 'notes.ofSeries' : 'notes.earlier')}
          onPress={() => navigation.push('ScheduleItem', { id: originId, entry: '1' })}
        />
      ) : null}
    </>
  );

  // Its notes outlast the last of its participants.
  return isMeeting(item) || item.commentCount > 0 ? (
    <ThreadScreen
      title={title}
      actions={actions}
      kind={meetingThread}
      subjectId={id}
      openAt={entry}
      header={body}
      heading={t('notes.title')}
    />
  ) : (
    <StackScreen actions={actions}>
      <Scroll>{body}</Scroll>
    </StackScreen>
  );
}
