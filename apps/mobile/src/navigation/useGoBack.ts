import { createContext, use } from 'react';

import type { TabName } from './screenTable';
import { useAppNavigation } from './useAppNavigation';

export const CurrentTab = createContext<TabName>('Schedule');

/** Goes back, or to the screen's tab when the app was opened on this screen. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const tab = use(CurrentTab);
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs', { screen: tab });
}
