import { startTransition, useEffect } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Names the screen in the browser's tab, history and bookmarks. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    // It draws the navigator again, which can wait until the screen is painted.
    if (title) startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);
}
