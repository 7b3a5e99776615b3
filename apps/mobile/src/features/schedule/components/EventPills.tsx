import type { Instant } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '@/components';
import type { Tone } from '@/theme';

import { isOverdue, KIND_LOOKS, type CalendarEvent } from '../calendarEvents';

const STATE_TONES = {
  unanswered: 'toDo',
  maybe: 'inProgress',
  declined: 'neutral',
  skipped: 'neutral',
  done: 'done',
  overdue: 'overdue',
  away: 'info',
} satisfies Record<string, Tone>;

export function EventPills({
  event,
  now,
}: {
  event: CalendarEvent;
  now: Instant;
}): ReactElement | null {
  const { t } = useTranslation('schedule');
  const badge = event.kind === 'own' || event.kind === 'invitation' ? undefined : event.kind;
  const state = isOverdue(event, now) ? 'overdue' : event.state;
  if (!badge && !state) return null;
  return (
    <Row wrap>
      {badge && <Pill label={t(`badges.${badge}`)} {...KIND_LOOKS[badge]} />}
      {state && <Pill label={t(`states.${state}`)} tone={STATE_TONES[state]} />}
    </Row>
  );
}
