import { useRoute } from '@react-navigation/native';
import { createContext, use } from 'react';

import type { TabName } from './routes';
import { useAppNavigation } from './useAppNavigation';
import { useWhenInView } from './useWhenInView';

export const CurrentTab = createContext<TabName>('Schedule');

/** Goes back, or to the screen's tab when the app was opened on this screen. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const tab = use(CurrentTab);
  const whenInView = useWhenInView();

  function goBack(): void {
    // Not `canGoBack`, which counts a panel that is open beside this screen.
    if (navigation.getState().routes[0]?.key === key) navigation.replace('Tabs', { screen: tab });
    else navigation.goBack();
  }

  // From a screen that is covered or gone, going back would close another one.
  return () => void whenInView(goBack);
}
