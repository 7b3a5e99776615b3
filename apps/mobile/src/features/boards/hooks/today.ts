import type { Today } from '@office/core/boards';
import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';
import { firstDayOfWeek, localDateOf } from '@/i18n/dates';

/** The same object all day, so that what is drawn from it stays put. */
export function useToday(): Today {
  const date = localDateOf(useNow());
  return useMemo(() => ({ date, firstDayOfWeek }), [date]);
}
