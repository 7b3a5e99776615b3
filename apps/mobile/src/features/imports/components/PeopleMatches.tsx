import type { BoardImportReport } from '@office/core/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Section, Text } from '@/components';
import { ColleagueSheet, useMembership } from '@/features/organization';

interface PeopleMatchesProps {
  report: BoardImportReport;
  /** Without an id, the person at that position is nobody here. */
  onMatch: (position: number, memberId?: string) => void;
}

/** Which colleague each person in a file is taken for. On a personal board that can only be me. */
export function PeopleMatches({ report, onMatch }: PeopleMatchesProps): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'board.people' });
  const { member: me } = useMembership();
  const [open, setOpen] = useState(-1);
  const { people, kind } = report;
  const isPersonal = kind === 'personal';
  const asked = people[open];

  return (
    <Section title={t('title')}>
      <Text color="muted">{t(isPersonal ? 'personalHint' : 'hint')}</Text>
      {people.map(({ name, member }, position) => (
        <ListRow
          writes
          key={name}
          lead={member ? 'checkmark-circle-outline' : 'help-circle-outline'}
          title={name}
          detail={member ? t('matched', { name: member.displayName }) : t('unmatched')}
          onPress={() => (isPersonal ? onMatch(position, me.id) : setOpen(position))}
        >
          {member && (
            <IconButton
              writes
              icon="close-circle"
              color="muted"
              label={t('unmatch', { name })}
              onPress={() => onMatch(position)}
            />
          )}
        </ListRow>
      ))}
      {asked && (
        <ColleagueSheet
          title={t('question', { name: asked.name })}
          chosenIds={asked.member ? [asked.member.id] : []}
          onChoose={({ id }) => onMatch(open, id)}
          onClose={() => setOpen(-1)}
        />
      )}
    </Section>
  );
}
