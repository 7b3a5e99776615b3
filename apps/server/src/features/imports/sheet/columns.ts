import { fold } from '@office/core/common';
import { NO_FIELD, type ColumnChoice, type SheetColumn } from '@office/core/imports';

import { assertFewEnough } from '../file';

/** How far down the headings are looked for, under a title and notes. */
export const TOP_ROWS = 30;
const LONGEST_SHOWN = 100;

/** A row that is not empty, with its line in the file or its number in the sheet. */
export interface Row {
  line: number;
  cells: string[];
  /** In a text: how many cells its separators make, the empty ones at its end included. */
  width?: number;
}

/** How one kind of spreadsheet is usually laid out. */
export interface Layout<Field extends string> {
  /** The usual headings of each field, the surest first. Case, accents and signs don't count. */
  headings: Record<Field, string[]>;
  /** The field without which a row is nothing. */
  key: Field;
  /** Tells the key's values from headings and titles, where they can be told. */
  isKey?(cell: string): boolean;
  /** The columns of rows that come without headings and start with the key. */
  order?: Field[];
}

export interface SheetRow<Field extends string> {
  line: number;
  /** Empty cells are left out. */
  values: Partial<Record<Field, string>>;
  /** Why its values can't be trusted. */
  fault?: string;
}

const SHIFTED =
  'This row has more cells than there are headings. Put quotes around a value that holds the separator.';

interface Header<Field extends string> {
  index: number;
  fields: ColumnChoice<Field>;
  matches: number;
}

/** "E-Mail-Adresse (dienstlich)*" is "emailadresse". */
function bare(heading: string): string {
  return fold(heading.slice(0, LONGEST_SHOWN)).replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');
}

function fieldsUnder<Field extends string>(
  cells: string[],
  layout: Layout<Field>,
): ColumnChoice<Field> {
  const found = cells.map(bare);
  const fields: ColumnChoice<Field> = cells.map(() => NO_FIELD);
  for (const [field, usual] of Object.entries<string[]>(layout.headings)) {
    const column = usual.map((heading) => found.indexOf(bare(heading))).find((at) => at >= 0);
    if (column !== undefined) fields[column] = field as Field;
  }
  return fields;
}

/** A row with one known word may be a title. It counts if that is the key, or if keys start under it. */
function headerOf<Field extends string>(
  rows: Row[],
  layout: Layout<Field>,
): Header<Field> | undefined {
  const top = rows.slice(0, TOP_ROWS);
  const isData = top.map(({ cells }) => cells.some((cell) => layout.isKey?.(cell)));
  const headers = top.flatMap(({ cells }, index) => {
    const fields = fieldsUnder(cells, layout);
    const matches = fields.filter((field) => field !== NO_FIELD).length;
    const isLikely = fields.includes(layout.key) || isData.indexOf(true) === index + 1;
    return !isData[index] && matches > (isLikely ? 0 : 1) ? { index, fields, matches } : [];
  });
  return headers.toSorted((one, other) => other.matches - one.matches)[0];
}

function keyColumnOf<Field extends string>(rows: Row[], layout: Layout<Field>): number | undefined {
  return rows
    .slice(0, TOP_ROWS)
    .map(({ cells }) => cells.findIndex((cell) => layout.isKey?.(cell)))
    .find((column) => column >= 0);
}

/** Of several sheets, or ways to split a text, the one that looks most like the layout. */
export function bestFitting<Candidate, Field extends string>(
  candidates: Candidate[],
  layout: Layout<Field>,
  rowsOf: (candidate: Candidate) => Row[],
): Candidate | undefined {
  const fits = candidates.map(rowsOf).map((rows) => {
    const hasKeys = keyColumnOf(rows, layout) !== undefined;
    return (headerOf(rows, layout)?.matches ?? 0) + Number(hasKeys);
  });
  return candidates[fits.indexOf(Math.max(...fits))];
}

/** Where no heading names the key, its values give it away. */
function suggest<Field extends string>(
  rows: Row[],
  layout: Layout<Field>,
  headed: ColumnChoice<Field> | undefined,
): (ColumnChoice<Field>[number] | undefined)[] {
  const { key, order } = layout;
  if (!headed && order && keyColumnOf(rows.slice(0, 1), layout) === 0) return order;
  const fields = [...(headed ?? [])];
  const column = keyColumnOf(rows, layout);
  if (!fields.includes(key) && column !== undefined) fields[column] = key;
  return fields;
}

/** Reads the rows under the headings as fields: those `chosen`, or else those that are suggested. */
export function matchColumns<Field extends string>(
  all: Row[],
  layout: Layout<Field>,
  chosen?: ColumnChoice<Field>,
): { columns: SheetColumn<Field>[]; rows: SheetRow<Field>[] } {
  const header = headerOf(all, layout);
  const headings = (header && all[header.index]?.cells) ?? [];
  const rows = all.slice(header ? header.index + 1 : 0);
  assertFewEnough(rows.length, 'rows');
  const fields = chosen ?? suggest(rows, layout, header?.fields);

  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  const columns = Array.from({ length: width }, (_, column): SheetColumn<Field> => ({
    heading: headings[column]?.slice(0, LONGEST_SHOWN) ?? '',
    sample: rows.find(({ cells }) => cells[column])?.cells[column]?.slice(0, LONGEST_SHOWN) ?? '',
    field: fields[column] ?? NO_FIELD,
  }));
  const valuesOf = (cells: string[]): SheetRow<Field>['values'] => {
    const values: SheetRow<Field>['values'] = {};
    for (const [column, { field }] of columns.entries()) {
      if (field !== NO_FIELD && cells[column]) values[field] ??= cells[column];
    }
    return values;
  };
  const headerWidth = (header && all[header.index]?.width) ?? Infinity;
  return {
    columns,
    rows: rows.map(({ line, cells }) => ({
      line,
      values: valuesOf(cells),
      fault: cells.length > headerWidth ? SHIFTED : undefined,
    })),
  };
}
