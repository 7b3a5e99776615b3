import { scheduleApi } from '@office/core/schedule';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { closeApp, foundCompany, openApp } from '@/testing/app';

import { http } from './http';
import { serviceFor } from './service';

const schedule = serviceFor(scheduleApi);
const item = { params: { id: '00000000-0000-4000-8000-000000000000' }, query: {} };

async function failureWith(data, request) {
  const answer = async (config) => ({ status: 200, headers: {}, data, config });
  const adapter = jest.replaceProperty(http.defaults, 'adapter', answer);
  const failure = await request(item).catch((error) => error);
  adapter.restore();
  return failure;
}

it.each(['get', 'remove'])('takes a web page in answer to %s for being offline', async (name) => {
  expect(await failureWith('<html>Welcome</html>', schedule[name])).toMatchObject({
    code: 'unreachable',
  });
  expect(onlineManager.isOnline()).toBe(false);
});

it('gives no reply that does not fit its contract', async () => {
  expect(await failureWith('{"title":7}', schedule.get)).toMatchObject({ code: 'unreadable' });
});

it.each([
  ['the whole app', '["me"]'],
  ['one screen', '["roles"]'],
])('opens although cached data keeps %s from being drawn', async (_what, queryHash) => {
  const { admin } = await foundCompany();
  await openApp(admin, 'organization/roles');
  await screen.findByText('Team lead');
  await closeApp();
  const key = `cache:query-${queryHash}`;
  const entry = JSON.parse(await AsyncStorage.getItem(key));
  entry.state.data = '<html>Welcome</html>';
  await AsyncStorage.setItem(key, JSON.stringify(entry));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await openApp(admin, 'organization/roles');

  expect(await screen.findByText('Team lead')).toBeOnTheScreen();
  logged.mockRestore();
});
