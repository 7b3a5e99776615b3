import { hasStarted, signupState, statusAt, type Activity } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '@/components';
import type { Tone } from '@/theme';

import type { Timed } from '../hooks/clock';

const TONES = {
  open: 'info',
  full: 'toDo',
  closed: 'neutral',
  started: 'inProgress',
  ended: 'neutral',
  cancelled: 'overdue',
} satisfies Record<string, Tone>;

function stateOf({ activity, now }: Timed<Activity>): keyof typeof TONES {
  const status = statusAt(activity, now);
  if (status === 'ended' || status === 'cancelled') return status;
  return hasStarted(activity, now) ? 'started' : signupState(activity, now);
}

function StandingPill({ activity, now }: Timed<Activity>): ReactElement | null {
  const { t } = useTranslation('activities');
  const { standing, waitingPlace: place, myFeedback } = activity;
  const status = statusAt(activity, now);
  if (standing === null || status === 'cancelled') return null;
  if (place !== null) {
    if (hasStarted(activity, now)) return null;
    return (
      <Pill tone="inProgress" icon="hourglass-outline" label={t('standing.waiting', { place })} />
    );
  }
  if (status !== 'ended') return <Pill tone="done" icon="checkmark" label={t('standing.seated')} />;
  if (myFeedback) return <Pill tone="done" icon="checkmark" label={t('standing.rated')} />;
  return <Pill tone="toDo" icon="star-outline" label={t('standing.unrated')} />;
}

/** The activity's state, and where the member stands in it. */
export function ActivityPills(props: Timed<Activity>): ReactElement {
  const { t } = useTranslation('activities');
  const state = stateOf(props);
  return (
    <Row wrap>
      <Pill tone={TONES[state]} label={t(`state.${state}`)} />
      <StandingPill {...props} />
    </Row>
  );
}
