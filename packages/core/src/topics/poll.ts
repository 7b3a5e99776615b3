import { z } from 'zod';

import { fold, Instant, text, TITLE_LIMIT, wholeNumber } from '../common';
import { MemberSearch } from '../organization';

export const CHOICE_LIMIT = 20;

const ChoiceIndex = wholeNumber(0, CHOICE_LIMIT - 1);

export const PollSettings = z.object({
  choices: z
    .array(text(0, TITLE_LIMIT))
    .max(CHOICE_LIMIT, `Offer at most ${CHOICE_LIMIT} choices.`)
    .overwrite((choices) => choices.filter(Boolean))
    .refine((choices) => choices.length >= 2, 'Offer at least two choices.')
    .refine(
      (choices) => new Set(choices.map(fold)).size === choices.length,
      'Two of the choices are the same.',
    ),
  several: z.boolean().default(false),
  secret: z.boolean().default(false),
  endsAt: Instant.nullable().default(null),
});
export type PollSettings = z.infer<typeof PollSettings>;

export const Poll = z.object({
  choices: z.array(z.string()),
  several: z.boolean(),
  secret: z.boolean(),
  endsAt: Instant.nullable(),
  ended: z.boolean(),
  /** For each choice. Null until a secret poll ends, since watching them change would give votes away. */
  counts: z.array(z.int()).nullable(),
  voterCount: z.int().nullable(),
  myChoices: z.array(z.int()),
});
export type Poll = z.infer<typeof Poll>;

/** Indexes into the poll's choices. None takes a vote back. */
export const Vote = z.object({
  choices: z
    .array(ChoiceIndex)
    .max(CHOICE_LIMIT)
    .overwrite((chosen) => [...new Set(chosen)].sort((one, other) => one - other)),
  /** The poll as the voter saw it. The vote is refused if its author has changed it since. */
  seen: Poll.pick({ choices: true, secret: true }).optional(),
});
export type Vote = z.infer<typeof Vote>;

export const VoterQuery = MemberSearch.extend({
  choice: z.coerce.number<number>().pipe(ChoiceIndex),
});
export type VoterQuery = z.infer<typeof VoterQuery>;

export function settingsOf({ choices, several, secret, endsAt }: PollSettings): PollSettings {
  return { choices, several, secret, endsAt };
}

/** My vote after tapping a choice. Tapping one that I have chosen takes it back. */
export function voteAfterTap(
  { several, myChoices }: Pick<Poll, 'several' | 'myChoices'>,
  choice: number,
): number[] {
  if (myChoices.includes(choice)) return myChoices.filter((other) => other !== choice);
  return several ? [...myChoices, choice] : [choice];
}
