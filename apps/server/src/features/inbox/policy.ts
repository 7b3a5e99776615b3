import type { SubjectKind } from '@office/core/subjects';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Viewer } from '../../http/context';
import { activityTitle } from '../activities';
import { articleTitle } from '../articles';
import { boardTitle, taskTitle } from '../boards';
import { notices, type SubjectTitle } from '../notices';
import { memberTitle } from '../organization';
import { scheduleItemTitle } from '../schedule';
import { topicTitle } from '../topics';

const TITLES: Record<SubjectKind, SubjectTitle> = {
  scheduleItem: scheduleItemTitle,
  board: boardTitle,
  task: taskTitle,
  activity: activityTitle,
  article: articleTitle,
  topic: topicTitle,
  member: memberTitle,
};

/** The title of a notice's subject. It is null just when the notice is not visible. */
export function subjectTitle(viewer: Bound<Viewer>): SQL<string> {
  const cases = Object.entries(TITLES).map(
    ([kind, titleOf]) => sql`when ${kind} then ${titleOf(viewer, notices.subjectId)}`,
  );
  return sql<string>`case ${notices.subjectKind} ${sql.join(cases, sql` `)} end`;
}

/** A notice shows to its recipient for as long as they see its subject. */
export function visibleNotice(viewer: Bound<Viewer>): SQL {
  return sql`(${notices.recipientId} = ${viewer.memberId} and ${subjectTitle(viewer)} is not null)`;
}
