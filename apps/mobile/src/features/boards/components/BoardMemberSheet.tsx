import type { Member } from '@office/core/organization';
import type { ReactElement, ReactNode } from 'react';

import { MemberSheet } from '@/features/organization';
import { useSearch } from '@/hooks/useSearch';

import { useBoardMembers } from '../hooks/boards';

interface BoardMemberSheetProps {
  boardId: string;
  /** Leaves out those who only view it. */
  working?: boolean;
  title: string;
  chosenId: string | null;
  onChoose: (member: Member) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Picks one of the people who see a board. */
export function BoardMemberSheet({
  boardId,
  working,
  chosenId,
  ...sheet
}: BoardMemberSheetProps): ReactElement {
  const search = useSearch();
  const members = useBoardMembers(boardId, search.query, working);
  return (
    <MemberSheet
      {...sheet}
      search={search}
      members={members}
      chosenIds={chosenId ? [chosenId] : []}
    />
  );
}
