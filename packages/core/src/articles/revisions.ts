import { z } from 'zod';

import { Id, Instant } from '../common';
import { Person } from '../organization';

/** A title and a text that an article has been published with. */
export const Revision = z.object({
  id: Id,
  /** From 1 in each article. */
  number: z.int(),
  editor: Person,
  title: z.string(),
  body: z.string(),
  createdAt: Instant,
});
export type Revision = z.infer<typeof Revision>;

export const CountedRevision = Revision.extend({ confirmationCount: z.int() });
export type CountedRevision = z.infer<typeof CountedRevision>;
