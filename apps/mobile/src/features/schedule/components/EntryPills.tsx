import type { Instant } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '@/components/common';
import type { Tone } from '@/theme';

import { isOverdue, KIND_LOOKS, type Entry } from '../entries';

const STATE_TONES = {
  unanswered: 'toDo',
  maybe: 'inProgress',
  declined: 'neutral',
  skipped: 'neutral',
  done: 'done',
  overdue: 'overdue',
  away: 'info',
} satisfies Record<string, Tone>;

export function EntryPills({ entry, now }: { entry: Entry; now: Instant }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const badge = entry.kind === 'own' || entry.kind === 'invitation' ? undefined : entry.kind;
  const state = isOverdue(entry, now) ? 'overdue' : entry.state;
  if (!badge && !state) return null;
  return (
    <Row wrap>
      {badge && <Pill label={t(`badges.${badge}`)} {...KIND_LOOKS[badge]} />}
      {state && <Pill label={t(`states.${state}`)} tone={STATE_TONES[state]} />}
    </Row>
  );
}
