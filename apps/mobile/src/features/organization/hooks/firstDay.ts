import type { ArticleSummary } from '@office/core/articles';
import type { Board } from '@office/core/boards';
import { DAY, shiftInstant } from '@office/core/common';
import { headCountOf } from '@office/core/organization';
import type { ListedOccurrence } from '@office/core/schedule';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '../components/MembershipProvider';
import { firstDayService, invitationsService } from '../services/organization';
import { useStructure } from './departments';

const MOST_SHOWN = 5;
const DAYS_AHEAD = 31;

export type FirstStep = 'people' | 'departments' | 'place' | 'board' | 'article';

/** Whether each step is done, in their order. Nothing until that is known. */
export function useFirstSteps(): Record<FirstStep, boolean> | undefined {
  const { departmentId } = useMembership().member;
  const structure = useStructure().data;
  const { data: made } = useQuery({
    queryKey: ['firstSteps'],
    async queryFn() {
      const one = { query: { limit: 1 } };
      const lists = await Promise.all([
        invitationsService.list(one),
        firstDayService.boards(one),
        firstDayService.articles(one),
      ]);
      return lists.map(({ items }) => items.length > 0);
    },
    meta: { watches: ['invite', 'board', { kind: 'article', countsOnly: false }] },
  });
  if (!structure || !made) return undefined;

  const [invitation = false, board = false, article = false] = made;
  return {
    people: invitation || headCountOf(structure.tree) + structure.unplacedCount > 1,
    departments: structure.tree.length > 0,
    place: departmentId !== null,
    board,
    article,
  };
}

export interface Welcome {
  meetings: ListedOccurrence[];
  boards: Board[];
  mustReads: ArticleSummary[];
}

async function fetchWelcome(): Promise<Welcome> {
  const from = new Date().toISOString();
  const [{ items: occurrences }, boards, mustReads] = await Promise.all([
    firstDayService.occurrences({ query: { from, to: shiftInstant(from, DAYS_AHEAD * DAY) } }),
    firstDayService.boards({ query: { limit: MOST_SHOWN } }),
    firstDayService.articles({ query: { toConfirm: true, limit: MOST_SHOWN } }),
  ]);
  const meetings = occurrences.filter(
    (next) => occurrences.find(({ itemId }) => itemId === next.itemId) === next,
  );
  return {
    meetings: meetings.slice(0, MOST_SHOWN),
    boards: boards.items,
    mustReads: mustReads.items,
  };
}

/** The first few of what came with a newcomer's place. */
export function useWelcome(): UseQueryResult<Welcome> {
  return useQuery({
    queryKey: ['welcome'],
    queryFn: fetchWelcome,
    meta: {
      watches: ['scheduleItem', 'board', { kind: 'article', countsOnly: false }, 'articleReading'],
    },
  });
}
