import { isMeeting, type ScheduleItemDetail } from '@office/core/schedule';
import { useTranslation } from 'react-i18next';

import { refresh } from '@/api/refresh';
import { confirmed, showSuccess } from '@/components';

import type { CalendarEvent } from '../calendarEvents';
import { describeWhen } from '../wording';
import { useEditItem, useRevertItem } from './items';

/** Gives an event new times, with Undo. It settles once the calendar has the outcome. */
export function useMoveEvent(): (before: CalendarEvent, after: CalendarEvent) => Promise<void> {
  const { t } = useTranslation('schedule');
  const edit = useEditItem();
  const revert = useRevertItem();

  function undo(
    { occurrence, startAt, endAt }: CalendarEvent,
    { id, version }: ScheduleItemDetail,
  ): void {
    if (occurrence) revert.mutate(id);
    else edit.mutate({ id, version, startAt, endAt });
  }

  return async (before, after) => {
    const { id, item, occurrence, title, startAt, endAt } = after;
    if (!item || (startAt === before.startAt && endAt === before.endAt)) return;
    const when = describeWhen(after);
    const isSure =
      !isMeeting(item) ||
      (await confirmed({
        title: t('moving.title', { title }),
        message: t('moving.message', { when }),
        action: t('moving.action'),
      }));
    if (!isSure) return;

    const moved = await new Promise<ScheduleItemDetail | undefined>((onSettled) =>
      edit.mutate({ id, occurrence, version: item.version, startAt, endAt }, { onSettled }),
    );
    if (!moved) return;
    await refresh(['scheduleItem']);
    showSuccess(t(occurrence ? 'moving.movedOne' : 'moving.moved', { when }), {
      label: t('moving.undo'),
      onPress: () => undo(before, moved),
    });
  };
}
