import { z } from 'zod';

import { Id, Instant, QueryFlag, Version } from '../common';
import { MemberQuery } from '../organization';

export const NewConfirmation = z.object({
  /** The revision that was read. The present one when left out. */
  revision: Version.optional(),
});
export type NewConfirmation = z.infer<typeof NewConfirmation>;

const Tally = z.object({ asked: z.int(), confirmed: z.int() });

/** `id` and `name` are null for the members who are in no department. */
const DepartmentTally = Tally.extend({ id: Id.nullable(), name: z.string().nullable() });

export const Confirmations = Tally.extend({
  /** Those of the confirmed who read an earlier revision than the present one. */
  outdated: z.int(),
  remindedAt: Instant.nullable(),
  departments: z.array(DepartmentTally),
});
export type Confirmations = z.infer<typeof Confirmations>;

export const ReaderQuery = MemberQuery.extend({ confirmed: QueryFlag.default(false) });
export type ReaderQuery = z.infer<typeof ReaderQuery>;
