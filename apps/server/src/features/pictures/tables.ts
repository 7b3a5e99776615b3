import type { SubjectKind } from '@office/core/subjects';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId } from '../../db/columns';
import { organizations } from '../organization/tables';

export const pictures = pgTable(
  'pictures',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    mediaType: text().notNull(),
    blobId: uuid().notNull(),
    createdAt: instant().notNull(),
    /** When the text that it belongs to was first saved without it. */
    unusedSince: instant(),
  },
  (table) => [
    index('pictures_organization').on(table.orgId),
    index('pictures_subject').on(table.subjectId),
  ],
);
