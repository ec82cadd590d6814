import { Readable } from 'node:stream';

import { Workbook, type CellValue } from 'exceljs';

/** Reads the first sheet with exceljs, which shares no code with the library that wrote it. */
export async function readWorkbook(content: Buffer) {
  const [sheet] = (await new Workbook().xlsx.read(Readable.from([content]))).worksheets;
  if (sheet === undefined) throw new Error('The workbook has no sheet.');
  const rows = sheet.getSheetValues().map((row) => (Array.isArray(row) ? row.slice(1) : []));

  function findRowIndex(label: string) {
    const rowIndex = rows.findIndex((row: CellValue[] | undefined) => row?.includes(label));
    if (rowIndex === -1) throw new Error(`No cell has the value "${label}".`);
    return rowIndex;
  }

  return {
    sheetName: sheet.name,
    values: rows.flat(),
    /** The values to the right of the first cell that holds `label`. */
    getValuesAfter(label: string) {
      const row = rows[findRowIndex(label)] ?? [];
      return row.slice(row.lastIndexOf(label) + 1);
    },
    /** The first row under the header row that holds `label`, by header. */
    getFirstRecord(label: string) {
      const [headers = [], values = []] = rows.slice(findRowIndex(label));
      return Object.fromEntries(headers.map((header, index) => [header as string, values[index]]));
    },
  };
}
