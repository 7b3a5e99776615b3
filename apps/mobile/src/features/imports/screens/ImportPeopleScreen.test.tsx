import { screen } from '@testing-library/react-native';

import { fill, foundCompany, openApp, press } from '@/testing/app';

import { freshEmail } from '../../../../../server/src/testing/company';

it('previews pasted rows, takes a corrected column, invites, and withdraws one', async () => {
  const { admin } = await foundCompany();
  const [ann, bob] = [freshEmail(), freshEmail()];
  await openApp(admin, 'organization/import');

  await fill('Or paste rows', 'Name,E-mail\nAnn,"oops');
  await press('Preview these rows');
  await screen.findByText(/quote that opens on line 2/);
  await fill(
    'Or paste rows',
    `Name\tE-mail\tUnit\tRole\nAnn Lee\t${ann}\tSales\tAdministrator\nBob Ray\t${bob}\nCy\tnone`,
  );
  await press('Preview these rows');
  await screen.findByText('2 people will be invited');
  expect(screen.getByText(/^This makes 1 administrator/)).toBeVisible();
  expect(screen.getByText('Line 4')).toBeVisible();

  await press(/Unit · Sales/);
  await press('Department', 'radio');
  await screen.findByText('New departments (1)');
  await press('Invite 2 people');
  await press('See who has not joined');
  expect(await screen.findByText('Sales · Administrator')).toBeVisible();

  await press('Actions for Bob Ray');
  await press('Withdraw');
  await screen.findByText(`Withdraw the invitation to ${bob}?`);
  await press('Withdraw');
  await screen.findByLabelText('Search 1 invitation');
});
