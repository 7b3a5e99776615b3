import { Email } from '@office/core/auth';
import { fold, lengthOf, tidy, TITLE_LIMIT } from '@office/core/common';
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

export interface LineProblem {
  line: number;
  message: string;
  leftOut: boolean;
}

const ListedPerson = z.object({
  email: Email,
  ...Profile.shape,
  /** From the top level down. */
  department: z
    .array(
      z
        .string()
        .refine(
          (name) => lengthOf(name) <= NAME_LIMIT,
          `Use at most ${NAME_LIMIT} characters for each name.`,
        ),
    )
    .max(DEPARTMENT_DEPTH_LIMIT, `Departments can be at most ${DEPARTMENT_DEPTH_LIMIT} deep.`),
  role: z.string(),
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

const oneLine = (cell = ''): string => cell.replace(/\s+/g, ' ');

/** A mail program's list of recipients has many people on one line. */
function onePersonEach(rows: Row[]): Row[] {
  if (!rows.every(({ cells }) => cells.every((cell) => !cell || addressIn(cell)))) return rows;
  return rows.flatMap(({ line, cells }) =>
    cells.filter(Boolean).map((cell) => ({ line, cells: [cell] })),
  );
}

/** Beside a first name, a column headed "Name" may hold the surname alone, as in German. */
function fullName({ displayName = '', firstName = '', lastName }: Values): string {
  if (
    displayName &&
    (lastName ||
      fold(displayName)
        .split(/[\s,]+/)
        .includes(fold(firstName)))
  ) {
    return displayName;
  }
  const surname = lastName ?? displayName;
  const isChinese = /^\p{Script=Han}+$/u.test(surname + firstName);
  return isChinese ? surname + firstName : `${firstName} ${surname}`.trim();
}

function typedPerson(values: Values): z.input<typeof ListedPerson> {
  const { email = values.email ?? '', name } = addressIn(values.email ?? '') ?? {};
  return {
    email,
    displayName: oneLine(fullName(values) || name) || nameFromAddress(email),
    secondName: oneLine(values.secondName),
    title: Array.from(oneLine(values.title)).slice(0, TITLE_LIMIT).join(''),
    office: oneLine(values.office),
    // A spreadsheet's way to keep a leading + from starting a formula.
    workPhone: oneLine(values.workPhone).replace(/^'/, ''),
    department: oneLine(values.department)
      .split(/[/／>›\\]/)
      .map(tidy)
      .filter(Boolean),
    role: oneLine(values.role),
  };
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

  for (const { line, values } of rows) {
    const { data: person, error } = ListedPerson.safeParse(typedPerson(values));
    if (person) list.people.push({ ...person, line });
    if (error?.issues[0]) {
      list.problems.push({ line, message: faultOf(values, error.issues[0]), leftOut: true });
    } else if (lengthOf(oneLine(values.title)) > TITLE_LIMIT) {
      const message = `The title is cut to ${TITLE_LIMIT} characters.`;
      list.problems.push({ line, message, leftOut: false });
    }
  }
  return list;
}
