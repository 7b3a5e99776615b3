import type { Settings, SettingsEdit } from '@office/core/settings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import { useSave } from '@/hooks/useSave';
import { settingsService } from '../services/settings';

const SETTINGS_KEY = ['settings'];

export function useSettings(): UseQueryResult<Settings> {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => settingsService.get(),
    meta: { watches: ['settings'] },
  });
}

export function useEditSettings(): Mutation<SettingsEdit, Settings> {
  return useSave(
    () => SETTINGS_KEY,
    ['settings'],
    (body) => settingsService.edit({ body }),
    // One at a time, so that quick taps are stored in their order.
    { scope: { id: 'settings' } },
  );
}
