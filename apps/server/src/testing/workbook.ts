import { strToU8, zipSync } from 'fflate';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value, address) {
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (value.startsWith('#')) return `<c r="${address}" t="e"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function sheetXml(rows) {
  const xml = rows.map((cells, index) => {
    const row = cells.map((value, column) => cellXml(value, `${'ABCDEFGHIJ'[column]}${index + 1}`));
    return cells.length > 0 ? `<row r="${index + 1}">${row.join('')}</row>` : '';
  });
  return `<worksheet><sheetData>${xml.join('')}</sheetData></worksheet>`;
}

/** An xlsx file. A sheet is its rows of cells, or its own XML. */
export function workbookOf(...sheets) {
  const each = (xml) => sheets.map((_, index) => xml(index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each(
      (number) => `<sheet name="Sheet${number}" sheetId="${number}" r:id="rId${number}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (number) =>
        `<Relationship Id="rId${number}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${number}.xml"/>`,
    )}</Relationships>`,
  };
  for (const [index, sheet] of sheets.entries()) {
    parts[`xl/worksheets/sheet${index + 1}.xml`] = Array.isArray(sheet) ? sheetXml(sheet) : sheet;
  }
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
