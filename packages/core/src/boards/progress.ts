import type { Task } from './task';

/** All that a board's counts need to know of a task. */
export type CountedTask = Pick<Task, 'doneAt' | 'archivedAt'>;

export interface Tally {
  cardCount: number;
  archivedCount: number;
  taskCount: number;
  doneCount: number;
}

/** An archived task counts toward progress if it was done, and not at all otherwise. */
export function tallyOf(tasks: CountedTask[]): Tally {
  const cardCount = tasks.filter(({ archivedAt }) => !archivedAt).length;
  return {
    cardCount,
    archivedCount: tasks.length - cardCount,
    taskCount: tasks.filter(({ doneAt, archivedAt }) => doneAt !== null || !archivedAt).length,
    doneCount: tasks.filter(({ doneAt }) => doneAt).length,
  };
}

export function progressOf({ doneAt, ownProgress }: Pick<Task, 'doneAt' | 'ownProgress'>): number {
  return doneAt ? 100 : ownProgress;
}
