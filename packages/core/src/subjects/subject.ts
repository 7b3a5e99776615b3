import { z } from 'zod';

import { Id } from '../common';

/** A subject is a thing that a notice, a thread, a file or a link can point at. */
export const SubjectKind = z.enum([
  'scheduleItem',
  'board',
  'task',
  'activity',
  'article',
  'topic',
  'member',
]);
export type SubjectKind = z.infer<typeof SubjectKind>;

export const SubjectRef = z.object({ kind: SubjectKind, id: Id });
export type SubjectRef = z.infer<typeof SubjectRef>;

/** An entry's place in its thread: from 1 and without gaps, since a removed entry keeps its own. */
export const EntryNumber = z.coerce
  .number<number>('Enter the number of an entry.')
  .int()
  .min(1)
  .max(2_000_000_000);

const FOLDERS: Record<SubjectKind, string> = {
  scheduleItem: 'schedule',
  board: 'boards',
  task: 'tasks',
  activity: 'activities',
  article: 'articles',
  topic: 'topics',
  member: 'members',
};

/** The path of the screen that shows a subject. */
export function subjectPath({ kind, id }: SubjectRef): string {
  return `/${FOLDERS[kind]}/${id}`;
}
