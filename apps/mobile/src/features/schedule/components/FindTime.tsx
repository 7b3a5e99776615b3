import type { Instant } from '@office/core/common';
import {
  nearestOccurrence,
  ProposedTime,
  rangeOf,
  SLOT_SEARCH_DAYS,
  type ScheduleItemDetail,
  type Span,
} from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow, Loaded, Section, Stack, Text } from '@/components';
import type { CheckedForm } from '@/components/form';
import { useNow } from '@/hooks/useNow';
import { deviceZone, formatSpan } from '@/i18n/dates';

import { useOutlook, type Outlook, type Plan } from '../hooks/availability';
import { useEnteredSeries } from '../hooks/enteredTiming';
import { enter, type ItemValues } from '../itemValues';
import { describeTimeIn } from '../wording';
import { Verdict } from './Verdict';

type OnChoose = (times: Span) => void;

/** Empty when everyone is in the device's own zone. */
function localTimes({ people }: Outlook, instant: Instant): string[] {
  const zones = new Set(people.map(({ timeZone }) => timeZone));
  zones.delete(deviceZone);
  return [...zones].map((zone) => describeTimeIn(instant, zone));
}

function Slots({ outlook, onChoose }: { outlook: Outlook; onChoose: OnChoose }): ReactElement {
  const { t } = useTranslation('schedule');
  const { slots } = outlook;
  return (
    <>
      <Text color="muted">
        {slots.length > 0 ? t('findTime.slots') : t('findTime.none', { days: SLOT_SEARCH_DAYS })}
      </Text>
      {slots.map(({ startAt, endAt, first, clashes }, row) => {
        const count = new Set(clashes.flatMap(({ dates }) => dates)).size;
        const warning = count > 0 ? t('findTime.slotClashes', { count }) : [];
        return (
          <ListRow
            key={row}
            lead={count > 0 ? 'warning-outline' : 'time-outline'}
            title={formatSpan(startAt, endAt)}
            detail={localTimes(outlook, startAt).concat(warning).join('\n')}
            onPress={() => onChoose(first)}
          />
        );
      })}
    </>
  );
}

function Findings({ plan, onChoose }: { plan: Plan; onChoose: OnChoose }): ReactElement {
  const query = useOutlook(plan);
  return (
    <Loaded query={query}>
      {(outlook) => (
        <Stack gap="small" aria-busy={query.isPlaceholderData}>
          <Verdict outlook={outlook} />
          {localTimes(outlook, plan.proposed.from).map((time) => (
            <Text key={time}>{time}</Text>
          ))}
          <Slots outlook={outlook} onChoose={onChoose} />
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
  const now = useNow();
  const series = useEnteredSeries(form, stored);
  const participantIds = useWatch({ control: form.control, name: 'participantIds' }).filter(
    (id) =>
      !stored?.participants.some(({ member }) => member.id === id && member.status === 'removed'),
  );
  if (!series || series.allDay || participantIds.length === 0) return null;
  const next = rangeOf(nearestOccurrence(series, now));
  const proposed = ProposedTime.safeParse({ ...next, participantIds, itemId: stored?.id }).data;
  if (!proposed) return null;

  return (
    <Section title={t('findTime.title')}>
      <Findings plan={{ proposed, series, stored }} onChoose={(times) => enter(form, times)} />
    </Section>
  );
}
