import type { NoticeKind, SubjectKind } from '@office/core/notices';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { members } from '../organization/tables';

/** Ids and no text: the inbox looks each subject up as its reader may see it now. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    actorId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    entryId: uuid(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [index('notices_inbox').on(table.recipientId, table.createdAt, table.id)],
);
