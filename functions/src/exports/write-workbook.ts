import type { CellObject, Row, Sheet } from 'write-excel-file/node';

import type { ExportCell, ExportColumnKey, ExportEntry, ExportTable } from '@/domain/export-table';

type SheetLayout = Pick<Sheet<Buffer>, 'columns' | 'stickyColumnsCount'> & { rows: Row[] };

/** Widths are in characters. */
const DEFAULT_COLUMN_WIDTH = 15;
const COLUMN_WIDTHS: Partial<Record<ExportColumnKey, number>> = {
  location: 20,
  brand: 20,
  productName: 28,
  spec: 40,
  quantity: 10,
  quantityUnit: 10,
  loss: 9,
  orderQuantity: 10,
  unit: 10,
  totalAmount: 18,
  deliveryTerms: 34,
  remarks: 28,
};
const COMPARISON_LABEL_WIDTH = 26;
const COMPARISON_COLUMN_WIDTH = 34;
const TOTAL_LABEL_SPAN = 3;

const BODY_STYLE = { borderStyle: 'thin', alignVertical: 'top', wrap: true } as const;
const HEADER_STYLE = { ...BODY_STYLE, fontWeight: 'bold' } as const;

/** The text format keeps a value such as `=1+1` from becoming a formula when someone edits its cell. */
function toTextCell(text: string): CellObject {
  return { type: String, value: text, format: '@' };
}

function toSheetCell(cell: ExportCell | undefined): CellObject {
  switch (cell?.type) {
    case undefined:
      return {};
    case 'text':
      return toTextCell(cell.text);
    case 'number':
      return { type: Number, value: cell.value };
    case 'krw':
      return { type: Number, value: cell.value, format: '"₩"#,##0' };
    case 'percent':
      return { type: Number, value: cell.value / 100, format: '0.0#%' };
    case 'date':
      return { type: Date, value: new Date(`${cell.date}T00:00:00Z`), format: 'yyyy-mm-dd' };
  }
}

function buildHeadingRows({ title, projectTitle, details }: ExportTable): Row[] {
  return [
    [{ ...toTextCell(title), fontWeight: 'bold', fontSize: 16, height: 26 }],
    [{ ...toTextCell(projectTitle), fontWeight: 'bold' }],
    ...details.map(({ label, cell }): Row => [toTextCell(label), { ...toSheetCell(cell), align: 'left' }]),
    [],
  ];
}

/** Places the amount in the column `columnIndex`, under the totals that it sums. */
function buildTotalRow({ label, cell }: ExportEntry, columnIndex: number): Row {
  return [
    ...Array<null>(columnIndex - TOTAL_LABEL_SPAN).fill(null),
    { ...toTextCell(label), fontWeight: 'bold', align: 'right', columnSpan: TOTAL_LABEL_SPAN },
    ...Array<null>(TOTAL_LABEL_SPAN - 1).fill(null),
    { ...toSheetCell(cell), fontWeight: 'bold' },
  ];
}

/** One row per material. */
function layOutSchedule({ columns, rows, totals }: ExportTable): SheetLayout {
  const totalColumnIndex = columns.findIndex(({ key }) => key === 'totalAmount');
  return {
    columns: columns.map(({ key }) => ({ width: COLUMN_WIDTHS[key] ?? DEFAULT_COLUMN_WIDTH })),
    rows: [
      columns.map(({ label }) => ({ ...toTextCell(label), ...HEADER_STYLE })),
      ...rows.map(({ cells }) => columns.map(({ key }) => ({ ...toSheetCell(cells[key]), ...BODY_STYLE }))),
      ...totals.map((entry) => buildTotalRow(entry, totalColumnIndex)),
    ],
  };
}

/** One column per proposal. */
function layOutComparison({ columns, rows }: ExportTable): SheetLayout {
  return {
    columns: [{ width: COMPARISON_LABEL_WIDTH }, ...rows.map(() => ({ width: COMPARISON_COLUMN_WIDTH }))],
    stickyColumnsCount: 1,
    rows: columns.map(({ key, label }): Row => [
      { ...toTextCell(label), ...HEADER_STYLE },
      ...rows.map(({ cells }): CellObject => ({ ...toSheetCell(cells[key]), ...BODY_STYLE, align: 'left' })),
    ]),
  };
}

export async function writeWorkbook(table: ExportTable): Promise<Buffer> {
  // Every function starts from the same bundle, so a static import would slow all of their cold starts.
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const { rows, ...sheetOptions } =
    table.kind === 'schedule' ? layOutSchedule(table) : layOutComparison(table);
  const noteRows = table.notes.map((note) => [toTextCell(note)]);

  return writeExcelFile(
    [...buildHeadingRows(table), ...rows, [], ...noteRows],
    { ...sheetOptions, sheet: table.title, orientation: 'landscape', showGridLines: false },
    { fontFamily: 'Malgun Gothic', fontSize: 10 },
  ).toBuffer();
}
