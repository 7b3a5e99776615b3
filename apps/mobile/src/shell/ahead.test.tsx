import { screen, waitFor } from '@testing-library/react-native';

import { closeApp, foundCompany, openApp, press, standIn } from '@/testing/app';
import { phone } from '@/testing/phone';

const HIDDEN = { includeHiddenElements: true };

async function companyWithBoard() {
  const { admin } = await foundCompany();
  const board = await admin.post('/boards', { name: 'Launch', kind: 'project' });
  return { admin, board };
}

const idleUntilDrawn = (text) =>
  waitFor(() => {
    phone.becomeIdle();
    screen.getByText(text, HIDDEN);
  });

it('loads the other tabs in spare time, so that they open without the server', async () => {
  const { admin } = await companyWithBoard();
  await openApp(admin);
  await idleUntilDrawn('Launch');
  expect(screen.queryByText('Launch')).toBeNull();

  await standIn.switchTo(admin, 'timeout');
  await press('Boards', 'tab');

  await screen.findByText('Launch');
});

it('asks nothing ahead for a tab that the device has, and renews it when it is shown', async () => {
  const { admin, board } = await companyWithBoard();
  await openApp(admin);
  await idleUntilDrawn('No articles');
  await closeApp();
  await admin.patch(`/boards/${board.id}`, { name: 'Lift-off' });

  await openApp(admin);
  await idleUntilDrawn('No articles');
  screen.getByText('Launch', HIDDEN);

  await press('Boards', 'tab');
  await screen.findByText('Lift-off');
});

it('opens a task with what its card says, and offers no change until it has loaded', async () => {
  const { admin, board } = await companyWithBoard();
  await admin.post(`/boards/${board.id}/tasks`, { title: 'Plan', progress: 40 });
  await openApp(admin, `boards/${board.id}`);
  await screen.findByText('Plan');

  await standIn.switchTo(admin, 'timeout');
  await press(/^Plan/);

  await screen.findByRole('heading', { name: 'Plan' });
  screen.getByText('40%');
  expect(screen.queryByRole('button', { name: /40%/ })).toBeNull();
});
