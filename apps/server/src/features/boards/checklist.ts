import { randomUUID } from 'node:crypto';

import {
  CHECKLIST_LIMIT,
  type NewStep,
  type Step,
  type StepEdit,
  type Task,
} from '@office/core/boards';
import { changedFields, isEmpty } from '@office/core/common';
import { eq, max } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict, found } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { publishChange } from '../live';
import { lockTask } from './getTask';
import { recordHistory, type NewTaskEvent } from './history';
import { assertEditable } from './policy';
import { taskSubject } from './subject';
import { tasks, taskSteps as steps } from './tables';

type StepChange = Omit<NewTaskEvent, 'taskId'>;

interface StepPath {
  /** The task's. */
  id: string;
  stepId: string;
}

function stepOf({ checklist }: Task, stepId: string): Step {
  return found(checklist.filter(({ id }) => id === stepId));
}

async function lockEditable(context: MemberContext, id: string): Promise<Task> {
  const task = await lockTask(context, id);
  assertEditable(task);
  return task;
}

/** A checklist never raises the task's version, so a tick spoils nobody's open edit. */
async function noteChanges(
  context: MemberContext,
  task: Task,
  changes: StepChange[],
): Promise<void> {
  await context.db.update(tasks).set({ updatedAt: context.now }).where(eq(tasks.id, task.id));
  recordHistory(
    context,
    changes.map((change) => ({ ...change, taskId: task.id })),
  );
  publishChange(context, taskSubject, task);
}

export async function addStep(
  context: MemberContext,
  taskId: string,
  { id = randomUUID(), text }: NewStep,
): Promise<Step> {
  const { db } = context;
  const task = await lockEditable(context, taskId);
  const [last] = await db
    .select({ position: max(steps.position) })
    .from(steps)
    .where(eq(steps.taskId, taskId));
  const position = (last?.position ?? 0) + 1;

  const isNew = await createOnce(db, steps, ['taskId'], { id, taskId, text, position });
  if (!isNew) return stepOf(task, id);
  if (task.checklist.length >= CHECKLIST_LIMIT) {
    throw conflict('too_many_steps', `A checklist has at most ${CHECKLIST_LIMIT} steps.`);
  }
  await noteChanges(context, task, [{ change: 'stepAdded', to: text }]);
  return { id, text, done: false };
}

export async function editStep(
  context: MemberContext,
  { id, stepId }: StepPath,
  edit: StepEdit,
): Promise<Step> {
  const task = await lockEditable(context, id);
  const stored = stepOf(task, stepId);
  const changes = changedFields(stored, edit);
  if (isEmpty(changes)) return stored;

  const step = { ...stored, ...changes };
  const noted: StepChange[] = [];
  if ('text' in changes) noted.push({ change: 'stepRenamed', from: stored.text, to: step.text });
  if ('done' in changes) {
    noted.push({ change: step.done ? 'stepTicked' : 'stepUnticked', to: step.text });
  }
  await context.db.update(steps).set(changes).where(eq(steps.id, stepId));
  await noteChanges(context, task, noted);
  return step;
}

export async function removeStep(context: MemberContext, { id, stepId }: StepPath): Promise<void> {
  const task = await lockEditable(context, id);
  const { text } = stepOf(task, stepId);
  await context.db.delete(steps).where(eq(steps.id, stepId));
  await noteChanges(context, task, [{ change: 'stepRemoved', from: text }]);
}
