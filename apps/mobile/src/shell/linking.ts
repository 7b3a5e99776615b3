import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

import { useSession } from '@/api/session';

import type { Routes } from '@/navigation/routes';
import { paths, tabs } from './paths';

/** A link stays in the address bar while it waits for a sign-in, so that a reload keeps it. */
function keepsAddress(screen: string | undefined): boolean {
  const isWaiting = screen === 'SignIn' || screen === 'Opening';
  return Platform.OS === 'web' && isWaiting && useSession.getState().endedBy !== 'member';
}

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  // By default, the link that started the app is dropped unless the phone names it within 150 ms.
  getInitialURL: () => Linking.getInitialURL(),
  getPathFromState: (state, config) =>
    keepsAddress(state.routes[0]?.name)
      ? window.location.pathname + window.location.search
      : getPathFromState(state, config),
  config: {
    screens: {
      SignIn: 'sign-in',
      Opening: 'opening',
      Join: 'join',
      Tabs: { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(Object.entries(paths).map(([name, { path }]) => [name, path])),
    },
  },
};
