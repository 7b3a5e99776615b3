import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { layoutFaults } from '@/testing/layout';

it('finds a post, makes a task of it, and follows its link inside the app', async () => {
  const { admin } = await foundCompany();
  const board = await admin.post('/boards', { name: 'Harbour move', kind: 'project' });
  const text = `Book the ferry ${standIn.url}/boards/${board.id}`;
  await admin.post('/topics', { title: 'Offsite', text });
  await openApp(admin, 'more');

  await press('Search everything');
  await fill('People, tasks, articles and more', 'FERRY');
  await screen.findByText(/In a post/);
  expect(await layoutFaults()).toEqual([]);
  await press(/Offsite/);

  await press('Post by Ada Admin');
  await press('Make a task');
  await press(/^Board:/);
  await press(/Harbour move/, 'radio');
  await screen.findByLabelText('Board: Harbour move');
  expect(await layoutFaults()).toEqual([]);
  await press('Add');
  await screen.findByText('Task · To do');

  await press('Harbour move', 'link');
  await screen.findByLabelText('Board menu');
  expect(openURL).not.toHaveBeenCalled();
});
