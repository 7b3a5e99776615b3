import type { Topic } from '@office/core/topics';
import { eq, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Caller, Viewer } from '../../http/context';
import { holds } from '../organization';
import { topics } from './tables';

export function visibleTopic({ orgId }: Bound<Viewer>): SQL {
  return eq(topics.orgId, orgId);
}

export function abilitiesOn(
  { authorId, locked }: Pick<Topic, 'authorId' | 'locked'>,
  caller: Caller,
): Topic['can'] {
  const moderate = holds(caller, 'moderate');
  return { moderate, rename: moderate || (authorId === caller.memberId && !locked) };
}
