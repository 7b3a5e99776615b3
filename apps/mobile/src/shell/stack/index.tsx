import type { Route } from '@react-navigation/native';

export { createNativeStackNavigator as createStack } from '@react-navigation/native-stack';

// A native stack shows one screen at a time.
export const useListBesidePanel: (routes: Route<string>[]) => Route<string> | undefined = () =>
  undefined;
