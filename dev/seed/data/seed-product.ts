import type { Category, ProposalUnit } from '@/domain/catalog';

import type { BrandId } from './brands';

export interface SeedProduct {
  brandId: BrandId;
  category: Category;
  name: string;
  spec: string;
  unitPrice: number;
  unit: ProposalUnit;
  /** Square metres that one unit covers. */
  coverageM2?: number;
  options: string[];
  /** A seed image of a room that uses the product. */
  interiorImage?: string;
}
