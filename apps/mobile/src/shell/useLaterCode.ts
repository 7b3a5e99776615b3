import { DAY } from '@office/core/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { i18n } from '@/i18n';

import type * as DragViews from './dragViews';
import type * as Entrance from './entrance';
import type * as Screens from './laterScreens';

export interface LaterCode {
  entrance: typeof Entrance;
  screens: typeof Screens;
  dragViews: typeof DragViews;
}

const LOADERS: { [Name in keyof LaterCode]: () => Promise<LaterCode[Name]> } = {
  entrance: () => import(/* webpackChunkName: 'entrance' */ './entrance'),
  async screens() {
    const screens = import(/* webpackChunkName: 'screens' */ './laterScreens');
    // Signing out works offline, and leads to the entrance.
    await Promise.all([screens, LOADERS.entrance()]);
    return screens;
  },
  dragViews: () => import(/* webpackChunkName: 'dragViews' */ './dragViews'),
};

/**
 * Code that a browser loads after the first screen. Not `lazy`, which holds a view back for 300 ms
 * even when its code has already arrived.
 */
export function useLaterCode<Name extends keyof LaterCode>(
  name: Name,
  enabled = true,
): UseQueryResult<LaterCode[Name]> {
  return useQuery<LaterCode[Name]>({
    queryKey: ['code', name],
    queryFn: () =>
      LOADERS[name]().catch((cause: unknown) => {
        throw new Error(i18n.t('offline.failure'), { cause });
      }),
    enabled,
    // Offline, the service worker has the file.
    networkMode: 'always',
    staleTime: 'static',
    gcTime: DAY,
  });
}
