import { unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { refuseFile } from '../file';

const UNPACKED_LIMIT_MB = 100;

/** The same workbook, uncompressed. No part can grow past the size that it declares. */
function unpacked(bytes: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter(part) {
      size += Math.max(part.size, part.originalSize);
      if (size > UNPACKED_LIMIT_MB * 1024 * 1024) {
        refuseFile(
          `A workbook may unpack to at most ${UNPACKED_LIMIT_MB} MB. Save the one sheet by itself.`,
        );
      }
      return true;
    },
  });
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
