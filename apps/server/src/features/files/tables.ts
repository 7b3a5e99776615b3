import type { SubjectKind } from '@office/core/subjects';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId } from '../../db/columns';
import { searchIndex } from '../../db/searchIndex';
import { members, organizations } from '../organization/tables';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    /** Both are null while it is pending: uploaded for something that is not saved yet. */
    subjectKind: text().$type<SubjectKind>(),
    subjectId: uuid(),
    /** The comment or post that it hangs on. 0 stands for the subject itself. */
    entryNumber: integer().notNull().default(0),
    uploaderId: belongsTo(members),
    name: text().notNull(),
    /** The folded name. */
    searchText: text().notNull(),
    size: bigint({ mode: 'number' }).notNull(),
    /** What it is served as, which its bytes decide. */
    mediaType: text().notNull(),
    blobId: uuid().notNull(),
    thumbnailId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('files_subject').on(table.subjectId, table.entryNumber, table.subjectKind),
    index('files_organization').on(table.orgId),
    index('files_uploader').on(table.uploaderId),
    searchIndex('files_keys', table.searchText),
  ],
);

/** Lets a viewer that has no token read one file, as the session that asked for the link. */
export const fileLinks = pgTable('file_links', {
  keyHash: text().primaryKey(),
  fileId: uuid().notNull(),
  sessionId: text().notNull(),
  expiresAt: instant().notNull(),
});
