import { CARD_FIELDS, DateOrder, type BoardImportReport } from '@office/core/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Choice, Section } from '@/components';
import { useMembership } from '@/features/organization';

import type { BoardChoices } from '../hooks/board';
import { ColumnChoices } from './ColumnChoices';
import { PeopleMatches } from './PeopleMatches';

interface BoardPreviewProps {
  report: BoardImportReport;
  choices: BoardChoices;
  onChange: (choices: BoardChoices) => void;
}

/** These go by position, so they lapse when other rows or columns are read. */
const AS_SUGGESTED = { doneLists: undefined, person: undefined };

/** Where the cards go and who will see them, and the question that some rows wait for. */
export function BoardDestination({ report, choices, onChange }: BoardPreviewProps): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'board' });
  const { boardId, name, added, people, ambiguousDate } = report;
  const colleagueIds = new Set(people.flatMap(({ member }) => member?.id ?? []));
  colleagueIds.delete(useMembership().member.id);
  const count = colleagueIds.size;
  const isNew = choices.insteadOf !== undefined;
  const ofNew = count > 0 ? t('shared', { name, count }) : t('unshared', { name });

  return (
    <>
      {(boardId !== null || added > 0) && (
        <Banner
          tone="info"
          icon="albums-outline"
          message={boardId ? t('earlier', { name }) : ofNew}
        />
      )}
      {(boardId !== null || isNew) && (
        <Choice
          writes
          role="switch"
          label={t('asNew')}
          checked={isNew}
          onChange={() =>
            onChange({ insteadOf: isNew ? undefined : (boardId ?? undefined), ...AS_SUGGESTED })
          }
        />
      )}
      {ambiguousDate !== null && (
        <Section title={t('dateOrder.question', { date: ambiguousDate })}>
          <View role="radiogroup">
            {DateOrder.options.map((dateOrder) => (
              <Choice
                writes
                key={dateOrder}
                role="radio"
                label={t(`dateOrder.${dateOrder}`)}
                checked={choices.dateOrder === dateOrder}
                onChange={() => onChange({ dateOrder, ...AS_SUGGESTED })}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

function DoneLists({ report: { lists }, onChange }: BoardPreviewProps): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'board' });

  function tick(ticked: number, isNowDone: boolean): void {
    const done = lists.flatMap(({ isDone }, at) =>
      (at === ticked ? isNowDone : isDone) ? at : [],
    );
    onChange({ doneLists: done.join() });
  }

  return (
    <Section title={t('doneLists')}>
      <View>
        {lists.map(({ name, isDone }, position) => (
          <Choice
            writes
            key={name}
            role="checkbox"
            label={name}
            checked={isDone}
            onChange={(checked) => tick(position, checked)}
          />
        ))}
      </View>
    </Section>
  );
}

export function BoardPreview(props: BoardPreviewProps): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'board' });
  const { report, choices, onChange } = props;
  const { added, boardId, people, columns } = report;

  function match(position: number, memberId = ''): void {
    const others = choices.person?.filter((given) => !given.startsWith(`${position}:`)) ?? [];
    onChange({ person: [...others, `${position}:${memberId}`] });
  }

  return (
    <>
      {added > 0 && !boardId && <DoneLists {...props} />}
      {added > 0 && people.length > 0 && <PeopleMatches report={report} onMatch={match} />}
      {columns.length > 0 && (
        <ColumnChoices
          columns={columns}
          fields={CARD_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) }))}
          onChange={(choice) => onChange({ columns: choice, ...AS_SUGGESTED })}
        />
      )}
    </>
  );
}
