import { z } from 'zod';

import { Id, Instant, QueryFlag } from '../common';
import { MemberQuery } from '../organization';

const Tally = z.object({ asked: z.int(), confirmed: z.int() });

/** `id` and `name` are null for the members who are in no department. */
const DepartmentTally = Tally.extend({ id: Id.nullable(), name: z.string().nullable() });

export const Confirmations = Tally.extend({
  remindedAt: Instant.nullable(),
  departments: z.array(DepartmentTally),
});
export type Confirmations = z.infer<typeof Confirmations>;

export const ReaderQuery = MemberQuery.extend({ confirmed: QueryFlag.default(false) });
export type ReaderQuery = z.infer<typeof ReaderQuery>;
