import { z } from 'zod';

import { BoardKind } from '../boards';
import { Id, repeatable, TimeZone, type Endpoint } from '../common';
import { Person } from '../organization';
import { columnChoice, sheetColumns } from './columns';
import { ImportQuery, ImportReport } from './report';

/** The people of one file who can be matched to colleagues. */
export const IMPORTED_PEOPLE_LIMIT = 500;

export const CARD_FIELDS = [
  'title',
  'list',
  'description',
  'owner',
  'dueDate',
  'progress',
  'labels',
  'checklist',
  'archived',
] as const;
export type CardField = (typeof CARD_FIELDS)[number];

export const DateOrder = z.enum(['dayFirst', 'monthFirst'], 'Choose dayFirst or monthFirst.');
export type DateOrder = z.infer<typeof DateOrder>;

export const BoardImportQuery = ImportQuery.extend({
  /** Names a board that has no name of its own. */
  fileName: z.string().optional(),
  /** Where Trello's due times are read as dates. The caller's own by default. */
  timeZone: TimeZone.optional(),
  columns: columnChoice(CARD_FIELDS).optional(),
  /** How to read a date such as 03/04/2027. Without it, such a row is left out. */
  dateOrder: DateOrder.optional(),
  /** Positions in the report's `lists`, as in `2,3`. Blank for none. */
  doneLists: z
    .string()
    .regex(/^(\d+(,\d+)*)?$/, 'List positions, separated by commas.')
    .optional(),
  /** Corrects a match: a position in the report's `people`, a colon, and a member's id or nothing. */
  person: repeatable(
    z.string().regex(/^\d+:([\da-f-]{36})?$/, 'Give a position, a colon and a member’s id.'),
    IMPORTED_PEOPLE_LIMIT,
  ).optional(),
  /** The board of an earlier import, to make a new one in its place. Sent again, it finds that. */
  insteadOf: Id.optional(),
});
export type BoardImportQuery = z.infer<typeof BoardImportQuery>;

export const BoardImportReport = ImportReport.extend({
  /** Null while there is no board, as in the preview of a new one. */
  boardId: Id.nullable(),
  name: z.string(),
  kind: BoardKind,
  lists: z.array(z.object({ name: z.string(), isDone: z.boolean() })),
  /** Those whom the file names, each with the colleague whom they are taken for. */
  people: z.array(z.object({ name: z.string(), member: Person.nullable() })),
  /** None for Trello's export. */
  columns: sheetColumns(CARD_FIELDS),
  /** The first date that can be read in two ways. */
  ambiguousDate: z.string().nullable(),
});
export type BoardImportReport = z.infer<typeof BoardImportReport>;

export const boardImportApi = {
  run: {
    method: 'post',
    path: '/imports/board',
    summary: 'Make a board from Trello’s JSON, or from a CSV or xlsx file',
    query: BoardImportQuery,
    upload: true,
    reply: BoardImportReport,
  },
} as const satisfies Record<string, Endpoint>;
