import { z } from 'zod';

import { clearableText } from '../common';

export const TOP_SCORE = 5;
const SCORES = Array.from({ length: TOP_SCORE }, (_, index) => index + 1);
export const FEEDBACK_LIMIT = 1000;
/** With fewer responses than this, no score is shown in any form. */
export const RESPONSES_FOR_SCORES = 3;

export const Feedback = z.object({ score: z.int(), comment: z.string().nullable() });
export type Feedback = z.infer<typeof Feedback>;

export const NewFeedback = z.object({
  score: z.int(`Choose from 1 to ${TOP_SCORE} stars.`).min(1).max(TOP_SCORE),
  comment: clearableText(FEEDBACK_LIMIT).optional(),
});
export type NewFeedback = z.infer<typeof NewFeedback>;

export const Rating = z.object({
  count: z.int(),
  /** To one decimal place. Null while there are too few responses. */
  average: z.number().nullable(),
});
export type Rating = z.infer<typeof Rating>;

export const FeedbackReport = Rating.extend({
  /** How many gave each score, from 1 up. Null while the average is. */
  scoreCounts: z.array(z.int()).nullable(),
  comments: z.array(z.string()),
});
export type FeedbackReport = z.infer<typeof FeedbackReport>;

export function ratingOf(count: number, scoreTotal: number): Rating {
  const isShown = count >= RESPONSES_FOR_SCORES;
  return { count, average: isShown ? Math.round((10 * scoreTotal) / count) / 10 : null };
}

export function reportOn(responses: Feedback[]): FeedbackReport {
  const scoreTotal = responses.reduce((total, { score }) => total + score, 0);
  const rating = ratingOf(responses.length, scoreTotal);
  const countOf = (wanted: number): number =>
    responses.filter(({ score }) => score === wanted).length;
  return {
    ...rating,
    scoreCounts: rating.average === null ? null : SCORES.map(countOf),
    comments: responses.flatMap(({ comment }) => comment ?? []),
  };
}
