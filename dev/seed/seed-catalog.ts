import { compact, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { DEFAULT_PROPOSAL_COST, type MarketplaceSettings } from '@/domain/marketplace-settings';

import { BRANDS } from './data/brands';
import { PRODUCTS } from './data/products';
import type { SeedProduct } from './data/seed-product';

const MARKETPLACE_SETTINGS: MarketplaceSettings = {
  proposalCost: DEFAULT_PROPOSAL_COST,
  rechargePackages: [
    { id: 'starter', points: 30, priceKrw: 33_000 },
    { id: 'standard', points: 100, priceKrw: 99_000 },
    { id: 'pro', points: 300, priceKrw: 275_000 },
  ],
  bankAccount: { bankName: '한결은행', accountNumber: '000-123456-01-012', accountHolder: '주식회사 결' },
};

/** Writes the documents that the operator types into the console: the brands and the marketplace settings. */
export async function seedCatalog(firestore: Firestore): Promise<void> {
  const batch = firestore.batch().set(firestore.doc('settings/marketplace'), MARKETPLACE_SETTINGS);
  for (const [brandId, brand] of Object.entries(BRANDS)) {
    const products = Object.entries<SeedProduct>(PRODUCTS).filter(
      ([, product]) => product.brandId === brandId,
    );
    const getImagePath = (imageName: string): string => `brands/${brandId}/${imageName}.jpg`;
    const interiorImages = uniq(compact(products.map(([, product]) => product.interiorImage)));
    batch.set(firestore.doc(`brands/${brandId}`), {
      ...brand,
      categories: uniq(products.map(([, product]) => product.category)),
      logoPath: getImagePath(`logo-${brandId}`),
      imagePaths: [...products.map(([productId]) => productId), ...interiorImages].map(getImagePath),
      productLines: products.map(([productId, { name, spec }]) => ({
        name,
        description: spec,
        imagePath: getImagePath(productId),
      })),
    });
  }
  await batch.commit();
}
