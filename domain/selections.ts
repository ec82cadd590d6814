import { sumBy } from 'es-toolkit';

import { CATEGORIES, type Category } from './catalog';
import type { Project } from './project';
import type { AssessedProposal } from './quote-comparison';

export interface OpenCategory {
  category: Category;
  proposalCount: number;
}

/** Amounts include VAT and stated delivery fees. */
export interface Selections {
  /** The accepted proposals, in catalog order. */
  items: AssessedProposal[];
  /** The project's categories that have no accepted proposal, in catalog order. */
  openCategories: OpenCategory[];
  /** The sum of the items that have a total, or `null` when there are items and none has one. */
  totalAmount: number | null;
  unpricedCount: number;
  /** How many of the summed totals leave out a delivery fee that the rep did not state. */
  unstatedFeeCount: number;
  /** The top of the budget range. A range with only a minimum sets no limit. */
  budgetAmount: number | null;
  /** Negative when over budget. It is `null` without a budget, and while any item has no total. */
  remainingAmount: number | null;
  /** True as soon as the known totals exceed the budget, whatever the unpriced items cost. */
  isOverBudget: boolean;
}

function isAccepted({ proposal }: AssessedProposal): boolean {
  return proposal.status === 'accepted';
}

export function hasAcceptedProposal(proposals: readonly AssessedProposal[]): boolean {
  return proposals.some(isAccepted);
}

/** Summarizes what is accepted among `proposals`, which are all the live proposals of `project`. */
export function summarizeSelections(
  project: Pick<Project, 'categories' | 'budgetMax'>,
  proposals: readonly AssessedProposal[],
): Selections {
  const getProposalsIn = (category: Category): AssessedProposal[] =>
    proposals.filter(({ proposal }) => proposal.category === category);

  const items = CATEGORIES.flatMap(getProposalsIn).filter(isAccepted);
  const openCategories = CATEGORIES.filter(
    (category) =>
      project.categories.includes(category) && !items.some(({ proposal }) => proposal.category === category),
  ).map((category) => ({ category, proposalCount: getProposalsIn(category).length }));

  const pricedItems = items.filter(({ quote }) => quote.totalAmount !== null);
  const unpricedCount = items.length - pricedItems.length;
  const knownAmount = sumBy(pricedItems, ({ quote }) => quote.totalAmount ?? 0);
  const budgetAmount = project.budgetMax;

  return {
    items,
    openCategories,
    totalAmount: pricedItems.length === 0 && unpricedCount > 0 ? null : knownAmount,
    unpricedCount,
    unstatedFeeCount: pricedItems.filter(({ proposal }) => proposal.deliveryFee === null).length,
    budgetAmount,
    remainingAmount: budgetAmount === null || unpricedCount > 0 ? null : budgetAmount - knownAmount,
    isOverBudget: budgetAmount !== null && knownAmount > budgetAmount,
  };
}
