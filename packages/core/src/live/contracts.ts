import { z } from 'zod';

import { Id, type Endpoint } from '../common';

export const ChangeKind = z.enum([
  'scheduleItem',
  'absence',
  'room',
  'roomBookings',
  'board',
  'task',
  // A task that is or was mine. My schedule and reminders need not hear of a whole board's.
  'myTask',
  'activity',
  // An activity wants my answers or my feedback again.
  'myActivity',
  'preparation',
  'article',
  'articleReading',
  'tag',
  'topic',
  'topicReading',
  'comment',
  'post',
  'reaction',
  'file',
  // A subject was made from another. The id is the new one's.
  'origin',
  'organization',
  'department',
  'role',
  'member',
  'invite',
  'notice',
  'settings',
]);
export type ChangeKind = z.infer<typeof ChangeKind>;

/** Names what was made, changed or deleted, and never holds its content. */
export const Change = z.object({
  kind: ChangeKind,
  id: Id,
  /** The board of a task; the subject of a comment, a post or a file. */
  parentId: Id.optional(),
  /** It was deleted, or I have lost or gained it. Nothing that a device kept of it may stay. */
  accessChanged: z.boolean().optional(),
  /** Someone signed up, confirmed or voted, and the thing itself is as it was. */
  countsOnly: z.boolean().optional(),
});
export type Change = z.infer<typeof Change>;

/** A write may name itself in this request header, with an id that its sender makes up. */
export const WRITE_ID_HEADER = 'x-write-id';

export const LiveEvent = Change.extend({
  /** The write that caused it, told only to the session that sent that write. */
  writeId: Id.optional(),
});
export type LiveEvent = z.infer<typeof LiveEvent>;

/** When many streams open together, each is told how many milliseconds to wait before refetching. */
export const CATCH_UP_HEADER = 'x-catch-up-after';

/** A stream opens with a comment line and sends one this often, so silence means it is dead. */
export const HEARTBEAT_MS = 20_000;

export const liveApi = {
  stream: {
    method: 'get',
    path: '/events',
    summary: 'Follow changes as server-sent events',
    reply: LiveEvent,
    replyType: 'text/event-stream',
  },
} as const satisfies Record<string, Endpoint>;
