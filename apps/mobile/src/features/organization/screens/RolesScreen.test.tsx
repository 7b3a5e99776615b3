import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { foundCompany, openApp, press } from '@/testing/app';
import { setDisplay } from '@/testing/phone/display';

const isAdministrator = async (person) =>
  (await person.get('/me')).permissions.includes('manage_org');

async function assign(role, choose) {
  await press(`Actions for ${role}`);
  await press('Assign people');
  await press(/^People:/);
  await choose();
  await press('Done');
  await press('Assign');
}

it('says who gains administration before a department is given the role', async () => {
  const company = await foundCompany();
  const department = await company.department('Sales');
  const ann = await company.hire('Ann Lee', { department });
  await company.hire('Bob Ray', { department });
  await company.hire('Cy Old', { department, role: 'Administrator' });
  await openApp(company.admin, 'organization/roles');

  await assign('Administrator', async () => {
    await press('Add a whole department');
    await press(/Sales/, 'radio');
    await screen.findByText('3 chosen');
  });

  expect(await screen.findByText('Make 2 people administrators?')).toBeVisible();
  expect(screen.getByText(/^Ann Lee, Bob Ray can then change any role/)).toBeVisible();
  expect(await isAdministrator(ann)).toBe(false);
  await press('Allow it');
  await waitFor(async () => expect(await isAdministrator(ann)).toBe(true));
});

it('asks before I assign my own administration away', async () => {
  const company = await foundCompany();
  await company.hire('Cy Old', { role: 'Administrator' });
  await openApp(company.admin, 'organization/roles');

  await assign('Editor', () => press(/Ada Admin/, 'checkbox'));
  await screen.findByText('Stop managing the organization?');
  await press('Cancel');

  await screen.findByRole('button', { name: 'Assign', disabled: false });
  expect(await isAdministrator(company.admin)).toBe(true);
});

it('refuses the last administrator without asking first', async () => {
  await openApp((await foundCompany()).admin, 'organization/roles');

  const switches = within(await screen.findByLabelText('Administrator'));
  fireEvent.press(switches.getByText('Manage the organization'));

  expect(await screen.findByText(/^This would leave nobody to manage/)).toBeVisible();
});

it('takes the only match on Enter in a wide window, also before the answer has come', async () => {
  const company = await foundCompany();
  await company.hire('Ann Lee');
  await company.hire('Ann Ray');
  setDisplay({ width: 1200, height: 800, fontScale: 1, insets: {}, keyboard: 0 });
  await openApp(company.admin, 'organization/roles');
  await press('Actions for Editor');
  await press('Assign people');
  await press(/^People:/);

  for (const name of ['ada', 'ann r']) {
    fireEvent.changeText(screen.getByLabelText('Search people'), name);
    fireEvent(screen.getByLabelText('Search people'), 'submitEditing');
  }

  await screen.findByRole('checkbox', { name: /Ann Ray/, checked: true });
  expect(screen.getByText('2 chosen')).toBeVisible();
  expect(screen.getByLabelText('Search people')).toHaveDisplayValue('');
});
