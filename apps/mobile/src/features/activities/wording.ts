import { seatsLeft, type Activity, type Rating } from '@office/core/activities';

import { i18n } from '@/i18n';
import { inOneLine } from '@/i18n/lines';

const t = i18n.getFixedT(null, 'activities');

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
