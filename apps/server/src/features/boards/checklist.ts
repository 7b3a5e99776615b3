import { randomUUID } from 'node:crypto';

import {
  CHECKLIST_LIMIT,
  type NewStep,
  type Step,
  type StepEdit,
  type Task,
} from '@office/core/boards';
import { TITLE_LIMIT } from '@office/core/common';
import { and, eq, max } from 'drizzle-orm';

import { countOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict, found } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { publishChange } from '../live';
import { getTask, lockTask } from './getTask';
import { recordHistory, type NewTaskEvent } from './history';
import { assertEditable } from './policy';
import { reordered, storePositions } from './positions';
import { taskSubject } from './subject';
import { tasks, taskSteps as steps } from './tables';
import { createTask } from './tasks';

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
  assertEditable(task, context.caller);
  return task;
}

/** A checklist never raises the task's version, so a tick spoils nobody's open edit. */
async function noteChanges(
  context: MemberContext,
  task: Task,
  changes: StepChange[],
): Promise<void> {
  const isItsStep = eq(steps.taskId, task.id);
  await context.db
    .update(tasks)
    .set({
      stepCount: countOf(steps, isItsStep),
      doneStepCount: countOf(steps, and(isItsStep, steps.done)),
      updatedAt: context.now,
    })
    .where(eq(tasks.id, task.id));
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
  return { id, text, done: false, version: 1 };
}

export async function editStep(
  context: MemberContext,
  { id, stepId }: StepPath,
  { done, position, ...rewording }: StepEdit,
): Promise<Step> {
  const { db } = context;
  const task = await lockEditable(context, id);
  const stored = stepOf(task, stepId);
  const step = { ...stored, ...freshChanges(stored, rewording), done: done ?? stored.done };

  const changes: StepChange[] = [];
  if (step.text !== stored.text) {
    step.version += 1;
    changes.push({ change: 'stepRenamed', from: stored.text, to: step.text });
  }
  if (step.done !== stored.done) {
    changes.push({ change: step.done ? 'stepTicked' : 'stepUnticked', to: step.text });
  }
  if (position !== undefined && task.checklist[position] !== stored) {
    await storePositions(db, steps, reordered(task.checklist, stored, position));
    changes.push({ change: 'stepMoved', to: step.text });
  }
  if (changes.length === 0) return stored;

  await db.update(steps).set(step).where(eq(steps.id, stepId));
  await noteChanges(context, task, changes);
  return step;
}

export async function removeStep(context: MemberContext, { id, stepId }: StepPath): Promise<void> {
  const task = await lockEditable(context, id);
  const { text } = stepOf(task, stepId);
  await context.db.delete(steps).where(eq(steps.id, stepId));
  await noteChanges(context, task, [{ change: 'stepRemoved', from: text }]);
}

/** The new task takes the step's id, which is how a request that is sent again finds it. */
export async function makeTaskOfStep(
  context: MemberContext,
  { id, stepId }: StepPath,
): Promise<Task> {
  const parent = await lockEditable(context, id);
  const step = parent.checklist.find((candidate) => candidate.id === stepId);
  if (!step) return getTask(context, stepId);

  const letters = Array.from(step.text);
  const fits = letters.length <= TITLE_LIMIT;
  await context.db.delete(steps).where(eq(steps.id, stepId));
  await noteChanges(context, parent, [{ change: 'stepMadeTask', from: step.text }]);
  return createTask(context, parent.boardId, {
    id: stepId,
    title: fits ? step.text : `${letters.slice(0, TITLE_LIMIT - 1).join('')}…`,
    description: fits ? null : step.text,
    columnId: parent.board.columns.find(({ isDone }) => isDone === step.done)?.id,
    labelIds: parent.labelIds,
  });
}
