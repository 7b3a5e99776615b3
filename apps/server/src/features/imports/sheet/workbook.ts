import { MEGABYTE } from '@office/core/files';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { refuseFile } from '../file';

const UNPACKED_LIMIT_MB = 100;

/** The reader fills in every empty cell up to the last row and column, and a row costs ten. */
const CELL_LIMIT = 5_000_000;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]{0,200}?\br=["']([A-Z]{1,3})(\d+)["'][^<>]{0,200}(?<!\/)>/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0);
}

function assertCompact(part: Uint8Array): void {
  const last = { row: 0, column: 0 };
  for (const [, letters = '', row = ''] of strFromU8(part).matchAll(FILLED_CELL)) {
    last.row = Math.max(last.row, Number(row));
    last.column = Math.max(last.column, columnNumber(letters));
    if (last.row * (last.column + 10) <= CELL_LIMIT) continue;
    const cell = letters + row;
    refuseFile(`A sheet reaches as far as cell ${cell}. Copy just the table into a new workbook.`);
  }
}

/** The same workbook, uncompressed. No part can grow past the size that it declares. */
function unpacked(bytes: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter(part) {
      size += Math.max(part.size, part.originalSize);
      if (size > UNPACKED_LIMIT_MB * MEGABYTE) {
        refuseFile(
          `A workbook may unpack to at most ${UNPACKED_LIMIT_MB} MB. Save the one sheet by itself.`,
        );
      }
      return true;
    },
  });
  for (const [path, part] of Object.entries(parts)) {
    if (path.endsWith('.xml')) assertCompact(part);
  }
  return zipSync(parts, { level: 0 });
}

function cellText(cell: CellValue | null): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
}

/** The cells of each sheet as text, by row from the first. A date is `YYYY-MM-DD`. */
export async function sheetsIn(bytes: Uint8Array): Promise<string[][][]> {
  const sheets = await readXlsxFile(new Blob([unpacked(bytes) as Uint8Array<ArrayBuffer>]));
  return sheets.map(({ data }) => data.map((row) => row.map(cellText)));
}
