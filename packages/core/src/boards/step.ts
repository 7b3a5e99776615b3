import { z } from 'zod';

import { Id, text, Version, wholeNumber } from '../common';

export const CHECKLIST_LIMIT = 100;
export const STEP_TEXT_LIMIT = 200;

/** One line of a task's checklist. */
export const Step = z.object({ id: Id, text: z.string(), done: z.boolean(), version: Version });
export type Step = z.infer<typeof Step>;

const StepFields = z.object({ text: text(1, STEP_TEXT_LIMIT) });

export const NewStep = StepFields.extend({ id: Id.optional() });
export type NewStep = z.infer<typeof NewStep>;

/** The version guards the text alone: a tick or a move neither needs nor raises it. */
export const StepEdit = StepFields.extend({
  done: z.boolean(),
  position: wholeNumber(0, CHECKLIST_LIMIT - 1),
  version: Version,
}).partial();
export type StepEdit = z.infer<typeof StepEdit>;
