import { createContext, use } from 'react';

import type { TabName } from './screenTable';
import { useAppNavigation } from './useAppNavigation';
import { useWhenInView } from './useWhenInView';

export const CurrentTab = createContext<TabName>('Schedule');

/** Goes back, or to the screen's tab when the app was opened on this screen. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const tab = use(CurrentTab);
  const whenInView = useWhenInView();
  // From a screen that is covered or gone, going back would close another one.
  return () =>
    void whenInView(() =>
      navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs', { screen: tab }),
    );
}
