import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySwatch } from '@/components/ui/CategorySwatch';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import type { Category } from '@/domain/catalog';

interface CategoryChipProps extends Omit<ChipProps, 'label' | 'swatch' | 'icon'> {
  category: Category;
  /** Shown after the name, as in "Tile 4". */
  count?: number;
}

export function CategoryChip({ category, count, ...chipProps }: CategoryChipProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`catalog.category.${category}`);
  return (
    <Chip
      {...chipProps}
      label={count === undefined ? name : `${name} ${String(count)}`}
      swatch={<CategorySwatch category={category} />}
    />
  );
}
