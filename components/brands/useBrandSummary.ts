import { useTranslation } from 'react-i18next';

import type { Brand } from '@/domain/brand';

/** "Stone, Tile · 8 lines" */
export function useBrandSummary(brand: Brand): string {
  const { t } = useTranslation();
  const count = brand.productLines.length;
  return [
    brand.categories.map((category) => t(`catalog.category.${category}`)).join(', '),
    count > 0 ? t('brands.lineCount', { count }) : '',
  ]
    .filter(Boolean)
    .join(' · ');
}
