import type { ScheduleItemDetail } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactTile, FactTiles, OptionSheet } from '@/components';
import { deviceZone, formatZone } from '@/i18n/dates';

import type { CalendarEvent } from '../calendarEvents';
import { useEditItem, useParticipate } from '../hooks/items';
import { describeReminder, describeRule, describeTimeIn, reminderOptions } from '../wording';
import { WhenTile } from './WhenTile';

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
          title={t('fields.reminder')}
          options={reminderOptions()}
          value={item.reminderMinutes}
          onChoose={(reminderMinutes) => mutate({ id: item.id, reminderMinutes })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ItemFacts({
  item,
  event,
}: {
  item: ScheduleItemDetail;
  event: CalendarEvent;
}): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <FactTiles>
      <WhenTile event={event} />
      {item.location ? <FactTile label={t('fields.location')} value={item.location} /> : null}
      {item.repeatRule !== 'none' && (
        <FactTile
          label={t('fields.repeat')}
          value={t(`repeat.${item.repeatRule}`)}
          detail={describeRule(item)}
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
