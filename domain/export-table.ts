import type { CalendarDate } from './calendar-date';

export const EXPORT_FORMATS = ['pdf', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ExportColumnKey =
  | 'category'
  | 'location'
  | 'brand'
  | 'productName'
  | 'spec'
  | 'options'
  | 'chosenOption'
  | 'quantity'
  | 'quantityUnit'
  | 'loss'
  | 'orderQuantity'
  | 'unit'
  | 'coverage'
  | 'unitPrice'
  | 'vatBasis'
  | 'pricePerM2'
  | 'deliveryFee'
  | 'netAmount'
  | 'vatAmount'
  | 'totalAmount'
  | 'totalGap'
  | 'pricePerM2Gap'
  | 'deliveryDate'
  | 'deliveryTerms'
  | 'validUntil'
  | 'remarks';

/** A workbook stores the `value` of a numeric cell. A PDF prints its `text`, which includes the unit. */
export type ExportCell =
  | { type: 'text'; text: string }
  | { type: 'number' | 'krw' | 'percent'; value: number; text: string }
  | { type: 'date'; date: CalendarDate };

export interface ExportRow {
  imagePath: string | null;
  /** The column by which this row is the lowest of its category, if it is. */
  lowestColumn: ExportColumnKey | null;
  /** An empty cell, and every cell of a column that is left out, is absent. */
  cells: Partial<Record<ExportColumnKey, ExportCell>>;
}

export interface ExportEntry {
  label: string;
  cell: ExportCell;
}

/** Everything that a PDF or a workbook shows, with one row per proposal. Both only lay it out. */
export interface ExportTable {
  kind: 'schedule' | 'comparison';
  title: string;
  projectTitle: string;
  /** Without an extension. */
  fileName: string;
  /** The area, the author and the date. */
  details: ExportEntry[];
  columns: { key: ExportColumnKey; label: string }[];
  rows: ExportRow[];
  /** The total, followed by the budget and what is left of it. */
  totals: ExportEntry[];
  notes: string[];
}
