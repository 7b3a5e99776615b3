import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Viewer } from '../../http/context';
import { notices } from '../notices';
import { titleOf, type Subject } from '../subjects';

/** The title of a notice's subject. It is null just when the notice is not visible. */
export function subjectTitle(subjects: Subject[], viewer: Bound<Viewer>): SQL<string> {
  return titleOf(subjects, viewer, { kind: notices.subjectKind, id: notices.subjectId });
}

/** A notice shows to its recipient for as long as they see its subject. */
export function visibleNotice(subjects: Subject[], viewer: Bound<Viewer>): SQL {
  const title = subjectTitle(subjects, viewer);
  // Shown a member with few notices, PostgreSQL would plan these large statements anew each time.
  const memberId = sql`(select ${viewer.memberId}::uuid)`;
  return sql`(${notices.recipientId} = ${memberId} and ${title} is not null)`;
}
