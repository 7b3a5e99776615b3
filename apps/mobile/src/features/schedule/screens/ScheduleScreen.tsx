import { instantAt, shiftDate } from '@office/core/common';
import { occurrencesIn } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Fact,
  FloatingAdd,
  IconButton,
  Loaded,
  NothingHere,
  Row,
  Text,
} from '@/components/common';
import { Scroll, TabScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import { deviceZone, formatDay, formatSpan, localDateOf } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout } from '@/theme';

import { useQuery } from '@tanstack/react-query';
import { itemsIn } from '../hooks/items';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const now = useNow();
  const [date, setDate] = useState(localDateOf(now));
  const range = {
    from: instantAt({ date, time: '00:00' }, deviceZone),
    to: instantAt({ date: shiftDate(date, 1), time: '00:00' }, deviceZone),
  };

  return (
    <TabScreen title={t('title')}>
      <Scroll>
        <Row>
          <Text variant="cardTitle" style={layout.fill}>
            {formatDay(date)}
          </Text>
          <IconButton
            icon="chevron-back"
            label={t('previous')}
            onPress={() => setDate(shiftDate(date, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label={t('next')}
            onPress={() => setDate(shiftDate(date, 1))}
          />
        </Row>
        <Loaded query={useQuery(itemsIn(range))}>
          {(items) => {
            const entries = items.flatMap((item) =>
              occurrencesIn(item, range, now).map((occurrence) => ({ ...item, ...occurrence })),
            );
            if (entries.length === 0)
              return (
                <NothingHere
                  icon="calendar-outline"
                  title={t('empty.title')}
                  hint={t('empty.hint')}
                />
              );
            return entries.map((entry) => (
              <Card
                key={entry.id + entry.date}
                onPress={() =>
                  navigation.navigate('ScheduleItem', { id: entry.id, occurrence: entry.date })
                }
              >
                <Text variant="cardTitle" color="accentText">
                  {entry.title}
                </Text>
                <Fact icon="time-outline" text={formatSpan(entry.startAt, entry.endAt)} />
              </Card>
            ));
          }}
        </Loaded>
      </Scroll>
      <FloatingAdd
        label={t('newItem')}
        onPress={() => navigation.navigate('NewScheduleItem', { date })}
      />
    </TabScreen>
  );
}
