import { matchesSearch, MINUTE } from '@office/core/common';
import type { Member } from '@office/core/organization';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { membersService, useMembership } from '@/features/organization';
import { useIsWide } from '@/theme';

import { threadService } from '../services/threads';
import type { ThreadRef } from './entries';

// A phone has room for few between its header and its keyboard.
const SHOWN = { narrow: 3, wide: 6 };

async function findMentionable(thread: ThreadRef | undefined, q: string): Promise<Member[]> {
  const query = { q, namesOnly: true };
  const { items } = await (thread
    ? threadService(thread.kind).mentionable({ params: { id: thread.subjectId }, query })
    : membersService.list({ query }));
  return items;
}

/** Whom a name being typed may mean: of those who see the thread or, with none yet, of everyone. */
export function useSuggestions(thread: ThreadRef | undefined, name: string | null): Member[] {
  const { member: me } = useMembership();
  const shown = SHOWN[useIsWide() ? 'wide' : 'narrow'];
  const { data = [], isPlaceholderData } = useQuery({
    queryKey: ['mentionable', thread?.subjectId, name],
    queryFn: () => findMentionable(thread, name ?? ''),
    enabled: name !== null,
    gcTime: MINUTE,
    placeholderData: keepPreviousData,
    meta: { watches: ['member', 'board'] },
  });
  if (name === null) return [];
  // The answer to an earlier keystroke shows meanwhile, as far as it still fits.
  const fits = ({ displayName, secondName }: Member): boolean =>
    !isPlaceholderData || matchesSearch(`${displayName} ${secondName}`, name);
  return data.filter((member) => member.id !== me.id && fits(member)).slice(0, shown);
}
