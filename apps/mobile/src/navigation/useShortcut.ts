import { use, useEffect } from 'react';

import { onKey } from '@/platform/keys';

import { InView } from './panes';

/** Binds a key for as long as there is an action and its screen is in view. */
export function useShortcut(key: string, action: (() => void) | undefined): void {
  const inView = use(InView);
  useEffect(() => (action && inView ? onKey(key, action) : undefined), [key, action, inView]);
}
