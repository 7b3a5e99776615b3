import { DAY } from '@office/core/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/common';

import type * as DragViews from './dragViews';

/** Not `lazy`, which holds a view back for 300 ms even when its code has already arrived. */
function useDragViews(): UseQueryResult<typeof DragViews> {
  return useQuery({
    queryKey: ['dragViews'],
    queryFn: () => import('./dragViews'),
    // Offline, the service worker has the file.
    networkMode: 'always',
    staleTime: 'static',
    gcTime: DAY,
  });
}

/** Loads the views ahead of their first use. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  useDragViews();
  return children;
}

export const BoardColumns: typeof DragViews.BoardColumns = (props) => (
  <Loaded query={useDragViews()}>{(views) => <views.BoardColumns {...props} />}</Loaded>
);

export const TimeGrid: typeof DragViews.TimeGrid = (props) => (
  <Loaded query={useDragViews()}>{(views) => <views.TimeGrid {...props} />}</Loaded>
);
