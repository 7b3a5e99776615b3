import { settingsApi } from '@office/core/settings';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { serviceFor } from '@/api/service';
import { useLanguage } from '@/i18n/language';

import { sources } from '../services/sources';

const service = serviceFor({ edit: settingsApi.edit });

/**
 * Has e-mail written in the language that the app shows. The server is told once for each start
 * and each choice, so that two open devices in different languages don't take turns for ever.
 */
export function useMailLanguage(): void {
  const shown = useLanguage(({ language }) => language);
  const { data: settings, dataUpdatedAt, isFetchedAfterMount } = useQuery(sources.settings);
  const mailed = isFetchedAfterMount && settings?.language;
  const told = useRef<string>(undefined);

  useEffect(() => {
    if (!mailed || told.current === shown) return;
    const isNews = (told.current ?? mailed) !== shown;
    told.current = shown;
    // After a failure it is sent again when the settings are next loaded.
    if (isNews) service.edit({ body: { language: shown } }).catch(() => (told.current = undefined));
  }, [shown, mailed, dataUpdatedAt]);
}
