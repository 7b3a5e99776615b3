import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { Routes } from './routes';
import { featureScreens, tabs } from './screens';

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    screens: {
      SignIn: 'sign-in',
      Opening: 'opening',
      Join: 'join',
      Tabs: { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(Object.entries(featureScreens).map(([name, { path }]) => [name, path])),
    },
  },
};
