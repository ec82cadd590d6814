import { groupBy, minBy, orderBy, sortBy } from 'es-toolkit';

import type { CalendarDate } from './calendar-date';
import { CATEGORIES } from './catalog';
import { includesInstallation } from './delivery-terms';
import { calculateQuote, type Quote } from './pricing';
import { getRequirement, type Project, type QuantityRequirement } from './project';
import { isLiveProposal, type Proposal } from './proposal';
import { getComparisonKey } from './text';

export const PROPOSAL_SORTS = ['newest', 'unitPrice', 'comparableCost', 'deliveryDate'] as const;
export type ProposalSort = (typeof PROPOSAL_SORTS)[number];

export type AssessedProject = Pick<Project, 'quantityRequirements' | 'endDate' | 'preferredBrands'>;

/** What follows from one proposal and its project, whatever the other proposals are. */
interface PricedProposal {
  proposal: Proposal;
  /** The project's current requirement for the proposal's category. `quote` prices it. */
  requirement: QuantityRequirement | null;
  quote: Quote;
  /** The total when there is a `requirement`, otherwise the price per m². `null` cannot be compared. */
  comparableCost: number | null;
  isExpired: boolean;
  isAfterProjectEnd: boolean;
  isInstallationIncluded: boolean;
  isPreferredBrand: boolean;
}

export interface AssessedProposal extends PricedProposal {
  isLowest: boolean;
  /**
   * `comparableCost` minus that of the category's lowest. It is negative for a cheaper quote that cannot be
   * marked lowest, and `null` for the lowest itself or when either cost is unknown.
   */
  gapToLowest: number | null;
  isEarliest: boolean;
}

/** A quote is valid through the whole of its `validUntil` day. */
export function isQuoteExpired(proposal: Pick<Proposal, 'validUntil'>, today: CalendarDate): boolean {
  return proposal.validUntil !== null && proposal.validUntil < today;
}

function priceProposal(proposal: Proposal, project: AssessedProject, today: CalendarDate): PricedProposal {
  const requirement = getRequirement(project, proposal.category);
  const quote = calculateQuote(proposal, requirement);
  return {
    proposal,
    requirement,
    quote,
    comparableCost: requirement === null ? quote.pricePerM2 : quote.totalAmount,
    isExpired: isQuoteExpired(proposal, today),
    isAfterProjectEnd: project.endDate !== null && proposal.deliveryDate > project.endDate,
    isInstallationIncluded: includesInstallation(proposal.deliveryTerms),
    isPreferredBrand: project.preferredBrands
      .map(getComparisonKey)
      .includes(getComparisonKey(proposal.brand)),
  };
}

/** The cheapest quotes of one category that may be marked lowest. A cost with no other beside it is not ranked. */
function findLowestQuotes(categoryQuotes: readonly PricedProposal[]): PricedProposal[] {
  const comparableQuotes = categoryQuotes.filter(({ comparableCost }) => comparableCost !== null);
  if (comparableQuotes.length < 2) return [];
  const isAnyFeeStated = categoryQuotes.some(({ proposal }) => proposal.deliveryFee !== null);
  const eligibleQuotes = comparableQuotes.filter(
    ({ proposal, isExpired }) => !isExpired && (proposal.deliveryFee !== null || !isAnyFeeStated),
  );
  const lowestCost = minBy(
    eligibleQuotes,
    ({ comparableCost }) => comparableCost ?? Infinity,
  )?.comparableCost;
  return eligibleQuotes.filter(({ comparableCost }) => comparableCost === lowestCost);
}

/** The first delivery date among the valid quotes of one category, or `null` when their dates do not differ. */
function findEarliestDate(categoryQuotes: readonly PricedProposal[]): CalendarDate | null {
  const dates = categoryQuotes
    .filter(({ isExpired }) => !isExpired)
    .map(({ proposal }) => proposal.deliveryDate);
  const [earliestDate = null, ...laterDates] = [...new Set(dates)].sort();
  return laterDates.length === 0 ? null : earliestDate;
}

function rankCategory(categoryQuotes: readonly PricedProposal[]): AssessedProposal[] {
  const lowestQuotes = new Set(findLowestQuotes(categoryQuotes));
  const lowestCost = [...lowestQuotes][0]?.comparableCost ?? null;
  const earliestDate = findEarliestDate(categoryQuotes);
  return categoryQuotes.map((priced) => {
    const { proposal, comparableCost, isExpired } = priced;
    const isLowest = lowestQuotes.has(priced);
    return {
      ...priced,
      isLowest,
      gapToLowest:
        isLowest || comparableCost === null || lowestCost === null ? null : comparableCost - lowestCost,
      isEarliest: !isExpired && proposal.deliveryDate === earliestDate,
    };
  });
}

/**
 * Prices the live proposals of `project` and ranks each within its category. Pass all of the project's
 * `proposals` and filter the result, so that "lowest" means the same on every screen and in every export.
 */
export function assessProposals(
  proposals: readonly Proposal[],
  project: AssessedProject,
  today: CalendarDate,
): AssessedProposal[] {
  const quotes = proposals.filter(isLiveProposal).map((proposal) => priceProposal(proposal, project, today));
  return Object.values(groupBy(quotes, ({ proposal }) => proposal.category)).flatMap(rankCategory);
}

/** The proposals whose ids are in `proposalIds`, in that order. An id that is not live is left out. */
export function selectProposals(
  assessedProposals: readonly AssessedProposal[],
  proposalIds: readonly string[],
): AssessedProposal[] {
  return [...new Set(proposalIds)].flatMap(
    (proposalId) => assessedProposals.find(({ proposal }) => proposal.id === proposalId) ?? [],
  );
}

const SORT_KEYS: Record<ProposalSort, ((assessed: AssessedProposal) => number | string)[]> = {
  newest: [],
  unitPrice: [({ proposal }) => proposal.unitPrice],
  comparableCost: [
    ({ proposal }) => CATEGORIES.indexOf(proposal.category),
    ({ comparableCost }) => comparableCost ?? Infinity,
  ],
  deliveryDate: [({ proposal }) => proposal.deliveryDate],
};

/** Ties go to the newer proposal. `comparableCost` sorts within each category, with unknown costs last. */
export function sortProposals(
  assessedProposals: readonly AssessedProposal[],
  sort: ProposalSort,
): AssessedProposal[] {
  const newestFirst = orderBy(
    assessedProposals,
    [({ proposal }) => proposal.createdAt, ({ proposal }) => proposal.id],
    ['desc', 'asc'],
  );
  return sortBy(newestFirst, SORT_KEYS[sort]);
}
