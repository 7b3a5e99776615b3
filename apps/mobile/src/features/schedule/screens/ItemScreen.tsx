import type { PlainDate } from '@office/core/common';
import { occurrenceOn, type ScheduleItemDetail } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ask,
  FactTile,
  FactTiles,
  IconButton,
  LinkedText,
  PersonRow,
  Section,
} from '@/components/common';
import { DetailTitle, LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { formatSpan } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { useDeleteItem, useItem } from '../hooks/items';

interface ItemProps {
  item: ScheduleItemDetail;
  occurrence?: PlainDate;
}

function OwnerActions({ item, occurrence }: ItemProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const deleteItem = useDeleteItem();

  async function remove(): Promise<void> {
    const extent = await ask<{ occurrence?: PlainDate }>({
      title: t('deleting.title', { title: item.title }),
      destructive: true,
      answers:
        item.repeatRule === 'none' || !occurrence
          ? [{ label: t('deleting.single'), value: {} }]
          : [
              { label: t('deleting.one'), value: { occurrence } },
              { label: t('deleting.series'), value: {} },
            ],
    });
    if (extent) deleteItem.mutate({ id: item.id, ...extent }, { onSuccess: goBack });
  }

  return (
    <>
      <IconButton
        icon="pencil"
        label={t('editItem')}
        onPress={() => navigation.navigate('EditScheduleItem', { id: item.id, occurrence })}
      />
      <IconButton icon="trash-outline" label={t('deleteItem')} writes onPress={remove} />
    </>
  );
}

function ItemDetail({ item, occurrence }: ItemProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { startAt, endAt } = (occurrence ? occurrenceOn(item, occurrence) : undefined) ?? item;
  return (
    <StackScreen actions={item.can.edit && <OwnerActions item={item} occurrence={occurrence} />}>
      <Scroll>
        <DetailTitle>{item.title}</DetailTitle>
        {item.description ? <LinkedText>{item.description}</LinkedText> : null}
        <FactTiles>
          <FactTile
            label={t('when')}
            value={formatSpan(startAt, endAt)}
            detail={t(`repeat.${item.repeatRule}`)}
          />
          {item.location ? <FactTile label={t('fields.location')} value={item.location} /> : null}
        </FactTiles>
        <Section title={t('fields.participants')}>
          <PersonRow person={item.owner} detail={t('owner')} />
          {item.participants.map(({ member }) => (
            <PersonRow key={member.id} person={member} />
          ))}
        </Section>
      </Scroll>
    </StackScreen>
  );
}

export function ItemScreen({ route }: ScreenProps<'ScheduleItem'>): ReactElement {
  const { id, occurrence } = route.params;
  return (
    <LoadedScreen query={useItem(id)}>
      {(item) => <ItemDetail item={item} occurrence={occurrence} />}
    </LoadedScreen>
  );
}
