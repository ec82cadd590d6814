import { pick } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/domain/calendar-date';
import { CodedError } from '@/domain/errors';
import type { ExportCell, ExportColumnKey, ExportEntry, ExportTable } from '@/domain/export-table';
import { sanitizeFileName } from '@/domain/file-name';
import type { Project } from '@/domain/project';
import { selectProposals, type AssessedProposal } from '@/domain/quote-comparison';
import { summarizeSelections, type Selections } from '@/domain/selections';

import { buildExportCells, createKrwCell, createTextCell, createTotalCell } from './export-cells';

export interface ExportRequest {
  project: Pick<Project, 'title' | 'region' | 'areaText' | 'categories' | 'budgetMax'>;
  /** All the live proposals of `project`. */
  proposals: readonly AssessedProposal[];
  /** The proposals to compare, or `null` for the finish schedule. */
  proposalIds: readonly string[] | null;
  includesPrices: boolean;
  designerCompany: string;
  today: CalendarDate;
}

const MAX_FILE_TITLE_LENGTH = 40;

const PRODUCT_COLUMNS = ['category', 'location', 'brand', 'productName', 'spec'] as const;
const QUANTITY_COLUMNS = ['quantity', 'quantityUnit', 'loss', 'orderQuantity', 'unit', 'coverage'] as const;
const AMOUNT_COLUMNS = [
  'unitPrice',
  'vatBasis',
  'deliveryFee',
  'netAmount',
  'vatAmount',
  'totalAmount',
] as const;
const COMPARABLE_COST_COLUMNS = ['totalGap', 'pricePerM2', 'pricePerM2Gap'] as const;

/** Delivery terms and validity are terms of the price, and often name an amount. */
const PRICE_COLUMNS = new Set<ExportColumnKey>([
  ...AMOUNT_COLUMNS,
  ...COMPARABLE_COST_COLUMNS,
  'deliveryTerms',
  'validUntil',
]);

const COLUMNS_BY_KIND: Record<ExportTable['kind'], ExportColumnKey[]> = {
  schedule: [
    ...PRODUCT_COLUMNS,
    'chosenOption',
    ...QUANTITY_COLUMNS,
    ...AMOUNT_COLUMNS,
    'deliveryDate',
    'deliveryTerms',
    'remarks',
  ],
  comparison: [
    ...PRODUCT_COLUMNS,
    'options',
    'chosenOption',
    ...QUANTITY_COLUMNS,
    ...AMOUNT_COLUMNS,
    ...COMPARABLE_COST_COLUMNS,
    'deliveryDate',
    'deliveryTerms',
    'validUntil',
    'remarks',
  ],
};

type TableContent = Pick<ExportTable, 'kind' | 'totals' | 'notes'> & { items: AssessedProposal[] };

function createEntries(label: string, cell: ExportCell | undefined): ExportEntry[] {
  return cell === undefined ? [] : [{ label, cell }];
}

function buildTotals(t: TFunction, selections: Selections): ExportEntry[] {
  const { totalAmount, unpricedCount, budgetAmount, remainingAmount, isOverBudget } = selections;
  const unpricedText = unpricedCount === 0 ? '' : t('selections.unpriced', { count: unpricedCount });
  return [
    ...createEntries(t('exports.column.totalAmount'), createTotalCell(t, totalAmount)),
    ...createEntries(t('exports.notInTotal'), createTextCell(unpricedText)),
    ...createEntries(t('projects.brief.budget'), createKrwCell(budgetAmount)),
    ...createEntries(
      t(isOverBudget ? 'selections.overBudget' : 'exports.remaining'),
      createKrwCell(remainingAmount === null ? null : Math.abs(remainingAmount)),
    ),
  ];
}

function buildSchedule(t: TFunction, { project, proposals, includesPrices }: ExportRequest): TableContent {
  const selections = summarizeSelections(project, proposals);
  const { items, openCategories, unstatedFeeCount } = selections;
  if (items.length === 0) throw new CodedError('not-found', 'The project has no accepted proposal.');

  const categories = openCategories.map(({ category }) => t(`catalog.category.${category}`)).join(', ');
  const notes = [
    categories !== '' && t('exports.note.openCategories', { categories }),
    includesPrices && t('exports.note.totals'),
    includesPrices && unstatedFeeCount > 0 && t('selections.unstatedFee', { count: unstatedFeeCount }),
  ];
  return {
    kind: 'schedule',
    items,
    totals: includesPrices ? buildTotals(t, selections) : [],
    notes: notes.filter((note) => note !== false),
  };
}

function buildComparison(
  t: TFunction,
  { proposals, includesPrices }: ExportRequest,
  proposalIds: readonly string[],
): TableContent {
  const items = selectProposals(proposals, proposalIds);
  if (items.length < new Set(proposalIds).size) {
    throw new CodedError(
      'proposal-unavailable',
      'proposalIds names a proposal that is not live in the project.',
    );
  }
  const unpricedCount = items.filter(({ quote }) => quote.totalAmount === null).length;
  const priceNotes = [
    unpricedCount > 0 && t('selections.unpriced', { count: unpricedCount }),
    t('exports.note.totals'),
    t('exports.note.ranking'),
  ];
  return {
    kind: 'comparison',
    items,
    totals: [],
    notes: includesPrices ? priceNotes.filter((note) => note !== false) : [],
  };
}

function getLowestColumn({ isLowest, requirement }: AssessedProposal): ExportColumnKey | null {
  if (!isLowest) return null;
  return requirement === null ? 'pricePerM2' : 'totalAmount';
}

function buildDetails(t: TFunction, { project, designerCompany, today }: ExportRequest): ExportEntry[] {
  const regionName = project.region === null ? '' : t(`catalog.region.${project.region}`);
  return [
    ...createEntries(t('projects.brief.area'), createTextCell(`${regionName} ${project.areaText}`.trim())),
    ...createEntries(t('exports.author'), createTextCell(designerCompany)),
    { label: t('exports.issueDate'), cell: { type: 'date', date: today } },
  ];
}

/** Builds the content of an export in the language of `t`. Throws a `CodedError` when its proposals are gone. */
export function buildExportTable(t: TFunction, request: ExportRequest): ExportTable {
  const { project, proposalIds, includesPrices, today } = request;
  const { kind, items, totals, notes } =
    proposalIds === null ? buildSchedule(t, request) : buildComparison(t, request, proposalIds);
  const columnKeys = COLUMNS_BY_KIND[kind].filter((key) => includesPrices || !PRICE_COLUMNS.has(key));
  const cellOptions = { includesPrices, isComparison: kind === 'comparison' };
  const title = t(`exports.title.${kind}`);

  return {
    kind,
    title,
    projectTitle: project.title,
    fileName: [sanitizeFileName(project.title, MAX_FILE_TITLE_LENGTH), title, today].join('_'),
    details: buildDetails(t, request),
    columns: columnKeys.map((key) => ({ key, label: t(`exports.column.${key}`) })),
    rows: items.map((assessed) => ({
      imagePath: assessed.proposal.imagePaths[0] ?? null,
      lowestColumn: includesPrices ? getLowestColumn(assessed) : null,
      cells: pick(buildExportCells(t, assessed, cellOptions), columnKeys),
    })),
    totals,
    notes,
  };
}
