import type { ReactNode } from 'react';

import { isGone, NotLoaded, type LoadedProps } from '@/components';

import { StackScreen } from './Screen';

/** For a screen about one thing: until it is there, says why not, and offers the way back. */
export function LoadedScreen<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined && !isGone(query)) return children(query.data);
  return (
    <StackScreen>
      <NotLoaded query={query} />
    </StackScreen>
  );
}
