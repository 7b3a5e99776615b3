import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { closeApp, fill, foundCompany, openApp, press, standIn } from '@/testing/app';

import { signInService } from '../services/signIn';

async function askForCode({ email }) {
  await fill('E-mail address', email);
  await press('Send me a code');
  await screen.findByText('Enter your code');
}

it('is still on the code step when the system has ended the app meanwhile', async () => {
  const { admin } = await foundCompany();
  await openApp(null);
  await askForCode(admin);

  await closeApp();
  await openApp(null);
  await fill('Code', await standIn.codeFor(admin.email));

  expect(await screen.findByLabelText('My profile')).toBeOnTheScreen();
});

it('takes a code in full-width digits', async () => {
  const { admin } = await foundCompany();
  await openApp(null);
  await askForCode(admin);

  const code = await standIn.codeFor(admin.email);
  await fill('Code', Array.from(code, (digit) => '０１２３４５６７８９'[digit]).join(''));

  expect(await screen.findByLabelText('My profile')).toBeOnTheScreen();
});

it('tells the server at the next launch of a sign-out that it missed', async () => {
  const { admin } = await foundCompany();
  const sessionStatus = async () => (await admin.request('GET', '/me')).status;
  const revoke = jest.spyOn(signInService, 'revokeSession').mockRejectedValueOnce(new Error());
  await openApp(admin, 'settings');
  await press('Sign out');
  await waitFor(() => expect(revoke).toHaveBeenCalled());
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(admin.token);
  expect(await sessionStatus()).toBe(200);

  await closeApp();
  await openApp(null);

  await waitFor(async () => expect(await sessionStatus()).toBe(401));
});
