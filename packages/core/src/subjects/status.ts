import { z } from 'zod';

/** How far along a subject is, for the kinds that get done. A task's `name` is its column's. */
export const SubjectStatus = z.object({
  name: z.string(),
  done: z.boolean(),
  archived: z.boolean(),
});
export type SubjectStatus = z.infer<typeof SubjectStatus>;
