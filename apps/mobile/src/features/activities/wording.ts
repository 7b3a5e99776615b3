import {
  partsOf,
  seatsLeft,
  type Activity,
  type Answers,
  type Question,
  type Rating,
} from '@office/core/activities';

import { i18n } from '@/i18n';
import { inAList, inOneLine } from '@/i18n/lines';

const t = i18n.getFixedT(null, 'activities');

export function describeSeatsLeft(activity: Activity): string {
  const count = seatsLeft(activity);
  return count === null ? t('seats.unlimited') : t('seats.left', { count });
}

export function formatAverage(average: number): string {
  return Number(average.toFixed(1)).toLocaleString(i18n.language, { minimumFractionDigits: 1 });
}

export function describeRating({ average, count }: Rating, signupCount: number): string {
  return inOneLine(
    average !== null && t('report.averageOf', { average: formatAverage(average) }),
    t('report.answered', { count, signupCount }),
  );
}

/** A line for each question that was answered. */
export function describeAnswers(questions: Question[], answers: Answers | null): string {
  const lines = questions.flatMap(({ id, text }) => {
    const answer = inAList(partsOf(answers?.[id]));
    return answer ? t('answers.line', { text, answer }) : [];
  });
  return lines.join('\n') || t('answers.none');
}
