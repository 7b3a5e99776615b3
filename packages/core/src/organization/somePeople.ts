import { z } from 'zod';

import { Person } from './members';

/** A group that may be too large to list. */
export const SomePeople = z.object({ count: z.int(), first: z.array(Person) });
export type SomePeople = z.infer<typeof SomePeople>;
