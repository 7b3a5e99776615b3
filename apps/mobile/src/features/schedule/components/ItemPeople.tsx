import type { PlainDate } from '@office/core/common';
import { headCountOf } from '@office/core/organization';
import type { Participant, ScheduleItemDetail } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, nameOf, PersonRow, Pill, Section, Text } from '@/components';
import { useDepartments } from '@/features/organization';
import { compareNames, inAList, inOneLine } from '@/i18n/lines';
import { useProfileOpener } from '@/navigation/useProfileOpener';

/** Few enough that the notes beneath stay within reach. */
const SHOWN_AT_FIRST = 3;
const REPLIES = [
  { reply: 'yes', tone: 'done' },
  { reply: 'maybe', tone: 'inProgress' },
  { reply: 'skips', tone: 'toDo' },
  { reply: 'no', tone: 'overdue' },
  { reply: 'none', tone: 'neutral' },
] as const;

function replyFor(
  date: PlainDate,
  { answer, skippedDates }: Participant,
): (typeof REPLIES)[number]['reply'] {
  return answer !== 'no' && skippedDates.includes(date) ? 'skips' : (answer ?? 'none');
}

function InvitedDepartments({ ids }: { ids: string[] }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const invited = useDepartments().data?.filter(({ id }) => ids.includes(id));
  if (!invited) return null;
  return (
    <ListRow
      lead="git-network-outline"
      title={inAList(invited.map(({ name }) => name))}
      detail={t('people', { count: headCountOf(invited) })}
    />
  );
}

/** The owner, then the participants by what they answered for one date. */
export function ItemPeople({
  item,
  date,
}: {
  item: ScheduleItemDetail;
  date: PlainDate;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const openerOf = useProfileOpener();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);

  const groups = REPLIES.map(({ reply, tone }) => ({
    tone,
    answer: t(`answers.${reply}`),
    people: item.participants
      .filter((participant) => replyFor(date, participant) === reply)
      .map(({ member }) => member)
      .sort((one, other) => compareNames(nameOf(one), nameOf(other))),
  })).filter(({ people }) => people.length > 0);
  const rows = groups.flatMap(({ people, ...pill }) =>
    people.map((person) => ({ person, ...pill })),
  );

  return (
    <Section title={t('fields.participants')}>
      {groups.length > 0 && (
        <Text color="muted">
          {inOneLine(
            ...groups.map(({ answer, people }) => t('tally', { answer, count: people.length })),
          )}
        </Text>
      )}
      <PersonRow person={item.owner} onPress={openerOf(item.owner)}>
        <Pill label={t('owner')} tone="accent" />
      </PersonRow>
      {item.everyone && <ListRow lead="business-outline" title={t('groups.everyone')} />}
      {item.departmentIds.length > 0 && <InvitedDepartments ids={item.departmentIds} />}
      {rows.slice(0, limit).map(({ person, answer, tone }) => (
        <PersonRow key={person.id} person={person} onPress={openerOf(person)}>
          <Pill label={answer} tone={tone} />
        </PersonRow>
      ))}
      {rows.length > limit && (
        <Button
          kind="quiet"
          label={t('showMore', { count: rows.length - limit })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Section>
  );
}
