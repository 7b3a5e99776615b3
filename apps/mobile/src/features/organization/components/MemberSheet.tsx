import { tidy } from '@office/core/common';
import type { Member } from '@office/core/organization';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch, type Search } from '@/hooks/useSearch';
import { useWhenAnswered } from '@/hooks/useWhenAnswered';
import { useIsWideWindow } from '@/theme';

import { useMembers } from '../hooks/members';
import { MemberChoices, type MemberChoicesProps } from './MemberChoices';
import { PickerSheet, type PickerProps } from './PickerSheet';

interface MemberSheetProps extends PickerProps, MemberChoicesProps {
  search: Search;
  /** Stands between the search box and the list. */
  children?: ReactNode;
}

export function MemberSheet({
  search,
  members,
  chosenIds,
  onChoose,
  children,
  ...picker
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation('organization');
  const { multiple, onClose } = picker;
  const isWide = useIsWideWindow();
  // Enter may come before the answer to what was typed.
  const [entered, setEntered] = useState<string>();

  function choose(member: Member): void {
    if (!multiple) onClose();
    onChoose(member);
  }

  useWhenAnswered(members, entered === search.query, ([match, another]) => {
    setEntered(undefined);
    if (!match || another) return;
    if (!multiple || !chosenIds.includes(match.id)) choose(match);
    // The next name may be begun already.
    search.setTyped(tidy(search.typed).replace(search.query, ''));
  });

  return (
    <PickerSheet
      {...picker}
      search={search}
      searchLabel={t('search.label')}
      underSearch={children}
      // On a phone that key only puts the keyboard away.
      onSubmit={isWide ? () => setEntered(tidy(search.typed)) : undefined}
    >
      <MemberChoices
        members={members}
        multiple={multiple}
        chosenIds={chosenIds}
        onChoose={choose}
      />
    </PickerSheet>
  );
}

/** Offers every colleague but those in `without`. */
export function ColleagueSheet({
  without,
  ...sheet
}: Omit<MemberSheetProps, 'search' | 'members'> & { without?: string[] }): ReactElement {
  const search = useSearch();
  const members = useMembers({ q: search.query }, without);
  return <MemberSheet {...sheet} search={search} members={members} />;
}
