import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { layoutFaults } from '@/testing/layout';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn() }));

const column = (name) => within(screen.getByLabelText(name));
const measure = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });

/** No layout engine runs here, so the board is told the size of a phone. */
async function layOutBoard() {
  measure(await screen.findByLabelText('Launch'), { width: 390 });
  await screen.findByLabelText('To do');
  for (const surface of screen.UNSAFE_getAllByType(GestureDetector)) measure(surface, { y: 50 });
}

async function boardWithPlan() {
  const { admin } = await foundCompany();
  const board = await admin.post('/boards', { name: 'Launch', kind: 'project' });
  const task = await admin.post(`/boards/${board.id}/tasks`, {
    title: 'Plan',
    assigneeId: admin.id,
  });
  return { admin, board, task };
}

function dragFirstCardRight(distance) {
  const [hold] = column('To do').UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  const grabbedAt = { x: 100, y: 30, absoluteX: 115, absoluteY: 300 };
  fireGestureHandler(hold, [
    { ...grabbedAt, state: State.BEGAN },
    { ...grabbedAt, state: State.ACTIVE },
    { ...grabbedAt, absoluteX: grabbedAt.absoluteX + distance },
  ]);
}

it('creates a board and adds a task to it in place', async () => {
  const { admin } = await foundCompany();
  await openApp(admin, 'boards');
  await press('New board');
  await fill('Name', 'Launch');
  await press('Create board');
  await layOutBoard();

  fireEvent.press(column('To do').getByLabelText('Add a task'));
  await fill('New task', 'Plan');
  await press('Add');

  expect(await column('To do').findByText('Plan')).toBeOnTheScreen();
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('');
});

it('lifts a held card with a tap of the haptics, and takes back a refused drop', async () => {
  const { admin, board, task } = await boardWithPlan();
  await openApp(admin, `boards/${board.id}`);
  await layOutBoard();
  await column('To do').findByText('Plan');

  await standIn.switchTo(admin, 409);
  dragFirstCardRight(640);
  await screen.findByText('Someone else changed this while you were editing.');
  await waitFor(() => expect(column('To do').getByText('Plan')).toBeOnTheScreen());

  await standIn.switchTo(admin, null);
  dragFirstCardRight(640);
  await waitFor(async () => expect((await admin.get(`/tasks/${task.id}`)).progress).toBe(100));
  await waitFor(() => expect(column('Done').getByText('Plan')).toBeOnTheScreen());
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

it('opens one of my tasks, renames it and shows that in its history', async () => {
  const { admin } = await boardWithPlan();
  await openApp(admin, 'boards?view=tasks');
  await press('Plan');
  await press('Edit the title');
  await fill('Title', 'Plan it');
  await press('Save');
  await screen.findByRole('heading', { name: 'Plan it' });
  await press('Full history');

  expect(
    await screen.findByText('Ada Admin renamed it from “Plan” to “Plan it”'),
  ).toBeOnTheScreen();
});

it('restores a task, adds a column and reports on the board', async () => {
  const { admin, board, task } = await boardWithPlan();
  await admin.post(`/tasks/${task.id}/archive`);
  await openApp(admin, `boards/${board.id}`);

  for (const name of ['Board menu', 'Archived tasks', 'Restore “Plan”']) await press(name);
  await screen.findByText('No archived tasks');
  for (const name of ['Back', 'Board menu', 'Board settings', 'Add a column']) await press(name);
  await fill('Name', 'Review');
  await press('Save');
  await screen.findByText('Review');
  for (const name of ['Back', 'Board menu', 'Report']) await press(name);

  expect(
    await screen.findByLabelText(/To do: 1, In progress: 0, Done: 0, Review: 0/),
  ).toBeOnTheScreen();
});

it('labels the tasks that are selected in a list, which fits a phone', async () => {
  const { admin, board } = await boardWithPlan();
  await admin.post(`/boards/${board.id}/labels`, { name: 'Waiting for the customer' });
  await openApp(admin, `boards/${board.id}`);
  for (const name of ['Show as a list', 'Select tasks']) await press(name);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select all in To do' }));
  await press('Label');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Waiting for the customer' }));
  await press('Done');

  expect(await column('Launch').findByText('Waiting for the customer')).toBeOnTheScreen();
  expect(await layoutFaults()).toEqual([]);
});

it('labels a task although a ticked label is deleted and the reply is lost, with Undo', async () => {
  const { admin, board, task } = await boardWithPlan();
  const labels = `/boards/${board.id}/labels`;
  const print = await admin.post(labels, { name: 'Print' });
  const urgent = await admin.post(labels, { name: 'Urgent' });
  await openApp(admin, `tasks/${task.id}`);
  await press('Add a label');
  await press('Print', 'checkbox');
  await press('Urgent', 'checkbox');

  await admin.delete(`${labels}/${print.id}`);
  await waitFor(() => expect(screen.queryByText('Print')).not.toBeOnTheScreen());
  await standIn.switchTo(admin, 'lost');
  await press('Done');

  await screen.findByRole('button', { name: 'Undo' });
  expect((await admin.get(`/tasks/${task.id}`)).labelIds).toEqual([urgent.id]);
});

it('leaves a task where it was when its tick is taken back at once', async () => {
  const { admin, board, task } = await boardWithPlan();
  const [, doing] = (await admin.get(`/boards/${board.id}`)).columns;
  await admin.patch(`/tasks/${task.id}`, { columnId: doing.id });
  await openApp(admin, 'boards');
  await press('My tasks', 'tab');

  await press('Done: Plan', 'checkbox');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Done: Plan' }));

  await screen.findByText('Undone');
  expect((await admin.get(`/tasks/${task.id}`)).columnId).toBe(doing.id);
});
