import type { Instant } from '@office/core/common';
import {
  ProposedTime,
  SLOT_SEARCH_DAYS,
  type ScheduleItemDetail,
  type Span,
  type TimeCheck,
} from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, Loaded, nameOf, Section, Stack, Text } from '@/components/common';
import type { CheckedForm } from '@/components/form';
import { deviceZone, formatSpan } from '@/i18n/dates';

import { useTimeCheck } from '../hooks/availability';
import { enter, type ItemValues } from '../itemValues';
import { describeTimeIn } from '../wording';

const NAMES_SHOWN = 8;
const OBSTACLES = [
  { presence: 'busy', tone: 'overdue', icon: 'close-circle-outline' },
  { presence: 'offHours', tone: 'toDo', icon: 'moon-outline' },
] as const;

function Verdict({ people }: Pick<TimeCheck, 'people'>): ReactElement {
  const { t } = useTranslation('schedule');
  if (people.every(({ presence }) => presence === 'free')) {
    return <Banner tone="done" icon="checkmark-circle-outline" message={t('findTime.free')} />;
  }

  function list(all: string[]): string {
    const names = all.slice(0, NAMES_SHOWN).join(', ');
    const count = all.length - NAMES_SHOWN;
    return count > 0 ? t('findTime.andOthers', { names, count }) : names;
  }

  return (
    <>
      {OBSTACLES.map(({ presence, ...look }) => {
        const names = people
          .filter((one) => one.presence === presence)
          .map(({ member }) => nameOf(member));
        return (
          names.length > 0 && (
            <Banner
              key={presence}
              {...look}
              message={t(`findTime.${presence}`, { names: list(names) })}
            />
          )
        );
      })}
    </>
  );
}

/** Blank when everyone is in the device's own zone. */
function localTimes({ people }: TimeCheck, instant: Instant): string {
  const zones = new Set(
    people.map(({ timeZone }) => timeZone).filter((zone) => zone !== deviceZone),
  );
  return [...zones].map((zone) => describeTimeIn(instant, zone)).join('\n');
}

function Findings({
  proposed,
  onChoose,
}: {
  proposed: ProposedTime;
  onChoose: (slot: Span) => void;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const query = useTimeCheck(proposed);
  return (
    <Loaded query={query}>
      {(check) => (
        <Stack gap="small" aria-busy={query.isPlaceholderData}>
          <Verdict people={check.people} />
          {localTimes(check, proposed.from) ? (
            <Text>{localTimes(check, proposed.from)}</Text>
          ) : null}
          <Text color="muted">
            {check.slots.length > 0
              ? t('findTime.slots')
              : t('findTime.none', { days: SLOT_SEARCH_DAYS })}
          </Text>
          {check.slots.map((slot, index) => (
            <ListRow
              key={index}
              lead="time-outline"
              title={formatSpan(slot.startAt, slot.endAt)}
              detail={localTimes(check, slot.startAt)}
              onPress={() => onChoose(slot)}
            />
          ))}
        </Stack>
      )}
    </Loaded>
  );
}

interface FindTimeProps {
  form: CheckedForm<ItemValues>;
  stored?: ScheduleItemDetail;
}

export function FindTime({ form, stored }: FindTimeProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const [startAt, endAt, allDay, chosenIds] = useWatch({
    control: form.control,
    name: ['startAt', 'endAt', 'allDay', 'participantIds'],
  });
  const participantIds = chosenIds.filter(
    (id) =>
      !stored?.participants.some(({ member }) => member.id === id && member.status === 'removed'),
  );
  const proposed = ProposedTime.safeParse({
    from: startAt,
    to: endAt,
    participantIds,
    itemId: stored?.id,
  }).data;
  if (!proposed || allDay || participantIds.length === 0) return null;

  return (
    <Section title={t('findTime.title')}>
      <Findings proposed={proposed} onChoose={(slot) => enter(form, slot)} />
    </Section>
  );
}
