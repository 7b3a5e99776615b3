import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Viewer } from '../../http/context';
import type { Subject } from './subject';

/** The present title of whatever a row points at, or null if the viewer may not read it. */
export function titleOf(
  subjects: Subject[],
  viewer: Bound<Viewer>,
  { kind, id }: Record<'kind' | 'id', SQLWrapper>,
): SQL<string> {
  const cases = subjects.map((subject) => {
    const { table } = subject;
    const isKnown = subject.knownTo?.(viewer, id) ?? subject.visibleTo(viewer, id);
    return sql`when ${subject.kind} then (
      select ${subject.title(viewer)} from ${table} where ${table.id} = ${id} and ${isKnown})`;
  });
  return sql<string>`case ${kind} ${sql.join(cases, sql` `)} end`;
}
