import { z } from 'zod';

import { wholeNumber, type Endpoint } from '../common';
import { columnChoice, sheetColumns } from './columns';
import { IMPORT_ROW_LIMIT, ImportQuery, ImportReport } from './report';

export const PERSON_FIELDS = [
  'email',
  'displayName',
  'title',
  'department',
  'role',
  'workPhone',
  'office',
  'secondName',
  'firstName',
  'lastName',
] as const;
export type PersonField = (typeof PERSON_FIELDS)[number];

export const PeopleImportQuery = ImportQuery.extend({
  columns: columnChoice(PERSON_FIELDS).optional(),
  /** How many administrators the preview showed. The import is refused if it would make more. */
  administrators: z.coerce.number<number>().pipe(wholeNumber(0, IMPORT_ROW_LIMIT)).optional(),
});
export type PeopleImportQuery = z.infer<typeof PeopleImportQuery>;

export const PeopleImportReport = ImportReport.extend({
  columns: sheetColumns(PERSON_FIELDS),
  /** Each with those above it, as in "Sales / North". */
  newDepartments: z.array(z.string()),
  /** The addresses that are invited with a role that manages the organization. */
  administrators: z.array(z.string()),
  /** False on a server without SMTP. Invitations then wait, unannounced, for their sign-in. */
  sendsMail: z.boolean(),
});
export type PeopleImportReport = z.infer<typeof PeopleImportReport>;

export const peopleImportApi = {
  run: {
    method: 'post',
    path: '/imports/people',
    summary: 'Invite the people in a CSV or xlsx file',
    query: PeopleImportQuery,
    upload: true,
    reply: PeopleImportReport,
  },
} as const satisfies Record<string, Endpoint>;
