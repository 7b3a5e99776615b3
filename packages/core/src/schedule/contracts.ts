import { z } from 'zod';

import { pageOf, PageQuery, SearchText, TimeRange, type Endpoint } from '../common';
import type { ThreadKind } from '../threads';
import { Absence, AbsenceQuery, Declines } from './absences';
import {
  Availability,
  AvailabilityQuery,
  ProposedTime,
  TeamQuery,
  TeamRow,
  TimeCheck,
} from './availability';
import {
  ListedOccurrence,
  NewScheduleItem,
  ParticipationEdit,
  ScheduleItem,
  ScheduleItemDetail,
  ScheduleItemEdit,
  SeriesPart,
} from './item';

export const ItemSearch = PageQuery.extend({ q: SearchText.optional() });
export type ItemSearch = z.infer<typeof ItemSearch>;

export const scheduleApi = {
  list: {
    method: 'get',
    path: '/schedule',
    summary: 'List my items that can fall in a range, with series not expanded',
    query: TimeRange,
    reply: pageOf(ScheduleItem),
  },
  occurrences: {
    method: 'get',
    path: '/schedule/occurrences',
    summary: 'List my calendar in a range, with series expanded',
    query: TimeRange,
    reply: pageOf(ListedOccurrence),
  },
  search: {
    method: 'get',
    path: '/schedule/search',
    summary: 'Find my items by title, location or participant, coming ones first',
    query: ItemSearch,
    reply: pageOf(ScheduleItem),
  },
  locations: {
    method: 'get',
    path: '/schedule/locations',
    summary: 'List the 100 places that my schedule names most',
    reply: pageOf(z.string()),
  },
  create: {
    method: 'post',
    path: '/schedule',
    summary: 'Create an item',
    body: NewScheduleItem,
    reply: ScheduleItemDetail,
  },
  get: { method: 'get', path: '/schedule/:id', summary: 'Get an item', reply: ScheduleItemDetail },
  edit: {
    method: 'patch',
    path: '/schedule/:id',
    summary: 'Edit my item, or part of a series, which then becomes an item of its own',
    query: SeriesPart,
    body: ScheduleItemEdit,
    reply: ScheduleItemDetail,
  },
  remove: {
    method: 'delete',
    path: '/schedule/:id',
    summary: 'Delete my item, or part of a series',
    query: SeriesPart,
  },
  revert: {
    method: 'post',
    path: '/schedule/:id/revert',
    summary: 'Drop the changes to an occurrence that was edited alone, and get its series',
    reply: ScheduleItemDetail,
  },
  participate: {
    method: 'patch',
    path: '/schedule/:id/participation',
    summary: 'As a participant: answer, skip an occurrence or set my own reminder',
    body: ParticipationEdit,
    reply: ScheduleItemDetail,
  },
  decline: {
    method: 'post',
    path: '/schedule/declines',
    summary: 'As a participant: decline or skip many meetings, all or none',
    body: Declines,
  },
} as const satisfies Record<string, Endpoint>;

/** A meeting's agenda and notes. */
export const meetingThread: ThreadKind = {
  subjectKind: 'scheduleItem',
  entryKind: 'comment',
  listPath: '/schedule/:id/comments',
  entryPath: '/schedule-comments/:id',
  limit: 2000,
};

export const availabilityApi = {
  list: {
    method: 'get',
    path: '/availability',
    summary: 'Get the times at which colleagues are busy, and nothing else of their items',
    query: AvailabilityQuery,
    reply: pageOf(Availability),
  },
  team: {
    method: 'get',
    path: '/availability/team',
    summary: 'List colleagues with their working hours and busy times, and the titles that I see',
    query: TeamQuery,
    reply: pageOf(TeamRow),
  },
  absences: {
    method: 'get',
    path: '/absences',
    summary: 'List who is away on a date, or one member’s absences on several, and who stands in',
    query: AbsenceQuery,
    reply: pageOf(Absence),
  },
  // It changes nothing, but 500 ids don't fit in a URL.
  check: {
    method: 'post',
    path: '/availability/check',
    summary: 'See who is busy at a time, and the next times that suit everyone',
    body: ProposedTime,
    reply: TimeCheck,
  },
} as const satisfies Record<string, Endpoint>;
