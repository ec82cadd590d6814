import { sortBy, uniqBy } from 'es-toolkit';

import type { Category } from './catalog';
import type { Proposal } from './proposal';
import { getComparisonKey } from './text';

type Product = Pick<Proposal, 'category' | 'brand' | 'productName' | 'spec'>;

/** The latest proposal of each product, those in `categories` first. `proposals` are newest first. */
export function listReusableProposals<Item extends Product>(
  proposals: readonly Item[],
  categories: readonly Category[],
): Item[] {
  const latestProposals = uniqBy(proposals, ({ brand, productName, spec }) =>
    [brand, productName, spec].map(getComparisonKey).join('\n'),
  );
  return sortBy(latestProposals, [({ category }) => (categories.includes(category) ? 0 : 1)]);
}

/** Keeps the proposals whose brand or product name holds every word of `query`. */
export function searchProposals<Item extends Product>(proposals: readonly Item[], query: string): Item[] {
  const words = query.split(/\s+/).map(getComparisonKey);
  return proposals.filter(({ brand, productName }) => {
    const text = getComparisonKey(brand + productName);
    return words.every((word) => text.includes(word));
  });
}
