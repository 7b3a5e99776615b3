import { z } from 'zod';

import { Id, type Endpoint } from '../common';

export const ChangeKind = z.enum([
  'scheduleItem',
  'board',
  'task',
  'activity',
  'article',
  'tag',
  'topic',
  'topicReading',
  'comment',
  'post',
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
  /** The board of a task; the article, task or topic of a comment or a post. */
  parentId: Id.optional(),
});
export type Change = z.infer<typeof Change>;

/** A stream opens with a comment line and sends one this often, so silence means it is dead. */
export const HEARTBEAT_MS = 20_000;

export const liveApi = {
  stream: {
    method: 'get',
    path: '/events',
    summary: 'Follow changes as server-sent events',
    reply: Change,
    replyType: 'text/event-stream',
  },
} as const satisfies Record<string, Endpoint>;
