import type { Language } from '@/domain/catalog';
import type { Project } from '@/domain/project';
import type { Proposal } from '@/domain/proposal';
import { assessProposals } from '@/domain/quote-comparison';
import { createI18n } from '@/locales/create-i18n';
import { buildExportTable } from '@/locales/export-table';

import { buildProposal } from './proposal-builder';

export const TODAY = '2027-01-11';
export const HALL_FLOOR = { quantity: 50, unit: 'm2', lossPercent: 5, location: '홀 바닥' } as const;

/** A project with a budget of ₩5,000,000 that needs 50 m² + 5% of tile and of stone. */
export function buildPricedProject(overrides: Partial<Project> = {}) {
  return {
    title: 'Seongsu café',
    region: 'seoul',
    areaText: 'Seongdong-gu',
    categories: ['tile', 'stone'],
    quantityRequirements: { tile: HALL_FLOOR, stone: HALL_FLOOR },
    budgetMax: 5_000_000,
    endDate: null,
    preferredBrands: [],
    ...overrides,
  } satisfies Partial<Project>;
}

/** An accepted tile that totals ₩1,813,240 for `HALL_FLOOR`. */
export function buildAcceptedProposal(overrides: Partial<Proposal> = {}): Proposal {
  return buildProposal({
    status: 'accepted',
    unitPrice: 43_200,
    unit: 'box',
    coverage: { area: 1.44, unit: 'm2' },
    deliveryFee: 50_000,
    quotedRequirement: HALL_FLOOR,
    ...overrides,
  });
}

export interface TableOptions {
  project?: Partial<Project>;
  proposalIds?: string[];
  includesPrices?: boolean;
  language?: Language;
}

export function buildTable(proposals: Proposal[], options: TableOptions = {}) {
  const project = buildPricedProject(options.project);
  return buildExportTable(createI18n(options.language ?? 'en').t, {
    project,
    proposals: assessProposals(proposals, project, TODAY),
    proposalIds: options.proposalIds ?? null,
    includesPrices: options.includesPrices ?? true,
    designerCompany: 'Studio Onyu',
    today: TODAY,
  });
}
