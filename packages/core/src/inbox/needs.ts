import { z } from 'zod';

import { Id, Instant, MINUTE, pageOf, PlainDate } from '../common';
import { SubjectKind } from '../subjects';

/** What waits for a member, in the order in which it is listed. */
export const NeedKind = z.enum([
  'invitation',
  'task',
  'preparation',
  'questions',
  'confirmation',
  'feedback',
]);
export type NeedKind = z.infer<typeof NeedKind>;

/** The app's strings and the morning e-mail share these. */
export const NEED_HEADLINES = {
  invitation: 'Invitation to answer',
  task: 'Task due',
  preparation: 'Preparation due',
  questions: 'Questions to answer',
  confirmation: 'Announcement to confirm',
  feedback: 'Feedback to give',
} as const satisfies Record<NeedKind, string>;

/** A confirmation or feedback can be taken back for this long. */
export const UNDO_MS = MINUTE;

/** An announcement of up to this many characters is read and confirmed in the list itself. */
export const SHORT_ANNOUNCEMENT = 600;

export const Need = z.object({
  need: NeedKind,
  kind: SubjectKind,
  id: Id,
  title: z.string(),
  /** When a meeting or an activity starts, or when an announcement was published. */
  at: Instant.nullable(),
  dueDate: PlainDate.nullable(),
  /** A task's board, or the activity that is prepared for. */
  parentId: Id.nullable(),
  parentTitle: z.string().nullable(),
  /** A short announcement's text, and the revision that it is. */
  body: z.string().nullable(),
  revision: z.int().nullable(),
});
export type Need = z.infer<typeof Need>;

export const NeedPage = pageOf(Need).extend({ count: z.int() });
export type NeedPage = z.infer<typeof NeedPage>;
