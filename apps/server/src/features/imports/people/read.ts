import { Email } from '@office/core/auth';
import { lengthOf, searchWords, singleSpaced, text, tidy, TITLE_LIMIT } from '@office/core/common';
import type { PeopleImportQuery, PersonField, SheetColumn } from '@office/core/imports';
import {
  DEPARTMENT_DEPTH_LIMIT,
  NAME_LIMIT,
  nameFromAddress,
  Profile,
} from '@office/core/organization';
import { z } from 'zod';

import { matchColumns, readRows, type Row, type SheetRow } from '../sheet';
import { addressIn, PEOPLE_LAYOUT } from './layout';

interface LineProblem {
  line: number;
  message: string;
  leftOut: boolean;
}

const ListedPerson = z.object({
  email: Email,
  ...Profile.shape,
  /** From the top level down. */
  department: z
    .array(text(1, NAME_LIMIT))
    .max(DEPARTMENT_DEPTH_LIMIT, `Departments can be at most ${DEPARTMENT_DEPTH_LIMIT} deep.`),
  role: text(0, NAME_LIMIT),
});
export type ListedPerson = z.infer<typeof ListedPerson> & { line: number };

export interface PeopleList {
  columns: SheetColumn<PersonField>[];
  people: ListedPerson[];
  problems: LineProblem[];
}

type Values = SheetRow<PersonField>['values'];

const FIELD_NAMES: Record<string, string> = {
  email: 'address',
  displayName: 'name',
  secondName: 'second name',
  workPhone: 'phone number',
};

const cellText = (cell = ''): string => singleSpaced(cell);

/** A mail program's list of recipients has no headings, and many people on one line. */
function onePersonEach(rows: Row[]): Row[] {
  const addresses = rows[0]?.cells.filter((cell) => addressIn(cell)) ?? [];
  const isList = addresses.length * 2 > (rows[0]?.cells.length ?? 0);
  if (!isList) return rows;
  return rows.flatMap(({ line, cells }) =>
    cells.filter((cell) => addressIn(cell)).length > 1
      ? cells.filter(Boolean).map((cell) => ({ line, cells: [cell] }))
      : { line, cells },
  );
}

/** Beside a first name, a column headed "Name" may hold the surname alone, as in German. */
function fullName({ displayName = '', firstName = '', lastName }: Values): string {
  const words = searchWords(displayName);
  const isWhole = lastName ?? searchWords(firstName).every((word) => words.includes(word));
  if (displayName && isWhole) return displayName;
  const surname = lastName ?? displayName;
  const isChinese = /^\p{Script=Han}+$/u.test(surname + firstName);
  return isChinese ? surname + firstName : `${firstName} ${surname}`.trim();
}

function typedPerson(values: Values): z.input<typeof ListedPerson> {
  const { email = values.email ?? '', name } = addressIn(values.email ?? '') ?? {};
  return {
    email,
    displayName: cellText(fullName(values) || name) || nameFromAddress(email),
    secondName: cellText(values.secondName),
    title: Array.from(cellText(values.title)).slice(0, TITLE_LIMIT).join(''),
    office: cellText(values.office),
    // A spreadsheet's way to keep a leading + from starting a formula.
    workPhone: cellText(values.workPhone).replace(/^'/, ''),
    department: cellText(values.department)
      .split(/[/／>›\\]/)
      .map(tidy)
      .filter(Boolean),
    role: cellText(values.role),
  };
}

/** A stray quote makes one cell of everything up to the next quote. */
function swallowedRows(values: Values): string | undefined {
  return Object.values(values).some((cell) => cell.includes('\n') && cell.includes('@'))
    ? 'A cell runs over several lines and holds an address. Look for a quote that is not closed.'
    : undefined;
}

function faultOf(values: Values, { path, message }: z.core.$ZodIssue): string {
  const field = path[0] as PersonField;
  if (field === 'email' && !values.email) return 'This row has no e-mail address.';
  const typed = (values[field] ?? fullName(values)).slice(0, TITLE_LIMIT);
  return `The ${FIELD_NAMES[field] ?? field} “${typed}” can’t be used. ${message}`;
}

export async function readPeople(
  bytes: Uint8Array,
  options: Pick<PeopleImportQuery, 'columns'>,
): Promise<PeopleList> {
  const all = onePersonEach(await readRows(bytes, PEOPLE_LAYOUT));
  const { columns, rows } = matchColumns(all, PEOPLE_LAYOUT, options.columns);
  const list: PeopleList = { columns, people: [], problems: [] };

  for (const { line, values, fault = swallowedRows(values) } of rows) {
    if (fault) {
      list.problems.push({ line, message: fault, leftOut: true });
      continue;
    }
    const { data: person, error } = ListedPerson.safeParse(typedPerson(values));
    if (person) list.people.push({ ...person, line });
    if (error?.issues[0]) {
      list.problems.push({ line, message: faultOf(values, error.issues[0]), leftOut: true });
    } else if (lengthOf(cellText(values.title)) > TITLE_LIMIT) {
      const message = `The title is cut to ${TITLE_LIMIT} characters.`;
      list.problems.push({ line, message, leftOut: false });
    }
  }
  return list;
}
