import { tidy } from '@office/core/common';
import { IMPORT_ROW_LIMIT, SHEET_COLUMN_LIMIT } from '@office/core/imports';
import Papa from 'papaparse';

import { refuseFile, textOf } from '../file';
import { bestFitting, TOP_ROWS, type Layout, type Row } from './columns';

const SEPARATORS = ['\t', ';', ',', '|'];
const ZIP_SIGNATURE = 'PK\x03\x04';

/** Nothing for an empty row. */
function rowOf(line: number, typed: string[]): Row | undefined {
  const cells = typed.slice(0, SHEET_COLUMN_LIMIT).map(tidy);
  const width = cells.findLastIndex(Boolean) + 1;
  return width > 0 ? { line, cells: cells.slice(0, width) } : undefined;
}

function splitText(text: string, delimiter: string, most: number): Row[] {
  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data }, parser) {
      const row = rowOf(line, data);
      line += data.join('').split('\n').length;
      if (row && rows.push(row) >= most) parser.abort();
    },
  });
  return rows;
}

function readText<Field extends string>(bytes: Uint8Array, layout: Layout<Field>): Row[] {
  const cure = 'Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”, and choose it again.';
  const text = textOf(bytes, cure).replace(/\r\n?/g, '\n');
  // A title above the headings would mislead a guess that counts separators.
  const separator = bestFitting(SEPARATORS, layout, (each) => splitText(text, each, TOP_ROWS));
  return splitText(text, separator ?? ',', TOP_ROWS + IMPORT_ROW_LIMIT + 1);
}

async function readWorkbook<Field extends string>(
  bytes: Uint8Array,
  layout: Layout<Field>,
): Promise<Row[]> {
  const { sheetsIn } = await import('./workbook');
  const sheets = (await sheetsIn(bytes)).map((sheet) =>
    sheet.flatMap((cells, index) => rowOf(index + 1, cells) ?? []),
  );
  return bestFitting(sheets, layout, (rows) => rows) ?? [];
}

/** The rows of a CSV text, or of the sheet of an xlsx workbook that fits the layout best. */
export async function readRows<Field extends string>(
  bytes: Uint8Array,
  layout: Layout<Field>,
): Promise<Row[]> {
  const isWorkbook = String.fromCharCode(...bytes.subarray(0, 4)) === ZIP_SIGNATURE;
  const rows = isWorkbook ? await readWorkbook(bytes, layout) : readText(bytes, layout);
  return rows.length > 0 ? rows : refuseFile('This file is empty.');
}
