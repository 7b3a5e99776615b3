import type { Topic } from '@office/core/topics';
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import type { SubjectTitle } from '../notices';
import { holds } from '../organization';
import { topics } from './tables';

export function visibleTopic({ orgId }: Bound<Viewer>): SQL {
  return eq(topics.orgId, orgId);
}

export const topicTitle: SubjectTitle = (viewer, id) =>
  subquery(
    sql`select ${topics.title} from ${topics} where ${topics.id} = ${id} and ${visibleTopic(viewer)}`,
  );

export function abilitiesOn(
  { authorId, locked }: Pick<Topic, 'authorId' | 'locked'>,
  caller: Caller,
): Topic['can'] {
  const moderate = holds(caller, 'moderate');
  return { moderate, rename: moderate || (authorId === caller.memberId && !locked) };
}
