import { screen } from '@testing-library/react-native';

import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { layoutFaults } from '@/testing/layout';

it('asks how a date is meant, who is who and what counts as done, and makes the board', async () => {
  const { admin, hire } = await foundCompany();
  const sam = await hire('Sam Sales');
  await openApp(admin, 'boards/import');

  await fill('Or paste rows', 'Task\tList\tOwner\tDue\nPlan\tOpen\nShip\tLive\tSammy\t03/04/2027');
  await press('Preview these rows');
  await screen.findByText('Line 3 (Ship)');
  await press('The day comes first', 'radio');
  await screen.findByText('2 tasks will be added');

  await press('Live', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Live', checked: true });
  await press(/Not matched/);
  await press(/Sam Sales/, 'radio');
  await screen.findByText(/shared with the colleague matched below/);
  expect(await layoutFaults()).toEqual([]);

  await press('Import 2 tasks');
  await screen.findByText('2 tasks were added');
  const [{ id }] = (await sam.get('/boards')).items;
  expect((await sam.get(`/boards/${id}`)).tasks).toMatchObject([
    { title: 'Plan', progress: 0 },
    { title: 'Ship', progress: 100, assigneeId: sam.id, dueDate: '2027-04-03' },
  ]);
});

it('makes one new board, and says so, when the import is confirmed again after a lost reply', async () => {
  const { admin } = await foundCompany();
  const rows = 'Task\nPlan\nShip';
  await admin.post('/imports/board', Buffer.from(rows));
  await openApp(admin, 'boards/import');
  await fill('Or paste rows', rows);
  await press('Preview these rows');
  await press('Make a new board instead', 'switch');
  await screen.findByText('2 tasks will be added');

  await standIn.switchTo(admin, 'lost');
  await press('Import 2 tasks');
  await screen.findByText(/can’t be reached/);
  await press('Import 2 tasks');

  await screen.findByText('2 tasks were added');
  expect((await admin.get('/boards')).items).toHaveLength(2);
});
