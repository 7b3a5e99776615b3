import { screen } from '@testing-library/react-native';

import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';

it('shows a new item in the schedule once it is saved', async () => {
  const { admin } = await foundCompany();
  await openApp(admin);

  await press('New item');
  await fill('Title', 'Budget review');
  await press('Save');

  expect(await screen.findByText('Budget review')).toBeVisible();
});

it('keeps the form filled when a save is refused', async () => {
  const { admin } = await foundCompany();
  await openApp(admin, 'schedule/new');
  await fill('Title', 'Budget review');

  await standIn.switchTo(admin, 403);
  await press('Save');

  expect(await screen.findByText('You don’t have permission to do this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budget review');
});
