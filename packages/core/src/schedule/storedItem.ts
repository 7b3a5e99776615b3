import { changedFields } from '../common';
import type { ItemFields, ScheduleItemDetail } from './item';
import type { Series } from './repeats';
import { editSeries, newSeries } from './series';
import { namedIds, withNamed, type Share } from './shares';

/** The fields that a date edited alone takes from its series one by one, unless it changed them. */
export const DETAILS = [
  'title',
  'description',
  'location',
  'roomId',
  'away',
  'standInId',
  'reminderMinutes',
] as const;

/** Its start, end and all-day switch are changed, or follow the series, together. */
export type OwnField = (typeof DETAILS)[number] | 'time';

type StoredFields =
  | (typeof DETAILS)[number]
  | 'id'
  | 'ownerId'
  | 'departmentIds'
  | 'everyone'
  | 'seriesId'
  | 'seriesDate'
  | 'nextSeriesId';

/** An item with what everybody said to it, where a reply shows it as one member sees it. */
export interface StoredItem extends Series, Pick<ScheduleItemDetail, StoredFields> {
  /** What a date edited alone changed. These stay its own if its series takes the same values. */
  ownFields: OwnField[];
  shares: Share[];
}

export function invitesGroups(item: Pick<StoredItem, 'departmentIds' | 'everyone'>): boolean {
  return item.everyone || item.departmentIds.length > 0;
}

export function withParticipantIds(item: StoredItem): StoredItem & { participantIds: string[] } {
  return { ...item, participantIds: namedIds(item.shares) };
}

/** An item with new fields. Its answers, and the dates that were edited alone, are not looked at. */
export function withFields(before: StoredItem, fields: Partial<ItemFields>): StoredItem {
  const names = [...DETAILS, 'departmentIds', 'everyone'] as const;
  const plain: Partial<StoredItem> = Object.fromEntries(names.map((name) => [name, fields[name]]));
  const after = { ...editSeries(before, fields), ...changedFields(before, plain) };
  const { participantIds = namedIds(before.shares) } = fields;
  const guests = participantIds.filter((id) => id !== before.ownerId);
  return {
    ...after,
    standInId: after.away ? after.standInId : null,
    departmentIds: after.everyone ? [] : after.departmentIds,
    shares: withNamed(before.shares, guests, invitesGroups(after)),
  };
}

export function newItem(
  id: string,
  ownerId: string,
  fields: ItemFields & { timeZone: string },
): StoredItem {
  const series = newSeries({ ...fields, allDay: fields.allDay ?? false });
  const blank: StoredItem = {
    ...series,
    id,
    ownerId,
    title: '',
    description: null,
    location: null,
    roomId: null,
    away: false,
    standInId: null,
    reminderMinutes: null,
    departmentIds: [],
    everyone: false,
    seriesId: null,
    seriesDate: null,
    nextSeriesId: null,
    ownFields: [],
    shares: [],
  };
  return withFields(blank, { ...fields, ...series });
}
