import { tidy } from '@office/core/common';
import type { Member } from '@office/core/organization';
import type { ReactElement, ReactNode } from 'react';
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
  const { typed, setTyped, entered, setEntered } = search;

  function choose(member: Member): void {
    if (!multiple) onClose();
    onChoose(member);
  }

  /** Frees the box at once, since the next name may be typed before this one's answer comes. */
  function enter(): void {
    if (!tidy(typed)) return;
    setEntered([...entered, tidy(typed)]);
    setTyped('');
  }

  useWhenAnswered(members, entered.length, ([match, another]) => {
    if (!match || another) {
      setTyped([...entered, typed].join(' ').trimEnd());
      return setEntered([]);
    }
    setEntered(entered.slice(1));
    if (!multiple || !chosenIds.includes(match.id)) choose(match);
  });

  return (
    <PickerSheet
      {...picker}
      search={search}
      searchLabel={t('search.label')}
      underSearch={children}
      // On a phone that key only puts the keyboard away.
      onSubmit={isWide ? enter : undefined}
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
