import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { endSession, useSession } from '@/api/session';
import { pause } from '@/api/waiting';
import { App } from '@/App';
import { hideToast } from '@/components';
import { rereadClock } from '@/i18n/clock';
import { tokenStore } from '@/platform/tokenStore';

import { foundCompany as foundCompanyOn } from '../../../server/src/testing/company';
import { phone } from './phone';

const url = process.env.STAND_IN_URL;
const silenced = [];

/** The real server on an in-memory database, behind a switch. */
export const standIn = {
  url,
  async send(path, { method, headers, body }) {
    const reply = await axios({
      url: url + path,
      method,
      headers,
      data: body,
      responseType: 'text',
      validateStatus: null,
    });
    return { status: reply.status, text: async () => reply.data };
  },
  codeFor: async (email) =>
    (await axios.get(`${url}/stand-in/code`, { params: { email } })).data.code,
  /**
   * Answers a person's requests with 401, 403, 409 or 'timeout', until switched to null. With
   * 'lost', their next write is stored and its reply is dropped.
   */
  switchTo(person, fault) {
    if (fault === 'timeout') silenced.push(person);
    return axios.put(`${url}/stand-in/fault`, { token: person.token, fault });
  },
};

export const foundCompany = (name?) => foundCompanyOn(standIn, name);

/** Starts the whole app at a link, signed in as `person` unless that is null. */
export async function openApp(person, path = '', { server = url, linkDelay = 0 } = {}) {
  if (person) await tokenStore.write(person.token);
  useSession.setState({ restored: false, server });
  const link = () => pause(linkDelay).then(() => `officecollab://${path}`);
  jest.spyOn(Linking, 'getInitialURL').mockImplementation(link);
  render(<App />);
  // A tab has the first, and any other screen the second.
  if (person?.id) await screen.findAllByLabelText(/^(My profile|Back)$/);
  else await screen.findAllByRole('heading');
}

/** As when the system ends the app: its memory is lost, and what it stored stays. */
export async function closeApp() {
  await cleanupAsync();
  await queryClient.cancelQueries();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  queryClient.clear();
  useSession.setState({ restored: false });
  await AsyncStorage.multiSet(stored);
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

configure({ asyncUtilTimeout: 40_000 });

// Replies come from a real server in their own time, so updates can't all happen inside `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  await cleanupAsync();
  // A request that ended after its file would find the modules gone. A refusal ends the held ones.
  for (const person of silenced.splice(0)) {
    await standIn.switchTo(person, 403);
    await standIn.switchTo(person, null);
  }
  while (queryClient.isMutating() > 0) await pause(10);
  await endSession();
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  hideToast();
  await AsyncStorage.clear();
  phone.reset();
  rereadClock();
});
