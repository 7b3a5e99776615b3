import type { Settings, SettingsEdit } from '@office/core/settings';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient, type Mutation } from '@/api/queryClient';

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
  return useMutation({
    mutationFn: (body) => settingsService.edit({ body }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    // One at a time, so that quick taps are stored in their order.
    scope: { id: 'settings' },
    meta: { changes: ['settings'] },
  });
}
