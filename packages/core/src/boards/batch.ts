import { z } from 'zod';

import { Id, idList, PlainDate } from '../common';
import { LABEL_LIMIT, TASK_LABEL_LIMIT } from './label';

export const BATCH_LIMIT = 500;

/** One change to several tasks of a board. It is made to all of them or to none. */
export const BatchEdit = z
  .object({
    columnId: Id,
    /** Moves them to the board's first done column, or back to its first open one. */
    done: z.boolean(),
    assigneeId: Id.nullable(),
    dueDate: PlainDate.nullable(),
    addLabelIds: idList(TASK_LABEL_LIMIT),
    removeLabelIds: idList(LABEL_LIMIT),
    archived: z.literal(true, 'Restore archived tasks one by one.'),
    /** The id that will undo it. Sent again with the same one, it gives its first result. */
    changeId: Id,
  })
  .partial()
  .extend({
    taskIds: idList(BATCH_LIMIT).refine((ids) => ids.length > 0, 'Choose at least one task.'),
  })
  .refine(({ columnId, done }) => columnId === undefined || done === undefined, {
    path: ['done'],
    error: 'Name a column or say whether they are done, not both.',
  });
export type BatchEdit = z.infer<typeof BatchEdit>;

export const TaskCount = z.object({ count: z.int() });
export type TaskCount = z.infer<typeof TaskCount>;

/** How many tasks changed, and the id that undoes it. That is null if none did. */
export const BatchResult = TaskCount.extend({ changeId: Id.nullable() });
export type BatchResult = z.infer<typeof BatchResult>;
