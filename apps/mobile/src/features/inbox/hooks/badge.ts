import { useEffect } from 'react';

import { showBadge } from '@/platform/badge';

import { useUnreadCount } from './notices';

export function useUnreadBadge(): void {
  const count = useUnreadCount();
  useEffect(() => showBadge(count), [count]);
  useEffect(() => () => showBadge(0), []);
}
