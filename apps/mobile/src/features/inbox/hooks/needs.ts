import { MINUTE } from '@office/core/common';
import type { NeedPage } from '@office/core/inbox';
import { useQuery } from '@tanstack/react-query';

import type { ChangePattern } from '@/api/watches';

import { inboxService } from '../services/inbox';

// Every app that shows Schedule has this query, so it watches nothing that colleagues do all day.
const WATCHED: ChangePattern[] = [
  'scheduleItem',
  'myTask',
  'myActivity',
  'board',
  'articleReading',
  { kind: 'article', ifShown: true, countsOnly: false },
  { kind: 'activity', ifShown: true, countsOnly: false },
];

/** The first of the things that wait for me, and how many there are. */
export function useNeeds(): NeedPage | undefined {
  return useQuery({
    queryKey: ['inbox', 'needs'],
    queryFn: () => inboxService.needs({ query: {} }),
    // No event tells that a day has begun, or that an activity has ended.
    refetchInterval: 10 * MINUTE,
    meta: { watches: WATCHED },
  }).data;
}
