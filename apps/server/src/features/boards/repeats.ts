import { dueDateErrors, type TaskRepeat } from '@office/core/boards';
import type { PlainDate } from '@office/core/common';
import {
  repeatAfter,
  repeatErrors,
  repeatOf,
  type Repeat,
  type RepeatEdit,
} from '@office/core/schedule';

import { assertValid } from '../../http/refusal';

/** The rule that a request leaves a task with, given the due date that it leaves. */
export function chosenRepeat(before: Repeat, edit: RepeatEdit, dueDate: PlainDate | null): Repeat {
  const repeat = repeatAfter(before, edit);
  assertValid({ ...repeatErrors(edit, before), ...dueDateErrors(repeat, dueDate) });
  return repeat;
}

export function storedRepeat(repeat: Repeat): TaskRepeat | null {
  return repeat.repeatRule === 'none' ? null : repeatOf(repeat);
}
