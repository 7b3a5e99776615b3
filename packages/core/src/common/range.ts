import { z } from 'zod';

import { Instant } from './fields';
import { DAY } from './time';

export const RANGE_LIMIT_DAYS = 400;

/** From one instant up to, and not including, another. Add fields with `safeExtend`. */
export const TimeRange = z
  .object({ from: Instant, to: Instant })
  .refine(({ from, to }) => to > from, { path: ['to'], error: 'The end must be after the start.' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) <= RANGE_LIMIT_DAYS * DAY, {
    path: ['to'],
    error: `Ask for at most ${RANGE_LIMIT_DAYS} days.`,
  });
export type TimeRange = z.infer<typeof TimeRange>;
