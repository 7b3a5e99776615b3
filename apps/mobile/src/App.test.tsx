import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { http } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { refresh } from '@/api/refresh';
import { closeApp, fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { phone } from '@/testing/phone';

const REVIEW = {
  title: 'Review',
  description: 'Bring the figures',
  startAt: '2091-03-01T09:00:00.000Z',
  endAt: '2091-03-01T10:00:00.000Z',
  timeZone: 'UTC',
};

async function storedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function signIn({ email }) {
  await fill('E-mail address', email);
  await press('Send me a code');
  await screen.findByText('Enter your code');
  await fill('Code', await standIn.codeFor(email));
}

async function saveAgainst(person, fault) {
  await fill('Title', 'Budget review');
  await refresh(['organization']);
  await standIn.switchTo(person, fault);
  await press('Save');
}

let company, admin;

beforeEach(async () => {
  company = await foundCompany();
  admin = company.admin;
});

describe('a save that fails', () => {
  it('with 401 returns to Sign-in, and then to the text', async () => {
    await openApp(admin, 'schedule/new');
    await saveAgainst(admin, 401);
    await screen.findByText(/^Your session has ended/);
    expect(await storedText()).not.toContain('Acme Ops');

    await signIn(admin);

    expect(await screen.findByDisplayValue('Budget review')).toBeOnTheScreen();
  });

  it('with 401 shows its text to no other account', async () => {
    const colleague = await company.hire('Cy Colleague');
    await openApp(admin, 'schedule/new');
    await saveAgainst(admin, 401);

    await signIn(colleague);
    await press('New item');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
    expect(await storedText()).not.toContain('Budget review');
  });

  it.each([
    [403, 'You don’t have permission to do this.'],
    [409, 'Someone else changed this while you were editing.'],
  ])('with %i shows a toast and keeps the form filled', async (status, message) => {
    await openApp(admin, 'schedule/new');
    await saveAgainst(admin, status);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budget review');
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('by timing out turns edits off until the server answers again', async () => {
    await openApp(admin, 'schedule/new');
    const timeout = jest.replaceProperty(http.defaults, 'timeout', 2000);
    await saveAgainst(admin, 'timeout');

    await screen.findByText(/^The server can’t be reached/);
    timeout.restore();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await standIn.switchTo(admin, null);
    await press('Save');
    await screen.findByLabelText('New item');
    expect((await admin.get('/schedule/search?q=Budget')).items).toHaveLength(1);
  });
});

describe('the offline cache', () => {
  it('opens the app with the last-loaded data when the server is silent', async () => {
    const { id } = await admin.post('/schedule', REVIEW);
    await openApp(admin, `schedule/${id}`);
    await screen.findByText(REVIEW.description);
    await closeApp();

    await standIn.switchTo(admin, 'timeout');
    await openApp(admin, `schedule/${id}`);

    expect(await screen.findByText(REVIEW.description)).toBeOnTheScreen();
  });

  it('is dropped when the app opens on another session', async () => {
    const { admin: outsider } = await foundCompany('Other Ltd');
    await openApp(admin);
    await closeApp();
    expect(await storedText()).toContain('Acme Ops');

    await openApp(outsider);

    expect(screen.queryByText('Acme Ops')).toBeNull();
    expect(await storedText()).not.toContain(admin.id);
  });

  it('lets go of what the server says is gone', async () => {
    const { id } = await admin.post('/schedule', REVIEW);
    await openApp(admin, `schedule/${id}`);
    await screen.findByText(REVIEW.description);
    expect(await storedText()).toContain(REVIEW.description);

    await admin.delete(`/schedule/${id}`);

    await screen.findByText('No longer available');
    expect(await storedText()).not.toContain(REVIEW.description);
  });

  it('keeps within its budget by dropping the oldest data that is not in use', async () => {
    await openApp(admin);
    for (let page = 0; page < 10; page++) {
      queryClient.setQueryData([`page ${page}`], 'x'.repeat(400_000));
    }
    queryClient.setQueryData(['page too large'], 'x'.repeat(700_000));

    await waitFor(async () => {
      const keys = (await AsyncStorage.getAllKeys()).join();
      expect(keys.match(/page [\w ]+/g)).toEqual(['page 7', 'page 8', 'page 9']);
    });
    expect(await storedText()).toContain('Acme Ops');
  });
});

it('refetches only what a burst of changes affects, and not once for each', async () => {
  const { id } = await admin.post('/schedule', REVIEW);
  await openApp(admin, `schedule/${id}`);
  await screen.findByText(REVIEW.description);
  await admin.patch(`/schedule/${id}`, { title: 'Live' });
  await screen.findByText('Live');
  await refresh(['organization']);
  const request = jest.spyOn(http, 'request');

  const edits = Array.from({ length: 30 }, (_, room) => ({ location: `Room ${room}` }));
  await Promise.all(edits.map((edit) => admin.patch(`/schedule/${id}`, edit)));
  await admin.patch(`/schedule/${id}`, { title: 'Settled' });
  await screen.findByText('Settled');

  const urls = request.mock.calls.map(([{ url }]) => url);
  request.mockRestore();
  expect(urls).not.toContain('/me');
  expect(urls.filter((url) => url === `/schedule/${id}`).length).toBeLessThan(edits.length);
});

it('outlives a screen that fails to draw, and draws it again', async () => {
  await openApp(admin, 'organization/roles');
  await screen.findByText('Editor');
  await refresh(['organization']);
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  // The first time, fresh data mends it unasked.
  queryClient.setQueryData(['roles'], [null]);
  await waitFor(() => expect(queryClient.getQueryData(['roles']).length).toBeGreaterThan(1));
  await screen.findByText('Editor');

  queryClient.setQueryData(['roles'], [null]);
  await screen.findByText('This could not be shown');
  report.mockRestore();
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();

  await queryClient.refetchQueries({ queryKey: ['roles'] });
  await press('Retry');
  expect(await screen.findByText('Editor')).toBeOnTheScreen();
});

it('picks a date and a time with the system’s picker', async () => {
  async function pick(label, moment) {
    await press(new RegExp(`^${label}:`));
    await waitFor(() => phone.dialog ?? screen.UNSAFE_getByType(DateTimePicker));
    if (Platform.OS === 'android') {
      phone.dialog.shows = moment.getTime();
      await act(async () => phone.dialog.confirm());
    } else {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, moment);
      await press('Done');
    }
  }
  const [start, end] = [new Date(2091, 4, 6, 14, 30), new Date(2091, 4, 7, 8, 15)];
  await openApp(admin, 'schedule/new');

  await fill('Title', 'Night shift');
  await pick('Start date', start);
  await pick('Start time', start);
  await pick('End date', end);
  await pick('End time', end);
  await press('Save');

  await screen.findByLabelText('New item');
  expect((await admin.get('/schedule/search?q=Night')).items).toMatchObject([
    { startAt: start.toISOString(), endAt: end.toISOString() },
  ]);
});

it('asks for the server once, checks the address, and lets it be changed', async () => {
  await openApp(null, '', { server: null });
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await fill('Server address', standIn.url);
  await press('Continue');
  await screen.findByText('Use an address with https.');
  release.restore();

  await fill('Server address', 'not an address');
  await screen.findByText('Enter an address such as office.company.com.');
  // Without a scheme it is tried over HTTPS, which the stand-in does not speak.
  await fill('Server address', new URL(standIn.url).host);
  await press('Continue');
  await screen.findByText(/^No Company Office server answers there/);

  await fill('Server address', ` ${standIn.url}/join?code=ABCD2345 `);
  await press('Continue');
  await signIn(admin);
  await screen.findByText('Acme Ops');

  await closeApp();
  await openApp(admin, 'settings', { server: null });
  await press('Sign out');
  await press(/^Change server/);
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(standIn.url);
});
