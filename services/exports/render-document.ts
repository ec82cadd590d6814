import { escape } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/catalog';
import type { ExportCell, ExportColumnKey, ExportRow, ExportTable } from '@/domain/export-table';
import { formatFullDate } from '@/utils/format-date';

import { DOCUMENT_STYLES } from './document-styles';

export interface DocumentContext {
  t: TFunction;
  language: Language;
  /** Data URIs by `imagePath`. */
  images: ReadonlyMap<string, string>;
}

interface Line {
  key: ExportColumnKey;
  className?: 'strong' | 'muted' | 'accent' | 'remark';
  /** Prints the column's label before the value. */
  hasLabel?: boolean;
}

/** The printed columns of a finish schedule. Each stacks several cells, and is printed when its first line is. */
const SCHEDULE_GROUPS: readonly {
  name: 'category' | 'product' | 'quantity' | 'amount';
  lines: readonly [Line, ...Line[]];
}[] = [
  { name: 'category', lines: [{ key: 'category', className: 'strong' }, { key: 'location' }] },
  {
    name: 'product',
    lines: [
      { key: 'brand', className: 'muted' },
      { key: 'productName', className: 'strong' },
      { key: 'spec' },
      { key: 'chosenOption', className: 'accent', hasLabel: true },
    ],
  },
  {
    name: 'quantity',
    lines: [
      { key: 'quantity' },
      { key: 'orderQuantity', className: 'muted', hasLabel: true },
      { key: 'deliveryDate', className: 'muted', hasLabel: true },
      { key: 'remarks', className: 'remark' },
    ],
  },
  {
    name: 'amount',
    lines: [
      { key: 'totalAmount', className: 'strong' },
      { key: 'unitPrice', className: 'muted' },
      { key: 'deliveryFee', className: 'muted', hasLabel: true },
    ],
  },
];

const COMPARISON_HEADER_LINES: readonly Line[] = [
  { key: 'brand', className: 'muted' },
  { key: 'productName', className: 'strong' },
];
/** These are in the header, or in the text of another cell. */
const COMPARISON_OMITTED_KEYS = new Set<ExportColumnKey>([
  'brand',
  'productName',
  'quantityUnit',
  'loss',
  'unit',
  'vatBasis',
]);

/** Every value of the table enters the HTML through this function or through `escape`. */
function renderCell(cell: ExportCell, { language }: DocumentContext): string {
  return escape(cell.type === 'date' ? formatFullDate(cell.date, language) : cell.text);
}

function renderLines({ cells }: ExportRow, lines: readonly Line[], context: DocumentContext): string {
  return lines
    .map(({ key, className = '', hasLabel = false }) => {
      const cell = cells[key];
      if (cell === undefined) return '';
      const label = hasLabel ? `${escape(context.t(`exports.column.${key}`))}: ` : '';
      return `<p class="${className}">${label}${renderCell(cell, context)}</p>`;
    })
    .join('');
}

function renderImage({ imagePath }: ExportRow, { t, images }: DocumentContext): string {
  const dataUri = imagePath === null ? undefined : images.get(imagePath);
  if (dataUri === undefined) return `<div class="image">${escape(t('exports.noImage'))}</div>`;
  return `<img class="image" alt="" src="${escape(dataUri)}">`;
}

function renderSchedule({ columns, rows }: ExportTable, context: DocumentContext): string {
  const groups = SCHEDULE_GROUPS.filter(({ lines }) => columns.some(({ key }) => key === lines[0].key));
  const headerCells = (['index', 'picture', ...groups.map(({ name }) => name)] as const).map(
    (name) => `<th class="${name}">${escape(context.t(`exports.heading.${name}`))}</th>`,
  );
  const bodyRows = rows.map((row, index) => {
    const cells = groups.map(
      ({ name, lines }) => `<td class="${name}">${renderLines(row, lines, context)}</td>`,
    );
    return `<tr><td class="index">${index + 1}</td><td>${renderImage(row, context)}</td>${cells.join('')}</tr>`;
  });
  const hasRoomForLargeImages = rows.length <= 5 && groups.length < SCHEDULE_GROUPS.length;
  return `<table class="schedule${hasRoomForLargeImages ? ' spacious' : ''}">
<thead><tr>${headerCells.join('')}</tr></thead>
<tbody>${bodyRows.join('\n')}</tbody>
</table>`;
}

function renderComparison({ columns, rows }: ExportTable, context: DocumentContext): string {
  const headerCells = rows.map((row) => `<th>${renderLines(row, COMPARISON_HEADER_LINES, context)}</th>`);
  const imageCells = rows.map((row) => `<td>${renderImage(row, context)}</td>`);
  const bodyRows = columns
    .filter(({ key }) => !COMPARISON_OMITTED_KEYS.has(key) && rows.some(({ cells }) => cells[key]))
    .map(({ key, label }) => {
      const cells = rows.map(
        (row) =>
          `<td${row.lowestColumn === key ? ' class="lowest"' : ''}>${renderLines(row, [{ key }], context) || '–'}</td>`,
      );
      return `<tr class="${key}"><th>${escape(label)}</th>${cells.join('')}</tr>`;
    });
  return `<table class="comparison">
<thead><tr><th class="label"></th>${headerCells.join('')}</tr></thead>
<tbody><tr><th>${escape(context.t('exports.heading.picture'))}</th>${imageCells.join('')}</tr>
${bodyRows.join('\n')}</tbody>
</table>`;
}

function renderHeader({ title, projectTitle, details }: ExportTable, context: DocumentContext): string {
  const detailLines = details.map(
    ({ label, cell }) => `<p><span class="muted">${escape(label)}</span>${renderCell(cell, context)}</p>`,
  );
  return `<header>
<h1>${escape(title)}</h1>
<h2>${escape(projectTitle)}</h2>
<div class="details">${detailLines.join('')}</div>
</header>`;
}

function renderFooter({ totals, notes }: ExportTable, context: DocumentContext): string {
  const noteLines = notes.map((note) => `<p class="muted">${escape(note)}</p>`);
  const totalLines = totals.map(
    ({ label, cell }) => `<div><dt>${escape(label)}</dt><dd>${renderCell(cell, context)}</dd></div>`,
  );
  return `<footer>
<div class="notes">${noteLines.join('')}</div>
${totals.length === 0 ? '' : `<dl class="totals">${totalLines.join('')}</dl>`}
</footer>`;
}

/** Lays `table` out as a self-contained HTML page for A4 portrait. */
export function renderDocument(table: ExportTable, context: DocumentContext): string {
  return `<!DOCTYPE html>
<html lang="${context.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(`${table.projectTitle} · ${table.title}`)}</title>
<style>${DOCUMENT_STYLES}</style>
</head>
<body>
${renderHeader(table, context)}
${table.kind === 'schedule' ? renderSchedule(table, context) : renderComparison(table, context)}
${renderFooter(table, context)}
</body>
</html>`;
}
