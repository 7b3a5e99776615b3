import { taskSpan, type ActivityDetail } from '@office/core/activities';

import type { PlannedItem } from '../schedule';
import type { Wording } from './computedColumns';

type Source = Wording &
  Pick<ActivityDetail, 'startAt' | 'endAt' | 'timeZone' | 'roomId' | 'templates'>;

/** What a seat puts into its holder's schedule. */
export function planOf(activity: Source): PlannedItem[] {
  const { title, description, place, roomId, startAt, endAt, timeZone } = activity;
  const event: PlannedItem = {
    sourceTemplateId: null,
    title,
    description: description || null,
    location: place || null,
    roomId,
    startAt,
    endAt,
    timeZone,
    reminderMinutes: 60,
  };
  const tasks = activity.templates.map<PlannedItem>((template) => ({
    sourceTemplateId: template.id,
    title: template.title,
    description: title,
    location: null,
    roomId: null,
    ...taskSpan(activity, template.daysBefore),
    timeZone,
    reminderMinutes: 1440,
  }));
  return [event, ...tasks];
}
