import { tidy } from '@office/core/common';
import { IMPORT_ROW_LIMIT, SHEET_COLUMN_LIMIT } from '@office/core/imports';
import { CsvError, parse } from 'csv-parse/sync';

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

/** `endLine` is the last line that could be read, when a quote that never closes follows it. */
function splitText(
  text: Buffer,
  delimiter: string,
  most: number,
): { rows: Row[]; endLine?: number } {
  const rows: Row[] = [];
  let endLine = 0;
  try {
    parse(text, {
      delimiter,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      to: most,
      on_record(record, { lines }) {
        // Quotes that a space follows are left on.
        const cells = record.map((cell) => cell.replace(/^"([^"]*)" +$/, '$1'));
        const row = rowOf(lines + 1 - cells.join('').split('\n').length, cells);
        if (row) rows.push({ ...row, width: cells.length });
        endLine = lines;
        return null;
      },
    });
    return { rows };
  } catch (error) {
    if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') {
      return { rows, endLine };
    }
    throw error;
  }
}

function readText<Field extends string>(bytes: Uint8Array, layout: Layout<Field>): Row[] {
  const cure = 'Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”, and choose it again.';
  const text = textOf(bytes, cure).replace(/\r\n?/g, '\n');
  const lines = Buffer.from(text);
  // A title above the headings would mislead a guess that counts separators.
  const separator = bestFitting(
    SEPARATORS,
    layout,
    (each) => splitText(lines, each, TOP_ROWS).rows,
  );
  const { rows, endLine } = splitText(lines, separator ?? ',', TOP_ROWS + IMPORT_ROW_LIMIT + 1);
  if (endLine === undefined) return rows;
  const line =
    text.split('\n').findIndex((each, index) => index >= endLine && each.includes('"')) + 1;
  return refuseFile(`A quote that opens on line ${line} never closes. Close it, or take it out.`);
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
