import type { SubjectKind } from '@office/core/subjects';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { belongsTo, instant } from '../../db/columns';
import { organizations } from '../organization/tables';

const subject = { subjectKind: text().$type<SubjectKind>().notNull(), subjectId: uuid().notNull() };

/** What a subject was made from, as a task is from a post. */
export const origins = pgTable(
  'origins',
  {
    orgId: belongsTo(organizations),
    ...subject,
    originKind: text().$type<SubjectKind>().notNull(),
    originId: uuid().notNull(),
    /** The comment or post, if it was made from one. */
    entryNumber: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectId, table.subjectKind] }),
    index('origins_origin').on(table.originId),
  ],
);

/** All that is left of what was deleted, so that a link to it can say so. */
export const deletedSubjects = pgTable('deleted_subjects', subject, (table) => [
  primaryKey({ columns: [table.subjectId, table.subjectKind] }),
]);
