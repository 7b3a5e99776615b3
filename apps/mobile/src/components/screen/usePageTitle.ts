import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Names the screen in the browser's tab, history and bookmarks. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
