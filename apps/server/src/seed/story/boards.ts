import {
  archiveApi,
  batchApi,
  boardsApi,
  checklistApi,
  labelsApi,
  tasksApi,
  taskThread,
  type BoardKind,
} from '@office/core/boards';
import { scheduleApi } from '@office/core/schedule';

import { onlyRow } from '../../db/sql';
import type { Actor } from '../actor';
import { DEPARTMENTS, type DepartmentName, type Name } from '../cast';
import type { Stage } from '../stage';
import { converse } from './conversation';
import { attach, checkoutFiles } from './files';

/** At 0 a task is still to do, and at 100 it is done. */
type Work = [title: string, owner: Name | null, dueInDays: number | null, progress: number];

interface Project {
  name: string;
  kind: BoardKind;
  owner: Name;
  sharedWith: DepartmentName[];
  viewedBy?: DepartmentName[];
  /** Each label goes on the tasks whose titles match. */
  labels?: Record<string, RegExp>;
  work: Work[];
}

const DISCUSSED = 'Redesign the checkout flow';
const MONTHLY = 'Hand in travel expenses';
const ARCHIVED = 'Agree on the scope';
const WELCOME_PLAN = ['Order a laptop and a badge', 'Name a buddy', 'Talk after the first week'];

const PROJECTS: Project[] = [
  {
    name: 'Customer portal launch',
    kind: 'project',
    owner: 'Ben',
    sharedWith: [
      'Management',
      'Product',
      'Engineering',
      'Platform',
      'Design',
      'Marketing',
      'Support',
    ],
    viewedBy: ['Sales'],
    labels: {
      Engineering: /invoice|servers|Load-test|accounts/,
      Design: /Interview|checkout|contrast|tour/,
      'Blocks the launch': /Load-test|accounts|terms/,
    },
    work: [
      [ARCHIVED, 'Kavya', -35, 100],
      ['Interview eight customers', 'Emma', -27, 100],
      ['Build the invoice list', 'Hiro', -13, 100],
      ['Set up the staging servers', 'Jonas', -11, 100],
      ['Choose the launch date', 'Ada', -4, 100],
      [DISCUSSED, 'Emma', 1, 70],
      ['Load-test the order history', 'Jonas', -1, 40],
      ['Write the launch announcement', 'Diego', 5, 25],
      ['Move accounts from the old portal', 'Ben', 3, 55],
      ['Train the support team', 'Ines', 9, 0],
      ['Check contrast and keyboard use', 'Emma', 6, 0],
      ['Approve the new terms', 'Ada', 2, 0],
      ['Record a two-minute tour', null, null, 0],
    ],
  },
  {
    name: 'Move to Harbour Street',
    kind: 'project',
    owner: 'Ada',
    sharedWith: Object.keys(DEPARTMENTS) as DepartmentName[],
    work: [
      ['Sign the lease', 'Ada', -20, 100],
      ['Compare three movers', 'Chloe', -6, 100],
      ['Draw the seating plan', 'Chloe', 4, 60],
      ['Order the fibre line', 'Jonas', 8, 30],
      ['Tell the bank and the insurer', 'Grace', 15, 0],
      ['Design the door signs', 'Emma', 18, 0],
    ],
  },
  {
    name: 'Sales this quarter',
    kind: 'team',
    owner: 'Farid',
    sharedWith: ['Management', 'Sales', 'Marketing'],
    work: [
      ['Update the price list', 'Farid', -15, 100],
      ['Book the trade fair stand', 'Diego', -9, 100],
      ['Call back the autumn leads', 'Li', -3, 100],
      ['Renew Northwind', 'Li', 7, 80],
      ['Write two customer stories', 'Diego', 21, 0],
    ],
  },
  {
    name: 'My own list',
    kind: 'personal',
    owner: 'Emma',
    sharedWith: [],
    work: [
      [MONTHLY, 'Emma', -33, 100],
      ['Tidy the icon library', 'Emma', null, 20],
      ['Book the typography course', 'Emma', -8, 100],
    ],
  },
];

async function discuss(stage: Stage, id: string): Promise<void> {
  const { as, travelTo } = stage;
  travelTo(-1, '15:10');
  await as.Emma(tasksApi.edit, {
    params: { id },
    body: {
      description:
        '**One page instead of four.** Of the people we watched:\n\n- half gave up at the address step\n- nobody found the voucher box',
    },
  });
  for (const [index, text] of [
    'Sketch three options',
    'Test with five customers',
    'Hand over to engineering',
  ].entries()) {
    const stepId = crypto.randomUUID();
    await as.Emma(checklistApi.add, { params: { id }, body: { id: stepId, text } });
    await as.Emma(checklistApi.edit, { params: { id, stepId }, body: { done: index < 2 } });
  }
  await as.Ada(tasksApi.watch, { params: { id }, body: { watching: true } });
  await attach(as.Emma, { kind: 'task', id }, await checkoutFiles());
  await converse(stage, taskThread, id, [
    ['Hiro', '@Emma can the address be filled in from the account?'],
    ['Emma', 'Yes, that is the default now. @Ben it will be ready for review tomorrow.', 'quoting'],
  ]);
}

async function addLabels(as: Actor, id: string, labels: Record<string, RegExp>): Promise<void> {
  const params = { id };
  const { tasks } = await as(boardsApi.get, { params });
  for (const [name, titles] of Object.entries(labels)) {
    const label = await as(labelsApi.create, { params, body: { name } });
    const taskIds = tasks.filter(({ title }) => titles.test(title)).map((task) => task.id);
    await as(batchApi.edit, { params, body: { taskIds, addLabelIds: [label.id] } });
  }
}

/** A plan that was worked through and archived, and its copy for the next time. */
async function stageCopiedPlan({ as, ids, day, travelTo }: Stage): Promise<void> {
  travelTo(-90);
  const { id } = await as.Ada(boardsApi.create, { body: { name: 'Welcome Hiro', kind: 'team' } });
  const params = { id };
  const taskIds: string[] = [];
  for (const [index, title] of WELCOME_PLAN.entries()) {
    const body = { title, assigneeId: ids.Ada, dueDate: day(-88 + index * 7) };
    taskIds.push((await as.Ada(tasksApi.create, { params, body })).id);
  }
  travelTo(-70);
  await as.Ada(batchApi.edit, { params, body: { taskIds, done: true } });
  travelTo(-4);
  await as.Ada(boardsApi.copy, {
    params,
    body: { name: 'Welcome Otto', kind: 'team', withTasks: true, startDate: day(10) },
  });
  await as.Ada(boardsApi.edit, { params, body: { archived: true } });
}

async function makeTaskFromMeeting({ as, ids, day }: Stage): Promise<void> {
  const meetings = await as.Kavya(scheduleApi.search, { query: { q: 'go or no go' } });
  const boards = await as.Kavya(boardsApi.list, { query: { q: 'portal launch' } });
  await as.Kavya(tasksApi.create, {
    params: { id: onlyRow(boards.items).id },
    body: {
      title: 'Bring the list of risks up to date',
      assigneeId: ids.Kavya,
      dueDate: day(2),
      origin: { kind: 'scheduleItem', id: onlyRow(meetings.items).id },
    },
  });
}

export async function stageBoards(stage: Stage): Promise<void> {
  const { as, ids, day, travelTo } = stage;
  await stageCopiedPlan(stage);
  for (const { name, kind, owner, sharedWith, viewedBy = [], labels = {}, work } of PROJECTS) {
    travelTo(-45);
    const { id: boardId } = await as[owner](boardsApi.create, { body: { name, kind } });
    const params = { id: boardId };
    if (sharedWith.length > 0) {
      await as[owner](boardsApi.share, {
        params,
        body: {
          departmentIds: sharedWith.map((department) => ids[department]),
          viewers: { departmentIds: viewedBy.map((department) => ids[department]) },
        },
      });
    }
    const {
      columns: [, doing, done],
    } = await as[owner](boardsApi.get, { params });

    for (const [title, assignee, due, progress] of work) {
      travelTo(-44);
      const { id } = await as[owner](tasksApi.create, {
        params,
        body: {
          title,
          assigneeId: assignee && ids[assignee],
          dueDate: due === null ? null : day(due),
          repeatRule: title === MONTHLY ? 'monthly' : 'none',
        },
      });
      travelTo(Math.min(due ?? 0, -3));
      if (progress > 0) {
        const body = progress === 100 ? { columnId: done?.id } : { columnId: doing?.id, progress };
        await as[assignee ?? owner](tasksApi.edit, { params: { id }, body });
      }
      if (title === DISCUSSED) await discuss(stage, id);
      if (title === ARCHIVED) await as[owner](archiveApi.archive, { params: { id } });
    }
    travelTo(-1, '16:30');
    await addLabels(as[owner], boardId, labels);
  }
  await makeTaskFromMeeting(stage);
}
