import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Brand } from '@/domain/brand';
import { getComparisonKey } from '@/domain/text';
import { createBrandsSource } from '@/repositories/brands';

import { withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** The whole gallery, by name. It needs a login but no profile. */
export function useBrands(): Loadable<Brand[]> {
  const brands = useSubscription(createBrandsSource());
  const sortedBrands = useMemo(
    () => brands.data && sortBy(brands.data, [(brand) => getComparisonKey(brand.name)]),
    [brands.data],
  );
  return withData(brands, sortedBrands);
}
