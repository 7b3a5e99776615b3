import { z } from 'zod';

import { Person } from '../organization';

export const Reaction = z.enum(
  ['like', 'love', 'celebrate', 'laugh', 'thanks', 'seen'],
  'There is no such reaction.',
);
export type Reaction = z.infer<typeof Reaction>;

/** The most people that a reaction names. */
export const NAMED_PER_REACTION = 5;

export const ReactionCount = z.object({
  reaction: Reaction,
  count: z.int(),
  mine: z.boolean(),
  /** The first who gave it. */
  people: z.array(Person),
});
export type ReactionCount = z.infer<typeof ReactionCount>;

/** Those that anyone has given, in the order in which each was first given. */
export const Reactions = z.object({ reactions: z.array(ReactionCount) });
export type Reactions = z.infer<typeof Reactions>;

export const ReactionChange = z.object({ reaction: Reaction, given: z.boolean().default(true) });
export type ReactionChange = z.infer<typeof ReactionChange>;
