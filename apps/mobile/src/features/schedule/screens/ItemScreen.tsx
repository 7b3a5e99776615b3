import type { PlainDate } from '@office/core/common';
import { nearestOccurrence, type ScheduleItemDetail } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, confirmed, LinkedText } from '@/components';
import { DetailTitle, LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { eventOfItem, isDimmed } from '../calendarEvents';
import { AnswerBar, SkipSwitch } from '../components/Answering';
import { ClashWarning } from '../components/ClashWarning';
import { EventPills } from '../components/EventPills';
import { ItemActions } from '../components/ItemActions';
import { ItemFacts } from '../components/ItemFacts';
import { ItemPeople } from '../components/ItemPeople';
import { SignupActions } from '../components/SignupActions';
import { useItem, useRevertItem } from '../hooks/items';
import { namedOccurrence } from './occurrenceParam';

function EditedAlone({ id, occurrence }: { id: string; occurrence: PlainDate }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const revertItem = useRevertItem();

  async function revert(): Promise<void> {
    const isWanted = await confirmed({
      title: t('reverting.title'),
      message: t('reverting.message'),
      action: t('reverting.confirm'),
      destructive: true,
    });
    if (!isWanted) return;
    revertItem.mutate(id, {
      onSuccess: (series) => navigation.replace('ScheduleItem', { id: series.id, occurrence }),
    });
  }

  return (
    <Banner tone="neutral" icon="repeat" message={t('reverting.banner')}>
      <Button compact writes kind="secondary" label={t('reverting.action')} onPress={revert} />
    </Banner>
  );
}

function ItemDetail({ item, named }: { item: ScheduleItemDetail; named?: string }): ReactElement {
  const now = useNow();
  const occurrence = namedOccurrence(item, named) ?? nearestOccurrence(item, now);
  const event = eventOfItem(item, occurrence);

  return (
    <StackScreen actions={<ItemActions item={item} occurrence={event.occurrence} />}>
      <Scroll>
        <DetailTitle>{item.title}</DetailTitle>
        {!item.can.answer && <EventPills event={event} now={now} />}
        {item.can.answer && !isDimmed(event) && event.endAt > now && <ClashWarning event={event} />}
        {item.description ? <LinkedText>{item.description}</LinkedText> : null}
        <ItemFacts item={item} event={event} />
        {item.can.answer && <SkipSwitch event={event} />}
        {item.can.edit && item.seriesId && item.seriesDate ? (
          <EditedAlone id={item.id} occurrence={item.seriesDate} />
        ) : null}
        {item.sourceActivityId ? (
          <SignupActions item={item} activityId={item.sourceActivityId} now={now} />
        ) : null}
        {item.participants.length > 0 && <ItemPeople item={item} date={occurrence.date} />}
      </Scroll>
      {item.can.answer && <AnswerBar item={item} />}
    </StackScreen>
  );
}

export function ItemScreen({ route }: ScreenProps<'ScheduleItem'>): ReactElement {
  const { id, occurrence } = route.params;
  return (
    <LoadedScreen query={useItem(id)}>
      {(item) => <ItemDetail item={item} named={occurrence} />}
    </LoadedScreen>
  );
}
