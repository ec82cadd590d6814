import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { SWATCHES } from '@/constants/swatches';
import type { Category } from '@/domain/catalog';
import { radius } from '@/theme/tokens';

interface CategorySwatchProps {
  category: Category;
  size?: number;
  shape?: 'circle' | 'square';
}

/** Decorative: put the category's name beside it. The default size fits a chip. */
export function CategorySwatch({ category, size = 26, shape = 'circle' }: CategorySwatchProps): ReactNode {
  const borderRadius = shape === 'circle' ? size / 2 : Math.min(size * 0.3, radius.lg);
  return (
    <Image
      source={SWATCHES[category]}
      alt=""
      accessible={false}
      style={{ width: size, height: size, borderRadius }}
    />
  );
}
