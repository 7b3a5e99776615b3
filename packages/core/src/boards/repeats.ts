import { PlainDate, shiftDate, type FieldErrors } from '../common';
import { dayOfMonth, patternFrom, type Repeat } from '../schedule';

/** A task's rule as it is stored. */
export interface TaskRepeat extends Repeat {
  /** Remembers that a due date such as 28 February stands for the 31st of each month. */
  anchor?: { dueDate: PlainDate; monthDay: number };
}

interface RepeatingTask {
  dueDate: PlainDate;
  repeat: TaskRepeat;
}

export function dueDateErrors({ repeatRule }: Repeat, dueDate: PlainDate | null): FieldErrors {
  return repeatRule === 'none' || dueDate
    ? {}
    : { dueDate: 'A task that repeats needs a due date.' };
}

/** The task that follows one: due on the rule's first date after it, unless the rule has ended. */
export function successorOf({ dueDate, repeat }: RepeatingTask): RepeatingTask | undefined {
  const { anchor, repeatUntil, repeatCount } = repeat;
  const monthDay = anchor?.dueDate === dueDate ? anchor.monthDay : dayOfMonth(dueDate);
  const { dateAt, indexFrom } = patternFrom(repeat, dueDate, monthDay);
  const next = dateAt(indexFrom(shiftDate(dueDate, 1)));

  const hasEnded = repeatCount === 1 || (repeatUntil !== null && next >= repeatUntil);
  if (hasEnded || !PlainDate.safeParse(next).success) return undefined;
  return {
    dueDate: next,
    repeat: {
      ...repeat,
      repeatCount: repeatCount && repeatCount - 1,
      anchor: { dueDate: next, monthDay },
    },
  };
}
