import { splitLocation, type ScheduleItem, type ScheduleItemDetail } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  Button,
  FactTile,
  FactTiles,
  IconButton,
  nameOf,
  OptionSheet,
  Row,
  Stack,
} from '@/components';
import { copy } from '@/features/organization';
import { deviceZone, formatZone } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import type { CalendarEvent } from '../calendarEvents';
import { useEditItem, useParticipate } from '../hooks/items';
import { describeEnd, describeRule } from '../repeatWording';
import { describeReminder, describeTimeIn, reminderOptions } from '../wording';
import { WhenTile } from './WhenTile';

interface FactsProps<Item = ScheduleItemDetail> {
  item: Item;
  event: CalendarEvent;
}

export function WhenAndWhere({ item, event }: FactsProps<ScheduleItem>): ReactElement {
  const { t } = useTranslation('schedule');
  const { words, link, host } = splitLocation(item.location ?? '');
  const [first, ...more] = [item.roomName, words].filter(Boolean);
  return (
    <>
      <FactTiles>
        <WhenTile event={event} />
        {(first ?? link) ? (
          <FactTile
            label={t('where')}
            value={first ?? t('link.online')}
            // A long host may then break before a dot, and need not inside a word.
            detail={inOneLine(...more, host?.replaceAll('.', '\u200b.'))}
          />
        ) : null}
      </FactTiles>
      {link ? (
        <Row>
          <Stack fill>
            <Button icon="videocam" label={t('link.join')} onPress={() => Linking.openURL(link)} />
          </Stack>
          <IconButton icon="copy-outline" label={t('link.copy')} onPress={() => copy(link)} />
        </Row>
      ) : null}
    </>
  );
}

function ReminderTile({ item }: { item: ScheduleItemDetail }): ReactElement {
  const { t } = useTranslation('schedule');
  const [open, setOpen] = useState(false);
  const asOwner = useEditItem();
  const asParticipant = useParticipate();
  const { mutate } = item.can.answer ? asParticipant : asOwner;

  return (
    <>
      <FactTile
        label={t('fields.reminder')}
        value={describeReminder(item.reminderMinutes)}
        detail={item.allDay && item.reminderMinutes !== null ? t('reminder.allDayHint') : undefined}
        onEdit={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          writes
          title={t(item.repeatRule === 'none' ? 'fields.reminder' : 'reminder.forSeries')}
          options={reminderOptions()}
          value={item.reminderMinutes}
          onChoose={(reminderMinutes) => mutate({ id: item.id, reminderMinutes })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** What matters less than when, where and who. */
export function OtherFacts({ item, event }: FactsProps): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <FactTiles>
      {item.standIn && <FactTile label={t('fields.standIn')} value={nameOf(item.standIn)} />}
      {item.repeatRule !== 'none' && (
        <FactTile
          label={t('fields.repeat')}
          value={describeRule(item)}
          detail={describeEnd(item)}
        />
      )}
      {!item.allDay && item.timeZone !== deviceZone && (
        <FactTile
          label={t('fields.timeZone')}
          value={formatZone(item.timeZone)}
          detail={describeTimeIn(event.startAt, item.timeZone)}
        />
      )}
      <ReminderTile item={item} />
    </FactTiles>
  );
}
