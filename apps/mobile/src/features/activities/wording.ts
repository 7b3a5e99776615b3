import { seatsLeft, type Activity, type Rating } from '@office/core/activities';

import { i18n } from '@/i18n';

const t = i18n.getFixedT(null, 'activities');

/** A few short facts on one line. Those that do not apply are left out. */
export function inOneLine(...facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function describeSeatsLeft(activity: Activity): string {
  const count = seatsLeft(activity);
  return count === null ? t('seats.unlimited') : t('seats.left', { count });
}

export function formatAverage(average: number): string {
  return average.toFixed(1);
}

export function describeRating({ average, count }: Rating, signupCount: number): string {
  return inOneLine(
    average !== null && t('report.averageOf', { average: formatAverage(average) }),
    t('report.answered', { count, signupCount }),
  );
}
