import { EVERYONE } from '@office/core/audiences';
import { sql } from 'drizzle-orm';

import type { Subject } from '../subjects';
import { getMember } from './members';
import { nameIf } from './people';
import { activeColleague, isActive } from './policy';
import { memberSearch } from './search';
import { members } from './tables';

export const memberSubject: Subject = {
  kind: 'member',
  table: members,
  title: () => nameIf(isActive, members.displayName),
  visibleTo: activeColleague,
  knownTo: ({ orgId }) =>
    sql`(${members.orgId} = ${orgId} and (${isActive} or ${members.hasLeft}))`,
  get: getMember,
  search: memberSearch,
  audienceOf: () => EVERYONE,
};
